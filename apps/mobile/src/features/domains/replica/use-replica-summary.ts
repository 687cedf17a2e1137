import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { useMemo } from 'react';
import { useReplica } from './use-replica';

interface ReplicaSummary {
  domainCount: number;
  forSaleCount: number;
  hasOtherRegistrars: boolean;
}

/** Totals over the account's current names. Undefined until the replica is complete. */
export function useReplicaSummary(): ReplicaSummary | undefined {
  const { rows } = useReplica({ isSyncEnabled: false });
  return useMemo(() => {
    if (!rows) return undefined;
    const currentRows = filterDomainRows(rows, {});
    return {
      domainCount: currentRows.length,
      forSaleCount: currentRows.filter((row) => row.forSale).length,
      hasOtherRegistrars: currentRows.some((row) => row.registrar !== null),
    };
  }, [rows]);
}
