import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import { dismissRefusal } from '@/sync/queueThunks';
import { SPACING } from '@/theme/spacing';

import { selectIsThreadMissing, selectThread, selectThreadAggregate } from '../threadSelectors';

/** Follows the last entry of a thread: its loading, offline or empty state, and a refused deletion. */
export function ThreadNotices({ processId }: { processId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isMissing = useAppSelector((state) => selectIsThreadMissing(state, processId));
  const isEmpty = useAppSelector((state) => selectThread(state, processId).messages.length === 0);
  const refusal = useAppSelector((state) => selectThreadAggregate(state, processId).refusedOp?.lastError);
  return (
    <Column gap="md" style={styles.container}>
      {isMissing && !isOffline && <LoadingState />}
      {isMissing && isOffline && (
        <Notice
          icon="cloud-offline-outline"
          hue="warning"
          title={t('messages.thread.missingTitle')}
          body={t('messages.thread.missingBody')}
        />
      )}
      {isEmpty && !isMissing && (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('messages.thread.emptyTitle')}
          body={t('messages.thread.emptyBody')}
        />
      )}
      {refusal && (
        <Notice
          icon="alert-circle-outline"
          hue="danger"
          title={t('messages.thread.deletionRefused')}
          body={t(`sync.errors.${refusal}`)}
          actions={[
            {
              label: t('common.dismiss'),
              onPress: () => dispatch(dismissRefusal({ kind: 'thread', key: processId })),
            },
          ]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
