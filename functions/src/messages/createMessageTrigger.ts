import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';

const MESSAGE_PATH = 'organizations/{orgId}/processes/{processId}/messages/{messageId}';

/** Adds the author to the process, which advances its `syncedAt` and makes the participants pull the thread. */
export function createMessageTrigger({ firestore }: Dependencies): unknown {
  return onDocumentWritten({ document: MESSAGE_PATH, retry: true }, async ({ data, params }) => {
    if (!data?.after.exists) return;
    await openOrganizationDatabase(firestore, params.orgId)
      .getCollection('processes')
      .doc(params.processId)
      .set({ messageAuthorIds: FieldValue.arrayUnion(data.after.get('authorId')) }, { merge: true });
  });
}
