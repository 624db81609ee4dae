import { screen, waitFor } from '@testing-library/react-native';

import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { launchAppAs, navigateTo, press, setConnected } from '../support/renderApp';
import { seedInspection } from '../support/seedInspection';

async function launchApp() {
  return launchAppAs((await seedOrganization(admin)).users.worker);
}

afterEach(() => jest.restoreAllMocks());

test('the durations of the launch and of a sync cycle are reported', async () => {
  const { diagnostics } = await launchApp();

  expect(new Set(diagnostics.timings.map(({ name }) => name))).toEqual(new Set(['launch', 'sync']));
});

test('the route is reported without the values of its parameters', async () => {
  const seeded = await seedInspection();

  const { diagnostics } = await launchAppAs(
    seeded.users.worker,
    `/processes/${seeded.process.id}/form?focus=errors`,
  );

  await waitFor(() => expect(diagnostics.routePattern).toBe('/processes/[processId]/form'));
});

describe('after a render error', () => {
  async function crashWithUnsentTimer() {
    const seeded = await seedInspection();
    // The profile card cannot render a user without a name.
    await seedRows(seeded, 'users', [Object.assign({ ...seeded.users.worker }, { name: null })]);
    const device = await launchAppAs(seeded.users.worker, '/time');
    await setConnected(device, false);
    await press('Start timer');
    await press('General work', 'radio');
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await navigateTo('/settings');
    return device;
  }

  test('the recovery screen appears and the error is reported', async () => {
    const { diagnostics } = await crashWithUnsentTimer();

    expect(await screen.findByRole('heading', { name: 'Keyround ran into a problem' })).toBeOnTheScreen();
    expect(diagnostics.errors).toMatchObject([{ name: 'TypeError' }]);
  });

  test('Restart opens Tasks and keeps unsent work', async () => {
    await crashWithUnsentTimer();

    await press('Restart Keyround');

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Timer running: General work' })).toBeOnTheScreen();
  });
});

describe('an error outside rendering', () => {
  const error = new RangeError('Thrown by a timer callback');
  const originalHandler = ErrorUtils.getGlobalHandler();
  const nativeHandler = jest.fn();

  beforeEach(() => ErrorUtils.setGlobalHandler(nativeHandler.mockClear()));
  afterAll(() => ErrorUtils.setGlobalHandler(originalHandler));

  test('is reported and passed to React Native', async () => {
    const { diagnostics } = await launchApp();

    ErrorUtils.getGlobalHandler()(error, false);

    expect(diagnostics.errors).toEqual([error]);
    expect(nativeHandler.mock.calls).toEqual([[error, false]]);
  });

  test('that is fatal reaches React Native only after its report was sent', async () => {
    const { diagnostics } = await launchApp();
    const steps: string[] = [];
    diagnostics.waitUntilSent = () => Promise.resolve().then(() => void steps.push('sent'));
    nativeHandler.mockImplementationOnce(() => steps.push('terminated'));

    ErrorUtils.getGlobalHandler()(error, true);

    await waitFor(() => expect(steps).toEqual(['sent', 'terminated']));
  });
});
