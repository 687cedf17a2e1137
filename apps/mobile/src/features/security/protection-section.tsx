import {
  SECURITY_MODE_LABELS,
  SECURITY_MODES,
  usesBiometrics,
  type SecurityMode,
} from '@domain-manager/core/accounts/security-mode';
import { useState, type ReactNode } from 'react';
import { useSensorName } from '@/features/proof/use-sensor-name';
import { Notice } from '@/ui/notice';
import { RadioList } from '@/ui/radio-list';
import { Section } from '@/ui/section';
import { FactorRows } from './factor-rows';
import { ModeChangeSheet } from './mode-change-sheet';
import type { SecurityOverview } from './security-queries';

const MODE_DESCRIPTIONS: Record<SecurityMode, string> = {
  none: 'Anyone with your password can sign in.',
  biometric: 'Also asks for your face or fingerprint.',
  totp: 'Also asks for a 6-digit code from an app.',
  both: 'Asks for both. The strongest choice.',
};

export function ProtectionSection({ security }: { security: SecurityOverview }): ReactNode {
  const [targetMode, setTargetMode] = useState<SecurityMode>();
  const sensorName = useSensorName();
  const hasNoBiometricDevice = security.biometricDeviceCount === 0;

  const options = SECURITY_MODES.map((mode) => {
    const disabled = usesBiometrics(mode) && sensorName === null && hasNoBiometricDevice;
    const description = disabled
      ? 'Needs a device with face or fingerprint unlock.'
      : MODE_DESCRIPTIONS[mode];
    return { value: mode, label: SECURITY_MODE_LABELS[mode], description, disabled };
  });

  return (
    <Section title="Sign-in protection">
      <RadioList
        selectsOnFocus={false}
        label="Sign-in protection"
        hideLabel
        requiresNetwork
        options={options}
        value={security.mode}
        onChange={(mode) => setTargetMode(mode === security.mode ? undefined : mode)}
      />
      {usesBiometrics(security.mode) && hasNoBiometricDevice && (
        <Notice
          tone="warning"
          title="No device has your biometrics"
          message="Your next sign-in needs a recovery code, unless you set biometrics up again or choose another protection."
        />
      )}
      {security.mode !== 'none' && (
        <FactorRows
          security={security}
          sensorName={sensorName}
          onReplaceTotp={() => setTargetMode(security.mode)}
        />
      )}
      {targetMode && (
        <ModeChangeSheet
          security={security}
          mode={targetMode}
          onClose={() => setTargetMode(undefined)}
        />
      )}
    </Section>
  );
}
