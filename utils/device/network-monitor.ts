import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '@/utils/services';

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) => {
    // An unknown state counts as online: every request has a timeout and a fallback.
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState, () => listener(true));
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
