import type { Transaction } from '../../infrastructure/database/database';
import { matchAny } from '../../infrastructure/match-any';
import { createDomainCheck } from '../../interfaces/registry-results';
import { isPublicListing } from '../listings/listing';
import type { Tld } from '../tlds/read-tlds';
import { createSearchResult, type SearchResult } from './search-result';

const HOLDING_STATUSES = ['pending', 'active', 'leased', 'expired', 'redemption'] as const;

/**
 * Returns results for the names that any user holds or lists here, which need no registry check.
 * A name that is only tracked proves nothing and is omitted. Requires the system scope.
 */
export async function findLocalResults(
  transaction: Transaction,
  userId: string,
  names: readonly string[],
  tlds: Map<string, Tld>,
): Promise<Map<string, SearchResult>> {
  const rows = await transaction
    .selectFrom('domains')
    .leftJoin('listings', (join) =>
      join
        .onRef('listings.userId', '=', 'domains.userId')
        .onRef('listings.domainId', '=', 'domains.id')
        .on(isPublicListing),
    )
    .select(['domains.name', 'domains.tld', 'domains.userId', 'domains.renewalPriceMinor'])
    .select(['listings.priceMinor', 'listings.currency as listingCurrency'])
    .where('domains.name', '=', matchAny(names))
    .where(({ eb, or, and }) =>
      or([
        eb('listings.id', 'is not', null),
        and([eb('domains.registrar', 'is', null), eb('domains.status', 'in', HOLDING_STATUSES)]),
      ]),
    )
    .execute();

  const results = new Map<string, SearchResult>();
  for (const { name, listingCurrency, priceMinor, ...row } of rows) {
    const tld = tlds.get(row.tld);
    if (!tld) continue;
    const check = { ...createDomainCheck(name, false), renewPrice: row.renewalPriceMinor };
    results.set(name, {
      ...createSearchResult(check, tld),
      owned: row.userId === userId,
      ...(listingCurrency && { source: 'market', priceMinor, currency: listingCurrency }),
    });
  }
  return results;
}
