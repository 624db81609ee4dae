import type { z } from 'zod';

import { groupBy, haveEqualItems } from '../collections';
import type { FieldDef, FormSchema, SectionDef } from './schema';
import { getChildKey, getParentKey } from './valueKeys';
import { defectRowSchema, parseValue, sectionInstanceSchema, type FormValues } from './values';

export interface ResolvedField {
  field: FieldDef;
  valueKey: string;
  /** Value keys of a checklist's items, parallel to `field.options`, or of a defect list's rows. */
  itemKeys: readonly string[];
}

/** The visible fields of a plain section, or of one instance of a repeatable section. */
export interface FieldGroup {
  instance: { valueKey: string; name: string } | null;
  fields: ResolvedField[];
}

export interface ResolvedSection {
  section: SectionDef;
  /** Exactly one group for a plain section; one per instance for a repeatable section. */
  groups: FieldGroup[];
}

const NO_ITEM_KEYS: readonly string[] = [];

/** Expands section instances and omits hidden fields, in one pass in form order. */
export function resolveForm(schema: FormSchema, values: FormValues): ResolvedSection[] {
  const visibleKeys = new Set<string>();
  let keysByParent: Map<string | null, string[]> | undefined;

  function listChildren<Child extends { sortOrder: number }>(
    parentKey: string,
    childSchema: z.ZodType<Child>,
  ): (Child & { valueKey: string })[] {
    keysByParent ??= groupBy(Object.keys(values), getParentKey);
    return (keysByParent.get(parentKey) ?? [])
      .flatMap((valueKey) => {
        const child = parseValue(childSchema, values[valueKey]);
        return child ? [{ ...child, valueKey }] : [];
      })
      .sort(
        (first, second) => first.sortOrder - second.sortOrder || (first.valueKey < second.valueKey ? -1 : 1),
      );
  }

  function isConditionMet({ key, equals }: NonNullable<FieldDef['showIf']>, instanceKey?: string): boolean {
    const siblingKey = instanceKey && getChildKey(instanceKey, key);
    const controllingKey = siblingKey && visibleKeys.has(siblingKey) ? siblingKey : key;
    if (!visibleKeys.has(controllingKey)) return false;
    const value = values[controllingKey];
    return Array.isArray(value) ? value.some((option) => option === equals) : value === equals;
  }

  function listItemKeys(field: FieldDef, valueKey: string): readonly string[] {
    if (field.type === 'checklist')
      return (field.options ?? []).map((_, index) => getChildKey(valueKey, index));
    if (field.type === 'defect_list')
      return listChildren(valueKey, defectRowSchema).map((row) => row.valueKey);
    return NO_ITEM_KEYS;
  }

  function resolveGroup(section: SectionDef, instance: FieldGroup['instance']): FieldGroup {
    const fields: ResolvedField[] = [];
    for (const field of section.fields) {
      if (field.showIf && !isConditionMet(field.showIf, instance?.valueKey)) continue;
      const valueKey = instance ? getChildKey(instance.valueKey, field.key) : field.key;
      visibleKeys.add(valueKey);
      fields.push({ field, valueKey, itemKeys: listItemKeys(field, valueKey) });
    }
    return { instance, fields };
  }

  return schema.sections.map((section) => ({
    section,
    groups: section.isRepeatable
      ? listChildren(section.key, sectionInstanceSchema).map(({ valueKey, name }) =>
          resolveGroup(section, { valueKey, name }),
        )
      : [resolveGroup(section, null)],
  }));
}

function isSameField(first: ResolvedField, second: ResolvedField): boolean {
  return first.field === second.field && haveEqualItems(first.itemKeys, second.itemKeys);
}

function isSameGroup(first: FieldGroup, second: FieldGroup): boolean {
  return (
    first.instance?.valueKey === second.instance?.valueKey &&
    first.instance?.name === second.instance?.name &&
    haveEqualItems(first.fields, second.fields, isSameField)
  );
}

/** True if two resolutions of one section have the same instances, fields and items. */
export function isSameLayout(first: ResolvedSection, second: ResolvedSection): boolean {
  return haveEqualItems(first.groups, second.groups, isSameGroup);
}

export function listFieldGroups(schema: FormSchema, values: FormValues): FieldGroup[] {
  return resolveForm(schema, values).flatMap(({ groups }) => groups);
}

export function listVisibleFields(schema: FormSchema, values: FormValues): ResolvedField[] {
  return listFieldGroups(schema, values).flatMap(({ fields }) => fields);
}
