import type { User } from './entities/user';

/** In display order. */
export const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export function getUserStatus({ active, firstSignInAt }: User): UserStatus {
  if (!active) return 'deactivated';
  return firstSignInAt === null ? 'invited' : 'active';
}

export function isActiveAdmin({ active, role }: User): boolean {
  return active && role === 'admin';
}

/** An admin whose invitation is open is no successor, because the invitation may never be accepted. */
export function isLastActiveAdmin(users: readonly User[], userId: string): boolean {
  const admins = users.filter(isActiveAdmin);
  const hasSuccessor = admins.some((admin) => admin.id !== userId && getUserStatus(admin) === 'active');
  return !hasSuccessor && admins.some(({ id }) => id === userId);
}
