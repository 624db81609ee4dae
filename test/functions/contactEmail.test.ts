import { MAX_EMAILS_PER_HOUR } from '@/domain/limits';
import { sendContactEmail } from '@/features/messages/sendContactEmail';
import { changeProcess } from '@/redux/processThunks';
import { selectOps, selectPendingCount } from '@/redux/selectors/syncStatus';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedContact } from '../../dev/seed/seedRecords';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import { consumeMailQuota } from '../support/mailQuota';
import { fetchServerProcess, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

async function seedProcessWithContact(contactFields = {}, processFields = {}) {
  const seeded = await seedInspection();
  const contact = await seedContact(seeded, contactFields);
  await seedRows(seeded, 'processes', [{ ...seeded.process, contactIds: [contact.id], ...processFields }]);
  const manager = await createTestClient(seeded.users.manager);
  const processId = seeded.process.id;
  const email = { contactId: contact.id, subject: 'Schlüsselübergabe', text: 'Is <b>9:00</b> fine?' };
  const executeCommand = (fields = {}, client = manager) =>
    client.device.commands.execute('sendContactEmail', { ...email, processId, deviceTime: 1000, ...fields });
  return { seeded, contact, manager, processId, email, executeCommand };
}

test('the contact gets the text as plain text, signed by the manager', async () => {
  const { seeded, contact, executeCommand } = await seedProcessWithContact();

  await executeCommand();

  expect(await waitForMail(contact.email!)).toMatchObject({
    subject: 'Schlüsselübergabe',
    text: `Is <b>9:00</b> fine?\n\n-- \nMiriam Schuster\nLindenhof Housing\n${seeded.users.manager.email}\n`,
    html: false,
  });
});

test('replies go to the manager', async () => {
  const { seeded, contact, executeCommand } = await seedProcessWithContact();

  await executeCommand();

  expect((await waitForMail(contact.email!)).replyTo?.value).toEqual([
    { name: 'Miriam Schuster', address: seeded.users.manager.email },
  ]);
});

test('the history records the sender, the recipient and the subject', async () => {
  const { seeded, executeCommand } = await seedProcessWithContact();

  await executeCommand();

  expect((await fetchServerProcess(seeded))?.history.at(-1)).toMatchObject({
    type: 'send_email',
    actorId: seeded.users.manager.id,
    recipientNames: ['Greta Lindqvist'],
    subject: 'Schlüsselübergabe',
  });
});

test('line breaks in the subject and in the name of the contact add no header', async () => {
  const { contact, executeCommand } = await seedProcessWithContact({
    name: 'Greta\r\nCc: second@keyround.example',
  });

  await executeCommand({ subject: 'Keys\r\nX-Injected: 1' });

  const mail = await waitForMail(contact.email!);
  expect(mail.subject).toBe('Keys X-Injected: 1');
  expect(mail.headers.has('x-injected')).toBe(false);
  expect(mail.cc).toBeUndefined();
});

test('an e-mail is sent once although the response was lost', async () => {
  const { seeded, manager, processId, email } = await seedProcessWithContact();
  manager.dispatch(sendContactEmail(processId, email));
  manager.device.network.injectFault('sendContactEmail', 'lost_response');
  await manager.runCycle();

  await manager.session.sync.syncNow();

  expect(selectPendingCount(manager.state)).toBe(0);
  expect(await countQueuedMails(seeded)).toBe(1);
});

test('an e-mail waits until its recipient has been added to the process', async () => {
  const { seeded, manager, processId, email } = await seedProcessWithContact({}, { contactIds: [] });
  manager.dispatch(changeProcess(processId, { type: 'set_contacts', contactIds: [email.contactId] }));
  manager.dispatch(sendContactEmail(processId, email));
  manager.device.network.injectFault('changeProcess', 'lost_request');
  await manager.runCycle();
  expect(manager.device.network.requestNames).not.toContain('sendContactEmail');

  await manager.session.sync.syncNow();

  expect((await fetchServerProcess(seeded))?.history.at(-1)?.type).toBe('send_email');
});

describe('an e-mail above the hourly limit', () => {
  async function queueLimitedEmail() {
    const { seeded, manager, processId, email } = await seedProcessWithContact();
    await consumeMailQuota(seeded.users.manager, MAX_EMAILS_PER_HOUR);
    manager.dispatch(sendContactEmail(processId, email));
    return { seeded, manager, processId };
  }

  test('waits for Retry', async () => {
    const { manager } = await queueLimitedEmail();

    await manager.runCycle();

    expect(selectOps(manager.state)).toMatchObject([{ state: 'failed', lastError: 'rate_limited' }]);
  });

  test('blocks no status change', async () => {
    const { seeded, manager, processId } = await queueLimitedEmail();
    manager.dispatch(changeProcess(processId, { type: 'cancel', comment: '' }));

    await manager.runCycle();

    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'cancelled' });
  });
});

test('a worker cannot send an e-mail', async () => {
  const { seeded, executeCommand } = await seedProcessWithContact();
  const worker = await createTestClient(seeded.users.worker);

  await expect(executeCommand({}, worker)).rejects.toMatchObject({ code: 'forbidden' });
});

test.each([
  { condition: 'the contact has no address', contactFields: { email: null }, code: 'recipient_unavailable' },
  {
    condition: 'the contact is not on the process',
    processFields: { contactIds: [] },
    code: 'recipient_unavailable',
  },
  { condition: 'the process is deleted', processFields: { deleted: true }, code: 'closed' },
  { condition: 'the text is blank', input: { text: ' \n' }, code: 'invalid_input' },
  { condition: 'the subject has 201 characters', input: { subject: 'x'.repeat(201) }, code: 'invalid_input' },
])('an e-mail is refused if $condition', async ({ contactFields, processFields, input, code }) => {
  const { executeCommand } = await seedProcessWithContact(contactFields, processFields);

  await expect(executeCommand(input)).rejects.toMatchObject({ code });
});
