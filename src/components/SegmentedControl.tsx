import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';
import type { IconName } from '@/theme/appearances';
import { MAX_CHROME_FONT_SCALE } from '@/theme/textStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function SegmentedControl<Value>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onHue' : 'text';
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {segment.icon && <Icon name={segment.icon} size={18} color={color} />}
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                color={color}
                isCentered
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark, radius, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.tint.neutral : colors.tint.navy,
  },
  // Each segment starts from the width of its label, so a long label wraps only when the row is full.
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
