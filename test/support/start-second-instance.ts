import { onTestFinished } from 'vitest';
import { createDevServer } from '../../dev/create-dev-server';
import { createDevEnvironment } from '../../dev/dev-environment';
import { findFreePort } from '../../dev/start-temporary-server';
import { createHttpClient } from './test-server';

/** Starts another API instance that shares nothing with `server` but the database. */
export async function startSecondInstance(server, environment = {}) {
  const instance = await createDevServer({
    environment: {
      ...createDevEnvironment(server.context.configuration.databaseUrl, await findFreePort()),
      INBOUND_SMTP_PORT: String(await findFreePort()),
      ...environment,
    },
    providers: { mailer: server.context.mailer },
  });
  await instance.startApi();
  onTestFinished(() => instance.stop());
  const url = instance.context.configuration.publicUrl;
  return { ...instance, url, anonymous: createHttpClient(url) };
}
