import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { PlatformServices } from './platform-services';

export const network: PlatformServices['network'] = {
  subscribe(listener) {
    const reportState = (state: NetworkState): void => listener(state.isConnected !== false);
    const readState = (): void => void getNetworkStateAsync().then(reportState);
    readState();
    const subscriptions = [
      addNetworkStateListener(reportState),
      // Android reports no network while it restricts a background app, and no event afterwards.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') readState();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
