import { offerSchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { marketFilterSchema } from '@domain-manager/core/sales/market-filter-schema';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../../infrastructure/http/pagination';
import { submitOffer } from '../../inquiries/buyer-actions';
import { getThreadUrl } from '../../inquiries/buyer-links';
import { getActiveListing } from '../../inquiries/listing-rows';
import { getMarketListing, listMarket, marketItemSchema, marketListingSchema } from './read-market';

const tags = ['Market'];

/** The market spans every seller's listings, so these routes use the system scope. */
export function registerMarketRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  api.get(
    '/v1/market',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the names for sale',
        description: "Price bounds and order use each listing's own currency, without conversion.",
        tags,
        querystring: marketFilterSchema.extend(pageQuerySchema.shape),
        response: { 200: createPageSchema(marketItemSchema) },
      },
    },
    ({ query }) => runAsSystem((transaction) => listMarket(transaction, query)),
  );

  api.get(
    '/v1/market/:name',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get a name for sale',
        tags,
        params: nameParamsSchema,
        response: { 200: marketListingSchema },
      },
    },
    ({ userId, params }) =>
      runAsSystem(async (transaction) =>
        getMarketListing(
          context,
          transaction,
          userId,
          await getActiveListing(transaction, params.name),
        ),
      ),
  );

  api.post(
    '/v1/market/:name/offers',
    {
      config: { public: true },
      schema: {
        summary: 'Make an offer',
        tags,
        params: nameParamsSchema,
        body: offerSchema,
        response: { 201: z.object({ threadUrl: z.string().describe("The buyer's private page") }) },
      },
    },
    async ({ params, body, ip }, reply) => {
      const inquiry = await submitOffer(context, { ...body, name: params.name, address: ip });
      return reply.status(201).send({ threadUrl: getThreadUrl(context, inquiry) });
    },
  );
}
