import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { connectEventChannel } from '@/api/event-channel';
import { useSession } from '@/api/session';
import { useReplica } from '@/features/domains/replica/use-replica';
import { ReauthenticationSheet } from '@/features/proof/reauthentication-sheet';
import { usePushNotifications } from '@/features/notifications/use-push-notifications';
import { AccountQueryProvider } from '@/query/account-query-provider';
import { useIsOffline } from '@/query/connectivity';
import { Column, Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { DeepLinkRedirect } from './deep-link-redirect';
import { ScreenStack } from './screen-stack';
import { Sidebar } from './sidebar';

export function SignedInLayout(): ReactNode {
  const status = useSession((session) => session.status);
  const userId = useSession((session) => session.user?.id);
  const wasRefused = useSession((session) => session.wasRefused);
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (userId && !wasSignedIn) setWasSignedIn(true);

  if (status === 'restoring') return null;
  if (!userId)
    return wasSignedIn && !wasRefused ? <Redirect href="/sign-in" /> : <DeepLinkRedirect />;
  return (
    <AccountQueryProvider key={userId} userId={userId}>
      <AccountFrame />
    </AccountQueryProvider>
  );
}

function AccountFrame(): ReactNode {
  const { isDesktop } = useTheme();
  const isOffline = useIsOffline();
  useEffect(() => connectEventChannel(), []);
  usePushNotifications();
  return (
    <>
      {isOffline && <StoredReplicaLoader />}
      <Row fill gap={0} align="stretch">
        {isDesktop && <Sidebar />}
        <Column fill role="main">
          <ScreenStack />
        </Column>
      </Row>
      <ReauthenticationSheet />
    </>
  );
}

/** Gives the Offline banner its sync time on a screen that does not read the replica. */
function StoredReplicaLoader(): ReactNode {
  useReplica({ isSyncEnabled: false });
  return null;
}
