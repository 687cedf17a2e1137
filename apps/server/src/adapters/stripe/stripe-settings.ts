import { z } from 'zod';
import { commaSeparatedSchema, positiveIntegerSchema } from '../../infrastructure/configuration';

export const stripeSettings = z
  .object({
    STRIPE_SECRET_KEY: z.string().regex(/^[sr]k_/, 'expected a key that starts with sk_ or rk_'),
    STRIPE_WEBHOOK_SECRETS: commaSeparatedSchema.pipe(
      z.array(z.string().startsWith('whsec_')).min(1),
    ),
    STRIPE_API_URL: z.url({ protocol: /^https?$/ }).default('https://api.stripe.com'),
    STRIPE_TIMEOUT_MS: positiveIntegerSchema.default(20_000),
    STRIPE_IBAN_COUNTRY: z.string().length(2).default('DE'),
  })
  .transform((variables) => ({
    secretKey: variables.STRIPE_SECRET_KEY,
    /** The account endpoint and the Connect endpoint each have a signing secret. */
    webhookSecrets: variables.STRIPE_WEBHOOK_SECRETS,
    apiUrl: new URL(variables.STRIPE_API_URL),
    timeoutMs: variables.STRIPE_TIMEOUT_MS,
    /** The country of the IBAN that receives bank transfers in EUR. */
    ibanCountry: variables.STRIPE_IBAN_COUNTRY,
  }));

export type StripeSettings = z.output<typeof stripeSettings>;
