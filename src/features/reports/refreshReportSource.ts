import { isWorkSlip } from '@/domain/reports/reportSource';
import { rowsPulled } from '@/redux/database/actions';
import {
  selectContentState,
  selectEditRefusal,
  selectProcess,
  selectTemplateOf,
} from '@/redux/selectors/processes';
import { selectHasRole } from '@/redux/selectors/session';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import { withTimeout } from '@/services/withTimeout';
import { pollProcess } from '@/sync/pull/pullOnRequest';
import { pullPages } from '@/sync/pull/pullPages';
import type { Session } from '@/sync/session';
import type { SyncContext } from '@/sync/syncContext';

import type { TimeEntryCoverage } from './render/reportContext';

/** A task waits for the running cycle, which can take minutes on a weak connection. */
const REFRESH_TIMEOUT_MS = 20_000;

function pullTimeEntries(context: SyncContext, processId: string): Promise<void> {
  return pullPages(
    context,
    { table: 'timeEntries', filters: [['processId', '==', processId]], orderBy: 'syncedAt' },
    (rows) => context.dispatch(rowsPulled({ table: 'timeEntries', rows })),
  );
}

/** Pulls the answers and time entries that the device may lack. Never rejects: export works offline. */
export async function refreshReportSource(
  { store, sync }: Session,
  processId: string,
): Promise<TimeEntryCoverage> {
  const state = store.getState();
  const template = selectTemplateOf(state, selectProcess(state, processId));
  const isManager = selectHasRole(state, 'manager');
  const needsTimeEntries = isManager && template !== undefined && isWorkSlip(template);
  // A user who is filling in the form has the latest answers, and need not wait on site.
  const needsAnswers =
    selectContentState(state, processId) !== 'current' && selectEditRefusal(state, processId) !== null;

  async function pullMissingRows(context: SyncContext): Promise<boolean> {
    if (needsAnswers) await pollProcess(context, processId);
    if (needsTimeEntries) await pullTimeEntries(context, processId);
    return true;
  }

  const shouldPull = (needsAnswers || needsTimeEntries) && !selectIsOffline(state);
  const isPulled =
    shouldPull && (await withTimeout(sync.runTask(pullMissingRows), REFRESH_TIMEOUT_MS).catch(() => false));
  if (!isManager) return 'own';
  return needsTimeEntries && !isPulled ? 'unverified' : 'complete';
}
