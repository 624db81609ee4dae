import { useState } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import { getWeekStart } from '@/domain/time/periods';
import { useAppSelector } from '@/hooks/useStore';

import { selectUnsentEntries } from './timeSelectors';

/** Returns the week to show. It changes to the week of an entry that the user saves, so that the save is visible. */
export function useSelectedWeek(today: string): { weekStart: string; showWeekOf: (date: string) => void } {
  const currentWeekStart = getWeekStart(today);
  // Null stands for the current week, which changes while the tab stays mounted.
  const [otherWeekStart, setOtherWeekStart] = useState<string | null>(null);
  const savedEntry = useAppSelector((state) => selectUnsentEntries(state).at(-1));
  const [lastShownUpdatedAt, setLastShownUpdatedAt] = useState(savedEntry?.updatedAt ?? 0);

  function showWeekOf(date: string): void {
    const weekStart = getWeekStart(date);
    setOtherWeekStart(weekStart === currentWeekStart ? null : weekStart);
  }

  if (savedEntry && savedEntry.updatedAt > lastShownUpdatedAt) {
    setLastShownUpdatedAt(savedEntry.updatedAt);
    showWeekOf(toCalendarDate(savedEntry.start));
  }
  return { weekStart: otherWeekStart ?? currentWeekStart, showWeekOf };
}
