import { useEffect, useEffectEvent } from 'react';

import { useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';

import { completeDeferredSubmit, selectDeferredProcessIds } from './deferredSubmit';

/** At launch, submits the sites that were tapped just before the app was closed. */
export function useDeferredSubmitRecovery(): void {
  const store = useAppStore();
  const { showError } = useToast();
  const onLaunch = useEffectEvent(() => {
    for (const processId of selectDeferredProcessIds(store.getState())) {
      try {
        store.dispatch(completeDeferredSubmit(processId));
      } catch (error) {
        showError(error);
      }
    }
  });
  useEffect(() => onLaunch(), []);
}
