import { allowEmailWrap } from './allowEmailWrap';

test('a zero-width space precedes the "@" and each dot', () => {
  expect(allowEmailWrap('lena.vogt@example.com')).toBe('lena\u200b.vogt\u200b@example\u200b.com');
});
