import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { csvResponses, sendCsv } from '../../infrastructure/http/csv-response';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { formatInsightsCsv } from './format-insights-csv';
import { listExpenses, listSaleProfits } from './list-cash-flow';
import { readHoldings } from './read-holdings';
import { readRenewalQueue } from './read-renewal-queue';
import { readYearReports } from './read-year-reports';
import {
  expenseSchema,
  insightsSchema,
  periodQuerySchema,
  queueItemSchema,
  queueQuerySchema,
  saleProfitSchema,
  scopeQuerySchema,
  type ReportScope,
} from './report-schemas';

const tags = ['Insights'];
const listQuerySchema = periodQuerySchema.extend(pageQuerySchema.shape);

/** The two halves are independent, so they run on separate connections. */
async function readInsights(
  { database, clock }: Context,
  scope: ReportScope,
): Promise<z.output<typeof insightsSchema>> {
  const asOf = clock.now();
  const [holdings, years] = await Promise.all([
    database.runAsUser(scope.userId, (transaction) => readHoldings(transaction, scope, asOf)),
    database.runAsUser(scope.userId, (transaction) => readYearReports(transaction, scope)),
  ]);
  return { asOf, ...holdings, years };
}

export function registerInsightRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.get(
    '/v1/insights',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get renewal costs, spend, sales and names at risk',
        tags,
        querystring: scopeQuerySchema,
        response: { 200: insightsSchema },
      },
    },
    ({ userId, query }) => readInsights(context, { ...query, userId }),
  );

  api.get(
    '/v1/exports/insights.csv',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Export Insights as CSV',
        tags,
        querystring: scopeQuerySchema,
        response: csvResponses,
      },
    },
    async ({ userId, query }, reply) => {
      const content = formatInsightsCsv(await readInsights(context, { ...query, userId }));
      return sendCsv(reply, 'insights.csv', content);
    },
  );

  api.get(
    '/v1/insights/expenses',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the purchases and renewals of a period',
        tags,
        querystring: listQuerySchema,
        response: { 200: createPageSchema(expenseSchema) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) => listExpenses(transaction, userId, query)),
  );

  api.get(
    '/v1/insights/sales',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the sales of a period with their profit',
        tags,
        querystring: listQuerySchema.extend({ soldOnly: z.stringbool().optional() }),
        response: { 200: createPageSchema(saleProfitSchema) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) => listSaleProfits(transaction, userId, query)),
  );

  api.get(
    '/v1/renewal-queue',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the names that await a decision to renew or drop',
        description:
          'Returns up to 10,000 names. Submit decisions as the bulk action decide_renewal.',
        tags,
        querystring: queueQuerySchema,
        response: { 200: z.object({ items: z.array(queueItemSchema), totalCount: z.number() }) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) =>
        readRenewalQueue(transaction, userId, query, context.clock.now()),
      ),
  );
}
