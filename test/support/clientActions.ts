import { randomUUID } from 'node:crypto';

import type { Attachment } from '@/domain/entities/attachment';
import type { Message } from '@/domain/entities/message';
import type { TimeEntry } from '@/domain/entities/timeEntry';
import type { GpsResult } from '@/domain/forms/gps';
import type { Tables } from '@/domain/tables';
import { addFormPhoto } from '@/redux/attachmentThunks';
import { opsEnqueued } from '@/redux/database/actions';
import { createWriteOp } from '@/redux/database/createOps';
import type { OwnedTable } from '@/redux/database/syncOp';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { selectCurrentUser } from '@/redux/selectors/session';

import { createImageBytes, writeTemporaryFile } from './sampleFiles';
import type { TestClient } from './testClient';

export const NO_GPS_FIX: GpsResult = { status: 'unavailable', reason: 'no_fix' };
export const YEAR_MS = 365 * 24 * 3_600_000;

export function enqueueWrite<Table extends OwnedTable>(
  client: TestClient,
  table: Table,
  row: Tables[Table],
): Tables[Table] {
  client.dispatch(opsEnqueued([createWriteOp(client.state, client.device, table, row)]));
  return row;
}

export function enqueueMessage(client: TestClient, processId: string, body = 'On my way'): Message {
  const createdAt = client.device.clock.getTime();
  return enqueueWrite(client, 'messages', {
    id: randomUUID(),
    processId,
    authorId: selectCurrentUser(client.state).id,
    body,
    attachmentIds: [],
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  });
}

export function enqueueTimeEntry(client: TestClient, processId: string | null = null): TimeEntry {
  const end = client.device.clock.getTime();
  return enqueueWrite(client, 'timeEntries', {
    id: randomUUID(),
    userId: selectCurrentUser(client.state).id,
    processId,
    start: end - 3_600_000,
    end,
    breakMin: 0,
    note: null,
    source: 'manual',
    updatedAt: end,
    deleted: false,
  });
}

/** Attaches a new JPEG to the field `photo`. */
export function addPhoto(
  client: TestClient,
  processId: string,
  bytes: Buffer = createImageBytes('jpg'),
): Promise<Attachment> {
  return client.dispatch(
    addFormPhoto({ processId, fieldKey: 'photo', uri: writeTemporaryFile('image.jpg', bytes) }),
  );
}

/** Returns null if the file is not in the directory of its owner. */
export async function readLocalFile(
  { device: { files } }: TestClient,
  attachment: Attachment,
): Promise<Buffer | null> {
  const uri = await files.findUri(getMediaPath(attachment.createdBy, attachment));
  return uri === null ? null : Buffer.from(await files.readBytes(uri));
}
