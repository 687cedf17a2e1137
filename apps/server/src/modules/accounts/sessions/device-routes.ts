import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../../infrastructure/http/pagination';
import { emptyResponses, idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { getRecentSessionActor, getSessionActor } from '../guards';
import { deviceSchema, listDevices, revokeDevices } from './devices';

const tags = ['Security'];

export function registerDeviceRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/security/devices',
    {
      schema: {
        summary: 'List devices',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(deviceSchema) },
      },
    },
    (request) => listDevices(context, getSessionActor(request), request.query),
  );

  api.delete(
    '/v1/security/devices/:id',
    {
      schema: {
        summary: 'Revoke a device',
        tags,
        params: idParamsSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await revokeDevices(context, getRecentSessionActor(request), request.params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/security/devices/revoke-others',
    {
      schema: { summary: 'Revoke all other devices', tags, response: emptyResponses },
    },
    async (request, reply) => {
      await revokeDevices(context, getRecentSessionActor(request));
      return reply.status(204).send();
    },
  );
}
