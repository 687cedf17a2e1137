import { z } from 'zod';

import type { PostalAddress } from './contact';
import { COUNTRY_NAMES } from './countries';
import { createOptionalLineSchema, createRequiredLineSchema } from './text-line-schema';

/** Length limits are those of RFC 5733. Valid in request and response schemas. */
export const postalAddressSchema = z.object({
  line1: createRequiredLineSchema(255, 'Enter the street address.'),
  line2: createOptionalLineSchema(255),
  city: createRequiredLineSchema(255, 'Enter the city.'),
  region: createOptionalLineSchema(255),
  postalCode: createOptionalLineSchema(16),
  countryCode: z.string().refine((code) => COUNTRY_NAMES.has(code), 'Choose a country.'),
}) satisfies z.ZodType<PostalAddress>;
