import type { CommandDefinitions } from './commandDefinition';

export const templateCommands = {} satisfies CommandDefinitions;
