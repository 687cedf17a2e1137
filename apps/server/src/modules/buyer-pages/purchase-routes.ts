import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { getThreadUrl } from '../inquiries/buyer-links';
import { getInquiryByToken } from '../inquiries/inquiry-rows';
import { BUYER_ACTION_LIMIT } from '../inquiries/rate-limits';
import { listPayments } from '../sales/payment-attempts';
import { resendClaimLink } from '../sales/claim-links';
import { listInstallments, listPayableInstallments } from '../sales/leases/installments';
import { getLeaseProgress } from '../sales/leases/read-leases';
import { paymentScopeSchema, startLeasePayment } from '../sales/leases/start-lease-payment';
import { setRefundRequested } from '../sales/refund-sale';
import { listSalePayments } from '../sales/sale-payments';
import { findConfirmedSale, lockSale, type Sale } from '../sales/sale-rows';
import { LEASE_INSTALLMENT_PURPOSE } from '../sales/tasks';
import { handleForm, sendPage } from './forms';
import { renderPurchasePage } from './pages/purchase-page';
import { syncOpenPayment } from './sync-open-payment';

const PATH = '/buyer/threads/:token/purchase';

const params = z.object({ token: z.string() });
const querystring = z.object({ resent: z.stringbool().default(false) });

interface Purchase {
  sale: Sale;
  threadUrl: string;
  pageUrl: string;
}

/** The buyer's private page after payment: receipt, claim link, lease and refund request. */
export function registerPurchaseRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  function loadPurchase(token: string): Promise<Purchase> {
    return runAsSystem(async (transaction) => {
      const inquiry = await getInquiryByToken(transaction, token);
      const sale = await findConfirmedSale(transaction, inquiry.id);
      if (!sale) throw createNotFoundError('purchase');
      const threadUrl = getThreadUrl(context, inquiry);
      return { sale, threadUrl, pageUrl: `${threadUrl}/purchase` };
    });
  }

  async function loadPurchasePage(
    token: string,
    { error, resent = false }: { error?: string; resent?: boolean },
  ): Promise<string> {
    const purchase = await loadPurchase(token);
    return runAsSystem(async (transaction) => {
      // The lock keeps a payment from being recorded between these reads.
      const sale = await lockSale(transaction, purchase.sale.id);
      const lease = getLeaseProgress(context, sale, await listInstallments(transaction, sale.id));
      const [next] = await listPayableInstallments(transaction, sale);
      return renderPurchasePage({
        ...purchase,
        sale,
        lease,
        error,
        isClaimLinkResent: resent,
        salePayments: await listSalePayments(transaction, sale),
        payments: next ? await listPayments(transaction, LEASE_INSTALLMENT_PURPOSE, next.id) : [],
      });
    });
  }

  function handleAction(
    reply: FastifyReply,
    token: string,
    submit: (purchase: Purchase) => Promise<string>,
  ): Promise<FastifyReply> {
    return handleForm(reply, {
      render: (form) => loadPurchasePage(token, form),
      submit: async () => submit(await loadPurchase(token)),
    });
  }

  api.get(PATH, { schema: { params, querystring } }, async (request, reply) =>
    sendPage(reply, await loadPurchasePage(request.params.token, request.query)),
  );

  api.get(`${PATH}/return`, { schema: { params } }, async (request, reply) => {
    const { sale, pageUrl } = await loadPurchase(request.params.token);
    const [next] = await runAsSystem((transaction) => listPayableInstallments(transaction, sale));
    if (next) await syncOpenPayment(context, LEASE_INSTALLMENT_PURPOSE, next.id);
    return reply.redirect(pageUrl, 303);
  });

  api.post(`${PATH}/claim-link`, { schema: { params } }, (request, reply) =>
    handleAction(reply, request.params.token, async ({ sale, pageUrl }) => {
      await resendClaimLink(context, sale.id);
      return `${pageUrl}?resent=true`;
    }),
  );

  api.post(
    `${PATH}/lease-payments`,
    { schema: { params, body: z.object({ scope: paymentScopeSchema }) } },
    (request, reply) =>
      handleAction(reply, request.params.token, ({ sale, pageUrl }) =>
        startLeasePayment(context, sale, {
          scope: request.body.scope,
          returnUrl: `${pageUrl}/return`,
        }),
      ),
  );

  api.post(
    `${PATH}/refund-request`,
    { schema: { params, body: z.object({ requested: z.stringbool() }) } },
    (request, reply) =>
      handleAction(reply, request.params.token, async ({ sale, pageUrl }) => {
        await consumeRateLimit(context, BUYER_ACTION_LIMIT, sale.inquiryId);
        await runAsSystem((transaction) =>
          setRefundRequested(context, transaction, sale.id, request.body.requested),
        );
        return pageUrl;
      }),
  );
}
