import {
  biometricEnrollmentSchema,
  proofSchema,
  totpCodeSchema,
} from '@domain-manager/core/accounts/proof-schema';
import { SECURITY_MODES } from '@domain-manager/core/accounts/security-mode';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Api } from '../../../infrastructure/http/api';
import { emptyResponses } from '../../../infrastructure/http/route-schemas';
import { getRecentSessionActor, getSessionActor } from '../guards';
import { enrollBiometrics } from './biometrics';
import { getSecurityOverview, securityOverviewSchema } from './get-security-overview';
import { createProofOptions, proofOptionsSchema } from './proof-options';
import { regenerateRecoveryCodes } from './recovery-codes';
import { setSecurityMode } from './set-security-mode';
import { createSignInCode } from './sign-in-codes';
import { startTotpEnrollment } from './totp';

const tags = ['Security'];
const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export function registerFactorRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/security',
    {
      schema: {
        summary: 'Get the security settings',
        tags,
        response: { 200: securityOverviewSchema },
      },
    },
    (request) => getSecurityOverview(context, getSessionActor(request)),
  );

  api.post(
    '/v1/security/totp',
    {
      schema: {
        summary: 'Start an authenticator enrollment',
        tags,
        response: { 200: z.object({ secret: z.string(), uri: z.string() }) },
      },
    },
    (request) => startTotpEnrollment(context, getRecentSessionActor(request)),
  );

  api.put(
    '/v1/security/mode',
    {
      schema: {
        summary: 'Set the second-factor mode',
        description: '`totpCode` confirms the authenticator enrollment that is in progress.',
        tags,
        body: z.object({ mode: z.enum(SECURITY_MODES), totpCode: totpCodeSchema.optional() }),
        response: { 200: recoveryCodesSchema.partial() },
      },
    },
    (request) => setSecurityMode(context, getRecentSessionActor(request), request.body),
  );

  // Requires recent authentication, because the prompt that follows overwrites a phone's secret.
  api.post(
    '/v1/security/biometrics/options',
    {
      schema: {
        summary: 'Start a biometric enrollment',
        tags,
        response: { 200: proofOptionsSchema },
      },
    },
    (request) => createProofOptions(context, getRecentSessionActor(request).userId),
  );

  api.put(
    '/v1/security/biometrics',
    {
      schema: {
        summary: "Enroll this device's biometrics",
        tags,
        body: biometricEnrollmentSchema,
        response: emptyResponses,
      },
    },
    async (request, reply) => {
      await enrollBiometrics(context, getRecentSessionActor(request), request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/v1/security/recovery-codes',
    {
      schema: {
        summary: 'Replace the recovery codes',
        tags,
        response: { 200: recoveryCodesSchema },
      },
    },
    async (request) => ({
      recoveryCodes: await regenerateRecoveryCodes(context, getRecentSessionActor(request)),
    }),
  );

  api.post(
    '/v1/security/sign-in-code',
    {
      schema: {
        summary: 'Get a code that replaces biometrics on another device',
        tags,
        body: proofSchema.pick({ biometric: true }).required(),
        response: { 200: z.object({ signInCode: z.string(), expiresInSeconds: z.number() }) },
      },
    },
    (request) => createSignInCode(context, getSessionActor(request), request.body.biometric),
  );
}
