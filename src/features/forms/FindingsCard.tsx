import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { listDefectChecks } from '@/domain/defects/defectChecks';
import { canRecordDefects, listFormDefects, sortBySeverity } from '@/domain/forms/formDefects';
import { isImpreciseLocation, listFormWarnings, type FormWarning } from '@/domain/forms/formWarnings';
import type { Process } from '@/domain/processes/process';
import { formatGps } from '@/i18n/formatGps';
import { SEVERITY_APPEARANCES, type IconName } from '@/theme/appearances';

import { useFormController, useSnapshot } from './FormContext';

const WARNING_ICONS: Record<FormWarning['code'], IconName> = {
  lower_reading: 'trending-down',
  refused: 'hand-left-outline',
  absent: 'person-remove-outline',
  imprecise_location: 'location-outline',
};

/** What a reviewer looks at first. Each row scrolls to its answer. */
export function FindingsCard({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  const { template, scrollToRow } = useFormController();
  const values = useSnapshot((snapshot) => snapshot.values);
  const defects = sortBySeverity(listFormDefects(template.schema, values));
  const warnings = listFormWarnings(template.schema, values);
  const hasRemainingDefects = listDefectChecks(values).some(({ outcome }) => outcome === 'still_there');
  const submitGps = process.history.findLast((event) => event.type === 'submit')?.gps;
  const impreciseGps = submitGps && isImpreciseLocation(submitGps) ? submitGps : null;

  function describeWarning(warning: FormWarning): string {
    if (warning.code === 'imprecise_location') return formatGps(t, warning.gps);
    return `${t(warning.code === 'lower_reading' ? 'forms.meter.lower' : `terms.signatureOutcome.${warning.code}`)}: ${warning.note}`;
  }

  if (defects.length === 0 && warnings.length === 0 && !impreciseGps) {
    // An unfinished form, or one that describes damage only as text, has no findings although it may have defects.
    return submitGps && canRecordDefects(template.schema) && !hasRemainingDefects ? (
      <Notice icon="checkmark-circle" hue="success" title={t('forms.findings.none')} />
    ) : null;
  }
  return (
    <SectionCard icon="flag-outline" title={t('forms.findings.title')}>
      {defects.map(({ valueKey, location, description, severity }) => (
        <ListRow
          key={valueKey}
          variant="plain"
          leading={<IconTile {...SEVERITY_APPEARANCES[severity]} />}
          title={location || t('terms.rating.defect')}
          subtitle={`${t(`terms.severity.${severity}`)}: ${description}`}
          onPress={() => scrollToRow(valueKey)}
        />
      ))}
      {warnings.map((warning) => (
        <ListRow
          key={warning.valueKey}
          variant="plain"
          leading={<IconTile icon={WARNING_ICONS[warning.code]} hue="warning" />}
          title={warning.label}
          subtitle={describeWarning(warning)}
          onPress={() => scrollToRow(warning.valueKey)}
        />
      ))}
      {impreciseGps && (
        <ListRow
          variant="plain"
          leading={<IconTile icon={WARNING_ICONS.imprecise_location} hue="warning" />}
          title={t('forms.findings.submitLocation')}
          subtitle={formatGps(t, impreciseGps)}
        />
      )}
    </SectionCard>
  );
}
