import { getDurationMinutes } from './duration';
import { createEntrySchema, toEntryInput } from './entryInput';

const WORKDAY = {
  processId: null,
  date: '2026-03-11',
  startTime: '08:00',
  endTime: '09:00',
  isEndingNextDay: false,
  breakText: '',
  note: '',
};

function parseInput(changes) {
  return createEntrySchema().parse({ ...WORKDAY, ...changes });
}

function listIssues(changes) {
  const { error } = createEntrySchema().safeParse({ ...WORKDAY, ...changes });
  return error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

function editTimerEntry(start, end, changes) {
  const original = {
    ...parseInput({}),
    start: Date.parse(start),
    end: Date.parse(end),
    source: 'timer' as const,
  };
  return createEntrySchema(original).parse({ ...toEntryInput(original), ...changes });
}

test('valid input becomes a manual entry with instants', () => {
  expect(parseInput({ breakText: ' 15 ', note: ' Gritted the yard ' })).toEqual({
    processId: null,
    start: Date.parse('2026-03-11T07:00Z'),
    end: Date.parse('2026-03-11T08:00Z'),
    breakMin: 15,
    note: 'Gritted the yard',
    source: 'manual',
  });
});

test('the start and the end are required', () => {
  expect(listIssues({ startTime: '', endTime: '' })).toEqual(['startTime: required', 'endTime: required']);
});

test.each(['07:59', '08:00'])('an end at %s after a start at 08:00 is rejected', (endTime) => {
  expect(listIssues({ endTime })).toEqual(['endTime: end_not_after_start']);
});

test.each([
  ['0', []],
  ['59', []],
  ['60', ['breakText: break_too_long']],
  ['-5', ['breakText: invalid_break']],
  ['0,5', ['breakText: invalid_break']],
])('a break of "%s" minutes in one hour has the issues %j', (breakText, expected) => {
  expect(listIssues({ breakText })).toEqual(expected);
});

test.each([
  ['2026-03-11', 480],
  ['2026-10-24', 540],
  ['2027-03-27', 420],
])('night work from 22:00 to 06:00 that starts on %s in Berlin lasts %i minutes', (date, expected) => {
  const entry = parseInput({ date, startTime: '22:00', endTime: '06:00', isEndingNextDay: true });

  expect(getDurationMinutes(entry)).toBe(expected);
});

test.each(['2026-10-25T00:30Z', '2026-10-25T01:30Z'])(
  'editing only the end keeps the start %s, which is in the repeated hour',
  (start) => {
    expect(editTimerEntry(start, '2026-10-25T05:00Z', { endTime: '07:00' })).toMatchObject({
      start: Date.parse(start),
      end: Date.parse('2026-10-25T06:00Z'),
    });
  },
);

test('an end in the repeated hour is the occurrence after the start', () => {
  const { end } = editTimerEntry('2026-10-25T01:10Z', '2026-10-25T05:00Z', { endTime: '02:50' });

  expect(end).toBe(Date.parse('2026-10-25T01:50Z'));
});

test.each([
  ['for seconds', '2026-03-11T08:00:40'],
  ['for three days', '2026-03-14T09:00:40'],
])('adding a note to a timer that ran %s keeps its instants and its source', (_, end) => {
  expect(editTimerEntry('2026-03-11T08:00:10', end, { note: 'Boiler room' })).toMatchObject({
    start: Date.parse('2026-03-11T08:00:10'),
    end: Date.parse(end),
    source: 'timer',
  });
});

test('a timer entry whose time is edited becomes a manual entry', () => {
  expect(editTimerEntry('2026-03-11T08:00', '2026-03-11T09:00', { startTime: '07:30' }).source).toBe(
    'manual',
  );
});
