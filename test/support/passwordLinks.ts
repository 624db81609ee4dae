import { randomUUID } from 'node:crypto';

import { TEST_PASSWORD } from '../../dev/testLogins';
import { waitForMail } from './mailbox';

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
