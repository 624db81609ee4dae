import { parsePropertyCsv } from './parsePropertyCsv';
import { readCsvTable } from './readCsvTable';

const FILE_TEXT = 'Straße;PLZ;Ort\nMühlenweg 4;01067;Dresden';

test.each([
  ['UTF-8', Buffer.from(FILE_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${FILE_TEXT}`)],
  ['Windows-1252', Buffer.from(FILE_TEXT, 'latin1')],
  ['Windows-1252 with CRLF', Buffer.from(`${FILE_TEXT}\n`.replaceAll('\n', '\r\n'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${FILE_TEXT}`, 'utf16le')],
])('a file in %s gives the same property, with the leading zero of its postcode', (_, bytes) => {
  expect(parsePropertyCsv(bytes)).toMatchObject({
    properties: [{ name: 'Mühlenweg 4', street: 'Mühlenweg 4', postcode: '01067', city: 'Dresden' }],
    warnings: [],
    errors: [],
  });
});

test.each([
  ['Mühlenweg 4;01067;Köln', 'Köln'],
  ['Straße 4;01067;Genève', 'Genève'],
])('the short Windows-1252 row %s is not taken for another encoding', (row, city) => {
  const { properties } = parsePropertyCsv(Buffer.from(`Straße;PLZ;Ort\n${row}\n`, 'latin1'));

  expect(properties).toMatchObject([{ city }]);
});

test.each([
  ['a control character', FILE_TEXT.replace('Dresden', 'Dresden\x1b')],
  ['commas', FILE_TEXT.replaceAll(';', ',')],
  ['tabs', FILE_TEXT.replaceAll(';', '\t')],
  ['pipes', FILE_TEXT.replaceAll(';', '|')],
  ['CR line ends', FILE_TEXT.replace('\n', '\r')],
  ['title rows', `Bestand, Stand Januar, alle Objekte, vertraulich\n\n${FILE_TEXT}`],
  ['a separator declaration', `sep=;\n${FILE_TEXT}`],
  ['empty rows', `${FILE_TEXT.replace('\n', '\n\n;;\n')}\n ; ; \n`],
  ['a repeated header', `${FILE_TEXT}\nStraße;PLZ;Ort`],
  ['padded cells', 'Straße ; PLZ ; Ort\n Mühlenweg\u00a0 4 ; "01067" ; Dresden '],
  ['a text formula', FILE_TEXT.replace('01067', '="01067"')],
  ['a text apostrophe', FILE_TEXT.replace('01067', "'01067")],
  ['decomposed accents', FILE_TEXT.normalize('NFD')],
])('a file with %s gives the table of the clean file', (_, text) => {
  expect(readCsvTable(Buffer.from(text))).toMatchObject({
    headers: ['Straße', 'PLZ', 'Ort'],
    rows: [{ cells: ['Mühlenweg 4', '01067', 'Dresden'] }],
  });
});

test('line numbers count title rows, empty rows and line breaks inside cells', () => {
  const text = 'Portfolio\n\nStreet,Postcode,Note\n4 Mill Lane,10115,"first\nsecond"\n\n6 Mill Lane,10115,';

  expect(readCsvTable(Buffer.from(text)).rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 7]);
});

test('unknown headers are found below a title', () => {
  const text = 'Inventaire\nRue;Code;Ville\n4 rue du Moulin;75001;Paris';

  expect(readCsvTable(Buffer.from(text)).headers).toEqual(['Rue', 'Code', 'Ville']);
});

test('a file without a header keeps its first row', () => {
  expect(readCsvTable(Buffer.from('4 Mill Lane;10115;Berlin\n6 Mill Lane;10115;Berlin'))).toMatchObject({
    headers: ['', '', ''],
    rows: [{ lineNumber: 1 }, { lineNumber: 2 }],
  });
});

test('a file of 100,000 rows is accepted', () => {
  expect(readCsvTable(Buffer.from(`Street;ZIP\n${'a;1\n'.repeat(100_000)}`)).rows).toHaveLength(100_000);
});

test.each([
  ['more than 20 MB', () => Buffer.alloc(20_000_001), { code: 'too_large' }],
  ['100,001 rows', () => `Street;ZIP\n${'a;1\n'.repeat(100_001)}`, { code: 'too_many_rows' }],
  ['a million rows', () => `Street;ZIP\n${'a;1\n'.repeat(1_000_000)}`, { code: 'too_many_rows' }],
  ['1,001 columns', () => `Street;ZIP${';other'.repeat(999)}\na;1`, { code: 'too_many_columns' }],
  ['the signature of .xlsx', () => 'PK\x03\x04', { code: 'workbook' }],
  ['the signature of .xls', () => [0xd0, 0xcf, 0x11, 0xe0], { code: 'workbook' }],
  ['binary content', () => [0x89, 0x50, 0x4e, 0x47, 0, 0, 0, 0x0d], { code: 'not_text' }],
  ['no content', () => '', { code: 'no_rows' }],
  ['only a header', () => 'Street;ZIP;City\n', { code: 'no_rows' }],
  ['an unclosed quote', () => 'Street;ZIP\na;1\n"b;2\nc;3', { code: 'invalid_quotes', lineNumber: 3 }],
])('a file with %s is refused', (_, createContent, expectedError) => {
  expect(() => readCsvTable(Buffer.from(createContent()))).toThrow(expect.objectContaining(expectedError));
});
