import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../../infrastructure/http/pagination';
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
        params: z.object({ id: z.uuid() }),
        response: { 204: z.undefined() },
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
      schema: { summary: 'Revoke all other devices', tags, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await revokeDevices(context, getRecentSessionActor(request));
      return reply.status(204).send();
    },
  );
}
