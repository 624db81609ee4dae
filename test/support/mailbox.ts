import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { simpleParser, type ParsedMail } from 'mailparser';

import { MAIL_DIRECTORY } from '../../dev/backend/paths';
import type { SeededOrganization } from '../../dev/seed/seedOrganization';
import { MAIL_OUTBOX } from '../../functions/src/mail/mailOutbox';
import { waitUntil } from './waitUntil';

/** Returns what the local SMTP server has received for `recipient`, oldest first. */
async function readMails(recipient: string): Promise<ParsedMail[]> {
  const fileNames = (await readdir(MAIL_DIRECTORY)).filter(
    (name) => name.startsWith(`${encodeURIComponent(recipient)}_`) && name.endsWith('.eml'),
  );
  return Promise.all(
    fileNames.sort().map(async (name) => simpleParser(await readFile(path.join(MAIL_DIRECTORY, name)))),
  );
}

export function waitForMail(recipient: string, subjectPattern = /./): Promise<ParsedMail> {
  return waitUntil(async () =>
    (await readMails(recipient)).findLast(({ subject = '' }) => subjectPattern.test(subject)),
  );
}

/** Counts the mails in the outbox of the organization, whether or not they are sent yet. */
export async function countQueuedMails({ database }: SeededOrganization): Promise<number> {
  return (await database.getPrivateCollection(MAIL_OUTBOX).get()).size;
}
