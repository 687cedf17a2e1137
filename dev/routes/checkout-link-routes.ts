import { z } from 'zod';
import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Api } from '@domain-manager/server/infrastructure/http/api';
import { createNotFoundError } from '@domain-manager/server/infrastructure/http/problem';
import { getPayment } from '@domain-manager/server/modules/payments/payment-rows';
import { findCheckout } from '@domain-manager/server/modules/sales/checkout/checkout';
import { startLinkPayment } from '@domain-manager/server/modules/sales/checkout/link-payments';
import { waitForTasks } from '../control-tasks';
import type { Fakes } from '../create-fakes';

/**
 * Pays a link in the stand-in and returns the payment's id. A closed link is paid too, as by a buyer
 * who had opened the gateway's page earlier.
 */
async function payCheckoutLink(context: Context, fakes: Fakes, id: string): Promise<string> {
  const { runAsSystem } = context.database;
  const checkout = await runAsSystem((transaction) => findCheckout(transaction, { id }));
  if (!checkout) throw createNotFoundError('checkout link');
  const { paymentId } = await startLinkPayment(context, checkout);
  const { checkoutRef } = await runAsSystem((transaction) => getPayment(transaction, paymentId));
  await fakes.paymentGateway.payCheckout(String(checkoutRef));
  return paymentId;
}

export function registerCheckoutLinkRoutes(api: Api, context: Context, fakes: Fakes): void {
  api.post(
    '/dev/checkout-links/:id/pay',
    { schema: { params: z.object({ id: z.uuid() }) } },
    async ({ params }) => {
      const paymentId = await payCheckoutLink(context, fakes, params.id);
      await waitForTasks(context);
      return { paymentId };
    },
  );
}
