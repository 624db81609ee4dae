import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState } from '@/components/EmptyState';

/** Fills the space of a full-screen photo whose file is not on the device. */
export function PhotoPlaceholder({ status }: { status: 'loading' | 'unavailable' }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.placeholder}>
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('capture.photos.notOnDevice')}
          body={t('capture.photos.notOnDeviceBody')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, justifyContent: 'center', overflow: 'hidden' } });
