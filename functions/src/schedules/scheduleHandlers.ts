import type { scheduleCommands } from '@/domain/commands/scheduleCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const scheduleHandlers: CommandHandlers<typeof scheduleCommands> = {};
