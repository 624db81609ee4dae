import { insertItem } from '../collections';
import type { FieldDef, FormSchema, SectionDef } from '../forms/schema';

// Each function returns a new schema. None changes an existing key, so keys are stable across versions.

export type Direction = -1 | 1;

/** Replaces the item with the same key, or else appends `item`. */
function upsertItem<Item extends { key: string }>(items: readonly Item[], item: Item): Item[] {
  if (!items.some(({ key }) => key === item.key)) return [...items, item];
  return items.map((current) => (current.key === item.key ? item : current));
}

function mapFieldLists(schema: FormSchema, getFields: (section: SectionDef) => FieldDef[]): FormSchema {
  return { sections: schema.sections.map((section) => ({ ...section, fields: getFields(section) })) };
}

export function findKeyIndex(items: readonly { key: string }[], key: string): number {
  return items.findIndex((item) => item.key === key);
}

export function saveSection(schema: FormSchema, section: SectionDef): FormSchema {
  return { sections: upsertItem(schema.sections, section) };
}

export function removeSection(schema: FormSchema, sectionKey: string): FormSchema {
  return { sections: schema.sections.filter(({ key }) => key !== sectionKey) };
}

/** Moves `section` if the schema contains it already. */
export function insertSection(schema: FormSchema, section: SectionDef, index: number): FormSchema {
  return { sections: insertItem(removeSection(schema, section.key).sections, index, section) };
}

export function moveSection(schema: FormSchema, section: SectionDef, direction: Direction): FormSchema {
  return insertSection(schema, section, Math.max(0, findKeyIndex(schema.sections, section.key) + direction));
}

/** Inserts a copy after `section`. Conditions between its fields refer to the copied fields. */
export function duplicateSection(
  schema: FormSchema,
  section: SectionDef,
  title: string,
  createKey: () => string,
): FormSchema {
  const copiedKeys = new Map(section.fields.map(({ key }) => [key, createKey()]));
  const getCopiedKey = (key: string): string => copiedKeys.get(key) ?? key;
  const fields = section.fields.map((field) => ({
    ...field,
    key: getCopiedKey(field.key),
    ...(field.showIf && { showIf: { ...field.showIf, key: getCopiedKey(field.showIf.key) } }),
  }));
  return insertSection(
    schema,
    { ...section, key: createKey(), title, fields },
    findKeyIndex(schema.sections, section.key) + 1,
  );
}

/** `renamedOptions` maps previous to current option texts, so that conditions on `field` follow a rename. */
export function saveField(
  schema: FormSchema,
  sectionKey: string,
  field: FieldDef,
  renamedOptions: ReadonlyMap<unknown, string> = new Map(),
): FormSchema {
  function updateCondition(dependentField: FieldDef): FieldDef {
    const equals =
      dependentField.showIf?.key === field.key ? renamedOptions.get(dependentField.showIf.equals) : undefined;
    return equals === undefined ? dependentField : { ...dependentField, showIf: { key: field.key, equals } };
  }
  return mapFieldLists(schema, ({ key, fields }) =>
    (key === sectionKey ? upsertItem(fields, field) : fields).map(updateCondition),
  );
}

/** Conditions on the field remain, because dropping them would show their fields to everyone. */
export function removeField(schema: FormSchema, fieldKey: string): FormSchema {
  return mapFieldLists(schema, ({ fields }) => fields.filter(({ key }) => key !== fieldKey));
}

/** Moves `field` if the schema contains it already. Without `index`, it becomes the last field of the section. */
export function insertField(
  schema: FormSchema,
  sectionKey: string,
  field: FieldDef,
  index?: number,
): FormSchema {
  if (findKeyIndex(schema.sections, sectionKey) === -1) return schema;
  return mapFieldLists(removeField(schema, field.key), ({ key, fields }) =>
    key === sectionKey ? insertItem(fields, index ?? fields.length, field) : fields,
  );
}

/** At either end of its section, the field moves into the adjacent section. */
export function moveField(schema: FormSchema, field: FieldDef, direction: Direction): FormSchema {
  const sectionIndex = schema.sections.findIndex(({ fields }) => findKeyIndex(fields, field.key) !== -1);
  const section = schema.sections[sectionIndex];
  if (!section) return schema;
  const targetIndex = findKeyIndex(section.fields, field.key) + direction;
  if (section.fields[targetIndex]) return insertField(schema, section.key, field, targetIndex);
  const adjacentSection = schema.sections[sectionIndex + direction];
  if (!adjacentSection) return schema;
  return insertField(schema, adjacentSection.key, field, direction === 1 ? 0 : adjacentSection.fields.length);
}
