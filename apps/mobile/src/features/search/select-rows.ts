import type { SearchResult } from './search-queries';
import type { ResultFilter } from './search-store';

export interface SearchRow {
  name: string;
  /** Undefined until the name has been checked. */
  result?: SearchResult;
}

function matchesFilter({ result }: SearchRow, filter: ResultFilter): boolean {
  if (filter.availableOnly && !result?.available) return false;
  if (filter.hidePremium && (result?.premium || result?.source === 'market')) return false;
  return filter.maxPriceMinor === null || (result?.priceMinor ?? Infinity) <= filter.maxPriceMinor;
}

/** Applies `filter`. A sort by price puts rows without a price last. */
export function selectRows(rows: SearchRow[], filter: ResultFilter): SearchRow[] {
  const { sort } = filter;
  const matches = rows.filter((row) => matchesFilter(row, filter));
  if (sort === 'relevance') return matches;
  const getSortKey = ({ result }: SearchRow): number =>
    (result?.priceMinor == null ? null : result[sort]) ?? Number.MAX_SAFE_INTEGER;
  return matches.sort((left, right) => getSortKey(left) - getSortKey(right));
}
