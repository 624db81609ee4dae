import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface Bar {
  label: string;
  value: number;
  valueText: string;
  accessibilityLabel: string;
  isCurrent: boolean;
}

interface BarChartProps {
  bars: Bar[];
  /** A bar is full at this value, unless another bar has more. */
  minScale: number;
  trackHeight: number;
}

export function BarChart({ bars, minScale, trackHeight }: BarChartProps): ReactElement {
  const styles = useStyles();
  const scale = Math.max(minScale, ...bars.map(({ value }) => value));
  return (
    <Row style={styles.chart}>
      {bars.map(({ label, value, valueText, accessibilityLabel, isCurrent }) => (
        <Column
          key={label}
          isFlexible
          gap="xs"
          accessible
          role="img"
          aria-label={accessibilityLabel}
          style={styles.column}
        >
          <AppText variant="caption" color={value > 0 ? 'text' : 'secondaryText'} maxFontSizeMultiplier={1.1}>
            {valueText}
          </AppText>
          <View style={[styles.track, { height: trackHeight }]}>
            {value > 0 && <View style={[styles.bar, { height: (trackHeight * value) / scale }]} />}
          </View>
          <View style={[styles.label, isCurrent && styles.currentLabel]}>
            <AppText
              variant="caption"
              color={isCurrent ? 'onHue' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </AppText>
          </View>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  chart: { gap: 0, alignItems: 'flex-start' },
  column: { alignItems: 'center' },
  track: {
    width: spacing.xxl,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.tint.navy,
  },
  bar: { minHeight: spacing.xs, backgroundColor: colors.primary },
  label: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.tile },
  currentLabel: { backgroundColor: colors.primary },
}));
