import { formatMoney } from '@domain-manager/core/money/format-money';
import type { Selectable } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Refunds } from '../../infrastructure/database/schema.generated';
import { publishUserEvent } from '../../infrastructure/events';
import { GatewayRejectionError } from '../../interfaces/payment-gateway';
import { createNotifications } from '../notifications/create-notifications';
import { offsetFailedRefunds } from './disputed-refunds';
import { postLedgerEntries, reverseLedgerEntry, type LedgerEntry } from './ledger';
import { lockPayment, notifyPaymentListeners, type Payment } from './payment-rows';
import { getPollDelayMs } from './poll-delay';
import { syncRefundTask } from './tasks';

type Refund = Selectable<Refunds> & Pick<Payment, 'currency'> & { paymentRef: string };
type RefundState = Pick<Refund, 'status' | 'refundRef'>;

const NEXT_STATUSES: Record<Refund['status'], Refund['status'][]> = {
  requested: ['pending', 'succeeded', 'failed'],
  pending: ['succeeded', 'failed'],
  // The card's issuer can return a refund days after the gateway reported success.
  succeeded: ['failed'],
  failed: [],
};

function lockRefund(transaction: Transaction, refundId: string): Promise<Refund> {
  return transaction
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .selectAll('refunds')
    .select(['payments.currency', 'payments.paymentRef'])
    .where('refunds.id', '=', refundId)
    .forUpdate('refunds')
    .$narrowType<{ paymentRef: string }>()
    .executeTakeFirstOrThrow();
}

async function sendRefund(context: Context, refund: Refund): Promise<RefundState> {
  const { idempotencyKey, paymentRef, amountMinor } = refund;
  const existingRefund = await context.paymentGateway.findRefund({ idempotencyKey, paymentRef });
  if (existingRefund) return existingRefund;
  try {
    return await context.paymentGateway.refund({ idempotencyKey, paymentRef, amountMinor });
  } catch (error) {
    if (!(error instanceof GatewayRejectionError)) throw error;
    context.logger.warn({ err: error, refundId: refund.id }, 'Refund rejected');
    return { status: 'failed', refundRef: null };
  }
}

async function reportFailure(
  context: Context,
  transaction: Transaction,
  refund: Refund,
): Promise<void> {
  context.reportError(new Error(`Refund ${refund.id} failed`), { paymentId: refund.paymentId });
  if (!refund.userId) return;
  await createNotifications(context, transaction, [
    {
      userId: refund.userId,
      category: 'payments',
      title: `Your refund of ${formatMoney(refund.amountMinor, refund.currency)} didn't go through`,
      body: "We couldn't return the money to your card. We still owe it to you, and our team has been alerted.",
      link: '/orders',
    },
  ]);
}

async function recordTransition(
  context: Context,
  transaction: Transaction,
  refund: Refund,
  { status, refundRef }: RefundState,
): Promise<void> {
  const { amountMinor, currency, paymentId, userId } = refund;
  const entry: LedgerEntry = {
    key: `refund:${refund.idempotencyKey}`,
    debitAccount: 'refunds_payable',
    creditAccount: 'gateway_cash',
    amountMinor,
    currency,
    paymentId,
    userId,
  };
  await transaction
    .updateTable('refunds')
    .set({ status, refundRef })
    .where('id', '=', refund.id)
    .execute();
  if (status === 'succeeded') await postLedgerEntries(context, transaction, [entry]);
  if (refund.status === 'succeeded')
    await postLedgerEntries(context, transaction, [reverseLedgerEntry(entry)]);
  const payment = await lockPayment(transaction, paymentId);
  if (status === 'failed' && !(await offsetFailedRefunds(context, transaction, payment)))
    await reportFailure(context, transaction, refund);
  await notifyPaymentListeners(context, transaction, payment);
  if (userId) await publishUserEvent(transaction, userId, { type: 'orders' });
}

/** Sends the refund unless the gateway already has it, and polls until it is settled. */
export async function syncRefund(context: Context, refundId: string): Promise<void> {
  const intent = await context.database.runAsSystem((transaction) =>
    lockRefund(transaction, refundId),
  );
  if (intent.status === 'failed' || intent.chargedBack) return;
  const state = await sendRefund(context, intent);

  await context.database.runAsSystem(async (transaction) => {
    const refund = await lockRefund(transaction, refundId);
    if (refund.idempotencyKey !== intent.idempotencyKey || refund.chargedBack) return;
    if (NEXT_STATUSES[refund.status].includes(state.status))
      await recordTransition(context, transaction, refund, state);
    if (state.status === 'pending') {
      const delayMs = getPollDelayMs(refund.createdAt, context.clock.now());
      await syncRefundTask.enqueue(
        transaction,
        { refundId },
        { key: `poll-refund:${refundId}`, delayMs },
      );
    }
  });
}
