import { screen, waitFor } from '@testing-library/react-native';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedContact, seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { enterText, launchAppAs, press, selectOption } from '../support/renderApp';
import { fetchServerRows } from '../support/seedInspection';

let seeded;
let device;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  await Promise.all([
    seedProperty(seeded, { id: 'mill' }),
    seedProperty(seeded, { id: 'flora', street: 'Florastraße 27' }),
    seedUnit(seeded, { id: 'flat', propertyId: 'mill' }),
    seedContact(seeded, { id: 'greta', propertyId: 'mill', unitId: 'flat', email: 'greta@example.com' }),
    seedContact(seeded, { name: 'Jörg Brandt', kind: 'contractor', phone: null, email: null }),
  ]);
  device = await launchAppAs(seeded.users.worker, '/properties');
  await press('Contacts');
});

function listNames() {
  return screen.queryAllByText(/^(Greta Lindqvist|Jörg Brandt)$/).map(({ props }) => props.children);
}

function waitForServerContact(expectedFields) {
  return waitFor(async () =>
    expect(await fetchServerRows(seeded, 'contacts')).toContainEqual(expect.objectContaining(expectedFields)),
  );
}

test.each([
  ['name', 'JORG', 'Jörg Brandt'],
  ['street', 'muhlenstr', 'Greta Lindqvist'],
  ['phone number', '23125101', 'Greta Lindqvist'],
])('a contact is found by %s', async (_, query, expectedName) => {
  await enterText('Search contacts', query);

  expect(listNames()).toEqual([expectedName]);
});

test('the list is filtered by kind', async () => {
  await press('Contractor', 'radio');

  expect(listNames()).toEqual(['Jörg Brandt']);
});

test('calls and e-mails open the system apps', async () => {
  await press('Call Greta Lindqvist');
  await press('E-mail Greta Lindqvist');

  expect(device.links.openedUrls).toEqual(['tel:+493023125101', 'mailto:greta@example.com']);
});

test('a device that cannot call shows the number', async () => {
  device.links.hasUrlHandler = false;

  await press('Call Greta Lindqvist');

  expect(
    await screen.findByText('This device cannot make calls. The number is +49 30 23125 101.'),
  ).toBeOnTheScreen();
});

test('a worker adds a contact to a property', async () => {
  await press('Add contact');
  await enterText('Name', 'Helga Reuter');
  await enterText('E-mail', ' reuter@example.com ');
  await press('Owner', 'radio');
  await selectOption('Property', 'Florastraße 27');

  await press('Save');

  expect(await screen.findByText('Owner Florastraße 27')).toBeOnTheScreen();
  await waitForServerContact({
    name: 'Helga Reuter',
    kind: 'owner',
    propertyId: 'flora',
    email: 'reuter@example.com',
    phone: null,
  });
});

test('moving a contact to another property removes their unit', async () => {
  await press(/Tenant · Flat 3/);
  await press('Edit contact');

  await selectOption('Property', 'Florastraße 27');
  await press('Save');

  await waitForServerContact({ id: 'greta', propertyId: 'flora', unitId: null });
});

test('each invalid input shows its error', async () => {
  await press('Add contact');
  await enterText('Phone', 'ask the caretaker');
  await enterText('E-mail', 'reuter@');

  await press('Save');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(screen.getByText('Enter one phone number, such as +49 30 123456.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an e-mail address, such as name@example.com.')).toBeOnTheScreen();
});

test('leaving the editor asks before it discards input', async () => {
  await press('Add contact');
  await enterText('Name', 'Helga Reuter');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
