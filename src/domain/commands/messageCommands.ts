import { z } from 'zod';

import { idSchema, nameSchema, textSchema, timestampSchema } from '../primitives';
import type { CommandDefinitions } from './commandDefinition';

/** It has no address: the server reads that from the contact. */
export const contactEmailSchema = z.strictObject({
  contactId: idSchema,
  subject: nameSchema,
  text: textSchema.trim().min(1),
});
export type ContactEmail = z.infer<typeof contactEmailSchema>;

export const messageCommands = {
  /** Sends an e-mail to a contact of the process, and records it in the history. */
  sendContactEmail: {
    minimumRole: 'manager',
    input: contactEmailSchema.extend({ processId: idSchema, deviceTime: timestampSchema }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
