import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListHeading } from '@/components/CardList';
import { toCalendarDate } from '@/domain/calendarDate';
import { groupBy } from '@/domain/collections';
import { sortByStart, type FinishedTimeEntry } from '@/domain/entities/timeEntry';
import { sumDurationMinutes } from '@/domain/time/duration';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration } from '@/i18n/formatDuration';

type DayListItem<Entry> =
  { type: 'day'; id: string; totalMinutes: number } | { type: 'entry'; id: string; entry: Entry };

/** Returns the props of a list of `entries`, the latest first, under a heading and a total for each day. */
export function useDayList<Entry extends FinishedTimeEntry>(
  entries: readonly Entry[],
  renderEntry: (entry: Entry) => ReactElement,
): FlashListProps<DayListItem<Entry>> {
  const { formatLongDay } = useFormatters();
  const entriesByDate = groupBy(sortByStart(entries).reverse(), ({ start }) => toCalendarDate(start));
  return {
    data: [...entriesByDate].flatMap(([date, dayEntries]): DayListItem<Entry>[] => [
      { type: 'day', id: date, totalMinutes: sumDurationMinutes(dayEntries) },
      ...dayEntries.map((entry) => ({ type: 'entry' as const, id: entry.id, entry })),
    ]),
    keyExtractor: ({ id }) => id,
    getItemType: ({ type }) => type,
    renderItem: ({ item }) =>
      item.type === 'entry' ? (
        renderEntry(item.entry)
      ) : (
        <ListHeading title={formatLongDay(item.id)} detail={formatDuration(item.totalMinutes)} />
      ),
  };
}
