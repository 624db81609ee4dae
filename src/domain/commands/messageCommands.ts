import type { CommandDefinitions } from './commandDefinition';

export const messageCommands = {} satisfies CommandDefinitions;
