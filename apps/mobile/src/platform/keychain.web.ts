import type { Keychain, StoredSession } from './keychain-types';

const STORAGE_KEY = 'domain-manager.session';

/** Stores only the user's identity. Scripts cannot read the refresh token's cookie. */
export const keychain: Keychain = {
  refreshTokenTransport: 'cookie',

  async loadSession() {
    const item = localStorage.getItem(STORAGE_KEY);
    return item ? (JSON.parse(item) as StoredSession) : null;
  },

  async saveSession({ user, isSignOutPending }) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ user, isSignOutPending }));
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
