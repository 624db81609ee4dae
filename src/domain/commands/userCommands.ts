import type { CommandDefinitions } from './commandDefinition';

export const userCommands = {} satisfies CommandDefinitions;
