import { changeProcess, createProcesses } from '@/redux/processThunks';
import { selectPendingCount } from '@/redux/selectors/syncStatus';
import type { AppThunk } from '@/redux/store';

import { seedUnit } from '../../dev/seed/seedRecords';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import { createNewProcess, seedInspection, type SeededInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

async function pushAsManager({ users }: SeededInspection, thunk: AppThunk) {
  const manager = await createTestClient(users.manager);
  manager.dispatch(thunk);
  await manager.runCycle();
  expect(selectPendingCount(manager.state)).toBe(0);
}

test('the assignee of a new process gets an e-mail with the form, address and due date', async () => {
  const seeded = await seedInspection();

  await pushAsManager(seeded, createProcesses([createNewProcess(seeded)]));

  const mail = await waitForMail(seeded.users.worker.email);
  expect(mail.subject).toBe('New task: Stairwell inspection, Mühlenstraße 4, 13187 Berlin');
  expect(mail.text).toContain('It is due on Monday, February 1, 2027.');
});

test('the e-mail for a process at a unit names the unit', async () => {
  const seeded = await seedInspection();
  const unit = await seedUnit(seeded, { propertyId: seeded.property.id });

  await pushAsManager(seeded, createProcesses([createNewProcess(seeded, { unitId: unit.id })]));

  expect((await waitForMail(seeded.users.worker.email)).subject).toBe(
    'New task: Stairwell inspection, Mühlenstraße 4, 13187 Berlin, Flat 3',
  );
});

test('reassignment notifies only the new assignee, whose replies go to the manager', async () => {
  const seeded = await seedInspection();
  const { manager, secondWorker } = seeded.users;

  await pushAsManager(
    seeded,
    changeProcess(seeded.process.id, { type: 'assign', assigneeId: secondWorker.id }),
  );

  expect((await waitForMail(secondWorker.email, /^New task/)).replyTo?.value).toEqual([
    { name: 'Miriam Schuster', address: manager.email },
  ]);
  expect(await countQueuedMails(seeded)).toBe(1);
});

test('a return sends the comment to the assignee', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  const change = { type: 'return', expectedSubmissionCount: 1, comment: 'The photo is blurred.' } as const;

  await pushAsManager(seeded, changeProcess(seeded.process.id, change));

  const mail = await waitForMail(seeded.users.worker.email);
  expect(mail.subject).toBe('Returned: Stairwell inspection, Mühlenstraße 4, 13187 Berlin');
  expect(mail.text).toContain('The photo is blurred.');
});

test('processes created together cause one e-mail', async () => {
  const seeded = await seedInspection();
  const newProcesses = Array.from({ length: 3 }, () => createNewProcess(seeded));

  await pushAsManager(seeded, createProcesses(newProcesses));

  expect((await waitForMail(seeded.users.worker.email)).subject).toBe(
    'New task: Stairwell inspection, 3 properties',
  );
  expect(await countQueuedMails(seeded)).toBe(1);
});

test('a draft and a process that the manager assigns to themselves cause no e-mail', async () => {
  const seeded = await seedInspection();
  const newProcesses = [null, seeded.users.manager.id].map((assigneeId) =>
    createNewProcess(seeded, { assigneeId }),
  );

  await pushAsManager(seeded, createProcesses(newProcesses));

  expect(await countQueuedMails(seeded)).toBe(0);
});

test('the e-mail is in the language of the organization', async () => {
  const seeded = await seedInspection();
  await seeded.database.organizationRef.set({ ...seeded.organization, language: 'de' });

  await pushAsManager(seeded, createProcesses([createNewProcess(seeded)]));

  expect((await waitForMail(seeded.users.worker.email)).text).toContain('Fällig am Montag, 1. Februar 2027.');
});
