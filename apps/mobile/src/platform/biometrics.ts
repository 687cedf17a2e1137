import { getRandomBytesAsync } from 'expo-crypto';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import { BiometricError, type BiometricFailure, type Biometrics } from './biometrics-types';

const SECRET_BYTE_COUNT = 32;

const SENSOR_NAMES: Record<BIOMETRY_TYPE, string> = {
  [BIOMETRY_TYPE.FACE_ID]: 'Face ID',
  [BIOMETRY_TYPE.TOUCH_ID]: 'Touch ID',
  [BIOMETRY_TYPE.OPTIC_ID]: 'Optic ID',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face unlock',
  [BIOMETRY_TYPE.IRIS]: 'iris unlock',
};

const FAILURES_BY_ERROR_CODE: Record<string, BiometricFailure> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.AUTH_INVALIDATED]: 'not_enrolled',
  [ERROR_CODE.PASSCODE_NOT_SET]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_NOT_ENROLLED]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_UNAVAILABLE]: 'unavailable',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'locked_out',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'locked_out',
};

function throwBiometricError(error: { code?: string }): never {
  throw new BiometricError(FAILURES_BY_ERROR_CODE[error.code ?? ''] ?? 'failed', error);
}

function getItemOptions(userId: string): GetOptions {
  return {
    service: `domain-manager.device-credential.${userId}`,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: "Confirm it's you", cancel: 'Cancel' },
  };
}

async function readSecret(userId: string): Promise<string> {
  const item = await getGenericPassword(getItemOptions(userId)).catch(throwBiometricError);
  // iOS reports an item that a changed biometric enrollment invalidated as missing.
  if (!item) throw new BiometricError('not_enrolled');
  return item.password;
}

export const biometrics: Biometrics = {
  async getSensorName() {
    const biometryType = await getSupportedBiometryType();
    return biometryType ? SENSOR_NAMES[biometryType] : null;
  },

  async createCredential({ user }) {
    const bytes = await getRandomBytesAsync(SECRET_BYTE_COUNT);
    const secret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    await setGenericPassword(user.id, secret, {
      ...getItemOptions(user.id),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).catch(throwBiometricError);
    // iOS writes without a prompt. Reading the item back proves that the user can unlock it.
    return { kind: 'keychain', secret: await readSecret(user.id) };
  },

  async getProof({ user }) {
    return { kind: 'keychain', secret: await readSecret(user.id) };
  },
};
