import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { toggleItem } from '@/domain/collections';
import { DEFECT_STATUSES, type Defect, type DefectStatus } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectSiteLabel } from '@/redux/selectors/processes';

import { FirstSyncGate } from '../shell/FirstSyncGate';
import { RoleGate } from '../shell/RoleGate';
import { DefectListRow } from './DefectListRow';
import { selectDefectsByStatus } from './defectSelectors';
import { openFollowUp } from './openFollowUp';

function NoDefectsState({ status }: { status: DefectStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <EmptyState
        icon={status === 'open' ? 'checkmark-done-outline' : 'construct-outline'}
        title={t(status === 'open' ? 'defects.noneOpen' : 'defects.empty.fixedTitle')}
        body={t(`defects.empty.${status}`)}
      />
    </FirstSyncGate>
  );
}

interface FollowUpSelectionProps {
  site: Partial<Site>;
  openDefects: Defect[];
  onClose: () => void;
}

/** A process belongs to one site, so the first choice narrows the list to that site. */
function FollowUpSelection({ site, openDefects, onClose }: FollowUpSelectionProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDefects = openDefects.filter(({ id }) => selectedIds.includes(id));
  const [firstDefect] = selectedDefects;
  const selectableDefects = firstDefect
    ? openDefects.filter(
        ({ propertyId, unitId }) => propertyId === firstDefect.propertyId && unitId === firstDefect.unitId,
      )
    : openDefects;

  function continueToProcess(): void {
    onClose();
    openFollowUp(selectedDefects);
  }

  return (
    <StackScreen
      title={t('defects.followUp.create')}
      footer={
        <>
          <PillButton variant="tinted" label={t('common.cancel')} onPress={onClose} />
          <PillButton
            isFlexible
            isDisabled={!firstDefect}
            label={t('defects.followUp.continue', { defectCount: selectedDefects.length })}
            onPress={continueToProcess}
          />
        </>
      }
    >
      <CardList
        data={selectableDefects}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Notice icon="information-circle-outline" hue="primary" body={t('defects.followUp.choose')} />
        }
        renderItem={({ item }) => (
          <DefectListRow
            defect={item}
            today={today}
            impliedSite={site}
            selection={{
              isSelected: selectedIds.includes(item.id),
              onToggle: () => setSelectedIds((ids) => toggleItem(ids, item.id)),
            }}
          />
        )}
      />
    </StackScreen>
  );
}

function DefectList(site: Partial<Site>): ReactElement {
  const { propertyId, unitId = null } = site;
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const today = useToday();
  const [status, setStatus] = useState<DefectStatus>('open');
  const [isSelecting, setIsSelecting] = useState(false);
  const defects = useAppSelector((state) => selectDefectsByStatus(state, site));
  const siteLabel = useAppSelector((state) => propertyId && selectSiteLabel(state, { propertyId, unitId }));
  if (isSelecting)
    return <FollowUpSelection site={site} openDefects={defects.open} onClose={() => setIsSelecting(false)} />;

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
            onPress={() => setIsSelecting(true)}
          />
        ) : null
      }
    >
      <CardList
        data={defects[status]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<SegmentedControl segments={segments} value={status} onChange={setStatus} />}
        ListEmptyComponent={<NoDefectsState status={status} />}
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
