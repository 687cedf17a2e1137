import { z } from 'zod';
import { nameserversSchema } from '../names/nameservers-schema';
import { domainFilterSchema, domainSortSchema } from './domain-filter-schema';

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
});

export const nameserverSetSchema = z.object({ name: labelSchema, nameservers: nameserversSchema });

export const notesSchema = z.object({
  notes: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
});
