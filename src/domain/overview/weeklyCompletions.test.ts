import { createTestProcess } from '../../../test/support/domainFactories';
import { countWeeklyCompletions } from './weeklyCompletions';

const TODAY = '2027-02-10';

function createApproved(localDateTime, fields = {}) {
  const time = new Date(localDateTime).getTime();
  return createTestProcess({ status: 'approved', submittedAt: time, closedAt: time, ...fields });
}

function listCounts(processes) {
  return countWeeklyCompletions(processes, TODAY, 2000).map(({ processCount }) => processCount);
}

function listCompleteWeeks(dates, retainedCount) {
  const processes = dates.map((date) => createApproved(`${date}T12:00`));
  return countWeeklyCompletions(processes, TODAY, retainedCount)
    .filter(({ isComplete }) => isComplete)
    .map(({ weekStart }) => weekStart);
}

test('a week runs from Monday to Sunday', () => {
  const times = ['2027-01-31T23:59', '2027-02-01T00:00', '2027-02-07T23:59', '2027-02-08T00:00'];

  expect(listCounts(times.map((time) => createApproved(time)))).toEqual([0, 0, 0, 1, 2, 1]);
});

test.each([
  ['submitted', 1],
  ['returned', 0],
  ['cancelled', 0],
])('a %s process counts as %i', (status, expectedCount) => {
  expect(listCounts([createApproved('2027-02-09T12:00', { status })]).at(-1)).toBe(expectedCount);
});

test('all weeks are complete while the history is far below the retention limit', () => {
  expect(listCompleteWeeks(['2027-02-09'], 2000)).toHaveLength(6);
});

test('at the retention limit, only the weeks after the oldest closed process are complete', () => {
  expect(listCompleteWeeks(['2027-01-27', '2027-02-09'], 2)).toEqual(['2027-02-01', '2027-02-08']);
});

test('an older process that was pulled on request completes no week', () => {
  expect(listCompleteWeeks(['2026-06-01', '2027-01-27', '2027-02-09'], 2)).toEqual([
    '2027-02-01',
    '2027-02-08',
  ]);
});

test('a deletion from a truncated history completes no week', () => {
  expect(listCompleteWeeks(['2027-01-27', '2027-02-09'], 3)).toEqual(['2027-02-01', '2027-02-08']);
});
