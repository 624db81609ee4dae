import { scheduleSettingsSchema } from '@/domain/entities/schedule';
import { getStarterTemplate } from '@/domain/templates/starters';
import { deferSubmit, UNDO_PERIOD_MS } from '@/features/rounds/deferredSubmit';
import { selectRoundSites } from '@/features/rounds/roundSelectors';
import { saveSiteAnswers, startRound } from '@/features/rounds/roundThunks';
import { selectProcess } from '@/redux/selectors/processes';
import { selectOps } from '@/redux/selectors/syncStatus';

import { seedSchedule } from '../../dev/seed/seedSchedule';
import { createCommandClient } from '../support/commandClient';
import { fetchServerRows } from '../support/seedInspection';
import { seedRoundSites } from '../support/seedRound';
import { createTestClient } from '../support/testClient';

async function createTestContext(content) {
  const seeded = await seedRoundSites(2, content);
  const schedule = await seedSchedule(seeded, seeded.sites);
  return { seeded, schedule, client: await createTestClient(seeded.users.worker) };
}

function recordFirstSite({ client, schedule }) {
  const roundId = client.dispatch(startRound(schedule, 1));
  const [{ id: processId }] = selectRoundSites(client.state, roundId);
  client.dispatch(saveSiteAnswers(roundId, processId, { weather: 'Dry', action: 'Gritted' }));
  const submission = client.dispatch(deferSubmit(processId));
  client.device.clock.advanceTime(UNDO_PERIOD_MS);
  return { processId, submission };
}

test('two rounds on one day are separate processes', async () => {
  const { seeded, schedule, client } = await createTestContext();

  client.dispatch(startRound(schedule, 1));
  client.dispatch(startRound(schedule, 1));
  await client.runCycle();

  expect(await fetchServerRows(seeded, 'processes')).toHaveLength(4);
});

test('a round started offline is accepted although its schedule was paused, edited and reassigned', async () => {
  const { seeded, schedule, client } = await createTestContext();
  const { manager, worker, secondWorker } = seeded.users;
  const settings = {
    ...scheduleSettingsSchema.parse(schedule),
    isPaused: true,
    assigneeId: secondWorker.id,
    propertyIds: schedule.propertyIds.slice(1),
  };
  await (await createCommandClient(manager)).execute('saveSchedule', { scheduleId: schedule.id, settings });

  client.dispatch(startRound(schedule, 1));
  await client.runCycle();

  expect(await fetchServerRows(seeded, 'processes')).toMatchObject([
    { assigneeId: worker.id },
    { assigneeId: worker.id },
  ]);
});

test('a round at a property outside its schedule is refused', async () => {
  const { schedule, client } = await createTestContext();

  client.dispatch(startRound({ ...schedule, propertyIds: ['elsewhere'] }, 1));
  await client.runCycle();

  expect(selectOps(client.state)).toMatchObject([{ state: 'failed', lastError: 'forbidden' }]);
});

test('a site is submitted with the time of its tap, not the end of the Undo period', async () => {
  const context = await createTestContext();
  const { processId, submission } = recordFirstSite(context);

  await submission;

  const { deviceTime } = selectProcess(context.client.state, processId).history.find(
    ({ type }) => type === 'submit',
  );
  expect(context.client.device.clock.getTime() - deviceTime).toBeGreaterThanOrEqual(5000);
});

test('a site whose template requires GPS is not submitted while location access is denied', async () => {
  const context = await createTestContext({
    ...getStarterTemplate('winterService', 'en'),
    isGpsRequired: true,
  });
  context.client.device.location.access = 'permission_denied';

  await expect(recordFirstSite(context).submission).rejects.toMatchObject({ code: 'gps_required' });
});
