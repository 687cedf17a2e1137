import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema } from '../../infrastructure/http/pagination';
import { getDomain } from '../domains/read-domains';
import {
  listTransfers,
  summarizeTransfers,
  transferQuerySchema,
  transferSchema,
  transferSummarySchema,
} from './list-transfers';
import { findTransferRestrictions } from './outgoing/find-transfer-restrictions';
import { findPushRestrictions } from './pushes/find-push-restrictions';
import { countReceivedPushes } from './pushes/read-pushes';

const tags = ['Transfers'];
const config = { apiScopes: ['read'] } as const;

export function registerTransferRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/transfers',
    {
      config,
      schema: {
        summary: 'List transfers between registrars',
        tags,
        querystring: transferQuerySchema,
        response: { 200: createPageSchema(transferSchema) },
      },
    },
    ({ userId, query }) => listTransfers(context, userId, query),
  );

  api.get(
    '/v1/transfers/summary',
    {
      config,
      schema: {
        summary: 'Summarize open transfers and pushes',
        tags,
        response: { 200: transferSummarySchema.extend({ receivedPushCount: z.number() }) },
      },
    },
    ({ principal }) =>
      context.database.runAsSystem(async (transaction) => ({
        ...(await summarizeTransfers(transaction, principal.userId)),
        receivedPushCount: await countReceivedPushes(transaction, principal),
      })),
  );

  api.get(
    '/v1/domains/:name/transfer-restrictions',
    {
      config,
      schema: {
        summary: 'Explain why a name cannot move to another registrar or account; null if it can',
        tags,
        params: nameParamsSchema,
        response: {
          200: z.object({
            registrar: z.string().nullable(),
            registrarCode: z.string().nullable().describe('The problem code of `registrar`.'),
            account: z.string().nullable(),
          }),
        },
      },
    },
    ({ userId, params }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const domain = await getDomain(transaction, userId, params.name);
        const transferRefusals = await findTransferRestrictions(context, transaction, [domain]);
        const pushRefusals = await findPushRestrictions(context, transaction, [domain]);
        return {
          registrar: transferRefusals.get(domain.id)?.message ?? null,
          registrarCode: transferRefusals.get(domain.id)?.code ?? null,
          account: pushRefusals.get(domain.id)?.message ?? null,
        };
      }),
  );
}
