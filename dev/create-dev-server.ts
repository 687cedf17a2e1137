import {
  createServer,
  type Server,
  type ServerOptions,
} from '@domain-manager/server/create-server';
import { serverSettings } from '@domain-manager/server/infrastructure/configuration';
import type { Providers } from '@domain-manager/server/infrastructure/context';
import type { Api } from '@domain-manager/server/infrastructure/http/api';
import { createFakes, type Fakes } from './create-fakes';
import { registerDevRoutes } from './routes/register-dev-routes';

export interface DevServerOptions extends Omit<ServerOptions, 'providers'> {
  /** The mailer, and any provider that replaces its stand-in. */
  providers: Pick<Providers, 'mailer'> & Partial<Providers>;
}

export interface DevServer extends Server {
  fakes: Fakes;
}

/** Builds the real server around the stand-ins and adds the /dev routes. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const fakes = await createFakes(serverSettings.parse(options.environment));
  const { registerRoutes, close, ...providers } = fakes;
  const server = await createServer({
    ...options,
    providers: { ...providers, ...options.providers },
  });
  await server.api.register((scope: Api) => registerDevRoutes(scope, server.context, fakes));
  return {
    ...server,
    fakes,
    async stop() {
      await server.stop();
      await fakes.close();
    },
  };
}
