import { contactSchema } from '@domain-manager/core/contacts/contact-schema';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { positiveIntegerSchema } from '../../infrastructure/configuration';

export const transferSettings = z.object({
  /** A contact in JSON: the registrant of a name whose holder has none, such as an unclaimed one. */
  OPERATOR_CONTACT: z
    .string()
    .transform((text) => attempt((): unknown => JSON.parse(text))[1] ?? text)
    .pipe(contactSchema),
  /** Days for which a recipient can accept a push. */
  DOMAIN_PUSH_EXPIRY_DAYS: positiveIntegerSchema.default(7),
});
