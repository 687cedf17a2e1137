import { z } from 'zod';
import { nameserversSchema } from '../names/nameservers-schema';
import { domainFilterSchema, domainSortSchema } from './domain-filter-schema';
import { MAX_EXPIRY_WINDOW_DAYS } from './expiry-window';

const labelSchema = z
  .string()
  .trim()
  .normalize()
  .min(1, 'Enter a name.')
  .max(60, 'Use at most 60 characters.')
  .refine((text) => !/\p{Cc}/u.test(text), 'Use a single line of text.');

export const collectionSchema = z.object({ name: labelSchema });

export const savedFilterSchema = z.object({
  name: labelSchema,
  filter: domainFilterSchema.strict(),
  sort: domainSortSchema.default('name'),
  expiresWithinDays: z
    .int()
    .min(1)
    .max(MAX_EXPIRY_WINDOW_DAYS)
    .optional()
    .describe('Replaces `filter.expiresBefore` with the current UTC date plus this many days.'),
});

export const nameserverSetSchema = z.object({ name: labelSchema, nameservers: nameserversSchema });

export const notesSchema = z.object({
  notes: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
});
