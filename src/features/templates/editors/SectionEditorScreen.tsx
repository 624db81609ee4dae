import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { ControlledTextField } from '@/components/ControlledTextField';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import type { SectionDef } from '@/domain/forms/schema';
import { nameSchema, textSchema } from '@/domain/primitives';
import { saveSection } from '@/domain/templates/editSchema';
import { useServices } from '@/services/ServicesContext';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { TemplateGate } from '../TemplateGate';
import { formatTemplateTitle } from '../templateTexts';
import type { TemplateEditor, TemplateRouteParams } from '../useTemplateEditor';
import { EditorFrame } from './EditorFrame';
import { createTextItems, listTexts, type TextItem } from './textItems';
import { TextListInput } from './TextListInput';

const formSchema = z.object({
  title: nameSchema,
  description: textSchema.trim(),
  isRepeatable: z.boolean(),
  isSharedByRound: z.boolean(),
  nameItems: z.custom<TextItem[]>(),
});
type SectionFormValues = z.infer<typeof formSchema>;

function toSectionDef({ key, fields }: SectionDef, values: SectionFormValues): SectionDef {
  const { title, description, isRepeatable, isSharedByRound } = values;
  const instanceNames = listTexts(values.nameItems);
  return {
    key,
    title,
    fields,
    ...(description !== '' && { description }),
    ...(isRepeatable && { isRepeatable }),
    ...(isRepeatable && instanceNames.length > 0 && { instanceNames }),
    ...(isSharedByRound && { isSharedByRound }),
  };
}

interface SectionEditorProps {
  editor: TemplateEditor;
  section: SectionDef;
  isNew: boolean;
}

function SectionEditor({ editor, section, isNew }: SectionEditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm<SectionFormValues>({
    resolver: zodResolver(formSchema, { error: () => t('common.required') }),
    defaultValues: {
      title: section.title,
      description: section.description ?? '',
      isRepeatable: section.isRepeatable ?? false,
      isSharedByRound: section.isSharedByRound ?? false,
      nameItems: createTextItems(section.instanceNames),
    },
  });
  const { control } = form;
  const repeatable = useController({ control, name: 'isRepeatable' });
  const shared = useController({ control, name: 'isSharedByRound' });
  const names = useController({ control, name: 'nameItems' });

  function setRepeatable(isOn: boolean): void {
    repeatable.field.onChange(isOn);
    if (isOn) shared.field.onChange(false);
  }

  function setShared(isOn: boolean): void {
    shared.field.onChange(isOn);
    if (isOn) repeatable.field.onChange(false);
  }

  return (
    <EditorFrame
      title={t(isNew ? 'templates.section.new' : 'templates.section.edit')}
      subtitle={formatTemplateTitle(t, editor.content)}
      form={form}
      onSave={(values) => editor.updateSchema((schema) => saveSection(schema, toSectionDef(section, values)))}
    >
      <SectionCard isRaised>
        <ControlledTextField
          control={control}
          name="title"
          label={t('templates.section.title')}
          isRequired
          autoFocus={isNew}
          returnKeyType="done"
        />
        <ControlledTextField
          control={control}
          name="description"
          label={t('templates.section.description')}
          hint={t('templates.section.descriptionHint')}
          multiline
        />
      </SectionCard>
      <SectionCard>
        <SwitchRow
          label={t('templates.section.repeatable')}
          hint={t('templates.section.repeatableHint')}
          isOn={repeatable.field.value}
          onChange={setRepeatable}
        />
        <SwitchRow
          label={t('templates.section.shared')}
          hint={t('templates.section.sharedHint')}
          isOn={shared.field.value}
          onChange={setShared}
        />
      </SectionCard>
      {repeatable.field.value && (
        <SectionCard icon="pricetags-outline" title={t('templates.list.name.title')}>
          <AppText color="secondaryText">{t('templates.section.namesHint')}</AppText>
          <TextListInput itemKind="name" items={names.field.value} onChange={names.field.onChange} />
        </SectionCard>
      )}
    </EditorFrame>
  );
}

interface SectionEditorScreenProps extends TemplateRouteParams {
  /** Absent for a new section. */
  sectionKey?: string;
}

export function SectionEditorScreen({ sectionKey, ...params }: SectionEditorScreenProps): ReactElement {
  const [newKey] = useState(useServices().createId);
  return (
    <TemplateGate {...params}>
      {(editor) => {
        const section = sectionKey
          ? editor.content.schema.sections.find(({ key }) => key === sectionKey)
          : { key: newKey, title: '', fields: [] };
        if (!section) return <NotFoundScreen />;
        return <SectionEditor key={section.key} editor={editor} section={section} isNew={!sectionKey} />;
      }}
    </TemplateGate>
  );
}
