import type { Language } from '@/domain/primitives';

import { readRequiredRow } from '../database/readRows';
import { enqueueMail, getMailRef, toMailAddress, type MailContent } from '../mail/mailOutbox';
import { NO_WRITES, type PreparedWrites, type ProcessTransaction } from './processTransaction';
import { readTemplate } from './readFormContent';
import { readSiteAddress } from './readSiteAddress';

export type AssigneeNotification =
  { type: 'assigned'; processCount: number } | { type: 'returned'; comment: string };

interface MailFields {
  actorName: string;
  title: string;
  address: string;
  dueDate: string;
}

type MailComposer = (notification: AssigneeNotification, fields: MailFields) => MailContent;

const COMPOSERS: Record<Language, MailComposer> = {
  en(notification, { actorName, title, address, dueDate }) {
    if (notification.type === 'returned') {
      return {
        subject: `Returned: ${title}, ${address}`,
        text: `${actorName} returned "${title}" at ${address} with this comment:\n\n${notification.comment}\n\nOpen Keyround to correct and resubmit it.`,
      };
    }
    const site = notification.processCount === 1 ? address : `${notification.processCount} properties`;
    return {
      subject: `New task: ${title}, ${site}`,
      text: `${actorName} assigned you "${title}" at ${site}. It is due on ${dueDate}.\n\nOpen Keyround while you have signal, so that the form is ready on site.`,
    };
  },
  de(notification, { actorName, title, address, dueDate }) {
    if (notification.type === 'returned') {
      return {
        subject: `Zurückgegeben: ${title}, ${address}`,
        text: `${actorName} hat „${title}“ (${address}) mit diesem Kommentar zurückgegeben:\n\n${notification.comment}\n\nÖffnen Sie Keyround, um den Vorgang zu korrigieren und erneut einzureichen.`,
      };
    }
    const site = notification.processCount === 1 ? address : `${notification.processCount} Objekte`;
    return {
      subject: `Neue Aufgabe: ${title}, ${site}`,
      text: `${actorName} hat Ihnen „${title}“ (${site}) zugewiesen. Fällig am ${dueDate}.\n\nÖffnen Sie Keyround, solange Sie Empfang haben, damit das Formular vor Ort bereitsteht.`,
    };
  },
};

/** Notifies the assignee, unless they made the change. Processes that share a `mailId` cause one e-mail. */
export async function prepareAssigneeMail(
  processTransaction: ProcessTransaction,
  notification: AssigneeNotification,
  mailId: string,
): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const { caller, database, organization } = context;
  if (!process.assigneeId || process.assigneeId === caller.id) return NO_WRITES;
  const [assignee, address, template, queuedMail] = await Promise.all([
    readRequiredRow(transaction, database.getCollection('users').doc(process.assigneeId)),
    readSiteAddress(processTransaction),
    readTemplate(processTransaction),
    transaction.get(getMailRef(context, mailId)),
  ]);
  if (queuedMail.exists || !assignee.active) return NO_WRITES;

  const dateFormat = new Intl.DateTimeFormat(organization.language, { dateStyle: 'full', timeZone: 'UTC' });
  const content = COMPOSERS[organization.language](notification, {
    actorName: caller.name,
    title: template.title,
    address,
    dueDate: dateFormat.format(new Date(process.dueDate)),
  });
  return () =>
    enqueueMail(context, transaction, mailId, {
      to: toMailAddress(assignee),
      replyTo: toMailAddress(caller),
      ...content,
    });
}
