import { addDays } from '@/domain/calendarDate';
import { getGenerationHorizon } from '@/domain/schedules/occurrences';

import type { CommandContext } from '../commands/commandContext';
import { prepareDate } from './prepareDate';

/**
 * Advances `generatedThroughDate` to `throughDate`, in one transaction per date. Each reads the schedule again,
 * so concurrent calls and edits are safe, and an interrupted call resumes where it stopped.
 */
export async function generateProcesses(
  context: CommandContext,
  scheduleId: string,
  throughDate: string = getGenerationHorizon(context.organization.timeZone, Date.now()),
): Promise<void> {
  const scheduleRef = context.database.getCollection('schedules').doc(scheduleId);
  for (let isComplete = false; !isComplete;) {
    isComplete = await context.firestore.runTransaction(async (transaction) => {
      const schedule = (await transaction.get(scheduleRef)).data();
      if (!schedule || schedule.generatedThroughDate >= throughDate) return true;
      const generatedThroughDate = addDays(schedule.generatedThroughDate, 1);
      for (const writeProcess of await prepareDate({ context, transaction, schedule }, generatedThroughDate))
        writeProcess();
      transaction.set(scheduleRef, { ...schedule, generatedThroughDate });
      return generatedThroughDate === throughDate;
    });
  }
}
