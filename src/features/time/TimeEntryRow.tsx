import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { toCalendarDate } from '@/domain/calendarDate';
import type { FinishedTimeEntry } from '@/domain/entities/timeEntry';
import { getDurationMinutes } from '@/domain/time/duration';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/formatDuration';
import { getRowLocation } from '@/redux/database/aggregate';
import { selectRowSyncState, type RowSyncState } from '@/redux/selectors/syncStatus';
import { KIND_APPEARANCES, type Appearance } from '@/theme/appearances';

import { SyncTag } from '../shell/SyncTag';
import { useEntryTitle, useProcessLabel, type ProcessLabel } from './processLabels';
import { selectOverlappingIds } from './timeSelectors';

export const GENERAL_WORK_APPEARANCE: Appearance = { icon: 'time-outline', hue: 'neutral' };

interface TimeEntryRowProps extends Pick<ComponentProps<typeof ListRow>, 'variant' | 'onPress'> {
  entry: FinishedTimeEntry;
  processLabel: ProcessLabel | undefined;
  isOverlapping: boolean;
  syncState?: RowSyncState;
  /** On the screen of its process, the row shows the day in place of the process. */
  isInsideProcess?: boolean;
}

export function TimeEntryRow({
  entry,
  processLabel,
  isOverlapping,
  syncState = 'synced',
  isInsideProcess = false,
  ...rowProps
}: TimeEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay, formatTime } = useFormatters();
  const { start, end, breakMin, note } = entry;
  const title = useEntryTitle(entry.processId, processLabel);
  const dayOffset = dayjs(toCalendarDate(end)).diff(toCalendarDate(start), 'day');
  const heading = isInsideProcess
    ? { title: formatShortDay(start), subtitle: note ?? undefined }
    : {
        title,
        subtitle: note ?? processLabel?.templateTitle,
        leading: (
          <IconTile {...(processLabel ? KIND_APPEARANCES[processLabel.kind] : GENERAL_WORK_APPEARANCE)} />
        ),
      };
  return (
    <ListRow {...rowProps} {...heading} value={formatDuration(getDurationMinutes(entry))}>
      <Tag
        icon={entry.source === 'timer' ? 'stopwatch-outline' : 'create-outline'}
        label={`${formatTime(start)} – ${formatTime(end)}`}
      />
      {dayOffset > 0 && (
        <Tag icon="moon-outline" hue="navy" label={t('time.entry.dayOffset', { count: dayOffset })} />
      )}
      {breakMin > 0 && <Tag label={t('time.entry.breakTag', { breakMin })} />}
      {isOverlapping && <Tag icon="copy-outline" hue="danger" label={t('time.overlap.tag')} />}
      <SyncTag syncState={syncState} />
    </ListRow>
  );
}

/** An entry of the current user, which opens its editor. */
export function OwnEntryRow({
  entry,
  isInsideProcess,
}: Pick<TimeEntryRowProps, 'entry' | 'isInsideProcess'>): ReactElement {
  const processLabel = useProcessLabel(entry.processId);
  const isOverlapping = useAppSelector((state) => selectOverlappingIds(state).has(entry.id));
  const syncState = useAppSelector((state) =>
    selectRowSyncState(state, getRowLocation('timeEntries', entry)),
  );
  return (
    <TimeEntryRow
      entry={entry}
      processLabel={processLabel}
      isOverlapping={isOverlapping}
      syncState={syncState}
      isInsideProcess={isInsideProcess}
      variant={isInsideProcess ? 'plain' : 'card'}
      onPress={() => router.navigate(`/time-entries/${entry.id}`)}
    />
  );
}
