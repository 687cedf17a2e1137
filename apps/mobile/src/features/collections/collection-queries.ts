import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Folder from 'lucide-react-native/icons/folder';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

/** A collection is a group or a portfolio. The kind is its path in the API. */
export const COLLECTION_KINDS = ['portfolios', 'groups'] as const;

export type CollectionKind = (typeof COLLECTION_KINDS)[number];
export type Collection = ApiResponse<'get', '/v1/groups'>['items'][number];

export const COLLECTION_TYPES = {
  portfolios: {
    field: 'portfolioId',
    noun: 'portfolio',
    label: 'Portfolio',
    title: 'Portfolios',
    icon: Briefcase,
  },
  groups: { field: 'groupId', noun: 'group', label: 'Group', title: 'Groups', icon: Folder },
} as const;

export function useCollectionsQuery(kind: CollectionKind): UseQueryResult<Collection[]> {
  return useQuery({
    queryKey: ['domains', kind],
    queryFn: async ({ signal }) =>
      (await api.get(`/v1/${kind}`, { params: { query: { limit: 1000 } }, signal })).items,
    staleTime: 30_000,
    meta: { persist: true },
  });
}

/** The names of all groups and portfolios, by id. */
export function useCollectionNames(): ReadonlyMap<string | null, string> {
  const groups = useCollectionsQuery('groups').data;
  const portfolios = useCollectionsQuery('portfolios').data;
  return new Map([...(groups ?? []), ...(portfolios ?? [])].map(({ id, name }) => [id, name]));
}
