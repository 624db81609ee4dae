import type { reportCommands } from '@/domain/commands/reportCommands';
import { RefusalError } from '@/domain/refusal';

import type { CommandHandlers } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { getManifestRef } from '../media/mediaStorage';
import type { ProcessTransaction } from '../processes/processTransaction';
import { composeReportMail } from './composeReportMail';
import { mailProcessContacts } from './mailProcessContacts';

/** Throws `RefusalError` unless the attachment is a stored PDF of the caller. */
async function readReportMediaKey(
  { context: { database, caller }, transaction, process }: ProcessTransaction,
  attachmentId: string,
): Promise<string> {
  const { kind, createdBy, remoteKey } = await readRequiredRow(
    transaction,
    database.getCollection('attachments', process.id).doc(attachmentId),
  );
  if (kind !== 'pdf' || createdBy !== caller.id) {
    throw new RefusalError(
      'forbidden',
      `attachmentId (${attachmentId}) is not a PDF of userId (${caller.id})`,
    );
  }
  await readRequiredRow(transaction, getManifestRef(database, remoteKey));
  return remoteKey;
}

export const reportHandlers: CommandHandlers<typeof reportCommands> = {
  sendReport: (context, { attachmentId, fileName, ...input }) =>
    mailProcessContacts(context, input, async (processTransaction) => {
      const mediaKey = await readReportMediaKey(processTransaction, attachmentId);
      return {
        mail: { ...(await composeReportMail(processTransaction)), attachments: [{ fileName, mediaKey }] },
        logEntry: { type: 'send_report' },
      };
    }),
};
