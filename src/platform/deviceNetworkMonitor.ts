import { getNetworkStateAsync } from 'expo-network';

import type { NetworkMonitor } from './PlatformAdapters';

export const deviceNetworkMonitor: NetworkMonitor = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync();
    // An unknown state counts as online, so that the request itself decides.
    return isConnected !== false;
  },
};
