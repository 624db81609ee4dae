import type { processCommands } from '@/domain/commands/processCommands';
import { createProcess } from '@/domain/processes/process';
import { applyChange, getChangeRefusal } from '@/domain/processes/transitions';
import { RefusalError } from '@/domain/refusal';

import { runOnce, type CommandHandlers } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { prepareAssigneeMail } from './prepareAssigneeMail';
import { prepareChangeEffects } from './prepareChangeEffects';
import { prepareProcessCreation } from './prepareProcessCreation';
import { fetchReadableProcess } from './processAccess';
import { createEventMetadata } from './processTransaction';

export const processHandlers: CommandHandlers<typeof processCommands> = {
  createProcess: (context, { newProcess, batch, followUpDefectIds, deviceTime }) =>
    runOnce(context, async (transaction) => {
      const metadata = createEventMetadata(context, deviceTime);
      const process = { ...createProcess(newProcess, context.organization.id, metadata), followUpDefectIds };
      const processTransaction = { context, transaction, process };
      const writeProcess = await prepareProcessCreation(processTransaction);
      const notification = { type: 'assigned', processCount: batch.processCount } as const;
      const writeMail = await prepareAssigneeMail(processTransaction, notification, batch.id);
      writeProcess();
      writeMail();
      return null;
    }),

  changeProcess: (context, { processId, change, deviceTime }) =>
    runOnce(context, async (transaction) => {
      const processRef = context.database.getCollection('processes').doc(processId);
      const previous = await readRequiredRow(transaction, processRef);
      const refusal = getChangeRefusal(previous, change, context.caller);
      if (refusal)
        throw new RefusalError(
          refusal,
          `change.type (${change.type}) is invalid for processId (${processId})`,
        );

      const process = applyChange(previous, change, createEventMetadata(context, deviceTime));
      const effects = await prepareChangeEffects({ context, transaction, process }, change, previous);
      transaction.set(processRef, process);
      for (const writeEffect of effects) writeEffect();
      return null;
    }),

  async markProcessChanged(context, { processId }) {
    await fetchReadableProcess(context, processId);
    await context.database.getCollection('processes').doc(processId).set({}, { merge: true });
    return null;
  },
};
