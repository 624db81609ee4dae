import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@/services/ServicesContext';
import { getErrorCode } from '@/sync/syncErrors';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toaster {
  showSuccess: (message: string, action?: ToastAction) => void;
  showWarning: (message: string, action?: ToastAction) => void;
  /** Explains a refusal, a connection failure or a storage failure in the user's words. */
  showError: (error: unknown) => void;
}

function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: action || type === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToast(): Toaster {
  const { t } = useTranslation();
  const { diagnostics } = useServices();
  return useMemo(
    () => ({
      showSuccess: (message, action) => showToast('success', message, action),
      showWarning: (message, action) => showToast('error', message, action),
      showError(error) {
        const errorCode = getErrorCode(error);
        if (errorCode === 'unexpected') diagnostics.reportError(error);
        showToast('error', t(`sync.errors.${errorCode}`));
      },
    }),
    [diagnostics, t],
  );
}
