import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '@/domain/refusal';

import { computeSha256 } from '../computeSha256';

const WINDOW_MS = 3_600_000;

export interface RateLimit {
  /** The key of the counter, such as `mail:<userId>`. Only its hash is stored. */
  subject: string;
  maxCountPerHour: number;
  requestedCount?: number;
}

/** Reads and then writes, so it must be the last read of `transaction`. Throws `RefusalError` above the limit. */
export async function consumeRateLimit(
  firestore: Firestore,
  transaction: Transaction,
  { subject, maxCountPerHour, requestedCount = 1 }: RateLimit,
): Promise<void> {
  const windowIndex = Math.floor(Date.now() / WINDOW_MS);
  const subjectHash = computeSha256(subject);
  const reference = firestore.collection('rateLimits').doc(`${subjectHash}_${windowIndex}`);
  const count = Number((await transaction.get(reference)).get('count') ?? 0) + requestedCount;
  if (count > maxCountPerHour) {
    throw new RefusalError('rate_limited', `count (${count}) exceeds maxCountPerHour (${maxCountPerHour})`);
  }
  transaction.set(reference, { count, expiresAt: Timestamp.fromMillis((windowIndex + 1) * WINDOW_MS) });
}
