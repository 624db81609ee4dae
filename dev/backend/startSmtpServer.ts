import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from './addresses';
import { MAIL_DIRECTORY } from './paths';

async function saveMail(stream: Readable, recipient: string): Promise<void> {
  const filePath = path.join(
    MAIL_DIRECTORY,
    `${encodeURIComponent(recipient)}_${Date.now()}_${randomUUID()}`,
  );
  await writeFile(`${filePath}.partial`, stream);
  // The transfer encoding breaks long links in the raw message.
  const { text = '' } = await simpleParser(await readFile(`${filePath}.partial`));
  await writeFile(`${filePath}.txt`, text);
  await rename(`${filePath}.partial`, `${filePath}.eml`);
}

/** Accepts every mail and saves it in MAIL_DIRECTORY as `<recipient>_<time>_<id>.eml` and `.txt`. It relays nothing. */
export async function startSmtpServer(): Promise<void> {
  await rm(MAIL_DIRECTORY, { recursive: true, force: true });
  await mkdir(MAIL_DIRECTORY, { recursive: true });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      saveMail(stream, session.envelope.rcptTo[0]?.address ?? '').then(() => callback(), callback);
    },
  });
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
}
