import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { SPACING } from '@/theme/spacing';

function useNoticeProps(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation();
  const { persistence } = useSession();
  const hasWriteFailed = useAppSelector((state) => state.storageStatus.hasWriteFailed);
  const lastOutcome = useAppSelector((state) => state.connection.lastOutcome);
  if (hasWriteFailed) {
    const actions = [{ label: t('common.retry'), onPress: persistence.waitUntilStored }];
    return {
      icon: 'warning',
      hue: 'danger',
      title: t('sync.storageFull.title'),
      body: t('sync.storageFull.body'),
      actions,
    };
  }
  if (lastOutcome === 'session_expired') {
    const actions = [{ label: t('sync.sessionExpired.action'), onPress: () => router.navigate('/sign-in') }];
    return {
      icon: 'log-in-outline',
      hue: 'warning',
      title: t('sync.sessionExpired.title'),
      body: t('sync.sessionExpired.body'),
      actions,
    };
  }
  if (lastOutcome === 'user_inactive') {
    return {
      icon: 'ban-outline',
      hue: 'danger',
      title: t('sync.userInactive.title'),
      body: t('sync.userInactive.body'),
    };
  }
  return null;
}

/** A lasting notice while changes cannot be stored, or cannot be synced until the user acts. */
export function SessionNotice(): ReactElement | null {
  const noticeProps = useNoticeProps();
  return (
    noticeProps && (
      <View style={styles.container}>
        <Notice {...noticeProps} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
