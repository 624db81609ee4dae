import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { Column } from '@/components/Layout';
import { SelectField } from '@/components/SelectField';
import { METER_TYPES, type Meter, type MeterIdentity } from '@/domain/entities/meter';
import { terms } from '@/i18n/resources/terms';
import { METER_APPEARANCES } from '@/theme/appearances';

/** A card named after a meter type, in any language, implies that type and the unit's only meter of it. */
export function findImpliedMeter(cardTitle: string, meters: readonly Meter[]): MeterIdentity | null {
  const meterType = METER_TYPES.find((type) =>
    Object.values(terms).some((words) => words.meterType[type] === cardTitle),
  );
  if (!meterType) return null;
  const [onlyMeter, secondMeter] = meters.filter((meter) => meter.meterType === meterType);
  return { meterType, serialNumber: onlyMeter && !secondMeter ? onlyMeter.serialNumber : '' };
}

interface MeterChoiceProps {
  /** Prefix of the accessible names. */
  labelPrefix: string;
  meters: readonly Meter[];
  selectedMeter: MeterIdentity | null;
  onSelect: (identity: MeterIdentity) => void;
}

/** Offers the unit's known meters, and the meter types for one that is not known. */
export function MeterChoice({
  labelPrefix,
  meters,
  selectedMeter,
  onSelect,
}: MeterChoiceProps): ReactElement {
  const { t } = useTranslation();
  const offeredMeters = meters.filter(
    ({ meterType, serialNumber }) =>
      serialNumber !== '' &&
      (!selectedMeter ||
        (meterType === selectedMeter.meterType && serialNumber !== selectedMeter.serialNumber)),
  );
  const typeOptions = METER_TYPES.map((id) => ({
    id,
    label: t(`terms.meterType.${id}`),
    tile: METER_APPEARANCES[id],
  }));

  function selectType(selectedId: string | null): void {
    const meterType = METER_TYPES.find((type) => type === selectedId);
    if (!meterType || meterType === selectedMeter?.meterType) return;
    const serialNumber = selectedMeter?.serialNumber ?? '';
    // A typed number stays. That of a known meter belongs to the previous type.
    onSelect({
      meterType,
      serialNumber: meters.some((meter) => meter.serialNumber === serialNumber) ? '' : serialNumber,
    });
  }

  return (
    <Column gap="sm">
      {offeredMeters.length > 0 && (
        <Column>
          <AppText variant="label">{t('forms.meter.known')}</AppText>
          <ChipGroup>
            {offeredMeters.map(({ id, meterType, serialNumber }) => {
              const label = `${t(`terms.meterType.${meterType}`)} ${serialNumber}`;
              return (
                <ChoiceChip
                  key={id}
                  {...METER_APPEARANCES[meterType]}
                  label={label}
                  accessibilityLabel={`${labelPrefix}: ${label}`}
                  onPress={() => onSelect({ meterType, serialNumber })}
                />
              );
            })}
          </ChipGroup>
        </Column>
      )}
      <SelectField
        label={t('forms.meter.type')}
        isRequired={selectedMeter !== null}
        options={typeOptions}
        selectedId={selectedMeter?.meterType ?? null}
        onChange={selectType}
      />
    </Column>
  );
}
