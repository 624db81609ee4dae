import { appendPoint, createStrokePath, hasSignatureLength } from './strokes';

const START = { x: 0, y: 0 };
const CORNER = { x: 30, y: 0 };
const END = { x: 30, y: 20 };

test('a stroke curves around its inner points and ends at its last', () => {
  expect(createStrokePath([START, CORNER, END])).toBe(
    'M0.0 0.0Q0.0 0.0 15.0 0.0Q30.0 0.0 30.0 10.0L30.0 20.0',
  );
});

test('a tap is drawn as a dot', () => {
  expect(createStrokePath([END])).toBe('M30.0 20.0L30.0 20.0');
});

test('a point extends only the last stroke', () => {
  expect(appendPoint([[START], [CORNER]], END)).toEqual([[START], [CORNER, END]]);
});

test('taps alone are not a signature', () => {
  expect(hasSignatureLength([[START], [CORNER], [END]])).toBe(false);
});

test('short strokes add up to a signature', () => {
  expect(
    hasSignatureLength([
      [START, CORNER],
      [CORNER, END],
    ]),
  ).toBe(true);
});
