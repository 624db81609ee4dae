import { ADDRESS, ADDRESS_HEADER, parseLines, parseUnits } from '../../../test/support/parseCsvLines';

describe('rows of one property', () => {
  test('merges spellings of an address', () => {
    const { properties } = parseLines([
      ADDRESS_HEADER,
      'Mühlenstraße 4a;13187;Berlin',
      'MUEHLENSTR. 4 A;13187;Berlin',
    ]);

    expect(properties).toHaveLength(1);
  });

  test('keeps house numbers 1-5 and 15 apart', () => {
    const { properties } = parseLines([
      ADDRESS_HEADER,
      'Mühlenweg 1-5;01067;Dresden',
      'Mühlenweg 15;01067;Dresden',
    ]);

    expect(properties).toHaveLength(2);
  });

  test('keeps properties with different IDs at one address apart', () => {
    expect(parseUnits('Objektnummer', 'A', 'B').properties).toHaveLength(2);
  });

  test('takes a value from a later row if the first lacks it', () => {
    expect(parseUnits('Objektnummer;Objektname', ';', 'A;Mühlenhof').properties).toMatchObject([
      { externalId: 'A', name: 'Mühlenhof' },
    ]);
  });

  test('keeps the first of two names, with a warning', () => {
    expect(parseUnits('Objektname', 'Mühlenhof', 'Lindenhof')).toMatchObject({
      properties: [{ name: 'Mühlenhof' }],
      warnings: [{ lineNumber: 3, code: 'conflicting_value', value: 'Lindenhof', firstLineNumber: 2 }],
    });
  });
});

describe('rejected rows', () => {
  test.each([
    [';01067;Dresden', { code: 'missing_value', field: 'street' }],
    ['Bergstraße 58;;Berlin', { code: 'missing_value', field: 'postcode' }],
    ['Bergstraße 58;10115', { code: 'missing_value', field: 'city' }],
    ['Bergstraße 58;Berlin;10115', { code: 'invalid_value', field: 'postcode', value: 'Berlin' }],
    ['Bergstraße;58;10115;Berlin', { code: 'extra_cells' }],
  ])('rejects only the row %s', (row, expectedError) => {
    const { properties, errors } = parseLines([ADDRESS_HEADER, row, ADDRESS]);

    expect(errors).toEqual([{ lineNumber: 2, ...expectedError }]);
    expect(properties).toMatchObject([{ street: 'Mühlenweg 4' }]);
  });

  test('rejects a second address for one ID', () => {
    const { errors } = parseLines([
      `Objektnummer;${ADDRESS_HEADER}`,
      `A;${ADDRESS}`,
      'A;Mühlenweg 6;01067;Dresden',
    ]);

    expect(errors).toMatchObject([
      { lineNumber: 3, code: 'conflicting_value', field: 'street', firstLineNumber: 2 },
    ]);
  });

  test('rejects a second floor for one unit, together with its tenant', () => {
    const { units, errors } = parseUnits('Einheit;Etage;Mieter', 'WE 1;1;Anna Müller', 'WE 1;2;Ben Koch');

    expect(errors).toMatchObject([{ lineNumber: 3, code: 'conflicting_value', field: 'floor' }]);
    expect(units).toMatchObject([{ floor: 1, tenants: [{ name: 'Anna Müller' }] }]);
  });

  test('rejects a row without an ID at the address of two properties', () => {
    expect(parseUnits('Objektnummer', 'A', 'B', '').errors).toMatchObject([
      { lineNumber: 4, code: 'ambiguous_match' },
    ]);
  });

  test('rejects the 51st tenant of a unit', () => {
    const rows = Array.from({ length: 51 }, (_, index) => `Wohnung;Mieter ${index}`);

    expect(parseUnits('Einheit;Mieter', ...rows).errors).toEqual([
      { lineNumber: 52, code: 'too_many_tenants' },
    ]);
  });

  test('skips a row of totals without an error', () => {
    expect(parseLines([`${ADDRESS_HEADER};Fläche`, `${ADDRESS};64`, 'Summe;;;64']).errors).toEqual([]);
  });
});
