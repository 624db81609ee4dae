import { z } from 'zod';

import { contactDetailsSchema } from '../entities/contact';
import type { Organization } from '../entities/organization';
import type { User } from '../entities/user';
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
export const profileFieldsSchema = contactDetailsSchema.pick({ name: true, phone: true });
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const sessionCommands = {
  getSession: { minimumRole: 'worker', input: z.strictObject({}), output: z.custom<ServerSession>() },
  updateProfile: { minimumRole: 'worker', input: profileFieldsSchema, output: z.null() },
} satisfies CommandDefinitions;
