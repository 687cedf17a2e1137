import { createServer } from 'node:http';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import websocket from '@fastify/websocket';
import { fastify, type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { RequestLogController } from '../logger';
import { createMetrics } from '../metrics';
import { refuseWritesDuringHold } from '../restore-hold';
import type { Api } from './api';
import { routeByHost } from './customer-hosts';
import { convertToProblem, sendProblem } from './error-handler';
import { registerOpenApi } from './openapi';
import { createNotFoundError } from './problem';
import { createResponseSerializer } from './serialize-response';
import { refuseUnstorableText } from './unstorable-text';

/** Creates the Fastify instance with the behaviour that all routes share. */
export async function createApi(context: Context): Promise<Api> {
  function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
    return sendProblem(reply, convertToProblem(context, error, request));
  }

  const api = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new RequestLogController(),
    trustProxy: context.configuration.trustedProxies,
    // The keep-alive timeout exceeds a proxy's, so that the proxy closes idle connections.
    serverFactory: (listener) =>
      createServer({ keepAliveTimeout: 130_000 }, routeByHost(context, listener)),
    // A 253-character name, percent-encoded.
    routerOptions: { maxParamLength: 2048 },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(createResponseSerializer);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler((_request, reply) => sendProblem(reply, createNotFoundError('page')));
  api.decorateRequest('userId', '');
  api.addHook('onRequestAbort', async (request) =>
    request.log.info({ req: request }, 'request aborted'),
  );
  await api.register(cors, {
    origin: [context.configuration.appUrl],
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });
  // Up to `syncThreshold`, a zlib stream costs more than the compression itself.
  await api.register(compress, {
    threshold: 8192,
    syncThreshold: 65_536,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await api.register(websocket, { options: { maxPayload: 8192 } });
  refuseWritesDuringHold(api, context);
  refuseUnstorableText(api);
  const { requestDuration } = context.getService(createMetrics);
  api.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? '', status: statusCode },
      elapsedTime / 1000,
    );
  });
  await registerOpenApi(api);
  return api;
}
