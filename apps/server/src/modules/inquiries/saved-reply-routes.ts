import { savedReplySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createLimitError, createNotFoundError } from '../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';

const MAX_SAVED_REPLY_COUNT = 50;

const tags = ['Inquiries'];
const responseSchema = z.object({ id: z.uuid(), title: z.string(), body: z.string() });

export function registerSavedReplyRoutes(api: Api, { database }: Context): void {
  api.get(
    '/v1/saved-replies',
    {
      schema: {
        summary: 'List saved replies',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(responseSchema) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) => {
        const replies = transaction
          .selectFrom('savedReplies')
          .select(['id', 'title', 'body'])
          .where('userId', '=', userId)
          .orderBy('title')
          .orderBy('id');
        return fetchPage(transaction, replies, query);
      }),
  );

  api.post(
    '/v1/saved-replies',
    {
      schema: {
        summary: 'Save a reply',
        tags,
        body: savedReplySchema,
        response: { 200: responseSchema },
      },
    },
    ({ userId, body }) =>
      database.runAsUser(userId, async (transaction) => {
        const replies = await transaction
          .selectFrom('savedReplies')
          .select('id')
          .where('userId', '=', userId)
          .execute();
        if (replies.length >= MAX_SAVED_REPLY_COUNT) {
          const detail = `You can keep up to ${MAX_SAVED_REPLY_COUNT} saved replies.`;
          throw createLimitError(detail);
        }
        return transaction
          .insertInto('savedReplies')
          .values({ ...body, userId })
          .returningAll()
          .executeTakeFirstOrThrow();
      }),
  );

  api.delete(
    '/v1/saved-replies/:id',
    {
      schema: {
        summary: 'Delete a saved reply',
        tags,
        params: idParamsSchema,
        response: emptyResponses,
      },
    },
    async ({ userId, params }, reply) => {
      await database.runAsUser(userId, (transaction) =>
        transaction
          .deleteFrom('savedReplies')
          .where('userId', '=', userId)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(() => createNotFoundError('saved reply')),
      );
      return reply.status(204).send();
    },
  );
}
