import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type CollectionReference,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore/lite';

import { RefusalError } from '@/domain/refusal';
import { getCollectionPath, type TableName, type Tables } from '@/domain/tables';
import type { CollectionLocation, RemoteDatabase, RowQuery } from '@/services/backend';
import { UnreachableError } from '@/services/errors';
import { withTimeout } from '@/services/withTimeout';

import type { FirebaseConnection } from './connectFirebase';

function throwBackendError(error: unknown): never {
  if (error instanceof FirebaseError) {
    if (error.code === 'permission-denied') throw new RefusalError('forbidden', error.message);
    // Firestore Lite reports every status 400 with this code: an invalid document, or a missing index.
    if (error.code === 'failed-precondition') throw new RefusalError('invalid_input', error.message);
  }
  throw new UnreachableError('Firestore request failed', { cause: error });
}

/** The security rules and the server validate every stored document, so a pulled row is not parsed again. */
function toRow<Table extends TableName>(_table: Table, data: DocumentData): Tables[Table] {
  return { ...data, syncedAt: (data.syncedAt as Timestamp).toMillis() } as Tables[Table];
}

function createConstraints(rowQuery: RowQuery): QueryConstraint[] {
  const { filters = [], direction = 'asc', startAfter: cursor } = rowQuery;
  const constraints: QueryConstraint[] = [
    ...filters.map((filter) => where(...filter)),
    orderBy(rowQuery.orderBy, direction),
    orderBy(documentId(), direction),
    limit(rowQuery.limit),
  ];
  if (!cursor) return constraints;
  const value = rowQuery.orderBy === 'syncedAt' ? Timestamp.fromMillis(Number(cursor.value)) : cursor.value;
  return [...constraints, cursor.rowId === null ? startAfter(value) : startAfter(value, cursor.rowId)];
}

export function createRemoteDatabase({ firestore, requestTimeoutMs }: FirebaseConnection): RemoteDatabase {
  function getCollection({ orgId, table, parentId }: CollectionLocation): CollectionReference {
    return collection(firestore, getCollectionPath(orgId, table, parentId));
  }

  function awaitResponse<Result>(request: Promise<Result>): Promise<Result> {
    return withTimeout(request, requestTimeoutMs).catch(throwBackendError);
  }

  return {
    async fetchRows(rowQuery) {
      const snapshot = await awaitResponse(
        getDocs(query(getCollection(rowQuery), ...createConstraints(rowQuery))),
      );
      return snapshot.docs.map((document) => toRow(rowQuery.table, document.data()));
    },
    async fetchRow(location, rowId) {
      const snapshot = await awaitResponse(getDoc(doc(getCollection(location), rowId)));
      return snapshot.exists() ? toRow(location.table, snapshot.data()) : null;
    },
    async writeRows(writes) {
      const batch = writeBatch(firestore);
      for (const write of writes) {
        const data = { ...write.fields, syncedAt: serverTimestamp() };
        // mergeFields replaces each listed field whole; `merge: true` would retain keys removed from a map.
        batch.set(doc(getCollection(write), write.rowId), data, { mergeFields: Object.keys(data) });
      }
      await awaitResponse(batch.commit());
    },
  };
}
