import { formatCount } from '@domain-manager/core/text/format-count';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useAddToCart, useCartQuery } from '@/features/cart/cart-queries';
import { ErrorBanner, QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Skeleton } from '@/ui/skeleton';
import { VirtualList } from '@/ui/virtual-list';
import { ResultHeader, ResultRow } from './result-row';
import { useSearchQuery } from './search-queries';
import { resetSearchFilters, useSearchStore } from './search-store';
import { selectRows } from './select-rows';

function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      title="No names match"
      message="Try another word, more extensions or a higher price."
    >
      <Button label="Clear filters" onPress={resetSearchFilters} />
    </EmptyState>
  );
}

function AddAllButton({ names }: { names: string[] }): ReactNode {
  const addToCart = useAddToCart();
  if (names.length < 2) return null;
  return (
    <Column padding={16} align="center">
      <Button
        label={`Add all ${formatCount(names.length)} available names`}
        requiresNetwork
        loading={addToCart.isPending}
        onPress={() => addToCart.mutate(names.map((name) => ({ name, kind: 'register' })))}
      />
    </Column>
  );
}

export function SearchResults({ names }: { names: string[] }): ReactNode {
  const filter = useSearchStore();
  const query = useSearchQuery(names);
  const cartItemIds = new Map(useCartQuery().data?.items.map((item) => [item.name, item.id]));
  const { data, isFetching } = query;

  // Every name has its row from the start, so rows do not move while results arrive.
  const allRows = names
    .map((name) => ({ name, result: data?.resultsByName.get(name) }))
    .filter((row) => row.result || !data?.isComplete);
  const rows = selectRows(allRows, filter);
  const addableNames = rows
    .filter(({ name, result }) => result?.available && !cartItemIds.has(name))
    .map(({ name }) => name);
  const checkedCount = data?.resultsByName.size ?? 0;

  // The search is offline, or failed before its first result.
  if (!data && !isFetching)
    return (
      <QueryBoundary
        query={query}
        inset
        offlineState={
          <EmptyState
            icon={WifiOff}
            title="Search needs a connection"
            message="The results will load when you are connected again."
          />
        }
      >
        {() => null}
      </QueryBoundary>
    );
  return (
    <>
      <ErrorBanner query={query} inset />
      <ResultHeader
        title={
          isFetching
            ? `Checked ${formatCount(checkedCount)} of ${formatCount(names.length)}`
            : formatCount(rows.length, 'name')
        }
      />
      <VirtualList
        key={JSON.stringify([names[0], filter])}
        data={rows}
        keyExtractor={(row) => row.name}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ResultRow
            {...item}
            cartItemId={cartItemIds.get(item.name)}
            isSearching={isFetching}
            onRetry={() => void query.refetch({ cancelRefetch: false })}
          />
        )}
        ListEmptyComponent={isFetching ? <Skeleton inset /> : <NoMatches />}
        ListFooterComponent={isFetching ? null : <AddAllButton names={addableNames} />}
      />
    </>
  );
}
