import { getDurationMinutes, isUnusuallyLong, sumDurationMinutes, toDecimalHours } from './duration';

function createInterval(start, end, breakMin = 0) {
  return { start: Date.parse(start), end: Date.parse(end), breakMin };
}

test('the duration is the end minus the start minus the break', () => {
  expect(getDurationMinutes(createInterval('2026-03-11T08:00', '2026-03-11T16:15', 45))).toBe(450);
});

test('the duration of a timer agrees with its start and end shown without seconds', () => {
  expect(getDurationMinutes(createInterval('2026-03-11T08:00:50', '2026-03-11T09:00:10'))).toBe(60);
});

test('consecutive timers add up to the time that they span', () => {
  const entries = [
    createInterval('2026-03-11T08:00:00', '2026-03-11T08:20:40'),
    createInterval('2026-03-11T08:20:40', '2026-03-11T08:41:20'),
    createInterval('2026-03-11T08:41:20', '2026-03-11T09:00:00'),
  ];

  expect(sumDurationMinutes(entries)).toBe(60);
});

test.each([
  ['2026-03-11T22:00', false],
  ['2026-03-11T22:01', true],
])('an entry from 06:00 to %s needs a confirmation: %s', (end, expected) => {
  expect(isUnusuallyLong(createInterval('2026-03-11T06:00', end))).toBe(expected);
});

test.each([
  [20, 0.33],
  [40, 0.67],
  [450, 7.5],
])('%i minutes are %d decimal hours', (minutes, expected) => {
  expect(toDecimalHours(minutes)).toBe(expected);
});
