import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedContact, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { sendChange } from '../support/commandClient';
import { openFormAsWorker, submitForm, waitForServerStatus } from '../support/formSteps';
import {
  enterText,
  launchAppAs,
  navigateTo,
  performAction,
  pickDateTime,
  press,
  selectOption,
  setConnected,
} from '../support/renderApp';
import {
  fetchServerProcess,
  fetchServerRows,
  OPTIONAL_FORM,
  seedInspection,
} from '../support/seedInspection';

async function openProcessAs(loginName, processFields) {
  const seeded = await seedInspection(processFields, OPTIONAL_FORM);
  return { ...seeded, device: await launchAppAs(seeded.users[loginName], `/processes/${seeded.process.id}`) };
}

describe('New process', () => {
  async function openNewProcess(seeded) {
    const device = await launchAppAs(seeded.users.manager, `/processes/new?propertyId=${seeded.property.id}`);
    await selectOption('Form', 'Stairwell inspection');
    return device;
  }

  test('stores the unit, due date and contacts, as a draft without an assignee', async () => {
    const seeded = await seedInspection();
    const unit = await seedUnit(seeded, { propertyId: seeded.property.id });
    const contact = await seedContact(seeded, { propertyId: seeded.property.id });
    await openNewProcess(seeded);

    await selectOption('Unit', 'Flat 3');
    await pickDateTime('Due date', '2031-02-01T00:30');
    await press('Contacts');
    await press('Greta Lindqvist', 'checkbox');
    await press('Done');
    await press('Create');

    const expected = { status: 'draft', unitId: unit.id, dueDate: '2031-02-01', contactIds: [contact.id] };
    await waitFor(async () =>
      expect(await fetchServerRows(seeded, 'processes')).toContainEqual(expect.objectContaining(expected)),
    );
  });

  test('a double tap on Create queues one process', async () => {
    await setConnected(await openNewProcess(await seedInspection()), false);
    const createButton = screen.getByRole('button', { name: 'Create' });

    await performAction(() => [fireEvent.press(createButton), fireEvent.press(createButton)]);
    await screen.findByText('Created as a draft');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Offline · 1' })).toBeOnTheScreen();
  });

  test('names each missing choice', async () => {
    await launchAppAs((await seedInspection()).users.manager, '/processes/new');

    await press('Create');

    expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
      'Choose a form.',
      'Choose a property.',
    ]);
  });

  test('asks before it discards input', async () => {
    await openNewProcess(await seedInspection());

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('offers an admin without templates to create one', async () => {
    await launchAppAs((await seedOrganization(admin)).users.admin, '/processes/new');

    expect(screen.getByRole('button', { name: 'New template' })).toBeOnTheScreen();
  });

  test('is not available to a worker', async () => {
    await launchAppAs((await seedInspection()).users.worker, '/processes/new');

    expect(screen.getByText('Not available for your role')).toBeOnTheScreen();
  });
});

test('assigning a draft makes it assigned', async () => {
  const seeded = await openProcessAs('manager', { status: 'draft' });

  await press('Assign');
  await selectOption('Assignee', 'Jonas Weber');
  await press('Save');

  await waitFor(async () =>
    expect(await fetchServerProcess(seeded)).toMatchObject({
      status: 'assigned',
      assigneeId: seeded.users.worker.id,
    }),
  );
});

test('a reassignment and a new due date each appear in the history', async () => {
  await openProcessAs('manager');

  await press('More actions');
  await press('Reassign or edit');
  await selectOption('Assignee', 'Aylin Demir');
  await pickDateTime('Due date', '2031-03-04T12:00');
  await press('Save');

  expect(await screen.findByText('Assigned to Aylin Demir')).toBeOnTheScreen();
  expect(screen.getByText('Due date changed to 4 Mar 2031')).toBeOnTheScreen();
});

test('Start opens the form of a process in progress', async () => {
  const seeded = await openProcessAs('worker');

  await press('Start');

  await waitForServerStatus(seeded, 'in_progress');
  expect(screen.getByLabelText('Notes')).toBeOnTheScreen();
});

test('Submit on an incomplete process opens the form at its errors', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  await launchAppAs(seeded.users.worker, `/processes/${seeded.process.id}`);

  await press('Submit');

  expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
});

test('a returned process can be submitted again without an edit', async () => {
  const seeded = await openProcessAs('worker', { status: 'returned' });

  await submitForm(seeded);

  expect((await fetchServerProcess(seeded)).history.slice(-3).map(({ type }) => type)).toEqual([
    'return',
    'start',
    'submit',
  ]);
});

test('a confirmed approval leaves Export PDF as the next action', async () => {
  const seeded = await openProcessAs('manager', { status: 'submitted' });

  await press('Approve');
  await press('Approve');

  await waitForServerStatus(seeded, 'approved');
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
});

test('Approve is disabled until the submitted answers have arrived', async () => {
  const seeded = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  const device = await launchAppAs(seeded.users.manager);
  await sendChange(seeded.users.worker, seeded.process.id, {
    type: 'submit',
    gps: { status: 'unavailable', reason: 'no_fix' },
  });
  device.network.injectFault('fetchRows', 'lost_request');

  await navigateTo(`/processes/${seeded.process.id}/form`);
  await screen.findByText('Not on this phone yet');
  await setConnected(device, false);
  await navigateTo(`/processes/${seeded.process.id}`);

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('cancelling records the reason', async () => {
  const seeded = await openProcessAs('manager');

  await press('More actions');
  await press('Cancel process');
  await enterText('Reason', 'The building was sold.');
  await press('Cancel process');

  await waitForServerStatus(seeded, 'cancelled');
  expect(screen.getByText('The building was sold.')).toBeOnTheScreen();
});

test.each(['draft', 'approved'])(
  'a deleted %s process leaves the list, and the server records who deleted it',
  async (status) => {
    const seeded = await openProcessAs('manager', { status });

    await press('More actions');
    await press('Delete process');
    await press('Delete');

    expect(await screen.findByText('No processes yet')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await fetchServerProcess(seeded)).history.at(-1)).toMatchObject({
        type: 'delete',
        actorId: seeded.users.manager.id,
      }),
    );
  },
);

test('a contact of the process can be called', async () => {
  const seeded = await seedInspection();
  const process = await seedProcess(seeded, {
    template: seeded.template,
    propertyId: seeded.property.id,
    contactIds: [(await seedContact(seeded)).id],
  });
  const device = await launchAppAs(seeded.users.worker, `/processes/${process.id}`);

  await press('Call Greta Lindqvist');

  expect(device.links.openedUrls).toEqual(['tel:+493023125101']);
});

test('answers entered offline in a process that was cancelled meanwhile stay as a read-only copy', async () => {
  const seeded = await seedInspection({}, OPTIONAL_FORM);
  const device = await openFormAsWorker(seeded);
  await setConnected(device, false);
  await enterText('Notes', 'Written in the cellar');
  await sendChange(seeded.users.manager, seeded.process.id, { type: 'cancel', comment: '' });

  await setConnected(device, true);

  expect(await screen.findByRole('button', { name: 'Remove local copy' })).toBeOnTheScreen();
  expect(screen.getByText('This process was closed by a manager')).toBeOnTheScreen();
  expect(screen.getByText('Written in the cellar')).toBeOnTheScreen();
});
