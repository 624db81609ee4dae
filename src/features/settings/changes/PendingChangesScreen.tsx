import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListHeading } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { StackScreen } from '@/components/StackScreen';
import { useAppSelector } from '@/hooks/useStore';
import type { SyncOp } from '@/redux/database/syncOp';
import { selectIsOffline, selectPendingCount } from '@/redux/selectors/syncStatus';

import { SessionNotice } from '../../shell/SessionNotice';
import { useSyncNow } from '../useSyncNow';
import { PendingChangeRow } from './PendingChangeRow';
import { selectPendingChanges, type PendingChange } from './pendingChanges';

type ChangeListItem =
  { type: 'heading'; id: SyncOp['state'] } | { type: SyncOp['state']; id: string; change: PendingChange };

const SECTION_STATES = ['failed', 'rejected', 'pending'] as const;

const selectListItems = createSelector([selectPendingChanges], (changes) =>
  SECTION_STATES.flatMap((state): ChangeListItem[] => {
    const items = changes
      .filter(({ firstOp }) => firstOp.state === state)
      .map((change) => ({ type: state, id: change.id, change }));
    return items.length > 0 ? [{ type: 'heading', id: state }, ...items] : [];
  }),
);

export function PendingChangesScreen(): ReactElement {
  const { t } = useTranslation();
  const syncNow = useSyncNow();
  const items = useAppSelector(selectListItems);
  const hasPendingOps = useAppSelector((state) => selectPendingCount(state) > 0);
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <StackScreen
      title={t('settings.changes.title')}
      footer={
        hasPendingOps && (
          <PillButton isFlexible icon="sync" label={t('settings.sync.syncNow')} onPress={syncNow} />
        )
      }
    >
      <SessionNotice />
      <CardList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <ListHeading
              title={t(`settings.changes.sections.${item.id}`)}
              color={item.id === 'failed' ? 'danger' : 'text'}
            />
          ) : (
            <PendingChangeRow change={item.change} />
          )
        }
        ListHeaderComponent={
          isOffline && hasPendingOps ? (
            <Notice icon="cloud-offline-outline" hue="navy" body={t('settings.changes.offline')} />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            hue="success"
            title={t('settings.changes.emptyTitle')}
            body={t('settings.changes.emptyBody')}
          />
        }
      />
    </StackScreen>
  );
}
