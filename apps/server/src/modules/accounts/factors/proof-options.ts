import { SECURITY_MODES } from '@domain-manager/core/accounts/security-mode';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { createOneTimeToken } from '../one-time-tokens';
import { getRelyingPartyId } from './biometrics';

export const proofOptionsSchema = z.object({
  mode: z.enum(SECURITY_MODES),
  biometricChallenge: z.object({
    user: z.object({ id: z.uuid(), email: z.string() }),
    challenge: z.string(),
    relyingPartyId: z.string(),
    credentialIds: z.array(z.string()),
  }),
});

/** Returns the user's mode and a single-use challenge for a biometric prompt or enrollment. */
export function createProofOptions(
  context: Context,
  userId: string,
): Promise<z.infer<typeof proofOptionsSchema>> {
  return context.database.runAsUser(userId, async (transaction) => {
    const { mode, ...user } = await transaction
      .selectFrom('users')
      .innerJoin('securitySettings', 'userId', 'id')
      .select(['id', 'email', 'mode'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const credentials = await transaction
      .selectFrom('biometricCredentials')
      .select('webauthnId')
      .where('userId', '=', userId)
      .execute();
    return {
      mode,
      biometricChallenge: {
        user,
        challenge: await createOneTimeToken(context, transaction, 'webauthn', { userId }),
        relyingPartyId: getRelyingPartyId(context),
        credentialIds: credentials.flatMap(({ webauthnId }) => webauthnId ?? []),
      },
    };
  });
}
