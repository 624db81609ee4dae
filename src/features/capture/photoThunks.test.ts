import { NO_EDIT, rotateEdit } from '@/domain/capture/photoEdit';
import type { Attachment } from '@/domain/entities/attachment';
import { removeFormAttachment, selectFieldPhotos, selectFormPhotoCount } from '@/redux/attachmentThunks';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectPendingCount } from '@/redux/selectors/syncStatus';

import { sendChange } from '../../../test/support/commandClient';
import { createField } from '../../../test/support/domainFactories';
import { createImageBytes, createPhotoUri } from '../../../test/support/sampleFiles';
import {
  createTemplateContent,
  fetchServerRows,
  fetchServerValues,
  seedInspection,
} from '../../../test/support/seedInspection';
import { createTestClient, type TestClient } from '../../../test/support/testClient';
import { attachImages, pickLibraryImages, savePhotoChanges } from './photoThunks';
import { saveSignature } from './signature/signatureThunks';

const ROTATION = { edit: rotateEdit(NO_EDIT), caption: null };
const FORM = createTemplateContent([
  ...['door', 'wall', 'floor'].map((key) => createField(key, 'photo')),
  ...['tenant', 'landlord'].map((key) => createField(key, 'signature')),
]);

async function createFormClient() {
  const seeded = await seedInspection({}, FORM);
  const processId = seeded.process.id;
  const client = await createTestClient(seeded.users.worker);
  const listPhotos = (fieldKey = 'door') => selectFieldPhotos(client.state, processId, fieldKey);
  async function addPhotos(photoCount: number, fieldKey = 'door') {
    await client.dispatch(
      attachImages({ processId, fieldKey }, Array.from({ length: photoCount }, createPhotoUri)),
    );
    return listPhotos(fieldKey);
  }
  const addSignature = (valueKey: string) =>
    client.dispatch(
      saveSignature(
        { processId, valueKey },
        {
          outcome: 'signed',
          signerName: valueKey,
          signerRole: valueKey,
          contentHash: 'hash',
          pngBase64: createImageBytes('png').toString('base64'),
        },
      ),
    );
  return { seeded, processId, client, listPhotos, addPhotos, addSignature };
}

function findFile(client: TestClient, attachment: Attachment) {
  return client.device.files.findUri(getMediaPath(selectCurrentUser(client.state).id, attachment));
}

test('three photos named image.jpg and two signatures of one millisecond are five files on their own fields', async () => {
  const { seeded, client, addPhotos, addSignature } = await createFormClient();
  jest.spyOn(client.device.clock, 'getTime').mockReturnValue(Date.now());

  await Promise.all([
    addPhotos(1, 'door'),
    addPhotos(1, 'wall'),
    addPhotos(1, 'floor'),
    addSignature('tenant'),
    addSignature('landlord'),
  ]);
  await client.runCycle();

  const attachments = await fetchServerRows(seeded, 'attachments', seeded.process.id);
  expect(attachments.map(({ fieldKey }) => fieldKey).sort()).toEqual([
    'door',
    'floor',
    'landlord',
    'tenant',
    'wall',
  ]);
  expect(new Set(attachments.map(({ sha256 }) => sha256)).size).toBe(5);
});

test('after the document directory has moved, a photo is still uploaded', async () => {
  const { seeded, client, addPhotos } = await createFormClient();
  const [photo] = await addPhotos(1);

  await client.device.files.moveDocumentDirectory();
  await client.restart();
  await client.runCycle();

  expect(await fetchServerRows(seeded, 'attachments', seeded.process.id)).toMatchObject([
    { sha256: photo.sha256 },
  ]);
});

test('photos keep their capture order if the clock is set back', async () => {
  const { client, addPhotos } = await createFormClient();
  const [firstPhoto] = await addPhotos(1);
  client.device.clock.setTime(Date.now() - 3_600_000);

  expect((await addPhotos(1))[0].id).toBe(firstPhoto.id);
});

test('the temporary image is deleted once its photo is stored', async () => {
  const { processId, client } = await createFormClient();
  const sourceUri = createPhotoUri();

  await client.dispatch(attachImages({ processId, fieldKey: 'door' }, [sourceUri]));

  await expect(client.device.files.readBytes(sourceUri)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('a photo whose file cannot be written is not attached', async () => {
  const { client, addPhotos, listPhotos } = await createFormClient();
  client.device.files.areWritesFailing = true;

  await expect(addPhotos(1)).rejects.toMatchObject({ name: 'StorageError' });
  expect(listPhotos()).toEqual([]);
});

describe('the limit of 30 photos', () => {
  test('refuses the next photo in any field', async () => {
    const { addPhotos } = await createFormClient();
    await addPhotos(30, 'door');

    await expect(addPhotos(1, 'wall')).rejects.toMatchObject({ code: 'photo_limit' });
  });

  test('does not count signatures', async () => {
    const { addPhotos, addSignature } = await createFormClient();
    await addSignature('tenant');

    expect(await addPhotos(30)).toHaveLength(30);
  });

  test('limits the selection in the library', async () => {
    const { processId, client, addPhotos } = await createFormClient();
    await addPhotos(28);
    client.device.capture.imagePicker.selectionCount = 5;

    expect(await client.dispatch(pickLibraryImages({ processId, fieldKey: 'wall' }))).toHaveLength(2);
  });

  test('lets an edited photo replace its original at the same index', async () => {
    const { client, addPhotos, listPhotos } = await createFormClient();
    const originals = await addPhotos(30);

    await client.dispatch(savePhotoChanges(originals[7], ROTATION));

    const changedIndexes = listPhotos().flatMap(({ sha256 }, index) =>
      sha256 === originals[index]?.sha256 ? [] : index,
    );
    expect(changedIndexes).toEqual([7]);
  });
});

test('an edit that cannot be stored keeps the original', async () => {
  const { client, addPhotos, listPhotos } = await createFormClient();
  const [photo] = await addPhotos(1);
  client.device.files.areWritesFailing = true;

  await expect(client.dispatch(savePhotoChanges(photo, ROTATION))).rejects.toMatchObject({
    name: 'StorageError',
  });
  expect(listPhotos()).toEqual([photo]);
});

test('the original of an uploaded photo stays on the server after an edit', async () => {
  const { seeded, client, addPhotos } = await createFormClient();
  const [photo] = await addPhotos(1);
  await client.runCycle();

  await client.dispatch(savePhotoChanges(photo, ROTATION));
  await client.runCycle();

  const attachments = await fetchServerRows(seeded, 'attachments', seeded.process.id);
  expect(attachments).toHaveLength(2);
  expect(attachments.filter(({ isDetached }) => isDetached)).toMatchObject([{ id: photo.id }]);
});

describe('removing', () => {
  test('an unsynced photo deletes its file and sends nothing', async () => {
    const { seeded, client, addPhotos } = await createFormClient();
    const [photo] = await addPhotos(1);

    await client.dispatch(removeFormAttachment(photo));
    await client.runCycle();

    expect(await findFile(client, photo)).toBeNull();
    expect(await fetchServerRows(seeded, 'attachments', seeded.process.id)).toEqual([]);
  });

  test('a synced photo detaches it, which takes it out of the count', async () => {
    const { seeded, processId, client, addPhotos } = await createFormClient();
    const [photo] = await addPhotos(1);
    await client.runCycle();

    await client.dispatch(removeFormAttachment(photo));
    await client.runCycle();

    expect(await fetchServerRows(seeded, 'attachments', processId)).toMatchObject([
      { isDetached: true, deleted: false },
    ]);
    expect(selectFormPhotoCount(client.state, processId)).toBe(0);
  });

  test('the signature that a previous assignee collected clears the field and blocks nothing', async () => {
    const { seeded, processId, client, addSignature } = await createFormClient();
    await addSignature('tenant');
    await client.runCycle();
    await sendChange(seeded.users.manager, processId, {
      type: 'assign',
      assigneeId: seeded.users.secondWorker.id,
    });
    const secondClient = await createTestClient(seeded.users.secondWorker);

    await secondClient.dispatch(saveSignature({ processId, valueKey: 'tenant' }, null));
    await secondClient.runCycle();

    expect(await fetchServerValues(seeded)).toEqual({ tenant: null });
    expect(selectPendingCount(secondClient.state)).toBe(0);
  });
});
