import { z } from 'zod';

import { normalizeHost } from './dns-names';
import { DEFAULT_TTL, DNS_RECORD_TYPES } from './dns-record';
import { normalizeRecord } from './normalize-record';
import { MAX_VALUE_OCTET_COUNT } from './record-values';

/** A bulk job stores the value once per domain, so it accepts less than a single edit does. */
const MAX_BULK_VALUE_LENGTH = 4096;

export const dnsRecordSchema = z
  .object({
    type: z.enum(DNS_RECORD_TYPES),
    host: z.string(),
    value: z.string().max(MAX_VALUE_OCTET_COUNT, {
      error: 'Use at most 64,000 characters.',
      abort: true,
    }),
    ttl: z.number().default(DEFAULT_TTL),
    priority: z.number().nullish(),
  })
  .superRefine((input, context) => {
    for (const { field, message } of normalizeRecord(input).issues) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  })
  .transform((input) => normalizeRecord(input).record);

const bulkRecordSchema = dnsRecordSchema.refine(
  (record) => record.value.length <= MAX_BULK_VALUE_LENGTH,
  { path: ['value'], error: 'A bulk update takes at most 4,096 characters.' },
);

const valuePrefixSchema = z
  .string()
  .max(255, 'Use at most 255 characters.')
  .regex(/^\P{Cc}*$/u, 'Use a single line of text.');

export const addDnsRecordParamsSchema = z.object({ record: bulkRecordSchema });

export const replaceDnsRecordParamsSchema = z
  .object({ record: bulkRecordSchema, valuePrefix: valuePrefixSchema.default('') })
  .refine(({ record, valuePrefix }) => record.type !== 'TXT' || valuePrefix !== '', {
    path: ['valuePrefix'],
    error: 'Enter how the text to replace starts, such as v=spf1.',
  });

export const deleteDnsRecordParamsSchema = z.object({
  type: z.enum(DNS_RECORD_TYPES),
  host: z
    .string()
    .refine(normalizeHost, 'Enter a host such as www, or @ for the domain itself.')
    .overwrite((host) => normalizeHost(host) ?? host),
  valuePrefix: valuePrefixSchema.default(''),
});
