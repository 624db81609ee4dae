import { importing } from '@/i18n/resources/importing';

import { IMPORT_FIELDS, inferColumnIndexes } from './columnMapping';

const INDEXES_IN_FIELD_ORDER = Object.fromEntries(IMPORT_FIELDS.map((field, index) => [field, index]));

test.each(['en', 'de'])('each field label of language %s is a header of that field', (language) => {
  const headers = IMPORT_FIELDS.map((field) => importing[language].fields[field]);

  expect(inferColumnIndexes(headers)).toEqual(INDEXES_IN_FIELD_ORDER);
});

test.each([
  ['STRASSE', 'street'],
  ['Straße / Nr.', 'street'],
  ['Objekt-Nr.', 'propertyExternalId'],
  ['property_id', 'propertyExternalId'],
  ['Unit no.', 'unitExternalId'],
  ['Wohnflaeche (m²)', 'areaM2'],
  ['Fläche in qm', 'areaM2'],
  ['areaM2', 'areaM2'],
  ['PLZ *', 'postcode'],
])('the header %s is the field %s', (header, expectedField) => {
  expect(inferColumnIndexes([header])).toEqual({ [expectedField]: 0 });
});

test.each([
  [['ID', 'Street'], { propertyExternalId: 0, street: 1 }],
  [['ID', 'Street', 'Unit'], { street: 1, unitLabel: 2 }],
  [['Street', 'Street number'], { street: 0, houseNumber: 1 }],
  [['Name', 'Straße'], { name: 0, street: 1 }],
  [['Name', 'Vorname'], { tenantName: 0, tenantFirstName: 1 }],
])('the meaning of %j follows from the other columns', (headers, expectedIndexes) => {
  expect(inferColumnIndexes(headers)).toEqual(expectedIndexes);
});

test('a column that columnMapping assigns is not inferred for another field', () => {
  expect(inferColumnIndexes(['Name', 'Street'], { tenantName: 'Name' })).toEqual({
    tenantName: 0,
    street: 1,
  });
});
