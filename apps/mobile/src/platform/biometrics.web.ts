import {
  bufferToBase64URLString,
  platformAuthenticatorIsAvailable,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { BiometricError, type Biometrics } from './biometrics-types';

/** COSE identifiers of ES256 and RS256. */
const ALGORITHM_IDS = [-7, -257];

function throwBiometricError(error: Error): never {
  // WebAuthn reports a dismissed prompt and a missing credential as the same error.
  const isCancelled = error.name === 'NotAllowedError' || error.name === 'AbortError';
  throw new BiometricError(isCancelled ? 'cancelled' : 'failed', error);
}

export const biometrics: Biometrics = {
  async getSensorName() {
    return (await platformAuthenticatorIsAvailable()) ? 'biometrics' : null;
  },

  async createCredential({ user, challenge, relyingPartyId }) {
    const userHandle = bufferToBase64URLString(new TextEncoder().encode(user.id).buffer);
    const credential = await startRegistration({
      optionsJSON: {
        challenge,
        rp: { id: relyingPartyId, name: 'Domain Manager' },
        user: { id: userHandle, name: user.email, displayName: user.email },
        pubKeyCredParams: ALGORITHM_IDS.map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: {
          authenticatorAttachment: 'platform',
          userVerification: 'required',
        },
      },
    }).catch(throwBiometricError);
    return { kind: 'webauthn', credential };
  },

  async getProof({ challenge, relyingPartyId, credentialIds }) {
    if (credentialIds.length === 0) throw new BiometricError('not_enrolled');
    const credential = await startAuthentication({
      optionsJSON: {
        challenge,
        rpId: relyingPartyId,
        allowCredentials: credentialIds.map((id) => ({ type: 'public-key', id })),
        userVerification: 'required',
      },
    }).catch(throwBiometricError);
    return { kind: 'webauthn', credential };
  },
};
