import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/commandContext';

export const MAIL_OUTBOX = 'mailOutbox';

export interface MailAddress {
  name: string;
  address: string;
}

/** Plain text only, so that user text is never interpreted as markup. */
export interface Mail {
  to: MailAddress;
  replyTo?: MailAddress;
  subject: string;
  text: string;
  attachments?: { fileName: string; mediaKey: string }[];
}

export type MailContent = Pick<Mail, 'subject' | 'text'>;

export interface QueuedMail {
  state: 'queued' | 'sent' | 'failed';
  senderName: string;
  /** Null once sent or failed, because it can contain a link that sets a password. */
  mail: Mail | null;
  /** While this is in the future, one invocation of the trigger is sending the mail. */
  leaseExpiresAt: number;
  createdAt: number;
}

type MailContext = Pick<CommandContext, 'database' | 'organization' | 'caller'>;

export function toMailAddress({ name, email }: { name: string; email: string }): MailAddress {
  return { name, address: email };
}

export function getMailRef({ database, caller }: MailContext, mailId: string): DocumentReference {
  return database.getPrivateCollection(MAIL_OUTBOX).doc(`${caller.id}_${mailId}`);
}

/** The mail is sent if and only if `transaction` commits. `mailId` must be unique per caller. */
export function enqueueMail(
  context: MailContext,
  transaction: Transaction,
  mailId: string,
  mail: Mail,
): void {
  const queuedMail: QueuedMail = {
    state: 'queued',
    senderName: context.organization.name,
    mail,
    leaseExpiresAt: 0,
    createdAt: Date.now(),
  };
  transaction.create(getMailRef(context, mailId), queuedMail);
}
