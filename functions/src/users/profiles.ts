import type { Firestore } from 'firebase-admin/firestore';

import type { Profile } from '@/domain/commands/sessionCommands';
import { claimsSchema } from '@/domain/entities/user';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { AdminServices } from '../initializeAdmin';
import { findAccount } from './accounts';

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
