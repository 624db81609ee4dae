import { getDefectCheckKey } from '@/domain/defects/defectChecks';
import { approveProcesses } from '@/features/overview/review/approveProcesses';
import { selectReviewItems } from '@/features/overview/review/reviewSelectors';
import { rowsPulled } from '@/redux/database/actions';
import { selectPendingCount } from '@/redux/selectors/syncStatus';

import { seedAnswers, seedProcess } from '../../dev/seed/seedProcess';
import { CHECKLIST_FORM, LOOSE_HANDRAIL } from '../support/checklistForm';
import { NO_GPS_FIX } from '../support/clientActions';
import { createTestDefectCheck } from '../support/defectFactories';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { createSyncTest } from '../support/syncTest';
import { createTestClient } from '../support/testClient';

async function seedSubmissions(processCount) {
  const seeded = await seedInspection({ status: 'submitted' }, CHECKLIST_FORM);
  const fields = { template: seeded.template, propertyId: seeded.property.id, status: 'submitted' };
  const otherProcesses = await Promise.all(
    Array.from({ length: processCount - 1 }, () => seedProcess(seeded, fields)),
  );
  return { seeded, processes: [...otherProcesses, seeded.process] };
}

test('20 approvals made offline reach the server after a restart', async () => {
  const { seeded, processes } = await seedSubmissions(20);
  const client = await createTestClient(seeded.users.manager);
  client.device.network.setConnected(false);

  client.dispatch(approveProcesses(processes));
  await client.restart();
  client.device.network.setConnected(true);
  await client.runCycle();

  const statuses = (await fetchServerRows(seeded, 'processes')).map(({ status }) => status);
  expect(statuses).toEqual(Array(20).fill('approved'));
});

test.each([
  ['a new defect', LOOSE_HANDRAIL],
  ['an earlier defect', { [getDefectCheckKey('handrail')]: createTestDefectCheck('fixed') }],
])('one process with %s prevents every approval', async (_, values) => {
  const { seeded, processes } = await seedSubmissions(2);
  await seedAnswers(seeded, seeded.process, values);
  const client = await createTestClient(seeded.users.manager);

  expect(() => client.dispatch(approveProcesses(processes))).toThrow('blocker (defects)');
  expect(selectPendingCount(client.state)).toBe(0);
});

test('a process whose answers have not arrived cannot be approved', async () => {
  const { seeded, client } = await createSyncTest({ login: 'manager', status: 'submitted' });
  const process = { ...seeded.process, id: 'without-content', syncedAt: 1 };
  client.dispatch(rowsPulled({ table: 'processes', rows: [process] }));

  expect(() => client.dispatch(approveProcesses([process]))).toThrow('blocker (outdated)');
});

test('a selection does not approve a later submission', async () => {
  const { seeded, client, changeAsManager, changeAsWorker } = await createSyncTest({
    login: 'manager',
    status: 'submitted',
  });
  await changeAsManager({ type: 'return', expectedSubmissionCount: 1, comment: 'Please add a photo.' });
  await changeAsWorker({ type: 'start' });
  await changeAsWorker({ type: 'submit', gps: NO_GPS_FIX });
  await client.runCycle();

  expect(() => client.dispatch(approveProcesses([seeded.process]))).toThrow('cannot be approved');
});

test('a submission without a location has a warning and stays selectable', async () => {
  const { client, changeAsWorker } = await createSyncTest({ login: 'manager' });
  await changeAsWorker({ type: 'submit', gps: NO_GPS_FIX });
  await client.runCycle();

  expect(selectReviewItems(client.state)).toMatchObject([{ blocker: null, impreciseSubmitGps: NO_GPS_FIX }]);
});
