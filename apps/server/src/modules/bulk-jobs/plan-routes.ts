import { MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import {
  createPageSchema,
  decodeCursor,
  encodeCursor,
  pageQuerySchema,
} from '../../infrastructure/http/pagination';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { CHANGE_ROUTE_CONFIG } from '../domains/changes/authorize-changes';
import { createPlan } from './create-plan';
import { includeInUseDomains } from './include-in-use-domains';
import {
  CATEGORY_PREDICATES,
  getPlan,
  planCategorySchema,
  planItemSchema,
  planSummarySchema,
  summarizePlan,
} from './plan';
import { selectionSchema } from '../domains/resolve-selection';

const tags = ['Bulk updates'];
const params = idParamsSchema;
const bodyLimit = 8 * 2 ** 20;

export function registerPlanRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.post(
    '/v1/bulk-plans',
    {
      bodyLimit,
      config: CHANGE_ROUTE_CONFIG,
      schema: {
        summary: 'Preview an action on up to 10,000 domains',
        tags,
        body: z.object({
          selection: selectionSchema,
          action: z.string(),
          params: z.record(z.string(), z.unknown()).default({}),
        }),
        response: { 201: planSummarySchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(summarizePlan(await createPlan(context, request, request.body))),
  );

  api.patch(
    '/v1/bulk-plans/:id',
    {
      bodyLimit,
      config: CHANGE_ROUTE_CONFIG,
      schema: {
        summary: 'Include domains that are in use',
        tags,
        params,
        body: z.object({
          includeInUse: z.union([z.literal('all'), z.array(nameSchema).max(MAX_BULK_DOMAIN_COUNT)]),
        }),
        response: { 200: planSummarySchema },
      },
    },
    ({ userId, params: { id }, body }) =>
      database.runAsUser(userId, async (transaction) =>
        summarizePlan(await includeInUseDomains(transaction, userId, id, body.includeInUse)),
      ),
  );

  api.get(
    '/v1/bulk-plans/:id/items',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: "List a plan's domains with their before and after values",
        tags,
        params,
        querystring: pageQuerySchema.extend({ category: planCategorySchema.default('change') }),
        response: { 200: createPageSchema(planItemSchema) },
      },
    },
    async ({ userId, params: { id }, query: { category, cursor, limit } }) => {
      const plan = await database.runAsUser(userId, (transaction) =>
        getPlan(transaction, userId, id),
      );
      const items = plan.items.filter(CATEGORY_PREDICATES[category]);
      const startIndex = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
      const endIndex = startIndex + limit;
      return {
        items: items.slice(startIndex, endIndex),
        totalCount: items.length,
        nextCursor: endIndex < items.length ? encodeCursor(endIndex) : null,
      };
    },
  );
}
