import { z } from 'zod';

import { scheduleSettingsSchema } from '../entities/schedule';
import { calendarDateSchema, idSchema, timestampSchema } from '../primitives';
import type { CommandDefinitions } from './commandDefinition';

// Process IDs start with these IDs. As UUIDs, they cannot be chosen to collide with those of another round.
const scheduleReferenceSchema = z.strictObject({ scheduleId: z.uuid() });

export const scheduleCommands = {
  saveSchedule: {
    minimumRole: 'manager',
    input: scheduleReferenceSchema.extend({ settings: scheduleSettingsSchema.strict() }),
    output: z.null(),
  },
  deleteSchedule: { minimumRole: 'manager', input: scheduleReferenceSchema, output: z.null() },
  /** Generates the processes up to the horizon. For the assignee and managers. */
  generateSchedule: { minimumRole: 'worker', input: scheduleReferenceSchema, output: z.null() },
  /** Creates one process of an on-demand round, under the revision of the schedule that the device had. */
  createRoundProcess: {
    minimumRole: 'worker',
    input: scheduleReferenceSchema.extend({
      revision: z.int().positive(),
      site: z.strictObject({
        roundId: z.uuid(),
        propertyId: idSchema,
        dueDate: calendarDateSchema,
        templateVersion: z.int().positive(),
      }),
      deviceTime: timestampSchema,
    }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
