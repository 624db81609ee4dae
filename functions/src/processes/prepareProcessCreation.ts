import { RefusalError } from '@/domain/refusal';

import { prepareProcessContext } from '../defects/processHooks';
import { validateSite } from '../properties/validateSite';
import type { PreparedWrites, ProcessTransaction } from './processTransaction';
import { readTemplate } from './readFormContent';
import { validateAssignee, validateContacts } from './validateReferences';

/** Validates the references of a new process, and prepares its document and its context. */
export async function prepareProcessCreation(
  processTransaction: ProcessTransaction,
): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const processRef = context.database.getCollection('processes').doc(process.id);
  if ((await transaction.get(processRef)).exists) {
    throw new RefusalError('already_exists', `processId (${process.id}) exists already`);
  }
  await Promise.all([
    readTemplate(processTransaction),
    validateSite(transaction, context.database, process),
    validateAssignee(processTransaction),
    validateContacts(processTransaction),
  ]);
  const writeContext = await prepareProcessContext(processTransaction);
  return () => {
    transaction.create(processRef, process);
    writeContext();
  };
}
