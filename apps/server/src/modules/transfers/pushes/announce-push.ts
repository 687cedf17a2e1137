import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { publishUserEvent } from '../../../infrastructure/events';
import {
  createNotifications,
  type NotificationEvent,
} from '../../notifications/create-notifications';
import type { DomainPush } from './read-pushes';

type Message = Pick<NotificationEvent, 'title' | 'body'>;

/** Refreshes both parties' apps and notifies those that have a message. */
export async function notifyPushParties(
  context: Context,
  transaction: Transaction,
  push: DomainPush,
  messages: { sender?: Message; recipient?: Message },
): Promise<void> {
  const recipients = await transaction
    .selectFrom('users')
    .select('id')
    .where('email', '=', push.recipientEmail)
    .where('emailVerifiedAt', 'is not', null)
    .execute();
  const parties = [
    { userId: push.userId, message: messages.sender },
    ...recipients.map(({ id }) => ({ userId: id, message: messages.recipient })),
  ];
  await publishUserEvent(
    transaction,
    parties.map(({ userId }) => userId),
    { type: 'transfers' },
  );
  await createNotifications(
    context,
    transaction,
    parties.flatMap(({ userId, message }) =>
      message ? { ...message, userId, category: 'transfers', link: '/transfers?tab=accounts' } : [],
    ),
  );
}
