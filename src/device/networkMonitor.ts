import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from '@/services/system';

// isInternetReachable is not used: on iOS it equals isConnected, and a sync cycle detects an unreachable server.
export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      isInitialStateNeeded = false;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (isInitialStateNeeded) listener(isConnected !== false);
    });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
