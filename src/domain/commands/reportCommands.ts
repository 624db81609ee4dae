import { z } from 'zod';

import { idSchema, timestampSchema } from '../primitives';
import { contactIdsSchema } from '../processes/events';
import type { CommandDefinitions } from './commandDefinition';

export const reportCommands = {
  /** E-mails a PDF that the caller has attached to the process to each of `contactIds`. */
  sendReport: {
    minimumRole: 'worker',
    input: z.strictObject({
      processId: idSchema,
      attachmentId: idSchema,
      /** The name that recipients see. */
      fileName: z.string().regex(/^[\p{L}\p{N}-]{1,100}\.pdf$/u),
      contactIds: contactIdsSchema.min(1),
      deviceTime: timestampSchema,
    }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
