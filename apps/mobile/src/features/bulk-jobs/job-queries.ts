import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useCsvExport } from '@/features/exports/use-csv-export';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type Job = ApiResponse<'get', '/v1/bulk-jobs/{id}'>;
type JobItem = ApiResponse<'get', '/v1/bulk-jobs/{id}/items'>['items'][number] & { id: string };

/** Events report progress. Polling keeps the time left current while a rate limit pauses the job. */
const POLL_INTERVAL_MS = 5000;

export function useJobsQuery(): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: ['bulk-jobs', 'list'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/bulk-jobs', { params: { query: { cursor } }, signal }),
    meta: { persist: true },
  });
}

export function useJobQuery(id: string): UseQueryResult<Job> {
  return useQuery({
    queryKey: ['bulk-jobs', id],
    queryFn: ({ signal }) => api.get('/v1/bulk-jobs/{id}', { params: { path: { id } }, signal }),
    refetchInterval: ({ state }) => state.data?.finishedAt === null && POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useJobFailuresQuery(id: string): PagedQuery<JobItem> {
  return usePagedQuery({
    queryKey: ['bulk-jobs', id, 'failures'],
    async fetchPage(cursor, signal) {
      const page = await api.get('/v1/bulk-jobs/{id}/items', {
        params: { path: { id }, query: { result: 'failed', cursor } },
        signal,
      });
      return { ...page, items: page.items.map((item) => ({ ...item, id: item.domainId })) };
    },
  });
}

/** A retry and a revert each create a job, which replaces this one on the screen. */
export function useJobCommand(
  id: string,
  command: 'cancel' | 'retry' | 'revert',
  includeInUse = false,
): UseMutationResult<Job, Error, void> {
  const params = { path: { id } };
  return useApiMutation({
    mutationFn: () =>
      command === 'retry'
        ? api.post('/v1/bulk-jobs/{id}/retry', { params, body: { includeInUse } })
        : api.post(`/v1/bulk-jobs/{id}/${command}`, { params }),
    invalidates: [['bulk-jobs']],
    onSuccess(job) {
      if (job.id !== id) router.replace(`/bulk-jobs/${job.id}`);
    },
  });
}

export function useExportFailures(id: string): UseMutationResult<void, Error, void> {
  return useCsvExport('failures.csv', (options) =>
    api.get('/v1/bulk-jobs/{id}/failures.csv', { ...options, params: { path: { id } } }),
  );
}
