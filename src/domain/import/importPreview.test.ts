import { createPortfolioCsv } from '../../../dev/seed/createPortfolioCsv';
import { importBatchSchema } from './importBatches';
import { createImportPreview } from './importPreview';
import { parsePropertyCsv } from './parsePropertyCsv';

const PROPERTY = {
  id: 'property',
  externalId: '0012',
  name: 'Mühlenhof',
  street: 'Mühlenweg 4',
  postcode: '01067',
  city: 'Dresden',
  lat: 51.05,
  lng: 13.73,
};
const UNIT = {
  id: 'unit',
  propertyId: 'property',
  externalId: '001',
  label: 'WE 1',
  floor: 1,
  areaM2: 64.5,
  occupied: false,
};
const CONTACT = {
  id: 'contact',
  propertyId: 'property',
  unitId: 'unit',
  name: 'Anna Müller',
  kind: 'owner',
  phone: '0351 123456',
  email: null,
};

function previewLines(lines, storedRecords = {}) {
  return createImportPreview(parsePropertyCsv(Buffer.from(lines.join('\n'))), {
    properties: [PROPERTY],
    units: [UNIT],
    contacts: [CONTACT],
    ...storedRecords,
  });
}

test.each([
  ['absent columns', 'Straße;PLZ;Ort;Einheit', 'Mühlenweg 4;01067;Dresden;WE 1'],
  [
    'empty cells',
    'Straße;PLZ;Ort;Einheit;Objektnummer;Objektname;lat;lng;Etage;Fläche;Vermietet',
    'Mühlenweg 4;01067;Dresden;WE 1;;;;;;;',
  ],
  ['a unit number without a name', 'Straße;PLZ;Ort;WE-Nr', 'Mühlenweg 4;01067;Dresden;001'],
  ['removed leading zeros', 'Objektnummer;Straße;PLZ;Ort;WE-Nr', '12;Mühlenweg 4;1067;Dresden;1'],
  [
    'the last name first',
    'Straße;PLZ;Ort;Einheit;Vermietet;Mieter',
    'Mühlenweg 4;01067;Dresden;WE 1;nein;Müller, Anna',
  ],
])('a file with %s changes no stored value', (_, header, row) => {
  const { rows, batches } = previewLines([header, row]);

  expect(rows.unchanged).toHaveLength(1);
  expect(batches).toEqual([]);
});

test('a property that matches by ID can change its address', () => {
  const { rows } = previewLines(['Objektnummer;Straße;PLZ;Ort', '0012;Mühlenweg 6;01067;Dresden']);

  expect(rows.changed).toMatchObject([
    { lineNumber: 2, changes: [{ field: 'street', previousValue: 'Mühlenweg 4', nextValue: 'Mühlenweg 6' }] },
  ]);
});

test('a property without an ID gets the ID of the first row with its address', () => {
  const { rows } = previewLines(
    ['Objektnummer;Straße;PLZ;Ort', 'A;Mühlenweg 4;01067;Dresden', 'B;Mühlenweg 4;01067;Dresden'],
    {
      properties: [{ ...PROPERTY, externalId: null }],
    },
  );

  expect(rows.changed).toMatchObject([
    { lineNumber: 2, changes: [{ field: 'propertyExternalId', nextValue: 'A' }] },
  ]);
  expect(rows.new).toMatchObject([{ lineNumber: 3 }]);
});

test('a row is rejected if its address matches two stored properties', () => {
  const { rows, batches } = previewLines(
    ['Straße;PLZ;Ort;Einheit', 'Mühlenweg 4;01067;Dresden;WE 2', 'Mühlenweg 4;01067;Dresden;WE 3'],
    {
      properties: [PROPERTY, { ...PROPERTY, id: 'annex', externalId: '0013' }],
    },
  );

  expect(rows.rejected).toMatchObject([
    { lineNumber: 2, code: 'ambiguous_match' },
    { lineNumber: 3, code: 'ambiguous_match' },
  ]);
  expect(batches).toEqual([]);
});

test('a unit number matches only within its property', () => {
  const { rows } = previewLines(['Straße;PLZ;Ort;WE-Nr', 'Mühlenweg 6;01067;Dresden;001']);

  expect(rows.new).toMatchObject([{ newKinds: ['property', 'unit'] }]);
});

test('a new tenant is added and marks the vacant unit as occupied', () => {
  const { rows } = previewLines(['Straße;PLZ;Ort;Einheit;Mieter', 'Mühlenweg 4;01067;Dresden;WE 1;Ben Koch']);

  expect(rows.changed).toMatchObject([
    { newKinds: ['tenant'], changes: [{ field: 'occupied', previousValue: false, nextValue: true }] },
  ]);
});

test('only the first row of a new property reports it', () => {
  const { rows } = previewLines([createPortfolioCsv({ unitCount: 2, tenantCount: 0 })]);

  expect(rows.new.map(({ newKinds }) => newKinds)).toEqual([['property', 'unit'], ['unit']]);
});

test('a large property is split into valid batches that hold each unit once', () => {
  const { batches } = previewLines([createPortfolioCsv({ unitCount: 500, unitsPerProperty: 500 })]);

  expect(batches.map((batch) => importBatchSchema.parse(batch).properties[0].units.length)).toEqual([
    199, 199, 102,
  ]);
});
