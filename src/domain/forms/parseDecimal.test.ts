import { parseDecimal } from './parseDecimal';

test.each([
  ['312,456', 312.456],
  ['312.456', 312.456],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1.234.567,8', 1234567.8],
  ['-4,5', -4.5],
  ['\u22124,5', -4.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['7,', 7],
  ['-0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['1,2,3', '1.2.3', '12.34,5', '', '-', ',', '1e3', '0x10', '12 m', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
