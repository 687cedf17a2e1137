/** An in-memory `Keychain` with a phone's refresh token transport. */
export function createFakeKeychain(initialSession = null) {
  let storedSession = initialSession;
  return {
    refreshTokenTransport: 'body',
    deviceName: 'Test phone',
    async loadSession() {
      return storedSession;
    },
    async saveSession(session) {
      storedSession = session;
    },
    async clearSession() {
      storedSession = null;
    },
  };
}
