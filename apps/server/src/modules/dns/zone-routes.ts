import { MAX_ZONE_RECORD_COUNT } from '@domain-manager/core/dns/dns-record';
import { dnsRecordSchema } from '@domain-manager/core/dns/dns-record-schema';
import { applyTemplateParamsSchema } from '@domain-manager/core/dns/dns-template-schema';
import { ZONE_LIMIT_MESSAGE } from '@domain-manager/core/dns/plan-zone-change';
import { FORWARDING_TYPES } from '@domain-manager/core/domains/domain-row';
import { nameParamsSchema as params } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { changeDomain } from '../domains/changes/change-domain';
import { getDefaultNameservers, usesOurNameservers } from '../domains/our-nameservers';
import { applyDnsTemplateAction } from './actions/apply-dns-template';
import { getZoneRestriction } from './actions/create-record-action';
import { importZoneAction } from './actions/record-actions';
import { getForwarding } from './forwarding';
import { getDomainZone } from './read-zones';
import { DNS_TAGS as tags, storedRecordSchema } from './response-schemas';
import { MAX_ZONE_BYTE_COUNT } from './zone-previewer';

const zoneSchema = z.object({
  origin: z.string(),
  records: z.array(storedRecordSchema),
  forwarding: z
    .object({ url: z.string(), type: z.enum(FORWARDING_TYPES), keepsPath: z.boolean() })
    .nullable(),
  isServed: z.boolean().describe("Whether the domain's nameservers serve these records."),
  isTransferringIn: z.boolean(),
  ourNameservers: z.array(z.string()),
  readOnlyReason: z.string().nullable(),
});

const zoneImportSchema = z.object({
  records: z.array(dnsRecordSchema).min(1).max(MAX_ZONE_RECORD_COUNT, ZONE_LIMIT_MESSAGE),
  replacesExisting: z.boolean().default(false),
});

export function registerZoneRoutes(api: Api, context: Context): void {
  function readZone(userId: string, name: string): ReturnType<typeof getDomainZone> {
    return context.database.runAsUser(userId, (transaction) =>
      getDomainZone(transaction, userId, name),
    );
  }

  api.get(
    '/v1/domains/:name/zone',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: "Get a domain's records and forwarding",
        tags,
        params,
        response: { 200: zoneSchema },
      },
    },
    async (request) => {
      const { domain, zone } = await readZone(request.userId, request.params.name);
      return {
        ...zone,
        forwarding: getForwarding(domain),
        isServed: usesOurNameservers(context, domain),
        isTransferringIn: domain.status === 'transfer_in',
        ourNameservers: getDefaultNameservers(context),
        readOnlyReason: getZoneRestriction(domain)?.message ?? null,
      };
    },
  );

  api.post(
    '/v1/domains/:name/zone/import',
    {
      config: { apiScopes: ['dns'] },
      bodyLimit: MAX_ZONE_BYTE_COUNT,
      schema: {
        summary: 'Add previewed records, all or none',
        tags,
        params,
        body: zoneImportSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await changeDomain(context, request, request.params.name, {
        action: importZoneAction,
        params: request.body,
      });
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/domains/:name/zone/template',
    {
      config: { apiScopes: ['dns'] },
      schema: {
        summary: 'Apply a DNS template',
        tags,
        params,
        body: applyTemplateParamsSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await changeDomain(context, request, request.params.name, {
        action: applyDnsTemplateAction,
        params: request.body,
      });
      return reply.status(204).send();
    },
  );
}
