import type { PostalAddress } from '@domain-manager/core/contacts/contact';
import type { Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database';
import type { PaymentProfiles } from '../../infrastructure/database/schema.generated';
import { createNotFoundError } from '../../infrastructure/http/problem';
import type { SavedCard } from '../../interfaces/payment-gateway';

export type PaymentProfile = Omit<Selectable<PaymentProfiles>, 'billingAddress'> & {
  billingAddress: PostalAddress;
};

/** Returns the default profile first, then the others from oldest to newest. */
export function listPaymentProfiles(
  transaction: Transaction,
  userId: string,
): Promise<PaymentProfile[]> {
  return transaction
    .selectFrom('paymentProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt')
    .$castTo<PaymentProfile>()
    .execute();
}

export async function getPaymentProfile(
  transaction: Transaction,
  userId: string,
  profileId: string,
): Promise<PaymentProfile> {
  const profile = (await listPaymentProfiles(transaction, userId)).find(
    ({ id }) => id === profileId,
  );
  if (!profile) throw createNotFoundError('payment profile');
  return profile;
}

export function getSavedCard(profile: PaymentProfile): SavedCard {
  return {
    customerRef: profile.processorCustomerRef,
    paymentMethodRef: profile.paymentMethodRef,
    brand: profile.cardBrand,
    last4: profile.cardLast4,
    expiryMonth: profile.cardExpiryMonth,
    expiryYear: profile.cardExpiryYear,
  };
}
