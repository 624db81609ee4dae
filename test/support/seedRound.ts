import type { Schedule } from '@/domain/entities/schedule';
import type { TemplateContent } from '@/domain/entities/template';
import { getStarterTemplate } from '@/domain/templates/starters';

import { seedOrganization, type SeededOrganization } from '../../dev/seed/seedOrganization';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from './admin';

/** Returns a time zone in which it is about noon, so that the server's date cannot change during a test. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Seeds an organization with a template and the properties "Site 1" to "Site <siteCount>". */
export async function seedRoundSites(
  siteCount: number,
  content: TemplateContent = getStarterTemplate('winterService', 'en'),
): Promise<SeededOrganization & { sites: Pick<Schedule, 'templateId' | 'propertyIds'> }> {
  const seeded = await seedOrganization(admin);
  seeded.organization.timeZone = getNoonTimeZone();
  await seeded.database.organizationRef.set(seeded.organization);
  const { templateId } = await seedTemplate(seeded, content);
  const properties = await Promise.all(
    Array.from({ length: siteCount }, (_, index) => seedProperty(seeded, { street: `Site ${index + 1}` })),
  );
  return { ...seeded, sites: { templateId, propertyIds: properties.map(({ id }) => id) } };
}
