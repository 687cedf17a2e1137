import { MAX_VERIFICATION_NAME_COUNT } from '@domain-manager/core/domains/verification-limit';
import { nameParamsSchema as params } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import type { Domain } from '../domains/domain';
import { getDomain } from '../domains/read-domains';
import { selectionSchema } from '../domains/resolve-selection';
import { getProofValue } from './proofs/proof-record';
import { VERIFICATION_OUTCOMES, verifyOwnership } from './proofs/verify-ownership';
import { refreshDomains } from './rdap/refresh-domains';
import { findExternalSaleRestriction } from './sale-restrictions';
import { isTracked, resolveTrackedSelection, untrackDomains } from './tracked-domains';

const REFRESH_LIMIT = { name: 'rdap-refresh', maxCount: 60, windowSeconds: 3600 };
const VERIFICATION_LIMIT = { name: 'ownership-verification', maxCount: 600, windowSeconds: 3600 };

const tags = ['Other registrars'];
const bodyLimit = 6 * 2 ** 20;
const selectionBodySchema = z.object({ selection: selectionSchema });

const trackingSchema = z.object({
  lookupOutcome: z
    .enum(['pending', 'found', 'not_found', 'unsupported', 'rate_limited', 'failed'])
    .describe('The outcome of the latest RDAP look-up.'),
  refreshedAt: z.date().nullable().describe('The time of the last successful look-up.'),
  ownershipVerified: z.boolean(),
  saleRestriction: z.string().nullable().describe('Why a checkout would be refused now.'),
  undeliveredSaleId: z.uuid().nullable().describe('The paid sale that awaits the transfer in.'),
});

async function getTrackedDomain(
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<Domain> {
  const domain = await getDomain(transaction, userId, name);
  if (!isTracked(domain)) throw createNotFoundError('tracked name');
  return domain;
}

export function registerExternalDomainRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  function getTracking(userId: string, name: string): Promise<z.output<typeof trackingSchema>> {
    return runAsUser(userId, async (transaction) => {
      const domain = await getTrackedDomain(transaction, userId, name);
      const lookup = await transaction
        .selectFrom('rdapLookups')
        .select(['outcome', 'refreshedAt'])
        .where('domainId', '=', domain.id)
        .executeTakeFirst();
      const sale = await transaction
        .selectFrom('sales')
        .select('id')
        .where((builder) => builder.and({ userId, domainId: domain.id, status: 'paid' }))
        .executeTakeFirst();
      const restriction = await findExternalSaleRestriction(context, transaction, domain);
      return {
        lookupOutcome: lookup?.outcome ?? 'pending',
        refreshedAt: lookup?.refreshedAt ?? null,
        ownershipVerified: domain.ownershipVerified,
        saleRestriction: restriction?.message ?? null,
        undeliveredSaleId: sale?.id ?? null,
      };
    });
  }

  api.get(
    '/v1/domains/:name/tracking',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get the refresh and ownership state of a name at another registrar',
        tags,
        params,
        response: { 200: trackingSchema },
      },
    },
    (request) => getTracking(request.userId, request.params.name),
  );

  api.post(
    '/v1/domains/:name/tracking/refresh',
    {
      config: { apiScopes: ['domains'] },
      schema: {
        summary: 'Refresh a name from RDAP now',
        tags,
        params,
        response: { 200: trackingSchema },
      },
    },
    async ({ userId, params: { name } }) => {
      const domain = await runAsUser(userId, (transaction) =>
        getTrackedDomain(transaction, userId, name),
      );
      await consumeRateLimit(context, REFRESH_LIMIT, userId);
      await refreshDomains(context, [domain]);
      return getTracking(userId, name);
    },
  );

  api.post(
    '/v1/external-domains/resolve',
    {
      config: { apiScopes: ['read'] },
      bodyLimit,
      schema: {
        summary: 'List the names of a selection that are at other registrars',
        tags,
        body: selectionBodySchema,
        response: {
          200: z.object({
            names: z.array(z.string()),
            proofValue: z.string().describe('The apex TXT value that proves their ownership.'),
          }),
        },
      },
    },
    ({ userId, body }) =>
      runAsUser(userId, async (transaction) => {
        const domains = await resolveTrackedSelection(transaction, userId, body.selection);
        return { names: domains.map(({ name }) => name).sort(), proofValue: getProofValue(userId) };
      }),
  );

  api.post(
    '/v1/external-domains/verify',
    {
      config: { apiScopes: ['listings'] },
      schema: {
        summary: 'Verify the ownership of names by their TXT record',
        description: 'A name that the account does not track is omitted from the response.',
        tags,
        body: z.object({ names: z.array(z.string()).max(MAX_VERIFICATION_NAME_COUNT) }),
        response: {
          200: z.object({
            items: z.array(z.object({ name: z.string(), outcome: z.enum(VERIFICATION_OUTCOMES) })),
          }),
        },
      },
    },
    async ({ userId, body }) => {
      await consumeRateLimit(context, VERIFICATION_LIMIT, userId);
      return { items: await verifyOwnership(context, userId, body.names) };
    },
  );

  api.post(
    '/v1/external-domains/untrack',
    {
      config: { apiScopes: ['domains'] },
      bodyLimit,
      schema: {
        summary: 'Stop tracking names at other registrars',
        description: 'Names that are registered here, or reserved by a sale, are left as they are.',
        tags,
        body: selectionBodySchema,
        response: { 200: z.object({ removedCount: z.number(), reservedCount: z.number() }) },
      },
    },
    ({ userId, body }) => untrackDomains(context, userId, body.selection),
  );
}
