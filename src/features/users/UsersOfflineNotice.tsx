import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/useSession';

import { OfflineNotice } from '../shell/OfflineNotice';

/** Explains, while the app is offline, why the controls that change users are disabled. */
export function UsersOfflineNotice(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  return (
    <OfflineNotice
      hue="warning"
      title={t('users.offline.title')}
      body={t('users.offline.body')}
      actions={[{ label: t('common.retry'), onPress: sync.requestCycle }]}
    />
  );
}
