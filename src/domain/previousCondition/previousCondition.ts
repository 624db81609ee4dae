import type { FieldGroup } from '../forms/resolveForm';
import type { FieldDef, FieldType } from '../forms/schema';
import { getParentKey } from '../forms/valueKeys';
import type { FormValue, SectionInstance } from '../forms/values';

export type NamedInstance = NonNullable<FieldGroup['instance']>;

/** Addressed by field key and item label, because item indexes differ between template versions. */
export interface PreviousAnswer {
  instanceKey: string | null;
  fieldKey: string;
  fieldType: FieldType;
  /** Null unless the answer is a checklist item. */
  itemLabel: string | null;
  /** A row of a defect list has the form of a checklist item rated Defect. */
  value: FormValue;
  mediaKeys: string[];
}

/** The answers of an approved process that describe its site, without personal data. */
export interface PreviousCondition {
  submittedAt: number;
  instances: NamedInstance[];
  answers: PreviousAnswer[];
}

export interface AnswerReference {
  instance: NamedInstance | null;
  field: FieldDef;
  itemLabel: string | null;
}

/** Matches by key, or else by name within the section, as for a room that was removed and added again. */
export function findSameInstance(
  candidates: readonly NamedInstance[],
  { valueKey, name }: NamedInstance,
): NamedInstance | undefined {
  return (
    candidates.find((candidate) => candidate.valueKey === valueKey) ??
    candidates.find(
      (candidate) => candidate.name === name && getParentKey(candidate.valueKey) === getParentKey(valueKey),
    )
  );
}

/** Returns at most one answer, except for a defect list, which has one per row. */
export function listPreviousAnswers(
  { instances, answers }: PreviousCondition,
  { instance, field, itemLabel }: AnswerReference,
): PreviousAnswer[] {
  const instanceKey = instance && findSameInstance(instances, instance)?.valueKey;
  return answers.filter(
    (answer) =>
      answer.fieldKey === field.key &&
      answer.fieldType === field.type &&
      answer.itemLabel === itemLabel &&
      answer.instanceKey === instanceKey,
  );
}

/** The instances keep their previous keys, so that two devices start with the same ones. */
export function createInstanceValues({ instances }: PreviousCondition): Record<string, SectionInstance> {
  return Object.fromEntries(
    instances.map(({ valueKey, name }, index) => [valueKey, { name, sortOrder: index + 1 }]),
  );
}
