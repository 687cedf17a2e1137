import { nameSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../../infrastructure/http/pagination';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { resolveReturnUrl } from '../../payments/return-urls';
import { leaseSchema } from '../response-schemas';
import { listInstallments } from './installments';
import { formatLease, getLeasedSale, listLeases } from './read-leases';
import { paymentScopeSchema, startLeasePayment } from './start-lease-payment';

const tags = ['Leases'];
const params = idParamsSchema;

export function registerLeaseRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/leases',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List leases, as seller and as buyer',
        tags,
        querystring: pageQuerySchema.extend({ name: nameSchema.optional() }),
        response: { 200: createPageSchema(leaseSchema) },
      },
    },
    ({ userId, query }) =>
      runAsUser(userId, (transaction) => listLeases(context, transaction, userId, query)),
  );

  api.get(
    '/v1/leases/:id',
    {
      config: { apiScopes: ['read'] },
      schema: { summary: 'Get a lease', tags, params, response: { 200: leaseSchema } },
    },
    ({ userId, params }) =>
      runAsUser(userId, async (transaction) => {
        const sale = await getLeasedSale(transaction, params.id);
        return formatLease(context, userId, sale, await listInstallments(transaction, sale.id));
      }),
  );

  api.post(
    '/v1/leases/:id/payments',
    {
      schema: {
        summary: 'Open a payment page for the next installment or for all that remain',
        tags,
        params,
        body: z.object({ scope: paymentScopeSchema, returnUrl: z.string().max(2000) }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async ({ userId, params, body }) => {
      const sale = await runAsUser(userId, (transaction) => getLeasedSale(transaction, params.id));
      if (sale.buyerUserId !== userId) throw createNotFoundError('lease');
      const returnUrl = resolveReturnUrl(context, body.returnUrl);
      return { url: await startLeasePayment(context, sale, { scope: body.scope, returnUrl }) };
    },
  );
}
