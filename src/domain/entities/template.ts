import type { FormSchema } from '../forms/schema';
import type { SyncedRow } from '../primitives';

export const PROCESS_KINDS = [
  'tenant_change',
  'refurbishment',
  'inspection',
  'acceptance',
  'safety',
  'winter_service',
  'time',
  'custom',
] as const;
export type ProcessKind = (typeof PROCESS_KINDS)[number];

/** The part of a template that an admin edits. */
export interface TemplateContent {
  kind: ProcessKind;
  title: string;
  isGpsRequired: boolean;
  schema: FormSchema;
}

/** One immutable version. `id` is `getTemplateVersionId(templateId, version)`. */
export interface FormTemplate extends SyncedRow, TemplateContent {
  orgId: string;
  /** Shared by all versions. */
  templateId: string;
  version: number;
  published: boolean;
  publishedAt: number;
  publishedBy: string;
}

export function getTemplateVersionId(templateId: string, version: number): string {
  return `${templateId}_v${version}`;
}

/** Returns the highest version of each template, ordered by title. */
export function listLatestVersions(templates: readonly FormTemplate[]): FormTemplate[] {
  const ascending = [...templates].sort((first, second) => first.version - second.version);
  const latestById = new Map(ascending.map((template) => [template.templateId, template]));
  return [...latestById.values()].sort((first, second) => first.title.localeCompare(second.title));
}
