import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateScreen } from '@/components/EmptyStateScreen';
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
        <EmptyStateScreen
          screenTitle={t('users.detailTitle')}
          icon="person-outline"
          title={t('users.notFound')}
          body={t('common.notFound.body')}
        />
      )}
    </RoleGate>
  );
}
