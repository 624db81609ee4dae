import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { RoundIconButton } from '@/components/RoundIconButton';
import { goBack } from '@/components/StackScreen';
import type { FinishedTimeEntry } from '@/domain/entities/timeEntry';
import { getDurationMinutes, isUnusuallyLong } from '@/domain/time/duration';
import { createEntrySchema, type EntryFields, type EntryInput } from '@/domain/time/entryInput';
import { findOverlappingIds } from '@/domain/time/overlaps';
import { useConfirm, type ConfirmationRequest } from '@/hooks/useConfirm';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/formatDuration';
import type { AppThunk } from '@/redux/store';
import { useServices } from '@/services/ServicesContext';

import { EntryTimesCard, EntryWorkCard } from './TimeEntryFields';
import { selectOwnEntries } from './timeSelectors';
import { deleteTimeEntry, saveTimeEntry } from './timeThunks';

interface TimeEntryFormProps {
  /** The entry to edit. Without it, the form creates one. */
  entry?: FinishedTimeEntry;
  initialInput: EntryInput;
}

export function TimeEntryForm({ entry, initialInput }: TimeEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const ownEntries = useAppSelector(selectOwnEntries);
  const [entryId] = useState(() => entry?.id ?? createId());
  const [isClosing, setIsClosing] = useState(false);
  const schema = createEntrySchema(entry);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialInput,
  });
  const { allowLeaving } = useDiscardPrompt(formState.isDirty);

  function listSaveConfirmations(fields: EntryFields): ConfirmationRequest[] {
    const options = { hue: 'warning', confirmLabel: t('time.entry.saveAnyway') } as const;
    const otherEntries = ownEntries.filter(({ id }) => id !== entryId);
    const requests: ConfirmationRequest[] = [];
    if (isUnusuallyLong(fields)) {
      const title = t('time.longEntry.title', { duration: formatDuration(getDurationMinutes(fields)) });
      requests.push({ ...options, icon: 'alarm-outline', title, body: t('time.longEntry.body') });
    }
    if (findOverlappingIds([...otherEntries, { ...fields, id: entryId }]).has(entryId)) {
      requests.push({
        ...options,
        icon: 'copy-outline',
        title: t('time.overlap.title'),
        body: t('time.overlap.body'),
      });
    }
    return requests;
  }

  async function confirmAndClose(requests: ConfirmationRequest[], thunk: AppThunk): Promise<void> {
    for (const request of requests) {
      if (!(await confirm(request))) return;
    }
    dispatch(thunk);
    setIsClosing(true);
    allowLeaving();
    goBack();
  }

  const submitForm = handleSubmit((fields) =>
    confirmAndClose(listSaveConfirmations(fields), saveTimeEntry(entryId, fields)),
  );
  const deleteConfirmation: ConfirmationRequest = {
    icon: 'trash-outline',
    hue: 'danger',
    title: t('time.entry.deleteTitle'),
    body: t('time.entry.deleteBody'),
    confirmLabel: t('common.delete'),
  };

  return (
    <EditorScreen
      title={t(entry ? 'time.entry.edit' : 'time.entry.add')}
      headerActions={
        entry && (
          <RoundIconButton
            icon="trash-outline"
            variant="header"
            label={t('time.entry.delete')}
            isDisabled={isClosing}
            onPress={() => confirmAndClose([deleteConfirmation], deleteTimeEntry(entry))}
          />
        )
      }
      isSubmitDisabled={isClosing}
      onSubmit={submitForm}
    >
      <EntryTimesCard control={control} schema={schema} />
      <EntryWorkCard control={control} />
    </EditorScreen>
  );
}
