import { applyApproval, type SubmittedForm } from '@/domain/defects/defectRecords';

import { NO_WRITES, type PreparedWrites, type ProcessTransaction } from '../processes/processTransaction';
import { createProcessContext, extractBoundedCondition, prepareContextRefresh } from './processContexts';
import {
  getConditionRef,
  readOpenDefects,
  readPreviousProcess,
  readSiteHistory,
  type HistoryTransaction,
} from './siteHistory';

/** Prepares the context of a new process, unless its site has no open defect and no previous condition. */
export async function prepareProcessContext(processTransaction: ProcessTransaction): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const { defects, condition } = await readSiteHistory(processTransaction);
  const row = createProcessContext(process, defects, condition);
  if (row.deleted) return NO_WRITES;
  return () => transaction.set(context.database.getCollection('context', process.id).doc(row.id), row);
}

/** Stores the defects, fixes and condition of an approved process, and refreshes the contexts at its site. */
export async function prepareApprovalRecords(
  processTransaction: HistoryTransaction,
  content: SubmittedForm,
): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const [openDefects, previousProcess] = await Promise.all([
    readOpenDefects(processTransaction, process),
    readPreviousProcess(processTransaction),
  ]);
  const defects = applyApproval(openDefects, process, content);
  const submittedAt = process.submittedAt ?? process.updatedAt;
  const condition = extractBoundedCondition(content, submittedAt);
  const isLatest = submittedAt >= (previousProcess?.submittedAt ?? 0);
  const writeContexts = await prepareContextRefresh(processTransaction, {
    site: process,
    defects,
    latest: isLatest ? { templateId: process.templateId, condition } : undefined,
  });
  return () => {
    for (const defect of defects.filter((candidate) => !openDefects.includes(candidate)))
      transaction.set(context.database.getCollection('defects').doc(defect.id), defect);
    if (condition) transaction.set(getConditionRef(processTransaction, process.id), { condition });
    writeContexts();
  };
}

/** Removes the condition of a deleted process from the contexts at its site. Its defect records remain. */
export async function prepareConditionRemoval(
  processTransaction: ProcessTransaction,
): Promise<PreparedWrites> {
  const { process } = processTransaction;
  if (process.status !== 'approved') return NO_WRITES;
  const { defects, condition } = await readSiteHistory(processTransaction);
  return prepareContextRefresh(processTransaction, {
    site: process,
    defects,
    latest: { templateId: process.templateId, condition },
  });
}
