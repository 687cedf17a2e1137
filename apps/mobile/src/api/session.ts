import { create } from 'zustand';
import type { Keychain, StoredSession } from '@/platform/keychain-types';
import { ApiError } from './api-error';
import { cancelProofRequest } from './proof-request';
import { publicApi } from './transport';

/** An access token is replaced this long before it expires. */
const REFRESH_MARGIN_MS = 60_000;

interface SessionState {
  status: 'restoring' | 'signed-in' | 'signed-out';
  user: StoredSession['user'] | null;
  /** True if the API ended the session, as opposed to the user signing out. */
  wasRefused: boolean;
  /** Held in memory only. Null in a restored session until the first refresh. */
  accessToken: { value: string; refreshAt: number } | null;
}

interface SessionTokens extends Pick<StoredSession, 'user' | 'refreshToken'> {
  accessToken: string;
  expiresInSeconds: number;
}

export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  user: null,
  wasRefused: false,
  accessToken: null,
}));

let keychain: Keychain;
let unsubscribeFromKeychain: (() => void) | undefined;
let pendingRefresh: Promise<string> | undefined;
/** Incremented when the session is replaced, so that a refresh in flight cannot restore it. */
let sessionVersion = 0;

function setUser(user: SessionState['user'], { wasRefused = false } = {}): void {
  sessionVersion += 1;
  pendingRefresh = undefined;
  cancelProofRequest();
  useSession.setState({
    status: user ? 'signed-in' : 'signed-out',
    user,
    wasRefused,
    accessToken: null,
  });
}

function createSignedOutError(): ApiError {
  return new ApiError({ status: 401, code: 'unauthenticated', detail: 'Sign in to continue.' });
}

/** An API failure leaves the stored session as it is. Any other error is a defect. */
function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

/** Stores the response of a sign-up, sign-in or refresh. */
export async function saveSessionTokens(tokens: SessionTokens): Promise<void> {
  const { user, refreshToken } = tokens;
  const version = sessionVersion;
  await keychain.saveSession({ user, refreshToken });
  if (version !== sessionVersion) return;
  const refreshAt = Date.now() + tokens.expiresInSeconds * 1000 - REFRESH_MARGIN_MS;
  const accessToken = { value: tokens.accessToken, refreshAt };
  useSession.setState({ status: 'signed-in', user, accessToken });
}

/**
 * Stores a `retryToken` before a request that rotates the refresh token. If the response is lost,
 * the next refresh repeats it, which tells the API that the old token was not copied.
 */
export async function prepareTokenRotation(): Promise<
  Pick<StoredSession, 'refreshToken' | 'retryToken'>
> {
  const version = sessionVersion;
  const storedSession = await keychain.loadSession();
  if (version !== sessionVersion) throw createSignedOutError();
  if (!storedSession) return {};
  const { refreshToken, retryToken = keychain.generateSecret() } = storedSession;
  await keychain.saveSession({ ...storedSession, retryToken });
  return { refreshToken, retryToken };
}

async function exchangeRefreshToken(): Promise<string> {
  const version = sessionVersion;
  try {
    const body = await prepareTokenRotation();
    const tokens = await publicApi.post('/v1/auth/refresh', { body });
    if (version !== sessionVersion) throw createSignedOutError();
    await saveSessionTokens({ refreshToken: body.refreshToken, ...tokens });
    return tokens.accessToken;
  } catch (error) {
    if (version === sessionVersion && error instanceof ApiError && error.status === 401) {
      setUser(null, { wasRefused: useSession.getState().status === 'signed-in' });
      await keychain.clearSession();
    }
    throw error;
  } finally {
    if (version === sessionVersion) pendingRefresh = undefined;
  }
}

/** Returns an unexpired access token. Concurrent callers share one refresh. */
export async function getAccessToken(): Promise<string> {
  const { status, accessToken } = useSession.getState();
  if (status === 'signed-out') throw createSignedOutError();
  if (accessToken && Date.now() < accessToken.refreshAt) return accessToken.value;
  pendingRefresh ??= exchangeRefreshToken();
  return pendingRefresh;
}

/** Returns the successor of `refusedToken`. A refused refresh signs the user out. */
export function replaceAccessToken(refusedToken: string): Promise<string> {
  if (useSession.getState().accessToken?.value === refusedToken) {
    useSession.setState({ accessToken: null });
  }
  return getAccessToken();
}

async function revokeStoredSession({ refreshToken }: StoredSession): Promise<void> {
  await publicApi.post('/v1/auth/sign-out', { body: { refreshToken } });
  if ((await keychain.loadSession())?.isSignOutPending) await keychain.clearSession();
}

/** Ends the session on this device at once, and on an unreachable API at the next start. */
export async function signOut(): Promise<void> {
  setUser(null);
  const storedSession = await keychain.loadSession();
  if (!storedSession) return;
  await keychain.saveSession({ ...storedSession, isSignOutPending: true });
  await revokeStoredSession(storedSession).catch(ignoreApiError);
}

async function adoptStoredUser(): Promise<void> {
  const storedSession = await keychain.loadSession();
  const user = storedSession && !storedSession.isSignOutPending ? storedSession.user : null;
  if (user?.id !== useSession.getState().user?.id) setUser(user);
}

/** Resumes the stored session without waiting for the API. Call it at startup. */
export async function restoreSession(platform: { keychain: Keychain }): Promise<void> {
  keychain = platform.keychain;
  unsubscribeFromKeychain?.();
  unsubscribeFromKeychain = keychain.subscribeToSession?.(adoptStoredUser);
  try {
    const storedSession = await keychain.loadSession();
    if (storedSession?.isSignOutPending) {
      setUser(null);
      await revokeStoredSession(storedSession);
    } else if (!storedSession && keychain.refreshTokenTransport === 'cookie') {
      // A browser can evict its storage and keep the cookie.
      await getAccessToken();
    } else {
      setUser(storedSession?.user ?? null);
    }
  } catch (error) {
    if (useSession.getState().status === 'restoring') setUser(null);
    ignoreApiError(error);
  }
}

/** Returns the fields that describe this device in a sign-up or sign-in request. */
export function getClientOptions(): Pick<Keychain, 'refreshTokenTransport' | 'deviceName'> {
  const { refreshTokenTransport, deviceName } = keychain;
  return { refreshTokenTransport, deviceName };
}

/** Updates `user`, if there is a session, after its e-mail address changed. */
export async function reloadSessionUser(): Promise<void> {
  useSession.setState({ accessToken: null });
  await getAccessToken().catch(ignoreApiError);
}
