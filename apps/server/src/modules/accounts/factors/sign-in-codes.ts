import { randomInt } from 'node:crypto';
import type { BiometricProof } from '@domain-manager/core/accounts/proof-schema';
import type { Context } from '../../../infrastructure/context';
import { computeMac } from '../derived-keys';
import {
  consumeOneTimeToken,
  createOneTimeToken,
  deleteOneTimeTokens,
  TOKEN_LIFETIME_MINUTES,
} from '../one-time-tokens';
import type { Actor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { verifyBiometricProof } from './biometrics';
import { runFactorAttempt, WrongFactorError, type FactorAttempt } from './lockout';

const DIGIT_COUNT = 8;

/** Keyed, because a plain hash of eight digits can be reversed by enumeration. */
function deriveToken({ context, actor }: FactorAttempt, signInCode: string): string {
  return computeMac(context, 'sign-in-code', `${actor.userId} ${signInCode}`);
}

/** Converts an enrolled device's biometric proof into a code that another device uses once. */
export function createSignInCode(
  context: Context,
  actor: Actor,
  biometric: BiometricProof,
): Promise<{ signInCode: string; expiresInSeconds: number }> {
  const { userId } = actor;
  return runFactorAttempt(context, actor, async (attempt) => {
    const { transaction } = attempt;
    await verifyBiometricProof(attempt, biometric);
    const signInCode = String(randomInt(10 ** DIGIT_COUNT)).padStart(DIGIT_COUNT, '0');
    const token = deriveToken(attempt, signInCode);
    await deleteOneTimeTokens(transaction, userId, 'sign_in_code');
    await createOneTimeToken(context, transaction, 'sign_in_code', { userId, token });
    await recordSecurityEvent(context, transaction, actor, { type: 'sign_in_code_created' });
    return { signInCode, expiresInSeconds: TOKEN_LIFETIME_MINUTES.sign_in_code * 60 };
  });
}

export async function consumeSignInCode(attempt: FactorAttempt, signInCode: string): Promise<void> {
  const token = deriveToken(attempt, signInCode);
  if (!(await consumeOneTimeToken(attempt.context, attempt.transaction, 'sign_in_code', token))) {
    throw new WrongFactorError('signInCode', 'That sign-in code is wrong or has expired.');
  }
}
