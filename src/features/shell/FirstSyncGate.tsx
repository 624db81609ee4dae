import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasSynced } from '@/redux/selectors/syncStatus';

/** Wraps the empty state of a list, which would be untrue before the first sync has ended. */
export function FirstSyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { sync } = useSession();
  const connection = useAppSelector((state) => (selectHasSynced(state) ? null : state.connection));
  if (!connection) return children;
  if (connection.isSyncing || connection.lastOutcome === null) {
    return (
      <LoadingState
        title={t('sync.firstSync.title')}
        body={t('sync.firstSync.body', { rowCount: formatCount(connection.pulledRowCount) })}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('sync.firstSync.failedTitle')}
      body={t('sync.firstSync.failedBody')}
      action={{ label: t('common.retry'), onPress: sync.syncNow }}
    />
  );
}
