import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Sheet } from '@/ui/sheet';
import { IntroStep } from './intro-step';
import { RecoveryCodeList } from './recovery-code-list';
import { SECURITY_KEY } from './security-queries';

export function RecoveryCodesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const replaceCodes = useApiMutation({
    mutationFn: () => api.post('/v1/security/recovery-codes'),
    invalidates: [SECURITY_KEY],
  });
  return (
    <Sheet
      title="Recovery codes"
      secretName={replaceCodes.data ? 'recovery codes' : undefined}
      onClose={onClose}
    >
      {replaceCodes.data ? (
        <RecoveryCodeList codes={replaceCodes.data.recoveryCodes} onDone={onClose} />
      ) : (
        <IntroStep
          description="Recovery codes sign you in if you lose your phone. Create new ones if yours are lost or running out. The old ones stop working."
          label="Create new codes"
          onContinue={replaceCodes.mutateAsync}
        />
      )}
    </Sheet>
  );
}
