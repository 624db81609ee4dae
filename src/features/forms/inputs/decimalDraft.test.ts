import { getDisplayedText, getTypedText } from './decimalDraft';

function typeKeys(keys, decimalSeparator) {
  const typedText = [...keys].reduce(
    (text, key) => getTypedText(text, getDisplayedText(text, decimalSeparator) + key, decimalSeparator),
    '',
  );
  return getDisplayedText(typedText, decimalSeparator);
}

test.each([
  ['312.456', ',', '312,456'],
  ['312,456', '.', '312.456'],
  ['1.234,5', ',', '1.234,5'],
  ['1,234.5', '.', '1,234.5'],
])('typing %j with decimalSeparator %j displays %j', (keys, decimalSeparator, expected) => {
  expect(typeKeys(keys, decimalSeparator)).toBe(expected);
});
