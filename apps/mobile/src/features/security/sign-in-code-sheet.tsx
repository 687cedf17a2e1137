import { useState, type ReactNode } from 'react';
import { api, proofApi } from '@/api/client';
import { useCountdown } from '@/features/proof/use-countdown';
import { usePlatform } from '@/platform/platform-context';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { IntroStep } from './intro-step';

export function SignInCodeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { biometrics } = usePlatform();
  const [signInCode, setSignInCode] = useState('');
  const { remainingTime, startCountdown } = useCountdown();

  async function createCode(): Promise<void> {
    const { biometricChallenge } = await api.post('/v1/auth/reauthenticate/options');
    const biometric = await biometrics.getProof(biometricChallenge);
    const response = await proofApi.post('/v1/security/sign-in-code', { body: { biometric } });
    setSignInCode(response.signInCode);
    startCountdown(response.expiresInSeconds);
  }

  return (
    <Sheet title="Sign in on another device" onClose={onClose}>
      {remainingTime === null ? (
        <IntroStep
          description="A device without your biometrics asks for a sign-in code instead. Get one here."
          label="Show a code"
          onContinue={createCode}
        />
      ) : (
        <>
          <Text
            selectable
            variant="display"
            align="center"
          >{`${signInCode.slice(0, 4)} ${signInCode.slice(4)}`}</Text>
          <Text role="timer" color="secondary" align="center">
            Expires in {remainingTime}. Never tell it to anyone.
          </Text>
        </>
      )}
    </Sheet>
  );
}
