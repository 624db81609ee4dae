import { sortByStart, type TimeEntry } from '../entities/timeEntry';
import { getMinuteIndex } from './duration';

/** Returns the IDs of the entries that share a minute with another one. A running timer has no upper bound. */
export function findOverlappingIds(entries: readonly Pick<TimeEntry, 'id' | 'start' | 'end'>[]): Set<string> {
  const overlappingIds = new Set<string>();
  let lastEnding = { id: '', endMinute: -Infinity };
  for (const { id, start, end } of sortByStart(entries)) {
    const endMinute = getMinuteIndex(end ?? Infinity);
    if (getMinuteIndex(start) < Math.min(endMinute, lastEnding.endMinute)) {
      overlappingIds.add(id).add(lastEnding.id);
    }
    if (endMinute > lastEnding.endMinute) lastEnding = { id, endMinute };
  }
  return overlappingIds;
}
