import type { Forwarding } from '@domain-manager/core/dns/forwarding';
import type { LandingTheme } from '@domain-manager/core/listings/landing-themes';
import type { ListingTerms } from '@domain-manager/core/listings/listing';
import { INITIAL_SALE_DEFAULTS } from '@domain-manager/core/listings/listing-schemas';
import type { Transaction } from '../../infrastructure/database/database';
import { getForwarding, readForwardingChain } from '../dns/forwarding';
import { isPublicListing } from '../listings/listing';

/** What a buyer may see of a listing, with the seller's defaults applied. */
export interface PublicListing extends Omit<
  ListingTerms,
  'floorPriceMinor' | 'autoAccept' | 'autoCounterMinor'
> {
  name: string;
  theme: LandingTheme;
}

export interface PublicForwarding extends Forwarding {
  /** A loop through another account's domain is not visible when forwarding is saved. */
  isLoop: boolean;
}

export async function readPublicListing(
  transaction: Transaction,
  name: string,
): Promise<(PublicListing & { id: string; userId: string }) | undefined> {
  return transaction
    .selectFrom('listings')
    .leftJoin('saleDefaults', 'saleDefaults.userId', 'listings.userId')
    .select(({ fn, val }) => [
      'listings.id',
      'listings.userId',
      'listings.name',
      'listings.method',
      'listings.currency',
      'listings.priceMinor',
      'listings.minOfferMinor',
      'listings.leaseMonthCount',
      fn.coalesce('listings.headline', 'saleDefaults.headline').as('headline'),
      fn
        .coalesce('listings.theme', 'saleDefaults.theme', val(INITIAL_SALE_DEFAULTS.theme))
        .as('theme'),
    ])
    .where('listings.name', '=', name)
    .where(isPublicListing)
    .executeTakeFirst();
}

export async function readPublicForwarding(
  transaction: Transaction,
  name: string,
): Promise<PublicForwarding | undefined> {
  const domain = await transaction
    .selectFrom('servedDomains')
    .select(['forwardingUrl', 'forwardingType', 'forwardingKeepsPath'])
    .where('name', '=', name)
    .$castTo<Parameters<typeof getForwarding>[0]>()
    .executeTakeFirst();
  const forwarding = domain && getForwarding(domain);
  if (!forwarding) return undefined;
  return {
    ...forwarding,
    isLoop: (await readForwardingChain(transaction, forwarding.url)).has(name),
  };
}
