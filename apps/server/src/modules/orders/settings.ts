import { z } from 'zod';

export const receiptSettings = z.object({
  /** The operator's legal name, address and tax number, with `|` between lines. */
  RECEIPT_ISSUER: z.string().min(1).default('Domain Manager'),
});
