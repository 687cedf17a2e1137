import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column } from '@/ui/layout';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { AllItemsControls } from './all-items-controls';
import { CartItemRow } from './cart-item-row';
import type { Cart } from './cart-queries';

const PAGE_SIZE = 10;

/** Shows a page at a time, unavailable items first, so that payment stays close to the top. */
export function CartItemList({ cart: { items, currency } }: { cart: Cart }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [filterText, setFilterText] = useState('');
  const searchText = filterText.trim().toLowerCase();
  const matches = items
    .filter(({ name }) => name.includes(searchText) || toDisplayName(name).includes(searchText))
    .sort(
      (left, right) =>
        Number(left.unavailableReason === null) - Number(right.unavailableReason === null),
    );
  const hiddenCount = matches.length - visibleCount;

  return (
    <Column gap={8}>
      <AllItemsControls items={items} />
      {(items.length > PAGE_SIZE || filterText !== '') && (
        <SearchField
          label="Find a name in the cart"
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      {matches.length === 0 ? (
        <Text color="secondary">No name in your cart matches.</Text>
      ) : (
        <Card divided>
          {matches.slice(0, visibleCount).map((item) => (
            <CartItemRow key={item.id} item={item} currency={currency} />
          ))}
        </Card>
      )}
      {hiddenCount > 0 && (
        <Button
          label={`Show more (${formatCount(hiddenCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + 5 * PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
