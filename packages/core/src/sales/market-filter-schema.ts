import { z } from 'zod';
import { SALE_METHODS } from '../listings/listing';
import { amountMinorSchema, currencySchema } from '../money/money-schemas';

const priceBoundSchema = z.coerce.number().pipe(amountMinorSchema).optional();

export const marketFilterSchema = z.object({
  nameContains: z.string().trim().toLowerCase().normalize().max(253).optional(),
  tld: z.string().trim().toLowerCase().max(63).optional(),
  method: z.enum(SALE_METHODS).optional(),
  currency: currencySchema.optional(),
  minPriceMinor: priceBoundSchema,
  maxPriceMinor: priceBoundSchema,
  sort: z.enum(['-createdAt', 'name', 'nameLength', 'priceMinor', '-priceMinor']).optional(),
});

export type MarketFilter = z.output<typeof marketFilterSchema>;
