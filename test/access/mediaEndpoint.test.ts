import { randomUUID } from 'node:crypto';

import type { ProcessContext } from '@/domain/entities/processContext';
import { MAX_UPLOAD_BYTES } from '@/domain/limits';

import { getFunctionsOrigin, LOOPBACK_HOST } from '../../dev/backend/addresses';
import { DEV_SERVER_CONFIG } from '../../dev/functions/serverConfig';
import { seedRows } from '../../dev/seed/seedOrganization';
import { seedAttachment } from '../../dev/seed/seedProcess';
import { computeSha256 } from '../../functions/src/computeSha256';
import { createSignedPath, type MediaGrant } from '../../functions/src/media/mediaGrant';
import { readMedia } from '../../functions/src/media/mediaStorage';
import { createAccessContext, PROCESS_READERS, type AccessContext } from '../support/accessContext';
import { createImageBytes } from '../support/sampleFiles';

// The server configuration imports this ES module, which Jest cannot load.
jest.mock('openid-client', () => ({}));

const IMAGE_BYTES = createImageBytes('jpg');

let context: AccessContext;

beforeAll(async () => {
  context = await createAccessContext();
});

async function requestUploadPath(bytes = IMAGE_BYTES) {
  const { path } = await context.actors.assignee.device.commands.execute('createUploadUrl', {
    key: `${context.seeded.process.id}/${randomUUID()}.jpg`,
    byteCount: bytes.length,
    sha256: computeSha256(bytes),
  });
  return path;
}

async function requestDownloadPath() {
  const { remoteKey } = await seedAttachment(context.seeded, context.seeded.process, IMAGE_BYTES, {});
  return (await context.actors.assignee.device.commands.execute('createDownloadUrl', { key: remoteKey }))
    .path;
}

async function fetchStatus(method: string, path: string, bytes = IMAGE_BYTES) {
  const body = method === 'PUT' ? new Uint8Array(bytes) : undefined;
  const headers = { 'Content-Type': 'image/jpeg' };
  return (await fetch(getFunctionsOrigin(LOOPBACK_HOST) + path, { method, headers, body })).status;
}

function decodeGrant(path: string): MediaGrant {
  return JSON.parse(Buffer.from(/grant=([^&]+)/.exec(path)![1]!, 'base64url').toString());
}

function alterGrant(path: string, changes: object) {
  const encodedGrant = Buffer.from(JSON.stringify({ ...decodeGrant(path), ...changes })).toString(
    'base64url',
  );
  return path.replace(/grant=[^&]+/, `grant=${encodedGrant}`);
}

describe.each([
  { method: 'PUT', requestPath: () => requestUploadPath(), successStatus: 204, otherMethod: 'GET' },
  { method: 'GET', requestPath: requestDownloadPath, successStatus: 200, otherMethod: 'PUT' },
])('a $method URL', ({ method, requestPath, successStatus, otherMethod }) => {
  test('works as issued', async () => {
    expect(await fetchStatus(method, await requestPath())).toBe(successStatus);
  });

  test('expires within 15 minutes', async () => {
    expect(decodeGrant(await requestPath()).expiresAt).toBeLessThanOrEqual(Date.now() + 900_000);
  });

  test.each([otherMethod, 'DELETE'])('is refused for %s', async (requestMethod) => {
    expect(await fetchStatus(requestMethod, await requestPath())).toBe(403);
  });

  test.each<[string, (path: string) => string]>([
    [
      'a past expiry',
      (path) =>
        createSignedPath(DEV_SERVER_CONFIG.mediaSigningKey, {
          ...decodeGrant(path),
          expiresAt: Date.now() - 1,
        }),
    ],
    ['an extended expiry', (path) => alterGrant(path, { expiresAt: 8.64e15 })],
    ['another key', (path) => alterGrant(path, { key: 'another-process/photo.jpg' })],
    ['another organization', (path) => alterGrant(path, { orgId: 'another-organization' })],
    ['another signing key', (path) => createSignedPath('another-key', decodeGrant(path))],
    ['a truncated signature', (path) => path.slice(0, -2)],
    ['no signature', (path) => path.replace(/&signature=.*/, '')],
  ])('is refused with %s', async (_, alterPath) => {
    expect(await fetchStatus(method, alterPath(await requestPath()))).toBe(403);
  });
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['truncated', IMAGE_BYTES.subarray(0, -1)],
  ['another image of the same size', createImageBytes('jpg')],
])('an upload whose body is %s stores nothing', async (_, bytes) => {
  const path = await requestUploadPath();

  expect(await fetchStatus('PUT', path, bytes)).toBe(400);
  expect(await readMedia(context.seeded.database, decodeGrant(path).key)).toBeNull();
});

test('an upload whose content is not of the type of its key is refused', async () => {
  const bytes = Buffer.from('<html></html>');

  expect(await fetchStatus('PUT', await requestUploadPath(bytes), bytes)).toBe(415);
});

test.each([
  ['photo.jpg', MAX_UPLOAD_BYTES + 1],
  ['page.html', 1000],
  ['../photo.jpg', 1000],
])('no upload URL is issued for %s with %i bytes', async (fileName, byteCount) => {
  const upload = { key: `${context.seeded.process.id}/${fileName}`, byteCount, sha256: 'a'.repeat(64) };

  await expect(
    context.actors.assignee.device.commands.execute('createUploadUrl', upload),
  ).rejects.toMatchObject({ code: 'invalid_input' });
});

test('the uploader cannot delete the file of an attachment', async () => {
  const { remoteKey } = await seedAttachment(context.seeded, context.seeded.process, IMAGE_BYTES, {
    fieldKey: 'photo',
  });

  await expect(context.actors.assignee.device.mediaStore.delete(remoteKey)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a photo of an earlier process is readable through the context of an assigned one', async () => {
  const { seeded, actors } = context;
  const earlierProcess = await context.createProcess({
    status: 'approved',
    assigneeId: actors.manager.userId,
  });
  const { remoteKey } = await seedAttachment(seeded, earlierProcess, IMAGE_BYTES, {});
  const processContext = {
    id: 'previous',
    processId: seeded.process.id,
    mediaKeys: [remoteKey],
    deleted: false,
  };
  await seedRows(seeded, 'context', [processContext as ProcessContext], seeded.process.id);

  const allowedActors = await context.listAllowedActors(({ device }) =>
    device.mediaStore.getUrl(remoteKey).then(
      () => true,
      () => false,
    ),
  );

  expect(allowedActors).toEqual(PROCESS_READERS);
});
