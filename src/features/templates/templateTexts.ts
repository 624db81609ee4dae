import type { TFunction } from 'i18next';

import type { TemplateContent } from '@/domain/entities/template';
import type { FormSchema } from '@/domain/forms/schema';
import { MAX_FIELD_COUNT, MAX_NAME_LENGTH, MAX_SECTION_COUNT } from '@/domain/limits';
import { listFields } from '@/domain/templates/templateContent';
import type { TemplateErrorCode } from '@/domain/templates/validateTemplate';

export function formatTemplateError(t: TFunction, code: TemplateErrorCode): string {
  return t(`templates.errors.${code}`, {
    maxFieldCount: MAX_FIELD_COUNT,
    maxSectionCount: MAX_SECTION_COUNT,
  });
}

export function formatTemplateTitle(t: TFunction, { title }: TemplateContent): string {
  return title.trim() || t('templates.untitled');
}

export function formatCopyName(t: TFunction, name: string): string {
  return t('templates.copyName', { name }).slice(0, MAX_NAME_LENGTH);
}

export function formatFieldCount(t: TFunction, schema: FormSchema): string {
  return t('templates.fieldCount', { count: listFields(schema).length });
}

/** "3 sections · 12 fields" */
export function formatSchemaSize(t: TFunction, schema: FormSchema): string {
  const sectionCount = t('templates.sectionCount', { count: schema.sections.length });
  return `${sectionCount} · ${formatFieldCount(t, schema)}`;
}
