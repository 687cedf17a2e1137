import { MAX_ZONE_RECORD_COUNT } from '@domain-manager/core/dns/dns-record';
import { dnsRecordSchema } from '@domain-manager/core/dns/dns-record-schema';
import { ZONE_LIMIT_MESSAGE } from '@domain-manager/core/dns/plan-zone-change';
import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { calculateItemTotal } from '@domain-manager/core/pricing/calculate-total';
import {
  MAX_TRANSFER_COUNT,
  TRANSFER_LIMIT_MESSAGE,
} from '@domain-manager/core/transfers/parse-transfer-list';
import {
  transferPairSchema,
  transferRequestSchema,
} from '@domain-manager/core/transfers/transfer-schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createLimitError } from '../../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { requireRecentAuthentication } from '../../accounts/guards';
import { cancelTransfer, runCancellationHooks } from './cancel-transfer';
import { createTransfers } from './create-transfers';
import { quoteTransfers } from './quote-transfers';
import { updateDnsPlan } from './update-dns-plan';

const tags = ['Transfers'];
const params = idParamsSchema;
const config = { apiScopes: ['orders'] } as const;
const bodyLimit = 6 * 2 ** 20;

const quoteSchema = z.object({
  name: z.string(),
  totalMinor: z.number().nullable(),
  premium: z.boolean(),
  unavailableReason: z.string().nullable(),
});

/** Runs before validation, which would normalize every name of an oversized list. */
async function enforceListLimit({ body }: FastifyRequest): Promise<void> {
  if (
    Object.values(body ?? {}).some(
      (list) => Array.isArray(list) && list.length > MAX_TRANSFER_COUNT,
    )
  ) {
    throw createLimitError(TRANSFER_LIMIT_MESSAGE);
  }
}

export function registerTransferInRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/transfers/quotes',
    {
      config,
      bodyLimit,
      preValidation: enforceListLimit,
      schema: {
        summary: 'Price transfers in',
        tags,
        body: z.object({ names: z.array(transferPairSchema.shape.name) }),
        response: { 200: z.object({ items: z.array(quoteSchema), currency: z.string() }) },
      },
    },
    async ({ userId, body }) => ({
      currency: DEFAULT_CURRENCY,
      items: (await quoteTransfers(context, userId, body.names)).map((quote) => ({
        name: quote.name,
        totalMinor: quote.ok ? calculateItemTotal({ ...quote, years: 1 }) : null,
        premium: quote.ok && quote.premium,
        unavailableReason: quote.ok ? null : quote.message,
      })),
    }),
  );

  api.post(
    '/v1/transfers',
    {
      config,
      bodyLimit,
      preValidation: enforceListLimit,
      schema: {
        summary: 'Create transfers in, or retry them with corrected auth codes',
        description:
          'A transfer starts when its name is paid for as a cart item of kind `transfer`.',
        tags,
        body: transferRequestSchema,
        response: {
          200: z.object({
            names: z.array(z.string()),
            rejectedItems: z.array(z.object({ name: z.string(), message: z.string() })),
          }),
        },
      },
    },
    ({ userId, body }) => createTransfers(context, userId, body.items),
  );

  api.patch(
    '/v1/transfers/:id',
    {
      bodyLimit,
      schema: {
        summary: 'Import a zone, or choose whether the name moves to our nameservers on arrival',
        tags,
        params,
        body: z
          .object({
            zoneRecords: z.array(dnsRecordSchema).max(MAX_ZONE_RECORD_COUNT, ZONE_LIMIT_MESSAGE),
            switchNameservers: z.boolean(),
          })
          .partial(),
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      // Either field can decide where the name will point.
      requireRecentAuthentication(request);
      await updateDnsPlan(context, request.userId, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/transfers/:id/cancel',
    {
      config,
      schema: {
        summary: 'Cancel a transfer in, and refund it if it was paid',
        tags,
        params,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await cancelTransfer(context, request.userId, request.params.id);
      await runCancellationHooks(context, request.userId, [request.params.id]);
      return reply.status(204).send();
    },
  );
}
