import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useReachabilityStore } from '@/api/reachability';
import type { PlatformServices } from '@/platform/platform-services';

interface ConnectivityState {
  isOffline: boolean;
  /** Epoch milliseconds at which the cached data was last confirmed by the API. */
  syncedAt: number | null;
}

export const useConnectivity = create<ConnectivityState>(() => ({
  isOffline: false,
  syncedAt: null,
}));

/** True without a network and while the API is unreachable. The app is then read-only. */
export function useIsOffline(): boolean {
  return useConnectivity((state) => state.isOffline);
}

/** Feeds network, API and foreground state to the store and to React Query. Returns the stop function. */
export function watchConnectivity(network: PlatformServices['network']): () => void {
  let isNetworkConnected = true;
  function publishState(): void {
    const isOnline = isNetworkConnected && useReachabilityStore.getState().isReachable;
    useConnectivity.setState({ isOffline: !isOnline });
    onlineManager.setOnline(isOnline);
  }

  // Replaces React Query's own listener, which knows nothing of the API's reachability.
  onlineManager.setEventListener(() => undefined);
  const unsubscribeFromApi = useReachabilityStore.subscribe(publishState);
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    isNetworkConnected = isConnected;
    publishState();
  });
  // iOS is `inactive` during each system prompt, such as Face ID, which must not cause a refetch.
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => {
    unsubscribeFromApi();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
