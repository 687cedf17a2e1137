import { listingParamsSchema } from '@domain-manager/core/listings/listing-schemas';
import { z } from 'zod';
import { findUsage } from '../../dns/find-usage';
import { usesOurNameservers } from '../../domains/our-nameservers';
import { DELISTED_FIELDS } from '../listing';
import { createListingAction } from './create-listing-action';

export const listForSaleAction = createListingAction({
  name: 'list_for_sale',
  paramsSchema: listingParamsSchema,
  async createUpdater({ showsLandingPage, publishesForSaleRecord, ...terms }, scope, domains) {
    const usage =
      showsLandingPage === 'unless_in_use' ? await findUsage(scope, domains) : undefined;
    return (listing, domain) => {
      if (
        terms.priceMinor === undefined &&
        listing.priceMinor !== null &&
        listing.currency !== terms.currency
      ) {
        return {
          code: 'currency_mismatch',
          message: `Its price is in ${listing.currency}. Enter a price in ${terms.currency}.`,
        };
      }
      const isServed = usesOurNameservers(scope.context, domain);
      const isUnused = isServed && usage !== undefined && !usage.detailById.has(domain.id);
      return {
        ...listing,
        ...terms,
        active: true,
        showsLandingPage:
          typeof showsLandingPage === 'boolean'
            ? showsLandingPage
            : listing.showsLandingPage || isUnused,
        publishesForSaleRecord:
          isServed && (publishesForSaleRecord ?? listing.publishesForSaleRecord),
      };
    };
  },
});

export const delistAction = createListingAction({
  name: 'delist',
  paramsSchema: z.object({}).default({}),
  createUpdater: () => (listing) => ({ ...listing, ...DELISTED_FIELDS }),
});
