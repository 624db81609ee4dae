import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { NAME_INPUT_PROPS } from '@/components/inputProps';
import { SectionCard } from '@/components/SectionCard';
import { goBack } from '@/components/StackScreen';
import {
  formatAddress,
  MAX_POSTCODE_LENGTH,
  propertyDetailsSchema,
  type Property,
  type PropertyDetails,
} from '@/domain/entities/property';
import { optionalNumberInput, optionalTextInput } from '@/domain/inputSchemas';
import { getAddressKey } from '@/domain/matchKeys';
import { useConfirm } from '@/hooks/useConfirm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectProperties, selectRow } from '@/redux/selectors/rows';

import { RoleGate } from '../shell/RoleGate';
import { isExternalIdAvailable, SIGNED_NUMBER_KEYBOARD } from './editorInputs';
import { MissingRecordScreen } from './MissingRecordScreen';
import { saveProperty } from './propertyThunks';
import { useRecordEditor } from './useRecordEditor';

const { shape } = propertyDetailsSchema;
const formSchema = propertyDetailsSchema
  .extend({
    name: optionalTextInput.pipe(shape.name.nullable()),
    externalId: optionalTextInput.pipe(shape.externalId),
    lat: optionalNumberInput.pipe(shape.lat),
    lng: optionalNumberInput.pipe(shape.lng),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, { path: ['lat'] })
  .refine(({ lat, lng }) => lng !== null || lat === null, { path: ['lng'] });

function PropertyForm({ property }: { property: Property | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const properties = useAppSelector(selectProperties);
  const { form, submitForm } = useRecordEditor({
    record: property,
    schema: formSchema
      .refine(({ externalId }) => isExternalIdAvailable(externalId, property, properties), {
        path: ['externalId'],
        error: t('properties.errors.duplicateExternalId'),
      })
      .transform((values): PropertyDetails => ({ ...values, name: values.name ?? values.street })),
    defaultValues: {
      street: property?.street ?? '',
      postcode: property?.postcode ?? '',
      city: property?.city ?? '',
      name: property && property.name !== property.street ? property.name : '',
      externalId: property?.externalId ?? '',
      lat: typeof property?.lat === 'number' ? formatDecimal(property.lat) : '',
      lng: typeof property?.lng === 'number' ? formatDecimal(property.lng) : '',
    },
    errorMessages: { lat: t('properties.errors.lat'), lng: t('properties.errors.lng') },
    confirmSave(details) {
      const addressKey = getAddressKey(details);
      if (property && getAddressKey(property) === addressKey) return true;
      const duplicate = properties.find((candidate) => getAddressKey(candidate) === addressKey);
      if (!duplicate) return true;
      return confirm({
        icon: 'copy-outline',
        hue: 'warning',
        title: t('properties.duplicateAddress.title'),
        body: t('properties.duplicateAddress.body', { address: formatAddress(duplicate) }),
        confirmLabel: t('properties.duplicateAddress.confirm'),
      });
    },
    saveChanges: (id, changes) => dispatch(saveProperty(id, changes)),
    closeEditor: (id) => (property ? goBack() : router.replace(`/properties/${id}`)),
  });

  return (
    <EditorScreen
      title={t(property ? 'properties.editProperty' : 'properties.newProperty')}
      onSubmit={submitForm}
    >
      <SectionCard isRaised icon="location-outline" title={t('properties.address')}>
        <ControlledTextField
          control={form.control}
          name="street"
          label={t('properties.fields.street')}
          isRequired
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps(form.setFocus, 'postcode')}
        />
        <ControlledTextField
          control={form.control}
          name="postcode"
          label={t('properties.fields.postcode')}
          isRequired
          maxLength={MAX_POSTCODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          {...getNextKeyProps(form.setFocus, 'city')}
        />
        <ControlledTextField
          control={form.control}
          name="city"
          label={t('properties.fields.city')}
          isRequired
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps(form.setFocus, 'name')}
        />
      </SectionCard>
      <SectionCard icon="business-outline" title={t('properties.details')}>
        <ControlledTextField
          control={form.control}
          name="name"
          label={t('properties.fields.name')}
          hint={t('properties.hints.name')}
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps(form.setFocus, 'externalId')}
        />
        <ControlledTextField
          control={form.control}
          name="externalId"
          label={t('properties.fields.propertyExternalId')}
          hint={t('properties.hints.externalId')}
          autoCapitalize="none"
          autoCorrect={false}
          {...getNextKeyProps(form.setFocus, 'lat')}
        />
        <ControlledTextField
          control={form.control}
          name="lat"
          label={t('properties.fields.lat')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          {...getNextKeyProps(form.setFocus, 'lng')}
        />
        <ControlledTextField
          control={form.control}
          name="lng"
          label={t('properties.fields.lng')}
          hint={t('properties.hints.coordinates')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          returnKeyType="done"
        />
      </SectionCard>
    </EditorScreen>
  );
}

/** Adds a property, or edits the one with `propertyId`. */
export function PropertyEditorScreen({ propertyId }: { propertyId?: string }): ReactElement {
  const { t } = useTranslation();
  const property = useAppSelector((state) => selectRow(state, 'properties', propertyId));
  if (propertyId && !property) return <MissingRecordScreen title={t('properties.editProperty')} />;
  return (
    <RoleGate minimumRole="admin">
      <PropertyForm property={property} />
    </RoleGate>
  );
}
