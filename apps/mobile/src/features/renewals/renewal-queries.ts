import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import { REGISTERED_DOMAIN_STATUSES } from '@domain-manager/core/domains/domain-status';
import { useQuery } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type Renewal = ApiResponse<'get', '/v1/domains/{name}/renewal'>;

export function isRegisteredHere({ registrar, status }: DomainRow): boolean {
  return registrar === null && REGISTERED_DOMAIN_STATUSES.some((value) => value === status);
}

export function useRenewal(name: string): Renewal | undefined {
  return useQuery({
    queryKey: ['domains', 'renewal', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/renewal', { params: { path: { name } }, signal }),
    meta: { refetchOn: ['orders', 'payment-profiles'] },
  }).data;
}
