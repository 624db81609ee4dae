import { randomUUID } from 'node:crypto';

import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { CommandOutput } from '@/domain/commands';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { admin } from './admin';
import { waitForMail } from './mailbox';
import { createTestDevice } from './testDevice';

export function createUniqueEmail(): string {
  return `lena@${randomUUID()}.example`;
}

/** Returns the link in the latest invitation or reset mail to `recipient`. */
export async function waitForPasswordLink(recipient: string): Promise<string> {
  const { text = '' } = await waitForMail(recipient, /Keyround/);
  const link = /^http\S+$/m.exec(text)?.[0];
  if (!link) throw new Error(`The mail to recipient (${recipient}) has no link`);
  return link;
}

export function submitPasswordForm(
  link: string,
  password = TEST_PASSWORD,
  confirmation = password,
): Promise<Response> {
  return fetch(link, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams({ password, confirmation }).toString(),
  });
}

/** Signs in on a new device. */
export async function fetchSession(email: string, password: string): Promise<CommandOutput<'getSession'>> {
  const device = createTestDevice();
  await device.authenticator.signInWithPassword(email, password);
  return device.commands.execute('getSession', {});
}

export async function fetchLinkDocument(userId: string): Promise<QueryDocumentSnapshot> {
  const { docs } = await admin.firestore.collection('passwordLinks').where('userId', '==', userId).get();
  if (!docs[0]) throw new Error(`userId (${userId}) has no password link`);
  return docs[0];
}

export async function fetchLinkLifetimeHours(userId: string): Promise<number> {
  const expiresAt = (await fetchLinkDocument(userId)).get('expiresAt') as Timestamp;
  return Math.round((expiresAt.toMillis() - Date.now()) / 3_600_000);
}
