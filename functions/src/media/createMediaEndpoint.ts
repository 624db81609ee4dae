import type { Response } from 'express';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

import { parseMediaKey } from '@/domain/entities/attachment';

import { computeSha256 } from '../computeSha256';
import { openOrganizationDatabase, type OrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';
import { verifyGrant, type MediaGrant } from './mediaGrant';
import { readMedia, storeMedia } from './mediaStorage';

const MAGIC_NUMBERS: Record<string, string> = {
  'image/jpeg': 'ffd8ff',
  'image/png': '89504e47',
  'application/pdf': '25504446',
};

function hasContentType(bytes: Buffer, contentType: string): boolean {
  const magicNumber = MAGIC_NUMBERS[contentType];
  return magicNumber !== undefined && bytes.toString('hex', 0, 4).startsWith(magicNumber);
}

async function handleUpload(
  database: OrganizationDatabase,
  { key, byteCount, sha256, uploaderId }: Extract<MediaGrant, { method: 'PUT' }>,
  body: Buffer | undefined,
  response: Response,
): Promise<void> {
  const { contentType } = parseMediaKey(key);
  if (body?.length !== byteCount || computeSha256(body) !== sha256) {
    response
      .status(400)
      .json({ error: `The body does not match byteCount (${byteCount}) and sha256 (${sha256})` });
  } else if (!hasContentType(body, contentType)) {
    response.status(415).json({ error: `The body does not have contentType (${contentType})` });
  } else if (await storeMedia(database, key, body, { byteCount, sha256, uploaderId })) {
    response.status(204).end();
  } else {
    response.status(409).json({ error: `key (${key}) is stored with another sha256` });
  }
}

async function handleDownload(
  database: OrganizationDatabase,
  key: string,
  response: Response,
): Promise<void> {
  const bytes = await readMedia(database, key);
  if (bytes) response.type(parseMediaKey(key).contentType).send(bytes);
  else response.status(404).json({ error: `key (${key}) is not stored` });
}

/** Serves the URLs that `createUploadUrl` and `createDownloadUrl` issue. The signature is the only credential. */
export function createMediaEndpoint({ firestore, getConfig }: Dependencies): HttpsFunction {
  // Each request holds its whole file in memory.
  const options = { cors: true, memory: '1GiB', concurrency: 8, timeoutSeconds: 600 } as const;
  return onRequest(options, async (request, response) => {
    response.set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' });
    const grant = verifyGrant(getConfig().mediaSigningKey, request.query);
    if (grant?.method !== request.method) {
      response.status(403).json({ error: `The URL is expired or not signed for method (${request.method})` });
      return;
    }
    const database = openOrganizationDatabase(firestore, grant.orgId);
    if (grant.method === 'PUT') await handleUpload(database, grant, request.rawBody, response);
    else await handleDownload(database, grant.key, response);
  });
}
