import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GiftedChat } from 'react-native-gifted-chat';

import { rowsPulled } from '@/redux/database/actions';

import { seedMessages, seedReadReceipt } from '../../dev/seed/seedMessages';
import {
  enterText,
  launchAppAs,
  navigateTo,
  performAction,
  press,
  renderApp,
  setConnected,
} from '../support/renderApp';
import { fetchServerRows, seedInspection, type SeededInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const MINUTE_MS = 60_000;

/** GiftedChat renders its content after its first layout. */
async function openThread({ process }: SeededInspection) {
  await navigateTo(`/processes/${process.id}/messages`);
  const chat = await screen.findByTestId('GC_WRAPPER');
  await performAction(() =>
    fireEvent(chat, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } }),
  );
}

async function launchThread(seeded: SeededInspection) {
  const device = await launchAppAs(seeded.users.worker);
  await openThread(seeded);
  return device;
}

async function sendText(text: string) {
  await enterText('Message', text);
  await press('Send');
}

function seedMessage(
  seeded: SeededInspection,
  author: 'worker' | 'manager',
  body: string,
  createdAt = Date.now(),
) {
  return seedMessages(seeded, seeded.process, [{ authorId: seeded.users[author].id, body, createdAt }]);
}

/** Holds back the timers of the 3 s poll interval, and returns a function that counts them. */
function trackPollTimers({ clock }: TestDevice) {
  const { startTimer } = clock;
  const pollTimers = new Set<unknown>();
  clock.startTimer = (callback, delayMs) => {
    if (delayMs !== 3000) return startTimer(callback, delayMs);
    pollTimers.add(callback);
    return () => pollTimers.delete(callback);
  };
  return () => pollTimers.size;
}

test('text and a photo written offline wait, and are sent on reconnect', async () => {
  const seeded = await seedInspection();
  const device = await launchThread(seeded);
  await setConnected(device, false);

  await press('Add a photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await sendText('The lock is broken.');
  await screen.findByRole('img', { name: 'Waiting to send' });
  await setConnected(device, true);

  await screen.findByRole('img', { name: 'Sent' });
  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(await fetchServerRows(seeded, 'messages', seeded.process.id)).toMatchObject([
    { body: 'The lock is broken.', attachmentIds: [expect.any(String)] },
  ]);
});

test('the temporary file of a sent photo is deleted', async () => {
  const { capture } = await launchThread(await seedInspection());
  const createPhoto = jest.spyOn(capture.imageEditor, 'createPhoto');
  await press('Add a photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await press('Send');

  await screen.findByRole('img', { name: 'Sent' });
  expect(existsSync(fileURLToPath(await createPhoto.mock.results[0].value))).toBe(false);
});

test('blank text cannot be sent', async () => {
  await launchThread(await seedInspection());

  await enterText('Message', ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('Retry sends a message that failed', async () => {
  const device = await launchThread(await seedInspection());
  device.network.injectFault('writeRows', 'lost_request');
  await sendText('On site now.');

  await press('Not sent · Retry');

  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
});

test('the details of a read message name its reader', async () => {
  const seeded = await seedInspection();
  await seedMessage(seeded, 'worker', 'On site now.');
  await seedReadReceipt(seeded, seeded.process, seeded.users.manager.id, Date.now());
  await launchThread(seeded);
  await screen.findByRole('img', { name: 'Read' });

  await press(/On site now/);

  expect(await screen.findByLabelText('Read by: Miriam Schuster')).toBeOnTheScreen();
});

test('an open thread shows a reply without a sync cycle, and marks it as read', async () => {
  const seeded = await seedInspection();
  const { network } = await launchThread(seeded);
  // The first request is the pull on opening, and the second is the first poll.
  await waitUntil(() => network.requestNames.filter((name) => name === 'fetchRow').length >= 2);

  const [reply] = await seedMessage(seeded, 'manager', 'Please check the cellar.');

  expect(await screen.findByText('Please check the cellar.')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await fetchServerRows(seeded, 'readReceipts', seeded.process.id)).toMatchObject([
      { id: seeded.users.worker.id, readThrough: reply?.createdAt },
    ]),
  );
});

test.each([
  { condition: 'offline', pauseThread: (device: TestDevice) => setConnected(device, false) },
  {
    condition: 'in the background',
    pauseThread: (device: TestDevice) => performAction(() => device.lifecycle.setValue(false)),
  },
  { condition: 'under another screen', pauseThread: () => press('Open process') },
])('a thread does not poll $condition', async ({ pauseThread }) => {
  const seeded = await seedInspection();
  const device = await launchAppAs(seeded.users.worker);
  const countPollTimers = trackPollTimers(device);
  await openThread(seeded);
  expect(countPollTimers()).toBe(1);

  await pauseThread(device);

  expect(countPollTimers()).toBe(0);
});

test('a status change lies between the messages', async () => {
  const seeded = await seedInspection({ status: 'in_progress' });
  await seedMessage(seeded, 'manager', 'Before the start', seeded.process.createdAt + 1);
  await seedMessage(seeded, 'worker', 'After the start');

  await launchThread(seeded);

  const newestFirst = await screen.findAllByText(/the start|Work started/);
  expect(newestFirst.map(({ props }) => props.children)).toEqual([
    'After the start',
    'Work started',
    'Before the start',
  ]);
});

test('day separators are in the language of the user', async () => {
  const seeded = await seedInspection();
  await seedMessage(seeded, 'manager', 'Guten Morgen', Date.parse('2020-03-02T09:00Z'));
  const client = await createTestClient(seeded.users.worker, {
    ...createTestDevice(),
    getLocales: () => ['de-DE'],
  });
  await client.close();

  await renderApp(client.device);
  await openThread(seeded);

  expect(await screen.findByRole('heading', { name: '02.03.2020' })).toBeOnTheScreen();
});

test('unsent text is still there after a restart', async () => {
  const seeded = await seedInspection();
  const device = await launchThread(seeded);
  await enterText('Message', 'The key is');
  await waitUntil(() => [...device.storage.rows.values()].some((value) => value.includes('The key is')));

  await renderApp(device);
  await openThread(seeded);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('The key is');
});

test('the author deletes a message after a confirmation', async () => {
  const seeded = await seedInspection();
  await seedMessage(seeded, 'worker', 'Wrong thread');
  await launchThread(seeded);

  await press(/Wrong thread/);
  await press('Delete message');
  await press('Delete');

  expect(screen.queryByText('Wrong thread')).toBeNull();
  await waitFor(async () =>
    expect(await fetchServerRows(seeded, 'messages', seeded.process.id)).toMatchObject([{ deleted: true }]),
  );
});

test('a message older than 15 minutes offers no deletion', async () => {
  const seeded = await seedInspection();
  await seedMessage(seeded, 'worker', 'On site now.', Date.now() - 16 * MINUTE_MS);
  await launchThread(seeded);

  await press(/On site now/);

  expect(await screen.findByText('A message can only be deleted within 15 minutes.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete message' })).toBeNull();
});

test('a deletion that arrives too late is refused, and the message returns with the explanation', async () => {
  const seeded = await seedInspection();
  await seedMessage(seeded, 'worker', 'Wrong thread', Date.now() - 20 * MINUTE_MS);
  const device = await launchThread(seeded);
  await setConnected(device, false);
  device.clock.setTime(Date.now() - 19 * MINUTE_MS);
  await press(/Wrong thread/);
  await press('Delete message');
  await press('Delete');

  device.clock.setTime(Date.now());
  await setConnected(device, true);

  expect(await screen.findByText('A message can only be deleted within 15 minutes.')).toBeOnTheScreen();
  expect(screen.getByText('Wrong thread')).toBeOnTheScreen();
});

test('a thread of 2,000 messages is shown in pages of 50', async () => {
  const seeded = await seedInspection();
  const client = await createTestClient(seeded.users.worker);
  const fields = {
    processId: seeded.process.id,
    authorId: seeded.users.worker.id,
    attachmentIds: [],
    deleted: false,
  };
  const rows = Array.from({ length: 2000 }, (_, index) => {
    const createdAt = seeded.process.createdAt + 1 + index;
    return {
      ...fields,
      id: `message-${index}`,
      body: `Number ${index}`,
      createdAt,
      updatedAt: createdAt,
      syncedAt: createdAt,
    };
  });
  client.dispatch(rowsPulled({ table: 'messages', rows }));
  await client.close();
  await renderApp(client.device);
  await openThread(seeded);
  const countListedMessages = () => screen.UNSAFE_getByType(GiftedChat).props.messages.length;
  expect(screen.getByText('Number 1999')).toBeOnTheScreen();
  expect(countListedMessages()).toBe(50);

  await press('Show earlier messages');

  expect(countListedMessages()).toBe(100);
});
