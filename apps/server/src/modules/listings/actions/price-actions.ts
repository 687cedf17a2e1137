import {
  adjustPriceParamsSchema,
  importPricesParamsSchema,
  setPriceParamsSchema,
} from '@domain-manager/core/listings/listing-schemas';
import { adjustPrice, applyPrice } from '@domain-manager/core/listings/price-rules';
import { MAX_AMOUNT_MINOR } from '@domain-manager/core/money/currency';
import type { Refusal } from '../../domains/restrictions';
import { getSaleDefaults } from '../sale-defaults';
import { createListingAction } from './create-listing-action';

const NOT_LISTED: Refusal = { code: 'not_listed', message: "This name isn't listed for sale." };

export const setPriceAction = createListingAction({
  name: 'set_price',
  paramsSchema: setPriceParamsSchema,
  changesOnlyPrices: true,
  createUpdater:
    ({ priceMinor, currency }) =>
    (listing) =>
      listing.active ? applyPrice({ ...listing, currency }, priceMinor) : NOT_LISTED,
});

export const adjustPriceAction = createListingAction({
  name: 'adjust_price',
  paramsSchema: adjustPriceParamsSchema,
  changesOnlyPrices: true,
  createUpdater:
    ({ percent, rounding }) =>
    (listing) => {
      if (!listing.active) return NOT_LISTED;
      if (listing.priceMinor === null)
        return { code: 'no_price', message: 'This listing has no price.' };
      return applyPrice(
        listing,
        Math.min(adjustPrice(listing.priceMinor, percent, rounding), MAX_AMOUNT_MINOR),
      );
    },
});

export const importPricesAction = createListingAction({
  name: 'import_prices',
  paramsSchema: importPricesParamsSchema,
  async createUpdater({ prices, listsUnlisted }, { transaction, userId }) {
    const { method, currency, minOfferMinor } = await getSaleDefaults(transaction, userId);
    return (listing, domain) => {
      const entry = prices[domain.name];
      if (!entry)
        return { code: 'no_price', message: 'The price list has no price for this name.' };
      if (!listing.active && !listsUnlisted) return NOT_LISTED;
      const activeListing = listing.active
        ? listing
        : { ...listing, active: true, method, currency, minOfferMinor };
      return applyPrice({ ...activeListing, ...entry }, entry.priceMinor);
    };
  },
});
