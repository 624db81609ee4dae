import { getCropRectangle, getReducedSize, moveCrop, NO_EDIT, resizeCrop, rotateEdit } from './photoEdit';

const TOP_LEFT = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 9000, height: 1 },
    { width: 2000, height: 1 },
  ],
  [{ width: 2000, height: 2000 }, null],
  [{ width: 800, height: 600 }, null],
])('%j reduced to 2000 px is %j', (size, expectedSize) => {
  expect(getReducedSize(size, 2000)).toEqual(expectedSize);
});

test('a rotation turns the crop with the image', () => {
  expect(rotateEdit({ rotationDegrees: 0, crop: TOP_LEFT })).toEqual({
    rotationDegrees: 90,
    crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  });
});

test('four rotations are no edit', () => {
  expect(rotateEdit(rotateEdit(rotateEdit(rotateEdit(NO_EDIT))))).toEqual(NO_EDIT);
});

test('a corner stops at the edge of the image', () => {
  expect(resizeCrop(TOP_LEFT, ['right', 'bottom'], { x: 2, y: 0.25 })).toEqual({
    left: 0,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a corner cannot cross the opposite one', () => {
  expect(resizeCrop(TOP_LEFT, ['right', 'bottom'], { x: -2, y: -2 })).toEqual({
    left: 0,
    top: 0,
    right: 0.15,
    bottom: 0.15,
  });
});

test('a moved crop keeps its size and stays inside the image', () => {
  expect(moveCrop(TOP_LEFT, { x: 2, y: -2 })).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.25 });
});

test('rounding never takes the crop rectangle past the image', () => {
  expect(getCropRectangle({ left: 0.5, top: 0.5, right: 1, bottom: 1 }, { width: 101, height: 51 })).toEqual({
    x: 51,
    y: 26,
    width: 50,
    height: 25,
  });
});
