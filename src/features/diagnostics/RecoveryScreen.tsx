import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { createStylesHook, useTheme } from '@/theme';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct-outline"
          hue="warning"
          title={t('diagnostics.crash.title')}
          body={t('diagnostics.crash.body')}
          action={{ icon: 'refresh', label: t('diagnostics.crash.restart'), onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
