import { createHash } from 'node:crypto';

import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Profile } from '@/domain/commands/sessionCommands';
import { claimsSchema, type User } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { AdminServices } from '../initializeAdmin';
import { setClaims } from '../session/setClaims';

/** Only the Admin SDK can choose a uid, so this identifies an invited account before it has claims. */
const INVITED_UID_PREFIX = 'user-';

/** Deterministic, so that a repeated or concurrent invitation addresses the same account and document. */
export function getInvitedUserId(orgId: string, email: string): string {
  return INVITED_UID_PREFIX + createHash('sha256').update(`${orgId}:${email}`).digest('hex').slice(0, 32);
}

async function findAccount(auth: Auth, email: string): Promise<UserRecord | null> {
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
    // Whoever registered it has not proven that the mailbox is theirs, so their uid must never get claims.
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

export async function fetchProfile(
  firestore: Firestore,
  orgId: string,
  userId: string,
): Promise<Profile | null> {
  const database = openOrganizationDatabase(firestore, orgId);
  const [userSnapshot, organizationSnapshot] = await Promise.all([
    database.getCollection('users').doc(userId).get(),
    database.organizationRef.get(),
  ]);
  const user = userSnapshot.data();
  const organization = organizationSnapshot.data();
  return user && organization ? { user, organization } : null;
}

/** Returns the user who was invited at `email`, active or not. */
export async function findProfileByEmail(
  { auth, firestore }: AdminServices,
  email: string,
): Promise<Profile | null> {
  const account = await findAccount(auth, email);
  const claims = claimsSchema.safeParse(account?.customClaims).data;
  const profile = account && claims ? await fetchProfile(firestore, claims.orgId, account.uid) : null;
  // A client can change the address of its Auth account, but not that of its user document.
  return profile?.user.email === email ? profile : null;
}
