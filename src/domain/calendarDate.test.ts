import { execFileSync } from 'node:child_process';

import { addDays, toCalendarDate } from './calendarDate';

/** A process has one time zone, so `expression` is evaluated in a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `
    const { toCalendarDate, toLocalDate } = require('./src/domain/calendarDate');
    const { FORMATTERS } = require('./src/i18n/formatters');
    process.stdout.write(${expression});`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
  }).toString();
}

test('a date picked at 00:30 in Berlin is stored as that day', () => {
  expect(toCalendarDate(Date.parse('2027-02-01T00:30+01:00'))).toBe('2027-02-01');
});

test.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'a stored date is displayed as the same day in %s',
  (timeZone) => {
    expect(evaluateInTimeZone(timeZone, "FORMATTERS.en.formatDate('2027-02-01')")).toBe('1 Feb 2027');
  },
);

test('the picker opens a stored date on the same day in Los Angeles', () => {
  expect(evaluateInTimeZone('America/Los_Angeles', "toCalendarDate(toLocalDate('2027-02-01'))")).toBe(
    '2027-02-01',
  );
});

test('addDays crosses a daylight-saving change', () => {
  expect(addDays('2026-10-25', 1)).toBe('2026-10-26');
});
