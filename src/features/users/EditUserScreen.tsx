import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/StackScreen';
import { getChangedFields } from '@/domain/changedFields';
import type { Invitation } from '@/domain/commands/userCommands';
import type { User } from '@/domain/entities/user';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectCurrentUser } from '@/redux/selectors/session';

import { UserForm } from './UserForm';
import { UserGate } from './UserGate';
import { useUserCommands } from './useUserCommands';

function EditUserForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const executeCommand = useUserCommands();
  const isCurrentUser = useAppSelector(selectCurrentUser).id === user.id;
  const [initialUser] = useState(user);

  function confirmOwnDemotion(): Promise<boolean> {
    return confirm({
      icon: 'shield-outline',
      hue: 'warning',
      title: t('users.ownDemotion.title'),
      body: t('users.ownDemotion.body'),
      confirmLabel: t('users.changeRole'),
    });
  }

  async function saveUser({ name, phone, role }: Invitation): Promise<boolean> {
    // Unchanged fields are omitted, so that correcting a name never undoes another admin's role change.
    const changes = getChangedFields(initialUser, { name, phone, role });
    if (isCurrentUser && changes.role && !(await confirmOwnDemotion())) return false;
    await executeCommand('changeUser', { userId: user.id, changes });
    showSuccess(t('users.saved'));
    return true;
  }

  function closeForm({ role }: Invitation): void {
    // The screens behind this one require the admin role.
    if (isCurrentUser && role !== 'admin') router.dismissTo('/');
    else goBack();
  }

  return (
    <UserForm
      title={t('users.edit')}
      submitLabel={t('common.save')}
      user={initialUser}
      onSubmit={saveUser}
      onSaved={closeForm}
    />
  );
}

export function EditUserScreen({ userId }: { userId: string }): ReactElement {
  return <UserGate userId={userId}>{(user) => <EditUserForm user={user} />}</UserGate>;
}
