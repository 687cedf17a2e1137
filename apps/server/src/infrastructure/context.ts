import { memoize } from 'es-toolkit';
import type { DestinationStream, Logger } from 'pino';
import type { z } from 'zod';
import type { Clock } from '../interfaces/clock';
import type { DnsResolver } from '../interfaces/dns-resolver';
import type { ErrorReporter } from '../interfaces/error-reporter';
import type { Mailer } from '../interfaces/mailer';
import type { PaymentGateway } from '../interfaces/payment-gateway';
import type { PushSender } from '../interfaces/push-sender';
import type { RdapClient } from '../interfaces/rdap-client';
import type { Registry } from '../interfaces/registry';
import { serverSettings, type Configuration, type Environment } from './configuration';
import { createDatabase, type Database } from './database/database';
import { createEncryption, type Encryption } from './encryption';
import { createMessageBus, type MessageBus } from './events';
import type { Extension, ExtensionPoint } from './extensions';
import { createLogger } from './logger';

export interface Providers {
  clock: Clock;
  dnsResolver: DnsResolver;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  pushSender: PushSender;
  rdapClient: RdapClient;
  registry: Registry;
}

export interface ContextOptions {
  environment: Environment;
  providers: Providers;
  errorReporter?: ErrorReporter;
  logDestination?: DestinationStream;
}

/** The dependencies of an operation. */
export interface Context extends Providers {
  configuration: Configuration;
  database: Database;
  encryption: Encryption;
  logger: Logger;
  messageBus: MessageBus;
  /** Logs an unexpected error and sends it to the error reporter. */
  reportError(error: unknown, tags: Record<string, string>): void;
  getSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema>;
  /** Returns the server's single instance of what `createService` builds, such as a cache. */
  getService<Service>(createService: (context: Context) => Service): Service;
  getExtensions<Value>(point: ExtensionPoint<Value>): readonly Value[];
}

export function createContext(options: ContextOptions, extensions: Extension[]): Context {
  const configuration = serverSettings.parse(options.environment);
  const logger = createLogger(configuration.logLevel, options.logDestination);
  const context: Context = {
    ...options.providers,
    configuration,
    database: createDatabase(configuration, logger),
    encryption: createEncryption(configuration.encryptionKeys),
    logger,
    messageBus: createMessageBus(configuration.databaseUrl, logger),
    reportError(error, tags) {
      logger.error({ err: error, ...tags }, 'Unexpected error');
      options.errorReporter?.captureError(error, tags);
    },
    getSettings: memoize((schema: z.ZodType) =>
      schema.parse(options.environment),
    ) as Context['getSettings'],
    getService: memoize((createService: (context: Context) => unknown) =>
      createService(context),
    ) as Context['getService'],
    getExtensions: memoize((point: unknown) =>
      extensions.filter((entry) => entry.point === point).map(({ value }) => value),
    ) as Context['getExtensions'],
  };
  return context;
}
