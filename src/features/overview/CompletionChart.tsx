import dayjs from 'dayjs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/BarChart';
import { SectionCard } from '@/components/SectionCard';
import { countWeeklyCompletions } from '@/domain/overview/weeklyCompletions';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectProcesses } from '@/redux/selectors/processes';
import { LISTED_CLOSED_PROCESS_COUNT } from '@/sync/pull/retention';

const TRACK_HEIGHT = 88;

export function CompletionChart(): ReactElement {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const today = useToday();
  const processes = useAppSelector(selectProcesses);
  const weeks = useMemo(
    () => countWeeklyCompletions(processes, today, LISTED_CLOSED_PROCESS_COUNT),
    [processes, today],
  );
  const bars = weeks.map(({ weekStart, processCount, isComplete }, weekIndex) => ({
    label: dayjs(weekStart).locale(language).format('D\nMMM'),
    value: processCount,
    valueText: isComplete ? String(processCount) : `${processCount}+`,
    accessibilityLabel: t(isComplete ? 'overview.chart.week' : 'overview.chart.incompleteWeek', {
      date: formatDate(weekStart),
      total: processCount,
    }),
    isCurrent: weekIndex === weeks.length - 1,
  }));
  return (
    <SectionCard icon="stats-chart-outline" title={t('overview.chart.title')}>
      <BarChart bars={bars} minScale={1} trackHeight={TRACK_HEIGHT} />
      <AppText variant="caption" color="secondaryText">
        {t('overview.chart.caption')}{' '}
        {weeks.some(({ isComplete }) => !isComplete) && t('overview.chart.incomplete')}
      </AppText>
    </SectionCard>
  );
}
