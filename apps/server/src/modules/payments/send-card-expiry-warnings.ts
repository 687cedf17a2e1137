import {
  CARD_EXPIRY_WARNING_MS,
  formatCardExpiry,
} from '@domain-manager/core/payments/card-expiry';
import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import { createNotifications } from '../notifications/create-notifications';

/** Notifies once per card that has expired or expires within `CARD_EXPIRY_WARNING_MS`. */
export async function sendCardExpiryWarnings(context: Context): Promise<void> {
  const now = context.clock.now();
  const warningCutoff = new Date(now.getTime() + CARD_EXPIRY_WARNING_MS);
  await context.database.runAsSystem(async (transaction) => {
    const profiles = await transaction
      .updateTable('paymentProfiles')
      .set({ expiryWarnedAt: now })
      .where('expiryWarnedAt', 'is', null)
      .where(
        sql<boolean>`(card_expiry_year, card_expiry_month) < (${warningCutoff.getUTCFullYear()}, ${warningCutoff.getUTCMonth() + 1})`,
      )
      .returning(['userId', 'label', 'cardLast4', 'cardExpiryMonth', 'cardExpiryYear', 'isDefault'])
      .execute();
    await createNotifications(
      context,
      transaction,
      profiles.map((profile) => ({
        userId: profile.userId,
        category: 'payments',
        title: `Your card ending ${profile.cardLast4} expires ${formatCardExpiry(profile)}`,
        body: profile.isDefault
          ? `Auto-renew charges this card (${profile.label}). Add a new card and make it the default, so that your domains keep renewing.`
          : `Add a new card to replace it (${profile.label}).`,
        link: '/payment-profiles',
      })),
    );
  });
}
