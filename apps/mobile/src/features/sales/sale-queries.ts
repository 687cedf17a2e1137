import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type Sale = ApiResponse<'get', '/v1/sales'>['items'][number];
export type SaleDetail = ApiResponse<'get', '/v1/sales/{id}'>;
export type Payout = SaleDetail['payouts'][number];
export type SellerBalance = ApiResponse<'get', '/v1/balance'>;

const meta = { persist: true, refetchOn: ['payouts'] };

export function useSalesQuery(): PagedQuery<Sale> {
  return usePagedQuery({
    queryKey: ['sales', 'list'],
    fetchPage: (cursor, signal) => api.get('/v1/sales', { params: { query: { cursor } }, signal }),
    meta,
  });
}

export function usePayoutsQuery(): PagedQuery<Payout> {
  return usePagedQuery({
    queryKey: ['sales', 'payouts'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/payouts', { params: { query: { cursor } }, signal }),
    meta,
  });
}

export function useSaleQuery(id: string): UseQueryResult<SaleDetail> {
  return useQuery({
    queryKey: ['sales', 'detail', id],
    queryFn: ({ signal }) => api.get('/v1/sales/{id}', { params: { path: { id } }, signal }),
    meta,
  });
}

export function useBalanceQuery(): UseQueryResult<SellerBalance> {
  return useQuery({
    queryKey: ['sales', 'balance'],
    queryFn: ({ signal }) => api.get('/v1/balance', { signal }),
    meta,
  });
}
