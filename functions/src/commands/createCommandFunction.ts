import { HttpsError, onCall, type CallableFunction } from 'firebase-functions/https';

import { commandRequestSchema, COMMANDS } from '@/domain/commands';

import { defectHandlers } from '../defects/defectHandlers';
import type { Dependencies } from '../dependencies';
import { mediaHandlers } from '../media/mediaHandlers';
import { messageHandlers } from '../messages/messageHandlers';
import { processHandlers } from '../processes/processHandlers';
import { propertyHandlers } from '../properties/propertyHandlers';
import { reportHandlers } from '../reports/reportHandlers';
import { scheduleHandlers } from '../schedules/scheduleHandlers';
import { sessionHandlers } from '../session/sessionHandlers';
import { templateHandlers } from '../templates/templateHandlers';
import { userHandlers } from '../users/userHandlers';
import { authorizeCommand } from './authorizeCommand';
import { parseInput, reportRefusals } from './callableErrors';
import type { CommandContext, CommandHandlers } from './commandContext';

const HANDLERS: CommandHandlers<typeof COMMANDS> = {
  ...defectHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...processHandlers,
  ...propertyHandlers,
  ...reportHandlers,
  ...scheduleHandlers,
  ...sessionHandlers,
  ...templateHandlers,
  ...userHandlers,
};

/** One callable serves all commands, so authorization exists once and one warm instance serves a whole cycle. */
export function createCommandFunction(
  dependencies: Dependencies,
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown, Promise<unknown>>(({ auth, data }) =>
    reportRefusals(async () => {
      if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
      const request = parseInput(commandRequestSchema, data);
      const context = await authorizeCommand(dependencies, auth, request);
      const handleCommand = HANDLERS[request.name] as (
        context: CommandContext,
        input: unknown,
      ) => Promise<unknown>;
      return handleCommand(context, parseInput<unknown>(COMMANDS[request.name].input, request.input));
    }),
  );
}
