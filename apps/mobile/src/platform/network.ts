import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { PlatformServices } from './platform-services';

export const network: PlatformServices['network'] = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    void getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
