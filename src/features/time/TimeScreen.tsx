import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, RowSeparator } from '@/components/CardList';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { addDays } from '@/domain/calendarDate';
import { sumDurationMinutes } from '@/domain/time/duration';
import { DAYS_PER_WEEK, getWeekStart, summarizeWeek } from '@/domain/time/periods';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectHasRole } from '@/redux/selectors/session';

import { FirstSyncGate } from '../shell/FirstSyncGate';
import { TabScreen } from '../shell/TabScreen';
import { DailyBars } from './DailyBars';
import { PeriodStepper } from './PeriodStepper';
import { OwnEntryRow } from './TimeEntryRow';
import { TimerPanel } from './TimerPanel';
import { selectFinishedEntries } from './timeSelectors';
import { useDayList } from './useDayList';
import { useSelectedWeek } from './useSelectedWeek';

export function TimeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const { weekStart, showWeekOf } = useSelectedWeek(today);
  const isCurrentWeek = weekStart === getWeekStart(today);
  const days = summarizeWeek(useAppSelector(selectFinishedEntries), weekStart);
  const weekEntries = days.flatMap(({ entries }) => entries);
  const listProps = useDayList(weekEntries, (entry) => <OwnEntryRow entry={entry} />);

  return (
    <TabScreen
      title={t('common.tabs.time')}
      headerContent={<TimerPanel today={today} />}
      hasTimerBanner={false}
    >
      <CardList
        {...listProps}
        ListHeaderComponent={
          <Column gap="md">
            {isManager && (
              <ListRow
                leading={<IconTile icon="people-outline" hue="indigo" />}
                title={t('time.team.title')}
                subtitle={t('time.team.subtitle')}
                onPress={() => router.navigate('/team-time')}
              />
            )}
            <SectionCard>
              <PeriodStepper
                unit="week"
                label={
                  isCurrentWeek
                    ? t('time.week.current')
                    : t('time.week.other', { date: formatDate(weekStart) })
                }
                totalMinutes={sumDurationMinutes(weekEntries)}
                onStep={(offset) => showWeekOf(addDays(weekStart, offset * DAYS_PER_WEEK))}
              />
              <DailyBars days={days} today={today} />
              {!isCurrentWeek && (
                <PillButton
                  isCompact
                  variant="tinted"
                  label={t('time.week.showCurrent')}
                  onPress={() => showWeekOf(today)}
                />
              )}
            </SectionCard>
          </Column>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            {/* Below the chart, an EmptyState would push "Add time" out of view. */}
            <ListRow
              leading={<IconTile icon="time-outline" hue="navy" />}
              title={t('time.week.emptyTitle')}
              subtitle={t('time.week.emptyBody')}
            />
            <RowSeparator />
          </FirstSyncGate>
        }
        createAction={{
          isAboveTabBar: true,
          label: t('time.entry.add'),
          onPress: () => router.navigate(`/time-entries/new?date=${isCurrentWeek ? today : weekStart}`),
        }}
      />
    </TabScreen>
  );
}
