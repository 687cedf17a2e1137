import type { Context } from '../../infrastructure/context';
import { syncPayment } from '../payments/sync-payment';
import { listPayments } from '../sales/payment-attempts';

/** Asks the gateway about a returning payer, who can be faster than its confirmation. */
export async function syncOpenPayment(
  context: Context,
  purpose: string,
  referenceId: string,
): Promise<void> {
  const payments = await context.database.runAsSystem((transaction) =>
    listPayments(transaction, purpose, referenceId),
  );
  const payment = payments.find(({ status }) => status === 'open');
  if (!payment) return;
  // The payment is polled anyway, so a failure here only delays the page.
  await syncPayment(context, payment.id).catch((error: unknown) =>
    context.reportError(error, { paymentId: payment.id }),
  );
}
