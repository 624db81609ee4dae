import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@/domain/collections';

import type { OrganizationDatabase } from '../database/organizationDatabase';

// A function's disk is not durable, so files are stored as Firestore documents of at most 1 MiB.
const CHUNK_BYTES = 900_000;
const CHUNKS_PER_COMMIT = 4;

/** A file exists once its manifest does. */
export interface MediaManifest {
  byteCount: number;
  sha256: string;
  uploaderId: string;
}

export function getManifestRef(
  database: OrganizationDatabase,
  key: string,
): DocumentReference<MediaManifest> {
  return database
    .getPrivateCollection('media')
    .doc(encodeURIComponent(key)) as DocumentReference<MediaManifest>;
}

/** Chunk IDs contain the hash, so concurrent uploads of different bytes to one key cannot mix. */
function listChunkRefs(
  manifestRef: DocumentReference,
  { byteCount, sha256 }: MediaManifest,
): DocumentReference[] {
  return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTES) }, (_, chunkIndex) =>
    manifestRef.collection('mediaChunks').doc(`${sha256}_${chunkIndex}`),
  );
}

/** Returns false if `key` holds other bytes already. */
export async function storeMedia(
  database: OrganizationDatabase,
  key: string,
  bytes: Buffer,
  manifest: MediaManifest,
): Promise<boolean> {
  const manifestRef = getManifestRef(database, key);
  const existingManifest = (await manifestRef.get()).data();
  if (existingManifest) return existingManifest.sha256 === manifest.sha256;

  for (const commitEntries of splitIntoChunks(
    [...listChunkRefs(manifestRef, manifest).entries()],
    CHUNKS_PER_COMMIT,
  )) {
    const batch = manifestRef.firestore.batch();
    for (const [chunkIndex, chunkRef] of commitEntries) {
      batch.set(chunkRef, {
        bytes: bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES),
      });
    }
    await batch.commit();
  }
  return manifestRef.firestore.runTransaction(async (transaction) => {
    const concurrentManifest = (await transaction.get(manifestRef)).data();
    if (concurrentManifest) return concurrentManifest.sha256 === manifest.sha256;
    transaction.create(manifestRef, manifest);
    return true;
  });
}

export async function readMedia(database: OrganizationDatabase, key: string): Promise<Buffer | null> {
  const manifestRef = getManifestRef(database, key);
  const manifest = (await manifestRef.get()).data();
  if (!manifest) return null;
  const chunks = await manifestRef.firestore.getAll(...listChunkRefs(manifestRef, manifest));
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes') as Buffer));
}

export function deleteMedia(
  transaction: Transaction,
  manifestRef: DocumentReference,
  manifest: MediaManifest,
): void {
  for (const reference of [manifestRef, ...listChunkRefs(manifestRef, manifest)])
    transaction.delete(reference);
}
