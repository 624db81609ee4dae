import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

import { useSignatureGuard } from '../forms/useSignatureGuard';
import { attachImages, consumePendingImages, selectPickerTarget } from './photoThunks';

/** At launch, attaches the photos that the user picked after Android had destroyed the app. */
export function usePendingPhotoRecovery(): void {
  const { t } = useTranslation();
  const store = useAppStore();
  const { showSuccess, showError } = useToast();
  const [target] = useState(() => selectPickerTarget(store.getState()));
  const runEdit = useSignatureGuard(target?.processId ?? '');

  async function recoverPhotos(): Promise<void> {
    // A result without a target is consumed too, or a later launch could attach it to an unrelated field.
    const uris = await store.dispatch(consumePendingImages());
    if (!target || uris.length === 0) return;
    await runEdit(async () => {
      await store.dispatch(attachImages(target, uris));
      showSuccess(t('capture.photos.recovered', { count: uris.length }), {
        label: t('capture.photos.openForm'),
        onPress: () => router.navigate(`/processes/${target.processId}/form`),
      });
    });
  }

  const onLaunch = useEffectEvent(() => void recoverPhotos().catch(showError));
  useEffect(() => onLaunch(), []);
}
