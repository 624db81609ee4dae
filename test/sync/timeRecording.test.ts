import { fetchTeamMonth } from '@/features/time/team/fetchTeamMonth';
import { selectOwnEntries, selectRunningTimer } from '@/features/time/timeSelectors';
import { resolveTimerConflicts, startTimer, stopTimer } from '@/features/time/timeThunks';
import { rowsPulled } from '@/redux/database/actions';
import { selectPendingCount } from '@/redux/selectors/syncStatus';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { createTimeEntry, seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { admin } from '../support/admin';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { createTestClient, type TestClient } from '../support/testClient';

async function createWorkerClient() {
  const seeded = await seedOrganization(admin);
  return { seeded, client: await createTestClient(seeded.users.worker) };
}

function fetchMarch(client: TestClient) {
  return client.session.sync.runTask((context) => fetchTeamMonth(context, '2026-03-01'));
}

describe('timer', () => {
  test('survives a restart before it is synced', async () => {
    const { client } = await createWorkerClient();
    client.dispatch(startTimer('process-a'));
    const start = selectRunningTimer(client.state)?.start;

    await client.restart();

    expect(selectRunningTimer(client.state)).toMatchObject({ processId: 'process-a', start, end: null });
  });

  test('is not started twice for one process', async () => {
    const { client } = await createWorkerClient();

    client.dispatch(startTimer('process-a'));
    client.dispatch(startTimer('process-a'));

    expect(selectOwnEntries(client.state)).toHaveLength(1);
  });

  test.each([0, -5000])('is accepted by the server when stopped %i ms after its start', async (offsetMs) => {
    const { client, seeded } = await createWorkerClient();
    client.dispatch(startTimer(null));
    const start = selectRunningTimer(client.state)?.start ?? NaN;

    client.dispatch(stopTimer(start + offsetMs));
    await client.runCycle();

    expect(await fetchServerRows(seeded, 'timeEntries')).toMatchObject([{ start, end: start + 1 }]);
  });

  test('of a colleague is not the user’s own', async () => {
    const { client } = await createWorkerClient();
    const entry = createTimeEntry({ userId: 'colleague', start: '2026-03-11T08:00', end: null });

    client.dispatch(rowsPulled({ table: 'timeEntries', rows: [entry] }));

    expect(selectRunningTimer(client.state)).toBeUndefined();
  });

  test('of one device ends when that of another device starts', async () => {
    const { client: phone, seeded } = await createWorkerClient();
    const tablet = await createTestClient(seeded.users.worker);
    phone.dispatch(startTimer('process-a'));
    tablet.device.clock.advanceTime(3_600_000);
    tablet.dispatch(startTimer('process-b'));
    const laterStart = selectRunningTimer(tablet.state)?.start;

    for (const client of [tablet, phone, phone, tablet]) {
      await client.runCycle();
      client.dispatch(resolveTimerConflicts());
    }

    for (const client of [phone, tablet]) {
      expect(selectPendingCount(client.state)).toBe(0);
      expect(selectOwnEntries(client.state)).toMatchObject([
        { processId: 'process-a', end: laterStart },
        { processId: 'process-b', end: null },
      ]);
    }
  });
});

describe('team month', () => {
  test('holds the entries that start in it, without deleted ones', async () => {
    const seeded = await seedOrganization(admin);
    await seedTimeEntries(seeded, [
      { start: '2026-02-28T23:59', end: '2026-03-01T06:00' },
      { start: '2026-03-01T00:00', end: '2026-03-01T01:00' },
      { start: '2026-03-10T08:00', end: '2026-03-10T12:00', deleted: true },
      { start: '2026-03-31T23:30', end: '2026-04-01T01:30', userId: seeded.users.secondWorker.id },
      { start: '2026-04-01T00:00', end: '2026-04-01T08:00' },
    ]);

    expect(await fetchMarch(await createTestClient(seeded.users.manager))).toMatchObject({
      totalMinutes: 180,
      people: [
        { name: 'Aylin Demir', totalMinutes: 120 },
        { name: 'Jonas Weber', totalMinutes: 60 },
      ],
    });
  });

  test('names a process that the device does not hold', async () => {
    const seeded = await seedInspection({ deleted: true, closedAt: 1 });
    await seedTimeEntries(seeded, [
      { start: '2026-03-10T08:00', end: '2026-03-10T09:00', processId: seeded.process.id },
    ]);

    const { people } = await fetchMarch(await createTestClient(seeded.users.manager));

    expect(people[0]?.entries[0]?.processLabel).toMatchObject({
      siteLabel: 'Mühlenstraße 4',
      templateTitle: 'Stairwell inspection',
    });
  });

  test('includes the manager’s own unsent entry', async () => {
    const client = await createTestClient((await seedOrganization(admin)).users.manager);
    client.device.clock.setTime(Date.parse('2026-03-10T08:00'));
    client.dispatch(startTimer(null));
    client.dispatch(stopTimer(Date.parse('2026-03-10T08:45')));

    expect((await fetchMarch(client)).people).toMatchObject([{ name: 'Miriam Schuster', totalMinutes: 45 }]);
  });

  describe('with more entries than one page', () => {
    let client: TestClient;

    beforeAll(async () => {
      const seeded = await seedOrganization(admin);
      await seedTimeEntries(seeded, Array(510).fill({ start: '2026-03-10T08:00', end: '2026-03-10T08:01' }));
      client = await createTestClient(seeded.users.manager);
    });

    test('is complete', async () => {
      expect((await fetchMarch(client)).totalMinutes).toBe(510);
    });

    test('rejects if the second page is lost', async () => {
      client.device.network.injectFault('fetchRows', () =>
        client.device.network.injectFault('fetchRows', 'lost_request'),
      );

      await expect(fetchMarch(client)).rejects.toMatchObject({ name: 'UnreachableError' });
    });
  });
});
