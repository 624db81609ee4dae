import type { propertyCommands } from '@/domain/commands/propertyCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const propertyHandlers: CommandHandlers<typeof propertyCommands> = {};
