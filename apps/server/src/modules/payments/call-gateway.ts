import type { Context } from '../../infrastructure/context';
import { ProblemError } from '../../infrastructure/http/problem';
import type { PaymentGateway } from '../../interfaces/payment-gateway';

/** For calls that a request waits for and that move no money. Any failure becomes a reported 503. */
export async function callGateway<Result>(
  context: Context,
  call: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(context.paymentGateway);
  } catch (error) {
    context.reportError(error, { provider: 'payment-gateway' });
    throw new ProblemError(
      503,
      'payment_gateway_unavailable',
      "We couldn't reach the payment service. Try again in a moment.",
    );
  }
}
