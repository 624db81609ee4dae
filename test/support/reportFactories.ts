import type { FormSchema } from '@/domain/forms/schema';
import type { Signature } from '@/domain/forms/values';
import type { ReportSource } from '@/domain/reports/reportSource';
import { printReport, type PrintedReport } from '@/features/reports/printReport';
import { refreshReportSource } from '@/features/reports/refreshReportSource';
import { renderReport } from '@/features/reports/render/renderReport';
import type { ReportOptions } from '@/features/reports/render/reportContext';
import { selectReportSource } from '@/features/reports/reportSelectors';
import { createI18n } from '@/i18n/createI18n';
import { FORMATTERS } from '@/i18n/formatters';
import { selectProcess, selectTemplateOf } from '@/redux/selectors/processes';

import type { TestClient } from './testClient';

const ENGLISH = { t: createI18n('en').t, formatters: FORMATTERS.en };

export function createTestSignature(fields: Partial<Signature & { outcome: 'signed' }> = {}): Signature {
  return {
    outcome: 'signed',
    signerName: 'Greta Lindqvist',
    signerRole: 'Tenant',
    signedAt: Date.parse('2027-02-01T09:15:30Z'),
    attachmentId: 'signature',
    contentHash: 'c'.repeat(64),
    ...fields,
  };
}

/** Renders a report from in-memory records. */
export function renderTestReport(
  schema: FormSchema,
  sourceFields: Partial<ReportSource> = {},
  options: Partial<ReportOptions> = {},
): string {
  const source: ReportSource = {
    processId: 'process',
    status: 'approved',
    caveat: null,
    events: [],
    assigneeId: 'worker',
    organizationName: 'Lindenhof Housing',
    template: { kind: 'inspection', title: 'Stairwell inspection', version: 1, schema },
    property: { name: 'Mühlenhof', street: 'Mühlenstraße 4', postcode: '13187', city: 'Berlin' },
    unit: { label: 'Flat 3' },
    contacts: [],
    userNamesById: { worker: 'Jonas Weber', manager: 'Miriam Schuster' },
    values: {},
    attachments: [],
    timeEntries: [],
    ...sourceFields,
  };
  return renderReport(source, {
    ...ENGLISH,
    imagesById: new Map(),
    timeEntryCoverage: 'complete',
    exportedAt: Date.parse('2027-02-02T08:00Z'),
    exporterName: 'Miriam Schuster',
    ...options,
  });
}

/** Prints the report as the report screen does. */
export async function printClientReport(
  client: TestClient,
  processId: string,
): Promise<PrintedReport | null> {
  const timeEntryCoverage = await refreshReportSource(client.session, processId);
  const process = selectProcess(client.state, processId);
  const template = selectTemplateOf(client.state, process);
  if (!process || !template) throw new Error(`processId (${processId}) is not on the device`);
  return printReport(client.device, client.session, selectReportSource(client.state, { process, template }), {
    ...ENGLISH,
    timeEntryCoverage,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

/** Returns the text of the document's body, with one space between elements. */
export function getBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ');
}
