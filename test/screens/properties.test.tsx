import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedOrganization, seedRows } from '../../dev/seed/seedOrganization';
import { seedProcess } from '../../dev/seed/seedProcess';
import { seedContact, seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { createTestMeter } from '../support/domainFactories';
import { enterText, launchAppAs, navigateTo, performAction, press, setConnected } from '../support/renderApp';
import { fetchServerRows, seedInspection } from '../support/seedInspection';
import { setSwitch } from '../support/templateSteps';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

async function seedSite() {
  const seeded = await seedOrganization(admin);
  const property = await seedProperty(seeded, { id: 'mill', externalId: 'P-1' });
  const unit = await seedUnit(seeded, { id: 'flat', propertyId: 'mill' });
  return { ...seeded, property, unit };
}

async function enterAddress(street) {
  await enterText('Street and number', street);
  await enterText('Postcode', '13187');
  await enterText('City', 'Berlin');
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

describe('list', () => {
  test('the search ignores case and accents', async () => {
    const seeded = await seedSite();
    await seedProperty(seeded, { name: 'Florahöfe', street: 'Florastraße 4' });
    await launchAppAs(seeded.users.worker, '/properties');

    await enterText('Search properties', 'muhlenstr 4');

    expect(listTexts(/straße 4$/)).toEqual(['Mühlenstraße 4']);
  });

  test('an admin without properties is led to the import', async () => {
    await launchAppAs((await seedOrganization(admin)).users.admin, '/properties');

    await press('Import a CSV file');

    expect(await screen.findByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('units are in natural order', async () => {
    const seeded = await seedSite();
    for (const label of ['Flat 10', 'Flat 2']) await seedUnit(seeded, { propertyId: 'mill', label });

    await launchAppAs(seeded.users.worker, '/properties/mill');

    expect(listTexts(/^Flat/)).toEqual(['Flat 2', 'Flat 3', 'Flat 10']);
  });

  test('of 400 units, only those in view are mounted', async () => {
    const seeded = await seedSite();
    const units = Array.from({ length: 399 }, (_, index) => ({
      ...seeded.unit,
      id: `unit-${index}`,
      label: `Flat ${index + 4}`,
    }));
    await seedRows(seeded, 'units', units);
    await launchAppAs(seeded.users.worker, '/properties/mill');
    expect(listTexts(/^Flat/)).toHaveLength(4);

    await press('Show all 400 units');

    await screen.findByText('Flat 8');
    expect(listTexts(/^Flat/).length).toBeLessThan(40);
  });

  test('a unit is found by its tenant', async () => {
    const seeded = await seedSite();
    await seedUnit(seeded, { propertyId: 'mill', label: 'Flat 4' });
    await seedContact(seeded, { propertyId: 'mill', unitId: 'flat' });
    await launchAppAs(seeded.users.worker, '/properties/mill/units');

    await enterText('Search by unit or tenant', 'lindqvist');

    expect(listTexts(/^Flat/)).toEqual(['Flat 3']);
  });

  test('Directions opens the maps app', async () => {
    const device = await launchAppAs((await seedSite()).users.worker, '/properties/mill');

    await press('Directions');

    expect(device.links.openedUrls).toEqual([
      'https://maps.apple.com/?daddr=M%C3%BChlenstra%C3%9Fe%204%2C%2013187%20Berlin',
    ]);
  });

  test('a worker gets their own past processes that the device does not hold', async () => {
    const seeded = await seedInspection();
    const { template, property, users } = seeded;
    await launchAppAs(users.worker);
    const site = { template, propertyId: property.id };
    await seedProcess(seeded, { ...site, status: 'approved' });
    await seedProcess(seeded, { ...site, status: 'cancelled', assigneeId: users.secondWorker.id });

    await navigateTo(`/properties/${property.id}`);

    await screen.findByText('Approved');
    expect(listTexts(/^(Assigned|Approved|Cancelled)$/)).toEqual(['Assigned', 'Approved']);
  });

  test('offline, the history says that it may be incomplete', async () => {
    await setConnected(await launchAppAs((await seedSite()).users.worker), false);

    await navigateTo('/properties/mill');

    expect(
      await screen.findByText('Older processes need a connection, so some may be missing.'),
    ).toBeOnTheScreen();
  });

  test('a unit shows its own meters and processes only', async () => {
    const seeded = await seedInspection();
    const propertyId = seeded.property.id;
    await seedUnit(seeded, { id: 'flat', propertyId });
    await seedProcess(seeded, { template: seeded.template, propertyId, unitId: 'flat', status: 'approved' });
    await seedRows(seeded, 'meters', [
      createTestMeter({ id: 'own', propertyId, unitId: 'flat', serialNumber: 'G-1', reading: 4711.5 }),
      createTestMeter({ id: 'shared', propertyId, serialNumber: 'G-2' }),
    ]);

    await launchAppAs(seeded.users.manager, `/properties/${propertyId}/units/flat`);

    expect(listTexts(/^(G-\d|Assigned|Approved)$/)).toEqual(['G-1', 'Approved']);
    expect(screen.getByText('4711.5')).toBeOnTheScreen();
  });

  test('New process preselects the property and the unit', async () => {
    await launchAppAs((await seedSite()).users.manager, '/properties/mill/units/flat');

    await press('New process');

    expect(await screen.findByRole('button', { name: 'Property' })).toHaveAccessibilityValue({
      text: 'Mühlenstraße 4',
    });
    expect(screen.getByRole('button', { name: 'Unit' })).toHaveAccessibilityValue({ text: 'Flat 3' });
  });
});

describe('editors', () => {
  test('a manager can neither edit nor open the editor by its link', async () => {
    await launchAppAs((await seedSite()).users.manager, '/properties/mill');
    expect(screen.queryByRole('button', { name: /Edit property|Add unit/ })).toBeNull();

    await navigateTo('/properties/mill/edit');

    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  test('a property, its unit and its tenant that were added offline reach the server', async () => {
    const seeded = await seedOrganization(admin);
    const device = await launchAppAs(seeded.users.admin, '/properties');
    await setConnected(device, false);
    await press('Add property');
    await enterAddress('Florastraße 27');
    await press('Save');
    await press('Add unit');
    await enterText('Unit name', 'Cellar 1');
    await enterText('Floor', '-1');
    await enterText('Area in m²', '12,5');
    await press('Save');
    await press(/Cellar 1/);
    await press('Add contact');
    await enterText('Name', 'Anna Müller');
    await press('Save');

    await setConnected(device, true);

    await waitFor(async () => expect(await fetchServerRows(seeded, 'contacts')).toHaveLength(1));
    const [[property], [unit], [contact]] = await Promise.all(
      ['properties', 'units', 'contacts'].map((table) => fetchServerRows(seeded, table)),
    );
    expect(property).toMatchObject({ name: 'Florastraße 27', street: 'Florastraße 27', postcode: '13187' });
    expect(unit).toMatchObject({ propertyId: property.id, label: 'Cellar 1', floor: -1, areaM2: 12.5 });
    expect(contact).toMatchObject({ propertyId: property.id, unitId: unit.id, kind: 'tenant' });
  });

  test('a double tap on Save creates one property', async () => {
    await launchAppAs((await seedOrganization(admin)).users.admin, '/properties');
    await press('Add property');
    await enterAddress('Florastraße 27');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await performAction(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

    await screen.findByRole('button', { name: 'Directions' });
    await press('Back');
    expect(await screen.findByRole('heading', { name: '1 property' })).toBeOnTheScreen();
  });

  test('each invalid input shows its error', async () => {
    await launchAppAs((await seedSite()).users.admin, '/properties/new');
    await enterAddress('  ');
    await enterText('Property number', 'p-1');
    await enterText('Latitude', '52,5');

    await press('Save');

    expect((await screen.findAllByRole('alert')).map(({ props }) => props.children)).toEqual([
      'This field is required.',
      'This number is already in use.',
      'Enter a longitude from -180 to 180, such as 13.4056.',
    ]);
  });

  test('a second property at one address needs confirmation', async () => {
    await launchAppAs((await seedSite()).users.admin, '/properties/new');
    await enterAddress('Muehlenstr. 4');

    await press('Save');

    expect(
      await screen.findByText('There is already a property at Mühlenstraße 4, 13187 Berlin.'),
    ).toBeOnTheScreen();
  });

  test('a second unit with one name is refused', async () => {
    await launchAppAs((await seedSite()).users.admin, '/properties/mill/units/new');
    await enterText('Unit name', 'flat 3');

    await press('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'This property already has a unit with this name.',
    );
  });

  test("an edit keeps a colleague's change of another field", async () => {
    const seeded = await seedSite();
    await launchAppAs(seeded.users.admin, '/properties/mill');
    await press('Edit property');
    await seedRows(seeded, 'properties', [{ ...seeded.property, postcode: '13189' }]);

    await enterText('Property name', 'Lindenhof');
    await press('Save');

    await waitFor(async () =>
      expect(await fetchServerRows(seeded, 'properties')).toMatchObject([
        { name: 'Lindenhof', postcode: '13189' },
      ]),
    );
  });

  test('an offline edit of a unit shows at once, as pending', async () => {
    await setConnected(
      await launchAppAs((await seedSite()).users.admin, '/properties/mill/units/flat'),
      false,
    );
    await press('Edit unit');

    await setSwitch('Occupied', false);
    await press('Save');

    expect(await screen.findByText('Vacant')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});
