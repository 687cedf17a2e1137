import { z } from 'zod';
import { emailSchema } from '../accounts/email-schema';
import { normalizeName } from '../names/normalize-name';
import { SUPPORTED_TLDS } from '../tlds/tld-codes';
import { authCodeSchema } from './auth-code-schema';
import { parseTransferList } from './parse-transfer-list';

const transferNameSchema = z.string().transform((input, context) => {
  const result = normalizeName(input, SUPPORTED_TLDS);
  if (result.ok) return result.name;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

export const transferPairSchema = z.object({ name: transferNameSchema, authCode: authCodeSchema });

export type TransferPair = z.output<typeof transferPairSchema>;

export const transferRequestSchema = z.object({
  items: z
    .array(transferPairSchema)
    .min(1)
    .superRefine((pairs, context) => {
      const names = new Set<string>();
      for (const [index, { name }] of pairs.entries()) {
        if (names.has(name))
          context.addIssue({
            code: 'custom',
            path: [index, 'name'],
            message: 'This name is listed twice.',
          });
        names.add(name);
      }
    }),
});

/** Parses pasted or imported text into a `TransferList`. */
export const transferListSchema = z.object({ text: z.string() }).transform(({ text }, context) => {
  const result = parseTransferList(text, SUPPORTED_TLDS);
  if (result.ok && result.rows.length + result.rejectedRows.length > 0) return result;
  const message = result.ok ? 'Enter at least one name with its auth code.' : result.message;
  context.addIssue({ code: 'custom', path: ['text'], message });
  return z.NEVER;
});

export const pushRecipientSchema = z.object({
  recipientEmail: emailSchema,
});
