import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsOffline)) return null;
  return <Notice icon="cloud-offline-outline" hue="warning" body={t('importing.offline')} />;
}
