import { formatDuration, formatStopwatch } from './formatDuration';

test.each([
  [0, '0:00 h'],
  [425, '7:05 h'],
  [9630, '160:30 h'],
])('%i minutes are shown as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [3_909_999, '1:05:09'],
  [-5000, '0:00:00'],
])('a timer at %i ms shows %s', (elapsedMs, expected) => {
  expect(formatStopwatch(elapsedMs)).toBe(expected);
});
