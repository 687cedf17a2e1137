import {
  emailInputSchema,
  passwordChangeSchema,
  passwordResetSchema,
} from '@domain-manager/core/accounts/credential-schemas';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { emptyResponses } from '../../../infrastructure/http/route-schemas';
import { getRecentSessionActor, getSessionActor, requireRecentAuthentication } from '../guards';
import { consumeAddressLimit } from '../rate-limits';
import { changePassword } from './change-password';
import { requestPasswordReset, resetPassword } from './reset-password';
import { requestEmailVerification, verifyEmail } from './verify-email';

const tags = ['Account'];
const linkTokenSchema = z.object({ token: z.string().max(256) });

export function registerCredentialRoutes(api: Api, context: Context): void {
  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) await consumeAddressLimit(context, request);
  });

  api.put(
    '/v1/account/password',
    {
      schema: {
        summary: 'Change the password',
        tags,
        body: passwordChangeSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await changePassword(context, getRecentSessionActor(request), request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/account/email',
    {
      schema: {
        summary: 'Mail a link that verifies the current address or changes to a new one',
        tags,
        body: emailInputSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      if (request.body.email !== request.principal.email) requireRecentAuthentication(request);
      await requestEmailVerification(context, getSessionActor(request), request.body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/auth/verify-email',
    {
      config: { public: true },
      schema: {
        summary: 'Confirm an address with its mailed token',
        tags,
        body: linkTokenSchema,
        response: { 200: z.object({ email: z.string() }) },
      },
    },
    ({ body, ip }) => verifyEmail(context, body.token, ip),
  );

  api.post(
    '/v1/auth/forgot-password',
    {
      config: { public: true },
      schema: {
        summary: 'Mail a password reset link',
        tags,
        body: emailInputSchema,
        response: emptyResponses,
      },
    },
    async ({ body }, reply) => {
      await requestPasswordReset(context, body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/auth/reset-password',
    {
      config: { public: true },
      schema: {
        summary: 'Set a new password with a mailed token',
        tags,
        body: passwordResetSchema.extend(linkTokenSchema.shape),
        response: emptyResponses,
      },
    },
    async ({ body, ip }, reply) => {
      await resetPassword(context, body, ip);
      return reply.status(204).send();
    },
  );
}
