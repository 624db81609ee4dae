import type { Language } from '@/domain/primitives';
import { getReportNumber } from '@/domain/reports/reportNumber';

import type { MailContent } from '../mail/mailOutbox';
import type { ProcessTransaction } from '../processes/processTransaction';
import { readTemplate } from '../processes/readFormContent';
import { readSiteAddress } from '../processes/readSiteAddress';

interface MailFields {
  title: string;
  address: string;
  reportNumber: string;
  /** The sender's name and organization, on two lines. */
  sender: string;
}

const COMPOSERS: Record<Language, (fields: MailFields) => MailContent> = {
  en: ({ title, address, reportNumber, sender }) => ({
    subject: `Report: ${title}, ${address}`,
    text: `Hello,\n\nThe report "${title}" for ${address} is attached as a PDF. Its number is ${reportNumber}.\n\nIf you have any questions, reply to this e-mail.\n\nKind regards\n${sender}`,
  }),
  de: ({ title, address, reportNumber, sender }) => ({
    subject: `Protokoll: ${title}, ${address}`,
    text: `Guten Tag,\n\nim Anhang erhalten Sie das Protokoll „${title}“ für ${address} als PDF. Es hat die Nummer ${reportNumber}.\n\nBei Fragen antworten Sie bitte auf diese E-Mail.\n\nMit freundlichen Grüßen\n${sender}`,
  }),
};

export async function composeReportMail(processTransaction: ProcessTransaction): Promise<MailContent> {
  const { caller, organization } = processTransaction.context;
  const [template, address] = await Promise.all([
    readTemplate(processTransaction),
    readSiteAddress(processTransaction),
  ]);
  return COMPOSERS[organization.language]({
    title: template.title,
    address,
    reportNumber: getReportNumber(processTransaction.process.id),
    sender: `${caller.name}\n${organization.name}`,
  });
}
