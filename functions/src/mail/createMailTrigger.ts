import type { DocumentReference } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { error as logError } from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';
import { readMedia } from '../media/mediaStorage';
import { MAIL_OUTBOX, type Mail, type QueuedMail } from './mailOutbox';

/** Longer than the function's timeout. */
const LEASE_MS = 120_000;

/** Firestore can deliver an event twice, so an invocation takes a lease before it sends. */
function acquireLease(mailRef: DocumentReference): Promise<QueuedMail | null> {
  return mailRef.firestore.runTransaction(async (transaction) => {
    const queuedMail = (await transaction.get(mailRef)).data() as QueuedMail | undefined;
    if (queuedMail?.state !== 'queued') return null;
    if (queuedMail.leaseExpiresAt > Date.now()) throw new Error(`Mail at path (${mailRef.path}) is leased`);
    transaction.update(mailRef, { leaseExpiresAt: Date.now() + LEASE_MS });
    return queuedMail;
  });
}

async function sendMail(
  { firestore, getConfig }: Dependencies,
  orgId: string,
  senderName: string,
  mail: Mail,
): Promise<void> {
  const { smtpUrl, mailFromAddress } = getConfig();
  const database = openOrganizationDatabase(firestore, orgId);
  const attachments = await Promise.all(
    (mail.attachments ?? []).map(async ({ fileName, mediaKey }) => {
      const content = await readMedia(database, mediaKey);
      if (!content) throw new Error(`mediaKey (${mediaKey}) is not stored`);
      return { filename: fileName, content };
    }),
  );
  await createTransport(smtpUrl).sendMail({
    ...mail,
    from: { name: senderName, address: mailFromAddress },
    attachments,
  });
}

/** An SMTP 5xx reply is permanent, except `EAUTH`, which a corrected configuration resolves. */
function isPermanentRejection(error: unknown): boolean {
  const { code, responseCode = 0 } = error as { code?: string; responseCode?: number };
  return responseCode >= 500 && code !== 'EAUTH';
}

/** Rejects if a later attempt can succeed. */
export async function deliverQueuedMail(
  dependencies: Dependencies,
  orgId: string,
  mailRef: DocumentReference,
): Promise<void> {
  const queuedMail = await acquireLease(mailRef);
  if (!queuedMail?.mail) return;
  try {
    await sendMail(dependencies, orgId, queuedMail.senderName, queuedMail.mail);
  } catch (error) {
    if (!isPermanentRejection(error)) {
      await mailRef.update({ leaseExpiresAt: 0 });
      throw error;
    }
    await mailRef.update({ state: 'failed', mail: null });
    logError(`The SMTP server rejected the mail at path (${mailRef.path})`, error);
    return;
  }
  await mailRef.update({ state: 'sent', mail: null });
}

/** Sends each mail of the outbox. A thrown error makes the platform retry with backoff for up to 24 hours. */
export function createMailTrigger(dependencies: Dependencies): unknown {
  return onDocumentCreated(
    // Each invocation holds its attachments in memory.
    {
      document: `organizations/{orgId}/${MAIL_OUTBOX}/{mailId}`,
      retry: true,
      memory: '1GiB',
      concurrency: 8,
    },
    ({ params, document }) =>
      deliverQueuedMail(dependencies, params.orgId, dependencies.firestore.doc(document)),
  );
}
