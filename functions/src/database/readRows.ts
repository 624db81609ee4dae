import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/refusal';

/** Throws `RefusalError` if the document does not exist. */
export async function readRequiredRow<Row>(
  transaction: Transaction,
  reference: DocumentReference<Row>,
): Promise<Row> {
  const row = (await transaction.get(reference)).data();
  if (!row) throw new RefusalError('not_found', `No document at path (${reference.path})`);
  return row;
}

export async function readRows<Row>(transaction: Transaction, query: Query<Row>): Promise<Row[]> {
  return (await transaction.get(query)).docs.map((document) => document.data());
}
