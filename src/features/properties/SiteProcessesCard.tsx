import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectHasRole } from '@/redux/selectors/session';

import { TaskRow } from '../tasks/TaskRow';
import { HistoryPullStatus } from './HistoryPullStatus';
import { ListPreviewCard } from './ListPreviewCard';
import { useSiteProcesses } from './useSiteProcesses';

/** More than the card shows, because the query also returns deleted processes. */
const MAX_PULL_COUNT = 20;

export function SiteProcessesCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const history = useSiteProcesses(site, MAX_PULL_COUNT);
  const emptyText = t(isManager ? 'properties.history.empty' : 'properties.history.emptyForWorker');
  return (
    <ListPreviewCard
      icon="time-outline"
      title={t('properties.history.title')}
      items={history.processes}
      renderItem={(process) => <TaskRow isPropertyImplied process={process} today={today} variant="plain" />}
      emptyText={history.pullState === 'pulled' ? emptyText : undefined}
      showAllAction={{
        label: t('properties.history.showAll'),
        onPress: () => router.navigate({ pathname: '/properties/[propertyId]/history', params: { ...site } }),
      }}
    >
      <HistoryPullStatus {...history} />
    </ListPreviewCard>
  );
}
