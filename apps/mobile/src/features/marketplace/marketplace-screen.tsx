import { formatAskingPrice, SALE_METHOD_LABELS } from '@domain-manager/core/listings/listing';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import type { MarketFilter } from '@domain-manager/core/sales/market-filter-schema';
import { formatCount } from '@domain-manager/core/text/format-count';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { CartButton } from '@/features/cart/cart-button';
import { AmountRow } from '@/features/sales/amount-row';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Toolbar } from '@/ui/toolbar';
import { useDebouncedValue } from '@/ui/use-debounced-value';
import { MarketFilterBar } from './market-filter-bar';
import { useMarketQuery, type MarketItem } from './market-queries';

function describeMethod({
  method,
  priceMinor,
  minOfferMinor,
  leaseMonthCount,
  currency,
}: MarketItem): string {
  if (method === 'lease_to_own' && priceMinor !== null) {
    return `Lease for ${formatAskingPrice(calculateFirstInstallment(priceMinor, leaseMonthCount), currency)}/month`;
  }
  if (method === 'make_offer' && minOfferMinor !== null)
    return `Offers from ${formatAskingPrice(minOfferMinor, currency)}`;
  return SALE_METHOD_LABELS[method];
}

export function MarketplaceScreen(): ReactNode {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<MarketFilter>({});
  const nameContains = useDebouncedValue(text.trim(), 200) || undefined;
  const query = useMarketQuery({ ...filter, nameContains });

  function clearFilters(): void {
    setText('');
    setFilter({});
  }

  return (
    <Screen
      title="Marketplace"
      subtitle={query.data && formatCount(query.data.totalCount, 'name')}
      backHref="/search"
      scroll={false}
      actions={<CartButton />}
      toolbar={
        <Toolbar
          header={
            <SearchField
              label="Search names for sale"
              placeholder="Search names for sale"
              maxLength={253}
              value={text}
              onChangeText={setText}
            />
          }
        >
          <MarketFilterBar filter={filter} onChange={setFilter} />
        </Toolbar>
      }
    >
      <PagedList
        query={query}
        renderItem={(item) => (
          <AmountRow
            name={item.name}
            subtitle={describeMethod(item)}
            amount={
              item.priceMinor === null
                ? 'By offer'
                : formatAskingPrice(item.priceMinor, item.currency)
            }
            href={`/marketplace/${item.name}`}
          />
        )}
        emptyState={
          nameContains || Object.values(filter).some(Boolean) ? (
            <EmptyState
              icon={Store}
              title="No names match"
              message="Try a shorter word or fewer filters."
            >
              <Button label="Clear filters" onPress={clearFilters} />
            </EmptyState>
          ) : (
            <EmptyState
              icon={Store}
              title="Nothing for sale yet"
              message="Names that their owners list for sale appear here."
            />
          )
        }
      />
    </Screen>
  );
}
