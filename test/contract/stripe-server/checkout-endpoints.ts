import { parseAmount } from './payment-endpoints';
import { getUnixTime, StripeApiError } from './stripe-state';

function createSession(state, parameters) {
  const { mode, customer, success_url, cancel_url, payment_intent_data: intentData } = parameters;
  const methodTypes = parameters.allowed_payment_method_types;
  const price = parameters.line_items?.[0].price_data;
  state.get('customer', customer);
  if (methodTypes.includes('customer_balance') && intentData?.capture_method === 'manual') {
    throw new StripeApiError('customer_balance does not support capture_method=manual');
  }
  const session = state.insert('cs', 'checkout.session', {
    mode,
    customer,
    success_url,
    cancel_url,
    amount_total: price ? parseAmount(price.unit_amount) : null,
    currency: price?.currency ?? null,
    status: 'open',
    payment_status: mode === 'setup' ? 'no_payment_required' : 'unpaid',
    payment_method_types: methodTypes,
    // Stripe creates the PaymentIntent only when the buyer submits the page.
    payment_intent: null,
    expires_at: getUnixTime() + 86_400,
    automatic_tax: { enabled: false },
    custom_fields: [],
    custom_text: {},
    shipping_options: [],
  });
  state.sessionIntentData.set(session.id, intentData);
  return Object.assign(session, { url: `${state.url}/hosted/${session.id}` });
}

async function expireSession(state, _parameters, id) {
  const session = state.get('checkout.session', id);
  if (session.status !== 'open') throw new StripeApiError(`${id} has status ${session.status}`);
  Object.assign(session, { status: 'expired', url: null });
  await state.emitEvent('checkout.session.expired', session);
  return session;
}

function getAttachedMethod(state, id) {
  const paymentMethod = state.get('payment_method', id);
  if (!paymentMethod.customer) throw new StripeApiError(`${id} is not attached to a customer`);
  return paymentMethod;
}

export const checkoutEndpoints = {
  'POST /v1/customers': (state, parameters) => state.insert('cus', 'customer', parameters),
  'POST /v1/customers/{customer}': (state, parameters, id) =>
    Object.assign(state.get('customer', id), parameters),
  'POST /v1/payment_methods/{payment_method}': (state, parameters, id) =>
    Object.assign(getAttachedMethod(state, id), parameters),
  'POST /v1/payment_methods/{payment_method}/detach': (state, _parameters, id) =>
    Object.assign(getAttachedMethod(state, id), { customer: null }),
  'POST /v1/checkout/sessions': createSession,
  'GET /v1/checkout/sessions/{session}': (state, _parameters, id) =>
    state.get('checkout.session', id),
  'POST /v1/checkout/sessions/{session}/expire': expireSession,
};
