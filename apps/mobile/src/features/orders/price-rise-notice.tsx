import { formatMoney } from '@domain-manager/core/money/format-money';
import { describeNames } from '@domain-manager/core/orders/describe-names';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddToCart } from '@/features/cart/cart-queries';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import type { Order } from './order-queries';

/** Offers the names whose price rose after their quote again, for a new confirmation in the cart. */
export function PriceRiseNotice({ order }: { order: Order }): ReactNode {
  const { repricedItems: items, currency } = order;
  const addToCart = useAddToCart();
  if (!items[0]) return null;
  const totalMinor = items.reduce((sum, item) => sum + item.newTotalMinor, 0);
  return (
    <Notice
      tone="accent"
      title={`The registry raised the price of ${describeNames(items[0].name, items.length)}`}
      message={`We never charge more than you confirmed. The new price is ${formatMoney(totalMinor, currency)}${items.length > 1 ? ' in total' : ''}.`}
    >
      <Row>
        <Button
          variant="primary"
          label="Put back in the cart"
          requiresNetwork
          loading={addToCart.isPending}
          onPress={() => addToCart.mutate(items, { onSuccess: () => router.push('/cart') })}
        />
      </Row>
    </Notice>
  );
}
