import { randomUUID } from 'node:crypto';

import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';

import type { OrganizationDatabase } from '../database/organizationDatabase';

// A function's disk is not durable, so files are stored as Firestore documents of at most 1 MiB.
const CHUNK_BYTES = 900_000;
/** A commit is limited to 10 MiB, toward which deleted documents count too. */
const CHUNKS_PER_COMMIT = 4;

/** A file exists once its manifest does. */
export interface MediaManifest {
  byteCount: number;
  sha256: string;
  uploaderId: string;
  /** Prefix of the chunk IDs, so that concurrent uploads and deletions of one key share no chunk. */
  uploadId: string;
}

export function getManifestRef(
  database: OrganizationDatabase,
  key: string,
): DocumentReference<MediaManifest> {
  return database
    .getPrivateCollection('media')
    .doc(encodeURIComponent(key)) as DocumentReference<MediaManifest>;
}

function listChunkRefs(
  manifestRef: DocumentReference,
  { byteCount, uploadId }: MediaManifest,
): DocumentReference[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTES) }, (_, chunkIndex) =>
    manifestRef.collection('mediaChunks').doc(`${uploadId}_${chunkIndex}`),
  );
}

async function commitChunks(
  manifestRef: DocumentReference,
  manifest: MediaManifest,
  addWrite: (batch: WriteBatch, chunkRef: DocumentReference, byteOffset: number) => void,
): Promise<void> {
  const chunkEntries = [...listChunkRefs(manifestRef, manifest).entries()];
  for (const commitEntries of splitIntoChunks(chunkEntries, CHUNKS_PER_COMMIT)) {
    const batch = manifestRef.firestore.batch();
    for (const [chunkIndex, chunkRef] of commitEntries) addWrite(batch, chunkRef, chunkIndex * CHUNK_BYTES);
    await batch.commit();
  }
}

/** `manifest` must not be stored at `manifestRef`, or its file would become unreadable. */
export function deleteChunks(manifestRef: DocumentReference, manifest: MediaManifest): Promise<void> {
  return commitChunks(manifestRef, manifest, (batch, chunkRef) => batch.delete(chunkRef));
}

/** Returns false if `key` is already stored with another `sha256`. */
export async function storeMedia(
  database: OrganizationDatabase,
  key: string,
  bytes: Buffer,
  upload: Omit<MediaManifest, 'uploadId'>,
): Promise<boolean> {
  const manifestRef = getManifestRef(database, key);
  const existingManifest = (await manifestRef.get()).data();
  if (existingManifest) return existingManifest.sha256 === upload.sha256;

  const manifest = { ...upload, uploadId: randomUUID() };
  await commitChunks(manifestRef, manifest, (batch, chunkRef, byteOffset) =>
    batch.set(chunkRef, { bytes: bytes.subarray(byteOffset, byteOffset + CHUNK_BYTES) }),
  );
  const storedManifest = await manifestRef.firestore.runTransaction(async (transaction) => {
    const concurrentManifest = (await transaction.get(manifestRef)).data();
    if (!concurrentManifest) transaction.create(manifestRef, manifest);
    return concurrentManifest ?? manifest;
  });
  if (storedManifest.uploadId !== manifest.uploadId) await deleteChunks(manifestRef, manifest);
  return storedManifest.sha256 === upload.sha256;
}

export async function readMedia(database: OrganizationDatabase, key: string): Promise<Buffer | null> {
  const manifestRef = getManifestRef(database, key);
  const manifest = (await manifestRef.get()).data();
  if (!manifest) return null;
  const chunks = await manifestRef.firestore.getAll(...listChunkRefs(manifestRef, manifest));
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
}
