import type { GatewayCheckout } from '@domain-manager/server/interfaces/payment-gateway';
import { createCard, type CardOptions } from './cards';
import { SESSION_LIFETIME_MS, type GatewayState } from './gateway-state';
import { DECLINE_CODES, getPayment } from './payments';

export type CheckoutOutcome = 'completed' | 'declined' | 'expired';

export async function getCheckout(
  state: GatewayState,
  checkoutRef: string,
): Promise<GatewayCheckout> {
  const checkout = await state.store.get('checkout', checkoutRef);
  if (checkout.paymentRef) {
    const payment = await getPayment(state, checkout.paymentRef);
    return { status: 'completed', payment, card: checkout.card ?? null };
  }
  const isOpen = checkout.status === 'open' && state.store.getAgeMs(checkout) < SESSION_LIFETIME_MS;
  return { status: isOpen ? 'open' : 'expired' };
}

export async function expireCheckout(
  state: GatewayState,
  checkoutRef: string,
): Promise<GatewayCheckout> {
  if (
    await state.store.update('checkout', checkoutRef, { status: 'open' }, { status: 'expired' })
  ) {
    await state.events.send('checkout', checkoutRef);
  }
  return getCheckout(state, checkoutRef);
}

/** Authorizes the card or starts the bank transfer. A decline leaves the checkout open. */
export async function submitCheckout(
  state: GatewayState,
  checkoutRef: string,
  options: CardOptions = {},
): Promise<CheckoutOutcome> {
  const { status } = await getCheckout(state, checkoutRef);
  if (status !== 'open') return status;

  const { amountMinor, currency, method, saveCard, successUrl, idempotencyKey } =
    await state.store.get('checkout', checkoutRef);
  const { behavior = 'approve' } = options;
  if (method === 'card' && DECLINE_CODES[behavior]) return 'declined';

  const payment = await state.store.insert(
    'payment',
    {
      amountMinor,
      currency,
      returnUrl: successUrl,
      declineCode: null,
      status: method === 'card' ? 'authorized' : 'pending',
      behavior: method === 'card' ? behavior : method,
    },
    idempotencyKey,
  );
  const card = saveCard ? await createCard(state, options) : undefined;
  const patch = { status: 'completed', paymentRef: payment.ref, card } as const;
  if (!(await state.store.update('checkout', checkoutRef, { status: 'open' }, patch))) {
    return submitCheckout(state, checkoutRef, options);
  }
  await state.events.send('checkout', checkoutRef);
  return 'completed';
}
