import type { defectCommands } from '@/domain/commands/defectCommands';
import { getFixFields } from '@/domain/entities/defect';

import { runOnce, type CommandHandlers } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { prepareContextRefresh } from './processContexts';
import { readOpenDefects } from './siteHistory';

export const defectHandlers: CommandHandlers<typeof defectCommands> = {
  setDefectStatus: (context, { defectId, status, changedAt }) =>
    runOnce(context, async (transaction) => {
      const defectRef = context.database.getCollection('defects').doc(defectId);
      const previous = await readRequiredRow(transaction, defectRef);
      if (previous.status === status) return null;

      const fixedAt = Math.max(previous.reportedAt, Math.min(changedAt, Date.now()));
      const fix = status === 'fixed' ? { userId: context.caller.id, fixedAt, processId: null } : null;
      const defect = { ...previous, ...getFixFields(fix) };
      const openDefects = await readOpenDefects({ context, transaction }, defect);
      const writeContexts = await prepareContextRefresh(
        { context, transaction },
        { site: defect, defects: [...openDefects.filter(({ id }) => id !== defectId), defect] },
      );
      transaction.set(defectRef, defect);
      writeContexts();
      return null;
    }),
};
