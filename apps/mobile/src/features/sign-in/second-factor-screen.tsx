import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import type { SecurityMode } from '@domain-manager/core/accounts/security-mode';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { getClientOptions, saveSessionTokens } from '@/api/session';
import { publicApi } from '@/api/transport';
import { ProofForm } from '@/features/proof/proof-form';
import { SIGN_IN_FACTORS } from '@/features/proof/proof-methods';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { useSystemBack } from '@/ui/use-system-back';
import { AuthFrame } from './auth-frame';

export interface SignInChallenge {
  challengeToken: string;
  mode: SecurityMode;
}

interface SecondFactorScreenProps {
  challenge: SignInChallenge;
  onRestart: () => void;
}

export function SecondFactorScreen({
  challenge: { challengeToken, mode },
  onRestart,
}: SecondFactorScreenProps): ReactNode {
  const { toasts } = usePlatform();
  useSystemBack(onRestart);

  function submitProof(proof: Proof): Promise<void> {
    return publicApi
      .post('/v1/auth/second-factor', { body: { ...proof, ...getClientOptions(), challengeToken } })
      .then(saveSessionTokens, (error: unknown) => {
        if (!hasErrorCode(error, 'challenge_expired')) throw error;
        toasts.showError(error.message);
        onRestart();
      });
  }

  return (
    <AuthFrame title="One more step" description="Confirm it's you to finish signing in.">
      <ProofForm
        factors={SIGN_IN_FACTORS[mode]}
        submitLabel="Verify"
        fetchOptions={() =>
          publicApi.post('/v1/auth/second-factor/options', { body: { challengeToken } })
        }
        onSubmit={submitProof}
      />
      <Button label="Back to sign in" onPress={onRestart} />
    </AuthFrame>
  );
}
