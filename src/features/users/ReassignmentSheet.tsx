import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { changeProcess } from '@/redux/processThunks';

import { useAssigneeOptions } from '../processes/processOptions';
import { selectOpenWork } from './openWork';

/** Assigns all open work of `userId` to the colleague who is picked. */
export function ReassignmentSheet({
  userId,
  onClose,
}: {
  userId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { showError, showSuccess } = useToast();
  const options = useAssigneeOptions().filter(({ id }) => id !== userId);

  async function reassignProcesses([selectedId]: string[]): Promise<void> {
    const assignee = options.find(({ id }) => id === selectedId);
    if (!assignee) return;
    const { id: assigneeId, label: name } = assignee;
    const isConfirmed = await confirm({
      icon: 'swap-horizontal',
      hue: 'primary',
      title: t('users.reassignment.confirmTitle', { name }),
      body: t('users.reassignment.confirmBody'),
      confirmLabel: t('users.reassignment.confirm'),
    });
    if (!isConfirmed) return;
    // Read after the dialog, because a cycle may have closed a process while it was open.
    const processes = selectOpenWork(store.getState(), userId);
    for (const { id } of processes) store.dispatch(changeProcess(id, { type: 'assign', assigneeId }));
    showSuccess(t('users.reassignment.done', { count: processes.length, name }));
  }

  return (
    <OptionSheet
      title={t('users.reassignment.sheetTitle')}
      emptyText={t('users.reassignment.noColleague')}
      options={options}
      selectedIds={[]}
      onChange={(selectedIds) => void reassignProcesses(selectedIds).catch(showError)}
      onClose={onClose}
    />
  );
}
