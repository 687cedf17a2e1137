import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { hashToken } from '../../infrastructure/secret-tokens';
import { throwIfRefused } from '../domains/refusal-problems';
import { getCheckoutUrl } from '../inquiries/buyer-links';
import { BUYER_ACTION_LIMIT } from '../inquiries/rate-limits';
import { findCheckout, findCheckoutRestriction, type Checkout } from '../sales/checkout/checkout';
import { startLinkPayment } from '../sales/checkout/link-payments';
import { listPayments } from '../sales/payment-attempts';
import { resendClaimLink } from '../sales/claim-links';
import { listSalePayments } from '../sales/sale-payments';
import { findConfirmedSale } from '../sales/sale-rows';
import { CHECKOUT_LINK_PURPOSE } from '../sales/tasks';
import { handleForm, sendPage } from './forms';
import { renderCheckoutPage } from './pages/checkout-page';
import { renderReceiptPage } from './pages/receipt';
import { syncOpenPayment } from './sync-open-payment';

const params = z.object({ token: z.string() });
const querystring = z.object({ resent: z.stringbool().default(false) });

export function registerCheckoutRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  async function loadCheckout(token: string): Promise<Checkout> {
    const checkout = await runAsSystem((transaction) =>
      findCheckout(transaction, { tokenHash: hashToken(token) }),
    );
    if (!checkout) throw createNotFoundError('checkout link');
    return checkout;
  }

  async function loadCheckoutPage(
    token: string,
    { error, resent = false }: { error?: string; resent?: boolean },
  ): Promise<string> {
    const checkout = await loadCheckout(token);
    const { link, inquiry } = checkout;
    return runAsSystem(async (transaction) => {
      const sale = await findConfirmedSale(transaction, inquiry.id);
      if (sale?.checkoutLinkId === link.id) {
        const salePayments = await listSalePayments(transaction, sale);
        return renderReceiptPage({
          sale,
          salePayments,
          pageUrl: getCheckoutUrl(context, link),
          isClaimLinkResent: resent,
          error,
        });
      }
      const restriction = await findCheckoutRestriction(context, transaction, checkout);
      const payments = await listPayments(transaction, CHECKOUT_LINK_PURPOSE, link.id);
      return renderCheckoutPage(context, {
        checkout,
        payments,
        restriction: restriction?.message,
        error,
      });
    });
  }

  api.get('/buyer/checkouts/:token', { schema: { params, querystring } }, async (request, reply) =>
    sendPage(reply, await loadCheckoutPage(request.params.token, request.query)),
  );

  api.post('/buyer/checkouts/:token', { schema: { params } }, ({ params: { token } }, reply) =>
    handleForm(reply, {
      render: (form) => loadCheckoutPage(token, form),
      async submit() {
        const checkout = await loadCheckout(token);
        throwIfRefused(
          await runAsSystem((transaction) =>
            findCheckoutRestriction(context, transaction, checkout),
          ),
        );
        await consumeRateLimit(context, BUYER_ACTION_LIMIT, checkout.link.id);
        return (await startLinkPayment(context, checkout)).url;
      },
    }),
  );

  api.get('/buyer/checkouts/:token/return', { schema: { params } }, async (request, reply) => {
    const { link } = await loadCheckout(request.params.token);
    await syncOpenPayment(context, CHECKOUT_LINK_PURPOSE, link.id);
    return reply.redirect(getCheckoutUrl(context, link), 303);
  });

  api.post(
    '/buyer/checkouts/:token/claim-link',
    { schema: { params } },
    ({ params: { token } }, reply) =>
      handleForm(reply, {
        render: (form) => loadCheckoutPage(token, form),
        async submit() {
          const { link } = await loadCheckout(token);
          const sale = await runAsSystem((transaction) =>
            findConfirmedSale(transaction, link.inquiryId),
          );
          if (sale?.checkoutLinkId !== link.id) throw createNotFoundError('purchase');
          await resendClaimLink(context, sale.id);
          return `${getCheckoutUrl(context, link)}?resent=true`;
        },
      }),
  );
}
