import type { Profile } from '@/domain/commands/sessionCommands';
import type { Organization } from '@/domain/entities/organization';
import { hasRole, type Role, type User } from '@/domain/entities/user';

import type { RootState } from '../rootReducer';

export function selectIsSignedIn(state: RootState): boolean {
  return state.settings.profile !== null;
}

/** A store belongs to one session, so a signed-in screen never sees the profile disappear. */
function selectProfile(state: RootState): Profile {
  if (!state.settings.profile) throw new Error('settings.profile is null: no user is signed in');
  return state.settings.profile;
}

export function selectCurrentUser(state: RootState): User {
  return selectProfile(state).user;
}

export function selectOrganization(state: RootState): Organization {
  return selectProfile(state).organization;
}

export function selectHasRole(state: RootState, minimumRole: Role): boolean {
  return hasRole(selectCurrentUser(state), minimumRole);
}
