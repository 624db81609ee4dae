import type { templateCommands } from '@/domain/commands/templateCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const templateHandlers: CommandHandlers<typeof templateCommands> = {};
