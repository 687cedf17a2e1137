import { SECURITY_MODES } from '@domain-manager/core/accounts/security-mode';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { SessionActor } from '../principal';
import { getTransferHoldEnd } from '../transfer-hold';

export const securityOverviewSchema = z.object({
  email: z.string(),
  isEmailVerified: z.boolean(),
  pendingEmail: z.string().nullable(),
  mode: z.enum(SECURITY_MODES),
  biometricDeviceCount: z.number(),
  isDeviceEnrolled: z.boolean(),
  recoveryCodeCount: z.number(),
  transferHoldUntil: z.date().nullable(),
});

export function getSecurityOverview(
  context: Context,
  { userId, deviceId, email, isEmailVerified }: SessionActor,
): Promise<z.infer<typeof securityOverviewSchema>> {
  return context.database.runAsUser(userId, async (transaction) => {
    const { mode } = await transaction
      .selectFrom('securitySettings')
      .select('mode')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    const credentials = await transaction
      .selectFrom('biometricCredentials')
      .select('deviceId')
      .where('userId', '=', userId)
      .execute();
    const recoveryCodes = await transaction
      .selectFrom('recoveryCodes')
      .select('userId')
      .where('userId', '=', userId)
      .execute();
    const pendingChange = await transaction
      .selectFrom('oneTimeTokens')
      .select('email')
      .where('userId', '=', userId)
      .where('purpose', '=', 'verify_email')
      .where('email', '!=', email)
      .where('expiresAt', '>', context.clock.now())
      .executeTakeFirst();
    return {
      email,
      isEmailVerified,
      pendingEmail: pendingChange?.email ?? null,
      mode,
      biometricDeviceCount: credentials.length,
      isDeviceEnrolled: credentials.some((credential) => credential.deviceId === deviceId),
      recoveryCodeCount: recoveryCodes.length,
      transferHoldUntil: await getTransferHoldEnd(context, transaction, userId),
    };
  });
}
