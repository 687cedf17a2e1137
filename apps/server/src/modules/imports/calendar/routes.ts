import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { createNotFoundError } from '../../../infrastructure/http/problem';
import { createTextResponses, emptyResponses } from '../../../infrastructure/http/route-schemas';
import { generateToken, hashToken } from '../../../infrastructure/secret-tokens';
import { requireRecentAuthentication } from '../../accounts/guards';
import { renderCalendar } from './render-calendar';
import { revokeCalendarFeed } from './revoke-calendar-feed';

const tags = ['Exports'];
const FEED_PATH = '/v1/exports/expiries.ics';

export function registerCalendarRoutes(api: Api, context: Context): void {
  const { database } = context;

  api.get(
    '/v1/calendar-feed',
    {
      schema: {
        summary: 'Get the status of the calendar feed',
        tags,
        response: { 200: z.object({ createdAt: z.date().nullable() }) },
      },
    },
    async ({ userId }) => {
      const feed = await database.runAsUser(userId, (transaction) =>
        transaction
          .selectFrom('calendarFeeds')
          .select('createdAt')
          .where('userId', '=', userId)
          .executeTakeFirst(),
      );
      return { createdAt: feed?.createdAt ?? null };
    },
  );

  api.post(
    '/v1/calendar-feed',
    {
      schema: {
        summary: 'Create the calendar link',
        description: 'Revokes the previous link. The URL is returned only here.',
        tags,
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      // The link outlives the session that creates it.
      requireRecentAuthentication(request);
      const { userId } = request;
      const token = generateToken();
      const feed = { userId, tokenHash: hashToken(token), createdAt: context.clock.now() };
      await database.runAsUser(userId, (transaction) =>
        transaction
          .insertInto('calendarFeeds')
          .values(feed)
          .onConflict((conflict) => conflict.column('userId').doUpdateSet(feed))
          .execute(),
      );
      return { url: `${context.configuration.publicUrl}${FEED_PATH}?token=${token}` };
    },
  );

  api.delete(
    '/v1/calendar-feed',
    { schema: { summary: 'Revoke the calendar link', tags, response: emptyResponses } },
    async ({ userId }, reply) => {
      await database.runAsUser(userId, (transaction) => revokeCalendarFeed(transaction, userId));
      return reply.status(204).send();
    },
  );

  api.get(
    FEED_PATH,
    {
      config: { public: true },
      schema: {
        summary: 'Get expiry dates as an iCalendar feed',
        tags,
        querystring: z.object({ token: z.string().max(100) }),
        response: createTextResponses('text/calendar'),
      },
    },
    async ({ query }, reply) => {
      const { userId } = await database.runAsSystem((transaction) =>
        transaction
          .selectFrom('calendarFeeds')
          .innerJoin('users', 'users.id', 'userId')
          .select('userId')
          .where('tokenHash', '=', hashToken(query.token))
          .where('suspendedAt', 'is', null)
          .executeTakeFirstOrThrow(() => createNotFoundError('calendar')),
      );
      const calendar = await renderCalendar(context, userId);
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'no-store')
        .send(calendar);
    },
  );
}
