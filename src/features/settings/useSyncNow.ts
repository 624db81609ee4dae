import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import { selectPendingCount } from '@/redux/selectors/syncStatus';

const FAILURE_MESSAGE_KEYS = {
  unreachable: 'sync.errors.unreachable',
  session_expired: 'sync.sessionExpired.title',
  user_inactive: 'sync.errors.user_inactive',
  failed: 'sync.errors.unexpected',
} as const;

/** Returns the action of a "Sync now" button, which tells the user its outcome. */
export function useSyncNow(): () => Promise<void> {
  const { t } = useTranslation();
  const { store, sync } = useSession();
  const { showSuccess, showWarning } = useToast();
  return async () => {
    const outcome = await sync.syncNow();
    if (outcome !== 'completed') showWarning(t(FAILURE_MESSAGE_KEYS[outcome]));
    else if (selectPendingCount(store.getState()) > 0) showWarning(t('settings.sync.incomplete'));
    else showSuccess(t('settings.sync.complete'));
  };
}
