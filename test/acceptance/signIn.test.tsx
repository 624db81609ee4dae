import { screen, waitFor } from '@testing-library/react-native';

import { saveAnswers } from '@/redux/processThunks';
import { UnreachableError } from '@/services/errors';

import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { createTestIdentity, TEST_PASSWORD } from '../../dev/testLogins';
import { admin } from '../support/admin';
import { waitForMail } from '../support/mailbox';
import { createUniqueEmail, submitPasswordForm, waitForPasswordLink } from '../support/passwordLinks';
import { enterText, launchAppAs, performAction, press, renderApp, setConnected } from '../support/renderApp';
import { fetchServerValues, OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

let device;

beforeEach(() => {
  device = createTestDevice();
});

async function submitCredentials(email, password = TEST_PASSWORD) {
  await enterText('E-mail address', email);
  await enterText('Password', password);
  await press('Sign in');
}

function findTasksHeading() {
  return screen.findByRole('heading', { name: 'Tasks' });
}

test('an invitation leads from the mail to a first sign-in', async () => {
  const { users } = await seedOrganization(admin);
  const email = createUniqueEmail();
  await launchAppAs(users.admin, '/users');

  await press('Invite');
  await enterText('Name', 'Lena Vogt');
  await enterText('E-mail address', email);
  await press('Send invitation');
  await screen.findByRole('heading', { name: 'Invited' });
  await submitPasswordForm(await waitForPasswordLink(email), 'my own password');
  await renderApp(device);
  await submitCredentials(email, 'my own password');

  expect(await screen.findByText('No tasks assigned.')).toBeOnTheScreen();
});

describe('sign-in with a password', () => {
  test('names each missing input', async () => {
    await renderApp(device);

    await press('Sign in');

    expect(await screen.findByText('Enter your work e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('shows a wrong password inline', async () => {
    const { users } = await seedOrganization(admin);
    await renderApp(device);

    await submitCredentials(users.worker.email, 'wrong-password');

    expect(await screen.findByRole('alert')).toHaveTextContent('The e-mail address or password is wrong.');
  });

  test('refuses a deactivated user and keeps no token', async () => {
    const seeded = await seedOrganization(admin);
    await seedRows(seeded, 'users', [{ ...seeded.users.worker, active: false }]);
    await renderApp(device);

    await submitCredentials(seeded.users.worker.email);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your account is deactivated. Contact your admin.',
    );
    expect(device.connection.auth.currentUser).toBeNull();
  });

  test('offers a retry without a connection', async () => {
    const { users } = await seedOrganization(admin);
    device.network.setConnected(false);
    await renderApp(device);

    await submitCredentials(users.worker.email);
    await screen.findByText('No connection to the server');
    await setConnected(device, true);
    await press('Retry');

    expect(await findTasksHeading()).toBeOnTheScreen();
  });
});

test('an offline launch opens the stored profile without waiting for the sign-in service', async () => {
  const { users } = await seedInspection();
  await (await createTestClient(users.worker, device)).close();
  device.network.setConnected(false);
  device.authenticator.ensureToken = () => new Promise(() => undefined);

  await renderApp(device);

  expect(await screen.findByRole('button', { name: /Mühlenstraße 4/ })).toBeOnTheScreen();
});

describe('after the session has expired', () => {
  let seeded;

  beforeEach(async () => {
    seeded = await seedInspection({}, OPTIONAL_FORM);
    const client = await createTestClient(seeded.users.worker, device);
    client.dispatch(saveAnswers(seeded.process.id, { notes: 'Entered offline' }));
    await client.close();
    await device.authenticator.signOut();
    await renderApp(device);
    await press('Sign in');
    await screen.findByRole('heading', { name: 'Sign in again' });
  });

  test('the password alone signs in, and the pending work is sent', async () => {
    await enterText('Password', TEST_PASSWORD);
    await press('Sign in');

    await waitFor(async () => expect(await fetchServerValues(seeded)).toEqual({ notes: 'Entered offline' }));
    expect(await findTasksHeading()).toBeOnTheScreen();
  });

  test('Back returns to the tasks', async () => {
    await press('Back');

    expect(await screen.findByRole('button', { name: /Mühlenstraße 4/ })).toBeOnTheScreen();
  });
});

test('"Forgot password?" mails a link to the address that was entered for sign-in', async () => {
  const { users } = await seedOrganization(admin);
  await renderApp(device);

  await enterText('E-mail address', users.worker.email);
  await press('Forgot password?');
  await press('Send link');

  expect(await screen.findByRole('heading', { name: 'Check your inbox' })).toBeOnTheScreen();
  expect((await waitForMail(users.worker.email)).subject).toBe('Reset your Keyround password');
});

describe('the single sign-on button', () => {
  test('leads an invited user to Tasks', async () => {
    const { users } = await seedInspection();
    device.links.identity = createTestIdentity(users.worker.email);
    await renderApp(device);

    await press('Single sign-on');

    expect(await screen.findByRole('button', { name: /Mühlenstraße 4/ })).toBeOnTheScreen();
  });

  test('explains why an uninvited identity is refused', async () => {
    device.links.identity = createTestIdentity(createUniqueEmail());
    await renderApp(device);

    await press('Single sign-on');

    expect(await screen.findByRole('alert')).toHaveTextContent(/has not been invited to Keyround/);
  });

  test('shows no error when the user closes the browser', async () => {
    const openAuthSession = jest.spyOn(device.links, 'openAuthSession');
    await renderApp(device);

    await press('Single sign-on');
    await waitFor(() => expect(openAuthSession).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Sign in', disabled: false });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is hidden without an identity provider', async () => {
    const fetchOptions = jest
      .spyOn(device.authenticator, 'fetchSignInOptions')
      .mockResolvedValue({ hasIdentityProvider: false });

    await renderApp(device);
    await waitFor(() => expect(fetchOptions).toHaveBeenCalled());
    await performAction(() => fetchOptions.mock.results[0].value);

    expect(screen.queryByRole('button', { name: 'Single sign-on' })).toBeNull();
  });

  test('appears once the server is reachable', async () => {
    jest.spyOn(device.authenticator, 'fetchSignInOptions').mockRejectedValueOnce(new UnreachableError());

    await renderApp(device);
    await performAction(() => device.clock.advanceTime(5000));

    expect(await screen.findByRole('button', { name: 'Single sign-on' })).toBeOnTheScreen();
  });
});
