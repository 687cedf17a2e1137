import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';

export type WatchedName = ApiResponse<'post', '/v1/watched-names'>;

const queryKey = ['watch-list'];

export function useWatchListQuery(): UseQueryResult<{ items: WatchedName[] }> {
  return useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get('/v1/watched-names', { signal }),
    meta: { persist: true },
  });
}

export function useWatchName(): UseMutationResult<WatchedName, Error, string> {
  return useApiMutation({
    mutationFn: (name: string) => api.post('/v1/watched-names', { body: { name } }),
    invalidates: [queryKey],
    successMessage: ({ available }) =>
      available ? 'This name is available now' : "We'll tell you when it becomes available",
  });
}

export function useUnwatchName(): UseMutationResult<unknown, Error, string> {
  return useApiMutation({
    mutationFn: (name: string) =>
      api.delete('/v1/watched-names/{name}', { params: { path: { name } } }),
    invalidates: [queryKey],
    successMessage: 'Removed from your watch list',
  });
}
