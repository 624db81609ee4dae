import type { Transaction } from 'firebase-admin/firestore';

import type { Invitation } from '@/domain/commands/userCommands';
import type { Organization } from '@/domain/entities/organization';
import type { User } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import { getInvitedUserId, provisionAccount } from './accounts';
import { enqueuePasswordMail, type PasswordMailDependencies } from './passwordMail';

/**
 * Performs the reads of an invitation, and returns the function that performs its writes. The Auth account is
 * outside `transaction`, but grants nothing without the user document, and a retry reuses it.
 */
export async function prepareInvitation(
  dependencies: PasswordMailDependencies,
  transaction: Transaction,
  organization: Organization,
  invitation: Invitation,
): Promise<() => Promise<User>> {
  const userId = getInvitedUserId(organization.id, invitation.email);
  const userRef = openOrganizationDatabase(dependencies.firestore, organization.id)
    .getCollection('users')
    .doc(userId);
  if ((await transaction.get(userRef)).exists) {
    throw new RefusalError('already_exists', `email (${invitation.email}) is already invited`);
  }

  const user: User = {
    ...invitation,
    id: userId,
    orgId: organization.id,
    authSubject: userId,
    active: true,
    firstSignInAt: null,
    deleted: false,
  };
  return async () => {
    await provisionAccount(dependencies.auth, user);
    transaction.create(userRef, user);
    enqueuePasswordMail(dependencies, transaction, { user, organization }, 'invitation');
    return user;
  };
}
