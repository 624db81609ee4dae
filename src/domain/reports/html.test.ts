import { html } from './html';

test('interpolated text is escaped for content and attributes', () => {
  expect(html`${`<a href="x">'&`}`.markup).toBe('&#60;a href=&#34;x&#34;&#62;&#39;&#38;');
});

test('nested markup is not escaped twice', () => {
  expect(html`<b>${[html`<i>${'&'}</i>`, '<']}</b>`.markup).toBe('<b><i>&#38;</i>&#60;</b>');
});

test('0 is rendered, and null, undefined and false are not', () => {
  expect(html`${null}${0}${undefined}${false}`.markup).toBe('0');
});
