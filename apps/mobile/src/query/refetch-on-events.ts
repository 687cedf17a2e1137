import type { Query, QueryClient } from '@tanstack/react-query';
import { subscribeToEvents } from '@/api/event-channel';

const MIN_REFETCH_INTERVAL_MS = 200;

function isAffectedByEvent(query: Query, eventType: string): boolean {
  // The first requests race the socket. Repeating a failed one would only hide its error banner.
  if (eventType === 'connected')
    return query.state.status !== 'error' && query.meta?.refetchOnConnect !== false;
  return (
    eventType === 'reconnected' ||
    query.queryKey[0] === eventType ||
    Boolean(query.meta?.refetchOn?.includes(eventType))
  );
}

/**
 * Invalidates the queries that each server event affects. Events of one type that arrive during a
 * refetch are coalesced into one more. Returns the unsubscribe function.
 */
export function refetchOnEvents(queryClient: QueryClient): () => void {
  const runningTypes = new Set<string>();
  const pendingTypes = new Set<string>();

  async function refetchQueries(eventType: string): Promise<void> {
    const filters = { predicate: (query: Query) => isAffectedByEvent(query, eventType) };
    runningTypes.add(eventType);
    while (pendingTypes.delete(eventType)) {
      // A request in flight may predate the event, so it is awaited and then repeated.
      if (queryClient.isFetching(filters) > 0)
        await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    runningTypes.delete(eventType);
  }

  return subscribeToEvents(({ type }) => {
    pendingTypes.add(type);
    if (!runningTypes.has(type)) void refetchQueries(type);
  });
}
