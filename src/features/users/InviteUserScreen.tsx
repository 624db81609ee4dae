import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invitation } from '@/domain/commands/userCommands';
import { useToast } from '@/hooks/useToast';

import { RoleGate } from '../shell/RoleGate';
import { UserForm } from './UserForm';
import { useUserCommands } from './useUserCommands';

export function InviteUserScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const executeCommand = useUserCommands();

  async function sendInvitation(invitation: Invitation): Promise<boolean> {
    await executeCommand('inviteUser', invitation);
    showSuccess(t('users.invitation.sent', { name: invitation.name }));
    return true;
  }

  return (
    <RoleGate minimumRole="admin">
      <UserForm
        title={t('users.invitation.title')}
        submitLabel={t('users.invitation.send')}
        onSubmit={sendInvitation}
      />
    </RoleGate>
  );
}
