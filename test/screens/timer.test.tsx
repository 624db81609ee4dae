import { screen } from '@testing-library/react-native';

import { seedTimeEntries } from '../../dev/seed/seedTimeEntries';
import { navigateTo, pickDateTime, press, setConnected } from '../support/renderApp';
import { seedInspection } from '../support/seedInspection';
import { launchAppAtNoon } from '../support/timeSteps';

/** Opens the Time tab at 12:00 with a timer that has run since `start`. */
async function openRunningTimer(start) {
  const seeded = await seedInspection();
  await seedTimeEntries(seeded, [{ start, end: null }]);
  const device = await launchAppAtNoon(seeded.users.worker);
  await screen.findByRole('button', { name: 'Stop timer' });
  return { seeded, device };
}

test('a timer that is started on the Time tab has a banner on the other tabs', async () => {
  await launchAppAtNoon((await seedInspection()).users.worker);

  await press('Start timer');
  await press('Mühlenstraße 4', 'radio');
  await navigateTo('/settings');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.getByRole('button', { name: 'Timer running: Mühlenstraße 4' })).toBeOnTheScreen();
});

test('a running timer shows the time since its start', async () => {
  await openRunningTimer('2026-03-11T10:35');

  expect(await screen.findByText(/^1:25:\d\d$/)).toBeOnTheScreen();
});

test('stopping the timer adds its time to the week', async () => {
  await openRunningTimer('2026-03-11T10:35');

  await press('Stop timer');

  expect(await screen.findByLabelText('This week: 1:25 h')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
});

test('a closed process lists its entries and offers no timer', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await seedTimeEntries(seeded, [
    { start: '2026-03-10T08:00', end: '2026-03-10T09:10', processId: seeded.process.id },
  ]);

  await launchAppAtNoon(seeded.users.worker, `/processes/${seeded.process.id}`);

  expect(await screen.findByRole('button', { name: /Tue 10 Mar/ })).toHaveTextContent(/1:10 h/);
  expect(screen.queryByRole('button', { name: 'Start timer' })).toBeNull();
});

test('after the clock was set back, stopping asks for the real end', async () => {
  await openRunningTimer('2026-03-11T14:00');

  await press('Stop timer');
  await screen.findByText('When did you finish?');
  await pickDateTime('End time', '2001-01-15T15:30');
  await press('Save');

  expect(await screen.findByLabelText('This week: 1:30 h')).toBeOnTheScreen();
});

describe('a timer that has run for 28 hours', () => {
  let context: Awaited<ReturnType<typeof openRunningTimer>>;

  beforeEach(async () => {
    context = await openRunningTimer('2026-03-10T08:00');
  });

  test('is recorded in full once the user confirms it', async () => {
    await press('Stop timer');
    await screen.findByText('Did you work 28:00 h?');
    await press('Save');

    expect(await screen.findByLabelText('This week: 28:00 h')).toBeOnTheScreen();
  });

  test('takes the real end when it is stopped from the banner', async () => {
    await navigateTo('/');
    await press('Stop timer');
    await pickDateTime('End date', '2026-03-10T12:00');
    await pickDateTime('End time', '2001-01-15T16:30');
    await press('Save');
    await navigateTo('/time');

    expect(await screen.findByLabelText('This week: 8:30 h')).toBeOnTheScreen();
  });

  test('refuses an end in the future', async () => {
    await press('Stop timer');
    await pickDateTime('End time', '2001-01-15T16:30');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('This end is in the future. Check the date.');
  });

  test('keeps running if the question is cancelled', async () => {
    await press('Stop timer');
    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Timer running: General work' })).toBeOnTheScreen();
  });

  test('asks for its end before another timer starts', async () => {
    await navigateTo(`/processes/${context.seeded.process.id}`);
    await press('Start timer');
    await pickDateTime('End date', '2026-03-10T12:00');
    await pickDateTime('End time', '2001-01-15T12:00');
    await press('Save');
    await press('Back');

    expect(await screen.findByLabelText('This week: 4:00 h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Timer running: Mühlenstraße 4' })).toBeOnTheScreen();
  });

  test('offers a correction when a timer of another device ends it', async () => {
    await setConnected(context.device, false);
    await seedTimeEntries(context.seeded, [{ start: '2026-03-11T11:00', end: null }]);
    await setConnected(context.device, true);

    await screen.findByText('Did you work 27:00 h?');
    await press('Correct');

    expect(await screen.findByRole('button', { name: 'End' })).toHaveAccessibilityValue({ text: '11:00' });
  });
});
