import type { MarketFilter } from '@domain-manager/core/sales/market-filter-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type MarketItem = ApiResponse<'get', '/v1/market'>['items'][number];
export type MarketListing = ApiResponse<'get', '/v1/market/{name}'>;

export function useMarketQuery(filter: MarketFilter): PagedQuery<MarketItem> {
  return usePagedQuery({
    queryKey: ['market', 'list', filter],
    fetchPage: (cursor, signal) =>
      api.get('/v1/market', { params: { query: { ...filter, cursor } }, signal }),
    meta: { refetchOn: ['sales'] },
  });
}

export function useMarketListingQuery(name: string): UseQueryResult<MarketListing> {
  return useQuery({
    queryKey: ['market', 'detail', name],
    queryFn: ({ signal }) => api.get('/v1/market/{name}', { params: { path: { name } }, signal }),
    meta: { refetchOn: ['sales'] },
  });
}
