import swagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Api } from './api';

const problemResponse = {
  description: 'An RFC 9457 problem document',
  content: {
    'application/problem+json': {
      schema: z
        .looseObject({
          status: z.number(),
          code: z.string(),
          title: z.string(),
          detail: z.string(),
          errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
        })
        .meta({ id: 'Problem' }),
    },
  },
};

export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Domain Manager API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) =>
      jsonSchemaTransform({
        ...document,
        schema: {
          ...document.schema,
          security: document.route.config?.public ? [] : [{ bearer: [] }],
          response: { ...(document.schema?.response as object), default: problemResponse },
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
  api.get(
    '/v1/openapi.json',
    {
      config: { public: true },
      schema: { summary: 'Get this document', tags: ['Service'], response: { 200: z.unknown() } },
    },
    () => api.swagger(),
  );
}
