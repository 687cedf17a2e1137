/** Later offers of an inquiry wait for the seller, so that a buyer cannot bisect the floor price. */
const MAX_ANSWERED_OFFER_COUNT = 3;

interface NegotiationRules {
  floorPriceMinor: number | null;
  autoAccept: boolean;
  autoCounterMinor: number | null;
  /** The end of the hold that follows a suspicious price change. */
  purchasableAt: Date | null;
}

interface Negotiation {
  offerMinor: number;
  /** Includes the offer that is being answered. */
  offerCount: number;
  hasCounter: boolean;
  hasManualResponse: boolean;
}

interface AutomaticResponse {
  action: 'accept' | 'counter';
  amountMinor: number;
}

export function isPriceOnHold(listing: { purchasableAt: Date | null }, now: Date): boolean {
  return listing.purchasableAt !== null && listing.purchasableAt > now;
}

/** Returns null if the offer is left to the seller. */
export function getAutomaticResponse(
  rules: NegotiationRules,
  negotiation: Negotiation,
  now: Date,
): AutomaticResponse | null {
  if (rules.floorPriceMinor === null || isPriceOnHold(rules, now)) return null;
  if (negotiation.hasManualResponse || negotiation.offerCount > MAX_ANSWERED_OFFER_COUNT) {
    return null;
  }
  if (negotiation.offerMinor >= rules.floorPriceMinor) {
    return rules.autoAccept ? { action: 'accept', amountMinor: negotiation.offerMinor } : null;
  }
  if (rules.autoCounterMinor === null || negotiation.hasCounter) return null;
  return { action: 'counter', amountMinor: rules.autoCounterMinor };
}
