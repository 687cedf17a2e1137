import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import type { paths } from '@/api/schema.generated';
import { useApiMutation } from '@/query/use-api-mutation';

export type Domain = ApiResponse<'get', '/v1/domains/{name}'>;

type DomainChanges = NonNullable<
  paths['/v1/domains/{name}']['patch']['requestBody']
>['content']['application/json'];

export function useDomainQuery(name: string): UseQueryResult<Domain> {
  return useQuery({
    queryKey: ['domains', 'detail', name],
    queryFn: ({ signal }) => api.get('/v1/domains/{name}', { params: { path: { name } }, signal }),
    meta: { persist: true, refetchOn: ['transfers'] },
  });
}

export function useUpdateDomain(
  name: string,
  successMessage?: string,
): UseMutationResult<Domain, Error, DomainChanges> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body: DomainChanges) =>
      api.patch('/v1/domains/{name}', { params: { path: { name } }, body }),
    successMessage:
      successMessage &&
      ((domain) => (domain.pendingOperation ? 'Sent. Waiting for the registry.' : successMessage)),
    onSuccess(domain) {
      queryClient.setQueryData(['domains', 'detail', name], domain);
      void queryClient.invalidateQueries({ queryKey: ['domains'] });
    },
  });
}
