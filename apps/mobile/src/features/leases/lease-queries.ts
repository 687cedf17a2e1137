import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type Lease = ApiResponse<'get', '/v1/leases/{id}'>;

export function useLeasesQuery(): PagedQuery<Lease> {
  return usePagedQuery({
    queryKey: ['sales', 'leases'],
    fetchPage: (cursor, signal) => api.get('/v1/leases', { params: { query: { cursor } }, signal }),
    meta: { persist: true },
  });
}

export function useLeaseQuery(id: string): UseQueryResult<Lease> {
  return useQuery({
    queryKey: ['sales', 'lease', id],
    queryFn: ({ signal }) => api.get('/v1/leases/{id}', { params: { path: { id } }, signal }),
    meta: { persist: true },
  });
}

export function useRunningLease(name: string): Lease | undefined {
  return useQuery({
    queryKey: ['sales', 'leases-by-name', name],
    queryFn: ({ signal }) => api.get('/v1/leases', { params: { query: { name } }, signal }),
    meta: { persist: true },
  }).data?.items.find(({ status }) => status === 'leasing');
}
