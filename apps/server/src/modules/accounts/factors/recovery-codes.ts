import { Secret } from 'otpauth';
import { hashToken } from '../../../infrastructure/secret-tokens';
import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import type { Actor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { startTransferHold } from '../transfer-hold';
import { runFactorAttempt, WrongFactorError, type FactorAttempt } from './lockout';

const RECOVERY_CODE_COUNT = 10;
/** 120 bits, or 24 base32 characters, so that an unsalted fast hash is sufficient. */
const CODE_BYTE_COUNT = 15;

/** Replaces the user's codes and returns the new ones, in groups of four characters. */
export async function issueRecoveryCodes({
  transaction,
  actor: { userId },
}: FactorAttempt): Promise<string[]> {
  const codes = Array.from(
    { length: RECOVERY_CODE_COUNT },
    () => new Secret({ size: CODE_BYTE_COUNT }).base32,
  );
  await transaction.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await transaction
    .insertInto('recoveryCodes')
    .values(codes.map((code) => ({ userId, codeHash: hashToken(code) })))
    .execute();
  return codes.map((code) => code.replace(/.{4}(?=.)/g, '$&-'));
}

export function regenerateRecoveryCodes(context: Context, actor: Actor): Promise<string[]> {
  return runFactorAttempt(context, actor, async (attempt) => {
    if (attempt.settings.mode === 'none') {
      throw new ProblemError(
        409,
        'factor_not_enrolled',
        'Turn on biometrics or an authenticator app first.',
      );
    }
    await recordSecurityEvent(context, attempt.transaction, actor, {
      type: 'recovery_codes_replaced',
    });
    return issueRecoveryCodes(attempt);
  });
}

/** @param path The body field that holds `code`. */
export async function consumeRecoveryCode(
  { context, transaction, actor }: FactorAttempt,
  code: string,
  path: string,
): Promise<void> {
  await transaction
    .deleteFrom('recoveryCodes')
    .where('userId', '=', actor.userId)
    .where('codeHash', '=', hashToken(code))
    .returning('userId')
    .executeTakeFirstOrThrow(
      () => new WrongFactorError(path, 'That recovery code is wrong or was already used.'),
    );
  await startTransferHold(context, transaction, actor.userId);
  await recordSecurityEvent(context, transaction, actor, { type: 'recovery_code_used' });
}
