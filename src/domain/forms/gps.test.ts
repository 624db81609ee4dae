import { createGpsResult } from './gps';

test.each([
  [120_000, 100, false],
  [120_001, 100, true],
  [0, 100.1, true],
  [0, null, true],
])('a fix aged %d ms with accuracyM %j has isApproximate %j', (ageMs, accuracyM, isApproximate) => {
  expect(createGpsResult({ lat: 52, lng: 13, accuracyM, fixTime: 1000 }, 1000 + ageMs)).toMatchObject({
    isApproximate,
  });
});
