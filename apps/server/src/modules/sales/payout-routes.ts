import { payoutAccountSchema } from '@domain-manager/core/sales/payout-account-schema';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createValidationError } from '../../infrastructure/http/problem';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { requireRecentAuthentication, requireVerifiedEmail } from '../accounts/guards';
import { marketSettings } from '../inquiries/settings';
import { startPayoutOnboarding, syncPayoutAccount } from '../payments/payout-accounts';
import { resolveReturnUrl } from '../payments/return-urls';
import { getBalances, selectPayouts } from './read-payouts';
import { releaseDuePayouts } from './release-payouts';
import { balanceSchema, payoutSchema } from './response-schemas';

const tags = ['Payouts'];
const accountStatusSchema = z.enum(['none', 'incomplete', 'enabled']);

async function getAccountStatus(
  transaction: Transaction,
  userId: string,
): Promise<z.output<typeof accountStatusSchema>> {
  const account = await transaction
    .selectFrom('payoutAccounts')
    .select('payoutsEnabled')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!account) return 'none';
  return account.payoutsEnabled ? 'enabled' : 'incomplete';
}

export function registerPayoutRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/balance',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Get the proceeds of sales, per currency',
        tags,
        response: {
          200: z.object({
            balances: z.array(balanceSchema),
            payoutAccountStatus: accountStatusSchema,
            payoutDelayDays: z.number(),
          }),
        },
      },
    },
    ({ userId }) =>
      runAsUser(userId, async (transaction) => ({
        balances: await getBalances(transaction, userId),
        payoutAccountStatus: await getAccountStatus(transaction, userId),
        payoutDelayDays: context.getSettings(marketSettings).payoutDelayDays,
      })),
  );

  api.get(
    '/v1/payouts',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List past and future payouts',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(payoutSchema) },
      },
    },
    ({ userId, query }) =>
      runAsUser(userId, (transaction) =>
        fetchPage(transaction, selectPayouts(transaction, userId), query),
      ),
  );

  api.post(
    '/v1/payout-account/onboarding',
    {
      schema: {
        summary: "Open the gateway's page for identity and bank details",
        description: '`countryCode` is required the first time.',
        tags,
        body: payoutAccountSchema.partial().extend({ returnUrl: z.string().max(2000) }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      requireVerifiedEmail(request);
      requireRecentAuthentication(request);
      const { userId, principal, body } = request;
      const status = await runAsUser(userId, (transaction) =>
        getAccountStatus(transaction, userId),
      );
      if (status === 'none' && !body.countryCode)
        throw createValidationError('countryCode', 'Choose a country');
      const url = await startPayoutOnboarding(context, {
        userId,
        email: principal.email,
        countryCode: body.countryCode ?? '',
        returnUrl: resolveReturnUrl(context, body.returnUrl),
      });
      return { url };
    },
  );

  api.post(
    '/v1/payout-account/sync',
    {
      schema: {
        summary: 'Read the payout account from the gateway, and send what is due',
        tags,
        response: emptyResponses,
      },
    },
    async ({ userId }, reply) => {
      await syncPayoutAccount(context, userId);
      await releaseDuePayouts(context, userId);
      return reply.status(204).send();
    },
  );
}
