import type { CommandDefinitions } from './commandDefinition';

export const scheduleCommands = {} satisfies CommandDefinitions;
