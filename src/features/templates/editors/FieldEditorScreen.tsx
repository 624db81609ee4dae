import { useState, type ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ControlledTextField } from '@/components/ControlledTextField';
import { SectionCard } from '@/components/SectionCard';
import { SelectField } from '@/components/SelectField';
import { SwitchRow } from '@/components/SwitchRow';
import { FIELD_TYPES, type FieldDef, type SectionDef } from '@/domain/forms/schema';
import { listControllingFields } from '@/domain/templates/conditions';
import { saveField } from '@/domain/templates/editSchema';
import { hasOptions, hasRange } from '@/domain/templates/templateContent';
import { useServices } from '@/services/ServicesContext';

import { DecimalField } from '../../forms/inputs/NumberInput';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { listFieldTypeOptions } from '../fieldTypeOptions';
import { TemplateGate } from '../TemplateGate';
import type { TemplateEditor, TemplateRouteParams } from '../useTemplateEditor';
import { ConditionCard } from './ConditionCard';
import { EditorFrame } from './EditorFrame';
import { toFieldDef, toFieldFormValues, validateFieldForm, type FieldFormValues } from './fieldForm';
import { getRenamedTexts } from './textItems';
import { TextListInput } from './TextListInput';

function BoundInput({
  control,
  name,
}: {
  control: Control<FieldFormValues>;
  name: 'min' | 'max';
}): ReactElement {
  const { t } = useTranslation();
  const bound = useController({ control, name, rules: { deps: ['min', 'max'] } });
  return (
    <DecimalField
      label={t(`templates.field.${name}`)}
      placeholder={t('templates.field.noLimit')}
      canBeNegative
      value={bound.field.value}
      error={bound.fieldState.error?.message}
      onChange={bound.field.onChange}
    />
  );
}

interface FieldEditorProps {
  editor: TemplateEditor;
  section: SectionDef;
  initialField: FieldDef;
  isNew: boolean;
}

function FieldEditor({ editor, section, initialField, isNew }: FieldEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<FieldFormValues>({
    defaultValues: toFieldFormValues(initialField),
    resolver(values) {
      const errors = validateFieldForm(t, editor.content, section.key, values);
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const required = useController({ control, name: 'required' });
  const canDecline = useController({ control, name: 'canDecline' });
  const options = useController({ control, name: 'options' });
  const fieldType = type.field.value;
  const itemKind = fieldType === 'checklist' ? 'item' : 'option';
  const isList = fieldType === 'checklist' || fieldType === 'defect_list';

  function saveValues(values: FieldFormValues): boolean {
    return editor.updateSchema((schema) =>
      saveField(schema, section.key, toFieldDef(values), getRenamedTexts(values.options)),
    );
  }

  return (
    <EditorFrame
      title={t(isNew ? 'templates.field.new' : 'templates.field.edit')}
      subtitle={section.title}
      form={form}
      onSave={saveValues}
    >
      <SectionCard isRaised>
        <ControlledTextField
          control={control}
          name="label"
          label={t('templates.field.label')}
          isRequired
          autoFocus={isNew}
          returnKeyType="done"
        />
        <SelectField
          label={t('templates.field.type')}
          isRequired
          hint={t(`templates.typeHints.${fieldType}`)}
          error={type.fieldState.error?.message}
          options={listFieldTypeOptions(t)}
          selectedId={fieldType}
          onChange={type.field.onChange}
        />
        <SwitchRow
          label={t('templates.field.required')}
          hint={isList ? t(`templates.field.requiredHints.${fieldType}`) : undefined}
          isOn={required.field.value}
          onChange={required.field.onChange}
        />
        {fieldType === 'signature' && (
          <SwitchRow
            label={t('templates.field.canDecline')}
            hint={t('templates.field.canDeclineHint')}
            isOn={canDecline.field.value}
            onChange={canDecline.field.onChange}
          />
        )}
      </SectionCard>
      {hasOptions(fieldType) && (
        <SectionCard icon="list-outline" title={t(`templates.list.${itemKind}.title`)}>
          <TextListInput
            itemKind={itemKind}
            items={options.field.value}
            error={options.fieldState.error?.message}
            onChange={options.field.onChange}
          />
        </SectionCard>
      )}
      {hasRange(fieldType) && (
        <SectionCard icon="resize-outline" title={t('templates.field.range')}>
          <BoundInput control={control} name="min" />
          <BoundInput control={control} name="max" />
        </SectionCard>
      )}
      <ConditionCard
        control={control}
        controllingFields={listControllingFields(editor.content.schema, section, initialField.key)}
      />
    </EditorFrame>
  );
}

interface FieldEditorScreenProps extends TemplateRouteParams {
  sectionKey: string;
  /** Absent for a new field. */
  fieldKey?: string;
  /** The initial type of a new field. */
  type?: string;
}

export function FieldEditorScreen({
  sectionKey,
  fieldKey,
  type,
  ...params
}: FieldEditorScreenProps): ReactElement {
  const [newKey] = useState(useServices().createId);
  const newField: FieldDef = {
    key: newKey,
    label: '',
    type: FIELD_TYPES.find((candidate) => candidate === type) ?? 'text',
    required: false,
  };
  return (
    <TemplateGate {...params}>
      {(editor) => {
        const section = editor.content.schema.sections.find(({ key }) => key === sectionKey);
        const field = fieldKey ? section?.fields.find(({ key }) => key === fieldKey) : newField;
        if (!section || !field) return <NotFoundScreen />;
        return (
          <FieldEditor
            key={field.key}
            editor={editor}
            section={section}
            initialField={field}
            isNew={!fieldKey}
          />
        );
      }}
    </TemplateGate>
  );
}
