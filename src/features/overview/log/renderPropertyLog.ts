import { formatAddress } from '@/domain/entities/property';
import { joinLabels } from '@/domain/joinLabels';
import { countOutcomes, type LogEntry } from '@/domain/overview/propertyLog';
import { html, type HtmlContent } from '@/domain/reports/html';
import { getReportNumber } from '@/domain/reports/reportNumber';
import { formatAnswer } from '@/i18n/formatAnswer';
import { formatGps } from '@/i18n/formatGps';
import { KIND_APPEARANCES, SEVERITY_APPEARANCES } from '@/theme/appearances';

import {
  renderCaption,
  renderFacts,
  renderMultiline,
  renderNote,
  renderSecondary,
  renderSection,
  renderTable,
  renderTag,
} from '../../reports/document/documentParts';
import { formatTimestamp } from '../../reports/document/formatTimestamp';
import { renderDocument } from '../../reports/document/renderDocument';
import {
  formatDefect,
  formatPeriod,
  getUserName,
  listRemarks,
  OUTCOME_APPEARANCES,
  type LogContext,
} from './logPresentation';

function renderDueDate({ t, formatters }: LogContext, { process, outcome }: LogEntry): HtmlContent {
  return [
    html`<div><strong>${formatters.formatDate(process.dueDate)}</strong></div>`,
    renderTag(OUTCOME_APPEARANCES[outcome], t(`overview.log.outcome.${outcome}`)),
  ];
}

function renderExecution(context: LogContext, { process, submission }: LogEntry): HtmlContent {
  const { t } = context;
  if (!submission)
    return renderSecondary(
      `${t('overview.log.columns.assignee')}: ${getUserName(context, process.assigneeId)}`,
    );
  const { actorId, deviceTime, serverTime, gps } = submission;
  return [
    html`<strong>${getUserName(context, actorId)}</strong>`,
    renderCaption(`${t('reports.pdf.timestamps.deviceTime')}: ${formatTimestamp(context, deviceTime)}`),
    serverTime !== null &&
      renderCaption(`${t('reports.pdf.timestamps.serverTime')}: ${formatTimestamp(context, serverTime)}`),
    renderCaption(`${t('reports.pdf.gps.title')}: ${formatGps(t, gps)}`),
    renderCaption(
      joinLabels(
        t('reports.number', { number: getReportNumber(process.id) }),
        t(`terms.status.${process.status}`),
      ),
    ),
  ];
}

function renderFindings(context: LogContext, entry: LogEntry): HtmlContent {
  const { t, formatters, log } = context;
  return [
    html`<strong>${joinLabels(entry.formTitle, log.unitLabelsById.get(entry.process.unitId))}</strong>`,
    entry.answers.map(
      ({ field, value }) =>
        html`<div>
          ${renderSecondary(field.label)} ${renderMultiline(formatAnswer(t, formatters, field, value) ?? '')}
        </div>`,
    ),
    entry.defects.map(
      (defect) =>
        html`<div>
          ${renderTag(SEVERITY_APPEARANCES[defect.severity], t(`terms.severity.${defect.severity}`))}
          ${formatDefect(t, defect)}
        </div>`,
    ),
    listRemarks(context, entry).map(renderCaption),
  ];
}

/** Returns the HTML of the log, for `Printer`. */
export function renderPropertyLog(context: LogContext): string {
  const { t, formatters, log } = context;
  const { organizationName, property, entries } = log;
  const kindLabel = t(`terms.kind.${log.kind}`);
  const period = formatPeriod(formatters, log);
  const columns = [
    { title: t('overview.log.columns.dueDate'), widthPercent: 16 },
    { title: t('overview.log.columns.execution'), widthPercent: 40 },
    { title: t('overview.log.columns.findings'), widthPercent: 44 },
  ];
  const rows = entries.map((entry) => [
    renderDueDate(context, entry),
    renderExecution(context, entry),
    renderFindings(context, entry),
  ]);
  return renderDocument(
    {
      language: formatters.language,
      organizationName,
      category: t('overview.log.title'),
      appearance: KIND_APPEARANCES[log.kind],
      title: kindLabel,
      subtitle: formatAddress(property),
      pageFooter: joinLabels(organizationName, kindLabel, property.street, period),
    },
    [
      renderFacts([
        { label: t('overview.log.period'), value: period },
        { label: t('overview.log.entries'), value: formatters.formatCount(entries.length) },
        ...countOutcomes(entries).map(({ outcome, entryCount }) => ({
          label: t(`overview.log.outcome.${outcome}`),
          value: formatters.formatCount(entryCount),
        })),
      ]),
      renderNote(t('overview.log.asOf', { time: formatTimestamp(context, log.fetchedAt) })),
      renderSection(t('overview.log.entries'), [
        ...renderTable(columns, rows),
        html`<footer class="caption">
          ${t('overview.log.legend')} ${t('overview.log.exportNote', { name: log.exporterName })}
        </footer>`,
      ]),
    ],
  );
}
