import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { restoreSession } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import { registerServiceWorker } from '@/platform/register-service-worker';
import { AppProviders } from './app-providers';
import { loadDeferredComponents } from './defer-component';
import { ScreenStack } from './screen-stack';

/** Leaves the network and the main thread to the first screen. */
const PRELOAD_DELAY_MS = 1000;

export function RootLayout(): ReactNode {
  const platform = usePlatform();
  useEffect(() => {
    const timer = setTimeout(() => {
      // A screen that needs the chunk loads it again, and shows the error.
      loadDeferredComponents()
        .then(registerServiceWorker)
        .catch((error: unknown) => console.warn('Failed to preload the app', error));
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useLayoutEffect(() => {
    restoreSession(platform).catch(platform.monitoring.captureError);
  }, [platform]);
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <ScreenStack />
    </AppProviders>
  );
}
