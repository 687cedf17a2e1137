import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type OrderSummary = ApiResponse<'get', '/v1/orders'>['items'][number];
export type Order = ApiResponse<'get', '/v1/orders/{id}'>;

const PENDING_POLL_INTERVAL_MS = 2000;
/** Half the lifetime of `receiptUrl`. */
const RECEIPT_REFRESH_INTERVAL_MS = 30 * 60 * 1000;

export function useOrdersQuery(): PagedQuery<OrderSummary> {
  return usePagedQuery({
    queryKey: ['orders', 'list'],
    fetchPage: (cursor, signal) => api.get('/v1/orders', { params: { query: { cursor } }, signal }),
    meta: { persist: true },
  });
}

/** Not persisted, because `receiptUrl` contains a token. */
export function useOrderQuery(id: string, itemLimit: number): UseQueryResult<Order> {
  return useQuery({
    queryKey: ['orders', 'detail', id, itemLimit],
    queryFn: ({ signal }) =>
      api.get('/v1/orders/{id}', { params: { path: { id }, query: { itemLimit } }, signal }),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : RECEIPT_REFRESH_INTERVAL_MS,
  });
}
