import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type SavedFilter = ApiResponse<'get', '/v1/saved-filters'>['items'][number];

export function useSavedFiltersQuery(): UseQueryResult<SavedFilter[]> {
  return useQuery({
    queryKey: ['saved-filters'],
    queryFn: async ({ signal }) => (await api.get('/v1/saved-filters', { signal })).items,
    meta: { persist: true },
  });
}
