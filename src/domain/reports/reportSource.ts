import type { Attachment } from '../entities/attachment';
import type { Contact } from '../entities/contact';
import type { Property, Unit } from '../entities/property';
import type { FormTemplate } from '../entities/template';
import type { TimeEntry } from '../entities/timeEntry';
import { listFormPhotos, listSignedFields } from '../forms/formAttachments';
import type { FormValues } from '../forms/values';
import type { PreviousCondition } from '../previousCondition/previousCondition';
import type { ProcessEvent } from '../processes/events';
import { isClosed, type Process, type ProcessStatus } from '../processes/process';

const REPORT_EVENT_TYPES = ['create', 'start', 'submit', 'return', 'approve', 'cancel'] as const;
export type ReportEvent = Extract<ProcessEvent, { type: (typeof REPORT_EVENT_TYPES)[number] }>;

/** Why a report is not the approved record. `outdated` answers may predate the approved ones. */
export type ReportCaveat = 'unapproved' | 'cancelled' | 'local_copy' | 'outdated';

/** Everything that the report of a process prints, except the image files. */
export interface ReportSource {
  processId: string;
  status: ProcessStatus;
  caveat: ReportCaveat | null;
  events: readonly ReportEvent[];
  assigneeId: string | null;
  organizationName: string;
  template: Pick<FormTemplate, 'kind' | 'title' | 'version' | 'schema'>;
  property: Pick<Property, 'name' | 'street' | 'postcode' | 'city'> | undefined;
  unit: Pick<Unit, 'label'> | undefined;
  contacts: readonly Pick<Contact, 'name' | 'kind'>[];
  userNamesById: Readonly<Record<string, string | undefined>>;
  values: FormValues;
  attachments: readonly Attachment[];
  previousCondition?: PreviousCondition;
  /** Empty unless the process is a work slip. */
  timeEntries: readonly TimeEntry[];
}

export function isWorkSlip({ kind }: Pick<FormTemplate, 'kind'>): boolean {
  return kind === 'time';
}

export function listReportEvents({ history }: Process): ReportEvent[] {
  return history.filter((event): event is ReportEvent =>
    REPORT_EVENT_TYPES.some((type) => type === event.type),
  );
}

/** An approval that is still queued does not count, because the server can refuse it. */
export function getReportStatus({ status, history }: Process): ProcessStatus {
  const isApprovalQueued = history.some(({ type, serverTime }) => type === 'approve' && serverTime === null);
  return isApprovalQueued ? 'submitted' : status;
}

/** How the answers on the device relate to those on the server. */
interface DeviceContentState {
  hasUnsentAnswers: boolean;
  isLocalCopy: boolean;
  contentSyncedAt: number | undefined;
}

export function getReportCaveat(
  process: Process,
  { hasUnsentAnswers, isLocalCopy, contentSyncedAt }: DeviceContentState,
): ReportCaveat | null {
  if (isLocalCopy || (hasUnsentAnswers && isClosed(process))) return 'local_copy';
  if (process.status === 'cancelled' || process.deleted) return 'cancelled';
  if (getReportStatus(process) !== 'approved') return 'unapproved';
  // Answers cannot change after the last submission, so any later pull has brought the approved ones.
  const isContentFinal =
    contentSyncedAt === process.syncedAt || (contentSyncedAt ?? 0) >= (process.submittedAt ?? 0);
  return isContentFinal ? null : 'outdated';
}

/** Returns the attachment IDs of the photos and signatures that the report shows. */
export function listReportImageIds({ template: { schema }, values, attachments }: ReportSource): string[] {
  return [
    ...listFormPhotos(schema, values, attachments).map(({ id }) => id),
    ...listSignedFields(schema, values).map(({ attachmentId }) => attachmentId),
  ];
}
