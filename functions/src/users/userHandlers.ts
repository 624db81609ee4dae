import type { userCommands } from '@/domain/commands/userCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const userHandlers: CommandHandlers<typeof userCommands> = {};
