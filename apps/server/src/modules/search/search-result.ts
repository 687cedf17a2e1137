import { currencySchema } from '@domain-manager/core/money/money-schemas';
import { z } from 'zod';
import type { DomainCheck } from '../../interfaces/registry';
import type { Tld } from '../tlds/read-tlds';

export const searchResultSchema = z.object({
  name: z.string(),
  available: z.boolean().nullable().describe('Whether it can be registered; null when unknown'),
  premium: z.boolean(),
  priceMinor: z
    .number()
    .nullable()
    .describe('The price per year, or the asking price of a listing; null when there is none'),
  currency: currencySchema.describe('The currency of priceMinor'),
  renewPriceMinor: z.number().describe('Per year, in USD'),
  minYears: z.number(),
  source: z.enum(['registry', 'market']),
  owned: z.boolean().describe('Whether the name is in your account'),
});

export type SearchResult = z.output<typeof searchResultSchema>;

export function createSearchResult(check: DomainCheck, tld: Tld): SearchResult {
  return {
    name: check.name,
    available: check.available,
    premium: check.premium,
    priceMinor: check.available ? (check.price ?? tld.registerPriceMinor) : null,
    currency: tld.currency,
    renewPriceMinor: check.renewPrice ?? tld.renewPriceMinor,
    minYears: tld.minYears,
    source: 'registry',
    owned: false,
  };
}
