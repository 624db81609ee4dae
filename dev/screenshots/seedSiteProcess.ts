import type { Property } from '@/domain/entities/property';
import type { TemplateContent } from '@/domain/entities/template';
import type { Process } from '@/domain/processes/process';

import type { SeededOrganization } from '../seed/seedOrganization';
import { seedProcess } from '../seed/seedProcess';
import { seedProperty, seedTemplate } from '../seed/seedRecords';

/** A street that wraps or is truncated on the narrowest screen. */
export const LONG_STREET = 'Friedrich-Engels-Straße 112a';

/** Seeds a process with a template and a property of its own. */
export async function seedSiteProcess(
  seeded: SeededOrganization,
  content: TemplateContent,
  processFields: Partial<Process> = {},
  propertyFields: Partial<Property> = {},
): Promise<Process> {
  const template = await seedTemplate(seeded, content);
  const property = await seedProperty(seeded, propertyFields);
  return seedProcess(seeded, { template, propertyId: property.id, ...processFields });
}
