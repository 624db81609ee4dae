import type { Attachment } from '@/domain/entities/attachment';
import type { SyncedRow } from '@/domain/primitives';
import { canReadProcess, type Process } from '@/domain/processes/process';
import { getEditRefusal } from '@/domain/processes/transitions';
import type { Tables } from '@/domain/tables';
import { isFormWrite, isWriteTo, type OwnedTable } from '@/redux/database/syncOp';
import { selectEditRefusal, selectProcessAggregate } from '@/redux/selectors/processes';
import { selectChildRows, selectTimeEntries } from '@/redux/selectors/rows';
import { selectOps } from '@/redux/selectors/syncStatus';
import { pullProcess } from '@/sync/pull/pullOnRequest';

import { readMedia } from '../../functions/src/media/mediaStorage';
import { readLocalFile } from '../support/clientActions';
import { fetchServerProcess, fetchServerRows } from '../support/seedInspection';
import type { TestClient } from '../support/testClient';
import type { SimulatedDevice } from './SimulatedDevice';
import type { RecordedChange, Simulation } from './Simulation';

type ServerState = { process: Process } & { [Table in Exclude<OwnedTable, 'readReceipts'>]: Tables[Table][] };

async function fetchServerState({ seeded }: Simulation): Promise<ServerState> {
  const [process, fieldValues, attachments, messages, timeEntries] = await Promise.all([
    fetchServerProcess(seeded),
    fetchServerRows(seeded, 'fieldValues', seeded.process.id),
    fetchServerRows(seeded, 'attachments', seeded.process.id),
    fetchServerRows(seeded, 'messages', seeded.process.id),
    fetchServerRows(seeded, 'timeEntries'),
  ]);
  if (!process) throw new Error(`processId (${seeded.process.id}) is not on the server`);
  return { process, fieldValues, attachments, messages, timeEntries };
}

function listIds(rows: readonly { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

/** Omits `syncedAt`, which a repeated write advances without changing the row. */
function indexRows(rows: readonly SyncedRow[]): Record<string, object> {
  return Object.fromEntries(rows.map(({ syncedAt, ...fields }) => [fields.id, fields]));
}

/** Returns the rows that the server refused. `assertNoQueueIsBlocked` checks that each has its explanation. */
function listQueuedRows<Table extends OwnedTable>(client: TestClient, table: Table): Tables[Table][] {
  return selectOps(client.state).flatMap((syncOp) => (isWriteTo(syncOp, table) ? [syncOp.payload] : []));
}

/** A saved change is on the server, superseded by a later one, or kept on its device with an explanation. */
async function assertChangeIsDurable(
  simulation: Simulation,
  server: ServerState,
  change: RecordedChange,
): Promise<void> {
  const device = simulation.devices[change.deviceName];
  const client = await device.openClient();
  const findAttachment = (attachmentId: string): Attachment | undefined =>
    [...listQueuedRows(client, 'attachments'), ...server.attachments].find(({ id }) => id === attachmentId);

  switch (change.type) {
    case 'answer': {
      const { key, updatedAt } = change.answer;
      const sameOrLaterAnswers = [...server.fieldValues, ...listQueuedRows(client, 'fieldValues')].filter(
        (answer) =>
          answer.key === key && answer.updatedAt >= updatedAt && answer.value !== change.overwrittenValue,
      );
      expect(sameOrLaterAnswers).not.toEqual([]);
      return;
    }
    case 'photo': {
      const { id } = change.attachment;
      const isDeleted = simulation.changes.some(
        (other) => other.type === 'photoDeletion' && other.attachmentId === id,
      );
      if (isDeleted) return;
      expect(findAttachment(id)).toMatchObject({ isDetached: false });
      if (!listIds(server.attachments).includes(id)) {
        expect(await readLocalFile(client, change.attachment)).toEqual(change.bytes);
      }
      return;
    }
    case 'photoDeletion':
      expect(findAttachment(change.attachmentId)?.isDetached).not.toBe(false);
      return;
    case 'row':
      expect(listIds([...server[change.table], ...listQueuedRows(client, change.table)])).toContain(
        change.rowId,
      );
      return;
    case 'round': {
      const processes = await fetchServerRows(simulation.seeded, 'processes');
      expect(processes.filter(({ round }) => round?.roundId === change.roundId)).toHaveLength(1);
      return;
    }
    case 'defectFix':
      expect(await fetchServerRows(simulation.seeded, 'defects')).toMatchObject([
        { id: change.defectId, status: 'fixed' },
      ]);
      return;
    case 'status':
      expect([...listIds(server.process.history), ...device.refusedOpIds]).toContain(change.opId);
  }
}

/** Only a local copy, and messages to a reassigned process, remain. `lastError` of each is the current refusal. */
async function assertNoQueueIsBlocked({ process }: ServerState, device: SimulatedDevice): Promise<void> {
  const refusal = getEditRefusal(process, device.user.id);
  for (const syncOp of selectOps((await device.openClient()).state)) {
    expect(syncOp.lastError).toBe(refusal);
    expect(syncOp).toMatchObject(
      isFormWrite(syncOp)
        ? { state: 'rejected' }
        : { table: 'messages', state: 'failed', lastError: 'reassigned' },
    );
  }
}

async function assertDeviceMatchesServer(server: ServerState, device: SimulatedDevice): Promise<void> {
  const client = await device.openClient();
  const { id: processId, status, assigneeId, history } = server.process;
  const ownTimeEntries = server.timeEntries.filter(({ userId }) => userId === device.user.id);
  expect(indexRows(selectTimeEntries(client.state))).toEqual(indexRows(ownTimeEntries));
  if (!canReadProcess(server.process, device.user)) {
    expect(selectEditRefusal(client.state, processId)).not.toBeNull();
    return;
  }
  const storedProcess = selectProcessAggregate(client.state, processId).rows.processes?.[processId];
  expect(storedProcess).toMatchObject({ status, assigneeId, history });

  // The user opens the process. A manager's device holds the answers of an open process only on request.
  await client.session.sync.runTask((context) => pullProcess(context, processId));
  const { fieldValues = {}, attachments = {} } = selectProcessAggregate(client.state, processId).rows;
  expect(indexRows(Object.values(fieldValues))).toEqual(indexRows(server.fieldValues));
  expect(indexRows(Object.values(attachments))).toEqual(indexRows(server.attachments));
  expect(indexRows(selectChildRows(client.state, 'messages', processId))).toEqual(
    indexRows([...server.messages, ...listQueuedRows(client, 'messages')]),
  );
}

function assertNoDuplicateEvents({ process: { history, submissionCount } }: ServerState): void {
  expect(listIds(history)).toEqual([...new Set(listIds(history))]);
  expect(history.filter(({ type }) => type === 'submit')).toHaveLength(submissionCount);
}

function assertApprovalIsFinal({
  process: { approvedAt, history },
  fieldValues,
  attachments,
}: ServerState): void {
  if (approvedAt === null) return;
  expect(history.at(-1)?.type).toBe('approve');
  expect([...fieldValues, ...attachments].filter(({ syncedAt = 0 }) => syncedAt > approvedAt)).toEqual([]);
}

/** The server has each photo that a device showed on Submit, and the exact bytes of each attachment. */
async function assertFilesAreIntact({ seeded, changes }: Simulation, server: ServerState): Promise<void> {
  const attachmentIds = listIds(server.attachments);
  for (const change of changes) {
    if (change.type === 'status' && listIds(server.process.history).includes(change.opId)) {
      expect(attachmentIds).toEqual(expect.arrayContaining(change.submittedPhotoIds));
    } else if (change.type === 'photo' && attachmentIds.includes(change.attachment.id)) {
      expect(await readMedia(seeded.database, change.attachment.remoteKey)).toEqual(change.bytes);
    }
  }
}

/** Requires that `stopFaults` and `settleSync` have run. */
export async function assertInvariants(simulation: Simulation): Promise<void> {
  const server = await fetchServerState(simulation);
  assertNoDuplicateEvents(server);
  assertApprovalIsFinal(server);
  await assertFilesAreIntact(simulation, server);
  for (const change of simulation.changes) {
    if (change.isSaved) await assertChangeIsDurable(simulation, server, change);
  }
  for (const device of Object.values(simulation.devices)) {
    await assertNoQueueIsBlocked(server, device);
    await assertDeviceMatchesServer(server, device);
  }
}
