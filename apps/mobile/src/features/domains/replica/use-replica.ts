import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useAccountStorage } from '@/query/account-query-provider';
import { useConnectivity } from '@/query/connectivity';
import { advanceReplica, loadReplica, saveReplica, type Replica } from './replica-storage';

/** Server events keep the replica current. Mounting or focusing a screen syncs it only after this long. */
const STALE_TIME_MS = 30_000;

interface ReplicaState {
  /** Every row of the account, past ones included, unordered. Undefined until the first sync. */
  rows: readonly DomainRow[] | undefined;
  isRestoring: boolean;
  syncQuery: UseQueryResult<Replica>;
}

/** The device's copy of the domain list: restored from storage, then updated by deltas. */
export function useReplica({ isSyncEnabled = true } = {}): ReplicaState {
  const storage = useAccountStorage();
  const { monitoring } = usePlatform();

  const storedQuery = useQuery({
    queryKey: ['stored-replica'],
    queryFn: () => loadReplica(storage),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  const syncQuery = useQuery({
    queryKey: ['domains', 'replica'],
    async queryFn({ client, queryKey }) {
      const previous = client.getQueryData<Replica>(queryKey) ?? storedQuery.data ?? null;
      const update = await api.get('/v1/domain-replica', {
        params: { query: { cursor: previous?.cursor } },
      });
      const { replica, snapshot } = advanceReplica(previous, update, Date.now());
      saveReplica(storage, replica, snapshot).catch(monitoring.captureError);
      return replica;
    },
    enabled: isSyncEnabled && !storedQuery.isPending,
    structuralSharing: false,
    staleTime: STALE_TIME_MS,
    refetchOnReconnect: 'always',
    gcTime: Infinity,
  });

  const replica = syncQuery.data ?? storedQuery.data;
  const syncedAt = replica?.syncedAt;
  useEffect(() => {
    if (syncedAt !== undefined) useConnectivity.setState({ syncedAt });
  }, [syncedAt]);

  return { rows: replica?.rows, isRestoring: storedQuery.isPending, syncQuery };
}
