import type { Message } from '@/domain/entities/message';

import type { OrganizationDatabase } from '../database/organizationDatabase';
import { deleteChunks, getManifestRef } from '../media/mediaStorage';

/** Deletes the files of a deleted message, and flags their attachments so that devices stop fetching them. */
export async function deleteMessagePhotos(
  database: OrganizationDatabase,
  { id, processId, authorId }: Message,
): Promise<void> {
  const { docs } = await database.getCollection('attachments', processId).where('messageId', '==', id).get();
  for (const document of docs) {
    const { kind, fieldKey, createdBy, remoteKey } = document.data();
    // A client chooses `messageId`, so it must not suffice to delete a file of the form or of another user.
    if (kind !== 'photo' || fieldKey !== null || createdBy !== authorId) continue;
    const manifestRef = getManifestRef(database, remoteKey);
    const manifest = (await manifestRef.get()).data();
    if (manifest?.uploaderId === authorId) {
      await manifestRef.delete();
      await deleteChunks(manifestRef, manifest);
    }
    await document.ref.set({ deleted: true, isDetached: true }, { merge: true });
  }
}
