/** A phone's `Biometrics` whose prompts succeed until a test makes them reject. */
export function createFakeBiometrics() {
  const credential = { kind: 'keychain', secret: 'ab'.repeat(32) };
  return {
    getSensorName: jest.fn(async () => 'Face ID'),
    createCredential: jest.fn(async () => credential),
    getProof: jest.fn(async () => credential),
  };
}
