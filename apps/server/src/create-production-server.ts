import { z } from 'zod';
import { createExpoPushSender } from './adapters/expo-push';
import { createNodeDnsResolver } from './adapters/node-dns-resolver';
import { createRdapClient, IANA_BOOTSTRAP_URL } from './adapters/rdap/create-rdap-client';
import { createRegistry } from './adapters/registry/create-registry';
import { registrySettings } from './adapters/registry/registry-settings';
import { createSentryErrorReporter } from './adapters/sentry-error-reporter';
import { createSmtpMailer, smtpSettings } from './adapters/smtp-mailer';
import { createStripeGateway } from './adapters/stripe/create-stripe-gateway';
import { stripeSettings } from './adapters/stripe/stripe-settings';
import { createServer, settingsSchemas, type Server } from './create-server';
import {
  serverSettings,
  validateEnvironment,
  type Environment,
} from './infrastructure/configuration';
import { createLogger } from './infrastructure/logger';

// These paths hold from src/ and from dist/.
export const MIGRATIONS_DIRECTORY = new URL('../migrations', import.meta.url);
const WEB_DIRECTORY = new URL('../../mobile/dist/web', import.meta.url);

export const processSettings = z.object({
  EXPO_ACCESS_TOKEN: z.string().optional(),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  RDAP_BOOTSTRAP_URL: z.url().default(IANA_BOOTSTRAP_URL),
  SENTRY_DSN: z.url().optional(),
});

/** Validates the whole environment and builds the server around the real adapters. */
export async function createProductionServer(environment: Environment): Promise<Server> {
  validateEnvironment(environment, [
    ...settingsSchemas,
    processSettings,
    registrySettings,
    smtpSettings,
    stripeSettings,
  ]);
  const settings = processSettings.parse(environment);
  const logger = createLogger(serverSettings.parse(environment).logLevel);
  const registry = createRegistry(registrySettings.parse(environment), logger);
  const server = await createServer({
    environment,
    webDirectory: WEB_DIRECTORY,
    errorReporter: await createSentryErrorReporter(settings.SENTRY_DSN),
    providers: {
      clock: { now: () => new Date() },
      dnsResolver: createNodeDnsResolver(),
      mailer: createSmtpMailer(smtpSettings.parse(environment)),
      paymentGateway: createStripeGateway(stripeSettings.parse(environment)),
      pushSender: createExpoPushSender({ accessToken: settings.EXPO_ACCESS_TOKEN }),
      rdapClient: createRdapClient({ bootstrapUrl: settings.RDAP_BOOTSTRAP_URL }),
      registry,
    },
  });
  return {
    ...server,
    async stop() {
      await server.stop();
      await registry.close();
    },
  };
}
