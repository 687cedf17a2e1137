import type { Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Payouts } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { GatewayRejectionError } from '../../interfaces/payment-gateway';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from './ledger';
import { syncPayoutAccount } from './payout-accounts';
import { syncPayoutTask } from './tasks';

type Payout = Selectable<Payouts> & { sourcePaymentRef: string };

/** The interval at which a waiting payout rechecks the account, in case its event was lost. */
const ACCOUNT_POLL_INTERVAL_MS = 6 * 60 * 60 * 1000;

function getPayout(context: Context, payoutId: string): Promise<Payout> {
  return context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('payouts')
      .innerJoin('payments', 'payments.id', 'payouts.paymentId')
      .selectAll('payouts')
      .select('payments.paymentRef as sourcePaymentRef')
      .where('payouts.id', '=', payoutId)
      .$narrowType<{ sourcePaymentRef: string }>()
      .executeTakeFirstOrThrow(),
  );
}

function createLedgerEntry({ id, amountMinor, currency, paymentId, userId }: Payout): LedgerEntry {
  return {
    key: `payout:${id}`,
    debitAccount: 'seller_payable',
    creditAccount: 'gateway_cash',
    amountMinor,
    currency,
    paymentId,
    userId,
  };
}

/** Has no effect if the payout's status changed after `payout` was read. */
async function recordTransition(
  context: Context,
  payout: Payout,
  changes: Partial<Selectable<Payouts>>,
  entries: LedgerEntry[],
): Promise<void> {
  await context.database.runAsSystem(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('payouts')
      .set(changes)
      .where('id', '=', payout.id)
      .where('status', '=', payout.status)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    await postLedgerEntries(context, transaction, entries);
    if (payout.userId) await publishUserEvent(transaction, payout.userId, { type: 'payouts' });
  });
}

async function sendPayout(context: Context, payout: Payout): Promise<void> {
  const { id: payoutId, amountMinor, currency, description, sourcePaymentRef } = payout;
  const account = payout.userId ? await syncPayoutAccount(context, payout.userId) : undefined;
  if (!account?.payoutsEnabled) {
    return context.database.runAsSystem((transaction) =>
      syncPayoutTask.enqueue(
        transaction,
        { payoutId },
        { key: `poll-payout:${payoutId}`, delayMs: ACCOUNT_POLL_INTERVAL_MS },
      ),
    );
  }
  const attempt = await context.database.runAsSystem((transaction) =>
    transaction
      .updateTable('payouts')
      .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
      .where('id', '=', payoutId)
      .where('status', '=', 'requested')
      .returning('reversalRequested')
      .executeTakeFirst(),
  );
  if (!attempt) return;

  const query = { idempotencyKey: payoutId, accountRef: account.accountRef };
  const existingPayout = await context.paymentGateway.findPayout(query);
  try {
    const { payoutRef } =
      existingPayout ??
      (await context.paymentGateway.createPayout({
        ...query,
        amountMinor,
        currency,
        description,
        sourcePaymentRef,
      }));
    await recordTransition(
      context,
      payout,
      { status: 'paid', payoutRef, paidAt: context.clock.now() },
      [createLedgerEntry(payout)],
    );
  } catch (error) {
    // A rejected payout that is still owed fails its task, which the queue retries.
    if (!(error instanceof GatewayRejectionError && attempt.reversalRequested)) throw error;
    await recordTransition(context, payout, { status: 'cancelled' }, []);
  }
}

/** Makes the payout's outstanding gateway calls: the payout itself, then any reversal. */
export async function syncPayout(context: Context, payoutId: string): Promise<void> {
  const intent = await getPayout(context, payoutId);
  if (intent.status === 'requested') await sendPayout(context, intent);

  const payout = await getPayout(context, payoutId);
  if (payout.status === 'paid' && payout.reversalRequested && payout.payoutRef) {
    await context.paymentGateway.reversePayout(payout.payoutRef);
    await recordTransition(context, payout, { status: 'reversed' }, [
      reverseLedgerEntry(createLedgerEntry(payout)),
    ]);
  }
}
