import { toCalendarDateIn } from '@/domain/calendarDate';
import { splitIntoChunks } from '@/domain/collections';
import type { FormTemplate } from '@/domain/entities/template';
import { toFormValues } from '@/domain/forms/values';
import {
  compareLogEntries,
  createLogEntry,
  isLogged,
  type LogClock,
  type LogEntry,
  type LogQuery,
  type PropertyLog,
} from '@/domain/overview/propertyLog';
import type { Process } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';
import { estimateServerTime } from '@/redux/database/createOps';
import type { RootState } from '@/redux/rootReducer';
import { selectContentState, selectProcessAggregate, selectTemplateOf } from '@/redux/selectors/processes';
import { selectChildRows, selectRow, selectSchedules, selectUsers } from '@/redux/selectors/rows';
import { selectCurrentUser, selectOrganization } from '@/redux/selectors/session';
import type { Services } from '@/services';
import { pullProcess, pullProcessQuery } from '@/sync/pull/pullOnRequest';
import { runConcurrently } from '@/sync/runConcurrently';
import type { Session } from '@/sync/session';
import type { SyncContext } from '@/sync/syncContext';

/** A task blocks sync cycles, so a long log is pulled in several tasks. */
const PROCESSES_PER_TASK = 12;

export interface LogProgress {
  loadedCount: number;
  totalCount: number;
}

function selectRequiredTemplate(state: RootState, process: Process): FormTemplate {
  const template = selectTemplateOf(state, process);
  if (!template)
    throw new RefusalError('not_found', `templateId (${process.templateId}) is not on the device`);
  return template;
}

/** A missed date has no process until its schedule has been generated through that date. */
async function generateDueProcesses(
  { getState, services }: SyncContext,
  propertyId: string,
  today: string,
): Promise<void> {
  for (const { id, propertyIds, generatedThroughDate } of selectSchedules(getState())) {
    if (propertyIds.includes(propertyId) && generatedThroughDate < today)
      await services.commands.execute('generateSchedule', { scheduleId: id });
  }
}

async function pullLoggedProcesses(
  context: SyncContext,
  { propertyId, kind, firstDate, lastDate }: LogQuery,
  { timeZone, today }: LogClock,
): Promise<Process[]> {
  await generateDueProcesses(context, propertyId, today);
  const processes = await pullProcessQuery(context, {
    filters: [
      ['propertyId', '==', propertyId],
      ['dueDate', '>=', firstDate],
      ['dueDate', '<=', lastDate],
    ],
    orderBy: 'dueDate',
  });
  return processes.filter(
    (process) =>
      isLogged(process, timeZone) && selectRequiredTemplate(context.getState(), process).kind === kind,
  );
}

async function pullLogEntry(context: SyncContext, process: Process, clock: LogClock): Promise<LogEntry> {
  const { getState } = context;
  const template = selectRequiredTemplate(getState(), process);
  if (process.deleted || process.submissionCount === 0) return createLogEntry(process, template, {}, clock);

  if (selectContentState(getState(), process.id) !== 'current') await pullProcess(context, process.id);
  // `rows` excludes this device's unsent changes, which the server could still refuse.
  const { rows, contentSyncedAt } = selectProcessAggregate(getState(), process.id);
  const serverProcess = rows.processes?.[process.id];
  if (!serverProcess || contentSyncedAt !== serverProcess.syncedAt)
    throw new RefusalError('not_found', `The content of processId (${process.id}) is unavailable`);
  const fieldValues = Object.values(rows.fieldValues ?? {}).filter(({ deleted }) => !deleted);
  return createLogEntry(serverProcess, template, toFormValues(fieldValues), clock);
}

/** Resolves to the complete log or rejects. Resolves to null if `signal` aborts. */
export async function fetchPropertyLog(
  services: Services,
  { store, sync }: Session,
  query: LogQuery,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: LogProgress) => void },
): Promise<PropertyLog | null> {
  await sync.completeCycle();
  const state = store.getState();
  const property = selectRow(state, 'properties', query.propertyId);
  if (!property) throw new RefusalError('not_found', `propertyId (${query.propertyId}) does not exist`);

  const { name: organizationName, timeZone } = selectOrganization(state);
  const fetchedAt = estimateServerTime(state, services);
  const clock = { timeZone, today: toCalendarDateIn(timeZone, fetchedAt) };
  const processes = await sync.runTask((context) => pullLoggedProcesses(context, query, clock));
  const entries: LogEntry[] = [];
  for (const chunk of splitIntoChunks(processes, PROCESSES_PER_TASK)) {
    if (signal.aborted) return null;
    onProgress({ loadedCount: entries.length, totalCount: processes.length });
    await sync.runTask((context) =>
      runConcurrently(chunk, async (process) => {
        entries.push(await pullLogEntry(context, process, clock));
      }),
    );
  }
  return {
    ...query,
    organizationName,
    property,
    entries: entries.sort(compareLogEntries),
    userNamesById: new Map(selectUsers(state).map(({ id, name }) => [id, name])),
    unitLabelsById: new Map(selectChildRows(state, 'units', property.id).map(({ id, label }) => [id, label])),
    fetchedAt,
    exporterName: selectCurrentUser(state).name,
  };
}
