import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { StackScreen } from '@/components/StackScreen';
import { toggleItem } from '@/domain/collections';
import type { Site } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';

import { RoleGate } from '../shell/RoleGate';
import { DefectListRow } from './DefectListRow';
import { getFollowUpHref } from './defectRoutes';
import { selectDefectsByStatus } from './defectSelectors';
import { NoDefectsState } from './NoDefectsState';

/** A process belongs to one site, so the first choice narrows the list to that site. */
function DefectSelection(site: Partial<Site>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openDefects = useAppSelector((state) => selectDefectsByStatus(state, site).open);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedDefects = openDefects.filter(({ id }) => selectedIds.includes(id));
  const [firstDefect] = selectedDefects;
  const selectableDefects = firstDefect
    ? openDefects.filter(
        ({ propertyId, unitId }) => propertyId === firstDefect.propertyId && unitId === firstDefect.unitId,
      )
    : openDefects;

  return (
    <StackScreen
      title={t('defects.followUp.create')}
      footer={
        <PillButton
          isFlexible
          isDisabled={!firstDefect}
          label={t('defects.followUp.continue', { defectCount: selectedDefects.length })}
          onPress={() => firstDefect && router.replace(getFollowUpHref(firstDefect, selectedDefects))}
        />
      }
    >
      <CardList
        data={selectableDefects}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Notice icon="information-circle-outline" hue="primary" body={t('defects.followUp.choose')} />
        }
        ListEmptyComponent={<NoDefectsState status="open" />}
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

export function FollowUpScreen(site: Partial<Site>): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <DefectSelection {...site} />
    </RoleGate>
  );
}
