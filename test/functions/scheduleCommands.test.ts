import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { addDays, toCalendarDateIn } from '@/domain/calendarDate';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedSchedule } from '../../dev/seed/seedSchedule';
import { createCommandClient, sendChange } from '../support/commandClient';
import { waitForMail } from '../support/mailbox';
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

test('the assignee gets one e-mail for a schedule, and none for its processes or an edit', async () => {
  const { saveSchedule, users, database } = await createTestContext(2);

  await saveSchedule();
  await saveSchedule({ frequency: 'monthly' });

  expect((await waitForMail(users.worker.email)).subject).toBe('New schedule: Winter service');
  expect((await database.getPrivateCollection('mailOutbox').get()).size).toBe(1);
});

test('reassigning the processes of a schedule one by one sends one e-mail', async () => {
  const { saveSchedule, fetchProcesses, users, database } = await createTestContext();
  await saveSchedule({ assigneeId: users.manager.id });

  for (const { id } of await fetchProcesses())
    await sendChange(users.manager, id, { type: 'assign', assigneeId: users.worker.id });

  expect((await database.getPrivateCollection('mailOutbox').get()).size).toBe(1);
});

test('generating from two devices at once, and again, creates no duplicate', async () => {
  const { seedLaggingSchedule, fetchDayOffsets, manager, users, scheduleId } = await createTestContext(2);
  await seedLaggingSchedule(0, 13);
  const worker = await createCommandClient(users.worker);

  await Promise.all([manager, worker].map((client) => client.execute('generateSchedule', { scheduleId })));
  await worker.execute('generateSchedule', { scheduleId });

  expect(await fetchDayOffsets()).toEqual([14, 14]);
});

test('a date that nobody generated in time stays on record, also after a pause', async () => {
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
