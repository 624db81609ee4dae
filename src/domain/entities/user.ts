import { z } from 'zod';

import { idSchema, type SyncedRow } from '../primitives';

export const ROLES = ['worker', 'manager', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

/** Custom claims of an ID token. */
export const claimsSchema = z.object({ orgId: idSchema, role: roleSchema });

/** `id` and `authSubject` are both the Firebase uid. */
export interface User extends SyncedRow {
  orgId: string;
  authSubject: string;
  name: string;
  email: string;
  phone: string | null;
  role: Role;
  active: boolean;
  /** Server time of the first sign-in; null while the invitation is open. */
  firstSignInAt: number | null;
}

export type Actor = Pick<User, 'id' | 'role'>;

/** Each role includes the permissions of the roles before it in `ROLES`. */
export function hasRole(user: Pick<User, 'role'>, minimumRole: Role): boolean {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
