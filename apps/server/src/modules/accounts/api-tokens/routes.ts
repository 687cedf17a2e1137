import { apiTokenInputSchema } from '@domain-manager/core/accounts/api-token-schema';
import swaggerUi from '@fastify/swagger-ui';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../../infrastructure/http/pagination';
import { emptyResponses } from '../../../infrastructure/http/route-schemas';
import { getRecentSessionActor } from '../guards';
import { apiTokenSchema, createApiToken, listApiTokens, revokeApiToken } from './manage-api-tokens';

const tags = ['API tokens'];

export function registerApiTokenRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/api-tokens',
    {
      schema: {
        summary: 'List API tokens',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(apiTokenSchema) },
      },
    },
    ({ userId, query }) => listApiTokens(context, userId, query),
  );

  api.post(
    '/v1/api-tokens',
    {
      schema: {
        summary: 'Create an API token',
        tags,
        body: apiTokenInputSchema,
        response: {
          200: apiTokenSchema.pick({ id: true, expiresAt: true }).extend({ token: z.string() }),
        },
      },
    },
    (request) => createApiToken(context, getRecentSessionActor(request), request.body),
  );

  api.delete(
    '/v1/api-tokens/:id',
    {
      schema: {
        summary: 'Revoke an API token',
        tags,
        params: apiTokenSchema.pick({ id: true }),
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await revokeApiToken(context, getRecentSessionActor(request), request.params.id);
      return reply.status(204).send();
    },
  );
}

export async function registerApiReference(api: Api): Promise<void> {
  api.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
  });
  await api.register(swaggerUi, {
    routePrefix: '/api-reference',
    theme: { title: 'Domain Manager API' },
    uiConfig: { layout: 'BaseLayout', filter: true, tagsSorter: 'alpha' },
  });
}
