import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { TemplateContent } from '../entities/template';
import type { FieldDef, FieldType, FormSchema, SectionDef } from '../forms/schema';
import { MAX_FIELD_COUNT, MAX_SECTION_COUNT } from '../limits';
import { canReadSection, isPossibleAnswer, type Condition } from './conditions';
import { hasOptions, listFields } from './templateContent';

/** A version is one Firestore document and one record in device storage. */
const MAX_TEMPLATE_BYTES = 250_000;

/** The other types record evidence of one site. */
const SHAREABLE_TYPES: readonly FieldType[] = [
  'text',
  'number',
  'yes_no',
  'single_choice',
  'multi_choice',
  'date',
];

export type TemplateErrorCode =
  | 'name_required'
  | 'no_fields'
  | 'too_many_fields'
  | 'too_many_sections'
  | 'too_large'
  | 'duplicate_key'
  | 'empty_section'
  | 'shared_and_repeatable'
  | 'not_shareable'
  | 'no_options'
  | 'duplicate_options'
  | 'min_above_max'
  | 'condition_field_removed'
  | 'condition_field_later'
  | 'condition_field_ambiguous'
  | 'condition_answer_invalid';

export interface TemplateError {
  code: TemplateErrorCode;
  /** Absent for an error of the whole template. */
  section?: SectionDef;
  /** Absent for an error of a section or of the whole template. */
  field?: FieldDef;
}

/** Maps each code to whether its rule is violated. */
type Violations = Partial<Record<TemplateErrorCode, boolean>>;

function listCodes(violations: Violations): TemplateErrorCode[] {
  return (Object.keys(violations) as TemplateErrorCode[]).filter((code) => violations[code]);
}

export function listExceededCounts(schema: FormSchema): TemplateErrorCode[] {
  return listCodes({
    too_many_fields: listFields(schema).length > MAX_FIELD_COUNT,
    too_many_sections: schema.sections.length > MAX_SECTION_COUNT,
  });
}

function validateSection({
  title,
  description,
  fields,
  isRepeatable,
  isSharedByRound,
}: SectionDef): TemplateErrorCode[] {
  return listCodes({
    name_required: title.trim() === '',
    empty_section: fields.length === 0 && !description && !isRepeatable,
    shared_and_repeatable: isRepeatable && isSharedByRound,
  });
}

function validateField(
  { label, type, options = [], min, max }: FieldDef,
  section: SectionDef,
): TemplateErrorCode[] {
  return listCodes({
    name_required: label.trim() === '',
    not_shareable: section.isSharedByRound && !SHAREABLE_TYPES.includes(type),
    no_options: hasOptions(type) && options.length === 0,
    duplicate_options: new Set(options.map((option) => option.trim().toLowerCase())).size < options.length,
    min_above_max: min !== undefined && max !== undefined && min > max,
  });
}

/** Returns the errors of the whole template, then the others in form order. App and server call it on Publish. */
export function validateTemplate(content: TemplateContent): TemplateError[] {
  const { title, schema } = content;
  const fieldKeys = new Set(listFields(schema).map(({ key }) => key));
  const earlierKeys = new Set<string>();
  const earlierFields = new Map<string, { field: FieldDef; section: SectionDef }>();

  function validateCondition({ key, equals }: Condition, section: SectionDef): TemplateErrorCode | null {
    const controlling = earlierFields.get(key);
    if (!controlling) return fieldKeys.has(key) ? 'condition_field_later' : 'condition_field_removed';
    if (!canReadSection(section, controlling.section)) return 'condition_field_ambiguous';
    return isPossibleAnswer(controlling.field, equals) ? null : 'condition_answer_invalid';
  }

  const templateCodes = listCodes({
    name_required: title.trim() === '',
    no_fields: fieldKeys.size === 0,
    too_large: utf8ToBytes(JSON.stringify(content)).length > MAX_TEMPLATE_BYTES,
  });
  const errors: TemplateError[] = [...templateCodes, ...listExceededCounts(schema)].map((code) => ({ code }));

  for (const section of schema.sections) {
    if (earlierKeys.has(section.key)) errors.push({ code: 'duplicate_key', section });
    for (const code of validateSection(section)) errors.push({ code, section });
    earlierKeys.add(section.key);

    for (const field of section.fields) {
      if (earlierKeys.has(field.key)) errors.push({ code: 'duplicate_key', section, field });
      for (const code of validateField(field, section)) errors.push({ code, section, field });
      const conditionCode = field.showIf && validateCondition(field.showIf, section);
      if (conditionCode) errors.push({ code: conditionCode, section, field });
      earlierKeys.add(field.key);
      earlierFields.set(field.key, { field, section });
    }
  }
  return errors;
}
