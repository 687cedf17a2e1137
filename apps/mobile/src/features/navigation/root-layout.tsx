import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { restoreSession } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import { registerServiceWorker } from '@/platform/register-service-worker';
import { AppProviders } from './app-providers';
import { ScreenStack } from './screen-stack';

export function RootLayout(): ReactNode {
  const platform = usePlatform();
  useEffect(() => registerServiceWorker(), []);
  useEffect(() => {
    restoreSession(platform).catch(platform.monitoring.captureError);
  }, [platform]);
  return (
    <AppProviders>
      <StatusBar style="auto" />
      <ScreenStack />
    </AppProviders>
  );
}
