import type { TransferPair } from '@domain-manager/core/transfers/transfer-schemas';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { usePagedQuery, type PagedQuery } from '@/query/use-paged-query';

export type Transfer = ApiResponse<'get', '/v1/transfers'>['items'][number];

export type TransferFilter = Partial<Pick<Transfer, 'direction' | 'status'>>;

export function fetchTransfers(
  query: TransferFilter & { cursor?: string; limit?: number },
  signal?: AbortSignal,
): Promise<ApiResponse<'get', '/v1/transfers'>> {
  return api.get('/v1/transfers', { params: { query }, signal });
}

export function useTransfersQuery(filter: TransferFilter): PagedQuery<Transfer> {
  return usePagedQuery({
    queryKey: ['transfers', 'list', filter],
    fetchPage: (cursor, signal) => fetchTransfers({ ...filter, cursor }, signal),
    meta: { refetchOn: ['domains'] },
  });
}

export function useCreateTransfers(): UseMutationResult<
  ApiResponse<'post', '/v1/transfers'>,
  Error,
  TransferPair[]
> {
  return useApiMutation({
    mutationFn: (items: TransferPair[]) => api.post('/v1/transfers', { body: { items } }),
    invalidates: [['transfers']],
  });
}

export function useTransferRestrictionsQuery(
  name: string,
): UseQueryResult<ApiResponse<'get', '/v1/domains/{name}/transfer-restrictions'>> {
  return useQuery({
    queryKey: ['domains', 'transfer-restrictions', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/transfer-restrictions', { params: { path: { name } }, signal }),
    meta: { refetchOn: ['transfers'] },
  });
}
