import { isReportedFixed } from '@/domain/defects/defectChecks';
import {
  createDefectRecords,
  includesDescription,
  isSameChecklistItem,
} from '@/domain/defects/defectRecords';
import type { Defect } from '@/domain/entities/defect';
import type { Language } from '@/domain/primitives';

import { readRows } from '../database/readRows';
import { enqueueMail, toMailAddress, type MailContent } from '../mail/mailOutbox';
import { NO_WRITES, type PreparedWrites, type ProcessTransaction } from '../processes/processTransaction';
import type { FormContent } from '../processes/readFormContent';
import { readSiteAddress } from '../processes/readSiteAddress';
import { readOpenDefects } from './siteHistory';

/** Keeps the queued mail within the 1 MiB of a document. */
const MAX_DEFECT_LIST_LENGTH = 50_000;

interface MailFields {
  actorName: string;
  title: string;
  address: string;
  defectList: string;
}

const COMPOSERS: Record<Language, (fields: MailFields) => MailContent> = {
  en: ({ actorName, title, address, defectList }) => ({
    subject: `Danger reported: ${address}`,
    text: `${actorName} reported a danger in "${title}" at ${address}:\n\n${defectList}\n\nOpen Keyround to see the details and review the report.`,
  }),
  de: ({ actorName, title, address, defectList }) => ({
    subject: `Gefahr gemeldet: ${address}`,
    text: `${actorName} hat in „${title}“ (${address}) eine Gefahr gemeldet:\n\n${defectList}\n\nÖffnen Sie Keyround, um die Einzelheiten zu sehen und den Vorgang zu prüfen.`,
  }),
};

function formatDefect({ location, description }: Defect): string {
  return `- ${[location, description].filter(Boolean).join(': ')}`;
}

/** Notifies each active manager and admin of the dangers that no defect record or earlier submission has. */
export async function prepareDangerMail(
  processTransaction: ProcessTransaction,
  content: FormContent,
): Promise<PreparedWrites> {
  const { context, transaction, process } = processTransaction;
  const { caller, database, organization, opId } = context;
  const dangers = createDefectRecords(process, content).filter(({ severity }) => severity === 'danger');
  if (dangers.length === 0) return NO_WRITES;

  const notificationRef = database.getPrivateCollection('dangerNotifications').doc(process.id);
  const [notification, openDefects, managers, address] = await Promise.all([
    transaction.get(notificationRef),
    readOpenDefects(processTransaction, process),
    readRows(transaction, database.getCollection('users').where('role', 'in', ['manager', 'admin'])),
    readSiteAddress(processTransaction),
  ]);
  const notifiedIds = (notification.get('defectIds') ?? []) as string[];
  const recordedDangers = openDefects.filter(
    ({ id, severity }) => severity === 'danger' && !isReportedFixed(content.values, id),
  );
  const isRecorded = (danger: Defect): boolean =>
    recordedDangers.some(
      (recorded) => isSameChecklistItem(recorded, danger) && includesDescription(recorded, danger),
    );
  const newDangers = dangers.filter((danger) => !notifiedIds.includes(danger.id) && !isRecorded(danger));
  if (newDangers.length === 0) return NO_WRITES;

  const mailContent = COMPOSERS[organization.language]({
    actorName: caller.name,
    title: content.template.title,
    address,
    defectList: newDangers.map(formatDefect).join('\n').slice(0, MAX_DEFECT_LIST_LENGTH),
  });
  return () => {
    transaction.set(notificationRef, { defectIds: [...notifiedIds, ...newDangers.map(({ id }) => id)] });
    for (const manager of managers.filter(({ active }) => active)) {
      enqueueMail(context, transaction, `${opId}_${manager.id}`, {
        to: toMailAddress(manager),
        replyTo: toMailAddress(caller),
        ...mailContent,
      });
    }
  };
}
