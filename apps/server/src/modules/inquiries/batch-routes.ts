import { declineSchema, replySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import {
  batchResultSchema,
  createBatchSchema,
  runBatch,
} from '../../infrastructure/http/run-batch';
import { requireRecentAuthentication } from '../accounts/guards';
import { answerInquiry, expectedOfferSchema, markInquiryRead } from './answer-inquiry';
import { counterWithAskingPrice, declineOffer, sendReply } from './seller-responses';

const RESPONSES = {
  reply: sendReply,
  counter_with_asking_price: counterWithAskingPrice,
  decline: declineOffer,
};

const bodySchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('mark_read'), items: createBatchSchema(idParamsSchema) }),
  replySchema.extend({ action: z.literal('reply'), items: createBatchSchema(idParamsSchema) }),
  declineSchema.extend({
    action: z.enum(['counter_with_asking_price', 'decline']),
    items: createBatchSchema(idParamsSchema.extend({ expected: expectedOfferSchema })),
  }),
]);

export function registerInquiryBatchRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/inquiries/batch',
    {
      schema: {
        summary: 'Answer several inquiries, or mark them as read',
        tags: ['Inquiries'],
        body: bodySchema,
        response: { 200: batchResultSchema },
      },
    },
    (request) => {
      const { userId, body } = request;
      if (body.action === 'counter_with_asking_price') requireRecentAuthentication(request);
      return runBatch(context, request, body.items, (item) =>
        body.action === 'mark_read'
          ? markInquiryRead(context, userId, item.id)
          : answerInquiry(
              context,
              { ...item, userId, message: body.message },
              RESPONSES[body.action],
            ),
      );
    },
  );
}
