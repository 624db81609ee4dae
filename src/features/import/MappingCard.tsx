import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NAME_INPUT_PROPS } from '@/components/inputProps';
import type { Option } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { IMPORT_FIELD_GROUPS, type ImportField, type RecordKind } from '@/domain/import/columnMapping';
import type { ImportSettings } from '@/domain/import/parseRow';

import { RECORD_APPEARANCES } from './recordAppearances';

/** Shown even without a column. Other fields are shown if a header matched, or on request. */
const MAIN_FIELDS: readonly ImportField[] = [
  'street',
  'postcode',
  'city',
  'name',
  'propertyExternalId',
  'unitLabel',
  'tenantName',
];

interface MappingCardProps {
  kind: RecordKind;
  columnOptions: Option[];
  settings: ImportSettings;
  missingFields: readonly ImportField[];
  hasRowWithoutCity: boolean;
  onChange: (settings: ImportSettings) => void;
}

/** Assigns a column to each field of one kind of record. */
export function MappingCard({
  kind,
  columnOptions,
  settings,
  missingFields,
  hasRowWithoutCity,
  onChange,
}: MappingCardProps): ReactElement {
  const { t } = useTranslation();
  const { columnIndexes } = settings;
  const fields: readonly ImportField[] = IMPORT_FIELD_GROUPS[kind];
  const [shownFields, setShownFields] = useState<readonly ImportField[]>(() =>
    fields.filter((field) => MAIN_FIELDS.includes(field) || columnIndexes[field] !== undefined),
  );

  function assignColumn(field: ImportField, optionId: string | null): void {
    onChange({
      ...settings,
      columnIndexes: { ...columnIndexes, [field]: optionId === null ? undefined : Number(optionId) },
    });
  }

  return (
    <SectionCard icon={RECORD_APPEARANCES[kind].icon} title={t(`importing.kinds.${kind}`)}>
      <AppText color="secondaryText">{t(`importing.mapping.hints.${kind}`)}</AppText>
      {shownFields.map((field) => {
        const option = columnOptions[columnIndexes[field] ?? -1];
        return (
          <Fragment key={field}>
            <SelectField
              label={t(`importing.fields.${field}`)}
              isRequired={field === 'street'}
              placeholder={t('importing.mapping.noColumn')}
              hint={option?.detail}
              error={missingFields.includes(field) ? t('importing.mapping.chooseColumn') : undefined}
              options={columnOptions}
              selectedId={option?.id ?? null}
              onChange={(optionId) => assignColumn(field, optionId)}
            />
            {field === 'city' && hasRowWithoutCity && (
              <TextField
                label={t('importing.mapping.defaultCity')}
                hint={t('importing.mapping.defaultCityHint')}
                {...NAME_INPUT_PROPS}
                returnKeyType="done"
                value={settings.defaultCity}
                onChangeText={(defaultCity) => onChange({ ...settings, defaultCity })}
              />
            )}
          </Fragment>
        );
      })}
      {shownFields.length < fields.length && (
        <PillButton
          isCompact
          variant="tinted"
          label={t(`importing.mapping.moreFields.${kind}`)}
          onPress={() => setShownFields(fields)}
        />
      )}
    </SectionCard>
  );
}
