import {
  SECURITY_MODE_LABELS,
  usesBiometrics,
  usesTotp,
  type SecurityMode,
} from '@domain-manager/core/accounts/security-mode';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Sheet } from '@/ui/sheet';
import { enrollBiometrics } from './enroll-biometrics';
import { IntroStep } from './intro-step';
import { RecoveryCodeList } from './recovery-code-list';
import { SECURITY_KEY, type SecurityOverview } from './security-queries';
import { TotpEnrollment } from './totp-enrollment';

interface ModeChangeSheetProps {
  security: SecurityOverview;
  /** The current mode replaces its authenticator app. */
  mode: SecurityMode;
  onClose: () => void;
}

interface ModeChangePlan {
  enrollsBiometrics: boolean;
  enrollsTotp: boolean;
  description: string;
}

function planModeChange(security: SecurityOverview, mode: SecurityMode): ModeChangePlan {
  const replacesTotp = mode === security.mode;
  const enrollsBiometrics =
    !replacesTotp && usesBiometrics(mode) && security.biometricDeviceCount === 0;
  const enrollsTotp = replacesTotp || (usesTotp(mode) && !usesTotp(security.mode));
  const sentences = [
    enrollsBiometrics &&
      'This device will ask for your face or fingerprint, which never leaves it.',
    enrollsTotp &&
      "You'll scan a code with an authenticator app, such as Google Authenticator or 1Password.",
    replacesTotp && 'Your current app works until you confirm the new one.',
    usesTotp(security.mode) && !usesTotp(mode) && 'Your authenticator app will be disconnected.',
    usesBiometrics(security.mode) &&
      !usesBiometrics(mode) &&
      'Biometrics will be turned off on all your devices.',
    mode === 'none' && 'Your password alone will then be enough to sign in and move your names.',
  ];
  return { enrollsBiometrics, enrollsTotp, description: sentences.filter(Boolean).join(' ') };
}

export function ModeChangeSheet({ security, mode, onClose }: ModeChangeSheetProps): ReactNode {
  const { biometrics } = usePlatform();
  const [plan] = useState(() => planModeChange(security, mode));
  const saveMode = useApiMutation({
    mutationFn: (totpCode: string | undefined) =>
      api.put('/v1/security/mode', { body: { mode, totpCode } }),
    invalidates: [SECURITY_KEY],
    successMessage: 'Sign-in protection updated',
    onSuccess({ recoveryCodes }) {
      if (!recoveryCodes) onClose();
    },
  });
  const startTotp = useApiMutation({ mutationFn: () => api.post('/v1/security/totp') });
  const recoveryCodes = saveMode.data?.recoveryCodes;

  async function startChange(): Promise<void> {
    if (plan.enrollsBiometrics) await enrollBiometrics(biometrics);
    await (plan.enrollsTotp ? startTotp.mutateAsync() : saveMode.mutateAsync(undefined));
  }

  function renderStep(): ReactNode {
    if (recoveryCodes) return <RecoveryCodeList codes={recoveryCodes} onDone={onClose} />;
    if (startTotp.data)
      return <TotpEnrollment {...startTotp.data} onSubmit={saveMode.mutateAsync} />;
    return (
      <IntroStep
        description={plan.description}
        label={mode === 'none' ? 'Turn protection off' : 'Continue'}
        onContinue={startChange}
      />
    );
  }

  return (
    <Sheet
      title={recoveryCodes ? 'Save your recovery codes' : SECURITY_MODE_LABELS[mode]}
      secretName={recoveryCodes ? 'recovery codes' : undefined}
      onClose={onClose}
    >
      {renderStep()}
    </Sheet>
  );
}
