import { z } from 'zod';

import { contactDetailsSchema } from '../entities/contact';
import { roleSchema } from '../entities/user';
import { idSchema, nameSchema } from '../primitives';
import { accountEmailSchema } from '../signIn';
import type { CommandDefinitions } from './commandDefinition';

export const invitationSchema = z.strictObject({
  name: nameSchema,
  email: accountEmailSchema,
  phone: contactDetailsSchema.shape.phone,
  role: roleSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

const userChangesSchema = invitationSchema.omit({ email: true }).extend({ active: z.boolean() }).partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

export const userCommands = {
  inviteUser: { minimumRole: 'admin', input: invitationSchema, output: z.object({ userId: idSchema }) },
  resendInvitation: { minimumRole: 'admin', input: z.strictObject({ userId: idSchema }), output: z.null() },
  changeUser: {
    minimumRole: 'admin',
    input: z.strictObject({ userId: idSchema, changes: userChangesSchema }),
    output: z.null(),
  },
} satisfies CommandDefinitions;
