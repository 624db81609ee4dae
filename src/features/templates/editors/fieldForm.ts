import type { TFunction } from 'i18next';
import type { FieldErrors } from 'react-hook-form';

import type { TemplateContent } from '@/domain/entities/template';
import type { FieldDef, FieldType } from '@/domain/forms/schema';
import type { Condition } from '@/domain/templates/conditions';
import { saveField } from '@/domain/templates/editSchema';
import { hasOptions, hasRange } from '@/domain/templates/templateContent';
import { validateTemplate, type TemplateErrorCode } from '@/domain/templates/validateTemplate';

import { formatTemplateError } from '../templateTexts';
import { createTextItems, listTexts, type TextItem } from './textItems';

/** Holds the options of every type, so that changing the type and back loses nothing. */
export interface FieldFormValues {
  key: string;
  label: string;
  type: FieldType;
  required: boolean;
  options: TextItem[];
  /** A string is input that does not parse as a number. */
  min: number | string | null;
  max: number | string | null;
  canDecline: boolean;
  hasCondition: boolean;
  conditionKey: string;
  conditionAnswer: Condition['equals'];
}

export function toFieldFormValues({
  key,
  label,
  type,
  required,
  options,
  min,
  max,
  canDecline,
  showIf,
}: FieldDef): FieldFormValues {
  return {
    key,
    label,
    type,
    required,
    options: createTextItems(options),
    min: min ?? null,
    max: max ?? null,
    canDecline: canDecline ?? false,
    hasCondition: showIf !== undefined,
    conditionKey: showIf?.key ?? '',
    conditionAnswer: showIf?.equals ?? '',
  };
}

/** Omits the options that do not apply to the field's type. */
export function toFieldDef(values: FieldFormValues): FieldDef {
  const { key, label, type, required, min, max, canDecline, conditionAnswer } = values;
  const equals = typeof conditionAnswer === 'string' ? conditionAnswer.trim() : conditionAnswer;
  return {
    key,
    label: label.trim(),
    type,
    required,
    ...(hasOptions(type) && { options: listTexts(values.options) }),
    ...(hasRange(type) && typeof min === 'number' && { min }),
    ...(hasRange(type) && typeof max === 'number' && { max }),
    ...(type === 'signature' && canDecline && { canDecline }),
    ...(values.hasCondition && { showIf: { key: values.conditionKey, equals } }),
  };
}

const INPUTS_BY_ERROR_CODE: Partial<Record<TemplateErrorCode, keyof FieldFormValues>> = {
  name_required: 'label',
  not_shareable: 'type',
  no_options: 'options',
  duplicate_options: 'options',
  min_above_max: 'max',
  condition_field_removed: 'conditionKey',
  condition_field_later: 'conditionKey',
  condition_field_ambiguous: 'conditionKey',
  condition_answer_invalid: 'conditionAnswer',
};

/** Validates the template as it would be after saving, and assigns the field's errors to its inputs. */
export function validateFieldForm(
  t: TFunction,
  content: TemplateContent,
  sectionKey: string,
  values: FieldFormValues,
): FieldErrors<FieldFormValues> {
  const messages: Partial<Record<keyof FieldFormValues, string>> = {};
  const schema = saveField(content.schema, sectionKey, toFieldDef(values));
  for (const { code, field } of validateTemplate({ ...content, schema })) {
    const inputName = INPUTS_BY_ERROR_CODE[code];
    if (field?.key !== values.key || !inputName) continue;
    messages[inputName] = values[inputName] === '' ? t('common.required') : formatTemplateError(t, code);
  }
  for (const bound of ['min', 'max'] as const) {
    if (hasRange(values.type) && typeof values[bound] === 'string')
      messages[bound] = t('forms.errors.invalid_number');
  }
  return Object.fromEntries(
    Object.entries(messages).map(([name, message]) => [name, { type: 'validate', message }]),
  );
}
