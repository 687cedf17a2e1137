import type { ReactElement, ReactNode } from 'react';
import { Skeleton } from '@/ui/skeleton';
import { VirtualList } from '@/ui/virtual-list';
import { QueryBoundary } from './query-boundary';
import type { PagedQuery } from './use-paged-query';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  emptyState?: ReactNode;
}

/** A virtualised list that loads the next page near its end. Use it in a `Screen` with `scroll={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  return (
    <QueryBoundary inset query={query}>
      {({ items }) =>
        items.length === 0 ? (
          emptyState
        ) : (
          <VirtualList
            data={items}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item }) => renderItem(item)}
            onEndReached={() => {
              if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
            }}
            ListFooterComponent={query.isFetchingNextPage ? <Skeleton inset /> : null}
          />
        )
      }
    </QueryBoundary>
  );
}
