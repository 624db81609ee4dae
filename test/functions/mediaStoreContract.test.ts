import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { MAX_UPLOAD_BYTES } from '@/domain/limits';
import type { MediaStore } from '@/services/backend';

import { createFileSystemMediaStore } from '../../dev/fakes/createFileSystemMediaStore';
import { createImageBytes, createTemporaryDirectory, writeTemporaryFile } from '../support/sampleFiles';
import { seedInspection, type SeededInspection } from '../support/seedInspection';
import { signInDevice } from '../support/testClient';

describe.each<[string, (seeded: SeededInspection) => Promise<MediaStore>]>([
  ['the upload endpoint', async ({ users }) => (await signInDevice(users.worker)).mediaStore],
  ['the file-system fake', async () => createFileSystemMediaStore(createTemporaryDirectory())],
])('MediaStore on %s', (_, createMediaStore) => {
  const bytes = createImageBytes('jpg');
  let seeded: SeededInspection;
  let mediaStore: MediaStore;
  let key: string;

  beforeAll(async () => {
    seeded = await seedInspection();
    mediaStore = await createMediaStore(seeded);
  });

  beforeEach(() => {
    key = `${seeded.process.id}/${randomUUID()}.jpg`;
  });

  function uploadBytes(content: Buffer) {
    return mediaStore.upload(writeTemporaryFile('image.jpg', content), key);
  }

  async function downloadBytes() {
    const url = await mediaStore.getUrl(key);
    return url.startsWith('file:')
      ? readFile(fileURLToPath(url))
      : Buffer.from(await (await fetch(url)).arrayBuffer());
  }

  test('a file of the maximum size returns byte for byte', async () => {
    const largeBytes = createImageBytes('jpg', MAX_UPLOAD_BYTES).subarray(0, MAX_UPLOAD_BYTES);

    await uploadBytes(largeBytes);

    expect((await downloadBytes()).equals(largeBytes)).toBe(true);
  });

  test('concurrent identical uploads succeed', async () => {
    await Promise.all([uploadBytes(bytes), uploadBytes(bytes)]);

    expect(await downloadBytes()).toEqual(bytes);
  });

  test('a repeated identical upload succeeds', async () => {
    await uploadBytes(bytes);

    await expect(uploadBytes(bytes)).resolves.toBeUndefined();
  });

  test('a stored key refuses other bytes', async () => {
    await uploadBytes(bytes);

    await expect(uploadBytes(createImageBytes('jpg'))).rejects.toMatchObject({ code: 'already_exists' });
    expect(await downloadBytes()).toEqual(bytes);
  });

  test('an empty file is refused', async () => {
    await expect(uploadBytes(Buffer.alloc(0))).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('a deleted key has no URL', async () => {
    await uploadBytes(bytes);

    await mediaStore.delete(key);

    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('deleting a key that is not stored succeeds', async () => {
    await expect(mediaStore.delete(key)).resolves.toBeUndefined();
  });
});
