import { toFilterQuery, type DomainFilter } from '@domain-manager/core/domains/domain-filter';
import type { DomainSort } from '@domain-manager/core/domains/domain-sort';
import type { InfiniteData, QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

const PAGE_SIZE = 100;

type DomainPage = ApiResponse<'get', '/v1/domains'>;

export function createDomainPagesQuery(
  filter: DomainFilter,
  sort: DomainSort,
): UseInfiniteQueryOptions<
  DomainPage,
  Error,
  InfiniteData<DomainPage>,
  QueryKey,
  string | undefined
> {
  const { autoRenew, forSale, locked } = filter;
  const query = { ...toFilterQuery(filter), autoRenew, forSale, locked, sort, limit: PAGE_SIZE };
  return {
    queryKey: ['domains', 'pages', query],
    queryFn: ({ pageParam, signal }) =>
      api.get('/v1/domains', { params: { query: { ...query, cursor: pageParam } }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A prefetched page is current until an event invalidates it.
    refetchOnMount: ({ state }) => state.isInvalidated,
    // The replica's sync delivers the changes that preceded the socket's connection.
    meta: { refetchOnConnect: false },
  };
}
