import {
  listingParamsSchema,
  saleDefaultsSchema,
} from '@domain-manager/core/listings/listing-schemas';
import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { nameParamsSchema as params } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { findUsage } from '../dns/find-usage';
import { changeDomain } from '../domains/changes/change-domain';
import { usesOurNameservers } from '../domains/our-nameservers';
import { getDomain } from '../domains/read-domains';
import { getListingRestriction } from './actions/create-listing-action';
import { delistAction, listForSaleAction } from './actions/list-actions';
import { readCosts } from './actions/listing-state';
import {
  findListing,
  listActiveListings,
  listingQuerySchema,
  listingSchema,
} from './read-listings';
import { getSaleDefaults } from './sale-defaults';

const tags = ['Listings'];

const saleSchema = z.object({
  listing: listingSchema.nullable().describe('Inactive after delisting.'),
  defaults: saleDefaultsSchema,
  cost: z.object({ amountMinor: z.number(), currency: currencySchema }).nullable(),
  usesOurNameservers: z.boolean(),
  isForwarded: z.boolean(),
  isExternal: z.boolean().describe('The name is at another registrar.'),
  usage: z.string().nullable().describe('What the name is in use for, such as "2 MX records".'),
  unavailableReason: z.string().nullable().describe('Why the name cannot be listed.'),
  requiresOwnershipProof: z.boolean(),
});

export function registerListingRoutes(api: Api, context: Context): void {
  async function getListing(userId: string, name: string): Promise<z.output<typeof listingSchema>> {
    const listing = await context.database.runAsUser(userId, async (transaction) =>
      findListing({ context, transaction, userId }, await getDomain(transaction, userId, name)),
    );
    if (!listing) throw createNotFoundError('listing');
    return listing;
  }

  api.get(
    '/v1/listings',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the names for sale',
        tags,
        querystring: listingQuerySchema,
        response: { 200: createPageSchema(listingSchema) },
      },
    },
    ({ userId, query }) =>
      context.database.runAsUser(userId, (transaction) =>
        listActiveListings({ context, transaction, userId }, query),
      ),
  );

  api.get(
    '/v1/domains/:name/listing',
    {
      config: { apiScopes: ['read'] },
      schema: { summary: 'Get a listing', tags, params, response: { 200: listingSchema } },
    },
    (request) => getListing(request.userId, request.params.name),
  );

  api.put(
    '/v1/domains/:name/listing',
    {
      config: { apiScopes: ['listings'] },
      schema: {
        summary: 'List a name or change its listing',
        description:
          'An absent priceMinor, minOfferMinor or headline is removed. Other absent fields keep their values.',
        tags,
        params,
        body: listingParamsSchema,
        response: { 200: listingSchema },
      },
    },
    async (request) => {
      const terms = { priceMinor: null, minOfferMinor: null, headline: null, ...request.body };
      await changeDomain(context, request, request.params.name, {
        action: listForSaleAction,
        params: terms,
      });
      return getListing(request.userId, request.params.name);
    },
  );

  api.delete(
    '/v1/domains/:name/listing',
    {
      config: { apiScopes: ['listings'] },
      schema: { summary: 'Delist a name', tags, params, response: emptyResponses },
    },
    async (request, reply) => {
      await changeDomain(context, request, request.params.name, {
        action: delistAction,
        params: {},
      });
      return reply.status(204).send();
    },
  );

  api.get(
    '/v1/domains/:name/sale',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get a listing together with what its form needs',
        tags,
        params,
        response: { 200: saleSchema },
      },
    },
    ({ userId, params: { name } }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const scope = { context, transaction, userId };
        const domain = await getDomain(transaction, userId, name);
        const restriction = getListingRestriction(domain, context);
        return {
          listing: await findListing(scope, domain),
          defaults: await getSaleDefaults(transaction, userId),
          cost: (await readCosts(transaction, domain.userId, [domain]))(domain),
          usesOurNameservers: usesOurNameservers(context, domain),
          isExternal: domain.registrar !== null,
          isForwarded: domain.forwardingUrl !== null,
          usage: (await findUsage(scope, [domain])).detailById.get(domain.id) ?? null,
          unavailableReason: restriction?.message ?? null,
          requiresOwnershipProof: restriction?.code === 'ownership_not_verified',
        };
      }),
  );
}
