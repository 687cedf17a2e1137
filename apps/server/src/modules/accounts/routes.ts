import { proofSchema } from '@domain-manager/core/accounts/proof-schema';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { deleteAccount, findDeletionBlockers } from './delete-account';
import { exportAccountData } from './export-account-data';
import { verifyFreshProof } from './factors/verify-proof';
import { getRecentSessionActor, getSessionActor } from './guards';
import { listSecurityEvents, securityEventSchema } from './list-security-events';
import { accountSettings } from './settings';

const tags = ['Account'];

export function registerAccountRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/auth/policy',
    {
      config: { public: true },
      schema: {
        summary: 'Get the settings that the sign-in screens state',
        tags,
        response: {
          200: z.object({ isSignUpEnabled: z.boolean(), recoveryHoldHours: z.number() }),
        },
      },
    },
    () => pick(context.getSettings(accountSettings), ['isSignUpEnabled', 'recoveryHoldHours']),
  );

  api.get(
    '/v1/security/events',
    {
      schema: {
        summary: 'List the security log',
        tags: ['Security'],
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(securityEventSchema) },
      },
    },
    ({ userId, query }) => listSecurityEvents(context, userId, query),
  );

  api.get(
    '/v1/account/export',
    {
      schema: {
        summary: "Download all of the account's data as JSON",
        tags,
        response: { 200: z.unknown() },
      },
    },
    async (request, reply) => {
      const stream = await exportAccountData(context, getRecentSessionActor(request));
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="domain-manager-data.json"')
        .send(stream);
    },
  );

  api.get(
    '/v1/account/deletion-blockers',
    {
      schema: {
        summary: "Get what prevents the account's deletion",
        tags,
        response: { 200: z.object({ blockers: z.array(z.string()) }) },
      },
    },
    ({ userId }) =>
      context.database.runAsSystem(async (transaction) => ({
        blockers: await findDeletionBlockers(context, transaction, userId),
      })),
  );

  api.post(
    '/v1/account/delete',
    {
      schema: {
        summary: 'Delete the account',
        tags,
        body: proofSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await verifyFreshProof(context, getSessionActor(request), request.body);
      await deleteAccount(context, request.userId);
      return reply.status(204).send();
    },
  );
}
