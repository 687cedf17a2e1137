import { z } from 'zod';

import { createOptionalLineSchema } from '../contacts/text-line-schema';
import { DEFAULT_CURRENCY } from '../money/currency';
import { amountMinorSchema, currencySchema } from '../money/money-schemas';
import { MAX_LEASE_MONTH_COUNT, MIN_LEASE_MONTH_COUNT } from '../sales/lease-schedule';
import { findListingIssues } from './find-listing-issues';
import { LANDING_THEMES } from './landing-themes';
import { SALE_METHODS } from './listing';
import { PRICE_ROUNDINGS } from './price-rules';

const MONTH_COUNT_MESSAGE = `Enter ${MIN_LEASE_MONTH_COUNT} to ${MAX_LEASE_MONTH_COUNT} months.`;
const PERCENT_MESSAGE = 'Enter a cut of up to 99% or a rise of up to 1,000%.';

const headlineSchema = createOptionalLineSchema(200).unwrap();

/** An absent field keeps the listing's current value. */
export const listingParamsSchema = z
  .object({
    method: z.enum(SALE_METHODS),
    currency: currencySchema,
    priceMinor: amountMinorSchema.nullish(),
    minOfferMinor: amountMinorSchema.nullish(),
    leaseMonthCount: z
      .int(MONTH_COUNT_MESSAGE)
      .min(MIN_LEASE_MONTH_COUNT, MONTH_COUNT_MESSAGE)
      .max(MAX_LEASE_MONTH_COUNT, MONTH_COUNT_MESSAGE)
      .optional(),
    headline: headlineSchema.optional(),
    theme: z.enum(LANDING_THEMES).nullish(),
    floorPriceMinor: amountMinorSchema.nullish(),
    autoAccept: z.boolean().optional(),
    autoCounterMinor: amountMinorSchema.nullish(),
    showsLandingPage: z.union([z.boolean(), z.literal('unless_in_use')]).optional(),
    publishesForSaleRecord: z.boolean().optional(),
  })
  .superRefine((terms, context) => {
    for (const { field, message } of findListingIssues(terms)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

export const setPriceParamsSchema = z.object({
  priceMinor: amountMinorSchema,
  currency: currencySchema,
});

export const adjustPriceParamsSchema = z.object({
  percent: z
    .number(PERCENT_MESSAGE)
    .min(-99, PERCENT_MESSAGE)
    .max(1000, PERCENT_MESSAGE)
    .refine((percent) => percent !== 0, PERCENT_MESSAGE),
  rounding: z.enum(PRICE_ROUNDINGS).default('nearest_1'),
});

const priceEntrySchema = z.object({
  priceMinor: amountMinorSchema,
  /** Defaults to the listing's currency. */
  currency: currencySchema.optional(),
});

export type PriceEntry = z.infer<typeof priceEntrySchema>;

export const importPricesParamsSchema = z.object({
  /** Keyed by punycode name. */
  prices: z
    .record(z.string().regex(/^[a-z\d.-]{3,253}$/), priceEntrySchema)
    .refine(
      (prices) => Object.keys(prices).length > 0,
      'Choose a file or paste at least one price.',
    ),
  /** Also lists, with the seller's defaults, names that are not for sale. */
  listsUnlisted: z.boolean().default(false),
});

export const saleDefaultsSchema = z.object({
  method: z.enum(SALE_METHODS),
  currency: currencySchema,
  minOfferMinor: amountMinorSchema.nullable(),
  theme: z.enum(LANDING_THEMES),
  headline: headlineSchema,
});

export type SaleDefaults = z.infer<typeof saleDefaultsSchema>;

export const INITIAL_SALE_DEFAULTS: SaleDefaults = {
  method: 'buy_now',
  currency: DEFAULT_CURRENCY,
  minOfferMinor: null,
  theme: 'plain',
  headline: null,
};
