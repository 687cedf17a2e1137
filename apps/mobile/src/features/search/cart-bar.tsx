import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Cart } from '@/features/cart/cart-queries';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function CartBar({ cart }: { cart: Cart }): ReactNode {
  const nameCount = formatCount(cart.items.length, 'name');
  const yearCount = cart.items.reduce(
    (sum, { kind, years }) => sum + (kind === 'market_buy' ? 0 : years),
    0,
  );
  return (
    <Row>
      <Column fill>
        <Text weight="semibold">{formatMoney(cart.totalMinor, cart.currency)}</Text>
        <Text variant="base" color="secondary">
          {yearCount > 1 ? `${nameCount}, ${formatCount(yearCount, 'year')} in all` : nameCount}
        </Text>
      </Column>
      <Button variant="primary" label="View cart" onPress={() => router.push('/cart')} />
    </Row>
  );
}
