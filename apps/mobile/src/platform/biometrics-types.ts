import type {
  BiometricEnrollment,
  BiometricProof,
} from '@domain-manager/core/accounts/proof-schema';

export type BiometricFailure =
  'cancelled' | 'unavailable' | 'not_enrolled' | 'locked_out' | 'failed';

const FAILURE_MESSAGES: Record<BiometricFailure, string> = {
  cancelled: "The biometric check wasn't completed. Try again.",
  unavailable: "This device has no face or fingerprint unlock, or it's off in the device settings.",
  not_enrolled:
    "Biometrics aren't set up for this account here, or this device's face or fingerprints changed.",
  locked_out: 'Biometrics are paused after too many tries. Unlock your device, then try again.',
  failed: "The biometric check didn't work. Try again.",
};

/** A biometric prompt produced no credential. `message` is text for the user. */
export class BiometricError extends Error {
  readonly reason: BiometricFailure;

  constructor(reason: BiometricFailure, cause?: unknown) {
    super(FAILURE_MESSAGES[reason], { cause });
    this.name = 'BiometricError';
    this.reason = reason;
  }
}

/** Issued by the API for one prompt. The keychain implementation uses only `user`. */
export interface BiometricChallenge {
  user: { id: string; email: string };
  challenge: string;
  relyingPartyId: string;
  credentialIds: string[];
}

/** Produces credentials that the API verifies. Prompts reject with `BiometricError`. */
export interface Biometrics {
  /** Returns the sensor's name for use in a sentence ("Face ID"), or null if there is none. */
  getSensorName(): Promise<string | null>;
  createCredential(challenge: BiometricChallenge): Promise<BiometricEnrollment>;
  getProof(challenge: BiometricChallenge): Promise<BiometricProof>;
}
