import type { scheduleCommands } from '@/domain/commands/scheduleCommands';
import { scheduleSettingsSchema, type Schedule } from '@/domain/entities/schedule';
import { hasRole } from '@/domain/entities/user';
import { createProcess } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';
import { canStartRound, describeSiteProcess } from '@/domain/schedules/rounds';

import { runOnce, type CommandContext, type CommandHandlers } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { prepareProcessCreation } from '../processes/prepareProcessCreation';
import { createEventMetadata } from '../processes/processTransaction';
import { generateProcesses } from './generateProcesses';
import { getRevisionRef } from './scheduleRevisions';
import { storeSchedule } from './storeSchedule';

async function fetchSchedule({ database }: CommandContext, scheduleId: string): Promise<Schedule> {
  const schedule = (await database.getCollection('schedules').doc(scheduleId).get()).data();
  if (!schedule) throw new RefusalError('not_found', `scheduleId (${scheduleId}) does not exist`);
  return schedule;
}

export const scheduleHandlers: CommandHandlers<typeof scheduleCommands> = {
  async saveSchedule(context, { scheduleId, settings }) {
    await storeSchedule(context, scheduleId, settings);
    return null;
  },

  async deleteSchedule(context, { scheduleId }) {
    const schedule = await fetchSchedule(context, scheduleId);
    if (schedule.deleted) return null;
    // Pausing removes the future processes. `deleted` is set last, so an interrupted deletion can be repeated.
    await storeSchedule(context, scheduleId, { ...scheduleSettingsSchema.parse(schedule), isPaused: true });
    await context.database.getCollection('schedules').doc(scheduleId).set({ deleted: true }, { merge: true });
    return null;
  },

  async generateSchedule(context, { scheduleId }) {
    const { caller } = context;
    if ((await fetchSchedule(context, scheduleId)).assigneeId !== caller.id && !hasRole(caller, 'manager')) {
      throw new RefusalError(
        'forbidden',
        `scheduleId (${scheduleId}) is not assigned to userId (${caller.id})`,
      );
    }
    await generateProcesses(context, scheduleId);
    return null;
  },

  createRoundProcess: (context, { scheduleId, revision, site, deviceTime }) =>
    runOnce(context, async (transaction) => {
      const schedule = await readRequiredRow(
        transaction,
        getRevisionRef(context.database, scheduleId, revision),
      );
      if (!canStartRound(schedule, context.caller.id) || !schedule.propertyIds.includes(site.propertyId)) {
        throw new RefusalError(
          'forbidden',
          `revision (${revision}) allows the caller no round at propertyId (${site.propertyId})`,
        );
      }
      const { newProcess, fields } = describeSiteProcess(schedule, site);
      const process = {
        ...createProcess(newProcess, context.organization.id, createEventMetadata(context, deviceTime)),
        ...fields,
      };
      const writeProcess = await prepareProcessCreation({ context, transaction, process });
      writeProcess();
      return null;
    }),
};
