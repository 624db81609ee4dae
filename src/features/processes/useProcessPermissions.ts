import type { ProcessChangeType } from '@/domain/processes/events';
import type { Process } from '@/domain/processes/process';
import { canRequestChange } from '@/domain/processes/transitions';
import { useAppSelector } from '@/hooks/useStore';
import { selectEditRefusal, selectLocalCopyReason } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';

export interface ProcessPermissions {
  canEdit: boolean;
  canExport: boolean;
  canRequest: (type: ProcessChangeType) => boolean;
}

export function useProcessPermissions(process: Process): ProcessPermissions {
  const user = useAppSelector(selectCurrentUser);
  const canEdit = useAppSelector((state) => selectEditRefusal(state, process.id) === null);
  const hasLocalCopy = useAppSelector((state) => selectLocalCopyReason(state, process.id) !== null);
  return {
    canEdit,
    canExport: process.startedAt !== null || hasLocalCopy,
    // A local copy shows answers that the server does not have, so it is no basis for a decision.
    canRequest: (type) => !hasLocalCopy && canRequestChange(process, type, user),
  };
}
