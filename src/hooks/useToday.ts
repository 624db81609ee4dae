import { useEffect, useState } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import { useServices } from '@/services/ServicesContext';

const CHECK_INTERVAL_MS = 60_000;

/** Returns the device's calendar date, which changes at midnight. */
export function useToday(): string {
  const { clock, lifecycle } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getTime()));
  useEffect(() => {
    const updateToday = (): void => setToday(toCalendarDate(clock.getTime()));
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(updateToday);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, lifecycle]);
  return today;
}
