import {
  NOTIFICATION_CATEGORIES,
  isMailRequired,
} from '@domain-manager/core/notifications/notification-categories';
import { z } from 'zod';
import type { Transaction } from '../../infrastructure/database/database';
import { publishUserEvent } from '../../infrastructure/events';
import { createValidationError } from '../../infrastructure/http/problem';

export const preferenceSchema = z.object({
  category: z.enum(NOTIFICATION_CATEGORIES),
  mailEnabled: z.boolean(),
  pushEnabled: z.boolean(),
});

type Preference = z.output<typeof preferenceSchema>;

/** Returns one entry per category. */
export async function listPreferences(
  transaction: Transaction,
  userId: string,
): Promise<Preference[]> {
  const rows = await transaction
    .selectFrom('notificationPreferences')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  return NOTIFICATION_CATEGORIES.map((category) => {
    const row = rows.find((candidate) => candidate.category === category);
    return {
      category,
      mailEnabled: row?.mailEnabled ?? true,
      pushEnabled: row?.pushEnabled ?? true,
    };
  });
}

export async function savePreference(
  transaction: Transaction,
  userId: string,
  preference: Preference,
): Promise<Preference> {
  if (!preference.mailEnabled && isMailRequired(preference.category)) {
    throw createValidationError(
      'mailEnabled',
      "These e-mails protect your names, so they can't be turned off.",
    );
  }
  await transaction
    .insertInto('notificationPreferences')
    .values({ userId, ...preference })
    .onConflict((conflict) => conflict.columns(['userId', 'category']).doUpdateSet(preference))
    .execute();
  await publishUserEvent(transaction, userId, { type: 'notification-preferences' });
  return preference;
}
