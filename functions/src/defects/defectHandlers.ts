import type { defectCommands } from '@/domain/commands/defectCommands';

import type { CommandHandlers } from '../commands/commandContext';

export const defectHandlers: CommandHandlers<typeof defectCommands> = {};
