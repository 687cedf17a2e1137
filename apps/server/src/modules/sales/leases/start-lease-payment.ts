import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { BUYER_ACTION_LIMIT } from '../../inquiries/rate-limits';
import type { PaymentRequest } from '../../payments/payment-rows';
import { startCheckout } from '../../payments/start-checkout';
import { getPaymentMethod } from '../checkout/checkout';
import type { Sale } from '../sale-rows';
import { LEASE_INSTALLMENT_PURPOSE } from '../tasks';
import { listPayableInstallments, type Installment } from './installments';
import { lockAndSyncLease } from './terminate-lease';

export const paymentScopeSchema = z.enum(['next', 'payoff']);

/** A payment refers to the first installment that it covers; its amount says how many follow. */
export function createInstallmentRequest(sale: Sale, installment: Installment): PaymentRequest {
  return {
    purpose: LEASE_INSTALLMENT_PURPOSE,
    referenceId: installment.id,
    amountMinor: installment.amountMinor,
    currency: sale.currency,
    description: `${sale.name}, payment ${installment.number} of ${sale.leaseMonthCount}`,
  };
}

/** Returns the URL of the gateway's page. A card entered there replaces the lease's card. */
export async function startLeasePayment(
  context: Context,
  sale: Sale,
  { scope, returnUrl }: { scope: z.output<typeof paymentScopeSchema>; returnUrl: string },
): Promise<string> {
  await consumeRateLimit(context, BUYER_ACTION_LIMIT, sale.id);
  const installments = await context.database.runAsSystem(async (transaction) =>
    listPayableInstallments(transaction, await lockAndSyncLease(context, transaction, sale.id)),
  );
  if (!installments[0])
    throw new ProblemError(409, 'lease_ended', 'Nothing is left to pay on this lease.');
  const request = {
    ...createInstallmentRequest(sale, installments[0]),
    ...(scope === 'payoff' && {
      amountMinor: sumBy(installments, ({ amountMinor }) => amountMinor),
      description: `${sale.name}, remaining lease payments`,
    }),
  };
  const method = getPaymentMethod(context, request.amountMinor);
  const { url } = await startCheckout(context, {
    ...request,
    method,
    buyerEmail: sale.buyerEmail,
    saveCard: scope === 'next' && method === 'card',
    successUrl: returnUrl,
    cancelUrl: returnUrl,
  });
  return url;
}
