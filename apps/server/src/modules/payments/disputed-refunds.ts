import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from './ledger';
import { REPAYMENT_PURPOSE, type Payment } from './payment-rows';
import { retryFailedRefunds } from './request-refund';

// The gateway refuses to refund a payment whose dispute is open or lost. `payment` must be locked.

function createOffsetEntries(
  { id: paymentId, currency, userId }: Payment,
  refunds: { id: string; amountMinor: number }[],
): LedgerEntry[] {
  return refunds.map(({ id, amountMinor }) => ({
    key: `refund-offset:${id}`,
    debitAccount: 'refunds_payable',
    creditAccount: 'dispute_losses',
    amountMinor,
    currency,
    paymentId,
    userId,
  }));
}

/**
 * Settles the payment's failed refunds if they are covered by the part of its lost disputes that no
 * sale, earlier refund or repayment has absorbed. Returns whether any was settled.
 */
export async function offsetFailedRefunds(
  context: Context,
  transaction: Transaction,
  payment: Payment,
): Promise<boolean> {
  const paymentIds = sql`
    SELECT ${payment.id}::uuid UNION ALL SELECT id FROM payments
    WHERE reference_id = ${payment.referenceId} AND purpose = ${REPAYMENT_PURPOSE} AND purpose <> ${payment.purpose}`;
  const refunds = await transaction
    .updateTable('refunds')
    .set({ status: 'succeeded', chargedBack: true })
    .where((builder) => builder.and({ paymentId: payment.id, status: 'failed' }))
    .where(
      sql<boolean>`
        (SELECT sum(amount_minor) FROM refunds WHERE payment_id = ${payment.id} AND status = 'failed')
        <= (SELECT sum(CASE debit_account WHEN 'dispute_losses' THEN amount_minor ELSE -amount_minor END)
          FROM ledger_entries WHERE payment_id IN (${paymentIds}) AND 'dispute_losses' IN (debit_account, credit_account)
          HAVING EXISTS (SELECT FROM disputes WHERE payment_id = ${payment.id} AND status = 'lost'))`,
    )
    .returning(['id', 'amountMinor'])
    .execute();
  await postLedgerEntries(context, transaction, createOffsetEntries(payment, refunds));
  return refunds.length > 0;
}

/** After a won dispute, sends the failed refunds again, and those that its earlier loss had settled. */
export async function resumeRefunds(
  context: Context,
  transaction: Transaction,
  payment: Payment,
): Promise<void> {
  const refunds = await transaction
    .updateTable('refunds')
    .set({ status: 'failed', chargedBack: false })
    .where((builder) => builder.and({ paymentId: payment.id, chargedBack: true }))
    .returning(['id', 'amountMinor'])
    .execute();
  await postLedgerEntries(
    context,
    transaction,
    createOffsetEntries(payment, refunds).map(reverseLedgerEntry),
  );
  await retryFailedRefunds(transaction, payment.id);
}
