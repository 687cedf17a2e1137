import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { getPayment } from './payment-rows';
import { syncPayoutTask } from './tasks';

interface PayoutIntent {
  /** A repeated request with the same key has no effect. */
  key: string;
  /** The seller. */
  userId: string;
  /** The buyer's payment, which also determines the currency. */
  paymentId: string;
  amountMinor: number;
  description: string;
}

/** Pays the seller once their payout account is enabled. Requires the system scope. */
export async function requestPayout(
  context: Context,
  transaction: Transaction,
  intent: PayoutIntent,
): Promise<void> {
  if (intent.amountMinor === 0) return;
  const { currency } = await getPayment(transaction, intent.paymentId);
  const payout = await transaction
    .insertInto('payouts')
    .values({ ...intent, currency, createdAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('key').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (payout) await syncPayoutTask.enqueue(transaction, { payoutId: payout.id });
}

/** Whether the seller may still hold a payout from `paymentId` that is to be reversed. */
export async function hasPendingReversal(
  transaction: Transaction,
  { userId, paymentId }: Pick<PayoutIntent, 'userId' | 'paymentId'>,
): Promise<boolean> {
  const payout = await transaction
    .selectFrom('payouts')
    .select('id')
    .where((builder) => builder.and({ userId, paymentId, reversalRequested: true }))
    .where('status', 'in', ['requested', 'paid'])
    .executeTakeFirst();
  return payout !== undefined;
}

/** Cancels the payout with `key` if it was never sent, and otherwise reverses it. */
export async function requestPayoutReversal(transaction: Transaction, key: string): Promise<void> {
  const payout = await transaction
    .updateTable('payouts')
    .set({
      reversalRequested: true,
      status: sql`CASE attempt_count WHEN 0 THEN 'cancelled' ELSE status END`,
    })
    .where('key', '=', key)
    .returning('id')
    .executeTakeFirst();
  if (payout) await syncPayoutTask.enqueue(transaction, { payoutId: payout.id });
}
