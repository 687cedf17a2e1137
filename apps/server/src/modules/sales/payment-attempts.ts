import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Payment } from '../payments/payment-rows';
import { cancelPayments } from '../payments/request-payment';

/** Returns the newest payment first. Requires the system scope. */
export function listPayments(
  transaction: Transaction,
  purpose: string,
  referenceId: string,
): Promise<Payment[]> {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where('purpose', '=', purpose)
    .where('referenceId', '=', referenceId)
    .orderBy('createdAt', 'desc')
    .$castTo<Payment>()
    .execute();
}

export function hasFailed({ status }: Payment): boolean {
  return status === 'declined' || status === 'voided';
}

/** Whether the money is authorized or captured, and we have not decided to give it back. */
export function isConfirmed({ status, cancelRequested }: Payment): boolean {
  return !cancelRequested && (status === 'authorized' || status === 'succeeded');
}

/** An open payment page or a promised bank transfer is not yet a payment. */
export function isInProgress(payment: Payment): boolean {
  if (hasFailed(payment) || payment.cancelRequested) return false;
  return (
    isConfirmed(payment) ||
    payment.method === 'saved_card' ||
    (payment.method === 'card' && payment.status === 'pending')
  );
}

/** Gives back a payment whose row in this module was deleted, unless a sale had earned it. */
export async function cancelOrphanedPayment(
  context: Context,
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  const earning = await transaction
    .selectFrom('ledgerEntries')
    .select('id')
    .where('paymentId', '=', paymentId)
    .where('creditAccount', 'in', ['seller_payable', 'marketplace_fees'])
    .executeTakeFirst();
  if (!earning) await cancelPayments(context, transaction, [paymentId]);
}
