import type { reportCommands } from '@/domain/commands/reportCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const reportHandlers: CommandHandlers<typeof reportCommands> = {};
