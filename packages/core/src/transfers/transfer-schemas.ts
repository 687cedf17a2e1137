import { z } from 'zod';
import { normalizeName } from '../names/normalize-name';
import { SUPPORTED_TLDS } from '../tlds/tld-codes';
import { authCodeSchema } from './auth-code-schema';

const transferNameSchema = z.string().transform((input, context) => {
  const result = normalizeName(input, SUPPORTED_TLDS);
  if (result.ok) return result.name;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

export const transferPairSchema = z.object({ name: transferNameSchema, authCode: authCodeSchema });

export type TransferPair = z.output<typeof transferPairSchema>;

export const transferRequestSchema = z.object({ items: z.array(transferPairSchema).min(1) });

export const pushRecipientSchema = z.object({
  recipientEmail: z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email('Enter an e-mail address')),
});
