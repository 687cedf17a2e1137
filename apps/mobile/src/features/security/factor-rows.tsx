import { usesBiometrics, usesTotp } from '@domain-manager/core/accounts/security-mode';
import { formatCount } from '@domain-manager/core/text/format-count';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogIn from 'lucide-react-native/icons/log-in';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { enrollBiometrics } from './enroll-biometrics';
import { RecoveryCodesSheet } from './recovery-codes-sheet';
import { SECURITY_KEY, type SecurityOverview } from './security-queries';
import { SignInCodeSheet } from './sign-in-code-sheet';

const LOW_RECOVERY_CODE_COUNT = 3;

interface FactorRowsProps {
  security: SecurityOverview;
  sensorName: string | null | undefined;
  onReplaceTotp: () => void;
}

export function FactorRows({ security, sensorName, onReplaceTotp }: FactorRowsProps): ReactNode {
  const { mode, isDeviceEnrolled, recoveryCodeCount } = security;
  const { biometrics } = usePlatform();
  const [openSheet, setOpenSheet] = useState<'sign-in-code' | 'recovery-codes'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const enrollDevice = useApiMutation({
    mutationFn: () => enrollBiometrics(biometrics),
    invalidates: [SECURITY_KEY],
    successMessage: 'Biometrics are set up on this device',
  });

  return (
    <>
      <Card divided>
        {usesBiometrics(mode) && sensorName && (
          <ListRow
            icon={FingerprintPattern}
            title={`Set up ${sensorName} ${isDeviceEnrolled ? 'again' : 'here'}`}
            subtitle={
              isDeviceEnrolled
                ? 'After changing your face or fingerprints'
                : 'Not set up on this device yet'
            }
            requiresNetwork
            disabled={enrollDevice.isPending}
            onPress={() => enrollDevice.mutate()}
          />
        )}
        {usesBiometrics(mode) && isDeviceEnrolled && (
          <ListRow
            icon={LogIn}
            title="Sign in on another device"
            subtitle="Show a code to type there"
            requiresNetwork
            onPress={() => setOpenSheet('sign-in-code')}
          />
        )}
        {usesTotp(mode) && (
          <ListRow
            icon={QrCode}
            title="Replace authenticator app"
            subtitle="For a new phone or app"
            requiresNetwork
            onPress={onReplaceTotp}
          />
        )}
        <ListRow
          icon={LifeBuoy}
          title="Recovery codes"
          subtitle={`${formatCount(recoveryCodeCount, 'code')} left`}
          trailing={
            recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT && (
              <Badge tone="warning" label="Running out" />
            )
          }
          requiresNetwork
          onPress={() => setOpenSheet('recovery-codes')}
        />
      </Card>
      {openSheet === 'sign-in-code' && <SignInCodeSheet onClose={closeSheet} />}
      {openSheet === 'recovery-codes' && <RecoveryCodesSheet onClose={closeSheet} />}
    </>
  );
}
