import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../dev/backend/addresses';
import { DEV_SERVER_CONFIG } from '../../dev/functions/serverConfig';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { deliverQueuedMail } from '../../functions/src/mail/createMailTrigger';
import { enqueueMail, type QueuedMail } from '../../functions/src/mail/mailOutbox';
import { admin } from '../support/admin';
import { waitForMail } from '../support/mailbox';

// The server configuration imports this ES module, which Jest cannot load.
jest.mock('openid-client', () => ({}));
jest.mock('firebase-functions/logger');

test('a committed mail is sent in the name of the organization, with user text as text', async () => {
  const seeded = await seedOrganization(admin);
  const { manager, worker } = seeded.users;
  const mail = {
    to: { name: worker.name, address: worker.email },
    subject: 'Keys\r\nX-Injected: 1',
    text: '<b>Keys</b>',
  };

  await admin.firestore.runTransaction(async (transaction) =>
    enqueueMail({ ...seeded, caller: manager }, transaction, 'mail', mail),
  );

  const receivedMail = await waitForMail(worker.email);
  expect(receivedMail).toMatchObject({
    from: { value: [{ name: 'Lindenhof Housing' }] },
    text: '<b>Keys</b>\n',
    html: false,
  });
  expect(receivedMail.headers.has('x-injected')).toBe(false);
});

describe('delivery', () => {
  let responseCodes: number[];
  let acceptedCount: number;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      const responseCode = responseCodes.shift();
      if (!responseCode) acceptedCount += 1;
      callback(responseCode ? Object.assign(new Error('Rejected'), { responseCode }) : null);
    },
  });

  beforeAll(() => new Promise<void>((resolve) => smtpServer.listen(0, LOOPBACK_HOST, resolve)));
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  beforeEach(() => {
    responseCodes = [];
    acceptedCount = 0;
  });

  /** Stores the mail outside an outbox, so that only the test delivers it. */
  async function queueMail(leaseExpiresAt = 0) {
    const mailRef = admin.firestore.collection('testOutbox').doc(randomUUID());
    const mail = { to: { name: 'Greta', address: 'greta@lindenhof.example' }, subject: 'Keys', text: 'Keys' };
    await mailRef.set({
      state: 'queued',
      senderName: 'Lindenhof',
      mail,
      leaseExpiresAt,
      createdAt: 0,
    } satisfies QueuedMail);
    const smtpUrl = `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`;
    return {
      deliverMail: () =>
        deliverQueuedMail({ ...admin, getConfig: () => ({ ...DEV_SERVER_CONFIG, smtpUrl }) }, 'org', mailRef),
      fetchQueuedMail: async () => (await mailRef.get()).data(),
    };
  }

  test('a repeated event sends no second mail', async () => {
    const { deliverMail } = await queueMail();

    await deliverMail();
    await deliverMail();

    expect(acceptedCount).toBe(1);
  });

  test('the content of a sent mail is removed', async () => {
    const { deliverMail, fetchQueuedMail } = await queueMail();

    await deliverMail();

    expect(await fetchQueuedMail()).toMatchObject({ state: 'sent', mail: null });
  });

  test('an event for a mail that another invocation is sending is retried later', async () => {
    const { deliverMail } = await queueMail(Date.now() + 600_000);

    await expect(deliverMail()).rejects.toThrow('is leased');
  });

  test('after a temporary rejection, the retry sends the mail', async () => {
    const { deliverMail } = await queueMail();
    responseCodes = [451];
    await expect(deliverMail()).rejects.toMatchObject({ responseCode: 451 });

    await deliverMail();

    expect(acceptedCount).toBe(1);
  });

  test('a permanent rejection is not retried', async () => {
    const { deliverMail, fetchQueuedMail } = await queueMail();
    responseCodes = [550];

    await deliverMail();

    expect(await fetchQueuedMail()).toMatchObject({ state: 'failed', mail: null });
  });
});
