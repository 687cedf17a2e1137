import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { csvResponses, sendCsv } from '../../infrastructure/http/csv-response';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import { requireRecentAuthentication } from '../accounts/guards';
import { feePolicySchema } from '../inquiries/response-schemas';
import { marketSettings } from '../inquiries/settings';
import { exportSalePayments, exportSales } from './export-sales';
import { findTransferPrice } from './external/find-transfer-price';
import { selectPayouts } from './read-payouts';
import { selectSales } from './read-sales';
import { approveRefund } from './refund-sale';
import { payoutSchema, saleSchema } from './response-schemas';

const tags = ['Sales'];
const params = idParamsSchema;
const readConfig = { apiScopes: ['read'] } as const;

const saleDetailSchema = saleSchema.extend({
  payouts: z.array(payoutSchema),
  transferPriceMinor: z
    .number()
    .nullable()
    .describe('What the seller paid, in USD, for the transfer in that delivered the name'),
});

export function registerSaleRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/sale-fee',
    {
      config: readConfig,
      schema: { summary: "Get the marketplace's fee", tags, response: { 200: feePolicySchema } },
    },
    () => context.getSettings(marketSettings).feePolicy,
  );

  api.get(
    '/v1/sales',
    {
      config: readConfig,
      schema: {
        summary: 'List sales',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(saleSchema) },
      },
    },
    ({ userId, query }) =>
      runAsUser(userId, (transaction) =>
        fetchPage(transaction, selectSales(transaction, userId), query),
      ),
  );

  api.get(
    '/v1/sales/:id',
    {
      config: readConfig,
      schema: {
        summary: 'Get a sale',
        tags,
        params,
        response: { 200: saleDetailSchema },
      },
    },
    ({ userId, params }) =>
      runAsUser(userId, async (transaction) => {
        const sale = await selectSales(transaction, userId)
          .where('id', '=', params.id)
          .executeTakeFirstOrThrow(() => createNotFoundError('sale'));
        return {
          ...sale,
          transferPriceMinor: await findTransferPrice(transaction, sale),
          payouts: await selectPayouts(transaction, userId)
            .where('saleId', '=', params.id)
            .execute(),
        };
      }),
  );

  api.post(
    '/v1/sales/:id/refund',
    {
      schema: {
        summary: "Agree to the buyer's refund request and take the name back",
        tags,
        params,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      requireRecentAuthentication(request);
      await approveRefund(context, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/v1/exports/sales.csv',
    {
      config: readConfig,
      schema: {
        summary: 'Export sales',
        tags,
        response: csvResponses,
      },
    },
    async ({ userId }, reply) => {
      const content = await runAsUser(userId, (transaction) => exportSales(transaction, userId));
      return sendCsv(reply, 'sales.csv', content);
    },
  );

  api.get(
    '/v1/exports/sale-payments.csv',
    {
      config: readConfig,
      schema: {
        summary: 'Export the payments and reversals of sales',
        tags,
        response: csvResponses,
      },
    },
    async ({ userId }, reply) => {
      const content = await runAsUser(userId, (transaction) =>
        exportSalePayments(transaction, userId),
      );
      return sendCsv(reply, 'sale-payments.csv', content);
    },
  );
}
