import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { SavedCard } from '../../interfaces/payment-gateway';
import { lockPayment, type PaymentRequest } from './payment-rows';
import { refundRemainder } from './request-refund';
import { syncPaymentTask } from './tasks';

interface SavedCardChargeRequest extends PaymentRequest {
  userId: string | null;
  card: SavedCard;
  /** Where the payer returns after authenticating with the bank. Null for an off-session charge. */
  returnUrl: string | null;
}

/** Charges a saved card after the transaction commits. Returns the payment's id. */
export async function requestCharge(
  context: Context,
  transaction: Transaction,
  request: SavedCardChargeRequest,
): Promise<string> {
  const { id } = await transaction
    .insertInto('payments')
    .values({
      ...request,
      card: JSON.stringify(request.card),
      method: 'saved_card',
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await syncPaymentTask.enqueue(transaction, { paymentId: id });
  return id;
}

/** Captures an authorized payment after the transaction commits, unless it is also cancelled. */
export async function requestCapture(transaction: Transaction, paymentId: string): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ captureRequested: true })
    .where('id', '=', paymentId)
    .returning('id')
    .executeTakeFirstOrThrow();
  await syncPaymentTask.enqueue(transaction, { paymentId });
}

/**
 * Ensures that the payers end up paying nothing: each checkout is expired, voided or refunded,
 * according to the status that it has or later reaches. Throws for a payment outside the scope.
 */
export async function cancelPayments(
  context: Context,
  transaction: Transaction,
  paymentIds: readonly string[],
): Promise<void> {
  for (const paymentId of paymentIds.toSorted()) {
    const payment = await lockPayment(transaction, paymentId);
    if (payment.cancelRequested) continue;
    await transaction
      .updateTable('payments')
      .set({ cancelRequested: true })
      .where('id', '=', paymentId)
      .execute();
    if (payment.status === 'succeeded') await refundRemainder(context, transaction, payment);
    else await syncPaymentTask.enqueue(transaction, { paymentId });
  }
}
