import { subMinutes } from 'date-fns';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { createNotifications } from '../notifications/create-notifications';
import { insertSecurityEvent, recordSecurityEvent } from './record-security-event';

const MERGE_WINDOW_MINUTES = 10;

/** Logs and mails an unlock of `names`. The batches of a bulk job merge into one entry and mail. */
export async function recordDomainUnlocks(
  context: Context,
  transaction: Transaction,
  userId: string,
  names: readonly string[],
): Promise<void> {
  if (names.length === 0) return;
  const event = { type: 'domain_unlocked', detail: names[0], domainCount: names.length } as const;
  if (names.length === 1) return recordSecurityEvent(context, transaction, { userId }, event);

  // Serializes concurrent batches, so that each sees the entry of the first.
  await transaction
    .selectFrom('securitySettings')
    .select('userId')
    .where('userId', '=', userId)
    .forUpdate()
    .execute();
  const latestEventId = transaction
    .selectFrom('securityEvents')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1);
  const mergedEvent = await transaction
    .updateTable('securityEvents')
    .set((builder) => ({ domainCount: builder('domainCount', '+', names.length) }))
    .where('userId', '=', userId)
    .where('id', '=', latestEventId)
    .where('type', '=', event.type)
    .where('createdAt', '>', subMinutes(context.clock.now(), MERGE_WINDOW_MINUTES))
    .returning('id')
    .executeTakeFirst();
  if (!mergedEvent) await insertSecurityEvent(context, transaction, { userId }, event);

  await createNotifications(
    context,
    transaction,
    names.map((name) => ({
      userId,
      category: 'security',
      title: `Domain unlocked: ${name}`,
      body: "An unlocked name can be transferred away. If this wasn't you, lock it again and change your password.",
      link: `/domains/${name}`,
      domainName: name,
      digest: { title: '{count} domains unlocked', link: '/domains?locked=false' },
    })),
  );
}
