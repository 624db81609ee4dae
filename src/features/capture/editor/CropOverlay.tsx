import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Point, Size } from '@/domain/capture/geometry';
import { getCropRectangle, moveCrop, resizeCrop, type CropRegion } from '@/domain/capture/photoEdit';
import { createStylesHook, useTheme } from '@/theme';
import { SIZES } from '@/theme/spacing';

export const HANDLE_SIZE = SIZES.touchTarget;
/** The distance in dp that a screen reader's adjust action moves a corner. */
const ADJUST_STEP = 16;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const CORNERS = [
  { name: 'topLeft', edges: ['left', 'top'], outward: { x: -1, y: -1 } },
  { name: 'topRight', edges: ['right', 'top'], outward: { x: 1, y: -1 } },
  { name: 'bottomLeft', edges: ['left', 'bottom'], outward: { x: -1, y: 1 } },
  { name: 'bottomRight', edges: ['right', 'bottom'], outward: { x: 1, y: 1 } },
] as const;

export interface CropOverlayProps {
  crop: CropRegion;
  /** The size of the photo on screen. */
  displaySize: Size;
  /** Receives an updater, because several drag events can arrive between two renders. */
  onCropChange: (updateCrop: (crop: CropRegion) => CropRegion) => void;
}

interface DragTargetProps extends ViewProps {
  name: string;
  /** Receives the distance in dp since its last call. */
  onDrag: (delta: Point) => void;
}

function DragTarget({ name, onDrag, ...viewProps }: DragTargetProps): ReactElement {
  const pan = Gesture.Pan()
    .withTestId(`crop-${name}`)
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }));
  return (
    <GestureDetector gesture={pan}>
      <View {...viewProps} />
    </GestureDetector>
  );
}

/** Dims the photo outside the crop, and divides the inside into thirds. */
function CropMask({ crop, displaySize }: Omit<CropOverlayProps, 'onCropChange'>): ReactElement {
  const { colors } = useTheme();
  const rectangle = getCropRectangle(crop, displaySize);
  const { x, y, width, height } = rectangle;
  const outsidePath = `M0 0H${displaySize.width}V${displaySize.height}H0zM${x} ${y}h${width}v${height}H${x}z`;
  const gridPath = [1 / 3, 2 / 3]
    .map((fraction) => `M${x + width * fraction} ${y}v${height}M${x} ${y + height * fraction}h${width}`)
    .join('');
  return (
    <Svg {...displaySize}>
      <Path d={outsidePath} fill={colors.backdrop} fillRule="evenodd" />
      <Path d={gridPath} stroke={colors.text} strokeOpacity={0.5} />
      <Rect {...rectangle} fill="none" stroke={colors.text} strokeWidth={2} />
    </Svg>
  );
}

export function CropOverlay({ crop, displaySize, onCropChange }: CropOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x: left, y: top, ...cropSize } = getCropRectangle(crop, displaySize);
  const toFraction = ({ x, y }: Point): Point => ({ x: x / displaySize.width, y: y / displaySize.height });

  function renderHandle({ name, edges, outward }: (typeof CORNERS)[number]): ReactElement {
    const position = { left: crop[edges[0]] * displaySize.width, top: crop[edges[1]] * displaySize.height };
    const moveCorner = (delta: Point): void =>
      onCropChange((current) => resizeCrop(current, edges, toFraction(delta)));
    function adjustCorner({ nativeEvent }: AccessibilityActionEvent): void {
      const step = nativeEvent.actionName === 'increment' ? ADJUST_STEP : -ADJUST_STEP;
      moveCorner({ x: outward.x * step, y: outward.y * step });
    }
    return (
      <DragTarget
        key={name}
        name={name}
        onDrag={moveCorner}
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t(`capture.editor.corners.${name}`)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustCorner}
        style={[styles.handle, position]}
      >
        <View style={styles.knob} />
      </DragTarget>
    );
  }

  return (
    <View style={styles.overlay}>
      <CropMask crop={crop} displaySize={displaySize} />
      <DragTarget
        name="region"
        onDrag={(delta) => onCropChange((current) => moveCrop(current, toFraction(delta)))}
        style={[styles.region, { left, top, ...cropSize }]}
      />
      {CORNERS.map(renderHandle)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  // The padding keeps the handles within their parent, outside which Android delivers no touches.
  overlay: { padding: HANDLE_SIZE / 2 },
  region: { position: 'absolute', margin: HANDLE_SIZE / 2 },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
}));
