import Stripe from 'stripe';
import type { PaymentGateway } from '../../interfaces/payment-gateway';
import {
  convertDispute,
  convertPayment,
  convertRefund,
  createMetadata,
  findByIdempotencyKey,
} from './convert-objects';
import { ignoreRejection, throwGatewayError } from './stripe-errors';

type ChargeMethods = Pick<
  PaymentGateway,
  | 'charge'
  | 'findCharge'
  | 'getPayment'
  | 'capturePayment'
  | 'voidPayment'
  | 'refund'
  | 'findRefund'
  | 'getDispute'
>;

/** Stripe answers a decline with HTTP 402, whose error contains the PaymentIntent. */
function getDeclinedIntent(error: unknown): Stripe.PaymentIntent {
  if (error instanceof Stripe.errors.StripeCardError && error.payment_intent)
    return error.payment_intent;
  return throwGatewayError(error);
}

export function createChargeMethods(stripe: Stripe): ChargeMethods {
  const { paymentIntents, refunds } = stripe;
  return {
    async charge({ idempotencyKey, card, amountMinor, currency, description, returnUrl }) {
      const intent = await paymentIntents
        .create(
          {
            amount: amountMinor,
            currency: currency.toLowerCase(),
            description,
            customer: card.customerRef,
            payment_method: card.paymentMethodRef,
            allowed_payment_method_types: ['card'],
            confirm: true,
            metadata: createMetadata(idempotencyKey),
            ...(returnUrl === null ? { off_session: true } : { return_url: returnUrl }),
          },
          { idempotencyKey },
        )
        .catch(getDeclinedIntent);
      return convertPayment(intent);
    },

    async findCharge({ idempotencyKey, customerRef }) {
      const intent = await findByIdempotencyKey(
        paymentIntents.list({ customer: customerRef, limit: 100 }),
        idempotencyKey,
      );
      return intent && convertPayment(intent);
    },

    async getPayment(paymentRef) {
      return convertPayment(await paymentIntents.retrieve(paymentRef));
    },

    async capturePayment(paymentRef) {
      const intent = await paymentIntents.capture(paymentRef).catch(ignoreRejection);
      return convertPayment(intent ?? (await paymentIntents.retrieve(paymentRef)));
    },

    async voidPayment(paymentRef) {
      const intent = await paymentIntents.cancel(paymentRef).catch(ignoreRejection);
      return convertPayment(intent ?? (await paymentIntents.retrieve(paymentRef)));
    },

    async refund({ idempotencyKey, paymentRef, amountMinor }) {
      const refund = await refunds
        .create(
          {
            payment_intent: paymentRef,
            amount: amountMinor,
            metadata: createMetadata(idempotencyKey),
          },
          { idempotencyKey },
        )
        .catch(throwGatewayError);
      return convertRefund(refund);
    },

    async findRefund({ idempotencyKey, paymentRef }) {
      const refund = await findByIdempotencyKey(
        refunds.list({ payment_intent: paymentRef, limit: 100 }),
        idempotencyKey,
      );
      return refund && convertRefund(refund);
    },

    async getDispute(disputeRef) {
      return convertDispute(await stripe.disputes.retrieve(disputeRef));
    },
  };
}
