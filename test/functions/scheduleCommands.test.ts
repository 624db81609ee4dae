import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { addDays, toCalendarDateIn } from '@/domain/calendarDate';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedSchedule } from '../../dev/seed/seedSchedule';
import { createCommandClient, sendChange } from '../support/commandClient';
import { countQueuedMails, waitForMail } from '../support/mailbox';
import { fetchServerRows } from '../support/seedInspection';
import { seedRoundSites } from '../support/seedRound';

/** A weekly schedule from today has the day offsets 0, 7 and 14. */
async function createTestContext(siteCount = 1) {
  const seeded = await seedRoundSites(siteCount);
  const today = toCalendarDateIn(seeded.organization.timeZone, Date.now());
  const manager = await createCommandClient(seeded.users.manager);
  const scheduleId = randomUUID();
  const settings = {
    ...seeded.sites,
    assigneeId: seeded.users.worker.id,
    frequency: 'weekly',
    startDate: today,
    isPaused: false,
  };

  async function fetchProcesses() {
    const processes = (await fetchServerRows(seeded, 'processes')).filter(({ deleted }) => !deleted);
    return processes.map((process) => ({ ...process, dayOffset: dayjs(process.dueDate).diff(today, 'day') }));
  }

  return {
    ...seeded,
    today,
    manager,
    scheduleId,
    fetchProcesses,
    fetchDayOffsets: async () => (await fetchProcesses()).map(({ dayOffset }) => dayOffset),
    saveSchedule: (changes) =>
      manager.execute('saveSchedule', { scheduleId, settings: { ...settings, ...changes } }),
    seedLaggingSchedule: (startOffset, generatedOffset) =>
      seedSchedule(seeded, {
        ...settings,
        id: scheduleId,
        startDate: addDays(today, startOffset),
        generatedThroughDate: addDays(today, generatedOffset),
      }),
  };
}

test('saving a schedule generates its processes for 14 days', async () => {
  const { saveSchedule, fetchDayOffsets } = await createTestContext(2);

  await saveSchedule();

  expect(await fetchDayOffsets()).toEqual([0, 0, 7, 7, 14, 14]);
});

test('the processes of one date form a round in the order of the properties', async () => {
  const { saveSchedule, fetchProcesses, sites, scheduleId, today } = await createTestContext(3);

  await saveSchedule({ frequency: 'yearly' });

  const processes = await fetchProcesses();
  expect(sites.propertyIds.map((id) => processes.find(({ propertyId }) => propertyId === id).round)).toEqual(
    [0, 1, 2].map((siteIndex) => ({ scheduleId, roundId: `${scheduleId}_${today}`, siteIndex })),
  );
});

test('the assignee gets an e-mail for a new schedule, and replies go to the manager', async () => {
  const { saveSchedule, users } = await createTestContext(2);

  await saveSchedule({ frequency: 'on_demand' });

  expect(await waitForMail(users.worker.email)).toMatchObject({
    subject: 'New schedule: Winter service',
    text: expect.stringContaining('Repeats: on demand\nProperties: 2'),
    replyTo: { value: [{ address: users.manager.email }] },
  });
});

test('neither the processes of a schedule nor its edit cause a further e-mail', async () => {
  const context = await createTestContext(2);

  await context.saveSchedule();
  await context.saveSchedule({ frequency: 'monthly' });

  expect(await countQueuedMails(context)).toBe(1);
});

test('reassigning the processes of a schedule one by one sends one e-mail', async () => {
  const context = await createTestContext();
  const { manager, worker } = context.users;
  await context.saveSchedule({ assigneeId: manager.id });

  for (const { id } of await context.fetchProcesses())
    await sendChange(manager, id, { type: 'assign', assigneeId: worker.id });

  expect(await countQueuedMails(context)).toBe(1);
});

test('generating from two devices at once creates no duplicate', async () => {
  const { seedLaggingSchedule, fetchDayOffsets, manager, users, scheduleId } = await createTestContext(2);
  await seedLaggingSchedule(0, 13);
  const worker = await createCommandClient(users.worker);

  await Promise.all([manager, worker].map((client) => client.execute('generateSchedule', { scheduleId })));

  expect(await fetchDayOffsets()).toEqual([14, 14]);
});

test('generating again creates no duplicate', async () => {
  const { seedLaggingSchedule, fetchDayOffsets, manager, scheduleId } = await createTestContext(2);
  await seedLaggingSchedule(0, 13);

  await manager.execute('generateSchedule', { scheduleId });
  await manager.execute('generateSchedule', { scheduleId });

  expect(await fetchDayOffsets()).toEqual([14, 14]);
});

test('a past date that was not generated gets its process before a pause applies', async () => {
  const { seedLaggingSchedule, saveSchedule, fetchDayOffsets } = await createTestContext();
  await seedLaggingSchedule(-2, -3);

  await saveSchedule({ isPaused: true });

  expect(await fetchDayOffsets()).toEqual([-2]);
});

test('pausing removes only the future processes that are not started', async () => {
  const { saveSchedule, fetchProcesses, fetchDayOffsets, users } = await createTestContext();
  await saveSchedule();
  await sendChange(users.worker, (await fetchProcesses())[1].id, { type: 'start' });

  await saveSchedule({ isPaused: true });

  expect(await fetchDayOffsets()).toEqual([0, 7]);
});

test('resuming restores the future processes, except one that a manager deleted', async () => {
  const { saveSchedule, fetchProcesses, fetchDayOffsets, users } = await createTestContext();
  await saveSchedule();
  await sendChange(users.manager, (await fetchProcesses())[1].id, { type: 'delete' });
  await saveSchedule({ isPaused: true });

  await saveSchedule({ isPaused: false });

  expect(await fetchDayOffsets()).toEqual([0, 14]);
});

test('a new assignee takes over the future processes, which leave the previous one', async () => {
  const context = await createTestContext();
  const { worker, secondWorker } = context.users;
  await context.saveSchedule();

  await context.saveSchedule({ assigneeId: secondWorker.id });

  expect((await context.fetchProcesses()).map(({ assigneeId }) => assigneeId)).toEqual([
    worker.id,
    secondWorker.id,
    secondWorker.id,
  ]);
  expect(await fetchServerRows(context, 'processTombstones', worker.id)).toHaveLength(2);
});

test("deleting a schedule keeps today's process", async () => {
  const { saveSchedule, manager, scheduleId, fetchDayOffsets } = await createTestContext();
  await saveSchedule();

  await manager.execute('deleteSchedule', { scheduleId });

  expect(await fetchDayOffsets()).toEqual([0]);
});

test('the processes of a deactivated assignee are generated as drafts', async () => {
  const context = await createTestContext();
  await context.seedLaggingSchedule(0, 13);
  await seedRows(context, 'users', [{ ...context.users.worker, active: false }]);

  await context.manager.execute('generateSchedule', { scheduleId: context.scheduleId });

  expect(await context.fetchProcesses()).toMatchObject([{ status: 'draft' }]);
});

test.each([{ propertyIds: ['unknown'] }, { templateId: 'unknown' }, { assigneeId: 'unknown' }])(
  'a schedule with the unknown reference %j is refused',
  async (changes) => {
    await expect((await createTestContext()).saveSchedule(changes)).rejects.toMatchObject({
      code: 'not_found',
    });
  },
);
