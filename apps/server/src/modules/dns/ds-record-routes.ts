import { dsRecordsParamsSchema } from '@domain-manager/core/dns/ds-record-schema';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { changeDomain } from '../domains/changes/change-domain';
import { getDomain } from '../domains/read-domains';
import {
  getDsRestriction,
  getSigningRestriction,
  setDsRecordsAction,
} from './actions/set-ds-records';
import { getDsRecords, refreshDsRecords } from './ds-records';
import { DNS_TAGS as tags } from './response-schemas';

const responseSchema = z.object({
  records: z.array(
    z.object({
      keyTag: z.number(),
      algorithm: z.number(),
      digestType: z.number(),
      digest: z.string(),
    }),
  ),
  unavailableReason: z.string().nullable().describe('Why no DS record can be added.'),
});

export function registerDsRecordRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/domains/:name/ds-records',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get DS records',
        tags,
        params: nameParamsSchema,
        response: { 200: responseSchema },
      },
    },
    async ({ userId, params }) => {
      const { database } = context;
      const domain = await database.runAsUser(userId, (transaction) =>
        getDomain(transaction, userId, params.name),
      );
      const restriction = getDsRestriction(domain, context);
      // When the registry fails, the stored copy answers.
      if (!restriction) await refreshDsRecords(context, domain);
      return {
        records: await database.runAsUser(userId, (transaction) =>
          getDsRecords(transaction, domain),
        ),
        unavailableReason: (restriction ?? getSigningRestriction(domain, context))?.message ?? null,
      };
    },
  );

  api.put(
    '/v1/domains/:name/ds-records',
    {
      config: { apiScopes: ['nameservers'] },
      schema: {
        summary: 'Replace all DS records',
        tags,
        params: nameParamsSchema,
        body: dsRecordsParamsSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await changeDomain(context, request, request.params.name, {
        action: setDsRecordsAction,
        params: request.body,
      });
      return reply.status(204).send();
    },
  );
}
