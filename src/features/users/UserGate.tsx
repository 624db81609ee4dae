import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import type { User } from '@/domain/entities/user';
import { useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';

import { RoleGate } from '../shell/RoleGate';

/** Renders `children` for an admin, if `userId` is in the local database. */
export function UserGate({
  userId,
  children,
}: {
  userId: string;
  children: (user: User) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector((state) => selectRow(state, 'users', userId));
  return (
    <RoleGate minimumRole="admin">
      {user ? (
        children(user)
      ) : (
        <StackScreen title={t('users.detailTitle')}>
          <EmptyState icon="person-outline" title={t('users.notFound')} body={t('common.notFound.body')} />
        </StackScreen>
      )}
    </RoleGate>
  );
}
