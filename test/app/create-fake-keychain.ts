/** An in-memory `Keychain` with a phone's refresh token transport. */
export function createFakeKeychain(initialSession = null) {
  let storedSession = initialSession;
  let secretCount = 0;
  return {
    refreshTokenTransport: 'body',
    deviceName: 'Test phone',
    generateSecret: () => `secret-${++secretCount}`,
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
