import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/OptionSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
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
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const processes = useAppSelector((state) => selectOpenWork(state, userId));
  const options = useAssigneeOptions().filter(({ id }) => id !== userId);

  function reassignProcesses([selectedId]: string[]): void {
    const assignee = options.find(({ id }) => id === selectedId);
    if (!assignee) return;
    for (const { id } of processes) dispatch(changeProcess(id, { type: 'assign', assigneeId: assignee.id }));
    showSuccess(t('users.reassignment.done', { count: processes.length, name: assignee.label }));
  }

  return (
    <OptionSheet
      title={t('users.reassignment.sheetTitle')}
      emptyText={t('users.reassignment.noColleague')}
      options={options}
      selectedIds={[]}
      onChange={reassignProcesses}
      onClose={onClose}
    />
  );
}
