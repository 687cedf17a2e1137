import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import type { Contact } from './contact';
import { postalAddressSchema } from './postal-address-schema';
import { createOptionalLineSchema, createRequiredLineSchema } from './text-line-schema';

/** A number without a calling code is read as a national number of the address's country. */
function normalizePhone({ phone, address: { countryCode } }: Contact): string | undefined {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const number = parsePhoneNumberFromString(phone, { defaultCountry, extract: false });
  return number?.isPossible()
    ? `+${number.countryCallingCode}.${number.nationalNumber}`
    : undefined;
}

export const contactSchema = z
  .object({
    firstName: createRequiredLineSchema(120, 'Enter the first name.'),
    lastName: createRequiredLineSchema(120, 'Enter the last name.'),
    organization: createOptionalLineSchema(255),
    email: z.string().trim().max(254).check(z.email('Enter an e-mail address.')),
    phone: z.string().trim(),
    address: postalAddressSchema,
  })
  .refine((contact) => normalizePhone(contact) !== undefined, {
    path: ['phone'],
    message: 'Enter a full phone number, such as +1 202 555 0142.',
  })
  .overwrite((contact) => ({ ...contact, phone: normalizePhone(contact) ?? contact.phone }));
