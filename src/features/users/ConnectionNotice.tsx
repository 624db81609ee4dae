import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

/** Explains, while the app is offline, why the controls that change users are disabled. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useSession();
  if (!useAppSelector(selectIsOffline)) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      hue="warning"
      title={t('users.offline.title')}
      body={t('users.offline.body')}
      actions={[{ label: t('common.retry'), onPress: sync.requestCycle }]}
    />
  );
}
