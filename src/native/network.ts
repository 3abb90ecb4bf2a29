import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Network, NetworkStatus } from '@/lib/platform';

/** A connection of unknown cost counts as cellular, so "Wi-Fi only" never spends mobile data. */
function toNetworkStatus({ type, isConnected }: NetworkState): NetworkStatus {
  if (isConnected === false) {
    return 'offline';
  }
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export const network: Network = {
  getStatus: async () => toNetworkStatus(await getNetworkStateAsync()),
  subscribe(listener) {
    let lastStatus: NetworkStatus | undefined;
    const subscription = addNetworkStateListener((state) => {
      const status = toNetworkStatus(state);
      // Android also reports each change of signal strength, which must not count as a reconnect.
      if (status !== lastStatus) {
        lastStatus = status;
        listener(status);
      }
    });
    return () => subscription.remove();
  },
};
