import { screen, waitFor } from '@testing-library/react-native';

import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedNewOrganization } from '../../dev/seed/seedNewOrganization';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import type { LoginName } from '../../dev/testLogins';
import { admin } from '../support/admin';
import { enterText, launchAppAs, press, renderApp, setConnected } from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';

async function openSettings(loginName: LoginName = 'worker') {
  const seeded = await seedOrganization(admin);
  const device = await launchAppAs(seeded.users[loginName], '/settings');
  await screen.findByRole('heading', { name: 'Settings' });
  return { seeded, device };
}

async function renameOffline(device) {
  await setConnected(device, false);
  await press('Edit profile');
  await enterText('Name', 'Jonas Kaya');
  await enterText('Phone', '030 23125 140');
  await press('Save');
}

test('Settings shows the profile, the organization, the app version and the last sync', async () => {
  const { seeded } = await openSettings();

  expect(screen.getByRole('heading', { name: 'Jonas Weber' })).toBeOnTheScreen();
  expect(screen.getByLabelText(`E-mail: ${seeded.users.worker.email}`)).toBeOnTheScreen();
  expect(screen.getByLabelText('Organization: Lindenhof Housing')).toBeOnTheScreen();
  expect(screen.getByLabelText('App version: 1.2.3')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Last sync: \d+ \w+ \d{4}, \d\d:\d\d$/)).toBeOnTheScreen();
});

test.each([
  ['admin', 3],
  ['manager', 0],
] as const)('the %s has %i administration rows', async (loginName, expectedCount) => {
  await openSettings(loginName);

  expect(screen.queryAllByText(/^(Templates|Users|Import)$/)).toHaveLength(expectedCount);
});

test('a profile edit made offline shows at once and counts as pending', async () => {
  const { device } = await openSettings();

  await renameOffline(device);

  expect(await screen.findByRole('heading', { name: 'Jonas Kaya' })).toBeOnTheScreen();
  expect(screen.getByText('030 23125 140')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pending changes: 1')).toBeOnTheScreen();
});

test('a blank name and an invalid phone each get a message', async () => {
  await openSettings();
  await press('Edit profile');

  await enterText('Name', ' ');
  await enterText('Phone', '12');
  await press('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(screen.getByText('Enter one phone number, such as +49 30 123456.')).toBeOnTheScreen();
});

test('"Sync now" sends a change that waits for its retry', async () => {
  const { device, seeded } = await openSettings();
  await renameOffline(device);
  const rejectRequest = jest.fn(() => Promise.reject(new Error('Injected failure')));
  device.network.injectFault('updateProfile', rejectRequest);
  await setConnected(device, true);
  await waitFor(() => expect(rejectRequest).toHaveBeenCalled());

  await press('Sync now');

  expect(await screen.findByText('Everything is up to date.')).toBeOnTheScreen();
  expect(await fetchServerRows(seeded, 'users')).toContainEqual(
    expect.objectContaining({ name: 'Jonas Kaya' }),
  );
});

test('"Sync now" without a connection says so', async () => {
  const { device } = await openSettings();
  await setConnected(device, false);

  await press('Sync now');

  expect(await screen.findByText(/^No connection to the server/)).toBeOnTheScreen();
});

test('the chosen language applies at once and after a restart', async () => {
  const { device } = await openSettings();

  await press('Deutsch', 'radio');
  await screen.findByRole('heading', { name: 'Optionen' });
  await renderApp(device);

  expect(await screen.findByRole('heading', { name: 'Aufgaben' })).toBeOnTheScreen();
});

test('the dark appearance has light text', async () => {
  await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Display' })).toHaveStyle({ color: '#FFFFFF' });
});

test('sign-out without unsent changes has no warning and opens sign-in', async () => {
  await openSettings();

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('sign-out warns of unsent changes, which are sent at the next sign-in', async () => {
  const { device, seeded } = await openSettings();
  await renameOffline(device);

  await press('Sign out');
  await screen.findByText('You have unsent changes');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await setConnected(device, true);
  await launchAppAs(seeded.users.worker, undefined, device);

  expect(await fetchServerRows(seeded, 'users')).toContainEqual(
    expect.objectContaining({ name: 'Jonas Kaya' }),
  );
});

describe('the setup checklist', () => {
  test('offers no process before a form is published', async () => {
    const seeded = await seedNewOrganization(admin);
    await seedProperty(seeded);

    await launchAppAs(seeded.users.admin);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New process' })).toBeNull();
  });

  test('leads to the first process without a colleague', async () => {
    const seeded = await seedNewOrganization(admin);
    await Promise.all([seedProperty(seeded), seedTemplate(seeded, STAIRWELL_INSPECTION)]);
    await launchAppAs(seeded.users.admin);
    await screen.findByText('2 of 3');

    await press('New process');

    expect(await screen.findByRole('heading', { name: 'New process' })).toBeOnTheScreen();
  });

  test('is gone once the organization has a process', async () => {
    await launchAppAs((await seedInspection()).users.admin);

    expect(screen.queryByRole('heading', { name: 'Get started' })).toBeNull();
  });
});
