import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import type { Site } from '@/domain/entities/property';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectHasRole } from '@/redux/selectors/session';

import { DefectListRow } from './DefectListRow';
import { selectDefectsByStatus } from './defectSelectors';

const MAX_ROW_COUNT = 3;

/** The most pressing open defects of a site. Only managers can read them. */
export function SiteDefectsCard({ site }: { site: Site }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const { open, fixed } = useAppSelector((state) => selectDefectsByStatus(state, site));
  if (!isManager) return null;
  return (
    <SectionCard
      icon="construct-outline"
      title={t('defects.openDefects')}
      accessory={open.length > 0 && <Tag hue="warning" label={String(open.length)} />}
    >
      {open.slice(0, MAX_ROW_COUNT).map((defect) => (
        <DefectListRow key={defect.id} variant="plain" defect={defect} today={today} impliedSite={site} />
      ))}
      {open.length === 0 && <AppText color="secondaryText">{t('defects.noneOpen')}</AppText>}
      {open.length + fixed.length > 0 && (
        <PillButton
          isCompact
          variant="tinted"
          label={t('defects.showAll')}
          onPress={() => router.navigate({ pathname: '/defects', params: { ...site } })}
        />
      )}
    </SectionCard>
  );
}
