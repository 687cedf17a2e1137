import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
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

/** Opens the gateway's page for identity and bank details. A new account needs `countryCode`. */
export function usePayoutOnboarding(
  onSuccess?: () => void,
): UseMutationResult<void, Error, { countryCode?: string }> {
  const { browser } = usePlatform();
  return useApiMutation({
    async mutationFn(account: { countryCode?: string }) {
      const returnUrl = browser.createReturnUrl('/sales');
      const { url } = await api.post('/v1/payout-account/onboarding', {
        body: { ...account, returnUrl },
      });
      await browser.openHostedPage(url, returnUrl);
    },
    invalidates: [['sales']],
    onSuccess,
  });
}
