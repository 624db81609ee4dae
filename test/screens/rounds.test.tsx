import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getStarterTemplate } from '@/domain/templates/starters';
import { UNDO_PERIOD_MS } from '@/features/rounds/deferredSubmit';

import { seedDefect } from '../../dev/seed/seedDefects';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedTemplate } from '../../dev/seed/seedRecords';
import { seedSchedule } from '../../dev/seed/seedSchedule';
import { launchAppAs, performAction, press, renderApp, setConnected } from '../support/renderApp';
import { fetchServerRows } from '../support/seedInspection';
import { seedRoundSites } from '../support/seedRound';
import { waitUntil } from '../support/waitUntil';

async function startRoundOffline(siteCount) {
  const seeded = await seedRoundSites(siteCount);
  await seedSchedule(seeded, seeded.sites);
  const device = await launchAppAs(seeded.users.worker);
  await setConnected(device, false);
  await press('Start round: Winter service');
  await press('Start');
  await screen.findByText(`0 of ${siteCount} done`);
  return { seeded, device };
}

function tapSite(siteNumber) {
  return performAction(() =>
    fireEvent.press(screen.getByLabelText(`Site ${siteNumber}: Cleared and gritted`)),
  );
}

/** Keeps each Undo period open, however slowly the test runs. */
function suspendTimers(device) {
  device.clock.startTimer = () => () => {};
}

test('a winter round of 20 sites, started offline, takes the weather and 20 taps and arrives complete', async () => {
  const { seeded, device } = await startRoundOffline(20);
  const siteNumbers = Array.from({ length: 20 }, (_, index) => index + 1);

  await press('Weather: Snow', 'radio');
  for (const siteNumber of siteNumbers) {
    device.location.position = { lat: siteNumber, lng: 13, accuracyM: 5 };
    await tapSite(siteNumber);
  }
  await performAction(() => device.clock.advanceTime(UNDO_PERIOD_MS));
  await screen.findByText('The office has received 0 of 20 records.');
  await setConnected(device, true);
  await screen.findByText(
    'The office has received 20 of 20 records.',
    {},
    { timeout: 240_000, interval: 500 },
  );

  const processes = (await fetchServerRows(seeded, 'processes')).sort(
    (first, second) => first.round.siteIndex - second.round.siteIndex,
  );
  expect(processes.map(({ status, history }) => [status, history.at(-1).gps.lat])).toEqual(
    siteNumbers.map((siteNumber) => ['submitted', siteNumber]),
  );
  expect(await fetchServerRows(seeded, 'fieldValues', processes[19].id)).toMatchObject([
    { value: 'Cleared and gritted' },
    { value: 'Snow' },
  ]);
}, 400_000);

test('a site is not recorded before the weather is entered', async () => {
  await startRoundOffline(2);

  await tapSite(1);

  expect(screen.getByText('This answer is required.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Undo Site 1')).toBeNull();
});

test('Undo makes a site open again', async () => {
  suspendTimers((await startRoundOffline(2)).device);
  await press('Weather: Dry', 'radio');
  await tapSite(1);

  await press('Undo Site 1');

  expect(screen.getByLabelText('Site 1: Cleared and gritted')).toBeOnTheScreen();
});

test('a site tapped just before the app closes counts on the round card after a restart', async () => {
  const { device } = await startRoundOffline(2);
  suspendTimers(device);
  await press('Weather: Dry', 'radio');
  await tapSite(1);
  await waitUntil(() => [...device.storage.rows.keys()].some((key) => key.includes('deferredSubmit')));

  await renderApp(device);

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('the weather of a round with no open site does not stay as unsent work', async () => {
  const { device } = await startRoundOffline(1);
  const hasDraft = (name) => [...device.storage.rows.keys()].some((key) => key.includes(`draft:${name}`));
  suspendTimers(device);
  await press('Weather: Dry', 'radio');
  await tapSite(1);
  await press('Weather: Snow', 'radio');
  await waitUntil(() => hasDraft('deferredSubmit') && hasDraft('roundValues'));

  await renderApp(device);

  await waitFor(() => expect(hasDraft('roundValues')).toBe(false));
});

test('an exception opens the form of the site with the weather filled in', async () => {
  await startRoundOffline(2);
  await press('Weather: Black ice', 'radio');

  await press('Exception at Site 2');

  expect(await screen.findByLabelText('Action: Not possible')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Weather: Black ice' })).toBeChecked();
});

test('a site shows that it has an open defect', async () => {
  const seeded = await seedRoundSites(2);
  await seedSchedule(seeded, seeded.sites);
  await seedDefect(seeded, { propertyId: seeded.sites.propertyIds[1], processId: 'earlier' });
  await launchAppAs(seeded.users.worker);

  await press('Start round: Winter service');
  await press('Start');

  expect(await screen.findByLabelText('Exception at Site 2, 1 defect')).toBeOnTheScreen();
});

test("a manager's review of a round lists only its sites", async () => {
  const seeded = await seedRoundSites(3);
  const template = await seedTemplate(seeded, getStarterTemplate('winterService', 'en'));
  for (const [siteIndex, propertyId] of seeded.sites.propertyIds.entries()) {
    const round = siteIndex < 2 ? { scheduleId: 'winter', roundId: 'monday', siteIndex } : null;
    await seedProcess(seeded, { template, propertyId, round, status: 'submitted' });
  }
  await launchAppAs(seeded.users.manager, '/rounds/monday');

  await press('Review and approve (2)');

  expect(await screen.findByRole('heading', { name: 'To review (2)' })).toBeOnTheScreen();
});

test("Start warns while today's round is unfinished", async () => {
  await startRoundOffline(2);
  await press('Back');

  await press('Start round: Winter service');

  expect(await screen.findByText('Start another round?')).toBeOnTheScreen();
});
