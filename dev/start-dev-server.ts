import { MailDev } from 'maildev';
import { createSentryErrorReporter } from '@domain-manager/server/adapters/sentry-error-reporter';
import { createSmtpMailer, smtpSettings } from '@domain-manager/server/adapters/smtp-mailer';
import type { Environment } from '@domain-manager/server/infrastructure/configuration';
import { createDevServer, type DevServer } from './create-dev-server';
import { prepareDevelopmentDatabase } from './database/create-database';
import { createDevEnvironment } from './dev-environment';

/** Starts the API, a worker and the mail inbox on the development database. */
export async function startDevServer(
  defaults: Environment = {},
): Promise<DevServer & { inboxUrl: string }> {
  const port = Number(process.env.PORT || 3000);
  const environment = {
    ...createDevEnvironment(await prepareDevelopmentDatabase(), port),
    ...defaults,
    ...process.env,
  };
  const inbox = new MailDev({
    smtp: port + 1,
    web: port + 2,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    silent: true,
  });
  const server = await createDevServer({
    environment,
    providers: { mailer: createSmtpMailer(smtpSettings.parse(environment)) },
    errorReporter: await createSentryErrorReporter(environment.SENTRY_DSN),
  });
  await server.startApi();
  await inbox.start();
  await server.startWorker();
  return {
    ...server,
    inboxUrl: `http://localhost:${port + 2}`,
    async stop() {
      await server.stop();
      await inbox.stop();
    },
  };
}
