import { z } from 'zod';
import { nonNegativeIntegerSchema } from '../../infrastructure/configuration';

export const listingSettings = z.object({
  PRICE_HOLD_MINUTES: nonNegativeIntegerSchema.default(60),
});
