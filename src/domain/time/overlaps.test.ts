import { findOverlappingIds } from './overlaps';

function listOverlappingIds(intervalsById: Record<string, [string, string | null]>) {
  const parseTime = (time) => Date.parse(`2026-03-11T${time}`);
  const entries = Object.entries(intervalsById).map(([id, [start, end]]) => ({
    id,
    start: parseTime(start),
    end: end === null ? null : parseTime(end),
  }));
  return [...findOverlappingIds(entries)].sort();
}

test('an entry that starts when another ends does not overlap it', () => {
  expect(listOverlappingIds({ first: ['08:00', '09:00'], second: ['09:00', '10:00'] })).toEqual([]);
});

test('the seconds of a timer cause no overlap', () => {
  expect(listOverlappingIds({ timer: ['08:00', '09:00:45'], manual: ['09:00', '10:00'] })).toEqual([]);
});

test('a long entry overlaps each entry inside it, and no later one', () => {
  expect(
    listOverlappingIds({
      second: ['11:00', '12:00'],
      long: ['08:00', '16:00'],
      first: ['09:00', '10:00'],
      later: ['17:00', '18:00'],
    }),
  ).toEqual(['first', 'long', 'second']);
});

test('a running timer overlaps an entry after its start', () => {
  expect(
    listOverlappingIds({ before: ['06:00', '07:00'], running: ['08:00', null], after: ['09:00', '10:00'] }),
  ).toEqual(['after', 'running']);
});
