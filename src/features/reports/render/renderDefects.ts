import type { FormDefect } from '@/domain/forms/formDefects';
import { listVisibleFields } from '@/domain/forms/resolveForm';
import { joinLabels } from '@/domain/joinLabels';
import { html, type Html } from '@/domain/reports/html';
import { SEVERITY_APPEARANCES } from '@/theme/appearances';

import {
  renderCaption,
  renderMultiline,
  renderNote,
  renderSection,
  renderTable,
  renderTag,
} from '../document/documentParts';
import { renderRowWithPhotos } from './renderPhotos';
import type { ReportContext } from './reportContext';

export function renderSeverity({ t }: ReportContext, { severity }: Pick<FormDefect, 'severity'>): Html {
  return renderTag(SEVERITY_APPEARANCES[severity], t(`terms.severity.${severity}`));
}

function renderDescription({ t, formatters }: ReportContext, defect: FormDefect): Html {
  const { location, description, responsible, dueDate } = defect;
  const remedy = joinLabels(
    responsible && t('reports.pdf.defects.responsible', { responsible }),
    dueDate && t('reports.pdf.defects.dueDate', { date: formatters.formatDate(dueDate) }),
  );
  return html`<strong>${location}</strong>
    <div>${renderMultiline(description)}</div>
    ${renderCaption(remedy)}`;
}

/** Renders those of `itemKeys` that are defects, each with its photos. */
export function renderDefectDetails(context: ReportContext, itemKeys: readonly string[]): Html[] {
  return itemKeys
    .flatMap((itemKey) => context.defectsByKey.get(itemKey) ?? [])
    .flatMap((defect) => {
      const name = context.t('reports.pdf.defects.numbered', { number: defect.number });
      const label = html`<div>${name}</div>
        ${renderSeverity(context, defect)}`;
      return renderRowWithPhotos(context, defect.valueKey, label, renderDescription(context, defect));
    });
}

/** Returns null for a form that cannot record defects, where "no defects" would be a false statement. */
export function renderDefectSummary(context: ReportContext): Html | null {
  const { t, template, values, defectsByKey, photosByKey } = context;
  const canRecordDefects = listVisibleFields(template.schema, values).some(
    ({ field }) => field.type === 'checklist' || field.type === 'defect_list',
  );
  if (!canRecordDefects) return null;

  const columns = [
    { title: t('reports.pdf.defects.number'), widthPercent: 7 },
    { title: t('reports.pdf.defects.description'), widthPercent: 64 },
    { title: t('reports.pdf.defects.severity'), widthPercent: 17 },
    { title: t('reports.pdf.defects.photos'), widthPercent: 12, isNumeric: true },
  ];
  const rows = [...defectsByKey.values()].map((defect) => [
    defect.number,
    renderDescription(context, defect),
    renderSeverity(context, defect),
    photosByKey
      .get(defect.valueKey)
      ?.map(({ number }) => number)
      .join(', ') ?? '–',
  ]);
  return renderSection(
    t('reports.pdf.defects.title'),
    rows.length > 0 ? renderTable(columns, rows) : [renderNote(t('reports.pdf.defects.none'))],
  );
}
