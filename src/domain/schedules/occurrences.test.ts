import { findNextDate, getGenerationHorizon } from './occurrences';

test.each([
  ['daily', '2027-01-01', '2027-03-28', '2027-03-28'],
  ['daily', '2027-05-01', '2027-03-28', '2027-05-01'],
  ['weekly', '2027-01-04', '2027-03-30', '2027-04-05'],
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['monthly', '2027-01-31', '2028-02-01', '2028-02-29'],
  ['yearly', '2028-02-29', '2028-03-01', '2029-02-28'],
  ['on_demand', '2027-01-01', '2027-01-01', null],
])('a %s schedule from %s is next due, from %s on, on %s', (frequency, startDate, earliestDate, expected) => {
  expect(findNextDate({ frequency, startDate, isPaused: false }, earliestDate)).toBe(expected);
});

test('a paused schedule has no next date', () => {
  expect(
    findNextDate({ frequency: 'daily', startDate: '2027-01-01', isPaused: true }, '2027-01-01'),
  ).toBeNull();
});

test.each([
  ['Europe/Berlin', '2027-02-15'],
  ['America/Los_Angeles', '2027-02-14'],
])('at 23:30 UTC on 31 January, the horizon in %s is %s', (timeZone, expected) => {
  expect(getGenerationHorizon(timeZone, Date.parse('2027-01-31T23:30Z'))).toBe(expected);
});
