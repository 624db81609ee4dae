import { z } from 'zod';

import { idSchema } from '../primitives';
import { defectCommands } from './defectCommands';
import { mediaCommands } from './mediaCommands';
import { messageCommands } from './messageCommands';
import { processCommands } from './processCommands';
import { propertyCommands } from './propertyCommands';
import { reportCommands } from './reportCommands';
import { scheduleCommands } from './scheduleCommands';
import { sessionCommands } from './sessionCommands';
import { templateCommands } from './templateCommands';
import { userCommands } from './userCommands';

export const COMMANDS = {
  ...defectCommands,
  ...mediaCommands,
  ...messageCommands,
  ...processCommands,
  ...propertyCommands,
  ...reportCommands,
  ...scheduleCommands,
  ...sessionCommands,
  ...templateCommands,
  ...userCommands,
};

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.infer<(typeof COMMANDS)[Name]['input']>;
export type CommandOutput<Name extends CommandName> = z.infer<(typeof COMMANDS)[Name]['output']>;
export type CommandCall = { [Name in CommandName]: { name: Name; input: CommandInput<Name> } }[CommandName];

export const commandRequestSchema = z.strictObject({
  name: z.custom<CommandName>((name) => typeof name === 'string' && Object.hasOwn(COMMANDS, name)),
  input: z.unknown(),
  /** Idempotency key: the server applies a request with a given `opId` at most once. */
  opId: idSchema,
});
export type CommandRequest = z.infer<typeof commandRequestSchema>;
