import { joinLabels } from '@/domain/joinLabels';
import type { Html } from '@/domain/reports/html';
import { getReportNumber } from '@/domain/reports/reportNumber';
import { isWorkSlip, type ReportCaveat, type ReportSource } from '@/domain/reports/reportSource';
import { KIND_APPEARANCES, STATUS_APPEARANCES, type Appearance } from '@/theme/appearances';

import { renderBanner, renderFacts, renderTag } from '../document/documentParts';
import { renderDocument } from '../document/renderDocument';
import { renderLocations, renderTimestamps } from './renderAuditTrail';
import { renderDefectSummary } from './renderDefects';
import { renderFormSection } from './renderFormSection';
import { renderSignatures } from './renderSignatures';
import { renderConditionChanges, renderDefectChecks } from './renderSiteHistory';
import { renderTimeEntries } from './renderTimeEntries';
import { createReportContext, getUserName, type ReportContext, type ReportOptions } from './reportContext';

const CAVEAT_APPEARANCES: Record<ReportCaveat, Appearance> = {
  unapproved: { icon: 'time-outline', hue: 'warning' },
  outdated: { icon: 'warning', hue: 'warning' },
  cancelled: { icon: STATUS_APPEARANCES.cancelled.icon, hue: 'danger' },
  local_copy: { icon: 'lock-closed-outline', hue: 'danger' },
};

function renderSiteAndPeople(context: ReportContext): Html {
  const { t, formatters, property, unit, contacts, events, caveat } = context;
  const submission = events.findLast(({ type }) => type === 'submit');
  const approval = caveat ? undefined : events.find(({ type }) => type === 'approve');
  // A submitted process can be reassigned, so the assignee need not be who did the work.
  const workerId = submission?.actorId ?? context.assigneeId;
  const facts = [
    property && {
      label: t('reports.pdf.address'),
      value: property.street,
      detail: `${property.postcode} ${property.city}`,
    },
    property && { label: t('reports.pdf.property'), value: property.name },
    unit && { label: t('reports.pdf.unit'), value: unit.label },
    workerId === null
      ? undefined
      : {
          label: t('reports.pdf.carriedOutBy'),
          value: getUserName(context, workerId),
          detail: submission && formatters.formatDate(submission.deviceTime),
        },
    approval && {
      label: t('reports.pdf.approvedBy'),
      value: getUserName(context, approval.actorId),
      detail: formatters.formatDate(approval.serverTime ?? approval.deviceTime),
    },
    ...contacts.map(({ kind, name }) => ({ label: t(`terms.contactKind.${kind}`), value: name })),
  ];
  return renderFacts(facts.filter((fact) => fact !== undefined));
}

/** Returns the HTML of a process's report. It refers to no file or URL. */
export function renderReport(source: ReportSource, options: ReportOptions): string {
  const context = createReportContext(source, options);
  const { t, formatters, organizationName, template, status, caveat } = context;
  const reportNumber = t('reports.number', { number: getReportNumber(source.processId) });
  const caveatTitle = caveat ? t(`reports.caveat.${caveat}.title`) : '';
  // The status is that of the server's answers, which a local or outdated copy does not show.
  const showsStatus = caveat !== 'local_copy' && caveat !== 'outdated';
  return renderDocument(
    {
      language: formatters.language,
      organizationName,
      category: t(`terms.kind.${template.kind}`),
      appearance: KIND_APPEARANCES[template.kind],
      title: template.title,
      subtitle: reportNumber,
      tag: showsStatus ? renderTag(STATUS_APPEARANCES[status], t(`terms.status.${status}`)) : undefined,
      pageFooter: joinLabels(organizationName, reportNumber, caveatTitle),
    },
    [
      caveat && renderBanner(CAVEAT_APPEARANCES[caveat], caveatTitle, t(`reports.caveat.${caveat}.body`)),
      renderSiteAndPeople(context),
      renderDefectSummary(context),
      renderDefectChecks(context),
      renderConditionChanges(context),
      context.sections.map((section) => renderFormSection(context, section)),
      isWorkSlip(template) && renderTimeEntries(context),
      renderSignatures(context),
      renderLocations(context),
      renderTimestamps(context),
    ],
  );
}
