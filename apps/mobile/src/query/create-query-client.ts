import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the result on the device for offline use. Never set it for a secret. */
      persist?: boolean;
      /** Server event types that refetch the query, besides the first element of its key. */
      refetchOn?: readonly string[];
      /** Set to false to omit the refetch that follows the socket's first connection. */
      refetchOnConnect?: boolean;
    };
  }
}

/** Below 2^31 ms, the longest delay of a timer. */
const PERSISTED_GC_TIME_MS = 14 * 24 * 60 * 60 * 1000;

class AppQueryClient extends QueryClient {
  /** A persisted query outlives its screen, because garbage collection also removes the stored copy. */
  override defaultQueryOptions: QueryClient['defaultQueryOptions'] = (options) =>
    super.defaultQueryOptions(
      options.meta?.persist ? { gcTime: PERSISTED_GC_TIME_MS, ...options } : options,
    );
}

export function createQueryClient(): QueryClient {
  return new AppQueryClient({
    defaultOptions: {
      // The error banner offers Retry, and a reconnection refetches.
      queries: { retry: false },
      // A write fails at once while offline, instead of being queued. Its variables may be secret.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
