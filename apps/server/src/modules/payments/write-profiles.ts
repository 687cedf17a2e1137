import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import type { Context } from '../../infrastructure/context';
import { acquireAdvisoryLock } from '../../infrastructure/database/advisory-lock';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { ProblemError } from '../../infrastructure/http/problem';
import type { SavedCard } from '../../interfaces/payment-gateway';
import { callGateway } from './call-gateway';
import {
  getPaymentProfile,
  getSavedCard,
  listPaymentProfiles,
  type PaymentProfile,
} from './read-profiles';
import { deleteGatewayCardTask } from './tasks';

/** Serializes changes to the profiles of `userId`, so that exactly one of them is the default. */
async function beginProfileChange(transaction: Transaction, userId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `payment-profiles:${userId}`);
  await publishUserEvent(transaction, userId, { type: 'payment-profiles' });
}

async function setDefaultProfile(
  transaction: Transaction,
  userId: string,
  profileId: string,
): Promise<void> {
  const update = transaction.updateTable('paymentProfiles').where('userId', '=', userId);
  // Two statements, because the unique index is checked row by row.
  await update.set({ isDefault: false }).where('isDefault', '=', true).execute();
  await update.set({ isDefault: true }).where('id', '=', profileId).execute();
}

/** A user's first profile becomes the default. */
export async function insertPaymentProfile(
  context: Context,
  transaction: Transaction,
  {
    id,
    userId,
    details,
    card,
  }: { id: string; userId: string; details: PaymentProfileDetails; card: SavedCard },
): Promise<void> {
  await beginProfileChange(transaction, userId);
  const isFirst = (await listPaymentProfiles(transaction, userId)).length === 0;
  await transaction
    .insertInto('paymentProfiles')
    .values({
      id,
      userId,
      label: details.label,
      billingName: details.billingName,
      billingAddress: JSON.stringify(details.billingAddress),
      processorCustomerRef: card.customerRef,
      paymentMethodRef: card.paymentMethodRef,
      cardBrand: card.brand,
      cardLast4: card.last4,
      cardExpiryMonth: card.expiryMonth,
      cardExpiryYear: card.expiryYear,
      isDefault: isFirst,
      createdAt: context.clock.now(),
    })
    .execute();
  if (details.isDefault && !isFirst) await setDefaultProfile(transaction, userId, id);
}

export async function updatePaymentProfile(
  context: Context,
  userId: string,
  profileId: string,
  { label, billingName, billingAddress, isDefault }: Partial<PaymentProfileDetails>,
): Promise<PaymentProfile> {
  if (billingName || billingAddress) {
    const profile = await context.database.runAsUser(userId, (transaction) =>
      getPaymentProfile(transaction, userId, profileId),
    );
    await callGateway(context, (gateway) =>
      gateway.updateProfile(getSavedCard(profile), {
        name: billingName ?? profile.billingName,
        address: billingAddress ?? profile.billingAddress,
      }),
    );
  }
  return context.database.runAsUser(userId, async (transaction) => {
    await beginProfileChange(transaction, userId);
    const profile = await getPaymentProfile(transaction, userId, profileId);
    await transaction
      .updateTable('paymentProfiles')
      .set({
        label: label ?? profile.label,
        billingName,
        billingAddress: billingAddress && JSON.stringify(billingAddress),
      })
      .where('id', '=', profileId)
      .execute();
    if (isDefault) await setDefaultProfile(transaction, userId, profileId);
    return getPaymentProfile(transaction, userId, profileId);
  });
}

async function requireNoAutoRenewal(transaction: Transaction, userId: string): Promise<void> {
  const domain = await transaction
    .selectFrom('domains')
    .select('id')
    .where('userId', '=', userId)
    .where('autoRenew', '=', true)
    .where('leftAt', 'is', null)
    .where('registrar', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (domain) {
    throw new ProblemError(
      409,
      'payment_profile_required',
      'This is your only card, and auto-renew needs it. Add another card first, or turn off auto-renew for all your domains.',
    );
  }
}

/** Removes the cards of `profiles` from the gateway after the transaction commits. */
export function deleteGatewayCards(
  transaction: Transaction,
  profiles: PaymentProfile[],
): Promise<void> {
  return deleteGatewayCardTask.enqueueMany(
    transaction,
    profiles.map(({ processorCustomerRef, paymentMethodRef }) => ({
      payload: { customerRef: processorCustomerRef, paymentMethodRef },
    })),
  );
}

/** If the profile was the default, the newest remaining profile becomes the default. */
export async function deletePaymentProfile(
  transaction: Transaction,
  userId: string,
  profileId: string,
): Promise<void> {
  await beginProfileChange(transaction, userId);
  const profile = await getPaymentProfile(transaction, userId, profileId);
  await transaction.deleteFrom('paymentProfiles').where('id', '=', profileId).execute();
  const newestProfile = (await listPaymentProfiles(transaction, userId)).at(-1);
  if (!newestProfile) await requireNoAutoRenewal(transaction, userId);
  else if (profile.isDefault) await setDefaultProfile(transaction, userId, newestProfile.id);
  await deleteGatewayCards(transaction, [profile]);
}
