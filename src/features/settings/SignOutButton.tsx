import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/hooks/useSession';
import { selectHasUnsyncedChanges } from '@/sync/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { store, signOut } = useSession();
  const confirm = useConfirm();

  // Signing in again needs a connection, so a sign-out is confirmed even when everything is synced.
  async function confirmSignOut(): Promise<void> {
    const hasUnsyncedChanges = selectHasUnsyncedChanges(store.getState());
    const variant = hasUnsyncedChanges ? 'unsynced' : 'synced';
    const isConfirmed = await confirm({
      icon: hasUnsyncedChanges ? 'cloud-offline-outline' : 'log-out-outline',
      hue: hasUnsyncedChanges ? 'danger' : 'primary',
      title: t(`settings.signOut.${variant}.title`),
      body: t(`settings.signOut.${variant}.body`),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <PillButton
      variant="outlined"
      hue="danger"
      icon="log-out-outline"
      label={t('settings.signOut.action')}
      onPress={confirmSignOut}
    />
  );
}
