import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { NewerFormatError } from '@/redux/persistence/recordFormat';
import { createStylesHook } from '@/theme';

import type { SessionState } from './useOpenSession';

interface LaunchScreenProps {
  sessionState: Exclude<SessionState, { status: 'open' }>;
  onRetry: () => void;
}

function LaunchStatus({ sessionState, onRetry }: LaunchScreenProps): ReactElement {
  const { t } = useTranslation();
  if (sessionState.status === 'opening') return <LoadingState />;
  if (sessionState.error instanceof NewerFormatError) {
    return (
      <EmptyState
        icon="arrow-up-circle-outline"
        title={t('sync.newerFormat.title')}
        body={t('sync.newerFormat.body')}
      />
    );
  }
  return (
    <EmptyState
      icon="file-tray-full-outline"
      hue="warning"
      title={t('sync.storageUnreadable.title')}
      body={t('sync.storageUnreadable.body')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function LaunchScreen(screenProps: LaunchScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <LaunchStatus {...screenProps} />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.page,
  },
}));
