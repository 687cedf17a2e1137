import {
  SECURITY_MODE_LABELS,
  usesBiometrics,
  usesTotp,
  type SecurityMode,
} from '@domain-manager/core/accounts/security-mode';
import type { Context } from '../../../infrastructure/context';
import { createValidationError } from '../../../infrastructure/http/problem';
import type { Actor } from '../principal';
import { recordSecurityEvent } from '../record-security-event';
import { runFactorAttempt, updateSettings, type FactorAttempt } from './lockout';
import { issueRecoveryCodes } from './recovery-codes';
import { confirmPendingTotp, consumeTotpCode } from './totp';

interface ModeChange {
  mode: SecurityMode;
  totpCode?: string;
}

/** Writes the mode with its TOTP secret. Returns whether the pending secret was activated. */
async function writeMode(attempt: FactorAttempt, { mode, totpCode }: ModeChange): Promise<boolean> {
  const { totpSecretCiphertext, pendingTotpSecretCiphertext } = attempt.settings;
  if (usesTotp(mode) && pendingTotpSecretCiphertext && totpCode) {
    const totp = confirmPendingTotp(attempt.context, pendingTotpSecretCiphertext, totpCode);
    await updateSettings(attempt, { ...totp, mode, pendingTotpSecretCiphertext: null });
    return true;
  }
  if (usesTotp(mode) && !totpSecretCiphertext) {
    throw createValidationError('totpCode', 'Set up an authenticator app and enter its code.');
  }
  if (totpSecretCiphertext && totpCode) await consumeTotpCode(attempt, totpCode);
  await updateSettings(attempt, {
    mode,
    totpSecretCiphertext: usesTotp(mode) ? totpSecretCiphertext : null,
    pendingTotpSecretCiphertext: null,
  });
  return false;
}

/** Deletes the factors that `change.mode` does not use. Leaving mode `none` issues recovery codes. */
export function setSecurityMode(
  context: Context,
  actor: Actor,
  change: ModeChange,
): Promise<{ recoveryCodes?: string[] }> {
  const { userId } = actor;
  const { mode } = change;
  return runFactorAttempt(context, actor, async (attempt) => {
    const { transaction, settings } = attempt;
    if (mode === 'biometric') {
      await transaction
        .selectFrom('biometricCredentials')
        .select('deviceId')
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow(() =>
          createValidationError('mode', 'Set up biometrics on a device first.'),
        );
    }

    const hasNewTotpSecret = await writeMode(attempt, change);
    if (mode !== settings.mode) {
      const detail = SECURITY_MODE_LABELS[mode];
      await recordSecurityEvent(context, transaction, actor, { type: 'mode_changed', detail });
    } else if (hasNewTotpSecret) {
      await recordSecurityEvent(context, transaction, actor, { type: 'totp_replaced' });
    }

    if (!usesBiometrics(mode)) {
      await transaction.deleteFrom('biometricCredentials').where('userId', '=', userId).execute();
    }
    if (mode === 'none') {
      await transaction.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
      return {};
    }
    return settings.mode === 'none' ? { recoveryCodes: await issueRecoveryCodes(attempt) } : {};
  });
}
