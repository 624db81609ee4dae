import { z } from 'zod';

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

export const sessionCommands = {
  getSession: { minimumRole: 'worker', input: z.strictObject({}), output: z.custom<ServerSession>() },
} satisfies CommandDefinitions;
