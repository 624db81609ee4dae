import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import type { DaySummary } from '@/domain/time/periods';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration, formatHoursAndMinutes } from '@/i18n/formatDuration';
import { createStylesHook } from '@/theme';

/** A bar is full at this many minutes, unless a day of the week has more. */
const MIN_SCALE_MINUTES = 8 * 60;
const TRACK_HEIGHT = 56;

export function DailyBars({ days, today }: { days: DaySummary[]; today: string }): ReactElement {
  const { formatLongDay, formatWeekday } = useFormatters();
  const styles = useStyles();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map(({ totalMinutes }) => totalMinutes));
  return (
    <Row style={styles.chart}>
      {days.map(({ date, totalMinutes }) => (
        <Column
          key={date}
          isFlexible
          gap="xs"
          accessible
          role="img"
          aria-label={`${formatLongDay(date)}: ${formatDuration(totalMinutes)}`}
          style={styles.day}
        >
          <AppText
            variant="caption"
            color={totalMinutes > 0 ? 'text' : 'secondaryText'}
            maxFontSizeMultiplier={1.1}
          >
            {totalMinutes > 0 ? formatHoursAndMinutes(totalMinutes) : '–'}
          </AppText>
          <View style={styles.track}>
            {totalMinutes > 0 && (
              <View style={[styles.bar, { height: (TRACK_HEIGHT * totalMinutes) / scaleMinutes }]} />
            )}
          </View>
          <View style={[styles.weekday, date === today && styles.today]}>
            <AppText
              variant="caption"
              color={date === today ? 'onHue' : 'secondaryText'}
              maxFontSizeMultiplier={1.1}
            >
              {formatWeekday(date)}
            </AppText>
          </View>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  chart: { gap: 0 },
  day: { alignItems: 'center' },
  track: {
    width: spacing.xxl,
    height: TRACK_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.tint.navy,
  },
  bar: { minHeight: spacing.xs, backgroundColor: colors.primary },
  weekday: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.pill },
  today: { backgroundColor: colors.primary },
}));
