import { keepPreviousData, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';

export type Insights = ApiResponse<'get', '/v1/insights'>;
export type Figure = Insights['total'];
export type YearReport = Insights['years'][number];
export type CashFlow = YearReport['quarters'][number];

export function useInsights(portfolioId: string | undefined): UseQueryResult<Insights> {
  return useQuery({
    queryKey: ['insights', portfolioId],
    queryFn: ({ signal }) => api.get('/v1/insights', { params: { query: { portfolioId } }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: true, refetchOn: ['domains', 'orders', 'sales'] },
  });
}

export function useExportInsights(portfolioId: string | undefined): UseMutationResult<void, Error, void> {
  const { files } = usePlatform();
  return useApiMutation({
    async mutationFn() {
      const content = await api.get('/v1/exports/insights.csv', {
        params: { query: { portfolioId } },
        parseAs: 'arrayBuffer',
      });
      await files.saveFile({ name: 'insights.csv', mimeType: 'text/csv', content: new Uint8Array(content) });
    },
  });
}
