import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Defect } from '@/domain/entities/defect';
import type { PreviousCondition } from '@/domain/previousCondition/previousCondition';
import type { Process } from '@/domain/processes/process';

import type { CommandContext } from '../commands/commandContext';
import { readRows } from '../database/readRows';

export interface CommandTransaction {
  context: Pick<CommandContext, 'database'>;
  transaction: Transaction;
}

export interface HistoryTransaction extends CommandTransaction {
  process: Process;
}

/** A unit, or the common parts of a property if `unitId` is null. */
export type SiteReference = Pick<Process, 'propertyId' | 'unitId'>;

export function readOpenDefects(
  { context, transaction }: CommandTransaction,
  { propertyId, unitId }: SiteReference,
): Promise<Defect[]> {
  return readRows(
    transaction,
    context.database
      .getCollection('defects')
      .where('propertyId', '==', propertyId)
      .where('unitId', '==', unitId)
      .where('status', '==', 'open'),
  );
}

/** Among the other approved processes of the same template and site, returns the one submitted last. */
export async function readPreviousProcess({
  context,
  transaction,
  process,
}: HistoryTransaction): Promise<Process | undefined> {
  const processes = await readRows(
    transaction,
    context.database
      .getCollection('processes')
      .where('propertyId', '==', process.propertyId)
      .where('unitId', '==', process.unitId)
      .where('templateId', '==', process.templateId)
      .where('status', '==', 'approved')
      .where('deleted', '==', false)
      .orderBy('submittedAt', 'desc')
      // The transaction that deletes `process` still finds it.
      .limit(process.deleted ? 2 : 1),
  );
  return processes.find(({ id }) => id !== process.id);
}

/** Written on approval, so that a new process reads one document instead of every earlier answer. */
export function getConditionRef({ context }: CommandTransaction, processId: string): DocumentReference {
  return context.database.getPrivateCollection('approvedConditions').doc(processId);
}

async function readPreviousCondition(
  historyTransaction: HistoryTransaction,
): Promise<PreviousCondition | null> {
  const previousProcess = await readPreviousProcess(historyTransaction);
  if (!previousProcess) return null;
  const document = await historyTransaction.transaction.get(
    getConditionRef(historyTransaction, previousProcess.id),
  );
  return document.exists ? (document.get('condition') as PreviousCondition) : null;
}

export async function readSiteHistory(
  historyTransaction: HistoryTransaction,
): Promise<{ defects: Defect[]; condition: PreviousCondition | null }> {
  const [defects, condition] = await Promise.all([
    readOpenDefects(historyTransaction, historyTransaction.process),
    readPreviousCondition(historyTransaction),
  ]);
  return { defects, condition };
}
