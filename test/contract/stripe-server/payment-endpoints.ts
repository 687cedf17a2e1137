import { sumBy } from 'es-toolkit';
import { StripeApiError } from './stripe-state';

const USD_EXCHANGE_RATES = { usd: 1, eur: 1.1, gbp: 1.25 };

const CARD_ERRORS = {
  decline: { code: 'card_declined', decline_code: 'generic_decline' },
  insufficient_funds: { code: 'card_declined', decline_code: 'insufficient_funds' },
};
const OFF_SESSION_ERROR = {
  code: 'authentication_required',
  decline_code: 'authentication_required',
};
const REFUND_STATUSES = { delay_refund: 'pending', fail_refund: 'failed' };

/** The OpenAPI document does not express these limits. */
export function parseAmount(text) {
  const amount = Number(text);
  if (!Number.isInteger(amount))
    throw new StripeApiError(`Invalid integer: ${text}`, { code: 'parameter_invalid_integer' });
  if (amount < 50) throw new StripeApiError('amount is below 50', { code: 'amount_too_small' });
  if (amount > 99_999_999)
    throw new StripeApiError('amount exceeds 99999999', { code: 'amount_too_large' });
  return amount;
}

export async function succeedIntent(state, intent) {
  const { amount, currency } = intent;
  const settledAmount = Math.round(amount * USD_EXCHANGE_RATES[currency]);
  const settlement = state.insert('txn', 'balance_transaction', {
    amount: settledAmount,
    net: settledAmount,
    currency: 'usd',
    fee: 0,
    fee_details: [],
    available_on: intent.created,
    balance_type: 'payments',
    reporting_category: 'charge',
    status: 'pending',
    type: 'charge',
  });
  const charge = state.insert('ch', 'charge', {
    amount,
    currency,
    amount_captured: amount,
    amount_refunded: 0,
    balance_transaction: settlement.id,
    billing_details: {},
    captured: true,
    disputed: false,
    paid: true,
    refunded: false,
    status: 'succeeded',
  });
  Object.assign(intent, { status: 'succeeded', next_action: null, latest_charge: charge.id });
  await state.emitEvent('payment_intent.succeeded', intent);
}

export async function failIntent(state, intent, error) {
  Object.assign(intent, {
    status: 'requires_payment_method',
    next_action: null,
    payment_method: null,
    last_payment_error: { type: 'card_error', ...error },
  });
  await state.emitEvent('payment_intent.payment_failed', intent);
}

async function createIntent(state, parameters) {
  const {
    currency,
    customer,
    metadata,
    off_session: isOffSession,
    return_url: returnUrl,
  } = parameters;
  const amount = parseAmount(parameters.amount);
  const paymentMethod = state.get('payment_method', parameters.payment_method);
  if (paymentMethod.customer !== customer)
    throw new StripeApiError(`${paymentMethod.id} is not attached to ${customer}`);
  const intent = state.insert('pi', 'payment_intent', {
    amount,
    currency,
    customer,
    metadata,
    payment_method: paymentMethod.id,
    status: 'requires_confirmation',
  });
  if (parameters.confirm !== 'true') return intent;

  const behavior = state.cardBehaviors.get(paymentMethod.id);
  const error =
    behavior === 'require_action' && isOffSession ? OFF_SESSION_ERROR : CARD_ERRORS[behavior];
  if (error) {
    await failIntent(state, intent, error);
    throw new StripeApiError('Your card was declined.', {
      status: 402,
      type: 'card_error',
      ...error,
      payment_intent: structuredClone(intent),
    });
  }
  if (behavior === 'require_action') {
    const redirect = {
      type: 'redirect_to_url',
      redirect_to_url: { url: `${state.url}/hosted/${intent.id}`, return_url: returnUrl },
    };
    Object.assign(intent, {
      status: 'requires_action',
      next_action: returnUrl ? redirect : { type: 'use_stripe_sdk' },
    });
  } else if (behavior === 'delay') intent.status = 'processing';
  else await succeedIntent(state, intent);
  return intent;
}

function getIntentInStatus(state, id, statuses) {
  const intent = state.get('payment_intent', id);
  if (statuses.includes(intent.status)) return intent;
  throw new StripeApiError(`${id} has status ${intent.status}`, {
    code: 'payment_intent_unexpected_state',
  });
}

async function captureIntent(state, _parameters, id) {
  const intent = getIntentInStatus(state, id, ['requires_capture']);
  await succeedIntent(state, intent);
  return intent;
}

async function cancelIntent(state, _parameters, id) {
  const isFromCheckout = state.filter('checkout.session', { payment_intent: id }).length > 0;
  const otherStatuses = isFromCheckout
    ? []
    : ['requires_payment_method', 'requires_confirmation', 'requires_action'];
  const intent = getIntentInStatus(state, id, ['requires_capture', ...otherStatuses]);
  Object.assign(intent, { status: 'canceled', next_action: null });
  await state.emitEvent('payment_intent.canceled', intent);
  return intent;
}

function createRefund(state, { payment_intent: id, amount, metadata }) {
  const intent = getIntentInStatus(state, id, ['succeeded']);
  const refundedAmount = sumBy(state.filter('refund', { payment_intent: id }), (refund) =>
    refund.status === 'failed' ? 0 : refund.amount,
  );
  if (Number(amount) > intent.amount - refundedAmount)
    throw new StripeApiError('amount exceeds the unrefunded amount', { code: 'amount_too_large' });
  const status = REFUND_STATUSES[state.cardBehaviors.get(intent.payment_method)] ?? 'succeeded';
  return state.insert('re', 'refund', {
    payment_intent: id,
    amount: Number(amount),
    currency: intent.currency,
    metadata,
    status,
  });
}

export const paymentEndpoints = {
  'POST /v1/payment_intents': createIntent,
  'GET /v1/payment_intents': (state, parameters) => state.list('payment_intent', parameters),
  'GET /v1/payment_intents/{intent}': (state, _parameters, id) => state.get('payment_intent', id),
  'POST /v1/payment_intents/{intent}/capture': captureIntent,
  'POST /v1/payment_intents/{intent}/cancel': cancelIntent,
  'POST /v1/refunds': createRefund,
  'GET /v1/refunds': (state, parameters) => state.list('refund', parameters),
  'GET /v1/disputes/{dispute}': (state, _parameters, id) => state.get('dispute', id),
  'GET /v1/events': (state, parameters) => state.list('event', parameters),
};
