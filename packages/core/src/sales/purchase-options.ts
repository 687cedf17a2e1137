interface ListingTerms {
  method: string;
  priceMinor: number | null;
  minOfferMinor: number | null;
}

interface PurchaseOptions {
  canBuy: boolean;
  canLease: boolean;
  canOffer: boolean;
}

/** The price of a `make_offer` listing is an asking price, at which nobody can buy unasked. */
export function getPurchaseOptions(listing: ListingTerms): PurchaseOptions {
  const canBuy = listing.method !== 'make_offer' && listing.priceMinor !== null;
  return {
    canBuy,
    canLease: canBuy && listing.method === 'lease_to_own',
    canOffer: listing.method === 'make_offer' || listing.minOfferMinor !== null,
  };
}
