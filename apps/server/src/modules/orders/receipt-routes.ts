import { addHours } from 'date-fns';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createTextResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import type { Order } from './order-rows';
import { getOrderDetail } from './read-orders';
import { RECEIPT_CONTENT_SECURITY_POLICY, renderReceipt } from './render-receipt';
import { receiptSettings } from './settings';

const tokenSchema = z.object({
  receiptOrderId: z.uuid(),
  userId: z.uuid(),
  expiresAt: z.coerce.date(),
});

/** A browser tab sends no bearer token, so the URL carries an encrypted, expiring one. */
export function createReceiptUrl(
  { encryption, clock, configuration }: Context,
  { id, userId }: Order,
): string {
  const token: z.output<typeof tokenSchema> = {
    receiptOrderId: id,
    userId,
    expiresAt: addHours(clock.now(), 1),
  };
  return `${configuration.publicUrl}/v1/orders/${id}/receipt?token=${encryption.encrypt(JSON.stringify(token))}`;
}

export function registerReceiptRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/orders/:id/receipt',
    {
      config: { public: true },
      schema: {
        summary: "Show the printable receipt at an order's `receiptUrl`",
        description: 'An invalid or expired token redirects to the order in the app.',
        tags: ['Orders'],
        response: createTextResponses('text/html'),
        params: idParamsSchema,
        querystring: z.object({ token: z.string().max(1000) }),
      },
    },
    async ({ params: { id }, query }, reply) => {
      const [, token] = attempt(() =>
        tokenSchema.parse(JSON.parse(context.encryption.decrypt(query.token))),
      );
      if (token?.receiptOrderId !== id || token.expiresAt <= context.clock.now()) {
        return reply.redirect(`${context.configuration.appUrl}/orders/${id}`);
      }
      const order = await context.database.runAsUser(token.userId, (transaction) =>
        getOrderDetail(transaction, token.userId, id),
      );
      return reply
        .headers({
          'cache-control': 'no-store',
          'content-security-policy': RECEIPT_CONTENT_SECURITY_POLICY,
        })
        .type('text/html; charset=utf-8')
        .send(renderReceipt(order, context.getSettings(receiptSettings).RECEIPT_ISSUER.split('|')));
    },
  );
}
