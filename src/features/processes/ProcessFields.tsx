import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { MultiSelectField, SelectField } from '@/components/SelectField';
import { MAX_ROUND_SITE_COUNT } from '@/domain/limits';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

import { selectPropertyOptions, useTemplateOptions } from './processOptions';

interface TemplateFieldProps {
  templateId: string;
  isInvalid: boolean;
  onChange: (templateId: string | null) => void;
}

export function TemplateField({ templateId, isInvalid, onChange }: TemplateFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useTemplateOptions();
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  if (options.length === 0 && isAdmin) {
    return (
      <Notice
        icon="documents-outline"
        hue={isInvalid ? 'danger' : 'primary'}
        body={t('processes.editor.publishTemplateFirst')}
        actions={[{ label: t('templates.newTemplate'), onPress: () => router.navigate('/templates/new') }]}
      />
    );
  }
  return (
    <SelectField
      label={t('processes.fields.template')}
      isRequired
      error={isInvalid ? t('processes.editor.chooseTemplate') : undefined}
      emptyText={t('processes.editor.noTemplates')}
      options={options}
      selectedId={templateId}
      onChange={onChange}
    />
  );
}

interface PropertiesFieldProps {
  propertyIds: string[];
  isMultiple: boolean;
  isInvalid: boolean;
  onChange: (propertyIds: string[]) => void;
}

export function PropertiesField({
  propertyIds,
  isMultiple,
  isInvalid,
  onChange,
}: PropertiesFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useAppSelector(selectPropertyOptions);
  const error =
    propertyIds.length === 0
      ? t('processes.editor.chooseProperty')
      : t('processes.editor.tooManyProperties', { maxCount: MAX_ROUND_SITE_COUNT });
  return (
    <MultiSelectField
      label={t(isMultiple ? 'processes.fields.properties' : 'processes.fields.property')}
      isRequired
      isMultiple={isMultiple}
      error={isInvalid ? error : undefined}
      emptyText={t('processes.editor.noProperties')}
      options={options}
      selectedIds={propertyIds}
      onChange={onChange}
    />
  );
}
