import type { z } from 'zod';

import type { Role } from '../entities/user';

/** The contract of one server operation, shared by the app and the `executeCommand` callable. */
export interface CommandDefinition {
  minimumRole: Role;
  input: z.ZodType;
  /** Only types the result; the app does not parse it. */
  output: z.ZodType;
}

export type CommandDefinitions = Record<string, CommandDefinition>;
