import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { gutter } from '@/ui/tokens';
import { useIsOffline } from './connectivity';

type QueryState = Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };

interface ErrorBannerProps {
  query: QueryState;
  /** Adds a margin, for a parent without padding. */
  inset?: boolean;
}

/** The banner for a failed load. Each failure is reported to monitoring. Offline, the Offline banner replaces it. */
export function ErrorBanner({ query, inset }: ErrorBannerProps): ReactNode {
  const { monitoring } = usePlatform();
  const error = useIsOffline() ? null : query.error;
  useEffect(() => {
    if (error) monitoring.captureError(error, { source: 'error-banner' });
  }, [error, monitoring]);
  if (!error) return null;
  return (
    <Column style={inset && { paddingHorizontal: gutter, paddingVertical: 8 }}>
      <Notice
        tone="danger"
        title="Couldn't load this data"
        action={
          <Button label="Retry" loading={query.isFetching} onPress={() => void query.refetch()} />
        }
      />
    </Column>
  );
}

const DEFAULT_OFFLINE_STATE = (
  <EmptyState
    icon={WifiOff}
    title="Not saved on this device"
    message="This will load when you are connected again."
  />
);

const NOT_FOUND_STATE = (
  <EmptyState
    icon={SearchX}
    title="We couldn't find this"
    message="It may have been removed, or belong to another account."
  />
);

interface QueryBoundaryProps<Data> extends ErrorBannerProps {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  /** Replaces the full-size offline state: one sentence, or what is known without the query. */
  offlineState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, not-found, failed and offline states of `query`. Cached data stays visible below the banner. */
export function QueryBoundary<Data>({
  query,
  inset,
  skeleton,
  offlineState = DEFAULT_OFFLINE_STATE,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  if (query.data === undefined && hasErrorCode(query.error, 'not_found')) return NOT_FOUND_STATE;
  function renderContent(): ReactNode {
    if (query.data !== undefined) return children(query.data);
    if (isOffline)
      return typeof offlineState === 'string' ? (
        <Text color="secondary">{offlineState}</Text>
      ) : (
        offlineState
      );
    return query.error ? null : (skeleton ?? <Skeleton inset={inset} />);
  }
  return (
    <>
      <ErrorBanner query={query} inset={inset} />
      {renderContent()}
    </>
  );
}
