import { readFileSync } from 'node:fs';
import { SUPPORTED_TLDS } from '@domain-manager/core/tlds/tld-codes';
import { constantCase, mapValues } from 'es-toolkit';
import { z } from 'zod';
import {
  nonNegativeIntegerSchema,
  positiveIntegerSchema,
} from '../../infrastructure/configuration';

/** In `tlds`, stands for every extension that no other provider lists. */
export const ALL_OTHER_TLDS = '*';

const listSchema = z.string().transform((text) =>
  text
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean),
);

const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue(`Cannot read ${path}: ${(error as NodeJS.ErrnoException).code}`);
    return z.NEVER;
  }
});

const commonFields = {
  tlds: listSchema.pipe(
    z.array(
      z.string().refine((tld) => tld === ALL_OTHER_TLDS || SUPPORTED_TLDS.has(tld), {
        error: ({ input }) => `"${String(input)}" is not a supported extension`,
      }),
    ),
  ),
  markupPercent: z.string().transform(Number).pipe(z.number().min(0).max(1000)),
  timeoutMs: positiveIntegerSchema.default(12_000),
  renewalLeadDays: nonNegativeIntegerSchema.default(0),
  gracePeriodDays: nonNegativeIntegerSchema.nullable().default(null),
  redemptionPeriodDays: nonNegativeIntegerSchema.nullable().default(null),
  tldsWithoutPrivacy: listSchema.default([]),
};

const eppSchema = z.object({
  ...commonFields,
  type: z.literal('epp'),
  host: z.string(),
  port: positiveIntegerSchema.default(700),
  clientId: z.string().min(3).max(16),
  password: z.string().min(6).max(16),
  /** For a registry whose object data names us differently from the login. */
  registrarId: z.string().optional(),
  certificateFile: fileContentSchema,
  keyFile: fileContentSchema,
  caFile: fileContentSchema.optional(),
  connectionCount: positiveIntegerSchema.default(4),
  commandsPerSecond: positiveIntegerSchema.optional(),
  checkBatchSize: positiveIntegerSchema.default(5),
  keepAliveMs: positiveIntegerSchema.default(120_000),
  usesContacts: z.stringbool().default(true),
  /** Zero for a registry that does not renew on its own. */
  autoRenewRefundDays: nonNegativeIntegerSchema.default(45),
});

const namecomSchema = z.object({
  ...commonFields,
  type: z.literal('namecom'),
  url: z.url().default('https://api.name.com'),
  username: z.string(),
  token: z.string(),
  connectionCount: positiveIntegerSchema.default(10),
  requestsPerSecond: positiveIntegerSchema.default(20),
  requestsPerHour: positiveIntegerSchema.default(3000),
});

const providerSchema = z.discriminatedUnion('type', [eppSchema, namecomSchema]);

export type EppSettings = z.output<typeof eppSchema> & { name: string };
export type NamecomSettings = z.output<typeof namecomSchema> & { name: string };
export type ProviderSettings = EppSettings | NamecomSettings;

function getVariableName(providerName: string, field: PropertyKey = 'type'): string {
  return `REGISTRY_${providerName.toUpperCase()}_${constantCase(String(field))}`;
}

/** REGISTRY_PROVIDERS lists names; the field `clientId` of "main" is REGISTRY_MAIN_CLIENT_ID. */
export const registrySettings = z
  .looseObject({
    REGISTRY_PROVIDERS: listSchema.pipe(z.array(z.string().regex(/^[a-z0-9_]+$/)).min(1)),
  })
  .transform((environment, context): ProviderSettings[] => {
    const providerNamesByTld = new Map<string, string>();
    return environment.REGISTRY_PROVIDERS.flatMap((name) => {
      function addIssue(field: PropertyKey | undefined, message: string): void {
        context.addIssue({ code: 'custom', path: [getVariableName(name, field)], message });
      }
      const result = providerSchema.safeParse(
        mapValues(
          { ...eppSchema.shape, ...namecomSchema.shape },
          (_schema, field) => environment[getVariableName(name, field)] || undefined,
        ),
      );
      for (const { path, message } of result.error?.issues ?? []) addIssue(path[0], message);
      for (const tld of new Set(result.data?.tlds)) {
        const otherName = providerNamesByTld.get(tld);
        if (otherName) addIssue('tlds', `"${tld}" is already routed to the provider ${otherName}`);
        providerNamesByTld.set(tld, name);
      }
      return result.success ? [{ ...result.data, name }] : [];
    });
  });
