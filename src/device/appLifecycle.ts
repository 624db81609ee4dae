import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/system';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => {
      // iOS reports `inactive` for transient overlays such as a permission prompt.
      if (status === 'active' || status === 'background') listener(status === 'active');
    });
    return () => subscription.remove();
  },
};
