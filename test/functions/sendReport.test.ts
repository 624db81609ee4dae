import { sendReport } from '@/features/reports/reportThunks';
import { changeProcess, submitProcess } from '@/redux/processThunks';
import { selectProcess } from '@/redux/selectors/processes';
import { selectOps } from '@/redux/selectors/syncStatus';

import { seedAttachment } from '../../dev/seed/seedProcess';
import { seedContact } from '../../dev/seed/seedRecords';
import { NO_GPS_FIX } from '../support/clientActions';
import { createCommandClient, sendChange } from '../support/commandClient';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import { consumeMailQuota } from '../support/mailQuota';
import { writeTemporaryFile } from '../support/sampleFiles';
import { fetchServerProcess, OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { seedProcessContacts } from '../support/seedProcessContacts';
import { createTestClient } from '../support/testClient';

const PDF_CONTENT = '%PDF-1.7 report';

let seeded;
let contacts;
let report;

beforeEach(async () => {
  seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  contacts = await seedProcessContacts(seeded);
  report = {
    processId: seeded.process.id,
    uri: writeTemporaryFile('print.pdf', PDF_CONTENT),
    title: 'Inspection · Mühlenstraße 4',
  };
});

function listSendEvents({ history }) {
  return history.filter(({ type }) => type === 'send_report');
}

describe('from the app', () => {
  test('each recipient gets their own mail with the PDF, and replies go to the sender', async () => {
    const worker = await createTestClient(seeded.users.worker);

    await worker.dispatch(sendReport(report, [contacts.tenant, contacts.owner]));
    await worker.runCycle();

    for (const { name, email } of [contacts.tenant, contacts.owner]) {
      const mail = await waitForMail(email);
      expect(mail).toMatchObject({
        subject: 'Report: Stairwell inspection, Mühlenstraße 4, 13187 Berlin',
        to: { value: [{ name, address: email }] },
        replyTo: { value: [{ address: seeded.users.worker.email }] },
        attachments: [{ filename: 'Inspection-Mühlenstraße-4.pdf', contentType: 'application/pdf' }],
      });
      expect(mail.attachments[0].content.toString()).toBe(PDF_CONTENT);
    }
  });

  test('a report queued offline is in the history as unsent, and is sent after a restart', async () => {
    const worker = await createTestClient(seeded.users.worker);
    worker.device.network.setConnected(false);
    await worker.dispatch(sendReport(report, [contacts.tenant]));
    await worker.restart();
    expect(listSendEvents(selectProcess(worker.state, report.processId))).toMatchObject([
      { recipientNames: ['Greta Lindqvist'], serverTime: null },
    ]);

    worker.device.network.setConnected(true);
    await worker.runCycle();

    expect(listSendEvents(selectProcess(worker.state, report.processId))).toMatchObject([
      { recipientNames: ['Greta Lindqvist'], serverTime: expect.any(Number) },
    ]);
  });

  test('a retry after a lost response sends no second mail', async () => {
    const worker = await createTestClient(seeded.users.worker);
    worker.device.network.injectFault('sendReport', 'lost_response');
    await worker.dispatch(sendReport(report, [contacts.tenant]));

    await worker.runCycle();
    await worker.session.sync.syncNow();

    expect(worker.device.network.requestNames.filter((name) => name === 'sendReport')).toHaveLength(2);
    expect(await countQueuedMails(seeded)).toBe(1);
    expect(listSendEvents(await fetchServerProcess(seeded))).toHaveLength(1);
    expect(selectOps(worker.state)).toEqual([]);
  });

  test('the mail waits for the upload of its PDF', async () => {
    const worker = await createTestClient(seeded.users.worker);
    worker.device.network.injectFault('upload', 'lost_request');
    await worker.dispatch(sendReport(report, [contacts.tenant]));
    await worker.runCycle();
    expect(worker.device.network.requestNames).not.toContain('sendReport');

    await worker.session.sync.syncNow();

    expect(await countQueuedMails(seeded)).toBe(1);
  });

  test('the mail waits for the change that adds its recipient to the process', async () => {
    const newContact = await seedContact(seeded);
    const manager = await createTestClient(seeded.users.manager);
    manager.device.network.injectFault('changeProcess', 'lost_request');
    manager.dispatch(changeProcess(report.processId, { type: 'set_contacts', contactIds: [newContact.id] }));
    await manager.dispatch(sendReport(report, [newContact]));
    await manager.runCycle();
    expect(manager.device.network.requestNames).not.toContain('sendReport');

    await manager.session.sync.syncNow();

    expect(await countQueuedMails(seeded)).toBe(1);
  });

  test('a refused mail does not block a later Submit', async () => {
    const worker = await createTestClient(seeded.users.worker);
    await sendChange(seeded.users.manager, report.processId, { type: 'set_contacts', contactIds: [] });
    await worker.dispatch(sendReport(report, [contacts.tenant]));
    worker.dispatch(submitProcess(report.processId, NO_GPS_FIX));

    await worker.runCycle();

    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'submitted' });
    expect(selectOps(worker.state)).toMatchObject([{ state: 'failed', lastError: 'recipient_unavailable' }]);
  });
});

describe('the command', () => {
  async function executeSendReport(user, inputFields = {}, attachmentFields = {}) {
    const attachment = await seedAttachment(seeded, seeded.process, Buffer.from(PDF_CONTENT), {
      kind: 'pdf',
      createdBy: user.id,
      ...attachmentFields,
    });
    return (await createCommandClient(user)).execute('sendReport', {
      processId: seeded.process.id,
      attachmentId: attachment.id,
      fileName: 'report.pdf',
      contactIds: [contacts.tenant.id],
      deviceTime: Date.now(),
      ...inputFields,
    });
  }

  async function expectRefusal(request, code) {
    await expect(request).rejects.toMatchObject({ code });
    expect(await countQueuedMails(seeded)).toBe(0);
  }

  test('writes in the language of the organization', async () => {
    await seeded.database.organizationRef.set({ ...seeded.organization, language: 'de' });

    await executeSendReport(seeded.users.manager);

    expect((await waitForMail(contacts.tenant.email)).text).toContain(
      'Mit freundlichen Grüßen\nMiriam Schuster',
    );
  });

  test('sends one mail to a contact that is named twice', async () => {
    await executeSendReport(seeded.users.worker, { contactIds: [contacts.tenant.id, contacts.tenant.id] });

    expect(await countQueuedMails(seeded)).toBe(1);
  });

  test('refuses a worker who is not the assignee', async () => {
    await expectRefusal(executeSendReport(seeded.users.secondWorker), 'reassigned');
  });

  test('refuses all recipients if one is not a contact of the process', async () => {
    const contactIds = [contacts.tenant.id, (await seedContact(seeded)).id];

    await expectRefusal(executeSendReport(seeded.users.worker, { contactIds }), 'recipient_unavailable');
  });

  test('refuses a contact without an address', async () => {
    await expectRefusal(
      executeSendReport(seeded.users.worker, { contactIds: [contacts.contractor.id] }),
      'recipient_unavailable',
    );
  });

  test('refuses an attachment that is not a PDF', async () => {
    await expectRefusal(executeSendReport(seeded.users.worker, {}, { kind: 'photo' }), 'forbidden');
  });

  test('refuses the PDF of another user', async () => {
    await expectRefusal(
      executeSendReport(seeded.users.worker, {}, { createdBy: seeded.users.manager.id }),
      'forbidden',
    );
  });

  test('refuses a file name with another extension', async () => {
    await expectRefusal(executeSendReport(seeded.users.worker, { fileName: 'report.html' }), 'invalid_input');
  });

  test('refuses a deleted process', async () => {
    await sendChange(seeded.users.manager, seeded.process.id, { type: 'delete' });

    await expectRefusal(executeSendReport(seeded.users.manager), 'closed');
  });

  test('counts each recipient toward the hourly limit', async () => {
    await consumeMailQuota(seeded.users.worker, 99);

    await expectRefusal(
      executeSendReport(seeded.users.worker, { contactIds: [contacts.tenant.id, contacts.owner.id] }),
      'rate_limited',
    );
  });
});
