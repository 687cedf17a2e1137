import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from '../../payments/ledger';
import { isDisputed, REPAYMENT_PURPOSE, type Payment } from '../../payments/payment-rows';
import { cancelPayments, requestCapture } from '../../payments/request-payment';
import { isConfirmed, listPayments } from '../../sales/payment-attempts';
import type { Order } from '../order-rows';

/** Returns the price of the order's delivered items, other than marketplace purchases. */
export async function getDeliveredTotal(
  transaction: Transaction,
  orderId: string,
): Promise<number> {
  const { totalMinor } = await transaction
    .selectFrom('orderItems')
    .select(sql<number>`coalesce(sum(total_minor), 0)::bigint`.as('totalMinor'))
    .where((builder) => builder.and({ orderId, status: 'delivered' }))
    .where('kind', '<>', 'market_buy')
    .executeTakeFirstOrThrow();
  return totalMinor;
}

/** Returns the payment that unfreezes the names of an order whose dispute we lost. */
export async function getAmountOwed(transaction: Transaction, order: Order): Promise<number> {
  if (order.disputeStatus !== 'lost') return 0;
  return Math.min(order.chargedBackMinor, await getDeliveredTotal(transaction, order.id));
}

function createRecoveryEntry(
  { userId }: Order,
  { id, amountMinor, currency }: Payment,
): LedgerEntry {
  return {
    key: `order-repayment:${id}`,
    debitAccount: 'customer_prepayments',
    creditAccount: 'dispute_losses',
    amountMinor,
    currency,
    paymentId: id,
    userId,
  };
}

/**
 * Keeps one repayment while `isOwed`, and voids or refunds every other. Returns whether one is kept.
 * `order` must be locked.
 */
export async function settleRepayments(
  context: Context,
  transaction: Transaction,
  order: Order,
  isOwed: boolean,
): Promise<boolean> {
  const payments = (await listPayments(transaction, REPAYMENT_PURPOSE, order.id)).filter(
    (payment) => isConfirmed(payment) && !isDisputed(payment),
  );
  const capturedPayments = payments.filter(({ status }) => status === 'succeeded');
  const acceptedPayment = isOwed
    ? (capturedPayments.at(-1) ??
      payments.find((payment) => payment.captureRequested) ??
      payments[0])
    : undefined;
  await postLedgerEntries(
    context,
    transaction,
    capturedPayments.flatMap((payment) => {
      const entry = createRecoveryEntry(order, payment);
      return payment === acceptedPayment ? [entry] : [entry, reverseLedgerEntry(entry)];
    }),
  );
  await cancelPayments(
    context,
    transaction,
    payments.filter((payment) => payment !== acceptedPayment).map(({ id }) => id),
  );
  if (acceptedPayment?.status === 'authorized')
    await requestCapture(transaction, acceptedPayment.id);
  return acceptedPayment?.status === 'succeeded';
}
