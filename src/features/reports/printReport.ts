import { joinLabels } from '@/domain/joinLabels';
import { getReportNumber } from '@/domain/reports/reportNumber';
import { listReportImageIds, type ReportCaveat, type ReportSource } from '@/domain/reports/reportSource';
import { selectContentState } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { Services } from '@/services';
import type { Session } from '@/sync/session';

import { loadReportImages } from './loadReportImages';
import { renderReport } from './render/renderReport';
import type { ReportOptions } from './render/reportContext';

/** Leaves room for the report number within the length of a file name. */
const MAX_DESCRIPTION_LENGTH = 70;

export type ReportProgress =
  { step: 'refreshing' | 'printing' } | { step: 'images'; number: number; total: number };

/** What a printed report lacks or may lack. */
export interface ReportGaps {
  missingImageCount: number;
  mayLackAnswers: boolean;
  mayLackTimeEntries: boolean;
}

export function hasGaps({ missingImageCount, mayLackAnswers, mayLackTimeEntries }: ReportGaps): boolean {
  return missingImageCount > 0 || mayLackAnswers || mayLackTimeEntries;
}

export interface PrintedReport {
  processId: string;
  uri: string;
  /** Names the file and the share sheet. */
  title: string;
  caveat: ReportCaveat | null;
  gaps: ReportGaps;
}

interface PrintOptions extends Pick<ReportOptions, 't' | 'formatters' | 'timeEntryCoverage'> {
  signal: AbortSignal;
  onProgress: (progress: ReportProgress) => void;
}

function getReportTitle({ processId, template, property, unit }: ReportSource): string {
  const description = joinLabels(template.title, property?.street, unit?.label);
  return joinLabels(description.slice(0, MAX_DESCRIPTION_LENGTH), getReportNumber(processId));
}

/** Prints the report to a temporary PDF. Resolves to null if `signal` aborts before printing starts. */
export async function printReport(
  services: Services,
  session: Session,
  source: ReportSource,
  { signal, onProgress, ...reportOptions }: PrintOptions,
): Promise<PrintedReport | null> {
  const { processId, caveat, assigneeId } = source;
  const state = session.store.getState();
  const user = selectCurrentUser(state);
  const imageIds = listReportImageIds(source);
  const attachments = source.attachments.filter(({ id }) => imageIds.includes(id));
  const imagesById = await loadReportImages(services, session, attachments, {
    signal,
    onProgress: (imageIndex) =>
      onProgress({ step: 'images', number: imageIndex + 1, total: attachments.length }),
  });
  if (signal.aborted) return null;

  onProgress({ step: 'printing' });
  const html = renderReport(source, {
    ...reportOptions,
    imagesById,
    exportedAt: services.clock.getTime(),
    exporterName: user.name,
  });
  return {
    processId,
    uri: await services.printer.printToFile(html),
    title: getReportTitle(source),
    caveat,
    gaps: {
      missingImageCount: imageIds.filter((id) => !imagesById.has(id)).length,
      mayLackAnswers:
        caveat !== null && assigneeId !== user.id && selectContentState(state, processId) !== 'current',
      mayLackTimeEntries: reportOptions.timeEntryCoverage === 'unverified',
    },
  };
}
