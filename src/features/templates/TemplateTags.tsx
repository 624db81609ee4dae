import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';

import type { TemplateEntry } from './templateDrafts';

/** The published version and the draft state. */
export function TemplateTags({ latest, draft }: Pick<TemplateEntry, 'latest' | 'draft'>): ReactElement {
  const { t } = useTranslation();
  if (!latest) return <Tag icon="create-outline" hue="warning" label={t('templates.draft')} />;
  return (
    <>
      <Tag
        icon="checkmark-circle-outline"
        hue="success"
        label={t('templates.version', { version: latest.version })}
      />
      {draft && <Tag icon="create-outline" hue="warning" label={t('templates.draftChanges')} />}
    </>
  );
}
