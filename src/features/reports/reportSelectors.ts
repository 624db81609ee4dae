import type { Process } from '@/domain/processes/process';
import {
  getReportCaveat,
  getReportStatus,
  isWorkSlip,
  listReportEvents,
  type ReportCaveat,
  type ReportSource,
} from '@/domain/reports/reportSource';
import { isFormWrite } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import {
  selectFormValues,
  selectLocalCopyReason,
  selectProcessAggregate,
  selectProcessContext,
} from '@/redux/selectors/processes';
import { selectChildRows, selectRow, selectTimeEntries } from '@/redux/selectors/rows';
import { selectOrganization } from '@/redux/selectors/session';

import type { LoadedProcess } from '../processes/ProcessGate';

export function selectReportCaveat(state: RootState, process: Process): ReportCaveat | null {
  const { ops, contentSyncedAt } = selectProcessAggregate(state, process.id);
  return getReportCaveat(process, {
    hasUnsentAnswers: ops.some(isFormWrite),
    isLocalCopy: selectLocalCopyReason(state, process.id) !== null,
    contentSyncedAt,
  });
}

/** A local copy shows answers that the server does not have, so it is not sent in the organization's name. */
export function selectCanSendReport(state: RootState, process: Process): boolean {
  return (
    !process.deleted &&
    !selectProcessAggregate(state, process.id).isAccessRevoked &&
    selectReportCaveat(state, process) !== 'local_copy'
  );
}

/** Not memoized: compare results with `isEqual`. Sending the report or writing in the thread changes nothing. */
export function selectReportSource(state: RootState, { process, template }: LoadedProcess): ReportSource {
  const events = listReportEvents(process);
  const timeEntries = isWorkSlip(template)
    ? selectTimeEntries(state).filter(({ processId }) => processId === process.id)
    : [];
  const userIds = [
    process.assigneeId,
    ...events.map(({ actorId }) => actorId),
    ...timeEntries.map(({ userId }) => userId),
  ];
  const users = userIds.flatMap((userId) => selectRow(state, 'users', userId) ?? []);
  return {
    processId: process.id,
    status: getReportStatus(process),
    caveat: selectReportCaveat(state, process),
    events,
    assigneeId: process.assigneeId,
    organizationName: selectOrganization(state).name,
    template,
    property: selectRow(state, 'properties', process.propertyId),
    unit: selectRow(state, 'units', process.unitId, process.propertyId),
    contacts: process.contactIds.flatMap((contactId) => selectRow(state, 'contacts', contactId) ?? []),
    userNamesById: Object.fromEntries(users.map(({ id, name }) => [id, name])),
    values: selectFormValues(state, process.id),
    attachments: selectChildRows(state, 'attachments', process.id).filter(
      ({ fieldKey }) => fieldKey !== null,
    ),
    previousCondition: selectProcessContext(state, process.id)?.previousCondition,
    timeEntries,
  };
}
