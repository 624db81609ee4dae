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

export { prepareDangerMail } from './prepareDangerMail';

/** Gives a new process the open defects and the previous condition of its site, if there are any. */
export async function prepareProcessContext(processTransaction: ProcessTransaction): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const { defects, condition } = await readSiteHistory(processTransaction);
  const row = createProcessContext(process, defects, condition);
  if (row.deleted) return NO_WRITES;
  return () => transaction.set(context.database.getCollection('context', process.id).doc(row.id), row);
}

/** Records the defects, fixes and condition of an approved process, and passes them to the unstarted ones. */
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

/** Withdraws the condition of a deleted process from the unstarted ones. Its defects stay on record. */
export async function prepareConditionWithdrawal(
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
