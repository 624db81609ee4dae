import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { ControlledTextField } from '@/components/ControlledTextField';
import { EditorScreen } from '@/components/EditorScreen';
import { FieldFrame } from '@/components/FieldFrame';
import { getNextKeyProps } from '@/components/getNextKeyProps';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, PHONE_INPUT_PROPS } from '@/components/inputProps';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { goBack } from '@/components/StackScreen';
import { CONTACT_KINDS, contactDetailsSchema, type Contact } from '@/domain/entities/contact';
import type { Site } from '@/domain/entities/property';
import { optionalTextInput } from '@/domain/inputSchemas';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectRow } from '@/redux/selectors/rows';

import { selectPropertyOptions, useUnitOptions } from '../processes/processOptions';
import { MissingRecordScreen } from '../properties/MissingRecordScreen';
import { useRecordEditor } from '../properties/useRecordEditor';
import { saveContact } from './contactThunks';

const formSchema = contactDetailsSchema.extend({
  phone: optionalTextInput.pipe(contactDetailsSchema.shape.phone),
  email: optionalTextInput.pipe(contactDetailsSchema.shape.email),
});

interface ContactFormProps {
  contact: Contact | undefined;
  site: Partial<Site>;
}

function ContactForm({ contact, site }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const { form, submitForm } = useRecordEditor({
    record: contact,
    schema: formSchema,
    defaultValues: {
      name: contact?.name ?? '',
      kind: contact?.kind ?? 'tenant',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
      propertyId: (contact ?? site).propertyId ?? null,
      unitId: (contact ?? site).unitId ?? null,
    },
    errorMessages: { phone: t('contacts.errors.phone'), email: t('contacts.errors.email') },
    saveChanges(id, changes) {
      dispatch(saveContact(id, changes));
      showSuccess(t('contacts.saved'));
    },
    closeEditor: goBack,
  });
  const kind = useController({ control: form.control, name: 'kind' }).field;
  const property = useController({ control: form.control, name: 'propertyId' }).field;
  const unit = useController({ control: form.control, name: 'unitId' }).field;
  const propertyOptions = useAppSelector(selectPropertyOptions);
  const unitOptions = useUnitOptions(property.value);

  function changeProperty(propertyId: string | null): void {
    if (propertyId !== property.value) unit.onChange(null);
    property.onChange(propertyId);
  }

  return (
    <EditorScreen title={t(contact ? 'contacts.editContact' : 'contacts.newContact')} onSubmit={submitForm}>
      <SectionCard isRaised>
        <ControlledTextField
          control={form.control}
          name="name"
          label={t('contacts.fields.name')}
          isRequired
          {...NAME_INPUT_PROPS}
          {...getNextKeyProps(form.setFocus, 'phone')}
        />
        <ControlledTextField
          control={form.control}
          name="phone"
          label={t('contacts.fields.phone')}
          {...PHONE_INPUT_PROPS}
          {...getNextKeyProps(form.setFocus, 'email')}
        />
        <ControlledTextField
          control={form.control}
          name="email"
          label={t('contacts.fields.email')}
          {...EMAIL_INPUT_PROPS}
          returnKeyType="done"
        />
        <FieldFrame label={t('contacts.fields.kind')}>
          <ChipGroup role="radiogroup" aria-label={t('contacts.fields.kind')}>
            {CONTACT_KINDS.map((value) => (
              <ChoiceChip
                key={value}
                label={t(`terms.contactKind.${value}`)}
                isSelected={value === kind.value}
                onPress={() => kind.onChange(value)}
              />
            ))}
          </ChipGroup>
        </FieldFrame>
      </SectionCard>
      <SectionCard icon="business-outline" title={t('contacts.linkedTo')}>
        <SelectField
          label={t('properties.property')}
          placeholder={t('contacts.noProperty')}
          emptyText={t('processes.editor.noProperties')}
          options={propertyOptions}
          selectedId={property.value}
          onChange={changeProperty}
        />
        {unitOptions.length > 0 && (
          <SelectField
            label={t('properties.unit')}
            placeholder={t('processes.editor.wholeProperty')}
            options={unitOptions}
            selectedId={unit.value}
            onChange={unit.onChange}
          />
        )}
      </SectionCard>
    </EditorScreen>
  );
}

/** Edits the contact with `contactId`, or adds one, with the given site preselected. */
export function ContactEditorScreen({
  contactId,
  ...site
}: Partial<Site> & { contactId?: string }): ReactElement {
  const { t } = useTranslation();
  const contact = useAppSelector((state) => selectRow(state, 'contacts', contactId));
  if (contactId && !contact) return <MissingRecordScreen title={t('contacts.editContact')} />;
  return <ContactForm contact={contact} site={site} />;
}
