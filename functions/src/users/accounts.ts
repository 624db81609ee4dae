import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';

import { claimsSchema, type User } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';

import { computeSha256 } from '../computeSha256';
import { setClaims } from '../session/setClaims';

/** Only the Admin SDK can choose a uid, so this identifies an invited account before it has claims. */
const INVITED_UID_PREFIX = 'user-';

/** Deterministic, so that a repeated or concurrent invitation addresses the same account and document. */
export function getInvitedUserId(orgId: string, email: string): string {
  return INVITED_UID_PREFIX + computeSha256(`${orgId}:${email}`).slice(0, 32);
}

export async function findAccount(auth: Auth, email: string): Promise<UserRecord | null> {
  try {
    return await auth.getUserByEmail(email);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

/** Throws `RefusalError` if `account` belongs to an organization. */
function assertSelfRegistered({ uid, customClaims }: UserRecord, { orgId, email }: User): void {
  const claims = claimsSchema.safeParse(customClaims).data;
  if (claims?.orgId === orgId) throw new RefusalError('already_exists', `email (${email}) is already a user`);
  if (claims || uid.startsWith(INVITED_UID_PREFIX)) {
    throw new RefusalError('other_organization', `email (${email}) belongs to another organization`);
  }
}

/** Creates the Auth account of `user`, with claims and without a password. Idempotent. */
export async function provisionAccount(auth: Auth, user: User): Promise<void> {
  const existingAccount = await findAccount(auth, user.email);
  if (existingAccount && existingAccount.uid !== user.id) {
    assertSelfRegistered(existingAccount, user);
    // A self-registered account has not proven ownership of the address, so its uid must never get claims.
    await auth.deleteUser(existingAccount.uid);
  }
  try {
    await auth.createUser({ uid: user.id, email: user.email });
  } catch (error) {
    const isAlreadyCreated = (await findAccount(auth, user.email))?.uid === user.id;
    if (!isAlreadyCreated) throw error;
  }
  await setClaims(auth, user);
}
