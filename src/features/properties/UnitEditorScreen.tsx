import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { SectionCard } from '@/components/SectionCard';
import { goBack } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import {
  DEFAULT_OCCUPIED,
  FLOOR_RANGE,
  unitDetailsSchema,
  type Property,
  type Site,
  type Unit,
} from '@/domain/entities/property';
import { optionalNumberInput, optionalTextInput } from '@/domain/inputSchemas';
import { getMatchKey } from '@/domain/matchKeys';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectChildRows, selectRow } from '@/redux/selectors/rows';

import { RoleGate } from '../shell/RoleGate';
import { isExternalIdAvailable, SIGNED_NUMBER_KEYBOARD } from './editorInputs';
import { MissingRecordScreen } from './MissingRecordScreen';
import { saveUnit } from './propertyThunks';
import { useRecordEditor } from './useRecordEditor';

const { shape } = unitDetailsSchema;
const formSchema = unitDetailsSchema.extend({
  externalId: optionalTextInput.pipe(shape.externalId),
  floor: optionalNumberInput.pipe(shape.floor),
  areaM2: optionalNumberInput.pipe(shape.areaM2),
});

function UnitForm({ property, unit }: { property: Property; unit: Unit | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const units = useAppSelector((state) => selectChildRows(state, 'units', property.id));
  const { form, submitForm } = useRecordEditor({
    record: unit,
    schema: formSchema
      .refine(
        ({ label }) =>
          label === unit?.label ||
          units.every(
            (candidate) => candidate.id === unit?.id || getMatchKey(candidate.label) !== getMatchKey(label),
          ),
        { path: ['label'], error: t('properties.errors.duplicateLabel') },
      )
      .refine(({ externalId }) => isExternalIdAvailable(externalId, unit, units), {
        path: ['externalId'],
        error: t('properties.errors.duplicateExternalId'),
      }),
    defaultValues: {
      label: unit?.label ?? '',
      floor: typeof unit?.floor === 'number' ? String(unit.floor) : '',
      areaM2: typeof unit?.areaM2 === 'number' ? formatDecimal(unit.areaM2) : '',
      externalId: unit?.externalId ?? '',
      occupied: unit?.occupied ?? DEFAULT_OCCUPIED,
    },
    errorMessages: {
      floor: t('properties.errors.floor', FLOOR_RANGE),
      areaM2: t('properties.errors.areaM2'),
    },
    saveChanges(id, changes) {
      dispatch(saveUnit(id, property.id, changes));
      // Property detail lists only the first units, so the new one may not be in view.
      if (!unit) showSuccess(t('properties.unitAdded'));
    },
    closeEditor: goBack,
  });
  const occupied = useController({ control: form.control, name: 'occupied' }).field;

  return (
    <EditorScreen
      title={t(unit ? 'properties.editUnit' : 'properties.newUnit')}
      subtitle={property.street}
      onSubmit={submitForm}
    >
      <SectionCard isRaised>
        <ControlledTextField
          control={form.control}
          name="label"
          label={t('properties.fields.unitLabel')}
          hint={t('properties.hints.unitLabel')}
          isRequired
          autoCorrect={false}
          {...getNextKeyProps(form.setFocus, 'floor')}
        />
        <ControlledTextField
          control={form.control}
          name="floor"
          label={t('properties.fields.floor')}
          hint={t('properties.hints.floor')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          {...getNextKeyProps(form.setFocus, 'areaM2')}
        />
        <ControlledTextField
          control={form.control}
          name="areaM2"
          label={t('properties.fields.areaM2')}
          keyboardType="decimal-pad"
          {...getNextKeyProps(form.setFocus, 'externalId')}
        />
        <ControlledTextField
          control={form.control}
          name="externalId"
          label={t('properties.fields.unitExternalId')}
          hint={t('properties.hints.externalId')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SwitchRow
          label={t('properties.fields.occupied')}
          isOn={occupied.value}
          onChange={occupied.onChange}
        />
      </SectionCard>
    </EditorScreen>
  );
}

/** Adds a unit to the property, or edits the one with `unitId`. */
export function UnitEditorScreen({ propertyId, unitId }: Site): ReactElement {
  const { t } = useTranslation();
  const property = useAppSelector((state) => selectRow(state, 'properties', propertyId));
  const unit = useAppSelector((state) => selectRow(state, 'units', unitId, propertyId));
  if (!property || (unitId && !unit)) return <MissingRecordScreen title={t('properties.unit')} />;
  return (
    <RoleGate minimumRole="admin">
      <UnitForm property={property} unit={unit} />
    </RoleGate>
  );
}
