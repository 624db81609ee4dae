import { createTimeEntry } from '../../../dev/seed/seedTimeEntries';
import { finishSupersededTimers, getStopWarning } from './timers';

const parseTime = (time) => Date.parse(`2026-03-11T${time}`);
const RUNNING_TIMER = createTimeEntry({ start: parseTime('06:00'), end: null });

function listEndsAtNoon(laterSeeds) {
  const entries = [...laterSeeds.map(createTimeEntry), RUNNING_TIMER];
  return finishSupersededTimers(entries, parseTime('12:00')).map(({ end }) => end);
}

test.each([
  ['05:00', 'clock_set_back'],
  ['05:59:58', null],
  ['22:00', null],
  ['22:01', 'too_long'],
])('stopping a timer from 06:00 at %s has the warning %s', (time, expected) => {
  expect(getStopWarning(RUNNING_TIMER, parseTime(time))).toBe(expected);
});

test('of three running timers, each ends when the next starts', () => {
  const seeds = [
    { start: parseTime('10:00'), end: null },
    { start: parseTime('09:00'), end: null },
  ];

  expect(listEndsAtNoon(seeds)).toEqual([parseTime('09:00'), parseTime('10:00')]);
});

test('a later timer that is already stopped ends the earlier one too', () => {
  const seed = { start: parseTime('09:00'), end: parseTime('10:00'), source: 'timer' };

  expect(listEndsAtNoon([seed])).toEqual([parseTime('09:00')]);
});

test('a later manual entry ends no timer', () => {
  expect(listEndsAtNoon([{ start: parseTime('09:00'), end: parseTime('10:00') }])).toEqual([]);
});

test('a timer that was stopped before the clock was set back ends no timer', () => {
  const seed = {
    start: parseTime('09:00'),
    end: parseTime('10:00'),
    source: 'timer',
    updatedAt: parseTime('05:00'),
  };

  expect(listEndsAtNoon([seed])).toEqual([]);
});

test('a stopped timer in the future ends no timer', () => {
  expect(listEndsAtNoon([{ start: parseTime('15:00'), end: parseTime('16:00'), source: 'timer' }])).toEqual(
    [],
  );
});
