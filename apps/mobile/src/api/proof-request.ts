import type { Proof } from '@domain-manager/core/accounts/proof-schema';
import { create } from 'zustand';
import { ApiError } from './api-error';

interface ProofRequestOptions<Result> {
  /** Tells the user why the proof is needed. */
  description: string;
  /** Defaults to true. */
  acceptsRecoveryCode?: boolean;
  /** A rejection is shown in the sheet, which stays open for another attempt. */
  submitProof(proof: Proof): Promise<Result>;
}

export interface ProofRequest extends ProofRequestOptions<void> {
  cancel(): void;
}

/** The request that the re-authentication sheet shows. */
export const useProofRequestStore = create<{ request: ProofRequest | null }>(() => ({
  request: null,
}));

export function cancelProofRequest(): void {
  useProofRequestStore.getState().request?.cancel();
}

/** Opens the re-authentication sheet and resolves to the first successful `submitProof` result. */
export function requestProof<Result>(options: ProofRequestOptions<Result>): Promise<Result> {
  cancelProofRequest();
  return new Promise((resolve, reject) => {
    function closeSheet(): void {
      useProofRequestStore.setState((state) =>
        state.request === request ? { request: null } : state,
      );
    }

    const request: ProofRequest = {
      ...options,
      async submitProof(proof) {
        resolve(await options.submitProof(proof));
        closeSheet();
      },
      cancel() {
        const detail = "Nothing was changed, because you didn't confirm it's you.";
        reject(new ApiError({ status: 0, code: 'cancelled', detail }));
        closeSheet();
      },
    };
    useProofRequestStore.setState({ request });
  });
}
