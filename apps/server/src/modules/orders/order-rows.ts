import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { Orders } from '../../infrastructure/database/schema.generated';
import type { LedgerEntry } from '../payments/ledger';
import type { PaymentProfile } from '../payments/read-profiles';

export const ORDER_PAYMENT_PURPOSE = 'order';

export type OrderBilling = Pick<
  PaymentProfile,
  'label' | 'billingName' | 'billingAddress' | 'cardLast4'
>;

export type Order = Omit<Selectable<Orders>, 'billing' | 'paymentId'> & {
  billing: OrderBilling;
  paymentId: string;
};

/** Selects an `OrderItem` and its kind. */
export const ORDER_ITEM_COLUMNS = [
  'id',
  'name',
  sql<string>`substr(name, strpos(name, '.') + 1)`.as('tld'),
  'kind',
  'years',
  'priceMinor',
  'surchargeMinor',
  'totalMinor',
  'data',
] as const;

/** Every change to an order's status, batches or refunds holds this lock. */
export function lockOrder(transaction: Transaction, orderId: string): Promise<Order> {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .$castTo<Order>()
    .executeTakeFirstOrThrow();
}

/** `keySuffix` distinguishes the entries of one order. */
export function createRevenueEntry(
  { id, currency, paymentId, userId }: Order,
  keySuffix: string,
  amountMinor: number,
): LedgerEntry {
  return {
    key: `order-revenue:${id}:${keySuffix}`,
    debitAccount: 'customer_prepayments',
    creditAccount: 'domain_revenue',
    amountMinor,
    currency,
    paymentId,
    userId,
  };
}

export function countOrderItems(
  transaction: Transaction,
  orderId: string,
): Promise<{ pendingCount: number; pollingCount: number; deliveredCount: number }> {
  return transaction
    .selectFrom('orderItems')
    .select([
      sql<number>`count(*) FILTER (WHERE status = 'pending')`.as('pendingCount'),
      sql<number>`count(*) FILTER (WHERE polling)`.as('pollingCount'),
      sql<number>`count(*) FILTER (WHERE status = 'delivered')`.as('deliveredCount'),
    ])
    .where('orderId', '=', orderId)
    .executeTakeFirstOrThrow();
}
