import { addDays, toCalendarDate } from '@/domain/calendarDate';
import { PROCESS_KINDS } from '@/domain/entities/template';
import { PROCESS_STATUSES } from '@/domain/processes/process';

import type { AdminServices } from '../../functions/src/initializeAdmin';
import { STAIRWELL_INSPECTION } from './inspectionTemplate';
import { seedOrganization, type SeededOrganization } from './seedOrganization';
import { seedProcess } from './seedProcess';
import { seedContact, seedProperty, seedTemplate, seedUnit } from './seedRecords';

export async function seedDemoCompany(
  admin: AdminServices,
  emailDomain?: string,
): Promise<SeededOrganization> {
  const seeded = await seedOrganization(admin, emailDomain);
  const { id: propertyId } = await seedProperty(seeded);
  const { id: unitId } = await seedUnit(seeded, { propertyId });
  const contact = await seedContact(seeded, { propertyId, unitId });
  for (const [index, status] of PROCESS_STATUSES.entries()) {
    const template = await seedTemplate(seeded, {
      ...STAIRWELL_INSPECTION,
      kind: PROCESS_KINDS[index] ?? 'custom',
    });
    const dueDate = addDays(toCalendarDate(Date.now()), index - 2);
    await seedProcess(seeded, { template, propertyId, unitId, status, dueDate, contactIds: [contact.id] });
  }
  return seeded;
}
