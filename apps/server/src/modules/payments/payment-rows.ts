import type { Money } from '@domain-manager/core/money/currency';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Payments } from '../../infrastructure/database/schema.generated';
import type { SavedCard } from '../../interfaces/payment-gateway';
import { paymentListeners } from './tasks';

export type Payment = Omit<Selectable<Payments>, 'card'> & { card: SavedCard | null };

/** The `purpose` of a payment that replaces an order's charged-back one. They share `referenceId`. */
export const REPAYMENT_PURPOSE = 'order_repayment';

export interface PaymentRequest extends Money {
  /** Selects the `paymentListeners` that are notified. */
  purpose: string;
  /** The id of the caller's row, such as an order. */
  referenceId: string;
  /** Shown to the payer. */
  description: string;
}

/** Whether the payer's bank is deciding on a dispute, or has taken the money back. */
export function isDisputed({ disputeStatus }: Pick<Payment, 'disputeStatus'>): boolean {
  return disputeStatus === 'open' || disputeStatus === 'lost';
}

/** The sum of the lost disputes of a row of `payments`. It can differ from the payment's amount. */
export const LOST_MINOR = sql<number>`(
  SELECT coalesce(sum(amount_minor), 0)::bigint FROM disputes
  WHERE payment_id = payments.id AND status = 'lost')`;

export async function getLostAmount(transaction: Transaction, paymentId: string): Promise<number> {
  const { lostMinor } = await transaction
    .selectFrom('payments')
    .select(LOST_MINOR.as('lostMinor'))
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow();
  return lostMinor;
}

export function getPayment(transaction: Transaction, paymentId: string): Promise<Payment> {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .$castTo<Payment>()
    .executeTakeFirstOrThrow();
}

export function lockPayment(transaction: Transaction, paymentId: string): Promise<Payment> {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .forNoKeyUpdate()
    .$castTo<Payment>()
    .executeTakeFirstOrThrow();
}

export async function notifyPaymentListeners(
  context: Context,
  transaction: Transaction,
  payment: Payment,
): Promise<void> {
  for (const { purpose, task } of context.getExtensions(paymentListeners)) {
    if (purpose === payment.purpose) await task.enqueue(transaction, { paymentId: payment.id });
  }
}
