import { screen, waitFor, within } from '@testing-library/react-native';

import { STAIRWELL_INSPECTION } from '../../dev/seed/inspectionTemplate';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedAnswers } from '../../dev/seed/seedProcess';
import { seedProperty, seedTemplate } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { enterText, launchAppAs, pickDateTime, press, selectOption } from '../support/renderApp';
import { fetchServerProcess, fetchServerRows, seedInspection } from '../support/seedInspection';

test('check 2: a process that the manager creates is under Upcoming for the worker, as assigned', async () => {
  const seeded = await seedOrganization(admin);
  await seedProperty(seeded);
  await seedTemplate(seeded, STAIRWELL_INSPECTION);
  await launchAppAs(seeded.users.manager);

  await press('New process');
  await selectOption('Form', 'Stairwell inspection');
  await selectOption('Property', 'Mühlenstraße 4');
  await selectOption('Assignee', 'Jonas Weber');
  await pickDateTime('Due date', '2099-02-01T12:00');
  await press('Create');
  await screen.findByText('Created for Jonas Weber');
  await waitFor(async () => expect(await fetchServerRows(seeded, 'processes')).toHaveLength(1));
  await launchAppAs(seeded.users.worker);

  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();
  expect(
    within(screen.getByRole('button', { name: /Mühlenstraße 4/ })).getByText('Assigned'),
  ).toBeOnTheScreen();
});

test('check 6: a return without a comment is refused', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}`);

  await press('Return');
  await screen.findByLabelText('Comment');
  await press('Return');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Add a comment so that your colleague knows what to correct.',
  );
  await press('Cancel');
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test('check 6: after a return with a comment, the worker sees the status and the comment', async () => {
  const seeded = await seedInspection({ status: 'submitted' });
  await launchAppAs(seeded.users.manager, `/processes/${seeded.process.id}`);

  await press('Return');
  await enterText('Comment', 'The photo is blurred.');
  await press('Return');
  await waitFor(async () => expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'returned' }));
  await launchAppAs(seeded.users.worker);
  await press(/Mühlenstraße 4/);

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
  expect(screen.getAllByText('The photo is blurred.')[0]).toBeOnTheScreen();
});

test('check 10: the fields of an approved process are read-only', async () => {
  const seeded = await seedInspection({ status: 'approved' });
  await seedAnswers(seeded, seeded.process, { hasDamage: false, notes: 'Clean and dry' });
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);

  await press('Open form');

  expect(await screen.findByText('Clean and dry')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Notes')).toBeNull();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});
