import { DEFAULT_CURRENCY, type Money } from '../money/currency';

export const RENEWAL_SUGGESTIONS = ['renew', 'drop', 'review'] as const;
export type RenewalSuggestion = (typeof RENEWAL_SUGGESTIONS)[number];
export type RenewalDecision = Exclude<RenewalSuggestion, 'review'>;

export const RENEWAL_SUGGESTION_LABELS: Record<RenewalSuggestion, string> = {
  renew: 'Renew',
  drop: 'Drop',
  review: 'Review',
};

const HIGH_VIEW_COUNT = 200;
const LOW_VIEW_COUNT = 25;
const MIN_MEASURED_DAY_COUNT = 90;

interface Demand {
  viewCount: number;
  offerCount: number;
  bestOffer: Money | null;
  renewalPriceMinor: number | null;
  /** The age of the listing if its landing page counts views, and otherwise 0. */
  measuredDayCount: number;
}

/** Suggests `drop` only for a name whose lack of demand was measured, so never for one in use. */
export function suggestRenewal(demand: Demand): RenewalSuggestion {
  const { viewCount, offerCount, bestOffer, renewalPriceMinor, measuredDayCount } = demand;
  if (viewCount >= HIGH_VIEW_COUNT) return 'renew';
  if (offerCount > 0) {
    const isBelowRenewalPrice =
      bestOffer?.currency === DEFAULT_CURRENCY && bestOffer.amountMinor < (renewalPriceMinor ?? 0);
    return isBelowRenewalPrice ? 'review' : 'renew';
  }
  return measuredDayCount >= MIN_MEASURED_DAY_COUNT && viewCount < LOW_VIEW_COUNT
    ? 'drop'
    : 'review';
}
