import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import type { User } from '@/domain/entities/user';
import { getUserStatus } from '@/domain/userStatus';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

import { selectOpenWork } from './openWork';
import { useUserCommands } from './useUserCommands';

/** Deactivates or reactivates `user`, and resends an open invitation. */
export function AccessButtons({ user, onReassign }: { user: User; onReassign: () => void }): ReactElement {
  const { id: userId, name } = user;
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const executeCommand = useUserCommands();
  const buttonProps = { isFlexible: true, isDisabled: useAppSelector(selectIsOffline) };

  async function offerReassignment(count: number): Promise<void> {
    const isAccepted = await confirm({
      icon: 'swap-horizontal',
      hue: 'primary',
      title: t('users.reassignment.offerTitle', { count }),
      body: t('users.reassignment.offerBody', { name }),
      confirmLabel: t('users.reassignment.choose'),
      cancelLabel: t('users.reassignment.later'),
    });
    if (isAccepted) onReassign();
  }

  async function deactivateUser(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'ban-outline',
      hue: 'danger',
      title: t('users.deactivation.title', { name }),
      body: t('users.deactivation.body'),
      confirmLabel: t('users.deactivate'),
    });
    if (!isConfirmed) return;
    await executeCommand('changeUser', { userId, changes: { active: false } });
    const openWorkCount = selectOpenWork(store.getState(), userId).length;
    if (openWorkCount > 0) void offerReassignment(openWorkCount);
    else showSuccess(t('users.deactivation.done', { name }));
  }

  async function reactivateUser(): Promise<void> {
    await executeCommand('changeUser', { userId, changes: { active: true } });
    showSuccess(t('users.reactivated', { name }));
  }

  async function resendInvitation(): Promise<void> {
    await executeCommand('resendInvitation', { userId });
    showSuccess(t('users.invitation.sent', { name }));
  }

  if (!user.active)
    return <PillButton {...buttonProps} label={t('users.reactivate')} onPress={reactivateUser} />;
  return (
    <>
      <PillButton
        {...buttonProps}
        variant="tinted"
        hue="danger"
        label={t('users.deactivate')}
        onPress={deactivateUser}
      />
      {getUserStatus(user) === 'invited' && (
        <PillButton {...buttonProps} label={t('users.invitation.resend')} onPress={resendInvitation} />
      )}
    </>
  );
}
