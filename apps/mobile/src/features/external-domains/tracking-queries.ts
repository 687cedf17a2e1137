import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';

export type Tracking = ApiResponse<'get', '/v1/domains/{name}/tracking'>;
export type TrackedSelection = ApiResponse<'post', '/v1/external-domains/resolve'>;

export interface SelectionDialogProps {
  selection: BulkSelection;
  onClose: () => void;
}

export function useTrackingQuery(name: string): UseQueryResult<Tracking> {
  return useQuery({
    queryKey: ['external-domains', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/tracking', { params: { path: { name } }, signal }),
    meta: { persist: true, refetchOn: ['domains', 'sales'] },
  });
}

/** Resolves `selection` to its names at other registrars. */
export function useTrackedSelectionQuery(
  selection: BulkSelection,
): UseQueryResult<TrackedSelection> {
  return useQuery({
    queryKey: ['tracked-selection', selection],
    queryFn: ({ signal }) =>
      api.post('/v1/external-domains/resolve', { body: { selection }, signal }),
    gcTime: 0,
  });
}
