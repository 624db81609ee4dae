import type { FieldDef, FieldType, FormSchema, SectionDef } from '../forms/schema';

export type Condition = NonNullable<FieldDef['showIf']>;

export interface ControllingField {
  field: FieldDef;
  sectionTitle: string;
}

const CONTROLLING_TYPES: readonly FieldType[] = ['yes_no', 'single_choice', 'multi_choice', 'number', 'text'];

/**
 * Whether a field of `section` has exactly one answer to read in `controllingSection`. Another repeatable
 * section has one per instance, and for a round an unshared section has one per site.
 */
export function canReadSection(section: SectionDef, controllingSection: SectionDef): boolean {
  if (section.key === controllingSection.key) return true;
  if (controllingSection.isRepeatable) return false;
  return !section.isSharedByRound || controllingSection.isSharedByRound === true;
}

export function isPossibleAnswer({ type, options = [] }: FieldDef, answer: Condition['equals']): boolean {
  switch (type) {
    case 'yes_no':
      return typeof answer === 'boolean';
    case 'single_choice':
    case 'multi_choice':
      return typeof answer === 'string' && options.includes(answer);
    case 'number':
      return typeof answer === 'number';
    case 'text':
      return typeof answer === 'string' && answer.trim() !== '';
    default:
      return false;
  }
}

/** Returns the fields that a condition of `fieldKey` may refer to. A new field counts as last in its section. */
export function listControllingFields(
  schema: FormSchema,
  section: SectionDef,
  fieldKey: string,
): ControllingField[] {
  const sectionIndex = schema.sections.findIndex(({ key }) => key === section.key);
  const candidates = schema.sections
    .slice(0, sectionIndex + 1)
    .filter((controllingSection) => canReadSection(section, controllingSection))
    .flatMap(({ title, fields }) => fields.map((field) => ({ field, sectionTitle: title })));
  const ownIndex = candidates.findIndex(({ field }) => field.key === fieldKey);
  const earlierCandidates = ownIndex === -1 ? candidates : candidates.slice(0, ownIndex);
  return earlierCandidates.filter(({ field }) => CONTROLLING_TYPES.includes(field.type));
}
