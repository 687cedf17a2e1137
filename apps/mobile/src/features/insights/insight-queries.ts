import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type Insights = ApiResponse<'get', '/v1/insights'>;
export type Figure = Insights['total'];
export type YearReport = Insights['years'][number];
export type CashFlow = YearReport['quarters'][number];

export function useInsightsQuery(portfolioId: string | undefined): UseQueryResult<Insights> {
  return useQuery({
    queryKey: ['insights', portfolioId],
    queryFn: ({ signal }) =>
      api.get('/v1/insights', { params: { query: { portfolioId } }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: true, refetchOn: ['domains', 'orders', 'sales'] },
  });
}
