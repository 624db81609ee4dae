import { createTimeEntry } from '../../../dev/seed/seedTimeEntries';
import { isFinished } from '../entities/timeEntry';
import { getMonthStart, getPeriod, getWeekStart, summarizeWeek } from './periods';

function listDailyMinutes(weekStart, seeds) {
  return summarizeWeek(seeds.map(createTimeEntry).filter(isFinished), weekStart).map(
    ({ totalMinutes }) => totalMinutes,
  );
}

test.each([
  ['2026-12-28', '2026-12-28'],
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('the week of %s starts on Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test('a week has a total for each day from Monday to Sunday', () => {
  const seeds = [
    { start: '2026-03-09T08:00', end: '2026-03-09T12:00', breakMin: 30 },
    { start: '2026-03-09T13:00', end: '2026-03-09T14:00' },
    { start: '2026-03-12T00:00', end: '2026-03-12T00:45' },
  ];

  expect(listDailyMinutes('2026-03-09', seeds)).toEqual([270, 0, 0, 45, 0, 0, 0]);
});

test('night work from Sunday to Monday counts on its start day', () => {
  const seeds = [{ start: '2026-03-15T22:00', end: '2026-03-16T06:00' }];

  expect(listDailyMinutes('2026-03-09', seeds)).toEqual([0, 0, 0, 0, 0, 0, 480]);
  expect(listDailyMinutes('2026-03-16', seeds)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});

test('the last hour of a Sunday with 25 hours belongs to its week', () => {
  const seeds = [{ start: '2026-10-25T23:30', end: '2026-10-25T23:50' }];

  expect(listDailyMinutes('2026-10-19', seeds)).toEqual([0, 0, 0, 0, 0, 0, 20]);
});

test('a month runs from local midnight to local midnight', () => {
  expect(getPeriod('2026-10-01', 'month')).toEqual({
    start: Date.parse('2026-09-30T22:00Z'),
    end: Date.parse('2026-10-31T23:00Z'),
  });
});

test('the month before 31 March is February', () => {
  expect(getMonthStart('2026-03-31', -1)).toBe('2026-02-01');
});
