import { randomUUID } from 'node:crypto';

import type { Property } from '@/domain/entities/property';
import type { FormTemplate, TemplateContent } from '@/domain/entities/template';
import type { FieldDef, SectionDef } from '@/domain/forms/schema';
import { toFormValues, type FormValues } from '@/domain/forms/values';
import type { NewProcess, Process } from '@/domain/processes/process';
import type { TableName, Tables } from '@/domain/tables';

import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedOrganization, type SeededOrganization } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from './admin';

export interface SeededInspection extends SeededOrganization {
  property: Property;
  template: FormTemplate;
  process: Process;
}

export function createTemplateContent(
  fields: FieldDef[],
  section: Partial<SectionDef> = {},
): TemplateContent {
  return {
    ...STAIRWELL_INSPECTION,
    schema: { sections: [{ key: 'general', title: 'General', ...section, fields }] },
  };
}

/** A form that is valid without any answer. */
export const OPTIONAL_FORM = createTemplateContent([
  { key: 'notes', label: 'Notes', type: 'text', required: false },
  { key: 'count', label: 'Count', type: 'number', required: false },
  { key: 'photo', label: 'Photo', type: 'photo', required: false },
]);

/** Seeds a new organization with one process at "Mühlenstraße 4", by default assigned to the worker. */
export async function seedInspection(
  processFields: Partial<Process> = {},
  content = STAIRWELL_INSPECTION,
): Promise<SeededInspection> {
  const seeded = await seedOrganization(admin);
  const [property, template] = await Promise.all([seedProperty(seeded), seedTemplate(seeded, content)]);
  const process = await seedProcess(seeded, { template, propertyId: property.id, ...processFields });
  return { ...seeded, property, template, process };
}

/** Returns the input for a further process with the template and the property of `seeded`. */
export function createNewProcess(
  { template, property, users }: SeededInspection,
  fields: Partial<NewProcess> = {},
): NewProcess {
  return {
    id: randomUUID(),
    templateId: template.templateId,
    templateVersion: template.version,
    propertyId: property.id,
    unitId: null,
    assigneeId: users.worker.id,
    dueDate: '2027-02-01',
    contactIds: [],
    ...fields,
  };
}

export async function fetchServerRows<Table extends TableName>(
  { database }: SeededOrganization,
  table: Table,
  parentId?: string,
): Promise<Tables[Table][]> {
  return (await database.getCollection(table, parentId).get()).docs.map((document) => document.data());
}

export async function fetchServerProcess({
  database,
  process,
}: SeededOrganization & { process: { id: string } }): Promise<Process | undefined> {
  return (await database.getCollection('processes').doc(process.id).get()).data();
}

export async function fetchServerValues(
  seeded: SeededOrganization & { process: { id: string } },
): Promise<FormValues> {
  return toFormValues(await fetchServerRows(seeded, 'fieldValues', seeded.process.id));
}
