import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Providers } from '@domain-manager/server/infrastructure/context';
import type { MailMessage } from '@domain-manager/server/interfaces/mailer';
import { createDevServer, type DevServer, type DevServerOptions } from './create-dev-server';
import { createTemporaryDatabase } from './database/create-database';
import { createDevEnvironment } from './dev-environment';

export interface TemporaryServer extends DevServer {
  url: string;
  inboundSmtpPort: number;
  sentMail: MailMessage[];
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the API and a worker on a database that `stop` drops. Schedules run only on request. */
export async function startTemporaryServer(
  options: Partial<Omit<DevServerOptions, 'providers'>> & { providers?: Partial<Providers> } = {},
): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const [port, inboundSmtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const sentMail: MailMessage[] = [];
  const server = await createDevServer({
    ...options,
    environment: {
      ...createDevEnvironment(database.url, port),
      INBOUND_SMTP_PORT: String(inboundSmtpPort),
      ...options.environment,
    },
    providers: {
      mailer: {
        async sendMail(message) {
          sentMail.push(message);
          return 'accepted';
        },
      },
      ...options.providers,
    },
  });
  await server.startApi();
  await server.startWorker([]);
  return {
    ...server,
    url: `http://localhost:${port}`,
    inboundSmtpPort,
    sentMail,
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
