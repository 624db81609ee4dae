import type { ProcessEvent } from '@/domain/processes/events';
import { RefusalError } from '@/domain/refusal';

import { runOnce, type CommandContext } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { consumeMailLimit } from '../mail/consumeMailLimit';
import { enqueueMail, toMailAddress, type Mail, type MailAddress } from '../mail/mailOutbox';
import { assertProcessReadable } from '../processes/processAccess';
import { createEventMetadata, type ProcessTransaction } from '../processes/processTransaction';

export interface ContactMail {
  mail: Omit<Mail, 'to' | 'replyTo'>;
  logEntry: { type: 'send_report' } | { type: 'send_email'; subject: string };
}

/** The address comes from the stored contact, so a client cannot choose an arbitrary recipient. */
async function readRecipient(
  { context, transaction, process }: ProcessTransaction,
  contactId: string,
): Promise<MailAddress> {
  const contact = (await transaction.get(context.database.getCollection('contacts').doc(contactId))).data();
  if (!process.contactIds.includes(contactId) || !contact?.email || contact.deleted) {
    throw new RefusalError(
      'recipient_unavailable',
      `contactId (${contactId}) is not a contact of processId (${process.id}) with an e-mail address`,
    );
  }
  return { name: contact.name, address: contact.email };
}

/** Sends one mail to each contact, with replies going to the caller, and records it in the process's history. */
export function mailProcessContacts(
  context: CommandContext,
  { processId, contactIds, deviceTime }: { processId: string; contactIds: string[]; deviceTime: number },
  composeMail: (processTransaction: ProcessTransaction) => Promise<ContactMail>,
): Promise<null> {
  const { database, caller, opId } = context;
  return runOnce(context, async (transaction) => {
    const processRef = database.getCollection('processes').doc(processId);
    const process = await readRequiredRow(transaction, processRef);
    assertProcessReadable(process, caller);
    if (process.deleted) throw new RefusalError('closed', `processId (${processId}) is deleted`);

    const processTransaction = { context, transaction, process };
    const recipients = await Promise.all(
      [...new Set(contactIds)].map((contactId) => readRecipient(processTransaction, contactId)),
    );
    const { mail, logEntry } = await composeMail(processTransaction);
    await consumeMailLimit(context, transaction, recipients.length);

    const replyTo = toMailAddress(caller);
    for (const [recipientIndex, to] of recipients.entries()) {
      enqueueMail(context, transaction, `${opId}_${recipientIndex}`, { ...mail, to, replyTo });
    }
    const event: ProcessEvent = {
      ...createEventMetadata(context, deviceTime),
      ...logEntry,
      recipientNames: recipients.map(({ name }) => name),
    };
    transaction.set(processRef, { ...process, history: [...process.history, event] });
    return null;
  });
}
