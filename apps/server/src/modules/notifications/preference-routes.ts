import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, createSinglePage } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { listPreferences, preferenceSchema, savePreference } from './preferences';

const tags = ['Notifications'];

export function registerPreferenceRoutes(api: Api, { database }: Context): void {
  api.get(
    '/v1/notification-preferences',
    {
      schema: {
        summary: 'List the mail and push preferences of every category',
        tags,
        response: { 200: createPageSchema(preferenceSchema) },
      },
    },
    async ({ userId }) => {
      const items = await database.runAsUser(userId, (transaction) =>
        listPreferences(transaction, userId),
      );
      return createSinglePage(items);
    },
  );

  api.put(
    '/v1/notification-preferences/:category',
    {
      schema: {
        summary: "Set a category's mail and push preferences",
        tags,
        params: preferenceSchema.pick({ category: true }),
        body: preferenceSchema.omit({ category: true }),
        response: { 200: preferenceSchema },
      },
    },
    ({ userId, params, body }) =>
      database.runAsUser(userId, (transaction) =>
        savePreference(transaction, userId, { ...params, ...body }),
      ),
  );

  api.put(
    '/v1/push-token',
    {
      schema: {
        summary: "Register this device's Expo push token",
        tags,
        body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/) }),
        response: emptyResponses,
      },
    },
    async ({ principal, body }, reply) => {
      if (principal.kind !== 'session') throw createNotFoundError('device');
      const { userId, sessionId } = principal;
      // The system scope lets a device move from the account that it was signed in to before.
      await database.runAsSystem((transaction) =>
        transaction
          .insertInto('pushTokens')
          .values({ token: body.token, userId, sessionId })
          .onConflict((conflict) => conflict.column('token').doUpdateSet({ userId, sessionId }))
          .execute(),
      );
      return reply.status(204).send();
    },
  );
}
