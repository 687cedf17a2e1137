import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ThemeProvider } from '@/ui/theme';

/** Replaces the root layout after a render error. Reloading also recovers from a chunk that failed to load. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { monitoring } = usePlatform();
  useEffect(() => monitoring.captureError(error, { source: 'render' }), [error, monitoring]);
  return (
    <ThemeProvider>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Your domains are not affected."
      >
        <Button variant="primary" label="Reload" onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </ThemeProvider>
  );
}
