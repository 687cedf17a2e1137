import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type Tld = ApiResponse<'get', '/v1/tlds'>['items'][number];

const STALE_TIME_MS = 60 * 60 * 1000;

export function useTldsQuery(): UseQueryResult<Tld[]> {
  return useQuery({
    queryKey: ['tlds'],
    queryFn: async ({ signal }) =>
      (await api.get('/v1/tlds', { params: { query: { limit: 1000 } }, signal })).items,
    staleTime: STALE_TIME_MS,
  });
}
