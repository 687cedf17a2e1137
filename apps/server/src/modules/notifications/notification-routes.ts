import { NOTIFICATION_CATEGORIES } from '@domain-manager/core/notifications/notification-categories';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { formatNotification, type NotificationRow } from './format-notification';
import { countUnreadNotifications, markNotificationsRead } from './read-state';

const tags = ['Notifications'];
const unreadCountSchema = z.object({ unreadCount: z.number() });
const contentSchema = z.object({ title: z.string(), body: z.string(), link: z.string() });
const notificationSchema = contentSchema.extend({
  id: z.uuid(),
  category: z.enum(NOTIFICATION_CATEGORIES),
  eventCount: z.number(),
  unread: z.boolean(),
  createdAt: z.date(),
});

type Notification = z.output<typeof notificationSchema>;

function toNotification(row: NotificationRow): Notification {
  const { id, category, eventCount, createdAt, readAt } = row;
  return { id, category, eventCount, createdAt, unread: !readAt, ...formatNotification(row) };
}

async function getNotification(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<Notification> {
  const row = await transaction
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('notification'));
  return toNotification(row);
}

export function registerNotificationRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/notifications',
    {
      schema: {
        summary: 'List notifications, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ userId, query }) =>
      runAsUser(userId, async (transaction) => {
        const rows = transaction
          .selectFrom('notifications')
          .selectAll()
          .where('userId', '=', userId)
          .orderBy('sequenceNumber', 'desc');
        const page = await fetchPage(transaction, rows, query);
        return { ...page, items: page.items.map(toNotification) };
      }),
  );

  api.get(
    '/v1/notifications/unread-count',
    {
      schema: { summary: 'Count unread notifications', tags, response: { 200: unreadCountSchema } },
    },
    ({ userId }) =>
      runAsUser(userId, (transaction) => countUnreadNotifications(transaction, userId)),
  );

  api.post(
    '/v1/notifications/read',
    {
      schema: {
        summary: 'Mark notifications as read; all of them when ids is absent',
        tags,
        body: z.object({ ids: z.array(z.uuid()).min(1).max(1000).optional() }),
        response: { 200: unreadCountSchema },
      },
    },
    ({ userId, body }) => markNotificationsRead(context, userId, body.ids),
  );

  api.get(
    '/v1/notifications/:id',
    {
      schema: {
        summary: 'Get a notification',
        tags,
        params: idParamsSchema,
        response: { 200: notificationSchema },
      },
    },
    ({ userId, params }) =>
      runAsUser(userId, (transaction) => getNotification(transaction, userId, params.id)),
  );

  api.get(
    '/v1/notifications/:id/events',
    {
      schema: {
        summary: 'List the events of a digest',
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(contentSchema.extend({ id: z.number() })) },
      },
    },
    ({ userId, params, query }) =>
      runAsUser(userId, async (transaction) => {
        const { id } = await getNotification(transaction, userId, params.id);
        const events = transaction
          .selectFrom('notificationEvents')
          .select(['id', 'title', 'body', 'link'])
          .where('userId', '=', userId)
          .where('notificationId', '=', id)
          .orderBy('id');
        return fetchPage(transaction, events, query);
      }),
  );
}
