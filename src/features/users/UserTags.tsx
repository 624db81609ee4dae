import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';
import type { Role, User } from '@/domain/entities/user';
import { getUserStatus, type UserStatus } from '@/domain/userStatus';
import { useAppSelector } from '@/hooks/useStore';
import type { Appearance } from '@/theme/appearances';

import { selectOpenWork } from './openWork';

export const ROLE_APPEARANCES: Record<Role, Appearance> = {
  worker: { icon: 'walk-outline', hue: 'primary' },
  manager: { icon: 'briefcase-outline', hue: 'indigo' },
  admin: { icon: 'shield-outline', hue: 'purple' },
};

const USER_STATUS_APPEARANCES: Record<UserStatus, Appearance> = {
  invited: { icon: 'mail-unread-outline', hue: 'warning' },
  active: { icon: 'checkmark-circle-outline', hue: 'success' },
  deactivated: { icon: 'ban-outline', hue: 'danger' },
};

export function RoleTag({ user: { role } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...ROLE_APPEARANCES[role]} label={t(`terms.role.${role}`)} />;
}

export function UserStatusTag({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const status = getUserStatus(user);
  return <Tag {...USER_STATUS_APPEARANCES[status]} label={t(`users.status.${status}`)} />;
}

export function OpenWorkTag({ user }: { user: User }): ReactElement | null {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectOpenWork(state, user.id).length);
  if (count === 0) return null;
  const label = t('users.openTasks', { count });
  return user.active ? <Tag label={label} /> : <Tag icon="warning-outline" hue="warning" label={label} />;
}
