import { screen, waitFor } from '@testing-library/react-native';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { press, setConnected } from '../support/renderApp';
import { seedInspection } from '../support/seedInspection';
import { launchAppAtNoon } from '../support/timeSteps';

async function openTeamHours() {
  const seeded = await seedInspection();
  await seedTimeEntries(seeded, [
    { start: '2026-02-27T08:00', end: '2026-02-27T13:00' },
    {
      start: '2026-03-02T08:00',
      end: '2026-03-02T08:30',
      breakMin: 10,
      processId: seeded.process.id,
      note: '=1+1',
    },
    { start: '2026-03-03T08:00', end: '2026-03-03T08:20', note: '-5 degrees', source: 'timer' },
    { start: '2026-03-04T08:00', end: '2026-03-04T08:20' },
  ]);
  const device = await launchAppAtNoon(seeded.users.manager);
  await press(/Team hours/);
  await screen.findByLabelText('March 2026: 1:00 h');
  return { seeded, device };
}

async function readSharedLines(device) {
  await waitFor(() => expect(device.documents.sharedFiles).toHaveLength(1));
  const bytes = await device.files.readBytes(device.documents.sharedFiles[0].uri);
  return Buffer.from(bytes).toString().split('\r\n');
}

test('a manager sees each person’s total for the chosen month', async () => {
  await openTeamHours();

  await press('Previous month');

  await screen.findByLabelText('February 2026: 5:00 h');
  expect(await screen.findByRole('button', { name: /Jonas Weber/ })).toHaveTextContent(/5:00 h1 entry/);
});

test('a person’s row opens their entries', async () => {
  await openTeamHours();

  await press(/Jonas Weber/);

  expect(await screen.findByText('-5 degrees')).toBeOnTheScreen();
});

test('the export has a row for each entry, notes as text, and a total from the summed minutes', async () => {
  const { device } = await openTeamHours();

  await press('Export CSV');
  await press('Share');

  expect(await readSharedLines(device)).toEqual([
    '\ufeffPerson,Date,Start,End,Break (minutes),Net minutes,Hours,Property,Process,Source,Note',
    "Jonas Weber,2026-03-02,08:00,08:30,10,20,0.33,Mühlenstraße 4,Stairwell inspection,Manual,'=1+1",
    "Jonas Weber,2026-03-03,08:00,08:20,0,20,0.33,,,Timer,'-5 degrees",
    'Jonas Weber,2026-03-04,08:00,08:20,0,20,0.33,,,Manual,',
    ',,,,,,,,,,',
    'Total Jonas Weber,,,,,60,1,,,,',
    '',
  ]);
  expect(device.documents.sharedFiles[0]).toEqual({
    format: 'csv',
    uri: expect.stringMatching(/Timesheet-March-2026\.csv$/),
  });
});

test('the export for German Excel has semicolons and decimal commas', async () => {
  const { device } = await openTeamHours();

  await press('Export CSV');
  await press('German', 'radio');
  await press('Share');

  expect((await readSharedLines(device))[3]).toBe('Jonas Weber;2026-03-04;08:00;08:20;0;20;0,33;;;Manual;');
});

test('the export warns of a timer that was started after the screen opened', async () => {
  const { seeded } = await openTeamHours();
  await seedTimeEntries(seeded, [{ start: '2026-03-11T11:00', end: null }]);

  await press('Export CSV');

  expect(await screen.findByLabelText('Timesheet March 2026')).toHaveTextContent(
    /One running timer is not counted/,
  );
});

test('the export names a person whose entries overlap', async () => {
  const { seeded } = await openTeamHours();
  await seedTimeEntries(seeded, [{ start: '2026-03-04T08:10', end: '2026-03-04T09:00' }]);

  await press('Export CSV');

  expect(await screen.findByLabelText('Timesheet March 2026')).toHaveTextContent(
    /Overlaps count twice: Jonas Weber\./,
  );
});

test('a worker without hours is named from the month of their first sign-in', async () => {
  const { seeded } = await openTeamHours();
  const firstSignInAt = Date.parse('2026-03-02T08:00');
  await seedRows(seeded, 'users', [{ ...seeded.users.secondWorker, firstSignInAt }]);

  await press('Previous month');
  await screen.findByLabelText('February 2026: 5:00 h');
  expect(screen.queryByText(/^No hours from/)).toBeNull();
  await press('Next month');

  expect(await screen.findByText('No hours from Aylin Demir.')).toBeOnTheScreen();
});

test('without a connection the month is neither shown nor exportable, until the connection returns', async () => {
  const { device } = await openTeamHours();

  await setConnected(device, false);

  expect(await screen.findByText('This month could not be loaded')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  await setConnected(device, true);
  expect(await screen.findByLabelText('March 2026: 1:00 h')).toBeOnTheScreen();
});

test('a worker cannot open the team’s hours', async () => {
  await launchAppAtNoon((await seedInspection()).users.worker, '/team-time');

  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
});
