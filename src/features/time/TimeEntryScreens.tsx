import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { goBack } from '@/components/StackScreen';
import { calendarDateSchema } from '@/domain/primitives';
import { toEntryInput } from '@/domain/time/entryInput';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectRow } from '@/redux/selectors/rows';

import { TimeEntryForm } from './TimeEntryForm';
import { selectFinishedEntries } from './timeSelectors';

/** `date` and `processId` come from the route and are ignored if they are invalid. */
export function NewTimeEntryScreen({ date, processId }: { date?: string; processId?: string }): ReactElement {
  const today = useToday();
  const process = useAppSelector((state) => selectRow(state, 'processes', processId));
  return (
    <TimeEntryForm
      initialInput={{
        processId: process?.id ?? null,
        date: calendarDateSchema.safeParse(date).data ?? today,
        startTime: '',
        endTime: '',
        isEndingNextDay: false,
        breakText: '',
        note: '',
      }}
    />
  );
}

export function EditTimeEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  // The form compares its input with the version that it opened, which a sync must not replace.
  const [entry] = useState(() => selectFinishedEntries(store.getState()).find(({ id }) => id === entryId));
  if (entry) return <TimeEntryForm entry={entry} initialInput={toEntryInput(entry)} />;
  return (
    <EmptyStateScreen
      screenTitle={t('time.entry.edit')}
      icon="time-outline"
      title={t('time.entry.missingTitle')}
      body={t('time.entry.missingBody')}
      action={{ label: t('common.close'), onPress: goBack }}
    />
  );
}
