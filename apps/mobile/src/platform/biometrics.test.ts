import { NativeModules } from 'react-native';

jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(10),
}));

const readItem = jest.fn();
const writeItem = jest.fn();
// react-native-keychain resolves its native module on import.
NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: readItem,
  setGenericPasswordForOptions: writeItem,
};
const { biometrics } = jest.requireActual('./biometrics');

const challenge = { user: { id: 'user-id' } };

test('the credential is stored per user, behind the current biometric enrollment', async () => {
  const secret = '0a'.repeat(32);
  writeItem.mockResolvedValue({});
  readItem.mockResolvedValue({ password: secret });
  expect(await biometrics.createCredential(challenge)).toEqual({ kind: 'keychain', secret });
  expect(writeItem).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'domain-manager.device-credential.user-id',
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    }),
    'user-id',
    secret,
  );
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_UNAVAILABLE', 'unavailable'],
  ['E_BIOMETRIC_LOCKOUT', 'locked_out'],
  ['E_AUTH_INVALIDATED', 'not_enrolled'],
  ['E_INTERNAL_ERROR', 'failed'],
])('keychain error %s is reported as %s', async (code, reason) => {
  readItem.mockRejectedValue({ code });
  await expect(biometrics.getProof(challenge)).rejects.toMatchObject({ reason });
});

test('an item that a changed enrollment removed is reported as not enrolled', async () => {
  readItem.mockResolvedValue(false);
  await expect(biometrics.getProof(challenge)).rejects.toMatchObject({ reason: 'not_enrolled' });
});
