import { z } from 'zod';

import type { Organization } from '../entities/organization';
import type { User } from '../entities/user';
import { MAX_NAME_LENGTH } from '../limits';
import { nameSchema } from '../primitives';
import type { CommandDefinitions } from './commandDefinition';

export interface Profile {
  user: User;
  organization: Organization;
}

export interface ServerSession extends Profile {
  serverTime: number;
  /** True when the caller's ID token has another role than the user document, and must be refreshed. */
  hasStaleClaims: boolean;
}

/** The fields of their own user document that a user may change. */
export const profileFieldsSchema = z.strictObject({
  name: nameSchema,
  phone: z
    .string()
    .max(MAX_NAME_LENGTH)
    .regex(/^[+(\s]*(\d[\s()./-]*){3,}$/)
    .nullable(),
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const sessionCommands = {
  getSession: { minimumRole: 'worker', input: z.strictObject({}), output: z.custom<ServerSession>() },
  updateProfile: { minimumRole: 'worker', input: profileFieldsSchema, output: z.null() },
} satisfies CommandDefinitions;
