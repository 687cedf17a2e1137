import { z } from 'zod';
import { postalAddressSchema } from '../contacts/postal-address-schema';
import { createRequiredLineSchema } from '../contacts/text-line-schema';

export const paymentProfileDetailsSchema = z.object({
  label: createRequiredLineSchema(40, 'Enter a label, such as Work or Personal'),
  billingName: createRequiredLineSchema(150, 'Enter the name for receipts'),
  billingAddress: postalAddressSchema,
  /** False never unsets the default: another profile has to take its place. */
  isDefault: z.boolean(),
});

export type PaymentProfileDetails = z.output<typeof paymentProfileDetailsSchema>;
