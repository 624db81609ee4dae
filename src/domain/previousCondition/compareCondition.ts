import type { ResolvedSection } from '../forms/resolveForm';
import { getParentKey } from '../forms/valueKeys';
import {
  checklistItemSchema,
  parseValue,
  type FormValue,
  type FormValues,
  type Rating,
} from '../forms/values';
import { listAnswerReferences } from './extractCondition';
import {
  findSameInstance,
  listPreviousAnswers,
  type AnswerReference,
  type NamedInstance,
  type PreviousCondition,
} from './previousCondition';

export interface AnswerComparison extends AnswerReference {
  previousValue: FormValue;
  value: FormValue | undefined;
  hasChanged: boolean;
}

export interface InstanceChange {
  type: 'added' | 'removed';
  sectionTitle: string;
  name: string;
}

export interface ConditionComparison {
  previousSubmittedAt: number;
  /** The ratings, numbers and yes/no answers that both processes have, in form order. */
  answersByKey: ReadonlyMap<string, AnswerComparison>;
  instanceChanges: InstanceChange[];
}

/** A meter reading is not comparable, because it is expected to differ. */
function getComparableValue(value: FormValue | undefined): number | boolean | Rating | undefined {
  if (typeof value === 'number' || typeof value === 'boolean') return value;
  return parseValue(checklistItemSchema, value)?.rating;
}

/** A missing answer is not a change. */
export function hasAnswerChanged(previousValue: FormValue, value: FormValue | undefined): boolean {
  const comparableValue = getComparableValue(value);
  return comparableValue !== undefined && comparableValue !== getComparableValue(previousValue);
}

function listInstanceChanges(
  condition: PreviousCondition,
  { section, groups }: ResolvedSection,
): InstanceChange[] {
  if (!section.isRepeatable) return [];
  const previous = condition.instances.filter(({ valueKey }) => getParentKey(valueKey) === section.key);
  const current = groups.flatMap(({ instance }) => instance ?? []);
  const listUnmatched = (
    type: InstanceChange['type'],
    instances: NamedInstance[],
    candidates: NamedInstance[],
  ): InstanceChange[] =>
    instances
      .filter((instance) => !findSameInstance(candidates, instance))
      .map(({ name }) => ({ type, sectionTitle: section.title, name }));
  return [...listUnmatched('removed', previous, current), ...listUnmatched('added', current, previous)];
}

export function compareCondition(
  condition: PreviousCondition,
  sections: readonly ResolvedSection[],
  values: FormValues,
): ConditionComparison {
  const answersByKey = new Map<string, AnswerComparison>();
  for (const { valueKey, ...reference } of sections.flatMap(({ groups }) =>
    groups.flatMap(listAnswerReferences),
  )) {
    const value = values[valueKey];
    const [previous] = listPreviousAnswers(condition, reference);
    if (!previous || getComparableValue(value) === undefined) continue;
    const hasChanged = hasAnswerChanged(previous.value, value);
    answersByKey.set(valueKey, { ...reference, previousValue: previous.value, value, hasChanged });
  }
  return {
    previousSubmittedAt: condition.submittedAt,
    answersByKey,
    instanceChanges: sections.flatMap((section) => listInstanceChanges(condition, section)),
  };
}
