import { addFormPhoto } from '@/redux/attachmentThunks';
import { changeProcess, saveAnswers } from '@/redux/processThunks';
import { pullProcess } from '@/sync/pull/pullOnRequest';
import { pullProcessRow } from '@/sync/pull/pullProcessRow';

import { seedMessages } from '../../dev/seed/seedMessages';
import { seedAnswers } from '../../dev/seed/seedProcess';
import { seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { sendChange } from '../support/commandClient';
import { getBodyText, printClientReport } from '../support/reportFactories';
import { createImageBytes, createPhotoUri } from '../support/sampleFiles';
import { OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

const APPROVAL = { type: 'approve', expectedSubmissionCount: 1 };

async function exportReport(client, { process }) {
  const { gaps } = await printClientReport(client, process.id);
  const html = client.device.printer.printedHtml.at(-1);
  return { gaps, html, text: getBodyText(html) };
}

test('a report is "Not yet approved" until the server has the approval', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  const manager = await createTestClient(seeded.users.manager);
  manager.dispatch(changeProcess(seeded.process.id, APPROVAL));
  expect((await exportReport(manager, seeded)).text).toContain('Submitted Not yet approved');

  await manager.runCycle();

  const { text } = await exportReport(manager, seeded);
  expect(text).toContain('Approved by Miriam Schuster');
  expect(text).not.toContain('Not yet approved');
});

test('answers that a closed process rejected are printed as a local copy', async () => {
  const seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  const worker = await createTestClient(seeded.users.worker);
  worker.dispatch(saveAnswers(seeded.process.id, { notes: 'Typed offline' }));
  await sendChange(seeded.users.manager, seeded.process.id, { type: 'cancel', comment: '' });
  await worker.runCycle();

  expect((await exportReport(worker, seeded)).text).toMatch(/Local copy.*Typed offline/);
});

test('the report of a cancelled process says so, without the comment', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  await sendChange(seeded.users.manager, seeded.process.id, { type: 'cancel', comment: 'Internal reason' });

  const { text } = await exportReport(await createTestClient(seeded.users.worker), seeded);

  expect(text).toContain('This process was cancelled.');
  expect(text).not.toContain('Internal');
});

test('the report contains neither the thread nor the return comment', async () => {
  const seeded = await seedInspection({ status: 'returned', returnComment: 'Internal comment' });
  const { process, users } = seeded;
  await seedMessages(seeded, process, [
    { authorId: users.manager.id, body: 'Internal message', photos: [createImageBytes('jpg')] },
  ]);
  const worker = await createTestClient(users.worker);
  await worker.session.sync.runTask((context) => pullProcess(context, process.id));

  expect((await exportReport(worker, seeded)).html).not.toMatch(/Internal|<img/);
});

describe('on a device that has the approval but earlier answers', () => {
  async function createOutdatedClient() {
    const seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
    const { process, users } = seeded;
    const manager = await createTestClient(users.manager);
    await manager.session.sync.runTask((context) => pullProcess(context, process.id));
    await seedAnswers(seeded, process, { notes: 'Final answer' });
    await sendChange(users.worker, process.id, {
      type: 'submit',
      gps: { status: 'unavailable', reason: 'no_fix' },
    });
    await sendChange(users.admin, process.id, APPROVAL);
    await manager.session.sync.runTask((context) => pullProcessRow(context, process.id));
    return { seeded, manager };
  }

  test('an offline report is not presented as the approved record', async () => {
    const { seeded, manager } = await createOutdatedClient();
    manager.device.network.setConnected(false);

    const { text, gaps } = await exportReport(manager, seeded);

    expect(text).toContain('Not the final version');
    expect(text).not.toContain('Approved by');
    expect(gaps.mayLackAnswers).toBe(true);
  });

  test('an online report has the approved answers', async () => {
    const { seeded, manager } = await createOutdatedClient();

    expect((await exportReport(manager, seeded)).text).toMatch(/Approved by Daniel Hartmann.*Final answer/);
  });
});

describe('a photo taken offline', () => {
  async function addOfflinePhoto() {
    const seeded = await seedInspection({}, OPTIONAL_FORM);
    const worker = await createTestClient(seeded.users.worker);
    worker.device.network.setConnected(false);
    await worker.dispatch(
      addFormPhoto({ processId: seeded.process.id, fieldKey: 'photo', uri: createPhotoUri() }),
    );
    return { seeded, worker };
  }

  test('is found after the document directory has moved', async () => {
    const { seeded, worker } = await addOfflinePhoto();
    await worker.device.files.moveDocumentDirectory();
    await worker.restart();

    expect((await exportReport(worker, seeded)).html).toContain('src="data:image/jpeg;base64,/9j/');
  });

  test('gets a placeholder if it cannot be decoded', async () => {
    const { seeded, worker } = await addOfflinePhoto();
    worker.device.capture.imageEditor.createThumbnail = () => Promise.reject(new Error('Decoding failed'));

    expect((await exportReport(worker, seeded)).text).toContain('Photo 1 was not available');
  });
});

describe('the report of a work slip', () => {
  let seeded;

  beforeAll(async () => {
    seeded = await seedInspection({ status: 'submitted' }, { ...OPTIONAL_FORM, kind: 'time' });
    const start = Date.now() - 86_400_000;
    const createSeed = (hourCount) => ({
      processId: seeded.process.id,
      start,
      end: start + hourCount * 3_600_000,
    });
    await seedTimeEntries(seeded, [
      createSeed(1),
      { ...createSeed(2), userId: seeded.users.secondWorker.id },
      { ...createSeed(4), deleted: true },
      { ...createSeed(8), processId: null },
    ]);
  });

  test('lists the time of every colleague for a manager', async () => {
    const { text, gaps } = await exportReport(await createTestClient(seeded.users.manager), seeded);

    expect(text).toMatch(/Aylin Demir.*Total 3:00 h Location/);
    expect(gaps.mayLackTimeEntries).toBe(false);
  });

  test('says that the list may be incomplete when the manager is offline', async () => {
    const manager = await createTestClient(seeded.users.manager);
    manager.device.network.setConnected(false);

    const { text, gaps } = await exportReport(manager, seeded);

    expect(text).toContain('This list may be incomplete');
    expect(gaps.mayLackTimeEntries).toBe(true);
  });

  test('says that a worker’s list has only their own time', async () => {
    const { text } = await exportReport(await createTestClient(seeded.users.worker), seeded);

    expect(text).toContain('Total 1:00 h Only the time entries of Jonas Weber are listed.');
  });
});
