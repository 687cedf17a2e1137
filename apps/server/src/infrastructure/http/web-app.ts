import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';

const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

/** Serves the exported web app. A page request for any other path gets index.html. */
export async function registerWebApp(api: Api, webDirectory: URL): Promise<void> {
  await api.register(fastifyStatic, {
    root: fileURLToPath(webDirectory),
    serve: false,
    preCompressed: true,
  });
  api.get<{ Params: { '*': string } }>(
    '/*',
    { config: { public: true }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      if (path.startsWith('v1/')) return reply.callNotFound();
      if (!path || request.headers.accept?.includes('text/html'))
        return reply.sendFile('index.html');
      return reply.sendFile(
        path,
        CONTENT_HASH_PATTERN.test(path) ? { maxAge: '1y', immutable: true } : {},
      );
    },
  );
}
