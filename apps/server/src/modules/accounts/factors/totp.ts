import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../../infrastructure/context';
import { createWrongCredentialError } from '../errors';
import type { SessionActor } from '../principal';
import { runFactorAttempt, updateSettings, WrongFactorError, type FactorAttempt } from './lockout';

/** A code is accepted this many 30-second steps before and after its own. */
const WINDOW_STEP_COUNT = 1;

/** Uses real time instead of the injected clock, because the authenticator app does. */
function findTimeStep(
  context: Context,
  secretCiphertext: string,
  totpCode: string,
): number | undefined {
  const totp = new TOTP({ secret: context.encryption.decrypt(secretCiphertext) });
  const timestamp = Date.now();
  const delta = totp.validate({ token: totpCode, timestamp, window: WINDOW_STEP_COUNT });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

/** The new secret has no effect until `confirmPendingTotp` accepts one of its codes. */
export async function startTotpEnrollment(
  context: Context,
  actor: SessionActor,
): Promise<{ secret: string; uri: string }> {
  const secret = new Secret({ size: 20 }).base32;
  await runFactorAttempt(context, actor, (attempt) =>
    updateSettings(attempt, { pendingTotpSecretCiphertext: context.encryption.encrypt(secret) }),
  );
  return {
    secret,
    uri: new TOTP({ issuer: 'Domain Manager', label: actor.email, secret }).toString(),
  };
}

/** Returns the settings that activate the secret. Its holder chose it, so a mismatch is not counted. */
export function confirmPendingTotp(
  context: Context,
  pendingSecretCiphertext: string,
  totpCode: string,
): { totpSecretCiphertext: string; usedTotpSteps: number[] } {
  const step = findTimeStep(context, pendingSecretCiphertext, totpCode);
  if (step === undefined) {
    throw createWrongCredentialError(
      'totpCode',
      "That code isn't right. Enter the code that your app shows now.",
    );
  }
  return { totpSecretCiphertext: pendingSecretCiphertext, usedTotpSteps: [step] };
}

export async function consumeTotpCode(attempt: FactorAttempt, totpCode: string): Promise<void> {
  const { totpSecretCiphertext, usedTotpSteps } = attempt.settings;
  const step = totpSecretCiphertext
    ? findTimeStep(attempt.context, totpSecretCiphertext, totpCode)
    : undefined;
  if (step === undefined) throw new WrongFactorError('totpCode', "That code isn't right.");
  if (usedTotpSteps.includes(step)) {
    throw new WrongFactorError('totpCode', 'That code was already used. Wait for the next one.');
  }
  const replayableSteps = usedTotpSteps.filter(
    (usedStep) => usedStep >= step - 2 * WINDOW_STEP_COUNT,
  );
  await updateSettings(attempt, { usedTotpSteps: [...replayableSteps, step] });
}
