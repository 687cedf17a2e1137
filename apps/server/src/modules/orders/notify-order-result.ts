import { formatMoney } from '@domain-manager/core/money/format-money';
import { describeNames } from '@domain-manager/core/orders/describe-names';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotifications } from '../notifications/create-notifications';
import { getDeclineMessage } from '../payments/decline-messages';
import { getPayment } from '../payments/payment-rows';
import type { FinishedOrder } from './settle-order';

/** Reports a cart order. The renewals module reports automatic renewals. */
export async function notifyOrderResult(
  context: Context,
  transaction: Transaction,
  order: FinishedOrder,
): Promise<void> {
  if (order.source !== 'cart') return;
  const { refundedMinor } = await getPayment(transaction, order.paymentId);
  const subject = `Your order for ${describeNames(order.firstItemName, order.itemCount)}`;
  const charge = `We charged ${formatMoney(order.totalMinor, order.currency)} to your card ending ${order.billing.cardLast4}`;
  const refund = formatMoney(refundedMinor, order.currency);
  const messages = {
    paid: { title: `${subject} is complete`, body: `${charge}. Open the order for its receipt.` },
    partial: {
      title: `${subject} is partly complete`,
      body: `${charge} and are refunding ${refund} for what we couldn't deliver.`,
    },
    refunded: {
      title: `${subject} couldn't be completed`,
      body: `${charge} and are refunding all of it.`,
    },
    failed: {
      title: `${subject} wasn't paid`,
      body: `${getDeclineMessage(order.declineCode)} Nothing was charged, and your cart is unchanged.`,
    },
  };
  await createNotifications(context, transaction, [
    {
      ...messages[order.status],
      userId: order.userId,
      category: 'orders',
      link: `/orders/${order.id}`,
    },
  ]);
}
