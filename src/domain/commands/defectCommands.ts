import type { CommandDefinitions } from './commandDefinition';

export const defectCommands = {} satisfies CommandDefinitions;
