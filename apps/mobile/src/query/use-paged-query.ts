import {
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface LoadedItems<Item> {
  items: Item[];
  totalCount: number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<LoadedItems<Item>>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<LoadedItems<Item> & { nextCursor: string | null }>;
  meta?: QueryMeta;
}

/** Loads a list of the API page by page. `data.items` holds every page loaded so far. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  meta,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    meta,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({
      items: pages.flatMap((page) => page.items),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
}
