import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { GatewayRejectionError, type SavedCard } from '../../interfaces/payment-gateway';
import { callGateway } from './call-gateway';
import { postLedgerEntries } from './ledger';
import { getPayment, lockPayment, notifyPaymentListeners, type Payment } from './payment-rows';
import { getPollDelayMs } from './poll-delay';
import { refundRemainder } from './request-refund';
import { syncPaymentTask } from './tasks';

type PaymentStatus = Payment['status'];
type PaymentState = Pick<Payment, 'status'> &
  Partial<Pick<Payment, 'paymentRef' | 'actionUrl' | 'declineCode' | 'card'>>;

const FINAL_STATUSES: PaymentStatus[] = ['succeeded', 'declined', 'voided'];

/** Concurrent reads of the gateway can commit out of order; any other transition is stale. */
const NEXT_STATUSES: Record<PaymentStatus, PaymentStatus[]> = {
  requested: ['requires_action', 'pending', ...FINAL_STATUSES],
  open: ['requires_action', 'pending', 'authorized', ...FINAL_STATUSES],
  requires_action: ['pending', 'authorized', ...FINAL_STATUSES],
  pending: ['authorized', ...FINAL_STATUSES],
  authorized: FINAL_STATUSES,
  succeeded: [],
  declined: [],
  voided: [],
};

/** A charge that the payer has not authenticated by then is voided, which frees its names. */
const ACTION_TIMEOUT_MS = 30 * 60 * 1000;

/** Well within the 24 hours for which Stripe keeps an idempotency key. */
const IDEMPOTENCY_WINDOW_MS = 60 * 60 * 1000;

function getAgeMs({ clock }: Context, payment: Payment): number {
  return clock.now().getTime() - payment.createdAt.getTime();
}

async function sendCharge(
  context: Context,
  payment: Payment,
  card: SavedCard,
): Promise<PaymentState> {
  const { id: idempotencyKey, amountMinor, currency, description, returnUrl } = payment;
  const { attemptCount } = await context.database.runAsSystem((transaction) =>
    transaction
      .updateTable('payments')
      .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
      .where('id', '=', payment.id)
      .returning('attemptCount')
      .executeTakeFirstOrThrow(),
  );
  // The gateway prunes old idempotency keys, and a restored database can have lost an attempt.
  if (attemptCount > 1 || getAgeMs(context, payment) > IDEMPOTENCY_WINDOW_MS) {
    const charge = await context.paymentGateway.findCharge({
      idempotencyKey,
      customerRef: card.customerRef,
    });
    if (charge) return charge;
  }
  try {
    return await context.paymentGateway.charge({
      idempotencyKey,
      card,
      amountMinor,
      currency,
      description,
      returnUrl,
    });
  } catch (error) {
    if (!(error instanceof GatewayRejectionError)) throw error;
    context.reportError(error, { paymentId: payment.id });
    return { status: 'declined', declineCode: 'card_declined' };
  }
}

async function readPaymentState(context: Context, payment: Payment): Promise<PaymentState> {
  const gateway = context.paymentGateway;
  if (payment.checkoutRef) {
    const checkout =
      payment.cancelRequested && payment.status === 'open'
        ? await gateway.expireCheckout(payment.checkoutRef)
        : await gateway.getCheckout(payment.checkoutRef);
    if (checkout.status === 'completed') return { ...checkout.payment, card: checkout.card };
    return { status: checkout.status === 'open' ? 'open' : 'voided' };
  }
  if (payment.paymentRef) return gateway.getPayment(payment.paymentRef);
  if (!payment.card) throw new Error(`Payment ${payment.id} has neither checkoutRef nor card`);
  return sendCharge(context, payment, payment.card);
}

async function applyRequestedAction(
  context: Context,
  payment: Payment,
  state: PaymentState,
): Promise<PaymentState> {
  if (!state.paymentRef || FINAL_STATUSES.includes(state.status)) return state;
  if (
    payment.cancelRequested ||
    (state.status === 'requires_action' && getAgeMs(context, payment) > ACTION_TIMEOUT_MS)
  ) {
    return { ...state, ...(await context.paymentGateway.voidPayment(state.paymentRef)) };
  }
  if (payment.captureRequested && state.status === 'authorized') {
    return { ...state, ...(await context.paymentGateway.capturePayment(state.paymentRef)) };
  }
  return state;
}

async function recordTransition(
  context: Context,
  transaction: Transaction,
  payment: Payment,
  state: PaymentState,
): Promise<Payment> {
  const { status, paymentRef, actionUrl, declineCode, card } = state;
  const updatedPayment = await transaction
    .updateTable('payments')
    .set({
      status,
      paymentRef,
      actionUrl,
      declineCode,
      card: card ? JSON.stringify(card) : undefined,
      succeededAt: status === 'succeeded' ? context.clock.now() : null,
    })
    .where('id', '=', payment.id)
    .returningAll()
    .$castTo<Payment>()
    .executeTakeFirstOrThrow();
  if (status === 'succeeded') {
    const { id: paymentId, userId, amountMinor, currency } = payment;
    await postLedgerEntries(context, transaction, [
      {
        key: `payment:${paymentId}`,
        debitAccount: 'gateway_cash',
        creditAccount: 'customer_prepayments',
        amountMinor,
        currency,
        paymentId,
        userId,
      },
    ]);
    if (payment.cancelRequested) await refundRemainder(context, transaction, updatedPayment);
  }
  await notifyPaymentListeners(context, transaction, payment);
  return updatedPayment;
}

/**
 * Makes the payment's outstanding gateway call, records the result and schedules the next poll.
 * Call it outside a transaction. It is safe to run repeatedly and concurrently.
 */
export async function syncPayment(context: Context, paymentId: string): Promise<Payment> {
  const intent = await context.database.runAsSystem((transaction) =>
    getPayment(transaction, paymentId),
  );
  if (FINAL_STATUSES.includes(intent.status)) return intent;
  const state = await applyRequestedAction(
    context,
    intent,
    await readPaymentState(context, intent),
  );

  return context.database.runAsSystem(async (transaction) => {
    let payment = await lockPayment(transaction, paymentId);
    if (NEXT_STATUSES[payment.status].includes(state.status)) {
      payment = await recordTransition(context, transaction, payment, state);
    }
    if (!FINAL_STATUSES.includes(payment.status)) {
      const delayMs = getPollDelayMs(payment.createdAt, context.clock.now());
      await syncPaymentTask.enqueue(
        transaction,
        { paymentId },
        { key: `poll-payment:${paymentId}`, delayMs },
      );
    }
    return payment;
  });
}

/** Voids a charge that awaits authentication. Unlike `cancelPayments`, it never refunds. */
export async function voidUnconfirmedCharge(context: Context, paymentId: string): Promise<Payment> {
  const { status, paymentRef } = await context.database.runAsSystem((transaction) =>
    getPayment(transaction, paymentId),
  );
  if (status === 'requires_action' && paymentRef) {
    await callGateway(context, (gateway) => gateway.voidPayment(paymentRef));
  }
  return syncPayment(context, paymentId);
}
