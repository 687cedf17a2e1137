import { randomUUID } from 'node:crypto';
import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createLimitError } from '../../infrastructure/http/problem';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { getUserEmail } from '../../infrastructure/user-email';
import { callGateway } from './call-gateway';
import { listPaymentProfiles } from './read-profiles';
import { resolveReturnUrl } from './return-urls';
import { insertPaymentProfile } from './write-profiles';

const MAX_PROFILE_COUNT = 20;

/** Limits the use of hosted card entry for testing stolen cards. */
const SETUP_RATE_LIMIT = { name: 'payment-profile-setup', maxCount: 20, windowSeconds: 3600 };

/** Starts hosted card entry. On success the browser returns to `returnUrl` with `setupId` added. */
export async function startProfileSetup(
  context: Context,
  userId: string,
  { returnUrl, ...details }: PaymentProfileDetails & { returnUrl: string },
): Promise<{ id: string; url: string }> {
  await consumeRateLimit(context, SETUP_RATE_LIMIT, userId);
  const id = randomUUID();
  const cancelUrl = resolveReturnUrl(context, returnUrl);
  const successUrl = new URL(returnUrl);
  successUrl.searchParams.set('setupId', id);

  const email = await context.database.runAsUser(userId, async (transaction) => {
    if ((await listPaymentProfiles(transaction, userId)).length >= MAX_PROFILE_COUNT) {
      throw createLimitError(
        `You can keep up to ${MAX_PROFILE_COUNT} payment profiles. Delete one first.`,
      );
    }
    return getUserEmail(transaction, userId);
  });
  const { setupRef, url } = await callGateway(context, (gateway) =>
    gateway.saveProfile({
      idempotencyKey: id,
      email,
      billingDetails: { name: details.billingName, address: details.billingAddress },
      successUrl: resolveReturnUrl(context, successUrl.href),
      cancelUrl,
    }),
  );
  await context.database.runAsUser(userId, (transaction) =>
    transaction
      .insertInto('paymentProfileSetups')
      .values({
        id,
        userId,
        setupRef,
        details: JSON.stringify(details),
        createdAt: context.clock.now(),
      })
      .execute(),
  );
  return { id, url };
}

/** Returns the details of the latest unfinished setup, unless a card has been added since. */
export async function findDraftDetails(
  transaction: Transaction,
  userId: string,
): Promise<PaymentProfileDetails | null> {
  const setup = await transaction
    .selectFrom('paymentProfileSetups')
    .select(['details', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .$castTo<{ details: PaymentProfileDetails; createdAt: Date }>()
    .executeTakeFirst();
  if (!setup) return null;
  const profiles = await listPaymentProfiles(transaction, userId);
  return profiles.some(({ createdAt }) => createdAt > setup.createdAt) ? null : setup.details;
}

/** Replaces a completed setup with a profile of the same id, and deletes an expired one. */
export async function syncProfileSetup(context: Context, setupId: string): Promise<void> {
  const setup = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('paymentProfileSetups')
      .select('setupRef')
      .where('id', '=', setupId)
      .executeTakeFirst(),
  );
  if (!setup) return;
  const state = await context.paymentGateway.getProfileSetup(setup.setupRef);
  if (state.status === 'open') return;

  await context.database.runAsSystem(async (transaction) => {
    const deletedSetup = await transaction
      .deleteFrom('paymentProfileSetups')
      .where('id', '=', setupId)
      .returning(['id', 'userId', 'details'])
      .$castTo<{ id: string; userId: string; details: PaymentProfileDetails }>()
      .executeTakeFirst();
    if (deletedSetup && state.status === 'completed') {
      await insertPaymentProfile(context, transaction, { ...deletedSetup, card: state.card });
    }
  });
}
