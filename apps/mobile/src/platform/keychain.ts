import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, StoredSession } from './keychain-types';
import { storage } from './storage';

const service = 'domain-manager.session';
/** iOS keeps keychain items when the app is deleted. This key is deleted with the app. */
const INSTALLATION_KEY = 'has-saved-session';

export const keychain: Keychain = {
  refreshTokenTransport: 'body',
  deviceName: modelName ?? undefined,
  generateSecret: randomUUID,

  async loadSession() {
    if ((await storage.getItem(INSTALLATION_KEY)) === null) return null;
    const item = await getGenericPassword({ service });
    return item ? (JSON.parse(item.password) as StoredSession) : null;
  },

  async saveSession(session) {
    await setGenericPassword(session.user.id, JSON.stringify(session), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await storage.setItem(INSTALLATION_KEY, 'true');
  },

  async clearSession() {
    await resetGenericPassword({ service });
  },
};
