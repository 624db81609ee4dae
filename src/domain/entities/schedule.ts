import { z } from 'zod';

import { MAX_ROUND_SITE_COUNT } from '../limits';
import { calendarDateSchema, idSchema, type SyncedRow } from '../primitives';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly', 'on_demand'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The part of a schedule that a manager edits. */
export const scheduleSettingsSchema = z.object({
  /** Fixed at creation, because a worker may have started a generated process offline. */
  templateId: idSchema,
  /** In the order of the round. */
  propertyIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_ROUND_SITE_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'propertyIds must be unique'),
  assigneeId: idSchema,
  frequency: z.enum(FREQUENCIES),
  /** The first date, which also gives the weekday, the day of the month and the month. */
  startDate: calendarDateSchema,
  isPaused: z.boolean(),
});
export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

export interface Schedule extends SyncedRow, ScheduleSettings {
  /** Increases with each save. */
  revision: number;
  /** The processes of each date up to this one exist as the settings of the time required. */
  generatedThroughDate: string;
  updatedBy: string;
}
