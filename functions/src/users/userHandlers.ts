import type { Transaction } from 'firebase-admin/firestore';

import type { UserChanges, userCommands } from '@/domain/commands/userCommands';
import { RefusalError } from '@/domain/refusal';
import { isActiveAdmin, isLastActiveAdmin } from '@/domain/userStatus';

import { runOnce, type CommandContext, type CommandHandlers } from '../commands/commandContext';
import { readRequiredRow, readRows } from '../database/readRows';
import { consumeMailLimit } from '../mail/consumeMailLimit';
import { setClaims } from '../session/setClaims';
import { assertUserActive } from './assertUserActive';
import { getBindingRef } from './identityBindings';
import { revokePasswordTokens } from './passwordLinks';
import { enqueuePasswordMail } from './passwordMail';
import { prepareInvitation } from './prepareInvitation';

async function applyUserChanges(
  { firestore, database }: CommandContext,
  transaction: Transaction,
  userId: string,
  changes: UserChanges,
): Promise<null> {
  const users = database.getCollection('users');
  const user = { ...(await readRequiredRow(transaction, users.doc(userId))), ...changes };
  const admins = await readRows(transaction, users.where('role', '==', 'admin'));
  if (isLastActiveAdmin(admins, userId) && !isActiveAdmin(user)) {
    throw new RefusalError('last_admin', `userId (${userId}) is the last active admin`);
  }
  if (!user.active) {
    // After a reactivation, earlier links must stay invalid, and the user may bind another identity.
    await revokePasswordTokens(firestore, transaction, userId);
    transaction.delete(getBindingRef(firestore, userId));
  }
  transaction.set(users.doc(userId), user);
  return null;
}

export const userHandlers: CommandHandlers<typeof userCommands> = {
  inviteUser: (context, invitation) =>
    runOnce(context, async (transaction) => {
      const writeInvitation = await prepareInvitation(context, transaction, context.organization, invitation);
      await consumeMailLimit(context, transaction);
      return { userId: (await writeInvitation()).id };
    }),

  resendInvitation: (context, { userId }) =>
    runOnce(context, async (transaction) => {
      const user = await readRequiredRow(transaction, context.database.getCollection('users').doc(userId));
      assertUserActive(user);
      await consumeMailLimit(context, transaction);
      enqueuePasswordMail(context, transaction, { user, organization: context.organization }, 'invitation');
      return null;
    }),

  async changeUser(context, { userId, changes }) {
    await runOnce(context, (transaction) => applyUserChanges(context, transaction, userId, changes));
    // Rules and commands already follow the document. It is read again because a repeated request may be outdated.
    const user = (await context.database.getCollection('users').doc(userId).get()).data();
    if (user?.active) await setClaims(context.auth, user);
    else await context.auth.revokeRefreshTokens(userId);
    return null;
  },
};
