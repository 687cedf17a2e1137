import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import type { SecurityMode } from '@domain-manager/core/accounts/security-mode';

export type ProofMethod = keyof Proof;

/** One entry per required factor: the methods that satisfy it, the default first. */
export type ProofFactors = readonly (readonly ProofMethod[])[];

export const SIGN_IN_FACTORS: Record<SecurityMode, ProofFactors> = {
  none: [],
  totp: [['totpCode', 'recoveryCode']],
  biometric: [['biometric', 'signInCode', 'recoveryCode']],
  both: [
    ['totpCode', 'secondRecoveryCode'],
    ['biometric', 'signInCode', 'recoveryCode'],
  ],
};

export const REAUTHENTICATION_FACTORS: Record<SecurityMode, ProofFactors> = {
  ...SIGN_IN_FACTORS,
  none: [['password']],
  both: [['biometric', 'totpCode', 'recoveryCode']],
};

export function omitMethod(factors: ProofFactors, omittedMethod: ProofMethod): ProofFactors {
  return factors.map((methods) => methods.filter((method) => method !== omittedMethod));
}
