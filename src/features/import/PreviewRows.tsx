import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { getExcerpt } from '@/domain/getExcerpt';
import type { RowDiagnostic } from '@/domain/import/diagnostics';
import { MAX_TENANTS_PER_UNIT } from '@/domain/import/importedRecords';
import type { FieldChange, PreviewRow } from '@/domain/import/importPreview';
import { joinLabels } from '@/domain/joinLabels';
import { useFormatters } from '@/hooks/useFormatters';
import { formatScalar } from '@/i18n/formatAnswer';

import { useUnitFormatters } from '../properties/useUnitFormatters';

/** Shows the values as they were read, or for a changed row what each one replaces. */
export function AcceptedRow({ row }: { row: PreviewRow }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatFloorAndArea } = useUnitFormatters();
  const { lineNumber, property, unit, tenant, newKinds, changes } = row;

  function formatValue(value: FieldChange['nextValue']): string {
    return formatScalar(t, formatters, value) ?? t('importing.preview.emptyValue');
  }

  const valueTexts = [
    `${property.postcode} ${property.city}`,
    unit && formatFloorAndArea(unit),
    tenant?.name,
  ];
  const changeTexts = changes.map(
    ({ field, previousValue, nextValue }) =>
      `${t(`importing.fields.${field}`)}: ${formatValue(previousValue)} → ${formatValue(nextValue)}`,
  );
  return (
    <ListRow
      title={unit ? `${property.street} · ${unit.label}` : property.street}
      subtitle={changes.length > 0 ? changeTexts.join('\n') : joinLabels(...valueTexts)}
    >
      <Tag label={t('importing.line', { lineNumber })} />
      {newKinds.map((kind) => (
        <Tag key={kind} hue="success" label={t(`importing.preview.newKinds.${kind}`)} />
      ))}
    </ListRow>
  );
}

interface DiagnosticRowProps {
  diagnostic: RowDiagnostic;
  isRejected: boolean;
}

export function DiagnosticRow({ diagnostic, isRejected }: DiagnosticRowProps): ReactElement {
  const { t } = useTranslation();
  const { lineNumber, code, field, value = '', firstLineNumber } = diagnostic;
  return (
    <ListRow
      leading={
        isRejected ? (
          <IconTile icon="close-circle-outline" hue="danger" />
        ) : (
          <IconTile icon="warning-outline" hue="warning" />
        )
      }
      title={t('importing.line', { lineNumber })}
      subtitle={t(`importing.diagnostics.${code}`, {
        field: field && t(`importing.fields.${field}`),
        value: getExcerpt(value),
        firstLineNumber,
        maxTenantCount: MAX_TENANTS_PER_UNIT,
      })}
    />
  );
}
