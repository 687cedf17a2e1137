import type { CartItemKind } from '@domain-manager/core/orders/order-types';
import type { ItemPrice } from '@domain-manager/core/pricing/calculate-total';
import type { YearRange } from '@domain-manager/core/pricing/get-year-range';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { defineExtensionPoint } from '../../infrastructure/extensions';

export interface RequestedItem {
  /** Normalized, with a supported extension. */
  name: string;
  tld: string;
  /** Undefined asks for the shortest term. */
  years?: number;
}

/** Prices are in `DEFAULT_CURRENCY`. The cart rejects a quote whose `years` is outside its range. */
export interface PriceQuote<Data = unknown> extends ItemPrice, YearRange {
  ok: true;
  years: number;
  renewPriceMinor: number;
  premium: boolean;
  /** JSON that is stored with the item, such as the expected expiry. Never a secret. */
  data: Data;
}

/** `message` is shown to the user, beside the name. */
export type ItemQuote<Data = unknown> =
  PriceQuote<Data> | { ok: false; code: string; message: string };

export interface OrderItem<Data = unknown> extends ItemPrice {
  id: string;
  name: string;
  tld: string;
  years: number;
  totalMinor: number;
  data: Data;
}

/** Items of one kind in one order. */
export interface ItemBatch<Data = unknown> {
  orderId: string;
  userId: string;
  items: OrderItem<Data>[];
}

export interface PaidItemBatch<Data = unknown> extends ItemBatch<Data> {
  paymentId: string;
  source: 'cart' | 'auto_renew';
  orderedAt: Date;
  /** An earlier attempt may have acted, so query the provider before repeating a call. */
  isRetry: boolean;
  /** The priority for registry calls. */
  priority: 'interactive' | 'background';
}

export type ItemOutcome =
  | { status: 'delivered' }
  /**
   * The provider definitely did not act. The item is refunded, and the user reads `message`.
   * With `newTotalMinor`, the order offers to put it into the cart again at that price.
   */
  | { status: 'failed'; message: string; newTotalMinor?: number }
  /** The outcome is unknown or the provider is unavailable. The item is retried with backoff. */
  | { status: 'pending' };

/**
 * Stores the results of the provider calls, and returns one outcome per item, in order. It runs in
 * the system-scoped transaction that stores those outcomes, so each item is delivered exactly once.
 */
export type RecordResults = (transaction: Transaction) => Promise<ItemOutcome[]>;

/** How one kind of cart item is priced and delivered. */
export interface ItemKind<Data = unknown> {
  kind: CartItemKind;
  /** Whether an order needs the user's default registrant contact. */
  requiresContact: boolean;
  /** True if delivery posts its own ledger entries; otherwise the price becomes `domain_revenue`. */
  postsLedgerEntries?: boolean;

  /** Returns one quote per item, in order. Runs outside a transaction, on add and on checkout. */
  quoteItems(context: Context, userId: string, items: RequestedItem[]): Promise<ItemQuote<Data>[]>;
  /** Runs in the transaction that creates the order. Returns the items that it could not reserve. */
  reserveItems?(
    context: Context,
    transaction: Transaction,
    batch: ItemBatch<Data>,
  ): Promise<OrderItem<Data>[]>;
  /** Undoes `reserveItems` for items that failed or whose payment was declined. */
  releaseItems?(context: Context, transaction: Transaction, batch: ItemBatch<Data>): Promise<void>;
  /** Makes the provider calls for at most 100 items, outside a transaction. */
  fulfilItems(context: Context, batch: PaidItemBatch<Data>): Promise<RecordResults>;
}

export const itemKinds = defineExtensionPoint<ItemKind>();

export function getItemKind(context: Context, kind: CartItemKind): ItemKind {
  const itemKind = context.getExtensions(itemKinds).find((entry) => entry.kind === kind);
  if (!itemKind) throw new Error(`No module provides the item kind "${kind}"`);
  return itemKind;
}

export function groupByKind<Item extends { kind: CartItemKind }>(
  context: Context,
  items: readonly Item[],
): [ItemKind, Item[]][] {
  return [...new Set(items.map((item) => item.kind))].map((kind) => [
    getItemKind(context, kind),
    items.filter((item) => item.kind === kind),
  ]);
}
