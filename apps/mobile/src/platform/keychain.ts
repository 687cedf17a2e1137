import { modelName } from 'expo-device';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, StoredSession } from './keychain-types';

const service = 'domain-manager.session';

export const keychain: Keychain = {
  refreshTokenTransport: 'body',
  deviceName: modelName ?? undefined,

  async loadSession() {
    const item = await getGenericPassword({ service });
    return item ? (JSON.parse(item.password) as StoredSession) : null;
  },

  async saveSession(session) {
    await setGenericPassword(session.user.id, JSON.stringify(session), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSession() {
    await resetGenericPassword({ service });
  },
};
