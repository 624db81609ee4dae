import dayjs from 'dayjs';

import type { CsvCell } from '@/domain/csvExport';
import { formatAddress } from '@/domain/entities/property';
import type { KeyAnswer } from '@/domain/overview/keyAnswers';
import type { LogEntry } from '@/domain/overview/propertyLog';
import { getReportNumber } from '@/domain/reports/reportNumber';
import { formatAnswer } from '@/i18n/formatAnswer';
import { formatGps } from '@/i18n/formatGps';

import { formatDefect, getUserName, listRemarks, type LogContext } from './logPresentation';

type LogColumn = [title: string, getCell: (entry: LogEntry) => CsvCell | undefined];

function formatInstant(instant: number | null | undefined): CsvCell {
  return typeof instant === 'number' ? dayjs(instant).format('YYYY-MM-DD HH:mm:ss Z') : null;
}

/** Two templates may use one key for different questions, and one template may repeat a label. */
function getQuestionId({ field }: KeyAnswer): string {
  return `${field.key}:${field.label}`;
}

function listAnswerColumns({ t, formatters, log }: LogContext): LogColumn[] {
  const labelsByQuestionId = new Map(
    log.entries
      .flatMap(({ answers }) => answers)
      .map((answer) => [getQuestionId(answer), answer.field.label]),
  );
  return [...labelsByQuestionId].map(([questionId, label]) => [
    label,
    ({ answers }) => {
      const answer = answers.find((candidate) => getQuestionId(candidate) === questionId);
      if (typeof answer?.value === 'number') return answer.value;
      return answer && formatAnswer(t, formatters, answer.field, answer.value);
    },
  ]);
}

/** Returns a header and one row per entry, with one column per answered question. */
export function createLogRows(context: LogContext): CsvCell[][] {
  const { t, log } = context;
  const columns: LogColumn[] = [
    [t('overview.log.columns.dueDate'), ({ process }) => process.dueDate],
    [t('overview.log.columns.outcome'), ({ outcome }) => t(`overview.log.outcome.${outcome}`)],
    [
      t('tasks.filters.status'),
      ({ process }) => (process.deleted ? null : t(`terms.status.${process.status}`)),
    ],
    [t('reports.pdf.address'), () => formatAddress(log.property)],
    [t('reports.pdf.unit'), ({ process }) => log.unitLabelsById.get(process.unitId)],
    [t('overview.log.columns.form'), ({ formTitle }) => formTitle],
    [t('overview.log.columns.assignee'), ({ process }) => getUserName(context, process.assigneeId)],
    [
      t('reports.pdf.carriedOutBy'),
      ({ submission }) => submission && getUserName(context, submission.actorId),
    ],
    [t('reports.pdf.timestamps.deviceTime'), ({ submission }) => formatInstant(submission?.deviceTime)],
    [t('reports.pdf.timestamps.serverTime'), ({ submission }) => formatInstant(submission?.serverTime)],
    [t('reports.pdf.gps.title'), ({ submission }) => submission && formatGps(t, submission.gps)],
    [
      t('overview.log.columns.reportNumber'),
      ({ submission, process }) => submission && getReportNumber(process.id),
    ],
    ...listAnswerColumns(context),
    [
      t('overview.log.columns.defects'),
      ({ defects }) =>
        defects
          .map((defect) => `${formatDefect(t, defect)} (${t(`terms.severity.${defect.severity}`)})`)
          .join('\n'),
    ],
    [t('overview.log.columns.remarks'), (entry) => listRemarks(context, entry).join('\n')],
  ];
  return [
    columns.map(([title]) => title),
    ...log.entries.map((entry) => columns.map(([, getCell]) => getCell(entry) ?? null)),
  ];
}
