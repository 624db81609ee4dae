import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SeverityTag, Tag } from '@/components/Tag';
import { getDefectCheckKey } from '@/domain/defects/defectChecks';
import { DEFECT_OUTCOMES, defectCheckSchema, parseValue, type DefectCheck } from '@/domain/forms/values';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme';
import { SEVERITY_APPEARANCES } from '@/theme/appearances';

import { useAnswer, useFormController, useSnapshot } from '../forms/FormContext';
import { DefectPhotos } from './DefectPhotos';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

export function DefectCheckHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isReadOnly } = useFormController();
  return (
    <Column style={styles.header}>
      <AppText role="heading" variant="cardTitle">
        {t('defects.check.title')}
      </AppText>
      {!isReadOnly && <AppText color="secondaryText">{t('defects.check.hint')}</AppText>}
    </Column>
  );
}

/** An open defect of the site, with "Still there" and "Fixed". */
export function DefectCheckRow({ valueKey }: { valueKey: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { haptics } = useServices();
  const styles = useStyles();
  const { isReadOnly, processId } = useFormController();
  const [value, saveValue] = useAnswer(valueKey);
  const openDefects = useSnapshot(({ context }) => context?.openDefects);
  const openDefect = openDefects?.find(({ id }) => getDefectCheckKey(id) === valueKey);
  const check = parseValue(defectCheckSchema, value);
  const defect = check ?? openDefect;
  if (!defect) return null;
  const { location, description, severity, reportedAt } = defect;

  function toggleOutcome(outcome: DefectCheck['outcome']): void {
    haptics.play('selection');
    saveValue(outcome === check?.outcome ? null : { outcome, location, description, severity, reportedAt });
  }

  const segments = DEFECT_OUTCOMES.map((outcome) => {
    const label = t(`defects.check.outcome.${outcome}`);
    return { value: outcome, label, accessibilityLabel: `${description}: ${label}` };
  });
  const outcomeTag = check ? (
    <Tag {...OUTCOME_APPEARANCES[check.outcome]} label={t(`defects.check.outcome.${check.outcome}`)} />
  ) : (
    <Tag label={t('defects.check.notChecked')} />
  );
  return (
    <Column gap="md" style={styles.row}>
      <ListRow
        variant="plain"
        leading={<IconTile {...SEVERITY_APPEARANCES[severity]} />}
        title={description}
        subtitle={[location, t('defects.reportedOn', { date: formatDate(reportedAt) })]
          .filter(Boolean)
          .join('\n')}
      >
        <SeverityTag severity={severity} />
        {openDefect?.isFollowUp && (
          <Tag icon="flag-outline" hue="primary" label={t('defects.followUp.tag')} />
        )}
        {openDefect?.dueDate ? (
          <Tag icon="calendar-outline" label={t('defects.due', { date: formatDate(openDefect.dueDate) })} />
        ) : null}
        {isReadOnly && outcomeTag}
      </ListRow>
      {openDefect && processId !== null && (
        <DefectPhotos
          isCompact
          processId={processId}
          mediaKeys={openDefect.mediaKeys}
          label={location || t('defects.defect')}
        />
      )}
      {!isReadOnly && (
        <SegmentedControl segments={segments} value={check?.outcome ?? null} onChange={toggleOutcome} />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: { paddingVertical: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
