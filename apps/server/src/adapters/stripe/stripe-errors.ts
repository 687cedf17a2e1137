import Stripe from 'stripe';
import { GatewayRejectionError } from '../../interfaces/payment-gateway';

/**
 * True if Stripe refused this particular request. Failed authentication, rate limits and
 * idempotency conflicts are excluded: they say nothing about the operation, which is retried.
 */
function isRejection(error: unknown): error is Stripe.errors.StripeError {
  return (
    error instanceof Stripe.errors.StripeCardError ||
    (error instanceof Stripe.errors.StripeInvalidRequestError &&
      (error.statusCode === 400 || error.statusCode === 404))
  );
}

export function throwGatewayError(error: unknown): never {
  throw isRejection(error) ? new GatewayRejectionError(error.message, { cause: error }) : error;
}

/** For a transition that Stripe refuses in the object's current status, which the caller reads next. */
export function ignoreRejection(error: unknown): undefined {
  if (!isRejection(error)) throw error;
}
