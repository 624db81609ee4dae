import { addDays, toCalendarDateIn } from '@/domain/calendarDate';

import type { SeededOrganization } from '../seedOrganization';
import { seedSchedule } from '../seedSchedule';
import type { Portfolio } from './portfolio';

/** The weekly schedule lags, so the first app that sees it has its processes generated. */
export async function seedDemoSchedules(
  seeded: SeededOrganization,
  { properties }: Portfolio,
): Promise<void> {
  const propertyIds = properties.map(({ id }) => id);
  await seedSchedule(seeded, { templateId: 'winterService', propertyIds });
  await seedSchedule(seeded, {
    templateId: 'safetyCheck',
    propertyIds: propertyIds.slice(0, 4),
    assigneeId: seeded.users.secondWorker.id,
    frequency: 'weekly',
    generatedThroughDate: addDays(toCalendarDateIn(seeded.organization.timeZone, Date.now()), -1),
  });
}
