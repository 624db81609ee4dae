import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import type { Role } from '@/domain/entities/user';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasRole } from '@/redux/selectors/session';

/** Wraps a screen that a link, or a role change while it is open, could show to a lesser role. */
export function RoleGate({ minimumRole, children }: { minimumRole: Role; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isAllowed = useAppSelector((state) => selectHasRole(state, minimumRole));
  if (isAllowed) return children;
  return (
    <EmptyStateScreen
      screenTitle="Keyround"
      icon="lock-closed-outline"
      title={t('common.forbidden.title')}
      body={t('common.forbidden.body')}
    />
  );
}
