import { readRequiredRow } from '../database/readRows';
import { assertUserActive } from '../users/assertUserActive';
import type { ProcessTransaction } from './processTransaction';

export async function validateAssignee({ context, transaction, process }: ProcessTransaction): Promise<void> {
  if (!process.assigneeId) return;
  const assignee = await readRequiredRow(
    transaction,
    context.database.getCollection('users').doc(process.assigneeId),
  );
  assertUserActive(assignee);
}

export async function validateContacts({ context, transaction, process }: ProcessTransaction): Promise<void> {
  const contacts = context.database.getCollection('contacts');
  await Promise.all(
    process.contactIds.map((contactId) => readRequiredRow(transaction, contacts.doc(contactId))),
  );
}
