import type { Auth } from 'firebase-admin/auth';

import type { User } from '@/domain/entities/user';

export function setClaims(auth: Auth, { id, orgId, role }: User): Promise<void> {
  return auth.setCustomUserClaims(id, { orgId, role });
}
