import { z } from 'zod';
import { nameSchema } from '../names/name-schema';
import { FILTER_ANY, FILTER_NONE, type DomainFilter } from './domain-filter';
import { DOMAIN_SORTS } from './domain-sort';
import { DOMAIN_STATUSES } from './domain-status';

const MAX_LIST_LENGTH = 1000;

const listSchema = z
  .union([z.string(), z.array(z.string())])
  .transform((value) => (typeof value === 'string' ? value.split(',').filter(Boolean) : value));
const tldSchema = z
  .string()
  .transform((tld) => tld.trim().replace(/^\./, ''))
  .pipe(nameSchema);
const booleanSchema = z.union([z.boolean(), z.stringbool()]);
const collectionIdSchema = z.union([z.uuid().toLowerCase(), z.enum([FILTER_NONE, FILTER_ANY])]);
const dateBoundSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })])
  .refine((bound) => bound >= '1000' && bound < '9999-12-31T', 'Enter a valid date.');
const textSchema = z
  .string()
  .max(500)
  .refine((text) => !text.includes('\0'), 'Remove the control characters.');

/** Parses a filter from JSON or from a query string, where lists are comma-separated. */
export const domainFilterSchema = z
  .object({
    nameContains: textSchema,
    tld: listSchema.pipe(z.array(tldSchema).max(MAX_LIST_LENGTH)),
    status: listSchema.pipe(z.array(z.enum(DOMAIN_STATUSES)).max(MAX_LIST_LENGTH)),
    groupId: collectionIdSchema,
    portfolioId: collectionIdSchema,
    expiresAfter: dateBoundSchema,
    expiresBefore: dateBoundSchema,
    autoRenew: booleanSchema,
    forSale: booleanSchema,
    locked: booleanSchema,
    registrar: textSchema,
    nameserver: textSchema,
  } satisfies { [Key in keyof DomainFilter]-?: z.ZodType<DomainFilter[Key]> })
  .partial();

export const domainSortSchema = z.enum(DOMAIN_SORTS);
