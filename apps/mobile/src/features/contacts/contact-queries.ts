import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type ContactProfile = ApiResponse<'get', '/v1/contacts'>['items'][number];

/** The default contact is first. */
export function useContactsQuery(): UseQueryResult<ContactProfile[]> {
  return useQuery({
    queryKey: ['contacts'],
    queryFn: async ({ signal }) => (await api.get('/v1/contacts', { signal })).items,
  });
}
