import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);

export const nonNegativeIntegerSchema = z.coerce.number().int().min(0);
export const positiveIntegerSchema = z.coerce.number().int().min(1);

export const commaSeparatedSchema = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

export const serverSettings = z
  .object({
    DATABASE_URL: z.string().min(1),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
    PUBLIC_URL: originSchema,
    APP_URL: originSchema.optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: positiveIntegerSchema.max(65_535).default(3000),
    TRUSTED_PROXIES: commaSeparatedSchema.default(['loopback']),
    ENCRYPTION_KEYS: commaSeparatedSchema.pipe(
      z.array(z.base64().length(44, 'expected 32 bytes in base64')).min(1),
    ),
    WORKER_CONCURRENCY: positiveIntegerSchema.default(24),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    /** The origin of the API and the server-rendered pages. */
    publicUrl: variables.PUBLIC_URL,
    /** The origin of the web app. It differs from publicUrl while Expo serves the app. */
    appUrl: variables.APP_URL ?? variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    encryptionKeys: variables.ENCRYPTION_KEYS,
    workerConcurrency: variables.WORKER_CONCURRENCY,
    logLevel: variables.LOG_LEVEL,
  }));

export type Configuration = z.output<typeof serverSettings>;

/** A failure that the operator corrects; entry points print its message without a stack. */
export class ConfigurationError extends Error {}

/** Throws one error that lists every missing or invalid variable of all the schemas. */
export function validateEnvironment(environment: Environment, schemas: z.ZodType[]): void {
  const lines = schemas
    .flatMap((schema) => schema.safeParse(environment).error?.issues ?? [])
    .map(({ path, message }) => {
      const name = String(path[0] ?? 'environment');
      const isMissing = path.length > 0 && environment[name] === undefined;
      return `  ${name}: ${isMissing ? 'missing' : message}`;
    });
  if (lines.length > 0) {
    throw new ConfigurationError(['Invalid configuration:', ...new Set(lines)].join('\n'));
  }
}
