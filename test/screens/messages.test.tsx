import { screen, within } from '@testing-library/react-native';

import { seedMessages } from '../../dev/seed/seedMessages';
import { seedRows } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedContact, seedProperty } from '../../dev/seed/seedRecords';
import { waitForMail } from '../support/mailbox';
import { enterText, launchAppAs, press, setConnected } from '../support/renderApp';
import { seedInspection } from '../support/seedInspection';

/** Seeds four messages of the manager at Mühlenstraße 4, and a later one at Lindenallee 12. */
async function seedThreads() {
  const seeded = await seedInspection();
  const property = await seedProperty(seeded, { name: 'Lindenhof', street: 'Lindenallee 12' });
  const otherProcess = await seedProcess(seeded, { template: seeded.template, propertyId: property.id });
  const authorId = seeded.users.manager.id;
  const messageSeeds = ['First', 'Second', 'Third', 'Fourth'].map((body, index) => ({
    authorId,
    body,
    createdAt: seeded.process.createdAt + index,
  }));
  await seedMessages(seeded, seeded.process, messageSeeds);
  await seedMessages(seeded, otherProcess, [{ authorId, body: 'The key is in the office.' }]);
  return seeded;
}

async function seedProcessWithContact(contactFields = {}) {
  const seeded = await seedInspection();
  const contact = await seedContact(seeded, contactFields);
  await seedRows(seeded, 'processes', [{ ...seeded.process, contactIds: [contact.id] }]);
  return { ...seeded, contact };
}

describe('Messages tab', () => {
  test('lists the threads with address, last message and unread count, the latest first', async () => {
    await launchAppAs((await seedThreads()).users.worker, '/messages');

    const rows = await screen.findAllByRole('button', { name: /Stairwell inspection/ });

    expect(rows[0]).toHaveTextContent(/Lindenallee 12.*Miriam Schuster: The key is in the office\./);
    expect(rows[1]).toHaveTextContent(/Mühlenstraße 4.*Miriam Schuster: Fourth/);
    expect(within(rows[1]!).getByLabelText('4 unread')).toBeOnTheScreen();
  });

  test('opening a thread takes its messages off the badge', async () => {
    await launchAppAs((await seedThreads()).users.worker, '/messages');
    await screen.findByLabelText('Messages, 5 unread');

    await press(/Mühlenstraße 4/);
    await press('Back');

    expect(await screen.findByLabelText('Messages, 1 unread')).toBeOnTheScreen();
  });

  test('search finds a thread by the text of an earlier message', async () => {
    await launchAppAs((await seedThreads()).users.worker, '/messages');

    await enterText('Search conversations', 'second');

    expect(screen.getByRole('button', { name: /Stairwell inspection/ })).toHaveTextContent(/Mühlenstraße 4/);
  });

  test('New message opens the thread of the chosen process', async () => {
    await launchAppAs((await seedInspection()).users.worker, '/messages');
    await screen.findByText('No messages yet');

    await press('New message');
    await press('Mühlenstraße 4', 'radio');

    expect(await screen.findByRole('heading', { name: 'Mühlenstraße 4' })).toBeOnTheScreen();
  });
});

describe('Process detail', () => {
  test('shows the three latest messages', async () => {
    const { users, process } = await seedThreads();

    await launchAppAs(users.worker, `/processes/${process.id}`);

    const previews = await screen.findAllByText(/^(First|Second|Third|Fourth)$/);
    expect(previews.map(({ props }) => props.children)).toEqual(['Second', 'Third', 'Fourth']);
  });

  test('offers a worker no e-mail to a contact', async () => {
    const { users, process } = await seedProcessWithContact();

    await launchAppAs(users.worker, `/processes/${process.id}`);

    await screen.findByRole('button', { name: 'Write a message' });
    expect(screen.queryByRole('button', { name: 'E-mail a contact' })).toBeNull();
  });
});

describe('E-mail to a contact', () => {
  test('written offline, it is in the history as unsent and arrives after a reconnect', async () => {
    const { users, process, contact } = await seedProcessWithContact();
    const device = await launchAppAs(users.manager, `/processes/${process.id}`);
    await setConnected(device, false);

    await press('E-mail a contact');
    await enterText('Text', 'We come on Monday at 9.');
    await press('Send e-mail');
    await screen.findByText(/not sent yet/);
    await setConnected(device, true);

    const mail = await waitForMail(contact.email!);
    expect(mail.subject).toBe('Stairwell inspection: Mühlenstraße 4');
    expect(mail.text).toContain('We come on Monday at 9.');
  });

  test('it needs a text', async () => {
    const { users, process } = await seedProcessWithContact();
    await launchAppAs(users.manager, `/processes/${process.id}/email`);

    await press('Send e-mail');

    expect(await screen.findByRole('alert')).toHaveTextContent('This field is required.');
  });

  test('a contact without an address is not offered', async () => {
    const { users, process } = await seedProcessWithContact({ email: null });

    await launchAppAs(users.manager, `/processes/${process.id}/email`);

    expect(await screen.findByText('This process has no contact with an e-mail address.')).toBeOnTheScreen();
  });
});
