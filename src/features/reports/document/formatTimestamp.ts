import dayjs from 'dayjs';

import type { Formatters } from '@/i18n/formatters';

/** "9 Jan 2027, 14:05:09 UTC+01:00" */
export function formatTimestamp({ formatters }: { formatters: Formatters }, instant: number): string {
  return `${formatters.formatDate(instant)}, ${dayjs(instant).format('HH:mm:ss [UTC]Z')}`;
}
