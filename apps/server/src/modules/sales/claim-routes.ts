import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import {
  CLAIM_STATUSES,
  claimName,
  getClaimStatus,
  getSaleByClaimToken,
  resendClaimLink,
} from './claim-links';
import type { Sale } from './sale-rows';

const tags = ['Claims'];
const body = z.object({ token: z.string().max(200) });

export function registerClaimRoutes(api: Api, context: Context): void {
  function getSale(token: string): Promise<Sale> {
    return context.database.runAsSystem((transaction) => getSaleByClaimToken(transaction, token));
  }

  api.post(
    '/v1/claims/preview',
    {
      config: { public: true },
      schema: {
        summary: 'Describe a claim link',
        tags,
        body,
        response: {
          200: z.object({ name: z.string(), status: z.enum(CLAIM_STATUSES), leased: z.boolean() }),
        },
      },
    },
    async (request) => {
      const sale = await getSale(request.body.token);
      return {
        name: sale.name,
        status: getClaimStatus(sale, context.clock.now()),
        leased: sale.status === 'leasing',
      };
    },
  );

  api.post(
    '/v1/claims/resend',
    {
      config: { public: true },
      schema: {
        summary: 'Mail a new claim link to the payer',
        tags,
        body,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await resendClaimLink(context, (await getSale(request.body.token)).id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/claims',
    {
      schema: {
        summary: 'Put a bought name into this account',
        tags,
        body,
        response: { 200: z.object({ name: z.string() }) },
      },
    },
    (request) => claimName(context, request.userId, request.body.token),
  );
}
