import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import type { Site } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectHasRole } from '@/redux/selectors/session';

import { TaskRow } from '../tasks/TaskRow';
import { HistoryPullStatus } from './HistoryPullStatus';
import { useSiteProcesses } from './useSiteProcesses';

export function SiteHistoryScreen(site: Site): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const siteLabel = useAppSelector((state) =>
    selectSiteLabel(state, { propertyId: site.propertyId, unitId: site.unitId ?? null }),
  );
  const history = useSiteProcesses(site);
  return (
    <StackScreen title={t('properties.history.title')} subtitle={siteLabel}>
      <CardList
        data={history.processes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TaskRow isPropertyImplied process={item} today={today} />}
        ListHeaderComponent={history.pullState === 'pulled' ? null : <HistoryPullStatus {...history} />}
        ListEmptyComponent={
          history.pullState === 'pulled' ? (
            <EmptyState
              icon="time-outline"
              title={t('properties.history.emptyTitle')}
              body={t(isManager ? 'properties.history.empty' : 'properties.history.emptyForWorker')}
            />
          ) : null
        }
      />
    </StackScreen>
  );
}
