import type { Keychain, StoredSession } from './keychain-types';

const STORAGE_KEY = 'domain-manager.session';

/** Stores no credential: the refresh token is in a cookie that scripts cannot read. */
export const keychain: Keychain = {
  refreshTokenTransport: 'cookie',

  // `crypto.randomUUID` is missing on plain HTTP.
  generateSecret: () => crypto.getRandomValues(new Uint8Array(32)).join('-'),

  async loadSession() {
    const item = localStorage.getItem(STORAGE_KEY);
    return item ? (JSON.parse(item) as StoredSession) : null;
  },

  async saveSession({ user, retryToken, isSignOutPending }) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ user, retryToken, isSignOutPending }));
  },

  async clearSession() {
    localStorage.removeItem(STORAGE_KEY);
  },

  subscribeToSession(listener) {
    function handleStorageEvent(event: StorageEvent): void {
      if (event.key === STORAGE_KEY) listener();
    }
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};
