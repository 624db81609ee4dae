import { COMMANDS, type CommandRequest } from '@/domain/commands';
import { claimsSchema, hasRole } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';
import { fetchProfile } from '../users/profiles';
import type { CommandContext } from './commandContext';

/** Checks the claims and the user document, because a token stays valid for an hour after a demotion. */
export async function authorizeCommand(
  dependencies: Dependencies,
  { uid, token }: { uid: string; token: unknown },
  { name, opId }: CommandRequest,
): Promise<CommandContext> {
  const claims = claimsSchema.safeParse(token).data;
  if (!claims) throw new RefusalError('user_inactive', `uid (${uid}) has no organization claims`);

  const profile = await fetchProfile(dependencies.firestore, claims.orgId, uid);
  if (!profile?.user.active) throw new RefusalError('user_inactive', `uid (${uid}) is not active`);
  const { user: caller, organization } = profile;
  // getSession is exempt, because its result makes the app refresh the token.
  if (claims.role !== caller.role && name !== 'getSession') {
    throw new RefusalError('stale_claims', `claimedRole (${claims.role}) differs from role (${caller.role})`);
  }
  const { minimumRole } = COMMANDS[name];
  if (!hasRole(caller, minimumRole)) {
    throw new RefusalError('forbidden', `Command (${name}) requires minimumRole (${minimumRole})`);
  }
  const database = openOrganizationDatabase(dependencies.firestore, claims.orgId);
  return { ...dependencies, caller, claimedRole: claims.role, organization, database, opId };
}
