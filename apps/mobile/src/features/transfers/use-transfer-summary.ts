import { useQuery } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export function useTransferSummary(): ApiResponse<'get', '/v1/transfers/summary'> | undefined {
  return useQuery({
    queryKey: ['transfers', 'summary'],
    queryFn: ({ signal }) => api.get('/v1/transfers/summary', { signal }),
  }).data;
}

/** Counts the transfers and pushes that wait for the user. */
export function useTransferActionCount(): number {
  const summary = useTransferSummary();
  return summary
    ? summary.unpaidNames.length + summary.outgoingCount + summary.receivedPushCount
    : 0;
}
