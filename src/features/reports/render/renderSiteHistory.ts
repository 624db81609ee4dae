import { listDefectChecks } from '@/domain/defects/defectChecks';
import { sortBySeverity } from '@/domain/forms/formDefects';
import { checklistItemSchema, parseValue } from '@/domain/forms/values';
import { joinLabels } from '@/domain/joinLabels';
import { html, type Html } from '@/domain/reports/html';

import { OUTCOME_APPEARANCES } from '../../defects/outcomeAppearances';
import { formatConditionValue } from '../../previousCondition/formatConditionValue';
import {
  renderCaption,
  renderMultiline,
  renderNote,
  renderSection,
  renderTable,
  renderTag,
} from '../document/documentParts';
import { renderSeverity } from './renderDefects';
import type { ReportContext } from './reportContext';

/** Prints the answers about earlier defects, and not their records, which change after approval. */
export function renderDefectChecks(context: ReportContext): Html | null {
  const { t, formatters, values } = context;
  const rows = sortBySeverity(listDefectChecks(values)).map((check) => [
    html`<strong>${check.location}</strong>
      <div>${renderMultiline(check.description)}</div>
      ${renderCaption(t('defects.reportedOn', { date: formatters.formatDate(check.reportedAt) }))}`,
    renderSeverity(context, check),
    renderTag(OUTCOME_APPEARANCES[check.outcome], t(`defects.check.outcome.${check.outcome}`)),
  ]);
  const columns = [
    { title: t('reports.pdf.defects.description'), widthPercent: 65 },
    { title: t('reports.pdf.defects.severity'), widthPercent: 17 },
    { title: t('defects.check.result'), widthPercent: 18 },
  ];
  return rows.length > 0 ? renderSection(t('defects.check.title'), renderTable(columns, rows)) : null;
}

export function renderConditionChanges({ t, formatters, comparison }: ReportContext): Html | null {
  if (!comparison) return null;
  const { answersByKey, instanceChanges, previousSubmittedAt } = comparison;
  if (answersByKey.size === 0 && instanceChanges.length === 0) return null;

  const answerRows = [...answersByKey.values()]
    .filter(({ hasChanged }) => hasChanged)
    .map(({ instance, field, itemLabel, previousValue, value }) => ({
      item: instance
        ? joinLabels(instance.name, itemLabel ?? field.label)
        : joinLabels(field.label, itemLabel),
      before: formatConditionValue(t, formatters, field, previousValue),
      now: formatConditionValue(t, formatters, field, value),
    }));
  const instanceRows = instanceChanges.map(({ type, sectionTitle, name }) => ({
    item: joinLabels(sectionTitle, name),
    before: t(type === 'added' ? 'defects.previous.notRecorded' : 'defects.previous.recorded'),
    now: t(type === 'added' ? 'defects.previous.recorded' : 'defects.previous.notRecorded'),
  }));
  const rows = [...answerRows, ...instanceRows].map(({ item, before, now }) => [
    html`<strong>${item}</strong>`,
    renderMultiline(before),
    renderMultiline(now),
  ]);
  const columns = [
    { title: t('defects.previous.item'), widthPercent: 32 },
    { title: t('defects.previous.before'), widthPercent: 30 },
    { title: t('defects.previous.now'), widthPercent: 38 },
  ];
  return renderSection(
    t('defects.previous.changesTitle', { date: formatters.formatDate(previousSubmittedAt) }),
    rows.length > 0 ? renderTable(columns, rows) : [renderNote(t('defects.previous.noChanges'))],
  );
}

/** Marks a changed answer, and a defect that the previous process had recorded already. */
export function renderPreviousAnswer(
  { t, formatters, comparison }: ReportContext,
  valueKey: string,
): Html | null {
  const compared = comparison?.answersByKey.get(valueKey);
  if (!compared) return null;
  const { field, previousValue, hasChanged } = compared;
  const answer = formatConditionValue(t, formatters, field, previousValue);
  if (hasChanged) {
    return html`<div class="caption hue-warning" style="color: var(--hue)">
      <strong>${t('defects.previous.changedAnswer', { answer })}</strong>
    </div>`;
  }
  const wasDefect = parseValue(checklistItemSchema, previousValue)?.rating === 'defect';
  return wasDefect ? renderCaption(t('defects.previous.answer', { answer })) : null;
}
