import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { GatewayDispute } from '../../interfaces/payment-gateway';
import { offsetFailedRefunds, resumeRefunds } from './disputed-refunds';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from './ledger';
import { lockPayment, notifyPaymentListeners } from './payment-rows';
import { syncPayment } from './sync-payment';

const NEXT_STATUSES: Record<GatewayDispute['status'], GatewayDispute['status'][]> = {
  open: ['won', 'lost'],
  // An appeal can overturn a loss.
  lost: ['won'],
  won: [],
};

export async function syncDispute(context: Context, disputeRef: string): Promise<void> {
  const { paymentRef, status, amountMinor, currency } =
    await context.paymentGateway.getDispute(disputeRef);
  const disputedPayment = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('payments')
      .select('id')
      .where('paymentRef', '=', paymentRef)
      .executeTakeFirst(),
  );
  // The task is retried, which covers a dispute that arrives before its payment is recorded.
  if (!disputedPayment)
    throw new Error(`Dispute ${disputeRef} is for unknown payment ${paymentRef}`);
  const { id: paymentId, userId } = await syncPayment(context, disputedPayment.id);

  await context.database.runAsSystem(async (transaction) => {
    const payment = await lockPayment(transaction, paymentId);
    const previous = await transaction
      .selectFrom('disputes')
      .select(['status', 'amountMinor'])
      .where('disputeRef', '=', disputeRef)
      .executeTakeFirst();
    if (previous && !NEXT_STATUSES[previous.status].includes(status)) return;

    await transaction
      .insertInto('disputes')
      .values({ disputeRef, paymentId, amountMinor, status })
      .onConflict((conflict) => conflict.column('disputeRef').doUpdateSet({ amountMinor, status }))
      .execute();
    // Of several disputes over one payment, an open one outranks a lost one, and that a won one.
    const { disputeStatus } = await transaction
      .updateTable('payments')
      .set({
        disputeStatus: sql`(SELECT status FROM disputes WHERE payment_id = ${paymentId}
          ORDER BY status = 'open' DESC, status = 'lost' DESC LIMIT 1)`,
      })
      .where('id', '=', paymentId)
      .returning('disputeStatus')
      .executeTakeFirstOrThrow();
    const entry: LedgerEntry = {
      key: `dispute:${disputeRef}`,
      debitAccount: 'dispute_losses',
      creditAccount: 'gateway_cash',
      amountMinor,
      currency,
      paymentId,
      userId,
    };
    if (status === 'lost') await postLedgerEntries(context, transaction, [entry]);
    if (previous?.status === 'lost')
      await postLedgerEntries(context, transaction, [
        reverseLedgerEntry({ ...entry, amountMinor: previous.amountMinor }),
      ]);
    if (status === 'lost') await offsetFailedRefunds(context, transaction, payment);
    if (disputeStatus === 'won') await resumeRefunds(context, transaction, payment);
    await notifyPaymentListeners(context, transaction, payment);
  });
}
