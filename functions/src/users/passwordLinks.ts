import { randomBytes } from 'node:crypto';

import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Profile } from '@/domain/commands/sessionCommands';
import type { User } from '@/domain/entities/user';

import { computeSha256 } from '../computeSha256';
import { fetchProfile } from './profiles';

// Firebase's own reset links expire after an hour, which is too short for an invitation.

const PASSWORD_LINKS = 'passwordLinks';

interface PasswordLink {
  orgId: string;
  userId: string;
  expiresAt: Timestamp;
}

/** Only the hash of `token` is stored. */
function getLinkRef(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection(PASSWORD_LINKS).doc(computeSha256(token));
}

function queryLinks(firestore: Firestore, userId: string): Query {
  return firestore.collection(PASSWORD_LINKS).where('userId', '==', userId);
}

/** Returns a token that sets the password of `user` once `transaction` has committed. */
export function createPasswordToken(
  firestore: Firestore,
  transaction: Transaction,
  user: User,
  lifetimeMs: number,
): string {
  const token = randomBytes(32).toString('hex');
  const link: PasswordLink = {
    orgId: user.orgId,
    userId: user.id,
    expiresAt: Timestamp.fromMillis(Date.now() + lifetimeMs),
  };
  transaction.create(getLinkRef(firestore, token), link);
  return token;
}

/** Returns null if `token` is unknown, revoked or expired, or if its user is inactive. */
export async function findProfileByToken(firestore: Firestore, token: string): Promise<Profile | null> {
  const link = (await getLinkRef(firestore, token).get()).data() as PasswordLink | undefined;
  if (!link || link.expiresAt.toMillis() <= Date.now()) return null;
  const profile = await fetchProfile(firestore, link.orgId, link.userId);
  return profile?.user.active ? profile : null;
}

/** Reads and then writes, so it must be the last read of `transaction`. */
export async function revokePasswordTokens(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const { ref } of (await transaction.get(queryLinks(firestore, userId))).docs) transaction.delete(ref);
}
