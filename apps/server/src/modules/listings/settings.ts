import { z } from 'zod';

export const listingSettings = z.object({
  PRICE_HOLD_MINUTES: z.coerce.number().int().min(0).default(60),
});
