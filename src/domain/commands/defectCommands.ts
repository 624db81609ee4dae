import { z } from 'zod';

import { DEFECT_STATUSES } from '../entities/defect';
import { idSchema, timestampSchema } from '../primitives';
import type { CommandDefinitions } from './commandDefinition';

export const defectCommands = {
  /** Marks a defect as fixed, or reopens it. A defect that has `status` already stays as it is. */
  setDefectStatus: {
    minimumRole: 'manager',
    input: z.strictObject({
      defectId: idSchema,
      status: z.enum(DEFECT_STATUSES),
      changedAt: timestampSchema,
    }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
