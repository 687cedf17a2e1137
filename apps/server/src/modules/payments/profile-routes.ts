import { CARD_EXPIRY_STATES, getCardExpiryState } from '@domain-manager/core/payments/card-expiry';
import { paymentProfileDetailsSchema } from '@domain-manager/core/payments/payment-profile-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, createSinglePage } from '../../infrastructure/http/pagination';
import { emptyResponses, idParamsSchema } from '../../infrastructure/http/route-schemas';
import { findDraftDetails, startProfileSetup, syncProfileSetup } from './profile-setups';
import { getPaymentProfile, listPaymentProfiles, type PaymentProfile } from './read-profiles';
import { deletePaymentProfile, updatePaymentProfile } from './write-profiles';

const tags = ['Payments'];
const params = idParamsSchema;

const profileSchema = paymentProfileDetailsSchema.extend({
  id: z.uuid(),
  cardBrand: z.string(),
  cardLast4: z.string(),
  cardExpiryMonth: z.int(),
  cardExpiryYear: z.int(),
  cardExpiryState: z.enum(CARD_EXPIRY_STATES),
});

export function registerProfileRoutes(api: Api, context: Context): void {
  const { database, clock } = context;

  function formatProfile(profile: PaymentProfile): z.output<typeof profileSchema> {
    return { ...profile, cardExpiryState: getCardExpiryState(profile, clock.now()) };
  }

  api.get(
    '/v1/payment-profiles',
    {
      config: { apiScopes: ['read', 'orders'] },
      schema: {
        summary: 'List payment profiles, the default first',
        tags,
        response: { 200: createPageSchema(profileSchema) },
      },
    },
    async ({ userId }) => {
      const profiles = await database.runAsUser(userId, (transaction) =>
        listPaymentProfiles(transaction, userId),
      );
      return createSinglePage(profiles.map(formatProfile));
    },
  );

  api.post(
    '/v1/payment-profile-setups',
    {
      schema: {
        summary: 'Start adding a card on the hosted page at `url`',
        tags,
        body: paymentProfileDetailsSchema.extend({ returnUrl: z.url().max(1000) }),
        response: { 201: z.object({ id: z.uuid(), url: z.string() }) },
      },
    },
    async ({ userId, body }, reply) =>
      reply.status(201).send(await startProfileSetup(context, userId, body)),
  );

  api.get(
    '/v1/payment-profile-setups/draft',
    {
      schema: {
        summary: 'Get the details entered for a card that was not added',
        tags,
        response: { 200: z.object({ details: paymentProfileDetailsSchema.nullable() }) },
      },
    },
    async ({ userId }) => ({
      details: await database.runAsUser(userId, (transaction) =>
        findDraftDetails(transaction, userId),
      ),
    }),
  );

  api.post(
    '/v1/payment-profile-setups/:id/complete',
    {
      schema: {
        summary: 'Get the new profile, or 404 if no card was entered',
        tags,
        params,
        response: { 200: profileSchema },
      },
    },
    async ({ userId, params: { id } }) => {
      await syncProfileSetup(context, id);
      return formatProfile(
        await database.runAsUser(userId, (transaction) =>
          getPaymentProfile(transaction, userId, id),
        ),
      );
    },
  );

  api.patch(
    '/v1/payment-profiles/:id',
    {
      schema: {
        summary: 'Change the label or billing details, or make the profile the default',
        tags,
        params,
        body: paymentProfileDetailsSchema.partial(),
        response: { 200: profileSchema },
      },
    },
    async ({ userId, params: { id }, body }) =>
      formatProfile(await updatePaymentProfile(context, userId, id, body)),
  );

  api.delete(
    '/v1/payment-profiles/:id',
    { schema: { summary: 'Delete a payment profile', tags, params, response: emptyResponses } },
    async ({ userId, params: { id } }, reply) => {
      await database.runAsUser(userId, (transaction) =>
        deletePaymentProfile(transaction, userId, id),
      );
      return reply.status(204).send();
    },
  );
}
