import { memo, type Dispatch, type ReactElement, type Ref, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { appendPoint, createStrokePath, type Stroke } from '@/domain/capture/strokes';
import { LIGHT_THEME, ThemeContext } from '@/theme';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

// The PNG is printed in the report, so the pad has dark strokes on white in both themes.
const { colors, radius, spacing } = LIGHT_THEME;

interface SignaturePadProps {
  svgRef: Ref<Svg>;
  strokes: readonly Stroke[];
  onStrokesChange: Dispatch<SetStateAction<readonly Stroke[]>>;
  onDrawingChange: (isDrawing: boolean) => void;
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      d={createStrokePath(stroke)}
      fill="none"
      stroke={colors.navy}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignaturePad({
  svgRef,
  strokes,
  onStrokesChange,
  onDrawingChange,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  // With minDistance 0, this gesture activates before the scroll view around the pad can.
  const pan = Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      onDrawingChange(true);
      onStrokesChange((current) => [...current, [{ x, y }]]);
    })
    .onUpdate(({ x, y }) => onStrokesChange((current) => appendPoint(current, { x, y })))
    .onFinalize(() => onDrawingChange(false));

  return (
    <ThemeContext value={LIGHT_THEME}>
      <View style={styles.pad}>
        <GestureDetector gesture={pan}>
          <View
            accessible
            aria-label={t('capture.signature.pad')}
            accessibilityHint={t('capture.signature.padHint')}
            style={styles.canvas}
          >
            <Svg ref={svgRef} width="100%" height="100%">
              <Rect width="100%" height="100%" fill={colors.card} />
              {strokes.map((stroke, strokeIndex) => (
                <StrokePath key={strokeIndex} stroke={stroke} />
              ))}
            </Svg>
            <View style={styles.baseline}>
              <AppText
                variant="caption"
                color="secondaryText"
                isCentered
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {t('capture.signature.padHint')}
              </AppText>
            </View>
          </View>
        </GestureDetector>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: 1.6,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  canvas: { flex: 1, pointerEvents: 'box-only' },
  baseline: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.inputBorder,
  },
});
