import type { InquiryStatus } from '@domain-manager/core/inquiries/inquiry-status';
import {
  useQuery,
  useQueryClient,
  type FetchQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useIsOffline } from '@/query/connectivity';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type InquirySummary = ApiResponse<'get', '/v1/inquiries'>['items'][number];
export type InquiryThread = ApiResponse<'get', '/v1/inquiries/{id}'>;

const PREFETCHED_THREAD_COUNT = 20;

interface InquiryFilter {
  status?: InquiryStatus;
  name?: string;
}

export function fetchInquiries(
  query: InquiryFilter & { cursor?: string; limit?: number },
  signal?: AbortSignal,
): Promise<ApiResponse<'get', '/v1/inquiries'>> {
  return api.get('/v1/inquiries', { params: { query }, signal });
}

export function useInquiriesQuery(filter: InquiryFilter): PagedQuery<InquirySummary> {
  return usePagedQuery({
    queryKey: ['inquiries', 'list', filter],
    fetchPage: (cursor, signal) => fetchInquiries({ ...filter, cursor }, signal),
    meta: { persist: true },
  });
}

function getThreadQueryOptions(id: string): FetchQueryOptions<InquiryThread> {
  return {
    queryKey: ['inquiries', 'thread', id],
    queryFn: ({ signal }) => api.get('/v1/inquiries/{id}', { params: { path: { id } }, signal }),
    meta: { persist: true },
  };
}

export function useThreadQuery(id: string): UseQueryResult<InquiryThread> {
  return useQuery(getThreadQueryOptions(id));
}

/** Stores the latest threads on the device, so that they open offline without having been read. */
export function usePrefetchedThreads(inquiries: InquirySummary[] | undefined): void {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    for (const { id, updatedAt } of inquiries?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      const options = getThreadQueryOptions(id);
      const storedThread = queryClient.getQueryData<InquiryThread>(options.queryKey);
      if (storedThread?.updatedAt !== updatedAt)
        void queryClient.prefetchQuery({ ...options, staleTime: 0 });
    }
  }, [inquiries, isOffline, queryClient]);
}
