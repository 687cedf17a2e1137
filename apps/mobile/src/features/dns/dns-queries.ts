import { BUILT_IN_TEMPLATES, type DnsTemplate } from '@domain-manager/core/dns/built-in-templates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type DomainZone = ApiResponse<'get', '/v1/domains/{name}/zone'>;

/** Zone queries are keyed below `domains`, so any change to a domain refetches them. */
export const DOMAIN_QUERY_KEYS = [['domains']];

export const TEMPLATES_QUERY_KEY = ['dns-templates'];

export function useZoneQuery(name: string): UseQueryResult<DomainZone> {
  return useQuery({
    queryKey: ['domains', 'zone', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/zone', { params: { path: { name } }, signal }),
    meta: { persist: true },
  });
}

export function useDnsTemplates(): {
  templates: DnsTemplate[];
  query: UseQueryResult<DnsTemplate[]>;
} {
  const query = useQuery({
    queryKey: TEMPLATES_QUERY_KEY,
    queryFn: async ({ signal }): Promise<DnsTemplate[]> =>
      (await api.get('/v1/dns-templates', { params: { query: { limit: 1000 } }, signal })).items,
  });
  return { templates: [...BUILT_IN_TEMPLATES, ...(query.data ?? [])], query };
}

export function fetchZonePreview(
  origin: string,
  body: Uint8Array,
): Promise<ApiResponse<'post', '/v1/imports/preview'>> {
  return api.post('/v1/imports/preview', {
    params: { query: { kind: 'zone', origin } },
    headers: { 'Content-Type': 'application/octet-stream' },
    body,
  });
}
