import type { Money } from '@domain-manager/core/money/currency';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { createNotFoundError, ProblemError } from '../../infrastructure/http/problem';
import { matchAny } from '../../infrastructure/match-any';
import { postLedgerEntries, reverseLedgerEntry } from '../payments/ledger';
import { retryFailedRefunds } from '../payments/request-refund';
import { getItemKind } from './item-kind';
import { createRevenueEntry, lockOrder, type Order } from './order-rows';
import { settleOrder } from './settle-order';

interface ItemRefund {
  orderItemIds: string[];
  /** Shown to the user. */
  reason: string;
}

/** Returns the amount refunded. Items that are not `delivered` are ignored. */
async function refundDeliveredItems(
  context: Context,
  transaction: Transaction,
  order: Order,
  { orderItemIds, reason }: ItemRefund,
): Promise<number> {
  const items = await transaction
    .updateTable('orderItems')
    .set({ status: 'refunded', error: reason })
    .where('orderId', '=', order.id)
    .where('id', '=', matchAny(orderItemIds))
    .where('status', '=', 'delivered')
    .returning(['id', 'kind', 'totalMinor'])
    .execute();
  if (!items[0]) return 0;

  const revenueMinor = sumBy(items, (item) =>
    getItemKind(context, item.kind).postsLedgerEntries ? 0 : item.totalMinor,
  );
  await postLedgerEntries(context, transaction, [
    reverseLedgerEntry(createRevenueEntry(order, items[0].id, revenueMinor)),
  ]);
  await settleOrder(context, transaction, order);
  await publishUserEvent(transaction, order.userId, { type: 'orders' });
  return sumBy(items, (item) => item.totalMinor);
}

/** The handler of `refundOrderItemsTask`. */
export async function refundOrderItems(context: Context, refund: ItemRefund): Promise<void> {
  await context.database.runAsSystem(async (transaction) => {
    const items = await transaction
      .selectFrom('orderItems')
      .select(['id', 'orderId', 'status'])
      .where('id', '=', matchAny(refund.orderItemIds))
      .orderBy('orderId')
      .execute();
    const pendingItem = items.find((item) => item.status === 'pending');
    // The queue retries the task, by when the item has its result.
    if (pendingItem) throw new Error(`Order item ${pendingItem.id} is still pending`);

    for (const orderId of new Set(items.map((item) => item.orderId))) {
      await refundDeliveredItems(
        context,
        transaction,
        await lockOrder(transaction, orderId),
        refund,
      );
    }
  });
}

interface OperatorRefund {
  orderNumber: number;
  /** In punycode. Defaults to every delivered item. */
  names?: string[];
  reason: string;
}

/** For an operator: refunds delivered items, which the user keeps, and retries failed refunds. */
export function refundOrder(
  context: Context,
  { orderNumber, names, reason }: OperatorRefund,
): Promise<Money & { retriedRefundCount: number }> {
  return context.database.runAsSystem(async (transaction) => {
    const match = await transaction
      .selectFrom('orders')
      .select('id')
      .where('number', '=', orderNumber)
      .executeTakeFirst();
    if (!match) throw createNotFoundError('order');
    const order = await lockOrder(transaction, match.id);
    if (order.disputeStatus && order.disputeStatus !== 'won') {
      const detail = `The payment for order ${orderNumber} is disputed or was taken back by the bank.`;
      throw new ProblemError(409, 'not_refundable', detail);
    }
    const deliveredItems = await transaction
      .selectFrom('orderItems')
      .select(['id', 'name', 'kind'])
      .where('orderId', '=', order.id)
      .where('status', '=', 'delivered')
      .execute();

    const itemsByName = new Map(deliveredItems.map((item) => [item.name, item]));
    const orderItemIds = (names ?? [...itemsByName.keys()]).map((name) => {
      const item = itemsByName.get(name);
      if (item && !getItemKind(context, item.kind).postsLedgerEntries) return item.id;
      const detail = item
        ? `${name} is a marketplace purchase: refund its sale instead.`
        : `Order ${orderNumber} has no delivered item ${name}.`;
      throw new ProblemError(409, 'not_refundable', detail);
    });
    const retriedRefundCount = await retryFailedRefunds(transaction, order.paymentId);
    const amountMinor = await refundDeliveredItems(context, transaction, order, {
      orderItemIds,
      reason,
    });
    return { amountMinor, currency: order.currency, retriedRefundCount };
  });
}
