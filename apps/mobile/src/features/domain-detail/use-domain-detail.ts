import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@/api/api-error';
import { useDomainQuery, type Domain } from '@/features/domains/domain-queries';
import { useReplica } from '@/features/domains/replica/use-replica';

/** `domain` is undefined while only the replica's row is known: during loading, and offline. */
export interface DomainViewProps {
  row: DomainRow;
  domain: Domain | undefined;
}

export interface DomainDetail {
  row: DomainRow | undefined;
  query: UseQueryResult<Domain>;
  isMissing: boolean;
}

export function useDomainDetail(name: string): DomainDetail {
  const query = useDomainQuery(name);
  const { rows } = useReplica({ isSyncEnabled: !query.isPending });
  const isMissing = query.error instanceof ApiError && [400, 404].includes(query.error.status);
  const replicaRow = rows?.find((row) => row.name === name || row.unicodeName === name);
  // A stored response can be older than the replica, which every sync updates.
  const isReplicaNewer = replicaRow && (!query.data || replicaRow.updatedAt > query.data.updatedAt);
  return {
    row: isMissing ? undefined : isReplicaNewer ? replicaRow : query.data,
    query,
    isMissing,
  };
}
