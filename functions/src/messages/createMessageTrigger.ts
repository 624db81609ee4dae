import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Message } from '@/domain/entities/message';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';
import { deleteMessagePhotos } from './deleteMessagePhotos';

const MESSAGE_PATH = 'organizations/{orgId}/processes/{processId}/messages/{messageId}';

/**
 * Deletes the photos of a deleted message. Then adds the author to the process, which advances its `syncedAt`
 * and makes the participants pull the thread.
 */
export function createMessageTrigger({ firestore }: Dependencies): unknown {
  return onDocumentWritten({ document: MESSAGE_PATH, retry: true }, async ({ data, params }) => {
    const message = data?.after.data() as Message | undefined;
    if (!message) return;
    const database = openOrganizationDatabase(firestore, params.orgId);
    if (message.deleted) await deleteMessagePhotos(database, message);
    await database
      .getCollection('processes')
      .doc(params.processId)
      .set({ messageAuthorIds: FieldValue.arrayUnion(message.authorId) }, { merge: true });
  });
}
