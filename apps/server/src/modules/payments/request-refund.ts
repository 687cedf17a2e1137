import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { postLedgerEntries } from './ledger';
import { lockPayment, type Payment } from './payment-rows';
import { syncRefundTask } from './tasks';

interface RefundIntent {
  /** A repeated request with the same key has no effect. */
  key: string;
  paymentId: string;
  amountMinor: number;
  /** Shown to the payer. */
  reason: string;
}

/**
 * Refunds part of a succeeded payment after the transaction commits. The amount is debited to
 * `customer_prepayments`, so the caller first reverses any revenue that it has posted for it.
 */
export async function requestRefund(
  context: Context,
  transaction: Transaction,
  intent: RefundIntent,
): Promise<void> {
  const { paymentId, amountMinor } = intent;
  if (amountMinor === 0) return;
  const { userId, currency } = await lockPayment(transaction, paymentId);
  const refund = await transaction
    .insertInto('refunds')
    .values({ ...intent, userId, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!refund) return;

  await transaction
    .updateTable('payments')
    .set((builder) => ({ refundedMinor: builder('refundedMinor', '+', amountMinor) }))
    .where('id', '=', paymentId)
    .execute();
  await postLedgerEntries(context, transaction, [
    {
      key: `refund-request:${refund.id}`,
      debitAccount: 'customer_prepayments',
      creditAccount: 'refunds_payable',
      amountMinor,
      currency,
      paymentId,
      userId,
    },
  ]);
  await syncRefundTask.enqueue(transaction, { refundId: refund.id });
}

export function refundRemainder(
  context: Context,
  transaction: Transaction,
  payment: Payment,
): Promise<void> {
  return requestRefund(context, transaction, {
    key: `cancellation:${payment.id}`,
    paymentId: payment.id,
    amountMinor: payment.amountMinor - payment.refundedMinor,
    reason: 'The purchase was cancelled.',
  });
}

/** Sends the failed refunds of a payment again, with new idempotency keys. Returns their number. */
export async function retryFailedRefunds(
  transaction: Transaction,
  paymentId: string,
): Promise<number> {
  const refunds = await transaction
    .updateTable('refunds')
    .set({ status: 'requested', refundRef: null, idempotencyKey: sql`gen_random_uuid()` })
    .where('paymentId', '=', paymentId)
    .where('status', '=', 'failed')
    .returning('id')
    .execute();
  await syncRefundTask.enqueueMany(
    transaction,
    refunds.map(({ id }) => ({ payload: { refundId: id } })),
  );
  return refunds.length;
}
