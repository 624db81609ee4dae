import { createImportPreview } from '@/domain/import/importPreview';
import { parsePropertyCsv } from '@/domain/import/parsePropertyCsv';

import { createPortfolioCsv } from '../../dev/seed/createPortfolioCsv';
import { seedOrganization } from '../../dev/seed/seedOrganization';
import { seedContact, seedProperty, seedUnit } from '../../dev/seed/seedRecords';
import { admin } from '../support/admin';
import { createCommandClient } from '../support/commandClient';
import { fetchServerRows } from '../support/seedInspection';

const PROPERTY = {
  externalId: null,
  name: 'Mühlenhof',
  street: 'Mühlenweg 1',
  postcode: '01067',
  city: 'Dresden',
  lat: null,
  lng: null,
};
const UNIT = { externalId: null, label: 'WE 1', floor: 0, areaM2: 64.5, occupied: true };
const CONTACT = {
  propertyId: null,
  unitId: null,
  name: 'Uwe Brandt',
  kind: 'contractor',
  phone: null,
  email: null,
};

let seeded;
let commands;

beforeEach(async () => {
  seeded = await seedOrganization(admin);
  commands = await createCommandClient(seeded.users.admin);
});

/** Returns the first batch that a device with an empty local database sends for `text`. */
function createBatch(text) {
  return createImportPreview(parsePropertyCsv(Buffer.from(text)), { properties: [], units: [], contacts: [] })
    .batches[0];
}

function countServerRows() {
  return Promise.all(
    ['properties', 'units', 'contacts'].map(async (table) => (await fetchServerRows(seeded, table)).length),
  );
}

describe('roles', () => {
  test.each([
    ['saveProperty', { id: 'property', changes: PROPERTY }],
    ['saveUnit', { id: 'unit', propertyId: 'property', changes: UNIT }],
    ['importProperties', { properties: [], matchedPropertyIds: [] }],
  ])('a manager cannot run %s', async (name, input) => {
    const managerCommands = await createCommandClient(seeded.users.manager);

    await expect(managerCommands.execute(name, input)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('a worker can save a contact', async () => {
    await (
      await createCommandClient(seeded.users.worker)
    ).execute('saveContact', { id: 'contact', changes: CONTACT });

    expect(await fetchServerRows(seeded, 'contacts')).toMatchObject([
      { ...CONTACT, id: 'contact', orgId: seeded.organization.id, deleted: false },
    ]);
  });
});

describe('saving', () => {
  test('edits of different fields are both kept', async () => {
    const { id } = await seedProperty(seeded);

    await commands.execute('saveProperty', { id, changes: { name: 'Lindenhof' } });
    await commands.execute('saveProperty', { id, changes: { postcode: '13189' } });

    expect(await fetchServerRows(seeded, 'properties')).toMatchObject([
      { name: 'Lindenhof', postcode: '13189', street: 'Mühlenstraße 4' },
    ]);
  });

  test('a repeated op does not undo a later edit', async () => {
    await commands.execute('saveProperty', { id: 'property', changes: PROPERTY }, 'creation');
    await commands.execute('saveProperty', { id: 'property', changes: { name: 'Lindenhof' } });

    await commands.execute('saveProperty', { id: 'property', changes: PROPERTY }, 'creation');

    expect(await fetchServerRows(seeded, 'properties')).toMatchObject([{ name: 'Lindenhof' }]);
  });

  test.each([
    [
      'an incomplete new property',
      'saveProperty',
      { id: 'new', changes: { name: 'Lindenhof' } },
      'invalid_input',
    ],
    [
      'a field that only the server sets',
      'saveProperty',
      { id: 'first', changes: { deleted: true } },
      'invalid_input',
    ],
    [
      'a unit of an unknown property',
      'saveUnit',
      { id: 'new', propertyId: 'unknown', changes: UNIT },
      'not_found',
    ],
    [
      'a move of a unit to another property',
      'saveUnit',
      { id: 'unit', propertyId: 'second', changes: {} },
      'invalid_input',
    ],
    [
      'a contact of an unknown property',
      'saveContact',
      { id: 'new', changes: { ...CONTACT, propertyId: 'unknown' } },
      'not_found',
    ],
    [
      'a contact with the unit of another property',
      'saveContact',
      { id: 'new', changes: { ...CONTACT, propertyId: 'second', unitId: 'unit' } },
      'invalid_input',
    ],
    [
      'an invalid e-mail address',
      'saveContact',
      { id: 'new', changes: { ...CONTACT, email: 'uwe@' } },
      'invalid_input',
    ],
  ])('refuses %s', async (_, name, input, code) => {
    await Promise.all([
      seedProperty(seeded, { id: 'first' }),
      seedProperty(seeded, { id: 'second' }),
      seedUnit(seeded, { id: 'unit', propertyId: 'first' }),
    ]);

    await expect(commands.execute(name, input)).rejects.toMatchObject({ code });
  });
});

describe('importProperties', () => {
  const batch = createBatch(createPortfolioCsv({ unitCount: 10 }));

  test('stores a tenant as a contact of their unit and property', async () => {
    await commands.execute('importProperties', createBatch(createPortfolioCsv({ unitCount: 1 })));

    const [property] = await fetchServerRows(seeded, 'properties');
    const [unit] = await fetchServerRows(seeded, 'units');
    expect(unit).toMatchObject({ ...UNIT, propertyId: property.id });
    expect(await fetchServerRows(seeded, 'contacts')).toMatchObject([
      { name: 'Mietpartei 1', kind: 'tenant', propertyId: property.id, unitId: unit.id },
    ]);
  });

  test('a repeat from a stale device writes nothing', async () => {
    await commands.execute('importProperties', batch);
    const unitsBeforeRepeat = await fetchServerRows(seeded, 'units');

    const counts = await commands.execute('importProperties', batch);

    expect(counts).toMatchObject({
      property: { unchanged: 2 },
      unit: { unchanged: 10 },
      tenant: { unchanged: 10 },
    });
    expect(await fetchServerRows(seeded, 'units')).toEqual(unitsBeforeRepeat);
  });

  test('matches a property that a colleague added after the preview', async () => {
    await commands.execute('saveProperty', {
      id: 'property',
      changes: { ...PROPERTY, street: 'Muehlenweg 1' },
    });
    await commands.execute('saveUnit', { id: 'unit', propertyId: 'property', changes: UNIT });

    await commands.execute('importProperties', batch);

    expect(await countServerRows()).toEqual([2, 10, 10]);
  });

  test('two imports at once create each record once', async () => {
    const otherCommands = await createCommandClient(seeded.users.admin);

    await Promise.all([commands, otherCommands].map(({ execute }) => execute('importProperties', batch)));

    expect(await countServerRows()).toEqual([2, 10, 10]);
  });

  test('keeps the units and contacts that the file omits', async () => {
    const property = await seedProperty(seeded, { externalId: '1' });
    const unit = await seedUnit(seeded, { propertyId: property.id, label: 'WE 1' });
    await seedUnit(seeded, { propertyId: property.id, label: 'Garage' });
    await seedContact(seeded, { propertyId: property.id, unitId: unit.id });

    await commands.execute('importProperties', batch);

    expect(await countServerRows()).toEqual([2, 11, 11]);
  });

  test('refuses a batch of more than 400 records', async () => {
    const { properties } = parsePropertyCsv(Buffer.from(createPortfolioCsv({ unitCount: 200 })));

    await expect(
      commands.execute('importProperties', { properties, matchedPropertyIds: [] }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});
