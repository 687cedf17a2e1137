import { formatCount } from '../text/format-count';

export const CART_ITEM_KINDS = ['register', 'renew', 'restore', 'transfer', 'market_buy'] as const;
export type CartItemKind = (typeof CART_ITEM_KINDS)[number];

export const MAX_CART_ITEM_COUNT = 10_000;

/** `failed` means that nothing was charged; `refunded`, that everything charged was returned. */
export const ORDER_STATUSES = ['pending', 'paid', 'partial', 'failed', 'refunded'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/**
 * `failed`: paid for but not delivered, and therefore refunded. `refunded`: refunded after its
 * delivery. `cancelled`: the order's payment failed.
 */
export const ORDER_ITEM_STATUSES = [
  'pending',
  'delivered',
  'failed',
  'refunded',
  'cancelled',
] as const;
export type OrderItemStatus = (typeof ORDER_ITEM_STATUSES)[number];

export const ITEM_KIND_LABELS: Record<CartItemKind, string> = {
  register: 'Registration',
  renew: 'Renewal',
  restore: 'Restore',
  transfer: 'Transfer',
  market_buy: 'Marketplace purchase',
};

export function formatYears(years: number): string {
  return formatCount(years, 'year');
}

/** For example, "Registration, 2 years". A marketplace purchase has no term. */
export function describeItem({ kind, years }: { kind: CartItemKind; years: number }): string {
  return kind === 'market_buy'
    ? ITEM_KIND_LABELS[kind]
    : `${ITEM_KIND_LABELS[kind]}, ${formatYears(years)}`;
}
