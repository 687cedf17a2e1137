import { formatMoney } from '@domain-manager/core/money/format-money';
import {
  CART_ITEM_KINDS,
  formatYears,
  ITEM_KIND_LABELS,
} from '@domain-manager/core/orders/order-types';
import type { ReactNode } from 'react';
import { KeyValueRow } from '@/ui/key-value-row';
import { Column, Divider } from '@/ui/layout';
import type { Cart, CartItem } from './cart-queries';

function sumItems(items: CartItem[], getValue: (item: CartItem) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function calculateSubtotals(items: CartItem[]): { label: string; amountMinor: number }[] {
  const subtotals = CART_ITEM_KINDS.map((kind) => {
    const group = items.filter((item) => item.kind === kind);
    const term = `, ${formatYears(sumItems(group, (item) => item.years))}${group.length > 1 ? ' in all' : ''}`;
    return {
      label: ITEM_KIND_LABELS[kind] + (kind === 'market_buy' ? '' : term),
      amountMinor: sumItems(group, (item) => item.totalMinor - item.surchargeMinor),
    };
  });
  return [
    ...subtotals,
    {
      label: 'Premium surcharge, paid once',
      amountMinor: sumItems(items, (item) => (item.kind === 'restore' ? 0 : item.surchargeMinor)),
    },
    {
      label: 'Restore fee, paid once',
      amountMinor: sumItems(items, (item) => (item.kind === 'restore' ? item.surchargeMinor : 0)),
    },
  ].filter(({ amountMinor }) => amountMinor > 0);
}

export function CartSummary({ cart: { items, totalMinor, currency } }: { cart: Cart }): ReactNode {
  return (
    <Column gap={8}>
      <Column gap={0}>
        {calculateSubtotals(items.filter((item) => item.unavailableReason === null)).map(
          ({ label, amountMinor }) => (
            <KeyValueRow key={label} label={label} value={formatMoney(amountMinor, currency)} />
          ),
        )}
      </Column>
      <Divider />
      <KeyValueRow
        emphasized
        label={`Total in ${currency}`}
        value={formatMoney(totalMinor, currency)}
      />
    </Column>
  );
}
