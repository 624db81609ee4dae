import type { ReactElement } from 'react';

import { BarChart } from '@/components/BarChart';
import type { DaySummary } from '@/domain/time/periods';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration, formatHoursAndMinutes } from '@/i18n/formatDuration';

const MIN_SCALE_MINUTES = 8 * 60;
const TRACK_HEIGHT = 56;

export function DailyBars({ days, today }: { days: DaySummary[]; today: string }): ReactElement {
  const { formatLongDay, formatWeekday } = useFormatters();
  const bars = days.map(({ date, totalMinutes }) => ({
    label: formatWeekday(date),
    value: totalMinutes,
    valueText: totalMinutes > 0 ? formatHoursAndMinutes(totalMinutes) : '–',
    accessibilityLabel: `${formatLongDay(date)}: ${formatDuration(totalMinutes)}`,
    isCurrent: date === today,
  }));
  return <BarChart bars={bars} minScale={MIN_SCALE_MINUTES} trackHeight={TRACK_HEIGHT} />;
}
