import { z } from 'zod';

import { idSchema, timestampSchema } from '../primitives';
import { processChangeSchema } from '../processes/events';
import { newProcessSchema } from '../processes/process';
import type { CommandDefinitions } from './commandDefinition';

export const processCommands = {
  createProcess: {
    minimumRole: 'manager',
    input: z.strictObject({
      newProcess: newProcessSchema,
      /** Processes created together share a batch, for which the assignee gets one e-mail. */
      batch: z.strictObject({ id: idSchema, processCount: z.int().positive() }),
      followUpDefectIds: z.array(idSchema).max(200),
      deviceTime: timestampSchema,
    }),
    output: z.null(),
  },
  changeProcess: {
    minimumRole: 'worker',
    input: z.strictObject({ processId: idSchema, change: processChangeSchema, deviceTime: timestampSchema }),
    output: z.null(),
  },
  /** Advances `syncedAt` of the process, so that other devices pull its subcollections. */
  markProcessChanged: {
    minimumRole: 'worker',
    input: z.strictObject({ processId: idSchema }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
