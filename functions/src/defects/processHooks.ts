import { NO_WRITES, type PreparedWrites, type ProcessTransaction } from '../processes/processTransaction';
import type { FormContent } from '../processes/readFormContent';

type FormHook = (processTransaction: ProcessTransaction, content: FormContent) => Promise<PreparedWrites>;

export const prepareProcessContext: (
  processTransaction: ProcessTransaction,
) => Promise<PreparedWrites> = () => Promise.resolve(NO_WRITES);
export const prepareDangerMail: FormHook = () => Promise.resolve(NO_WRITES);
export const prepareApprovalRecords: FormHook = () => Promise.resolve(NO_WRITES);
