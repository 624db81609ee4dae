import type { CommandDefinitions } from './commandDefinition';

export const propertyCommands = {} satisfies CommandDefinitions;
