import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export const SECURITY_KEY = ['security'];

export type SecurityOverview = ApiResponse<'get', '/v1/security'>;

export function useSecurityQuery(): UseQueryResult<SecurityOverview> {
  return useQuery({
    queryKey: [...SECURITY_KEY, 'overview'],
    queryFn: ({ signal }) => api.get('/v1/security', { signal }),
  });
}
