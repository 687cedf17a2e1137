import { pushRecipientSchema } from '@domain-manager/core/transfers/transfer-schemas';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import {
  createPageSchema,
  fetchPage,
  pageQuerySchema,
} from '../../../infrastructure/http/pagination';
import { emptyResponses, idParamsSchema } from '../../../infrastructure/http/route-schemas';
import { consumeRateLimit } from '../../../infrastructure/rate-limit';
import { requireRecentAuthentication, requireVerifiedEmail } from '../../accounts/guards';
import { selectionSchema } from '../../domains/resolve-selection';
import { acceptPush, cancelPush, declinePush } from './close-push';
import { createPush } from './create-push';
import { isParty, listPushedNames, selectPushes } from './read-pushes';

const tags = ['Transfers'];
const params = idParamsSchema;

/** Each push mails its recipient. */
const PUSH_RATE_LIMIT = { name: 'domain-push', maxCount: 30, windowSeconds: 3600 };

const pushSchema = z.object({
  id: z.uuid(),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  senderEmail: z.string(),
  recipientEmail: z.string(),
  firstDomainName: z.string(),
  domainCount: z.number(),
  createdAt: z.date(),
  expiresAt: z.date(),
});

const ANSWERS = [
  { path: 'accept', summary: 'Accept a push', answerPush: acceptPush },
  { path: 'decline', summary: 'Decline a push', answerPush: declinePush },
  { path: 'cancel', summary: 'Withdraw a push', answerPush: cancelPush },
];

export function registerPushRoutes(api: Api, context: Context): void {
  const { runAsSystem } = context.database;

  api.get(
    '/v1/domain-pushes',
    {
      schema: {
        summary: 'List sent and received pushes, pending ones first',
        tags,
        querystring: pageQuerySchema,
        response: {
          200: createPageSchema(pushSchema.extend({ direction: z.enum(['in', 'out']) })),
        },
      },
    },
    ({ principal, query }) =>
      runAsSystem(async (transaction) => {
        const pushes = selectPushes(transaction)
          .where(isParty(principal))
          .orderBy((builder) => builder('status', '=', 'pending'), 'desc')
          .orderBy('createdAt', 'desc');
        const page = await fetchPage(transaction, pushes, query);
        const items = page.items.map(
          (push) =>
            ({ ...push, direction: push.userId === principal.userId ? 'out' : 'in' }) as const,
        );
        return { ...page, items };
      }),
  );

  api.get(
    '/v1/domain-pushes/:id/names',
    {
      schema: {
        summary: 'List the names of a push',
        tags,
        params,
        response: { 200: z.object({ names: z.array(z.string()) }) },
      },
    },
    async ({ principal, params: { id } }) => ({
      names: await runAsSystem((transaction) => listPushedNames(transaction, principal, id)),
    }),
  );

  api.post(
    '/v1/domain-pushes',
    {
      bodyLimit: 4 * 2 ** 20,
      schema: {
        summary: 'Offer names to another account',
        tags,
        body: pushRecipientSchema.extend({ selection: selectionSchema }),
        response: {
          200: pushSchema.extend({
            rejectedItems: z.array(z.object({ name: z.string(), message: z.string() })),
          }),
        },
      },
    },
    async (request) => {
      requireVerifiedEmail(request);
      requireRecentAuthentication(request);
      await consumeRateLimit(context, PUSH_RATE_LIMIT, request.userId);
      return createPush(context, request.principal, request.body);
    },
  );

  for (const { path, summary, answerPush } of ANSWERS) {
    api.post(
      `/v1/domain-pushes/:id/${path}`,
      { schema: { summary, tags, params, response: emptyResponses } },
      async (request, reply) => {
        await answerPush(context, request.principal, request.params.id);
        return reply.status(204).send();
      },
    );
  }
}
