import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { OptionSheet } from '@/components/OptionSheet';
import type { FieldDef, SectionDef } from '@/domain/forms/schema';
import {
  duplicateSection,
  findKeyIndex,
  insertField,
  insertSection,
  removeField,
  removeSection,
} from '@/domain/templates/editSchema';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/services/ServicesContext';

import { formatCopyName } from '../templateTexts';
import type { TemplateEditor } from '../useTemplateEditor';
import { FieldTypeSheet } from './FieldTypeSheet';
import type { OutlineRow } from './outlineRows';

interface MenuProps {
  editor: TemplateEditor;
  onReorder: () => void;
  onClose: () => void;
}

function SectionMenu({
  editor,
  section,
  onReorder,
  onClose,
}: MenuProps & { section: SectionDef }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const { content, updateSchema, openScreen } = editor;

  function insertCopy(): void {
    const title = formatCopyName(t, section.title);
    // The copy of a long section is off screen.
    if (updateSchema((schema) => duplicateSection(schema, section, title, createId)))
      showSuccess(t('templates.added', { name: title }));
  }

  function removeWithUndo(): void {
    const index = findKeyIndex(content.schema.sections, section.key);
    updateSchema((schema) => removeSection(schema, section.key));
    showSuccess(t('templates.removed', { name: section.title }), {
      label: t('common.undo'),
      onPress: () => updateSchema((schema) => insertSection(schema, section, index)),
    });
  }

  return (
    <ActionSheet
      title={section.title}
      onClose={onClose}
      actions={[
        {
          icon: 'create-outline',
          hue: 'primary',
          title: t('common.edit'),
          onPress: () => openScreen('section', { sectionKey: section.key }),
        },
        { icon: 'copy-outline', hue: 'primary', title: t('templates.duplicate'), onPress: insertCopy },
        { icon: 'swap-vertical', hue: 'primary', title: t('templates.reorder'), onPress: onReorder },
        { icon: 'trash-outline', hue: 'danger', title: t('common.remove'), onPress: removeWithUndo },
      ]}
    />
  );
}

function FieldMenu({
  editor,
  section,
  field,
  onReorder,
  onClose,
}: MenuProps & { section: SectionDef; field: FieldDef }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showSuccess } = useToast();
  const [isChoosingSection, setIsChoosingSection] = useState(false);
  const { content, updateSchema } = editor;
  const { sections } = content.schema;
  const index = findKeyIndex(section.fields, field.key);
  const undoAction = {
    label: t('common.undo'),
    onPress: () => updateSchema((schema) => insertField(schema, section.key, field, index)),
  };

  function insertCopy(): void {
    const copy = { ...field, key: createId(), label: formatCopyName(t, field.label) };
    updateSchema((schema) => insertField(schema, section.key, copy, index + 1));
  }

  function moveToSection([sectionKey]: string[]): void {
    if (!sectionKey || sectionKey === section.key) return;
    updateSchema((schema) => insertField(schema, sectionKey, field));
    showSuccess(t('templates.moved', { name: field.label }), undoAction);
  }

  function removeWithUndo(): void {
    updateSchema((schema) => removeField(schema, field.key));
    showSuccess(t('templates.removed', { name: field.label }), undoAction);
  }

  if (isChoosingSection) {
    return (
      <OptionSheet
        title={t('templates.field.moveToSection')}
        options={sections.map(({ key, title }) => ({ id: key, label: title }))}
        selectedIds={[section.key]}
        onChange={moveToSection}
        onClose={onClose}
      />
    );
  }
  return (
    <ActionSheet
      title={field.label}
      onClose={onClose}
      actions={[
        { icon: 'copy-outline', hue: 'primary', title: t('templates.duplicate'), onPress: insertCopy },
        { icon: 'swap-vertical', hue: 'primary', title: t('templates.reorder'), onPress: onReorder },
        {
          icon: 'return-down-forward',
          hue: 'primary',
          title: t('templates.field.moveToSection'),
          isHidden: sections.length === 1,
          isSubmenu: true,
          onPress: () => setIsChoosingSection(true),
        },
        { icon: 'trash-outline', hue: 'danger', title: t('common.remove'), onPress: removeWithUndo },
      ]}
    />
  );
}

/** The menu of a section or field, or the field types for a section's "Add field". */
export function RowSheet({ row, ...menuProps }: MenuProps & { row: OutlineRow }): ReactElement {
  const { editor, onClose } = menuProps;
  switch (row.type) {
    case 'section':
      return <SectionMenu {...menuProps} section={row.section} />;
    case 'field':
      return <FieldMenu {...menuProps} section={row.section} field={row.field} />;
    case 'sectionFooter':
      return (
        <FieldTypeSheet
          onSelect={(type) => editor.openScreen('field', { sectionKey: row.section.key, type })}
          onClose={onClose}
        />
      );
  }
}
