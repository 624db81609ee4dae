import { getExcerpt } from './getExcerpt';

test('line breaks become spaces', () => {
  expect(getExcerpt('Key is\n\nin the box')).toBe('Key is in the box');
});

test('a long text ends after 60 whole characters', () => {
  expect(getExcerpt('🔑'.repeat(61))).toBe(`${'🔑'.repeat(60)}…`);
});
