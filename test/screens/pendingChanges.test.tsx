import { screen } from '@testing-library/react-native';

import { newProcessSchema } from '@/domain/processes/process';
import { saveContact } from '@/features/contacts/contactThunks';
import { saveProperty, saveUnit } from '@/features/properties/propertyThunks';
import { changeProcess, createProcesses, saveAnswers, submitProcess } from '@/redux/processThunks';

import { seedRows } from '../../dev/seed/seedOrganization';
import { seedContact, seedUnit } from '../../dev/seed/seedRecords';
import { addPhoto, enqueueMessage, enqueueTimeEntry, NO_GPS_FIX } from '../support/clientActions';
import { sendChange } from '../support/commandClient';
import { navigateTo, press, renderApp } from '../support/renderApp';
import { fetchServerRows, OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { createTestClient, type TestClient } from '../support/testClient';

async function openPendingChanges(client: TestClient, { isConnected }) {
  await client.close();
  client.device.network.setConnected(isConnected);
  await renderApp(client.device);
  await navigateTo('/settings');
  await press('Show changes');
  await screen.findByRole('heading', { name: 'Pending changes' });
}

function listMissingTexts(expectedTexts: string[]) {
  return expectedTexts.filter((text) => screen.queryAllByText(text).length === 0);
}

test('field work is listed in the user’s words, with the answers and the photos of a process grouped', async () => {
  const { users, process } = await seedInspection({}, OPTIONAL_FORM);
  const client = await createTestClient(users.worker);
  client.dispatch(saveAnswers(process.id, { notes: 'Clean and dry', count: 2 }));
  await addPhoto(client, process.id);
  await addPhoto(client, process.id);
  client.dispatch(submitProcess(process.id, NO_GPS_FIX));
  enqueueMessage(client, process.id, 'Key is in the box');
  client.device.clock.setTime(Date.parse('2026-03-11T12:00'));
  enqueueTimeEntry(client);

  await openPendingChanges(client, { isConnected: false });

  expect(
    listMissingTexts([
      'Process started',
      '2 answers',
      '2 photos',
      'Process submitted',
      'Mühlenstraße 4 · Stairwell inspection',
      'Key is in the box · Mühlenstraße 4 · Stairwell inspection',
      'Time entry',
      '11 Mar 2026, 11:00',
    ]),
  ).toEqual([]);
});

test('changes to records are listed with their address or name', async () => {
  const seeded = await seedInspection();
  const unit = await seedUnit(seeded, { propertyId: seeded.property.id });
  const contact = await seedContact(seeded);
  const client = await createTestClient(seeded.users.admin);
  client.dispatch(saveProperty(seeded.property.id, { name: 'Alte Mühle' }));
  client.dispatch(saveUnit(unit.id, unit.propertyId, { floor: 2 }));
  client.dispatch(saveContact(contact.id, { phone: null }));
  client.dispatch(changeProcess(seeded.process.id, { type: 'delete' }));

  await openPendingChanges(client, { isConnected: false });

  expect(
    listMissingTexts([
      'Mühlenstraße 4',
      'Mühlenstraße 4 · Flat 3',
      'Greta Lindqvist',
      'Process deleted',
      'Mühlenstraße 4 · Stairwell inspection',
    ]),
  ).toEqual([]);
});

test('a local copy is listed with its reason and opens its process', async () => {
  const { users, process } = await seedInspection({ status: 'in_progress' }, OPTIONAL_FORM);
  const client = await createTestClient(users.worker);
  client.dispatch(saveAnswers(process.id, { notes: 'Clean and dry', count: 2 }));
  await sendChange(users.manager, process.id, { type: 'cancel', comment: '' });
  await client.runCycle();
  await openPendingChanges(client, { isConnected: true });

  await press(/This process was closed by a manager/);

  expect(await screen.findByRole('heading', { name: 'Stairwell inspection' })).toBeOnTheScreen();
});

describe('a new process that the server refused', () => {
  let seeded: Awaited<ReturnType<typeof seedInspection>>;

  beforeEach(async () => {
    seeded = await seedInspection();
    const client = await createTestClient(seeded.users.manager);
    client.dispatch(createProcesses([{ ...newProcessSchema.strip().parse(seeded.process), id: 'refused' }]));
    enqueueMessage(client, 'refused');
    await seedRows(seeded, 'users', [{ ...seeded.users.worker, active: false }]);
    await client.runCycle();
    await openPendingChanges(client, { isConnected: true });
  });

  test('shows the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('The assignee’s account is deactivated.');
  });

  test('is sent by Retry once the cause is gone', async () => {
    await seedRows(seeded, 'users', [seeded.users.worker]);

    await press('Retry: New process');

    await screen.findByText('Nothing left to send');
    expect(await fetchServerRows(seeded, 'processes')).toHaveLength(2);
  });

  test('is discarded with its message after a confirmation that names the message', async () => {
    await press('Discard: New process');
    await screen.findByText(/This goes with it: Message\.$/);
    await press('Discard');

    await screen.findByText('Nothing left to send');
    expect(await fetchServerRows(seeded, 'processes')).toHaveLength(1);
  });

  test('stays if the Discard is cancelled', async () => {
    await press('Discard: New process');
    await press('Cancel');

    expect(await screen.findByRole('button', { name: 'Retry: New process' })).toBeOnTheScreen();
  });
});
