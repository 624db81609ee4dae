import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import type { Process } from '@/domain/processes/process';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';

import { DefectListRow } from './DefectListRow';
import { getFollowUpHref, getSiteParams } from './defectRoutes';
import { selectOpenFollowUps, selectProcessDefects } from './defectSelectors';

const MAX_ROW_COUNT = 5;

/** The defects that a process recorded or was created for. Only managers have them on their device. */
export function ProcessDefectsCard({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const defects = useAppSelector((state) => selectProcessDefects(state, process));
  const followUps = useAppSelector(selectOpenFollowUps);
  if (defects.length === 0) return null;
  const site = getSiteParams(process);
  const unplannedDefects = defects.filter(({ id, status }) => status === 'open' && !followUps.has(id));
  return (
    <SectionCard
      icon="construct-outline"
      title={t('defects.title')}
      accessory={<Tag label={String(defects.length)} />}
    >
      {defects.slice(0, MAX_ROW_COUNT).map((defect) => (
        <DefectListRow key={defect.id} variant="plain" defect={defect} today={today} impliedSite={site} />
      ))}
      {defects.length > MAX_ROW_COUNT && (
        <PillButton
          isCompact
          variant="text"
          label={t('defects.showAll')}
          onPress={() => router.navigate({ pathname: '/defects', params: { ...site } })}
        />
      )}
      {unplannedDefects.length > 0 && (
        <PillButton
          isCompact
          variant="tinted"
          icon="add"
          label={t('defects.followUp.create')}
          onPress={() => router.navigate(getFollowUpHref(process, unplannedDefects))}
        />
      )}
    </SectionCard>
  );
}
