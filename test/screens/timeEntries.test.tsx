import { screen, waitFor } from '@testing-library/react-native';

import { seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { enterText, navigateTo, pickDateTime, press, selectOption, setConnected } from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { setSwitch } from '../support/templateSteps';
import { launchAppAtNoon, pickEntryTimes } from '../support/timeSteps';

const MORNING_ENTRY = { start: '2026-03-11T08:00', end: '2026-03-11T10:00', note: 'Cleared the cellar' };

async function openTimeTab(seeds: (typeof MORNING_ENTRY)[] = []) {
  const seeded = await seedInspection();
  await seedTimeEntries(seeded, seeds);
  const device = await launchAppAtNoon(seeded.users.worker);
  const expectServerEntries = (expected) =>
    waitFor(async () => expect(await fetchServerRows(seeded, 'timeEntries')).toMatchObject(expected));
  return { device, expectServerEntries };
}

test('an entry that is added offline is listed at once and sent after a reconnect', async () => {
  const { device, expectServerEntries } = await openTimeTab();
  await setConnected(device, false);

  await press('Add time');
  await pickEntryTimes('07:00', '11:15');
  await enterText('Break (minutes)', '30');
  await selectOption('Process', 'Mühlenstraße 4');
  await enterText('Note', 'Replaced two lamps');
  await press('Save');

  expect(await screen.findByRole('button', { name: /Replaced two lamps/ })).toHaveTextContent(
    /Mühlenstraße 4.*3:45 h.*07:00 – 11:15.*30 min break.*Pending/,
  );
  await setConnected(device, true);
  await expectServerEntries([{ start: Date.parse('2026-03-11T07:00'), breakMin: 30, source: 'manual' }]);
});

test('a break as long as the entry is rejected with a message', async () => {
  await openTimeTab([MORNING_ENTRY]);
  await press(/Cleared the cellar/);

  await enterText('Break (minutes)', '120');
  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The break must be shorter than the time worked.',
  );
});

test('"Ends next day" clears the error of an end before the start', async () => {
  await openTimeTab();
  await press('Add time');
  await pickEntryTimes('22:00', '06:00');
  await press('Save');
  await screen.findByRole('alert');

  await setSwitch('Ends next day', true);

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect(screen.getByText('8:00 h')).toBeOnTheScreen();
});

test('after saving night work in another week, the list shows that week with the entry on its start day', async () => {
  await openTimeTab();
  await press('Add time');
  await pickDateTime('Date', '2026-10-24T12:00');
  await pickEntryTimes('22:00', '06:00');
  await setSwitch('Ends next day', true);

  await press('Save');

  expect(await screen.findByRole('img', { name: 'Saturday, 24 October: 9:00 h' })).toBeOnTheScreen();
});

test('an entry of more than 16 hours is saved after a confirmation', async () => {
  await openTimeTab();
  await press('Add time');
  await pickEntryTimes('05:00', '21:30');

  await press('Save');
  await screen.findByText('Did you work 16:30 h?');
  await press('Save anyway');

  expect(await screen.findByLabelText('This week: 16:30 h')).toBeOnTheScreen();
});

describe('saving an overlapping entry', () => {
  beforeEach(async () => {
    await openTimeTab([MORNING_ENTRY]);
    await press('Add time');
    await pickEntryTimes('09:30', '11:00');
    await press('Save');
    await screen.findByText('This overlaps another entry');
  });

  test('marks both entries once it is confirmed', async () => {
    await press('Save anyway');

    await waitFor(() => expect(screen.getAllByText('Overlap')).toHaveLength(2));
  });

  test('can be cancelled and corrected', async () => {
    await press('Cancel');
    await pickEntryTimes('10:00', '11:00');
    await press('Save');

    expect(await screen.findByLabelText('This week: 3:00 h')).toBeOnTheScreen();
    expect(screen.queryByText('Overlap')).toBeNull();
  });
});

test('an edit changes the entry and creates no second one', async () => {
  const { expectServerEntries } = await openTimeTab([MORNING_ENTRY]);
  await press(/Cleared the cellar/);

  await pickDateTime('End', '2001-01-15T10:45');
  await press('Save');

  expect(await screen.findByLabelText('This week: 2:45 h')).toBeOnTheScreen();
  await expectServerEntries([{ end: Date.parse('2026-03-11T10:45'), note: 'Cleared the cellar' }]);
});

test('the owner deletes an entry after a confirmation', async () => {
  const { expectServerEntries } = await openTimeTab([MORNING_ENTRY]);
  await press(/Cleared the cellar/);

  await press('Delete entry');
  await press('Delete');

  expect(await screen.findByText('No time recorded')).toBeOnTheScreen();
  await expectServerEntries([{ deleted: true }]);
});

test('the previous week has its own entries and total', async () => {
  await openTimeTab([
    MORNING_ENTRY,
    { start: '2026-03-08T06:00', end: '2026-03-08T07:30', note: 'Gritted the yard' },
  ]);

  await press('Previous week');

  expect(await screen.findByLabelText('Week of 2 Mar 2026: 1:30 h')).toBeOnTheScreen();
  expect(screen.getByText('Gritted the yard')).toBeOnTheScreen();
  expect(screen.queryByText('Cleared the cellar')).toBeNull();
});

test('a link to an unknown entry explains that it is not available', async () => {
  await openTimeTab();

  await navigateTo('/time-entries/unknown');

  expect(await screen.findByText('This entry is not available')).toBeOnTheScreen();
});
