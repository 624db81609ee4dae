import { createRemoteDatabase } from '@/api/createRemoteDatabase';
import { removeFormAttachment } from '@/redux/attachmentThunks';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { saveAnswers, submitProcess } from '@/redux/processThunks';
import { selectOps, selectUploadState } from '@/redux/selectors/syncStatus';

import { readMedia } from '../../functions/src/media/mediaStorage';
import { addPhoto, NO_GPS_FIX, readLocalFile } from '../support/clientActions';
import { createImageBytes, writeTemporaryFile } from '../support/sampleFiles';
import { fetchServerProcess, fetchServerRows, fetchServerValues } from '../support/seedInspection';
import { createSyncTest, recordRequests } from '../support/syncTest';
import type { TestClient } from '../support/testClient';

afterEach(() => jest.restoreAllMocks());

async function failWriteFourTimes(client: TestClient) {
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    client.device.network.injectFault('writeRows', 'lost_request');
    await client.runCycle();
    client.device.clock.advanceTime(600_000);
  }
}

describe('backoff', () => {
  test('an outage uses up no retry', async () => {
    const { client, processId } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.device.network.setConnected(false);

    expect(await client.runCycle()).toBe('unreachable');
    expect(selectOps(client.state)).toMatchObject([{ state: 'pending', attempts: 0 }]);
  });

  test('a cycle skips an op whose retry is not due', async () => {
    const { client, processId } = await createSyncTest();
    jest.spyOn(client.device.clock, 'getTime').mockReturnValue(Date.now());
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    client.device.network.injectFault('writeRows', 'lost_request');
    await client.runCycle();

    expect(await recordRequests(client)).not.toContain('writeRows');
  });

  test('after the fourth failure an op waits for the user', async () => {
    const { client, processId } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    await failWriteFourTimes(client);

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([
      { state: 'failed', attempts: 4, lastError: 'unreachable' },
    ]);
  });

  test('Sync now restarts a failed op', async () => {
    const { client, processId, seeded } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));
    await failWriteFourTimes(client);

    await client.session.sync.syncNow();

    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
  });

  test('a write that never settles times out and stays pending, and the next cycle sends it', async () => {
    const { client, processId, seeded } = await createSyncTest();
    const { connection, remoteDatabase, clock } = client.device;
    jest.spyOn(remoteDatabase, 'writeRows').mockImplementationOnce((writes) => {
      jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => undefined));
      return createRemoteDatabase({ ...connection, requestTimeoutMs: 100 }).writeRows(writes);
    });
    client.dispatch(saveAnswers(processId, { notes: 'Dry' }));

    await client.runCycle();
    expect(selectOps(client.state)).toMatchObject([{ state: 'pending', lastError: 'unreachable' }]);

    clock.advanceTime(30_000);
    await client.runCycle();
    expect(await fetchServerValues(seeded)).toEqual({ notes: 'Dry' });
  });

  test('an answer that the rules refuse fails alone, without the rest of its batch', async () => {
    const { client, processId, seeded } = await createSyncTest();
    client.dispatch(saveAnswers(processId, { notes: 'x'.repeat(10_001), count: 2 }));

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([
      { rowId: 'notes', state: 'failed', lastError: 'forbidden' },
    ]);
    expect(await fetchServerValues(seeded)).toEqual({ count: 2 });
  });

  test('a token that the server refuses is refreshed, although the device clock says that it is valid', async () => {
    const { client } = await createSyncTest();
    const refusal = Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(refusal);
    const getIdToken = jest.spyOn(client.device.connection.auth.currentUser!, 'getIdToken');

    await client.runCycle();

    expect(getIdToken).toHaveBeenLastCalledWith(true);
  });
});

describe('uploads', () => {
  test('Submit waits until a lost and a truncated upload are stored intact, and the local files stay', async () => {
    const { client, processId, seeded } = await createSyncTest();
    const { files, network } = client.device;
    const images = Array.from({ length: 5 }, () => createImageBytes('jpg'));
    const photos = await Promise.all(images.map((bytes) => addPhoto(client, processId, bytes)));
    client.dispatch(submitProcess(processId, NO_GPS_FIX));
    const { uploadFile } = files;
    network.injectFault('upload', 'lost_request');
    jest
      .spyOn(files, 'uploadFile')
      .mockImplementationOnce((_, url, contentType) =>
        uploadFile(writeTemporaryFile('empty.jpg', ''), url, contentType),
      );

    await client.runCycle();
    expect(await fetchServerRows(seeded, 'attachments', processId)).toHaveLength(3);
    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'in_progress' });

    await client.session.sync.syncNow();
    expect(await fetchServerProcess(seeded)).toMatchObject({ status: 'submitted' });
    expect(await Promise.all(photos.map(({ remoteKey }) => readMedia(seeded.database, remoteKey)))).toEqual(
      images,
    );
    expect(await Promise.all(photos.map((photo) => readLocalFile(client, photo)))).toEqual(images);
  });

  test('a failed upload sets the upload state to failed', async () => {
    const { client, processId } = await createSyncTest();
    const photo = await addPhoto(client, processId);
    client.device.network.injectFault('upload', 'lost_request');

    await client.runCycle();

    expect(selectUploadState(client.state, photo)).toBe('failed');
  });

  test('a photo deleted during its upload leaves nothing on the server', async () => {
    const { client, processId, seeded } = await createSyncTest();
    const photo = await addPhoto(client, processId);
    const { upload } = client.device.mediaStore;
    jest.spyOn(client.device.mediaStore, 'upload').mockImplementationOnce(async (localUri, key) => {
      await upload(localUri, key);
      await client.dispatch(removeFormAttachment(photo));
    });

    await client.runCycle();

    expect(await fetchServerRows(seeded, 'attachments', processId)).toEqual([]);
    expect(await readMedia(seeded.database, photo.remoteKey)).toBeNull();
  });

  test('an attachment whose file is gone fails with that reason', async () => {
    const { client, processId } = await createSyncTest();
    const photo = await addPhoto(client, processId);
    await client.device.files.deleteFile(getMediaPath(photo.createdBy, photo));

    await client.runCycle();

    expect(selectOps(client.state)).toMatchObject([{ state: 'failed', lastError: 'file_missing' }]);
  });
});
