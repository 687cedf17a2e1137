import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { getPayment } from '../payments/payment-rows';
import { deleteOrderedCartItems, restoreOrderedCartItems } from './cart-rows';
import { syncOrderDispute } from './disputes/sync-order-dispute';
import { startBatches } from './fulfil-batch';
import { groupByKind } from './item-kind';
import { lockOrder, ORDER_ITEM_COLUMNS, type Order } from './order-rows';
import { finishOrder, settleOrder } from './settle-order';

/** Enough to keep the registry's connections busy without delaying other users' tasks. */
const CONCURRENT_BATCH_COUNT = 3;

async function cancelOrder(
  context: Context,
  transaction: Transaction,
  order: Order,
): Promise<void> {
  const cancelledItems = await transaction
    .updateTable('orderItems')
    .set({ status: 'cancelled' })
    .where('orderId', '=', order.id)
    .returning(ORDER_ITEM_COLUMNS)
    .execute();
  for (const [itemKind, items] of groupByKind(context, cancelledItems)) {
    await itemKind.releaseItems?.(context, transaction, {
      orderId: order.id,
      userId: order.userId,
      items,
    });
  }
  await restoreOrderedCartItems(transaction, order);
  await finishOrder(context, transaction, order, 'failed');
}

/** Advances the order according to the current status of its payment, refunds and dispute. */
export async function handleOrderPayment(
  context: Context,
  { paymentId }: { paymentId: string },
): Promise<void> {
  await context.database.runAsSystem(async (transaction) => {
    const payment = await getPayment(transaction, paymentId);
    // The payer's account was deleted, and the order with it.
    if (!payment.userId) return;
    const order = await lockOrder(transaction, payment.referenceId);
    if (payment.disputeStatus) await syncOrderDispute(context, transaction, order);
    if (order.status !== 'pending') return;

    if (payment.status === 'declined' || payment.status === 'voided') {
      await cancelOrder(context, transaction, order);
    } else if (payment.status === 'succeeded' && order.startedBatchCount === 0) {
      await deleteOrderedCartItems(transaction, order);
      await startBatches(transaction, order, CONCURRENT_BATCH_COUNT);
    } else if (payment.status === 'succeeded') {
      await settleOrder(context, transaction, order);
    }
    await publishUserEvent(transaction, order.userId, { type: 'orders' });
  });
}
