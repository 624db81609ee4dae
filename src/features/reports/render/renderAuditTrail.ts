import { gpsResultSchema, type GpsResult } from '@/domain/forms/gps';
import { parseValue } from '@/domain/forms/values';
import { html, type Html } from '@/domain/reports/html';
import { formatGps } from '@/i18n/formatGps';

import {
  renderCaption,
  renderLabelledRow,
  renderNote,
  renderSecondary,
  renderSection,
  renderTable,
  renderUnbreakable,
} from '../document/documentParts';
import { formatTimestamp } from '../document/formatTimestamp';
import { getUserName, listLabelledFields, type ReportContext } from './reportContext';

function renderLocation(context: ReportContext, label: string, gps: GpsResult): Html {
  const { t } = context;
  const detail =
    gps.status === 'available'
      ? t('reports.pdf.gps.fixTime', { time: formatTimestamp(context, gps.fixTime) })
      : t(`reports.pdf.gps.reason.${gps.reason}`);
  return renderLabelledRow(label, [formatGps(t, gps), renderCaption(detail)]);
}

/** Lists the form's GPS stamps, then the location of each submission. */
export function renderLocations(context: ReportContext): Html {
  const { t, sections, values, events } = context;
  const stampRows = sections
    .flatMap((section) => listLabelledFields(section, 'gps_stamp'))
    .flatMap(({ label, valueKey }) => {
      const gps = parseValue(gpsResultSchema, values[valueKey]);
      return gps ? [renderLocation(context, label, gps)] : [];
    });
  const submissions = events.filter((event) => event.type === 'submit');
  const submissionRows = submissions.map(({ gps }, index) =>
    renderLocation(
      context,
      t('reports.pdf.gps.submission', { count: submissions.length, number: index + 1 }),
      gps,
    ),
  );
  const rows = [...stampRows, ...submissionRows];
  return renderSection(
    t('reports.pdf.gps.title'),
    rows.length > 0 ? rows : [renderNote(t('reports.pdf.gps.none'))],
  );
}

export function renderTimestamps(context: ReportContext): Html {
  const { t, events, template, exportedAt, exporterName } = context;
  const columns = [
    { title: t('reports.pdf.timestamps.event'), widthPercent: 32 },
    { title: t('reports.pdf.timestamps.deviceTime'), widthPercent: 35 },
    { title: t('reports.pdf.timestamps.serverTime'), widthPercent: 33 },
  ];
  const rows = events.map(({ type, actorId, deviceTime, serverTime }) => [
    html`<strong>${t(`reports.pdf.timestamps.type.${type}`)}</strong>
      ${renderSecondary(getUserName(context, actorId))}`,
    formatTimestamp(context, deviceTime),
    serverTime === null
      ? renderSecondary(t('reports.pdf.timestamps.unsent'))
      : formatTimestamp(context, serverTime),
  ]);
  const exportNote = t('reports.pdf.exportNote', {
    name: exporterName,
    time: formatTimestamp(context, exportedAt),
    version: template.version,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const blocks = [...renderTable(columns, rows), html`<footer class="caption">${exportNote}</footer>`];
  // Without the column titles above them, device and server time cannot be told apart.
  return renderSection(t('reports.pdf.timestamps.title'), [renderUnbreakable(blocks)]);
}
