import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { registerServiceWorker } from '@/platform/register-service-worker';
import { LowPriority } from '@/ui/low-priority';
import { AppProviders } from './app-providers';
import { loadDeferredComponents } from './defer-component';
import { FirstHistoryEntry } from './first-history-entry';
import { ScreenStack } from './screen-stack';

/** Leaves the network and the main thread to the first screen. */
const PRELOAD_DELAY_MS = 1000;

export function RootLayout(): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => {
      // A screen that needs the chunk loads it again, and shows the error.
      loadDeferredComponents()
        .then(registerServiceWorker)
        .catch((error: unknown) => console.warn('Failed to preload the app', error));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <ScreenStack />
      <LowPriority>{Platform.OS === 'web' && <FirstHistoryEntry />}</LowPriority>
    </AppProviders>
  );
}
