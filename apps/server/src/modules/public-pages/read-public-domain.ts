import type { LandingTheme } from '@domain-manager/core/listings/landing-themes';
import type { ListingTerms } from '@domain-manager/core/listings/listing';

/** What a buyer may see of a listing, with the seller's defaults applied. */
export interface PublicListing extends Omit<
  ListingTerms,
  'floorPriceMinor' | 'autoAccept' | 'autoCounterMinor'
> {
  id: string;
  name: string;
  theme: LandingTheme;
}
