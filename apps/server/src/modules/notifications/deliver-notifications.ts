import { isMailRequired } from '@domain-manager/core/notifications/notification-categories';
import { partition, sortBy } from 'es-toolkit';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import { enqueueMail } from '../../infrastructure/mail/outbox';
import { getUserEmail } from '../../infrastructure/user-email';
import {
  MAX_SEPARATE_MESSAGE_COUNT,
  formatNotification,
  formatSummary,
  type NotificationContent,
  type NotificationRow,
} from './format-notification';
import { listPreferences } from './preferences';
import { deliverNotificationsTask, sendPushTask } from './tasks';

const MAX_MAILED_EVENT_COUNT = 50;

/** The mail of a digest has the text of its first events, where push has only a few names. */
async function formatMail(
  transaction: Transaction,
  row: NotificationRow,
): Promise<NotificationContent> {
  const content = formatNotification(row);
  if (row.eventCount === 1) return content;
  const events = await transaction
    .selectFrom('notificationEvents')
    .select(['title', 'body'])
    .where('userId', '=', row.userId)
    .where('notificationId', '=', row.id)
    .orderBy('id')
    .limit(MAX_MAILED_EVENT_COUNT)
    .execute();
  const paragraphs = events.map(({ title, body }) => `${title}\n${body}`);
  if (row.eventCount > events.length) {
    paragraphs.push(
      `These are the first ${events.length}. Notifications in the app lists them all.`,
    );
  }
  return { ...content, body: paragraphs.join('\n\n') };
}

async function enqueueNotificationMail(
  context: Context,
  transaction: Transaction,
  userId: string,
  rows: NotificationRow[],
): Promise<void> {
  if (rows.length === 0) return;
  // A burst of other notifications must not hide one that protects a name.
  const [requiredRows, optionalRows] = partition(rows, (row) => isMailRequired(row.category));
  const hasSummary = optionalRows.length > MAX_SEPARATE_MESSAGE_COUNT;
  const contents = hasSummary ? [formatSummary(optionalRows)] : [];
  for (const row of hasSummary ? requiredRows : rows) {
    contents.push(await formatMail(transaction, row));
  }

  const email = await getUserEmail(transaction, userId);
  await enqueueMail(
    context,
    transaction,
    contents.map(({ title, body, link }) => ({
      to: email,
      subject: title,
      paragraphs: body.split('\n\n'),
      action: { label: 'Open in Domain Manager', url: context.configuration.appUrl + link },
    })),
  );
}

/** Enqueues mail and push for the user's due notifications, exactly once each. */
export function deliverNotifications(
  context: Context,
  { userId }: { userId: string },
): Promise<void> {
  return context.database.runAsUser(userId, async (transaction) => {
    const dueRows = await transaction
      .updateTable('notifications')
      .set({ deliverAt: null, acceptsEvents: false })
      .where('userId', '=', userId)
      .where('deliverAt', '<=', context.clock.now())
      .returningAll()
      .execute();
    if (dueRows.length === 0) return;

    const preferences = await listPreferences(transaction, userId);
    const selectRows = (channel: 'mailEnabled' | 'pushEnabled'): NotificationRow[] =>
      sortBy(dueRows, ['sequenceNumber']).filter((row) =>
        preferences.some((entry) => entry.category === row.category && entry[channel]),
      );

    const mailRows = selectRows('mailEnabled').filter((row) => !row.isAlreadyMailed);
    await enqueueNotificationMail(context, transaction, userId, mailRows);
    const notificationIds = selectRows('pushEnabled').map((row) => row.id);
    if (notificationIds.length > 0) {
      await sendPushTask.enqueue(transaction, { userId, notificationIds });
    }
  });
}

export function enqueueDueDeliveries(context: Context): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    const recipients = await transaction
      .selectFrom('notifications')
      .select('userId')
      .distinct()
      .where('deliverAt', '<=', context.clock.now())
      .execute();
    await deliverNotificationsTask.enqueueMany(
      transaction,
      recipients.map((payload) => ({ payload })),
    );
  });
}
