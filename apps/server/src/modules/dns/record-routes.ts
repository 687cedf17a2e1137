import { randomUUID } from 'node:crypto';
import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import { dnsRecordSchema } from '@domain-manager/core/dns/dns-record-schema';
import { normalizeRecord } from '@domain-manager/core/dns/normalize-record';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { changeDomain } from '../domains/changes/change-domain';
import { getDomain } from '../domains/read-domains';
import { editDnsRecordAction, type RecordEdit } from './actions/edit-dns-record';
import { DNS_TAGS as tags, storedRecordSchema } from './response-schemas';

const recordParamsSchema = nameParamsSchema.extend({ id: z.uuid().toLowerCase() });

export function registerRecordRoutes(api: Api, context: Context): void {
  async function saveRecord(
    request: FastifyRequest,
    name: string,
    edit: RecordEdit & { record: DnsRecord },
  ): Promise<z.output<typeof storedRecordSchema>> {
    await changeDomain(context, request, name, { action: editDnsRecordAction, params: edit });
    const { record } = normalizeRecord(edit.record, name);
    return { ...record, id: edit.id, priority: record.priority ?? null, managedBy: null };
  }

  api.get(
    '/v1/domains/:name/dns-records',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List DNS records',
        tags,
        params: nameParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(storedRecordSchema) },
      },
    },
    ({ userId, params, query }) =>
      context.database.runAsUser(userId, async (transaction) => {
        const domain = await getDomain(transaction, userId, params.name);
        const records = transaction
          .selectFrom('dnsRecords')
          .select(['id', 'type', 'host', 'value', 'ttl', 'priority', 'managedBy'])
          .where('userId', '=', userId)
          .where('domainId', '=', domain.id)
          .orderBy('type')
          .orderBy('host')
          .orderBy('priority')
          .orderBy('value');
        return fetchPage(transaction, records, query);
      }),
  );

  api.post(
    '/v1/domains/:name/dns-records',
    {
      config: { apiScopes: ['dns'] },
      schema: {
        summary: 'Add a DNS record',
        tags,
        params: nameParamsSchema,
        body: dnsRecordSchema,
        response: { 201: storedRecordSchema },
      },
    },
    async (request, reply) => {
      const edit = { id: randomUUID(), isNew: true, record: request.body };
      const record = await saveRecord(request, request.params.name, edit);
      return reply.status(201).send(record);
    },
  );

  api.put(
    '/v1/domains/:name/dns-records/:id',
    {
      config: { apiScopes: ['dns'] },
      schema: {
        summary: 'Replace a DNS record',
        tags,
        params: recordParamsSchema,
        body: dnsRecordSchema,
        response: { 200: storedRecordSchema },
      },
    },
    (request) =>
      saveRecord(request, request.params.name, { id: request.params.id, record: request.body }),
  );

  api.delete(
    '/v1/domains/:name/dns-records/:id',
    {
      config: { apiScopes: ['dns'] },
      schema: {
        summary: 'Delete a DNS record',
        tags,
        params: recordParamsSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      const { name, id } = request.params;
      await changeDomain(context, request, name, {
        action: editDnsRecordAction,
        params: { id, record: null },
      });
      return reply.status(204).send();
    },
  );
}
