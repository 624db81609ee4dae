import { RefusalError } from '@/domain/refusal';

import { readRequiredRow } from '../database/readRows';
import { prepareProcessContext } from '../defects/processHooks';
import { validateSite } from '../properties/validateSite';
import type { PreparedWrites, ProcessTransaction } from './processTransaction';
import { readTemplate } from './readFormContent';

export async function validateAssignee({ context, transaction, process }: ProcessTransaction): Promise<void> {
  if (!process.assigneeId) return;
  const assignee = await readRequiredRow(
    transaction,
    context.database.getCollection('users').doc(process.assigneeId),
  );
  if (!assignee.active)
    throw new RefusalError('assignee_inactive', `assigneeId (${assignee.id}) is not active`);
}

export async function validateContacts({ context, transaction, process }: ProcessTransaction): Promise<void> {
  const contacts = context.database.getCollection('contacts');
  await Promise.all(
    process.contactIds.map((contactId) => readRequiredRow(transaction, contacts.doc(contactId))),
  );
}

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
