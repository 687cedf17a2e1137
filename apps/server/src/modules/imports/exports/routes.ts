import { domainFilterSchema } from '@domain-manager/core/domains/domain-filter-schema';
import type { FastifyContextConfig } from 'fastify';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { csvResponses, sendCsv } from '../../../infrastructure/http/csv-response';
import { exportAfternicListings } from './export-afternic-listings';
import { exportDomains } from './export-domains';
import { exportOrders } from './export-orders';

const config: FastifyContextConfig = { apiScopes: ['read'] };
const schema = { tags: ['Exports'], response: csvResponses };

export function registerExportRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/exports/domains.csv',
    { config, schema: { ...schema, summary: 'Export domains', querystring: domainFilterSchema } },
    async ({ userId, query }, reply) =>
      sendCsv(reply, 'domains.csv', exportDomains(context, userId, query)),
  );

  api.get(
    '/v1/exports/orders.csv',
    { config, schema: { ...schema, summary: 'Export order items' } },
    async ({ userId }, reply) => sendCsv(reply, 'orders.csv', exportOrders(context, userId)),
  );

  api.get(
    '/v1/exports/afternic.csv',
    { config, schema: { ...schema, summary: "Export listings in Afternic's upload format" } },
    async ({ userId }, reply) =>
      sendCsv(reply, 'afternic.csv', exportAfternicListings(context, userId)),
  );
}
