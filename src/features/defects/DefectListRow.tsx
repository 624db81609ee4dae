import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowCheckbox } from '@/components/RowCheckbox';
import { SeverityTag, Tag } from '@/components/Tag';
import type { Defect } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';
import { joinLabels } from '@/domain/joinLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/redux/rootReducer';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { SEVERITY_APPEARANCES } from '@/theme/appearances';

import { selectOpenFollowUps } from './defectSelectors';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

interface DefectTagsProps {
  defect: Defect;
  today: string;
}

export function DefectTags({ defect: { id, severity, dueDate, fix }, today }: DefectTagsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const hasFollowUp = useAppSelector((state) => selectOpenFollowUps(state).has(id));
  return (
    <>
      <SeverityTag severity={severity} />
      {fix && (
        <Tag {...OUTCOME_APPEARANCES.fixed} label={t('defects.fixedOn', { date: formatDate(fix.fixedAt) })} />
      )}
      {!fix && dueDate !== null && (
        <Tag
          icon="calendar-outline"
          hue={dueDate < today ? 'danger' : 'neutral'}
          label={t(dueDate < today ? 'defects.overdue' : 'defects.due', { date: formatDate(dueDate) })}
        />
      )}
      {!fix && hasFollowUp && <Tag icon="flag-outline" hue="primary" label={t('defects.followUp.planned')} />}
    </>
  );
}

interface DefectListRowProps extends DefectTagsProps {
  /** The site that the screen names already. */
  impliedSite: Partial<Site>;
  variant?: 'card' | 'plain';
  /** Makes a tap select the defect instead of opening it. */
  selection?: { isSelected: boolean; onToggle: () => void };
}

function selectRelativeSiteLabel(
  state: RootState,
  defect: Defect,
  impliedSite: Partial<Site>,
): string | undefined {
  if (!impliedSite.propertyId) return selectSiteLabel(state, defect);
  return impliedSite.unitId ? undefined : selectRow(state, 'units', defect.unitId, defect.propertyId)?.label;
}

export function DefectListRow({
  defect,
  today,
  impliedSite,
  variant,
  selection,
}: DefectListRowProps): ReactElement {
  const siteLabel = useAppSelector((state) => selectRelativeSiteLabel(state, defect, impliedSite));
  return (
    <ListRow
      variant={variant}
      leading={
        <IconTile {...(defect.fix ? OUTCOME_APPEARANCES.fixed : SEVERITY_APPEARANCES[defect.severity])} />
      }
      title={defect.description}
      subtitle={joinLabels(siteLabel, defect.location)}
      trailing={
        selection && (
          <RowCheckbox
            label={defect.description}
            isChecked={selection.isSelected}
            onToggle={selection.onToggle}
          />
        )
      }
      onPress={selection?.onToggle ?? (() => router.navigate(`/defects/${defect.id}`))}
    >
      <DefectTags defect={defect} today={today} />
    </ListRow>
  );
}
