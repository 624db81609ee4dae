import type { mediaCommands } from '@/domain/commands/mediaCommands';
import { parseMediaKey } from '@/domain/entities/attachment';
import { isRefusal, RefusalError } from '@/domain/refusal';

import type { CommandContext, CommandHandlers } from '../commands/commandContext';
import { fetchReadableProcess } from '../processes/processAccess';
import { createSignedPath, GRANT_LIFETIME_MS } from './mediaGrant';
import { deleteChunks, getManifestRef } from './mediaStorage';

/** True if `key` is in the context of a process that is assigned to the caller. */
async function isInAssignedContext(
  { firestore, database, caller }: CommandContext,
  key: string,
): Promise<boolean> {
  const contexts = await firestore
    .collectionGroup('context')
    .where('mediaKeys', 'array-contains', key)
    .select()
    .get();
  const processRefs = contexts.docs
    .flatMap(({ ref }) => ref.parent.parent ?? [])
    .filter(({ path }) => path.startsWith(`${database.organizationRef.path}/`));
  const processes = processRefs.length > 0 ? await firestore.getAll(...processRefs) : [];
  return processes.some(
    (process) => process.get('assigneeId') === caller.id && process.get('deleted') === false,
  );
}

export const mediaHandlers: CommandHandlers<typeof mediaCommands> = {
  async createUploadUrl(context, upload) {
    await fetchReadableProcess(context, parseMediaKey(upload.key).processId);
    const path = createSignedPath(context.getConfig().mediaSigningKey, {
      ...upload,
      method: 'PUT',
      orgId: context.organization.id,
      uploaderId: context.caller.id,
      expiresAt: Date.now() + GRANT_LIFETIME_MS,
    });
    return { path };
  },

  async createDownloadUrl(context, { key }) {
    try {
      await fetchReadableProcess(context, parseMediaKey(key).processId);
    } catch (error) {
      if (!isRefusal(error, 'reassigned') || !(await isInAssignedContext(context, key))) throw error;
    }
    if (!(await getManifestRef(context.database, key).get()).exists) {
      throw new RefusalError('not_found', `key (${key}) is not stored`);
    }
    const path = createSignedPath(context.getConfig().mediaSigningKey, {
      key,
      method: 'GET',
      orgId: context.organization.id,
      expiresAt: Date.now() + GRANT_LIFETIME_MS,
    });
    return { path };
  },

  async deleteMedia({ firestore, database, caller }, { key }) {
    const { processId, attachmentId } = parseMediaKey(key);
    const manifestRef = getManifestRef(database, key);
    const deletedManifest = await firestore.runTransaction(async (transaction) => {
      const manifest = (await transaction.get(manifestRef)).data();
      if (!manifest) return null;
      if (manifest.uploaderId !== caller.id) {
        throw new RefusalError('forbidden', `key (${key}) was not uploaded by userId (${caller.id})`);
      }
      const attachmentRef = database.getCollection('attachments', processId).doc(attachmentId);
      if ((await transaction.get(attachmentRef)).exists) {
        throw new RefusalError('forbidden', `attachmentId (${attachmentId}) refers to key (${key})`);
      }
      transaction.delete(manifestRef);
      return manifest;
    });
    if (deletedManifest) await deleteChunks(manifestRef, deletedManifest);
    return null;
  },
};
