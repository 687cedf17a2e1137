import {
  domainFilterSchema,
  domainSortSchema,
} from '@domain-manager/core/domains/domain-filter-schema';
import { REPLICA_SHARED_FIELDS, type ReplicaUpdate } from '@domain-manager/core/domains/replica';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { pick } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { CHANGE_ROUTE_CONFIG } from './changes/authorize-changes';
import { domainDetailSchema, domainListItemSchema, domainSummarySchema } from './domain-schemas';
import { getDomainDetail } from './get-domain-detail';
import { listDomains } from './list-domains';
import { historyEntrySchema, listHistory } from './list-history';
import { domainPatchSchema, patchDomain } from './patch-domain';
import { getDomain } from './read-domains';
import { readReplica } from './read-replica';

const tags = ['Domains'];

const replicaUpdateSchema = z.object({
  cursor: z.string(),
  isSnapshot: z.boolean(),
  segments: z.array(
    z.object({
      ...pick(domainSummarySchema.shape, REPLICA_SHARED_FIELDS),
      names: z.array(z.string()),
      expiryTimes: z.array(z.number().nullable()),
      updateTimes: z.array(z.number()),
      pricesMinor: z.array(z.number().nullable()),
    }),
  ),
  removedNames: z.array(z.string()),
}) satisfies z.ZodType<ReplicaUpdate>;

export function registerDomainRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.get(
    '/v1/domains',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List domains',
        tags,
        querystring: domainFilterSchema.extend({
          ...pageQuerySchema.shape,
          sort: domainSortSchema.default('name'),
        }),
        response: { 200: createPageSchema(domainListItemSchema) },
      },
    },
    ({ userId, query }) => listDomains(database, userId, query),
  );

  api.get(
    '/v1/domain-replica',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get every list row, or the changes since a cursor',
        tags,
        querystring: z.object({ cursor: z.string().optional() }),
        response: { 200: replicaUpdateSchema },
      },
    },
    async ({ userId, query }, reply) => {
      const json = await database.runAsUser(userId, (transaction) =>
        readReplica(transaction, userId, query.cursor),
      );
      // PostgreSQL has serialized the body already.
      return (reply as FastifyReply).type('application/json').send(json);
    },
  );

  api.get(
    '/v1/domains/:name',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get a domain',
        tags,
        params: nameParamsSchema,
        response: { 200: domainDetailSchema },
      },
    },
    ({ userId, params }) => getDomainDetail(context, userId, params.name),
  );

  api.patch(
    '/v1/domains/:name',
    {
      config: CHANGE_ROUTE_CONFIG,
      schema: {
        summary: 'Change the settings of a domain',
        description:
          'After a registry timeout, `pendingOperation` is `change` until the outcome is known.',
        tags,
        params: nameParamsSchema,
        body: domainPatchSchema,
        response: { 200: domainDetailSchema },
      },
    },
    async (request) => {
      await patchDomain(context, request, request.params.name, request.body);
      return getDomainDetail(context, request.userId, request.params.name);
    },
  );

  api.get(
    '/v1/domains/:name/history',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List the changes to a domain',
        tags,
        params: nameParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(historyEntrySchema) },
      },
    },
    ({ userId, params, query }) =>
      database.runAsUser(userId, async (transaction) =>
        listHistory(context, transaction, await getDomain(transaction, userId, params.name), query),
      ),
  );
}
