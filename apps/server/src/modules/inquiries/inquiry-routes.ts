import {
  declineSchema,
  priceProposalSchema,
  replySchema,
} from '@domain-manager/core/inquiries/inquiry-schemas';
import { INQUIRY_STATUSES } from '@domain-manager/core/inquiries/inquiry-status';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import { requireRecentAuthentication } from '../accounts/guards';
import { answerInquiry, expectedOfferSchema, markInquiryRead } from './answer-inquiry';
import { findOpenLink } from './checkout-links';
import { formatCheckoutLink, getInquiryThread, listInquiries } from './read-inquiries';
import { countUnreadInquiries } from './read-state';
import { checkoutLinkSchema, inquirySummarySchema, inquiryThreadSchema } from './response-schemas';
import {
  declineOffer,
  revokeCheckout,
  sendCheckout,
  sendCounter,
  sendReply,
} from './seller-responses';

const tags = ['Inquiries'];
const params = idParamsSchema;
const precondition = { expected: expectedOfferSchema.optional() };

export function registerInquiryRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/inquiries',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List inquiries, the most recently active first',
        tags,
        querystring: pageQuerySchema.extend({
          status: z.enum(INQUIRY_STATUSES).optional(),
          name: nameSchema.optional(),
        }),
        response: { 200: createPageSchema(inquirySummarySchema) },
      },
    },
    ({ userId, query }) =>
      runAsUser(userId, (transaction) => listInquiries(transaction, userId, query)),
  );

  api.get(
    '/v1/inquiries/unread-count',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Count unread inquiries',
        tags,
        response: { 200: z.object({ unreadCount: z.number() }) },
      },
    },
    ({ userId }) => runAsUser(userId, (transaction) => countUnreadInquiries(transaction, userId)),
  );

  api.get(
    '/v1/inquiries/:id',
    {
      config: { apiScopes: ['read'] },
      schema: { summary: 'Get a thread', tags, params, response: { 200: inquiryThreadSchema } },
    },
    ({ userId, params }) =>
      runAsUser(userId, (transaction) => getInquiryThread(context, transaction, params.id)),
  );

  api.post(
    '/v1/inquiries/:id/read',
    { schema: { summary: 'Mark an inquiry as read', tags, params, response: emptyResponses } },
    async ({ userId, params }, reply) => {
      await markInquiryRead(context, userId, params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/inquiries/:id/messages',
    {
      schema: {
        summary: 'Reply to the buyer',
        tags,
        params,
        body: replySchema,
        response: emptyResponses,
      },
    },
    async ({ userId, params, body }, reply) => {
      await answerInquiry(context, { ...params, ...body, userId }, sendReply);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/inquiries/:id/counters',
    {
      schema: {
        summary: 'Send a counter price',
        tags,
        params,
        body: priceProposalSchema.extend(precondition),
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      // The buyer can turn a counter into a checkout, so it has the same guard.
      requireRecentAuthentication(request);
      const { userId, params, body } = request;
      await answerInquiry(context, { ...params, ...body, userId }, sendCounter);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/inquiries/:id/decline',
    {
      schema: {
        summary: 'Decline the offer',
        tags,
        params,
        body: declineSchema.extend(precondition),
        response: emptyResponses,
      },
    },
    async ({ userId, params, body }, reply) => {
      await answerInquiry(context, { ...params, ...body, userId }, declineOffer);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/inquiries/:id/checkout-links',
    {
      schema: {
        summary: 'Send a checkout link. At the amount of the latest offer, this accepts it.',
        tags,
        params,
        body: priceProposalSchema.extend(precondition),
        response: { 201: checkoutLinkSchema },
      },
    },
    async (request, reply) => {
      requireRecentAuthentication(request);
      const { userId, params, body } = request;
      const link = await answerInquiry(context, { ...params, ...body, userId }, sendCheckout);
      return reply.status(201).send(formatCheckoutLink(context, link));
    },
  );

  api.get(
    '/v1/inquiries/:id/checkout-links/open',
    {
      schema: {
        summary: 'Get the open checkout link',
        tags,
        params,
        response: { 200: checkoutLinkSchema },
      },
    },
    async ({ userId, params }) => {
      const link = await runAsUser(userId, (transaction) => findOpenLink(transaction, params.id));
      if (!link) throw createNotFoundError('checkout link');
      return formatCheckoutLink(context, link);
    },
  );

  api.delete(
    '/v1/inquiries/:id/checkout-links/open',
    {
      schema: { summary: 'Revoke the open checkout link', tags, params, response: emptyResponses },
    },
    async ({ userId, params }, reply) => {
      await answerInquiry(context, { ...params, userId }, revokeCheckout);
      return reply.status(204).send();
    },
  );
}
