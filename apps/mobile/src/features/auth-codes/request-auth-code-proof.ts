import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import { requestProof } from '@/api/proof-request';

export type AuthCodeOperation = 'reveal' | 'regenerate';

export function requestAuthCodeProof<Result>(
  submitProof: (proof: Proof) => Promise<Result>,
): Promise<Result> {
  return requestProof({
    description: 'An auth code lets a name move to another registrar, so we ask every time.',
    acceptsRecoveryCode: false,
    submitProof,
  });
}
