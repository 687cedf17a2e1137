import { postalAddressSchema } from '../contacts/postal-address-schema';

export const payoutAccountSchema = postalAddressSchema.pick({ countryCode: true });
