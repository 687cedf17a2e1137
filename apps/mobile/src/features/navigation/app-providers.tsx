import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useSession } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import { ToastHost } from '@/platform/toast-host';
import { eraseOtherAccounts } from '@/query/account-storage';
import { watchConnectivity } from '@/query/connectivity';
import { createQueryClient } from '@/query/create-query-client';
import { LowPriority } from '@/ui/low-priority';
import { ThemeProvider } from '@/ui/theme';

/** What every screen needs, signed in or not. Signed-in screens get their account's own query client. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { network, storage, files, monitoring } = usePlatform();
  const [queryClient] = useState(createQueryClient);
  const isRestoring = useSession((session) => session.status === 'restoring');
  const userId = useSession((session) => session.user?.id);

  useEffect(() => watchConnectivity(network), [network]);

  useEffect(() => {
    if (isRestoring) return;
    eraseOtherAccounts(storage, userId).catch(monitoring.captureError);
    if (userId) return () => queryClient.clear();
    files.deleteExports().catch(monitoring.captureError);
  }, [isRestoring, userId, storage, files, monitoring, queryClient]);

  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      <LowPriority>
        <ToastHost />
      </LowPriority>
    </ThemeProvider>
  );
}
