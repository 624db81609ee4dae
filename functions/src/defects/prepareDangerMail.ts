import { isReportedFixed } from '@/domain/defects/defectChecks';
import {
  createDefectRecords,
  includesDescription,
  isSameChecklistItem,
} from '@/domain/defects/defectRecords';
import type { Defect } from '@/domain/entities/defect';
import { formatAddress } from '@/domain/entities/property';
import type { Language } from '@/domain/primitives';

import { readRequiredRow, readRows } from '../database/readRows';
import { enqueueMail } from '../mail/mailOutbox';
import { NO_WRITES, type PreparedWrites, type ProcessTransaction } from '../processes/processTransaction';
import type { FormContent } from '../processes/readFormContent';
import { readOpenDefects } from './siteHistory';

/** Keeps the queued mail within the 1 MiB of a document. */
const MAX_DEFECT_LIST_LENGTH = 50_000;

interface MailFields {
  actorName: string;
  title: string;
  address: string;
  defectList: string;
}

const COMPOSERS: Record<Language, (fields: MailFields) => { subject: string; text: string }> = {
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

async function readAddress({ context, transaction, process }: ProcessTransaction): Promise<string> {
  const { getCollection } = context.database;
  const property = await readRequiredRow(transaction, getCollection('properties').doc(process.propertyId));
  if (!process.unitId) return formatAddress(property);
  const unit = await readRequiredRow(transaction, getCollection('units').doc(process.unitId));
  return `${formatAddress(property)}, ${unit.label}`;
}

/** Tells each active manager and admin of the dangers that are neither on record nor in an earlier submission. */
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
    readAddress(processTransaction),
  ]);
  const notifiedIds = (notification.get('defectIds') ?? []) as string[];
  const recordedDangers = openDefects.filter(
    ({ id, severity }) => severity === 'danger' && !isReportedFixed(content.values, id),
  );
  const isOnRecord = (danger: Defect): boolean =>
    recordedDangers.some(
      (recorded) => isSameChecklistItem(recorded, danger) && includesDescription(recorded, danger),
    );
  const newDangers = dangers.filter((danger) => !notifiedIds.includes(danger.id) && !isOnRecord(danger));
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
        to: { name: manager.name, address: manager.email },
        replyTo: { name: caller.name, address: caller.email },
        ...mailContent,
      });
    }
  };
}
