import { DNS_RECORD_TYPES, RECORD_MANAGERS } from '@domain-manager/core/dns/dns-record';
import { z } from 'zod';

export const DNS_TAGS = ['DNS'];

export const recordFieldsSchema = z.object({
  type: z.enum(DNS_RECORD_TYPES),
  host: z.string(),
  value: z.string(),
  ttl: z.number(),
  priority: z.number().nullish(),
});

export const storedRecordSchema = recordFieldsSchema.extend({
  id: z.string(),
  priority: z.number().nullable(),
  managedBy: z.enum(RECORD_MANAGERS).nullable(),
});
