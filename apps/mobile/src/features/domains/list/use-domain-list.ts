import type { DomainFilter } from '@domain-manager/core/domains/domain-filter';
import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import {
  parseDomainSort,
  sortDomainRows,
  type DomainSort,
} from '@domain-manager/core/domains/domain-sort';
import { filterDomainRows } from '@domain-manager/core/domains/filter-domain-rows';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCollectionsQuery } from '@/features/collections/collection-queries';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { useReplica } from '../replica/use-replica';
import { createDomainPagesQuery } from './domain-pages-query';

const FETCH_DEBOUNCE_MS = 100;
const CONFIRMATION_DEBOUNCE_MS = 400;

export interface DomainMatches {
  /** Every match once the replica is complete; before that, the pages loaded so far. */
  rows: readonly DomainRow[];
  matchCount: number;
}

export interface DomainList {
  data: DomainMatches | undefined;
  replicaRows: readonly DomainRow[] | undefined;
  isRestoring: boolean;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => void;
}

function useSortedRows(
  rows: readonly DomainRow[] | undefined,
  sort: DomainSort,
): DomainRow[] | undefined {
  const { field } = parseDomainSort(sort);
  const groups = useCollectionsQuery('groups').data;
  const portfolios = useCollectionsQuery('portfolios').data;
  const collections =
    field === 'groupId' ? groups : field === 'portfolioId' ? portfolios : undefined;
  return useMemo(
    () =>
      rows &&
      sortDomainRows(
        rows,
        sort,
        collections?.map(({ id }) => id),
      ),
    [rows, sort, collections],
  );
}

/**
 * Returns the matching rows from the replica, or from the API until the replica is complete.
 * The API's first page and count confirm the replica's result, and a difference triggers a sync.
 */
export function useDomainList(filter: DomainFilter, sort: DomainSort): DomainList {
  const { rows: replicaRows, isRestoring } = useReplica({ isSyncEnabled: false });
  const hasReplica = replicaRows !== undefined;
  const requestedFilter = useDebouncedValue(
    filter,
    hasReplica ? CONFIRMATION_DEBOUNCE_MS : FETCH_DEBOUNCE_MS,
  );
  const pagesQuery = useInfiniteQuery({
    ...createDomainPagesQuery(requestedFilter, sort),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const pages = pagesQuery.data?.pages;
  const firstPage = pages?.[0];
  // The first download waits until the first page, which is all that the user needs, is painted.
  const isFirstPagePainted = useDebouncedValue(!pagesQuery.isPending, FETCH_DEBOUNCE_MS);
  const { syncQuery } = useReplica({
    isSyncEnabled: hasReplica || isFirstPagePainted,
  });

  const sortedRows = useSortedRows(replicaRows, sort);
  const localRows = useMemo(
    () => sortedRows && filterDomainRows(sortedRows, filter),
    [sortedRows, filter],
  );
  const pagedRows = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const rows = localRows ?? pagedRows;
  const matchCount = localRows?.length ?? firstPage?.totalCount ?? 0;
  const data = useMemo(() => rows && { rows, matchCount }, [rows, matchCount]);

  const confirmReplica = useEffectEvent(() => {
    if (!localRows || !firstPage || pagesQuery.isPlaceholderData || requestedFilter !== filter)
      return;
    const isConfirmed =
      firstPage.totalCount === localRows.length &&
      firstPage.items.every(
        ({ name, updatedAt }, index) =>
          name === localRows[index]?.name && updatedAt === localRows[index].updatedAt,
      );
    if (!isConfirmed) void syncQuery.refetch({ cancelRefetch: false });
  });
  // A prefetched page arrives before the replica.
  useEffect(() => confirmReplica(), [pagesQuery.dataUpdatedAt, hasReplica]);

  const error = pagesQuery.error ?? syncQuery.error;
  return {
    data,
    replicaRows,
    isRestoring,
    error,
    isFetching: error !== null && (pagesQuery.isFetching || syncQuery.isFetching),
    refetch: () => Promise.all([pagesQuery.refetch(), syncQuery.refetch()]),
    loadNextPage() {
      if (!hasReplica && pagesQuery.hasNextPage)
        void pagesQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}
