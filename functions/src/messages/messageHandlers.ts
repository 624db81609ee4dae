import type { messageCommands } from '@/domain/commands/messageCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const messageHandlers: CommandHandlers<typeof messageCommands> = {};
