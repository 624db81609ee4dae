import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { Organization } from '@/domain/entities/organization';
import type { SyncedRow } from '@/domain/primitives';
import { getCollectionPath, getOrganizationPath, type TableName, type Tables } from '@/domain/tables';

/** Typed references into one organization. Write with `set` or `create`: `update` does not set `syncedAt`. */
export interface OrganizationDatabase {
  orgId: string;
  organizationRef: DocumentReference<Organization>;
  getCollection: <Table extends TableName>(
    table: Table,
    parentId?: string,
  ) => CollectionReference<Tables[Table]>;
  /** A collection that no client can read or write. */
  getPrivateCollection: (name: string) => CollectionReference;
}

function createConverter<Row extends SyncedRow>(): FirestoreDataConverter<Row> {
  return {
    toFirestore: (row: object) => ({ ...row, syncedAt: FieldValue.serverTimestamp() }),
    fromFirestore: (snapshot) =>
      ({ ...snapshot.data(), syncedAt: (snapshot.get('syncedAt') as Timestamp).toMillis() }) as Row,
  };
}

export function openOrganizationDatabase(firestore: Firestore, orgId: string): OrganizationDatabase {
  const organizationRef = firestore.doc(getOrganizationPath(orgId));
  return {
    orgId,
    organizationRef: organizationRef.withConverter(createConverter<Organization>()),
    getCollection: <Table extends TableName>(table: Table, parentId?: string) =>
      firestore
        .collection(getCollectionPath(orgId, table, parentId))
        .withConverter(createConverter<Tables[Table]>()),
    getPrivateCollection: (name) => organizationRef.collection(name),
  };
}
