import type { CommandDefinitions } from './commandDefinition';

export const reportCommands = {} satisfies CommandDefinitions;
