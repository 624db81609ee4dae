import { addDays, toCalendarDateIn } from '@/domain/calendarDate';
import type { Schedule, ScheduleSettings } from '@/domain/entities/schedule';
import { RefusalError } from '@/domain/refusal';

import { runOnce, type CommandContext } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { assertUserActive } from '../users/assertUserActive';
import { enqueueScheduleMail } from './enqueueScheduleMail';
import { generateProcesses } from './generateProcesses';
import { readLatestTemplate } from './prepareDate';
import { getRevisionRef } from './scheduleRevisions';

/** Stores the next revision, and applies it to the dates after today; a new schedule includes today. */
export async function storeSchedule(
  context: CommandContext,
  scheduleId: string,
  settings: ScheduleSettings,
): Promise<void> {
  const { database, caller, organization } = context;
  const today = toCalendarDateIn(organization.timeZone, Date.now());
  // The dates through today are generated with the previous settings.
  await generateProcesses(context, scheduleId, today);

  await runOnce(context, async (transaction) => {
    const scheduleRef = database.getCollection('schedules').doc(scheduleId);
    const previous = (await transaction.get(scheduleRef)).data();
    if (previous?.deleted) throw new RefusalError('not_found', `scheduleId (${scheduleId}) is deleted`);
    if (previous && previous.templateId !== settings.templateId) {
      throw new RefusalError('invalid_input', `templateId (${previous.templateId}) cannot be changed`);
    }
    const schedule: Schedule = {
      ...settings,
      id: scheduleId,
      revision: (previous?.revision ?? 0) + 1,
      generatedThroughDate: previous ? today : addDays(today, -1),
      updatedBy: caller.id,
      deleted: false,
    };
    const [template, assignee] = await Promise.all([
      readLatestTemplate({ context, transaction, schedule }),
      readRequiredRow(transaction, database.getCollection('users').doc(settings.assigneeId)),
      ...settings.propertyIds.map((id) =>
        readRequiredRow(transaction, database.getCollection('properties').doc(id)),
      ),
    ]);

    if (assignee.id !== previous?.assigneeId) {
      assertUserActive(assignee);
      enqueueScheduleMail(context, transaction, { schedule, title: template.title, assignee });
    }
    transaction.set(scheduleRef, schedule);
    transaction.create(getRevisionRef(database, scheduleId, schedule.revision), schedule);
    return null;
  });
  await generateProcesses(context, scheduleId);
}
