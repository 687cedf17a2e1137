import { signInSchema, signUpSchema } from '@domain-manager/core/accounts/credential-schemas';
import { proofSchema } from '@domain-manager/core/accounts/proof-schema';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { emptyResponses } from '../../../infrastructure/http/route-schemas';
import { createProofOptions, proofOptionsSchema } from '../factors/proof-options';
import { getSessionActor } from '../guards';
import { consumeAddressLimit } from '../rate-limits';
import { reauthenticateSession } from './reauthenticate';
import { refreshSession } from './refresh-session';
import {
  clearRefreshCookie,
  clientOptionsSchema,
  deliverSessionTokens,
  identifyClient,
  readRefreshToken,
  requireOwnOrigin,
  sessionResponseSchema,
} from './session-cookies';
import { completeSecondFactor, getChallengeUserId, signIn } from './sign-in';
import { signOut } from './sign-out';
import { signUp } from './sign-up';

const tags = ['Authentication'];
const challengeSchema = z.object({ challengeToken: z.string().max(256) });
const refreshTokenSchema = z.object({ refreshToken: z.string().max(256).optional() });
const retrySchema = z.object({
  retryToken: z
    .string()
    .min(32)
    .max(256)
    .optional()
    .describe(
      'A new random secret. If the response is lost, refresh with the previous refresh token and the same secret.',
    ),
});

export function registerSignInRoutes(api: Api, context: Context): void {
  api.addHook('onRequest', async (request) => {
    requireOwnOrigin(context, request);
    await consumeAddressLimit(context, request);
  });

  api.post(
    '/v1/auth/sign-up',
    {
      config: { public: true },
      schema: {
        summary: 'Create an account',
        tags,
        body: signUpSchema.extend(clientOptionsSchema.shape),
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      const tokens = await signUp(context, request.body, identifyClient(context, request, reply));
      return deliverSessionTokens(context, reply, tokens);
    },
  );

  api.post(
    '/v1/auth/sign-in',
    {
      config: { public: true },
      schema: {
        summary: 'Sign in with a password',
        tags,
        body: signInSchema.extend(clientOptionsSchema.shape),
        response: { 200: z.union([sessionResponseSchema, challengeSchema]) },
      },
    },
    async (request, reply) => {
      const result = await signIn(context, request.body, identifyClient(context, request, reply));
      return 'challengeToken' in result ? result : deliverSessionTokens(context, reply, result);
    },
  );

  api.post(
    '/v1/auth/second-factor/options',
    {
      config: { public: true },
      schema: {
        summary: 'Get the proofs that complete a sign-in',
        tags,
        body: challengeSchema,
        response: { 200: proofOptionsSchema },
      },
    },
    async ({ body }) =>
      createProofOptions(context, await getChallengeUserId(context, body.challengeToken)),
  );

  api.post(
    '/v1/auth/second-factor',
    {
      config: { public: true },
      schema: {
        summary: 'Complete a sign-in with the second factor',
        tags,
        body: proofSchema
          .omit({ password: true })
          .extend({ ...challengeSchema.shape, ...clientOptionsSchema.shape }),
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      const client = identifyClient(context, request, reply);
      const tokens = await completeSecondFactor(context, request.body, client);
      return deliverSessionTokens(context, reply, tokens);
    },
  );
}

export function registerSessionRoutes(api: Api, context: Context): void {
  api.addHook('onRequest', async (request) => requireOwnOrigin(context, request));

  api.post(
    '/v1/auth/refresh',
    {
      config: { public: true },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        tags,
        body: refreshTokenSchema.extend(retrySchema.shape),
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      const tokens = await refreshSession(context, {
        refreshToken: readRefreshToken(context, request),
        retryToken: request.body.retryToken,
        address: request.ip,
      });
      return deliverSessionTokens(context, reply, tokens);
    },
  );

  api.post(
    '/v1/auth/sign-out',
    {
      config: { public: true },
      schema: {
        summary: "End a refresh token's session",
        tags,
        body: refreshTokenSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await signOut(context, readRefreshToken(context, request), request.ip);
      clearRefreshCookie(context, reply);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/auth/reauthenticate/options',
    {
      schema: {
        summary: 'Get the proofs that the account accepts',
        tags,
        response: { 200: proofOptionsSchema },
      },
    },
    ({ userId }) => createProofOptions(context, userId),
  );

  api.post(
    '/v1/auth/reauthenticate',
    {
      schema: {
        summary: 'Exchange a proof for recently authenticated tokens',
        tags,
        body: proofSchema.extend(retrySchema.shape),
        response: { 200: sessionResponseSchema },
      },
    },
    async (request, reply) => {
      const tokens = await reauthenticateSession(context, getSessionActor(request), request.body);
      return deliverSessionTokens(context, reply, tokens);
    },
  );
}
