import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { readJsonLines } from './read-json-lines';

export type SearchResult = ApiResponse<'get', '/v1/search'>['items'][number];

interface SearchProgress {
  resultsByName: ReadonlyMap<string, SearchResult>;
  isComplete: boolean;
}

const STALE_TIME_MS = 2 * 60 * 1000;

/** `data` grows as results arrive. During a refetch, earlier results stay until they are replaced. */
export function useSearchQuery(names: string[]): UseQueryResult<SearchProgress> {
  return useQuery<SearchProgress>({
    queryKey: ['search', names],
    async queryFn({ client, queryKey, signal }) {
      const stream = await api.post('/v1/search/stream', {
        body: { names },
        parseAs: 'stream',
        signal,
      });
      const resultsByName = new Map(client.getQueryData<SearchProgress>(queryKey)?.resultsByName);
      await readJsonLines<SearchResult>(stream, (results) => {
        for (const result of results) resultsByName.set(result.name, result);
        client.setQueryData(queryKey, { resultsByName: new Map(resultsByName), isComplete: false });
      });
      return { resultsByName, isComplete: true };
    },
    enabled: names.length > 0,
    // Each search uses a provider's quota, so a hidden tab refetches only when it is shown again.
    subscribed: useIsFocused(),
    refetchOnWindowFocus: false,
    staleTime: (query) => (query.state.data?.isComplete ? STALE_TIME_MS : 0),
    // Each fetch uses a provider's quota.
    meta: { refetchOn: ['orders'], refetchOnConnect: false },
  });
}
