import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useStore';

import type { SiteProcesses } from './useSiteProcesses';

/** Shows that a list of past processes is still loading, or may be incomplete. */
export function HistoryPullStatus({ pullState, retryPull }: SiteProcesses): ReactElement | null {
  const { t } = useTranslation();
  const isNetworkConnected = useAppSelector((state) => state.connection.isNetworkConnected);
  if (pullState === 'pulled') return null;
  if (pullState === 'pulling') return <ActivityIndicator aria-label={t('common.loading')} />;
  return (
    <Notice
      icon="cloud-offline-outline"
      hue="neutral"
      body={t('properties.history.incomplete')}
      actions={isNetworkConnected ? [{ label: t('common.retry'), onPress: retryPull }] : []}
    />
  );
}
