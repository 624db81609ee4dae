import { toCalendarDate } from '@/domain/calendarDate';
import type { TimeEntry } from '@/domain/entities/timeEntry';
import { html, type Html, type HtmlContent } from '@/domain/reports/html';
import { getDurationMinutes } from '@/domain/time/duration';
import { formatDuration } from '@/i18n/formatDuration';

import {
  renderCaption,
  renderMultiline,
  renderNote,
  renderSection,
  renderTable,
} from '../document/documentParts';
import { getUserName, type ReportContext } from './reportContext';

/** A running timer counts as 0. */
function getWorkedMinutes({ start, end, breakMin }: TimeEntry): number {
  return end === null ? 0 : getDurationMinutes({ start, end, breakMin });
}

function renderPeriod({ t, formatters }: ReportContext, { start, end }: TimeEntry): HtmlContent {
  const { formatDate, formatTime } = formatters;
  if (end === null) return [formatTime(start), renderCaption(t('reports.pdf.time.running'))];
  const endsOnLaterDay = toCalendarDate(end) !== toCalendarDate(start);
  return [
    `${formatTime(start)}–${formatTime(end)}`,
    endsOnLaterDay && renderCaption(t('reports.pdf.time.endDate', { date: formatDate(end) })),
  ];
}

export function renderTimeEntries(context: ReportContext): Html {
  const { t, formatters, timeEntries, timeEntryCoverage, exporterName } = context;
  const columns = [
    { title: t('reports.pdf.time.date'), widthPercent: 16 },
    { title: t('reports.pdf.time.person'), widthPercent: 42 },
    { title: t('reports.pdf.time.period'), widthPercent: 18 },
    { title: t('reports.pdf.time.break'), widthPercent: 12, isNumeric: true },
    { title: t('reports.pdf.time.duration'), widthPercent: 12, isNumeric: true },
  ];
  const rows = [...timeEntries]
    .sort((first, second) => first.start - second.start)
    .map((entry) => [
      formatters.formatDate(entry.start),
      html`${getUserName(context, entry.userId)}
        <div class="caption">${renderMultiline(entry.note ?? '')}</div>`,
      renderPeriod(context, entry),
      formatDuration(entry.breakMin),
      entry.end === null ? '–' : formatDuration(getWorkedMinutes(entry)),
    ]);
  const totalMinutes = timeEntries.reduce((sum, entry) => sum + getWorkedMinutes(entry), 0);
  const totalRow = [t('reports.pdf.time.total'), '', '', '', formatDuration(totalMinutes)].map(
    (text) => html`<strong>${text}</strong>`,
  );

  const blocks =
    rows.length > 0 ? renderTable(columns, [...rows, totalRow]) : [renderNote(t('reports.pdf.noEntry'))];
  if (timeEntryCoverage !== 'complete') {
    blocks.push(renderNote(t(`reports.pdf.time.coverage.${timeEntryCoverage}`, { name: exporterName })));
  }
  return renderSection(t('reports.pdf.time.title'), blocks);
}
