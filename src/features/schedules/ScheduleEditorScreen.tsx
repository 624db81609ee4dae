import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { scheduleSettingsSchema, type Schedule, type ScheduleSettings } from '@/domain/entities/schedule';
import { useConfirm } from '@/hooks/useConfirm';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSession } from '@/hooks/useSession';
import { useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { selectRow } from '@/redux/selectors/rows';
import { useServices } from '@/services/ServicesContext';

import { OfflineNotice } from '../shell/OfflineNotice';
import { RoleGate } from '../shell/RoleGate';
import { ScheduleFields } from './ScheduleFields';

function ScheduleForm({ schedule }: { schedule: Schedule | undefined }): ReactElement {
  const { t } = useTranslation();
  const { commands, createId } = useServices();
  const { sync } = useSession();
  const { showSuccess } = useToast();
  const confirm = useConfirm();
  const today = useToday();
  // One ID per visit, so that a repeated Save cannot create two schedules.
  const [scheduleId] = useState(() => schedule?.id ?? createId());
  const { control, formState, handleSubmit } = useForm<ScheduleSettings>({
    resolver: zodResolver(scheduleSettingsSchema),
    defaultValues: schedule ?? {
      templateId: '',
      propertyIds: [],
      assigneeId: '',
      frequency: 'weekly',
      startDate: today,
      isPaused: false,
    },
  });
  const { allowLeaving } = useDiscardPrompt(formState.isDirty);

  async function pullAndLeave(): Promise<void> {
    await sync.requestCycle();
    allowLeaving();
    router.dismissTo('/schedules');
  }

  const saveSchedule = handleSubmit(async (settings) => {
    await commands.execute('saveSchedule', { scheduleId, settings });
    await pullAndLeave();
    showSuccess(t('schedules.editor.saved'));
  });

  async function deleteSchedule(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'trash-outline',
      hue: 'danger',
      title: t('schedules.editor.deleteTitle'),
      body: t('schedules.editor.deleteBody'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await commands.execute('deleteSchedule', { scheduleId });
    await pullAndLeave();
  }

  return (
    <EditorScreen
      title={t(schedule ? 'schedules.editSchedule' : 'schedules.newSchedule')}
      onSubmit={saveSchedule}
    >
      <OfflineNotice hue="warning" body={t('schedules.editor.offline')} />
      <ScheduleFields control={control} isNew={!schedule} />
      {schedule && (
        <Notice icon="information-circle-outline" hue="navy" body={t('schedules.editor.changeHint')} />
      )}
      {schedule && (
        <PillButton
          variant="tinted"
          hue="danger"
          icon="trash-outline"
          label={t('schedules.editor.delete')}
          onPress={deleteSchedule}
        />
      )}
    </EditorScreen>
  );
}

/** Without a `scheduleId`, creates a schedule. */
export function ScheduleEditorScreen({ scheduleId }: { scheduleId?: string }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const [schedule] = useState(() => selectRow(store.getState(), 'schedules', scheduleId));
  return (
    <RoleGate minimumRole="manager">
      {scheduleId && !schedule ? (
        <EmptyStateScreen
          screenTitle={t('schedules.editSchedule')}
          icon="repeat"
          title={t('schedules.missing.title')}
          body={t('schedules.missing.body')}
        />
      ) : (
        <ScheduleForm schedule={schedule} />
      )}
    </RoleGate>
  );
}
