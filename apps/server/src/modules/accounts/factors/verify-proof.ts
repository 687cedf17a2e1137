import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import {
  usesBiometrics,
  usesTotp,
  type SecurityMode,
} from '@domain-manager/core/accounts/security-mode';
import { subHours } from 'date-fns';
import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import { verifyCurrentPassword } from '../credentials/verify-password';
import type { SessionActor } from '../principal';
import { verifyBiometricProof } from './biometrics';
import { runFactorAttempt, updateSettings, WrongFactorError, type FactorAttempt } from './lockout';
import { consumeRecoveryCode } from './recovery-codes';
import { consumeSignInCode } from './sign-in-codes';
import { consumeTotpCode } from './totp';

const FRESH_PROOF_NAMES: Record<SecurityMode, string> = {
  none: 'your password',
  biometric: 'biometrics',
  totp: 'an authenticator code',
  both: 'biometrics or an authenticator code',
};

/** Verifies the parts of `proof` that the mode uses and returns how many factors they satisfy. */
async function consumeFactors(attempt: FactorAttempt, proof: Proof): Promise<number> {
  const { mode } = attempt.settings;
  let factorCount = 0;
  if (usesTotp(mode) && proof.totpCode) {
    await consumeTotpCode(attempt, proof.totpCode);
    factorCount += 1;
  }
  if (usesBiometrics(mode) && proof.biometric) {
    await verifyBiometricProof(attempt, proof.biometric);
    factorCount += 1;
  } else if (usesBiometrics(mode) && proof.signInCode) {
    await consumeSignInCode(attempt, proof.signInCode);
    factorCount += 1;
  }
  // Each recovery code replaces one factor.
  for (const path of ['recoveryCode', 'secondRecoveryCode'] as const) {
    const code = proof[path];
    if (!code) continue;
    await consumeRecoveryCode(attempt, code, path);
    factorCount += 1;
  }
  return factorCount;
}

/** A reset proves access to the mailbox and signs out every device, including a lost one. */
async function requireRecentPasswordReset({
  context,
  transaction,
  actor,
}: FactorAttempt): Promise<void> {
  await transaction
    .selectFrom('securityEvents')
    .select('id')
    .where('userId', '=', actor.userId)
    .where('type', '=', 'password_reset')
    .where('createdAt', '>', subHours(context.clock.now(), 1))
    .executeTakeFirstOrThrow(
      () =>
        new ProblemError(
          403,
          'password_reset_required',
          'To sign in without your authenticator app, first reset your password. A recovery code then replaces the app for an hour.',
        ),
    );
}

/** Requires every factor of the user's mode, as sign-in does. */
export async function verifySecondFactor(attempt: FactorAttempt, proof: Proof): Promise<void> {
  const { mode } = attempt.settings;
  if (mode === 'both' && !proof.totpCode && (proof.recoveryCode || proof.secondRecoveryCode)) {
    await requireRecentPasswordReset(attempt);
  }
  if ((await consumeFactors(attempt, proof)) < (mode === 'both' ? 2 : 1)) {
    throw usesTotp(mode) && !proof.totpCode
      ? new WrongFactorError('totpCode', 'This account needs an authenticator code.')
      : new WrongFactorError(
          'biometric',
          'This account needs biometrics, a sign-in code or a recovery code.',
        );
  }
  await updateSettings(attempt, { failedAttemptCount: 0 });
}

/** Requires one factor of the user's mode, or the password in mode `none`. */
export async function verifyFreshProof(
  context: Context,
  actor: SessionActor,
  proof: Proof,
): Promise<void> {
  const { mode, factorCount } = await runFactorAttempt(context, actor, async (attempt) => {
    const factorCount = await consumeFactors(attempt, proof);
    if (factorCount > 0) await updateSettings(attempt, { failedAttemptCount: 0 });
    return { mode: attempt.settings.mode, factorCount };
  });
  if (factorCount > 0) return;
  if (mode !== 'none' || !proof.password) {
    throw new ProblemError(
      403,
      'reauthentication_required',
      `Confirm it's you with ${FRESH_PROOF_NAMES[mode]}.`,
    );
  }
  await verifyCurrentPassword(context, actor, proof.password, 'password');
}
