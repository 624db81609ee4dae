import { screen } from '@testing-library/react-native';

import { saveAnswers } from '@/redux/processThunks';

import { enterText, navigateTo, press, renderApp } from '../support/renderApp';
import { createTemplateContent, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

/** Returns a phone without signal that has stored `answerCount` unsent answers, and whose app is closed. */
async function storeUnsentAnswers(answerCount: number) {
  const fields = Array.from({ length: answerCount }, (_, index) => ({
    key: `item${index}`,
    label: `Item ${index}`,
    type: 'text' as const,
    required: false,
  }));
  const content = createTemplateContent([
    { key: 'photo', label: 'Overview', type: 'photo', required: false },
    ...fields,
  ]);
  const { users, process } = await seedInspection({ status: 'in_progress' }, content);
  const client = await createTestClient(users.worker);
  client.device.network.setConnected(false);
  client.dispatch(saveAnswers(process.id, Object.fromEntries(fields.map(({ key }) => [key, 'Dry']))));
  await client.close();
  return { device: client.device, formRoute: `/processes/${process.id}/form` };
}

test('after a failed read at launch nothing is written, and Retry opens the app with its pending changes', async () => {
  const { device } = await storeUnsentAnswers(3);
  const writeCount = device.storage.writes.length;
  device.storage.areReadsFailing = true;

  await renderApp(device);
  expect(screen.getByRole('heading', { name: 'Your data could not be opened' })).toBeOnTheScreen();
  expect(device.storage.writes).toHaveLength(writeCount);

  device.storage.areReadsFailing = false;
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Offline · 3' })).toBeOnTheScreen();
});

test('data of a newer version stays untouched, with a message to update the app', async () => {
  const { device } = await storeUnsentAnswers(1);
  const { rows } = device.storage;
  rows.set([...rows.keys()].at(-1)!, JSON.stringify({ formatVersion: 2, content: 'unknown' }));
  const storedRows = new Map(rows);

  await renderApp(device);

  expect(screen.getByRole('heading', { name: 'Update Keyround' })).toBeOnTheScreen();
  expect(rows).toEqual(storedRows);
});

test('with a token refresh that never ends, Tasks opens with its pending changes', async () => {
  const { device } = await storeUnsentAnswers(2);
  device.network.setConnected(true);
  device.authenticator.ensureToken = () => new Promise(() => undefined);

  await renderApp(device);

  expect(await screen.findByRole('button', { name: /Mühlenstraße 4/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2 pending' })).toBeOnTheScreen();
});

describe('with a full disk', () => {
  async function editOnFullDisk() {
    const { device, formRoute } = await storeUnsentAnswers(10);
    await renderApp(device);
    await navigateTo(formRoute);
    await screen.findByText('Saved');
    device.storage.areWritesFailing = true;
    device.files.areWritesFailing = true;
    await enterText('Item 0', 'Wet');
    await screen.findByText('Storage full');
    return { device, formRoute };
  }

  test('the form shows a notice instead of Saved, until Retry succeeds', async () => {
    const { device } = await editOnFullDisk();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();

    device.storage.areWritesFailing = false;
    await press('Retry');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.queryByText('Storage full')).toBeNull();
  });

  test('a photo whose file cannot be stored is not attached', async () => {
    await editOnFullDisk();
    await press('Add photo: Overview');

    await press('Take photo');

    expect(
      await screen.findByText('This phone’s storage is full. Free up space and try again.'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Photo 1/ })).toBeNull();
  });

  test('the ten saved answers are there after a restart', async () => {
    const { device, formRoute } = await editOnFullDisk();

    await renderApp(device);
    await screen.findByRole('button', { name: 'Offline · 10' });
    await navigateTo(formRoute);

    expect(await screen.findByLabelText('Item 0')).toHaveDisplayValue('Dry');
  });
});
