import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ThemeProvider, useTheme } from '@/ui/theme';

/** Replaces the root layout after a render error. Reloading also recovers from a chunk that failed to load. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { monitoring } = usePlatform();
  useEffect(() => monitoring.captureError(error, { source: 'render' }), [error, monitoring]);
  return (
    <ThemeProvider>
      <CrashMessage />
    </ThemeProvider>
  );
}

/** Sets its own background, because a phone's root view is white in dark mode too. */
function CrashMessage(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.surface }}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Your domains are not affected."
      >
        <Button variant="primary" label="Reload" onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Column>
  );
}
