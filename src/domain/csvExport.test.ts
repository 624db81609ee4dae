import Papa from 'papaparse';

import { createCsv } from './csvExport';

function readFirstCell(csv) {
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[0]?.[0];
}

test('an English file has a byte order mark, commas and decimal points', () => {
  expect(createCsv([['Mühlenweg 4', 7.5, null, -4.5]], 'en')).toBe('\ufeffMühlenweg 4,7.5,,-4.5\r\n');
});

test('a German file has a byte order mark, semicolons and decimal commas', () => {
  expect(createCsv([['Mühlenweg 4', 7.5, null, -4.5]], 'de')).toBe('\ufeffMühlenweg 4;7,5;;-4,5\r\n');
});

test.each(['=1+1', '-5 degrees', '+49 30 1', '@SUM(A1)', ' =1+1', '\t=1+1', '=1+1\nsecond line'])(
  'the text %j does not become a formula',
  (text) => {
    expect(readFirstCell(createCsv([[text]], 'en'))).toBe(`'${text}`);
  },
);

test('text with the delimiter of the other language stays one cell', () => {
  expect(createCsv([['Salt;=1+1']], 'en')).toBe('\ufeff"Salt;=1+1"\r\n');
});

test('quotes, commas and line breaks are read back unchanged', () => {
  expect(readFirstCell(createCsv([['Said "no",\nthen left']], 'en'))).toBe('Said "no",\nthen left');
});
