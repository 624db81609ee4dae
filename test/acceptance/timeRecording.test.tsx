import { screen, waitFor } from '@testing-library/react-native';

import { sortByStart } from '@/domain/entities/timeEntry';

import { seedProcess } from '../../dev/seed/seedProcess';
import { launchAppAs, navigateTo, press } from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { pickEntryTimes } from '../support/timeSteps';

test('check 8: starting a timer on process B stops the timer of process A and saves its entry', async () => {
  const seeded = await seedInspection();
  const processB = await seedProcess(seeded, { template: seeded.template, propertyId: seeded.property.id });
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);
  await press('Start timer');
  await press('Back');
  await navigateTo(`/processes/${processB.id}`);

  await press('Start timer');

  await waitFor(async () => {
    const entries = sortByStart(await fetchServerRows(seeded, 'timeEntries'));
    expect(entries).toMatchObject([
      { processId: seeded.process.id, source: 'timer', end: entries[1]?.start },
      { processId: processB.id, source: 'timer', end: null },
    ]);
  });
});

test('check 9: a manual entry with the end before the start is rejected with a message', async () => {
  const seeded = await seedInspection();
  await launchAppAs(seeded.users.worker, '/time');
  await press('Add time');
  await pickEntryTimes('14:00', '09:00');

  await press('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
  await press('Back');
  await press('Discard');
  expect(await screen.findByText('No time recorded')).toBeOnTheScreen();
});
