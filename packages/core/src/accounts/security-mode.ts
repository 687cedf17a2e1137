export const SECURITY_MODES = ['none', 'biometric', 'totp', 'both'] as const;

export type SecurityMode = (typeof SECURITY_MODES)[number];

export const SECURITY_MODE_LABELS: Record<SecurityMode, string> = {
  none: 'Password only',
  biometric: 'Biometrics',
  totp: 'Authenticator app',
  both: 'Biometrics and authenticator app',
};

export function usesTotp(mode: SecurityMode): boolean {
  return mode === 'totp' || mode === 'both';
}

export function usesBiometrics(mode: SecurityMode): boolean {
  return mode === 'biometric' || mode === 'both';
}
