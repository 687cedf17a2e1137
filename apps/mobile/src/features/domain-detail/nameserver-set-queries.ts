import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export function useNameserverSetsQuery(): UseQueryResult<
  ApiResponse<'get', '/v1/nameserver-sets'>
> {
  return useQuery({
    queryKey: ['nameserver-sets'],
    queryFn: ({ signal }) => api.get('/v1/nameserver-sets', { signal }),
    meta: { persist: true },
  });
}
