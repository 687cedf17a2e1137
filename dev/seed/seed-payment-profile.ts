import { randomUUID } from 'node:crypto';
import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import type { Context } from '@domain-manager/server/infrastructure/context';
import type { SavedCard } from '@domain-manager/server/interfaces/payment-gateway';
import { insertPaymentProfile } from '@domain-manager/server/modules/payments/write-profiles';
import type { Fakes } from '../create-fakes';
import type { CardOptions } from '../fakes/payment-gateway/cards';

export const PAYMENT_PROFILE_DETAILS: PaymentProfileDetails = {
  label: 'Personal',
  billingName: 'Robin Alder',
  billingAddress: {
    line1: '48 Larkspur Lane',
    line2: null,
    city: 'Portland',
    region: 'OR',
    postalCode: '97205',
    countryCode: 'US',
  },
  isDefault: false,
};

/** Gives the user a payment profile, by default with an approving card. */
export async function seedPaymentProfile(
  context: Context,
  fakes: Fakes,
  userId: string,
  options: CardOptions & Partial<PaymentProfileDetails> = {},
): Promise<{ id: string; card: SavedCard }> {
  const id = randomUUID();
  const card = await fakes.paymentGateway.createCard(options);
  const details = { ...PAYMENT_PROFILE_DETAILS, ...options };
  await context.database.runAsUser(userId, (transaction) =>
    insertPaymentProfile(context, transaction, { id, userId, details, card }),
  );
  return { id, card };
}
