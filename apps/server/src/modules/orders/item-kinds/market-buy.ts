import { findActiveListing } from '../../inquiries/listing-rows';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import {
  completeCartPurchase,
  fetchListingAvailability,
  getCartRestriction,
} from '../../sales/checkout/cart-purchases';
import { getMarketListing } from '../../sales/market/read-market';
import type { ItemKind, ItemOutcome, ItemQuote } from '../item-kind';

interface MarketItemData {
  listingId: string;
}

async function quoteListing(
  context: Context,
  transaction: Transaction,
  userId: string,
  name: string,
): Promise<ItemQuote<MarketItemData>> {
  const listing = await findActiveListing(transaction, name);
  if (!listing) return { ok: false, code: 'not_for_sale', message: "This name isn't for sale." };
  const restriction = getCartRestriction(context, listing, userId);
  if (restriction) return { ok: false, ...restriction };
  const { priceMinor, renewPriceMinor, purchaseRestriction } = await getMarketListing(
    context,
    transaction,
    userId,
    listing,
  );
  if (purchaseRestriction !== null || priceMinor === null) {
    return {
      ok: false,
      code: 'not_purchasable',
      message: purchaseRestriction ?? 'This name has no price.',
    };
  }
  return {
    ok: true,
    priceMinor,
    surchargeMinor: 0,
    years: 1,
    minYears: 1,
    maxYears: 1,
    renewPriceMinor: renewPriceMinor ?? 0,
    premium: false,
    data: { listingId: listing.id },
  };
}

export const marketBuyKind: ItemKind<MarketItemData> = {
  kind: 'market_buy',
  requiresContact: true,
  postsLedgerEntries: true,

  quoteItems: (context, userId, items) =>
    context.database.runAsSystem(async (transaction) => {
      const quotes = [];
      for (const { name } of items)
        quotes.push(await quoteListing(context, transaction, userId, name));
      return quotes;
    }),

  async fulfilItems(context, { userId, paymentId, items }) {
    const purchases = await Promise.all(
      items.map(async ({ id, totalMinor, data: { listingId } }) => ({
        orderItemId: id,
        buyerUserId: userId,
        listingId,
        priceMinor: totalMinor,
        paymentId,
        registryAvailability: await fetchListingAvailability(context, listingId),
      })),
    );
    return async (transaction) => {
      const outcomes: ItemOutcome[] = [];
      for (const purchase of purchases)
        outcomes.push(await completeCartPurchase(context, transaction, purchase));
      return outcomes;
    };
  },
};
