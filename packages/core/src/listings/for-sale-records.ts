import { MIN_TTL, type ZoneRecord } from '../dns/dns-record';
import { formatMajorUnits } from '../money/format-money';
import type { ListingTerms } from './listing';

const MAX_VALUE_LENGTH = 255;

/** Creates the `_for-sale` records of RFC 10023: one tag per record, in one character-string. */
export function createForSaleRecords(
  { priceMinor, currency }: Pick<ListingTerms, 'priceMinor' | 'currency'>,
  pageUrl: string,
): ZoneRecord[] {
  const tags = [`furi=${pageUrl}`];
  if (priceMinor !== null) {
    tags.push(`fval=${currency}${formatMajorUnits(priceMinor, { omitZeroFraction: true })}`);
  }
  return tags
    .map((tag) => `v=FORSALE1;${tag}`)
    .filter((value) => value.length <= MAX_VALUE_LENGTH)
    .map((value) => ({
      type: 'TXT',
      host: '_for-sale',
      value,
      ttl: MIN_TTL,
      managedBy: 'listing',
    }));
}
