import { describeNames } from '@domain-manager/core/orders/describe-names';
import type { OrderStatus } from '@domain-manager/core/orders/order-types';
import { sumBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { defineExtensionPoint } from '../../infrastructure/extensions';
import type { DeclineCode } from '../../interfaces/payment-gateway';
import { getPayment } from '../payments/payment-rows';
import { requestRefund } from '../payments/request-refund';
import { countOrderItems, type Order } from './order-rows';

export interface FinishedOrder extends Order {
  status: Exclude<OrderStatus, 'pending'>;
  /** For `getDeclineMessage`, when `status` is `failed`. */
  declineCode: DeclineCode | null;
}

/** Called once per order, in the system-scoped transaction in which it stops being `pending`. */
export const orderListeners =
  defineExtensionPoint<
    (context: Context, transaction: Transaction, order: FinishedOrder) => Promise<void>
  >();

export async function finishOrder(
  context: Context,
  transaction: Transaction,
  order: Order,
  status: FinishedOrder['status'],
): Promise<void> {
  await transaction.updateTable('orders').set({ status }).where('id', '=', order.id).execute();
  if (order.status !== 'pending') return;
  const { declineCode } = await getPayment(transaction, order.paymentId);
  for (const listener of context.getExtensions(orderListeners)) {
    await listener(context, transaction, { ...order, status, declineCode });
  }
}

async function refundUndeliveredItems(
  context: Context,
  transaction: Transaction,
  order: Order,
): Promise<void> {
  const items = await transaction
    .updateTable('orderItems')
    .set({ refundRequested: true })
    .where('orderId', '=', order.id)
    .where('status', 'in', ['failed', 'refunded'])
    .where('refundRequested', '=', false)
    .returning(['id', 'name', 'totalMinor'])
    .execute();
  if (!items[0]) return;
  await requestRefund(context, transaction, {
    key: `order-items:${items[0].id}`,
    paymentId: order.paymentId,
    amountMinor: sumBy(items, (item) => item.totalMinor),
    reason: describeNames(items[0].name, items.length),
  });
}

/**
 * Makes one refund for the failed items after every item has had an attempt. The order stays
 * `pending` until each item has a result and the gateway has received the refund.
 * `order` must be locked and its payment must have succeeded.
 */
export async function settleOrder(
  context: Context,
  transaction: Transaction,
  order: Order,
): Promise<void> {
  const counts = await countOrderItems(transaction, order.id);
  if (counts.deliveredCount === order.itemCount)
    return finishOrder(context, transaction, order, 'paid');
  if (counts.pendingCount > counts.pollingCount) return;

  await refundUndeliveredItems(context, transaction, order);
  if (counts.pendingCount > 0) return;
  const unsentRefund = await transaction
    .selectFrom('refunds')
    .select('id')
    .where('paymentId', '=', order.paymentId)
    .where('status', '=', 'requested')
    .executeTakeFirst();
  if (unsentRefund && order.status === 'pending') return;
  await finishOrder(
    context,
    transaction,
    order,
    counts.deliveredCount > 0 ? 'partial' : 'refunded',
  );
}
