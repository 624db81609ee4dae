import { formatAddress } from '@/domain/entities/property';
import type { Language } from '@/domain/primitives';
import { getReportNumber } from '@/domain/reports/reportNumber';

import { readRequiredRow } from '../database/readRows';
import type { Mail } from '../mail/mailOutbox';
import type { ProcessTransaction } from '../processes/processTransaction';
import { readTemplate } from '../processes/readFormContent';

type MailContent = Pick<Mail, 'subject' | 'text'>;

interface MailFields {
  title: string;
  site: string;
  reportNumber: string;
  /** The sender's name and organization, on two lines. */
  sender: string;
}

const COMPOSERS: Record<Language, (fields: MailFields) => MailContent> = {
  en: ({ title, site, reportNumber, sender }) => ({
    subject: `Report: ${title}, ${site}`,
    text: `Hello,\n\nThe report "${title}" for ${site} is attached as a PDF. Its number is ${reportNumber}.\n\nIf you have any questions, reply to this e-mail.\n\nKind regards\n${sender}`,
  }),
  de: ({ title, site, reportNumber, sender }) => ({
    subject: `Protokoll: ${title}, ${site}`,
    text: `Guten Tag,\n\nim Anhang erhalten Sie das Protokoll „${title}“ für ${site} als PDF. Es hat die Nummer ${reportNumber}.\n\nBei Fragen antworten Sie bitte auf diese E-Mail.\n\nMit freundlichen Grüßen\n${sender}`,
  }),
};

export async function composeReportMail(processTransaction: ProcessTransaction): Promise<MailContent> {
  const { context, transaction, process } = processTransaction;
  const { caller, database, organization } = context;
  const [template, property, unit] = await Promise.all([
    readTemplate(processTransaction),
    readRequiredRow(transaction, database.getCollection('properties').doc(process.propertyId)),
    process.unitId ? readRequiredRow(transaction, database.getCollection('units').doc(process.unitId)) : null,
  ]);
  return COMPOSERS[organization.language]({
    title: template.title,
    site: unit ? `${formatAddress(property)} (${unit.label})` : formatAddress(property),
    reportNumber: getReportNumber(process.id),
    sender: `${caller.name}\n${organization.name}`,
  });
}
