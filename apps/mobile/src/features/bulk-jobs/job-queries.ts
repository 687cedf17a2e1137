import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type Job = ApiResponse<'get', '/v1/bulk-jobs/{id}'>;
type JobItem = ApiResponse<'get', '/v1/bulk-jobs/{id}/items'>['items'][number] & { id: string };

/** Events report progress. Polling keeps the time left current while a rate limit pauses the job. */
const POLL_INTERVAL_MS = 5000;

export function useJobs(): PagedQuery<Job> {
  return usePagedQuery({
    queryKey: ['bulk-jobs', 'list'],
    fetchPage: (cursor, signal) =>
      api.get('/v1/bulk-jobs', { params: { query: { cursor } }, signal }),
    meta: { persist: true },
  });
}

export function useJob(id: string): UseQueryResult<Job> {
  return useQuery({
    queryKey: ['bulk-jobs', id],
    queryFn: ({ signal }) => api.get('/v1/bulk-jobs/{id}', { params: { path: { id } }, signal }),
    refetchInterval: ({ state }) => state.data?.finishedAt === null && POLL_INTERVAL_MS,
    meta: { persist: true },
  });
}

export function useJobFailures(id: string): PagedQuery<JobItem> {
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
  const { files } = usePlatform();
  return useApiMutation({
    async mutationFn() {
      const bytes = await api.get('/v1/bulk-jobs/{id}/failures.csv', {
        params: { path: { id } },
        parseAs: 'arrayBuffer',
      });
      await files.saveFile({
        name: 'failures.csv',
        mimeType: 'text/csv',
        content: new Uint8Array(bytes),
      });
    },
  });
}
