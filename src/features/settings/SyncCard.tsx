import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailLine } from '@/components/DetailLine';
import { Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectLocalCopyIds } from '@/redux/selectors/processes';
import { selectFailedCount, selectPendingCount } from '@/redux/selectors/syncStatus';

import { useSyncNow } from './useSyncNow';

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatDateTime } = useFormatters();
  const syncNow = useSyncNow();
  const pendingCount = useAppSelector(selectPendingCount);
  const failedCount = useAppSelector(selectFailedCount);
  const localCopyCount = useAppSelector((state) => selectLocalCopyIds(state).length);
  const lastSyncAt = useAppSelector((state) => state.syncState.lastSyncAt);
  return (
    <SectionCard icon="cloud-outline" title={t('settings.sync.title')}>
      <DetailLine
        label={t('settings.sync.pending')}
        value={formatCount(pendingCount)}
        color={pendingCount > 0 ? 'warning' : 'text'}
      />
      {failedCount > 0 && (
        <DetailLine label={t('settings.sync.failed')} value={formatCount(failedCount)} color="danger" />
      )}
      {localCopyCount > 0 && (
        <DetailLine
          label={t('settings.sync.localCopies')}
          value={formatCount(localCopyCount)}
          color="warning"
        />
      )}
      <DetailLine
        label={t('settings.sync.lastSync')}
        value={lastSyncAt === null ? t('settings.sync.never') : formatDateTime(lastSyncAt)}
      />
      <Row isWrapping>
        {pendingCount + localCopyCount > 0 && (
          <PillButton
            isFlexible
            isCompact
            variant="tinted"
            hue={failedCount > 0 ? 'danger' : 'primary'}
            label={t('settings.sync.showChanges')}
            onPress={() => router.navigate('/pending-changes')}
          />
        )}
        <PillButton isFlexible isCompact icon="sync" label={t('settings.sync.syncNow')} onPress={syncNow} />
      </Row>
    </SectionCard>
  );
}
