import { screen } from '@testing-library/react-native';

import { sendChange } from '../support/commandClient';
import { createField } from '../support/domainFactories';
import { openFormAsWorker, submitForm, waitForServerStatus } from '../support/formSteps';
import { performAction, press } from '../support/renderApp';
import {
  createTemplateContent,
  fetchServerProcess,
  fetchServerValues,
  seedInspection,
} from '../support/seedInspection';

async function openStampForm({ isGpsRequired = false, ...locationFields }) {
  const content = createTemplateContent([createField('stamp', 'gps_stamp', { required: false })]);
  const seeded = await seedInspection({}, { ...content, isGpsRequired });
  const device = await openFormAsWorker(seeded);
  Object.assign(device.location, locationFields);
  return { ...seeded, device };
}

test('check 7: with location permission denied, Submit succeeds and the GPS value reads "not available"', async () => {
  const seeded = await openStampForm({ access: 'permission_denied' });

  await submitForm(seeded);

  expect(screen.getByText('Location: not available')).toBeOnTheScreen();
});

test('with location permission denied, a GPS stamp records "not available"', async () => {
  await openStampForm({ access: 'permission_denied' });

  await press('Record location');

  expect(await screen.findByText('not available')).toBeOnTheScreen();
});

test('a fix worse than 100 m is shown as approximate', async () => {
  await openStampForm({ position: { lat: 52.5, lng: 13.4, accuracyM: 250 } });

  await press('Record location');

  expect(await screen.findByText('52.50000, 13.40000 (±250 m, approximate)')).toBeOnTheScreen();
});

test.each(['permission_denied', 'services_disabled'])(
  'if GPS is required, %s blocks Submit and offers the settings',
  async (access) => {
    const { device } = await openStampForm({ isGpsRequired: true, access });

    await press('Submit');
    await press('Open settings');

    expect(device.links.settingsOpenCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Record location' })).toBeOnTheScreen();
  },
);

test('if GPS is required, a request that never returns does not block Submit', async () => {
  const seeded = await openStampForm({ isGpsRequired: true, position: null });

  await press('Submit');
  await performAction(() => seeded.device.clock.advanceTime(10_000));

  await waitForServerStatus(seeded, 'submitted');
  expect((await fetchServerProcess(seeded)).history.at(-1).gps).toEqual({
    status: 'unavailable',
    reason: 'no_fix',
  });
});

test('a resubmission from elsewhere changes neither the stamp nor the first submit location', async () => {
  const seeded = await openStampForm({});
  await press('Record location');
  await submitForm(seeded);
  await sendChange(seeded.users.manager, seeded.process.id, {
    type: 'return',
    expectedSubmissionCount: 1,
    comment: 'Again',
  });
  seeded.device.location.position = { lat: 48.14, lng: 11.58, accuracyM: 10 };

  await openFormAsWorker(seeded, seeded.device);
  await submitForm(seeded);

  const submitEvents = (await fetchServerProcess(seeded)).history.filter(({ type }) => type === 'submit');
  expect(submitEvents.map(({ gps }) => gps.lat)).toEqual([52.52, 48.14]);
  expect((await fetchServerValues(seeded)).stamp.lat).toBe(52.52);
});
