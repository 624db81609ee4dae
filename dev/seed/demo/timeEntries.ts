import dayjs from 'dayjs';

import type { Process } from '@/domain/processes/process';

import type { TimeEntrySeed } from '../seedTimeEntries';

/** Indexed by `dayjs().day()`. Sunday and Saturday have no shift. */
const SHIFT_NOTES = [
  null,
  'Bins and courtyards',
  'Small repairs',
  'Tenant office hours',
  'Boiler rooms',
  'Stairwell lighting',
  null,
];
const SHIFT_DAY_COUNT = 10;

/** Returns a timer entry from Start to Submit for each process that was submitted. */
export function createProcessEntries(processes: Process[]): TimeEntrySeed[] {
  return processes.flatMap(({ id: processId, assigneeId: userId, startedAt: start, submittedAt: end }) =>
    userId && start && end ? { userId, processId, start, end, source: 'timer' } : [],
  );
}

/** Returns a manual entry for each recent weekday. It starts after that day's process entry ends. */
export function createShiftEntries(userId: string): TimeEntrySeed[] {
  const days = Array.from({ length: SHIFT_DAY_COUNT }, (_, index) =>
    dayjs()
      .subtract(index + 1, 'day')
      .startOf('day'),
  );
  return days.flatMap((day) => {
    const note = SHIFT_NOTES[day.day()];
    if (!note) return [];
    const start = day.hour(10).valueOf();
    const end = day
      .hour(17)
      .subtract(day.day() * 15, 'minute')
      .valueOf();
    return { userId, start, end, breakMin: 30, note };
  });
}
