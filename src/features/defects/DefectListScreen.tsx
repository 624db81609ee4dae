import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { NoMatchState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { DEFECT_STATUSES, type DefectStatus } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectSiteLabel } from '@/redux/selectors/processes';

import { RoleGate } from '../shell/RoleGate';
import { DefectListRow } from './DefectListRow';
import { selectDefectsByStatus, selectDefectSearch } from './defectSelectors';
import { NoDefectsState } from './NoDefectsState';

function DefectList(site: Partial<Site>): ReactElement {
  const { propertyId, unitId = null } = site;
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const today = useToday();
  const [status, setStatus] = useState<DefectStatus>('open');
  const [query, setQuery] = useState('');
  const defects = useAppSelector((state) => selectDefectsByStatus(state, site));
  const siteLabel = useAppSelector((state) => propertyId && selectSiteLabel(state, { propertyId, unitId }));
  const searchDefects = useAppSelector((state) => selectDefectSearch(state, site, status));

  const segments = DEFECT_STATUSES.map((value) => ({
    value,
    label: `${t(`defects.status.${value}`)} (${formatCount(defects[value].length)})`,
  }));
  const canCreateFollowUp = status === 'open' && defects.open.length > 0;
  return (
    <StackScreen
      title={t('defects.title')}
      subtitle={siteLabel}
      footer={
        canCreateFollowUp ? (
          <PillButton
            isFlexible
            icon="add"
            label={t('defects.followUp.create')}
            onPress={() => router.navigate({ pathname: '/defects/follow-up', params: { ...site } })}
          />
        ) : null
      }
    >
      <CardList
        data={searchDefects(query)}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Column gap="md">
            <SegmentedControl segments={segments} value={status} onChange={setStatus} />
            {(defects[status].length > 0 || query !== '') && (
              <SearchField placeholder={t('defects.search')} query={query} onChange={setQuery} />
            )}
          </Column>
        }
        ListEmptyComponent={
          query === '' ? <NoDefectsState status={status} /> : <NoMatchState onReset={() => setQuery('')} />
        }
        renderItem={({ item }) => <DefectListRow defect={item} today={today} impliedSite={site} />}
      />
    </StackScreen>
  );
}

export function DefectListScreen(site: Partial<Site>): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <DefectList {...site} />
    </RoleGate>
  );
}
