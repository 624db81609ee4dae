import { randomUUID } from 'node:crypto';

import type { Contact } from '@/domain/entities/contact';
import type { Property, Unit } from '@/domain/entities/property';
import { getTemplateVersionId, type FormTemplate, type TemplateContent } from '@/domain/entities/template';

import { seedRows, type SeededOrganization } from './seedOrganization';

function createRowFields(): { id: string; updatedAt: number; deleted: boolean } {
  return { id: randomUUID(), updatedAt: Date.now(), deleted: false };
}

export async function seedProperty(
  seeded: SeededOrganization,
  fields: Partial<Property> = {},
): Promise<Property> {
  const property: Property = {
    ...createRowFields(),
    orgId: seeded.organization.id,
    externalId: null,
    name: 'Mühlenhof',
    street: 'Mühlenstraße 4',
    postcode: '13187',
    city: 'Berlin',
    lat: null,
    lng: null,
    ...fields,
  };
  await seedRows(seeded, 'properties', [property]);
  return property;
}

export async function seedUnit(
  seeded: SeededOrganization,
  fields: Partial<Unit> & { propertyId: string },
): Promise<Unit> {
  const unit: Unit = {
    ...createRowFields(),
    externalId: null,
    label: 'Flat 3',
    floor: 1,
    areaM2: 64.5,
    occupied: true,
    ...fields,
  };
  await seedRows(seeded, 'units', [unit]);
  return unit;
}

export async function seedContact(
  seeded: SeededOrganization,
  fields: Partial<Contact> = {},
): Promise<Contact> {
  const contact: Contact = {
    ...createRowFields(),
    orgId: seeded.organization.id,
    propertyId: null,
    unitId: null,
    name: 'Greta Lindqvist',
    kind: 'tenant',
    phone: '+49 30 23125 101',
    email: `greta@${seeded.organization.id.slice(0, 8)}.example`,
    ...fields,
  };
  await seedRows(seeded, 'contacts', [contact]);
  return contact;
}

export async function seedTemplate(
  seeded: SeededOrganization,
  content: TemplateContent,
  { templateId = randomUUID(), version = 1 }: Partial<Pick<FormTemplate, 'templateId' | 'version'>> = {},
): Promise<FormTemplate> {
  const template: FormTemplate = {
    ...content,
    id: getTemplateVersionId(templateId, version),
    orgId: seeded.organization.id,
    templateId,
    version,
    published: true,
    publishedAt: Date.now(),
    publishedBy: seeded.users.admin.id,
    deleted: false,
  };
  await seedRows(seeded, 'templates', [template]);
  return template;
}
