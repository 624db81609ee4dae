import { randomUUID } from 'node:crypto';

import { toCalendarDateIn } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/entities/schedule';
import { getGenerationHorizon } from '@/domain/schedules/occurrences';

import { getRevisionRef } from '../../functions/src/schedules/scheduleRevisions';
import { seedRows, type SeededOrganization } from './seedOrganization';

/** Creates a schedule of the worker, by default on demand, without generating its processes. */
export async function seedSchedule(
  seeded: SeededOrganization,
  fields: Partial<Schedule> & Pick<Schedule, 'templateId' | 'propertyIds'>,
): Promise<Schedule> {
  const { timeZone } = seeded.organization;
  const schedule: Schedule = {
    id: randomUUID(),
    assigneeId: seeded.users.worker.id,
    frequency: 'on_demand',
    startDate: toCalendarDateIn(timeZone, Date.now()),
    isPaused: false,
    revision: 1,
    generatedThroughDate: getGenerationHorizon(timeZone, Date.now()),
    updatedBy: seeded.users.manager.id,
    deleted: false,
    ...fields,
  };
  await Promise.all([
    seedRows(seeded, 'schedules', [schedule]),
    getRevisionRef(seeded.database, schedule.id, schedule.revision).set(schedule),
  ]);
  return schedule;
}
