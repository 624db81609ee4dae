import type { User } from '@/domain/entities/user';
import { RefusalError } from '@/domain/refusal';

/** For the user that a command refers to. `authorizeCommand` checks the caller. */
export function assertUserActive({ id, active }: User): void {
  if (!active) throw new RefusalError('assignee_inactive', `userId (${id}) is not active`);
}
