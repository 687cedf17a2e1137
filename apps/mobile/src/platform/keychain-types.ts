export interface StoredSession {
  user: { id: string; email: string };
  /** Absent in a browser, where the refresh token is an HttpOnly cookie. */
  refreshToken?: string;
  /** The secret of a token rotation whose response has not arrived. */
  retryToken?: string;
  /** True after a sign-out that has not reached the API. The next start repeats it. */
  isSignOutPending?: boolean;
}

/** Persists the session across restarts. */
export interface Keychain {
  readonly refreshTokenTransport: 'body' | 'cookie';
  /** Name in the device list. If undefined, the API derives one from the user agent. */
  readonly deviceName?: string;
  /** Returns at least 32 characters from a cryptographically secure generator. */
  generateSecret(): string;
  loadSession(): Promise<StoredSession | null>;
  saveSession(session: StoredSession): Promise<void>;
  clearSession(): Promise<void>;
  /** Calls `listener` when another browser tab changes the session. Returns the unsubscriber. */
  subscribeToSession?(listener: () => void): () => void;
}
