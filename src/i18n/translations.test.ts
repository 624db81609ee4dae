import { REFUSAL_CODES } from '@/domain/refusal';

import { findLanguage } from './createI18n';
import { getTranslation } from './resources';

function flattenTranslation(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTranslation(value, `${prefix}${key}.`),
  );
}

const ENGLISH = flattenTranslation(getTranslation('en'));
const GERMAN = flattenTranslation(getTranslation('de'));

test('both languages have the same keys', () => {
  expect(GERMAN.map(([key]) => key).sort()).toEqual(ENGLISH.map(([key]) => key).sort());
});

test('each text has the same placeholders in both languages', () => {
  const getPlaceholders = (entries) =>
    Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));

  expect(getPlaceholders(GERMAN)).toEqual(getPlaceholders(ENGLISH));
});

test('every refusal code has a text', () => {
  expect(Object.keys(getTranslation('en').sync.errors)).toEqual(expect.arrayContaining(REFUSAL_CODES));
});

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['tr-TR', 'de-DE'], 'de'],
  [['fr-FR'], 'en'],
])('the locales %j select the language %s', (locales, expected) => {
  expect(findLanguage(locales)).toBe(expected);
});
