import type { Currency } from '@domain-manager/core/money/currency';
import type Stripe from 'stripe';
import type {
  CheckoutRequest,
  GatewayCheckout,
  PaymentGateway,
} from '../../interfaces/payment-gateway';
import {
  convertCard,
  convertPayment,
  createMetadata,
  getExpandedObject,
  getSessionUrl,
} from './convert-objects';
import { ignoreRejection, throwGatewayError } from './stripe-errors';
import type { StripeSettings } from './stripe-settings';

type CheckoutMethods = Pick<
  PaymentGateway,
  'createCheckoutLink' | 'getCheckout' | 'expireCheckout'
>;
type SessionParameters = Stripe.Checkout.SessionCreateParams;

function createMethodParameters(
  request: CheckoutRequest,
  { ibanCountry }: StripeSettings,
): SessionParameters {
  const intentData = {
    description: request.description,
    metadata: createMetadata(request.idempotencyKey),
  };
  if (request.method === 'card') {
    return {
      allowed_payment_method_types: ['card'],
      payment_intent_data: {
        ...intentData,
        capture_method: 'manual',
        setup_future_usage: request.saveCard ? 'off_session' : undefined,
      },
    };
  }
  const bankTransfers = {
    USD: { type: 'us_bank_transfer' },
    GBP: { type: 'gb_bank_transfer' },
    EUR: { type: 'eu_bank_transfer', eu_bank_transfer: { country: ibanCountry } },
  } as const satisfies Record<Currency, object>;
  return {
    allowed_payment_method_types: ['customer_balance'],
    payment_method_options: {
      customer_balance: {
        funding_type: 'bank_transfer',
        bank_transfer: bankTransfers[request.currency],
      },
    },
    payment_intent_data: intentData,
  };
}

export function createCheckoutMethods(stripe: Stripe, settings: StripeSettings): CheckoutMethods {
  const { sessions } = stripe.checkout;

  async function getCheckout(checkoutRef: string): Promise<GatewayCheckout> {
    const session = await sessions.retrieve(checkoutRef, {
      expand: ['payment_intent.payment_method'],
    });
    if (session.status !== 'complete')
      return { status: session.status === 'expired' ? 'expired' : 'open' };
    const intent = getExpandedObject(session.payment_intent, 'payment_intent');
    return {
      status: 'completed',
      payment: convertPayment(intent),
      card: intent.setup_future_usage ? convertCard(session, intent) : null,
    };
  }

  return {
    getCheckout,

    async createCheckoutLink(request) {
      const { idempotencyKey, amountMinor, currency, description } = request;
      // Bank transfers and saved cards both require a Customer.
      const customer = await stripe.customers.create(
        { email: request.buyerEmail },
        { idempotencyKey: `${idempotencyKey}:customer` },
      );
      const price = {
        currency: currency.toLowerCase(),
        unit_amount: amountMinor,
        product_data: { name: description },
      };
      const session = await sessions
        .create(
          {
            ...createMethodParameters(request, settings),
            mode: 'payment',
            customer: customer.id,
            line_items: [{ quantity: 1, price_data: price }],
            // The buyer pays in the agreed currency, not in a converted local one.
            adaptive_pricing: { enabled: false },
            success_url: request.successUrl,
            cancel_url: request.cancelUrl,
          },
          { idempotencyKey },
        )
        .catch(throwGatewayError);
      return { checkoutRef: session.id, url: getSessionUrl(session) };
    },

    async expireCheckout(checkoutRef) {
      await sessions.expire(checkoutRef).catch(ignoreRejection);
      return getCheckout(checkoutRef);
    },
  };
}
