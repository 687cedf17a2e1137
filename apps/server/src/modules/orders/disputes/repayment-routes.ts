import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { ProblemError } from '../../../infrastructure/http/problem';
import { idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { BUYER_ACTION_LIMIT } from '../../inquiries/rate-limits';
import { REPAYMENT_PURPOSE } from '../../payments/payment-rows';
import { resolveReturnUrl } from '../../payments/return-urls';
import { startCheckout } from '../../payments/start-checkout';
import { getPaymentMethod } from '../../sales/checkout/checkout';
import { getOrderDetail } from '../read-orders';

export function registerRepaymentRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/orders/:id/repayments',
    {
      schema: {
        summary: 'Open a payment page for an order whose payment the bank took back',
        tags: ['Orders'],
        params: idParamsSchema,
        body: z.object({ returnUrl: z.string().max(2000) }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ userId, principal, params, body }) => {
      const { id, number, currency, owedMinor } = await context.database.runAsUser(
        userId,
        (transaction) => getOrderDetail(transaction, userId, params.id, 0),
      );
      if (owedMinor === 0)
        throw new ProblemError(409, 'nothing_owed', 'Nothing is left to pay on this order.');
      const returnUrl = resolveReturnUrl(context, body.returnUrl);
      await consumeRateLimit(context, BUYER_ACTION_LIMIT, id);
      return startCheckout(context, {
        purpose: REPAYMENT_PURPOSE,
        referenceId: id,
        amountMinor: owedMinor,
        currency,
        description: `Domain Manager order ${number}`,
        method: getPaymentMethod(context, owedMinor),
        buyerEmail: principal.email,
        saveCard: false,
        successUrl: returnUrl,
        cancelUrl: returnUrl,
      });
    },
  );
}
