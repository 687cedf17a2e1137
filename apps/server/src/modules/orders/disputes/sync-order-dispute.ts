import { formatMoney } from '@domain-manager/core/money/format-money';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import { selectListedDomains } from '../../domains/read-domains';
import { syncFreezes } from '../../domains/sync-freezes';
import { createNotifications } from '../../notifications/create-notifications';
import { getPayment, LOST_MINOR } from '../../payments/payment-rows';
import { cancelPayments } from '../../payments/request-payment';
import { lockOrder, type Order } from '../order-rows';
import { getAmountOwed, getDeliveredTotal, settleRepayments } from './repayments';

/** Applies the order's `disputeStatus` to those of its names that the payer still holds. */
export async function syncOrderFreezes(
  context: Context,
  transaction: Transaction,
  { id, userId }: Order,
): Promise<void> {
  const domains = await selectListedDomains(transaction, userId)
    .select('id')
    .where(sql<boolean>`name = ANY(ARRAY(SELECT name FROM order_items WHERE order_id = ${id}))`)
    .execute();
  await syncFreezes(
    context,
    transaction,
    domains.map((domain) => domain.id),
  );
}

async function notifyPayer(
  context: Context,
  transaction: Transaction,
  order: Order,
): Promise<void> {
  const { id, userId, number, currency, disputeStatus } = order;
  // The sales module reports a dispute over a marketplace purchase.
  if (!disputeStatus || (await getDeliveredTotal(transaction, id)) === 0) return;
  const amountOwed = formatMoney(await getAmountOwed(transaction, order), currency);
  const messages = {
    open: {
      title: `The payment for order ${number} is disputed`,
      body: "Its names keep working, but you can't unlock, sell or move them until your bank decides.",
    },
    won: {
      title: `The dispute over order ${number} is closed`,
      body: 'The payment stands, so its names are no longer frozen.',
    },
    lost: {
      title: `Your bank took back the payment for order ${number}`,
      body: `Its names keep working, but you can't unlock, sell or move them until you pay ${amountOwed}.`,
    },
    repaid: {
      title: `Order ${number} is paid again`,
      body: 'Its names are no longer frozen.',
    },
  };
  await createNotifications(context, transaction, [
    { ...messages[disputeStatus], userId, category: 'payments', link: `/orders/${id}` },
  ]);
}

/**
 * Returns what lost disputes took, less the refunds that they replaced and the part that marketplace
 * sales absorbed, and whether that leaves the order paid for.
 */
async function getDisputeLoss(
  transaction: Transaction,
  { id, paymentId }: Order,
): Promise<{ chargedBackMinor: number; isCovered: boolean }> {
  const { lostMinor, replacedMinor, absorbedMinor, hasOtherItems } = await transaction
    .selectFrom('payments')
    .select([
      LOST_MINOR.as('lostMinor'),
      sql<number>`(SELECT coalesce(sum(amount_minor), 0)::bigint FROM refunds
        WHERE payment_id = payments.id AND charged_back)`.as('replacedMinor'),
      sql<number>`(SELECT coalesce(sum(charged_back_minor), 0)::bigint FROM sale_payments
        WHERE payment_id = payments.id)`.as('absorbedMinor'),
      sql<boolean>`EXISTS (SELECT FROM order_items WHERE order_id = ${id}
        AND kind <> 'market_buy' AND status IN ('pending', 'delivered'))`.as('hasOtherItems'),
    ])
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const chargedBackMinor = Math.max(0, lostMinor - replacedMinor - absorbedMinor);
  // An order of only marketplace purchases stays `lost`. Any other would be frozen with nothing to pay.
  const isCovered = hasOtherItems ? chargedBackMinor === 0 : lostMinor <= replacedMinor;
  return { chargedBackMinor, isCovered };
}

/** Brings a locked order and its names in line with its payment's dispute and any repayment. */
export async function syncOrderDispute(
  context: Context,
  transaction: Transaction,
  previous: Order,
): Promise<void> {
  const payment = await getPayment(transaction, previous.paymentId);
  const { chargedBackMinor, isCovered } = await getDisputeLoss(transaction, previous);
  const paymentStatus =
    payment.disputeStatus === 'lost' && isCovered ? 'won' : payment.disputeStatus;
  const isRepaid = await settleRepayments(context, transaction, previous, paymentStatus === 'lost');
  const disputeStatus = isRepaid ? 'repaid' : paymentStatus;
  const hasNewStatus = disputeStatus !== previous.disputeStatus;
  if (!hasNewStatus && chargedBackMinor === previous.chargedBackMinor) return;

  const order = await transaction
    .updateTable('orders')
    .set({ disputeStatus, chargedBackMinor })
    .where('id', '=', previous.id)
    .returningAll()
    .$castTo<Order>()
    .executeTakeFirstOrThrow();
  await syncOrderFreezes(context, transaction, order);
  if (hasNewStatus) await notifyPayer(context, transaction, order);
  await publishUserEvent(transaction, order.userId, { type: 'orders' });
}

/** Runs whenever a repayment or its dispute changes status. */
export function handleRepayment(
  context: Context,
  { paymentId }: { paymentId: string },
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const { referenceId, status } = await getPayment(transaction, paymentId);
    const order = await transaction
      .selectFrom('orders')
      .select('id')
      .where('id', '=', referenceId)
      .executeTakeFirst();
    if (order) await syncOrderDispute(context, transaction, await lockOrder(transaction, order.id));
    // The order was deleted with the payer's account.
    else if (status === 'authorized') await cancelPayments(context, transaction, [paymentId]);
  });
}
