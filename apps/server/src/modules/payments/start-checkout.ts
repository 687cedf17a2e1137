import { randomUUID } from 'node:crypto';
import type { Context } from '../../infrastructure/context';
import type { CheckoutRequest } from '../../interfaces/payment-gateway';
import { callGateway } from './call-gateway';
import type { PaymentRequest } from './payment-rows';
import { getPollDelayMs } from './poll-delay';
import { syncPaymentTask } from './tasks';

/**
 * Creates a hosted payment page. Call it outside a transaction. No intent precedes the gateway
 * call: nobody can pay until `url` is returned, which happens after the row has committed.
 */
export async function startCheckout(
  context: Context,
  { purpose, referenceId, ...request }: PaymentRequest & Omit<CheckoutRequest, 'idempotencyKey'>,
): Promise<{ paymentId: string; url: string }> {
  const paymentId = randomUUID();
  const { checkoutRef, url } = await callGateway(context, (gateway) =>
    gateway.createCheckoutLink({ ...request, idempotencyKey: paymentId }),
  );
  const { amountMinor, currency, description, method } = request;
  const now = context.clock.now();
  await context.database.runAsSystem(async (transaction) => {
    await transaction
      .insertInto('payments')
      .values({
        id: paymentId,
        purpose,
        referenceId,
        amountMinor,
        currency,
        description,
        method,
        checkoutRef,
        status: 'open',
        createdAt: now,
      })
      .execute();
    await syncPaymentTask.enqueue(
      transaction,
      { paymentId },
      { key: `poll-payment:${paymentId}`, delayMs: getPollDelayMs(now, now) },
    );
  });
  return { paymentId, url };
}
