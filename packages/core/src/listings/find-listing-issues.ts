import { MINOR_UNITS_PER_MAJOR_UNIT } from '../money/currency';
import type { ListingTerms } from './listing';

interface ListingIssue {
  field: keyof ListingTerms;
  message: string;
}

function isGreater(left: number | null | undefined, right: number | null | undefined): boolean {
  return left != null && right != null && left > right;
}

/** Checks the rules between fields. A rule that involves an undefined field is skipped. */
export function findListingIssues(terms: Partial<ListingTerms>): ListingIssue[] {
  const { method, priceMinor, minOfferMinor, floorPriceMinor, autoCounterMinor } = terms;
  const minLeasePriceMinor = (terms.leaseMonthCount ?? 0) * MINOR_UNITS_PER_MAJOR_UNIT;
  const rules: [isViolated: boolean, field: ListingIssue['field'], message: string][] = [
    [
      method !== 'make_offer' && priceMinor === null,
      'priceMinor',
      'This sale method needs a price.',
    ],
    [
      method === 'lease_to_own' && isGreater(minLeasePriceMinor, priceMinor),
      'leaseMonthCount',
      'Each monthly payment must be at least 1.00.',
    ],
    [
      isGreater(minOfferMinor, priceMinor),
      'minOfferMinor',
      'The minimum offer is above the price.',
    ],
    [
      isGreater(floorPriceMinor, priceMinor),
      'floorPriceMinor',
      'The floor price is above the price.',
    ],
    [
      floorPriceMinor === null && (terms.autoAccept === true || autoCounterMinor != null),
      'floorPriceMinor',
      'Automatic replies need a floor price.',
    ],
    [
      isGreater(floorPriceMinor, autoCounterMinor) || isGreater(autoCounterMinor, priceMinor),
      'autoCounterMinor',
      'The counter must be between the floor price and the price.',
    ],
  ];
  return rules
    .filter(([isViolated]) => isViolated)
    .map(([, field, message]) => ({ field, message }));
}
