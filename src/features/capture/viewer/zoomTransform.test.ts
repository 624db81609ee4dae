import { NO_ZOOM, panZoom, scaleZoom } from './zoomTransform';

const BOUNDS = { viewport: { width: 400, height: 600 }, content: { width: 400, height: 200 } };
const CENTER = { x: 200, y: 300 };

test('zooming keeps the part of the image under the fingers in position', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: 300 }, BOUNDS)).toEqual({ scale: 2, x: 100, y: 0 });
});

test('the scale stops at 6', () => {
  expect(scaleZoom(NO_ZOOM, 50, CENTER, BOUNDS).scale).toBe(6);
});

test('zooming out fully centers the image', () => {
  expect(scaleZoom({ scale: 4, x: 500, y: 80 }, 0.1, CENTER, BOUNDS)).toEqual({ scale: 1, x: 0, y: 0 });
});

test('panning stops at the edge of the image, and does not move an axis that fits', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: -900, y: 900 }, BOUNDS)).toEqual({ scale: 2, x: -200, y: 0 });
});
