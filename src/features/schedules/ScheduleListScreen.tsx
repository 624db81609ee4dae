import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Tag } from '@/components/Tag';
import type { Schedule } from '@/domain/entities/schedule';
import { joinLabels } from '@/domain/joinLabels';
import { findNextDate } from '@/domain/schedules/occurrences';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectRow, selectSchedules } from '@/redux/selectors/rows';
import { selectLatestTemplates } from '@/redux/selectors/templates';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { FirstSyncGate } from '../shell/FirstSyncGate';
import { RoleGate } from '../shell/RoleGate';
import { useLatestTemplate } from './useLatestTemplate';

const selectSchedulesByTitle = createSelector(
  [selectSchedules, selectLatestTemplates],
  (schedules, templates) =>
    templates.flatMap(({ templateId }) => schedules.filter((schedule) => schedule.templateId === templateId)),
);

function ScheduleRow({ schedule, today }: { schedule: Schedule; today: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const template = useLatestTemplate(schedule.templateId);
  const assignee = useAppSelector((state) => selectRow(state, 'users', schedule.assigneeId));
  const nextDate = findNextDate(schedule, today);
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[template?.kind ?? 'custom']} />}
      title={template?.title ?? ''}
      subtitle={joinLabels(
        t('schedules.siteCount', { count: schedule.propertyIds.length }),
        assignee?.name ?? t('common.unknownUser'),
      )}
      onPress={() => router.navigate(`/schedules/${schedule.id}`)}
    >
      <Tag icon="repeat" hue="navy" label={t(`schedules.frequency.${schedule.frequency}`)} />
      {nextDate && (
        <Tag icon="calendar-outline" label={t('schedules.nextDate', { date: formatDate(nextDate) })} />
      )}
      {schedule.isPaused && <Tag icon="pause" hue="warning" label={t('schedules.paused')} />}
      {assignee?.active === false && (
        <Tag icon="alert-circle-outline" hue="danger" label={t('schedules.assigneeInactive')} />
      )}
    </ListRow>
  );
}

export function ScheduleListScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const schedules = useAppSelector(selectSchedulesByTitle);
  return (
    <RoleGate minimumRole="manager">
      <StackScreen title={t('schedules.title')}>
        <CardList
          data={schedules}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ScheduleRow schedule={item} today={today} />}
          ListEmptyComponent={
            <FirstSyncGate>
              <EmptyState icon="repeat" title={t('schedules.empty.title')} body={t('schedules.empty.body')} />
            </FirstSyncGate>
          }
          createAction={{
            label: t('schedules.newSchedule'),
            onPress: () => router.navigate('/schedules/new'),
          }}
        />
      </StackScreen>
    </RoleGate>
  );
}
