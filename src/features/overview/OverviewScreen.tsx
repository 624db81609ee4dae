import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/hooks/useStore';
import { selectOrganization } from '@/redux/selectors/session';
import { selectHasSynced, selectIsOffline } from '@/redux/selectors/syncStatus';

import { SchedulesLink } from '../schedules/SchedulesLink';
import { FirstSyncGate } from '../shell/FirstSyncGate';
import { CompletionChart } from './CompletionChart';
import { CountTiles } from './CountTiles';
import { PropertyLogLink } from './PropertyLogLink';

export function OverviewScreen(): ReactElement {
  const { t } = useTranslation();
  const organization = useAppSelector(selectOrganization);
  const hasSynced = useAppSelector(selectHasSynced);
  const isOffline = useAppSelector(selectIsOffline);
  const refreshProps = usePullToRefresh();
  return (
    <StackScreen
      title={t('overview.title')}
      subtitle={isOffline ? t('overview.offline') : organization.name}
      hasOverlap={hasSynced}
    >
      <ScrollBody refreshControl={<RefreshControl {...refreshProps} />}>
        <FirstSyncGate>
          <CountTiles />
          <CompletionChart />
          <SchedulesLink />
          <PropertyLogLink />
        </FirstSyncGate>
      </ScrollBody>
    </StackScreen>
  );
}
