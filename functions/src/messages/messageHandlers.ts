import type { messageCommands } from '@/domain/commands/messageCommands';
import { MAX_EMAILS_PER_HOUR } from '@/domain/limits';
import type { ProcessEvent } from '@/domain/processes/events';
import { RefusalError } from '@/domain/refusal';

import { runOnce, type CommandContext, type CommandHandlers } from '../commands/commandContext';
import { consumeRateLimit } from '../database/rateLimit';
import { readRequiredRow } from '../database/readRows';
import { enqueueMail } from '../mail/mailOutbox';
import { createEventMetadata } from '../processes/processTransaction';

/** The From header names only the organization, so the text must name the author. */
function appendSignature(text: string, { caller, organization }: CommandContext): string {
  const signatureLines = [caller.name, organization.name, caller.email].join('\n');
  return `${text}\n\n-- \n${signatureLines}`;
}

export const messageHandlers: CommandHandlers<typeof messageCommands> = {
  sendContactEmail: (context, { processId, contactId, subject, text, deviceTime }) =>
    runOnce(context, async (transaction) => {
      const { caller, database, firestore } = context;
      const processRef = database.getCollection('processes').doc(processId);
      const process = await readRequiredRow(transaction, processRef);
      if (process.deleted) throw new RefusalError('closed', `processId (${processId}) is deleted`);
      const contact = await readRequiredRow(transaction, database.getCollection('contacts').doc(contactId));
      if (contact.deleted || !contact.email || !process.contactIds.includes(contactId)) {
        throw new RefusalError(
          'not_found',
          `processId (${processId}) has no contactId (${contactId}) with an e-mail address`,
        );
      }
      await consumeRateLimit(firestore, transaction, {
        subject: `mail:${caller.id}`,
        maxCountPerHour: MAX_EMAILS_PER_HOUR,
      });

      enqueueMail(context, transaction, context.opId, {
        to: { name: contact.name, address: contact.email },
        replyTo: { name: caller.name, address: caller.email },
        subject,
        text: appendSignature(text, context),
      });
      const event: ProcessEvent = {
        ...createEventMetadata(context, deviceTime),
        type: 'send_email',
        recipientNames: [contact.name],
        subject,
      };
      transaction.set(processRef, { ...process, history: [...process.history, event] });
      return null;
    }),
};
