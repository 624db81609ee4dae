import dayjs from 'dayjs';
import 'dayjs/locale/de';

import type { Language } from '@/domain/primitives';

/** Epoch milliseconds, shown in the device's time zone, or a calendar date, shown as it is. */
type DateInput = number | string;

export interface Formatters {
  language: Language;
  /** "9 Jan 2027" */
  formatDate: (date: DateInput) => string;
  /** "Sat 9 Jan" */
  formatShortDay: (date: DateInput) => string;
  /** "Saturday, 9 January" */
  formatLongDay: (date: DateInput) => string;
  /** "January 2027" */
  formatMonth: (date: DateInput) => string;
  /** "Sa" */
  formatWeekday: (date: DateInput) => string;
  formatTime: (instant: number) => string;
  formatDateTime: (instant: number) => string;
  /** Without group separators, so that `parseDecimal` reads it back unchanged. */
  formatDecimal: (value: number) => string;
  /** "8,000" */
  formatCount: (count: number) => string;
}

const DATE_PATTERNS = {
  en: { date: 'D MMM YYYY', shortDay: 'ddd D MMM', longDay: 'dddd, D MMMM' },
  de: { date: 'DD.MM.YYYY', shortDay: 'ddd D. MMM', longDay: 'dddd, D. MMMM' },
} satisfies Record<Language, unknown>;

function createFormatters(language: Language): Formatters {
  const patterns = DATE_PATTERNS[language];
  const createDateFormatter = (pattern: string) => (date: DateInput) =>
    dayjs(date).locale(language).format(pattern);
  const decimalFormat = new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 10 });
  const countFormat = new Intl.NumberFormat(language);
  return {
    language,
    formatDate: createDateFormatter(patterns.date),
    formatShortDay: createDateFormatter(patterns.shortDay),
    formatLongDay: createDateFormatter(patterns.longDay),
    formatMonth: createDateFormatter('MMMM YYYY'),
    formatWeekday: createDateFormatter('dd'),
    formatTime: createDateFormatter('HH:mm'),
    formatDateTime: createDateFormatter(`${patterns.date}, HH:mm`),
    formatDecimal: (value) => decimalFormat.format(value),
    formatCount: (count) => countFormat.format(count),
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  de: createFormatters('de'),
};
