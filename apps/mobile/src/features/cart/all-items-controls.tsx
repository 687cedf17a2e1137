import { formatYears } from '@domain-manager/core/orders/order-types';
import { formatCount } from '@domain-manager/core/text/format-count';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { useAddToCart, type CartItem } from './cart-queries';

/** With fewer items, the controls on each row are as quick. */
const MIN_ITEM_COUNT = 4;

/** Applies the controls of a cart row to every item that has them. */
export function AllItemsControls({ items }: { items: CartItem[] }): ReactNode {
  const addToCart = useAddToCart();
  const unavailableItems = items.filter((item) => item.unavailableReason !== null);
  const termItems = items.filter(
    (item) => item.unavailableReason === null && item.maxYears > item.minYears,
  );
  if (items.length < MIN_ITEM_COUNT || (termItems.length < 2 && unavailableItems.length < 2))
    return null;

  function setYears(years: number): void {
    addToCart.mutate(
      termItems.map(({ name, kind, minYears, maxYears }) => ({
        name,
        kind,
        years: Math.min(Math.max(years, minYears), maxYears),
      })),
    );
  }

  const longestTerm = Math.max(0, ...new Set(termItems.map((item) => item.maxYears)));
  const buttonProps = { requiresNetwork: true, loading: addToCart.isPending };
  return (
    <Row wrap>
      {termItems.length > 1 && (
        <Menu
          label="Years for all names"
          items={Array.from({ length: longestTerm }, (_, index) => ({
            label: formatYears(index + 1),
            onPress: () => setYears(index + 1),
          }))}
          renderTrigger={(openMenu) => (
            <Button
              {...buttonProps}
              icon={ChevronDown}
              label="Set years for all"
              onPress={openMenu}
            />
          )}
        />
      )}
      {unavailableItems.length > 1 && (
        <Button
          {...buttonProps}
          label={`Check ${formatCount(unavailableItems.length, 'name')} again`}
          onPress={() =>
            addToCart.mutate(
              unavailableItems.map(({ name, kind, years }) => ({ name, kind, years })),
            )
          }
        />
      )}
    </Row>
  );
}
