import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useToast } from '@/hooks/useToast';
import type { CameraPermission } from '@/services/capture';
import { useServices } from '@/services/ServicesContext';

/**
 * Returns the camera permission, or null until it is known. It is read again when the screen regains focus, and
 * when the app returns to the foreground, as it does from the system settings.
 */
export function useCameraPermission({ shouldPrompt }: { shouldPrompt: boolean }): CameraPermission | null {
  const { capture, lifecycle } = useServices();
  const { showError } = useToast();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useFocusEffect(
    useCallback(() => {
      const { getPermission, requestPermission } = capture.camera;
      (shouldPrompt ? requestPermission() : getPermission()).then(setPermission, showError);
      // Android's prompt itself sends the app to the background, so prompting here would loop.
      return lifecycle.subscribe((isForeground) => {
        if (isForeground) getPermission().then(setPermission, showError);
      });
    }, [capture, lifecycle, shouldPrompt, showError]),
  );
  return permission;
}
