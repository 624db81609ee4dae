import type { sessionCommands } from '@/domain/commands/sessionCommands';

import { runOnce, type CommandHandlers } from '../commands/commandContext';
import { setClaims } from './setClaims';

export const sessionHandlers: CommandHandlers<typeof sessionCommands> = {
  async getSession({ auth, caller, claimedRole, database, organization }) {
    const hasStaleClaims = claimedRole !== caller.role;
    // A role change writes the user document and then the claims; this completes one that was interrupted.
    if (hasStaleClaims) await setClaims(auth, caller);
    if (caller.firstSignInAt === null) {
      await database
        .getCollection('users')
        .doc(caller.id)
        .set({ firstSignInAt: Date.now() }, { merge: true });
    }
    return { user: caller, organization, serverTime: Date.now(), hasStaleClaims };
  },

  updateProfile: (context, fields) =>
    runOnce(context, (transaction) => {
      transaction.set(context.database.getCollection('users').doc(context.caller.id), fields, {
        merge: true,
      });
      return Promise.resolve(null);
    }),
};
