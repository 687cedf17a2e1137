import {
  GatewayRejectionError,
  type ChargeRequest,
  type DeclineCode,
  type GatewayPayment,
  type GatewayRefund,
  type RefundRequest,
} from '@domain-manager/server/interfaces/payment-gateway';
import type { CardBehavior } from '../../fixtures/cards';
import type { GatewayState } from './gateway-state';
import type { StoredObject } from './object-store';

export const CHARGE_LIMITS = { minChargeMinor: 50, maxChargeMinor: 99_999_999 };

/** A delayed charge or refund succeeds on the first read after this time on the injected clock. */
const CONFIRMATION_DELAY_MS = 20_000;

export const DECLINE_CODES: Partial<Record<CardBehavior, DeclineCode>> = {
  decline: 'card_declined',
  insufficient_funds: 'insufficient_funds',
};
const CHARGE_STATUSES: Partial<Record<CardBehavior, GatewayPayment['status']>> = {
  require_action: 'requires_action',
  delay: 'pending',
};
const REFUND_STATUSES: Partial<Record<string, GatewayRefund['status']>> = {
  delay_refund: 'pending',
  fail_refund: 'failed',
};

export function assertChargeAmount(amountMinor: number): void {
  const { minChargeMinor, maxChargeMinor } = CHARGE_LIMITS;
  if (
    !Number.isInteger(amountMinor) ||
    amountMinor < minChargeMinor ||
    amountMinor > maxChargeMinor
  ) {
    throw new GatewayRejectionError(
      `amountMinor ${amountMinor} is not an integer from ${minChargeMinor} to ${maxChargeMinor}`,
    );
  }
}

function getDeclineCode(
  card: StoredObject<'card'>,
  request: ChargeRequest,
  now: Date,
): DeclineCode | null {
  if (now.getTime() >= Date.UTC(card.expiryYear, card.expiryMonth)) return 'expired_card';
  if (request.amountMinor > (card.limitMinor ?? Infinity)) return 'insufficient_funds';
  if (card.behavior === 'require_action' && !request.returnUrl) return 'authentication_required';
  return DECLINE_CODES[card.behavior] ?? null;
}

export async function chargeCard(
  state: GatewayState,
  request: ChargeRequest,
  now: Date,
): Promise<GatewayPayment> {
  const { amountMinor, currency, returnUrl, idempotencyKey } = request;
  assertChargeAmount(amountMinor);
  const card = await state.store.get('card', request.card.paymentMethodRef);
  if (card.status === 'detached') throw new GatewayRejectionError(`Card ${card.ref} is detached`);

  const declineCode = getDeclineCode(card, request, now);
  const status = declineCode ? 'declined' : (CHARGE_STATUSES[card.behavior] ?? 'succeeded');
  const { ref } = await state.store.insert(
    'payment',
    { amountMinor, currency, returnUrl, status, declineCode, behavior: card.behavior },
    idempotencyKey,
  );
  await state.events.send('payment', ref);
  return getPayment(state, ref);
}

export async function getPayment(state: GatewayState, paymentRef: string): Promise<GatewayPayment> {
  const payment = await state.store.get('payment', paymentRef);
  const { amountMinor, currency, status, declineCode, behavior } = payment;
  if (
    status === 'pending' &&
    behavior === 'delay' &&
    state.store.getAgeMs(payment) >= CONFIRMATION_DELAY_MS
  ) {
    return transitionPayment(state, paymentRef, 'pending', 'succeeded');
  }
  const hasAction =
    status === 'requires_action' || (status === 'pending' && behavior === 'bank_transfer');
  const actionUrl = hasAction ? `${state.pageUrl}/actions/${paymentRef}` : null;
  return { paymentRef, amountMinor, currency, status, declineCode, actionUrl };
}

/** Changes the status only if it is `fromStatus`. Returns the payment's current state. */
export async function transitionPayment(
  state: GatewayState,
  paymentRef: string,
  fromStatus: GatewayPayment['status'],
  status: GatewayPayment['status'],
): Promise<GatewayPayment> {
  const declineCode = status === 'declined' ? 'authentication_required' : null;
  if (
    await state.store.update('payment', paymentRef, { status: fromStatus }, { status, declineCode })
  ) {
    await state.events.send('payment', paymentRef);
  }
  return getPayment(state, paymentRef);
}

/** As on Stripe, a processing charge and an awaited bank transfer cannot be cancelled. */
export async function voidPayment(
  state: GatewayState,
  paymentRef: string,
): Promise<GatewayPayment> {
  await transitionPayment(state, paymentRef, 'requires_action', 'voided');
  return transitionPayment(state, paymentRef, 'authorized', 'voided');
}

/** Ends a bank's authentication challenge, a delayed confirmation or a bank transfer. */
export async function settlePayment(
  state: GatewayState,
  paymentRef: string,
  status: 'succeeded' | 'declined' = 'succeeded',
): Promise<void> {
  await transitionPayment(state, paymentRef, 'requires_action', status);
  await transitionPayment(state, paymentRef, 'pending', status);
}

export async function refundPayment(
  state: GatewayState,
  request: RefundRequest,
): Promise<GatewayRefund> {
  const { paymentRef, amountMinor, idempotencyKey } = request;
  const payment = await state.store.get('payment', paymentRef);
  const refunds = await state.store.list('refund', { paymentRef });
  const existingRefund = await findRefund(state, idempotencyKey);
  if (existingRefund) return existingRefund;

  const refundableMinor = refunds
    .filter((refund) => refund.status !== 'failed')
    .reduce(
      (remainderMinor, refund) => remainderMinor - refund.amountMinor,
      payment.status === 'succeeded' ? payment.amountMinor : 0,
    );
  if (amountMinor < 1 || amountMinor > refundableMinor) {
    throw new GatewayRejectionError(
      `amountMinor ${amountMinor} is outside 1 to ${refundableMinor} for ${paymentRef}`,
    );
  }
  const status = REFUND_STATUSES[payment.behavior] ?? 'succeeded';
  const { ref } = await state.store.insert(
    'refund',
    { paymentRef, amountMinor, currency: payment.currency, status },
    idempotencyKey,
  );
  await state.events.send('refund', ref);
  return { refundRef: ref, status };
}

export async function findRefund(
  state: GatewayState,
  idempotencyKey: string,
): Promise<GatewayRefund | null> {
  const refund = await state.store.findByKey('refund', idempotencyKey);
  if (refund?.status === 'pending' && state.store.getAgeMs(refund) >= CONFIRMATION_DELAY_MS) {
    await settleRefund(state, refund.ref, 'succeeded');
    return { refundRef: refund.ref, status: 'succeeded' };
  }
  return refund && { refundRef: refund.ref, status: refund.status };
}

export async function settleRefund(
  state: GatewayState,
  refundRef: string,
  status: 'succeeded' | 'failed',
): Promise<void> {
  await state.store.update('refund', refundRef, {}, { status });
  await state.events.send('refund', refundRef);
}
