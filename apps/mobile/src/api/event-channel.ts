import { AppState, Platform, type AppStateStatus } from 'react-native';
import { getApiUrl } from './api-url';
import { setReachable, useReachabilityStore } from './reachability';
import { getAccessToken, replaceAccessToken, useSession } from './session';
import { sendRequest } from './transport';

const REFUSED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 5000;
const TOKEN_CHECK_INTERVAL_MS = 30_000;

export interface ServerEvent {
  /** What changed. It is also the first element of the query keys to invalidate. */
  type: string;
  id?: string;
}

const listeners = new Set<(event: ServerEvent) => void>();

/**
 * Calls `listener` with each server event, and with the type `connected` or `reconnected` when the
 * socket becomes ready, since earlier events were not delivered. Returns the unsubscriber.
 */
export function subscribeToEvents(listener: (event: ServerEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function emitEvent(event: ServerEvent): void {
  for (const listener of listeners) listener(event);
}

/**
 * Keeps the signed-in user's WebSocket open, and returns the function that closes it. Its
 * reconnection attempts also detect when the API becomes unreachable or reachable.
 */
export function connectEventChannel(): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let sentToken: string | undefined;
  let failureCount = 0;
  /** Incremented to abandon a connection attempt that is awaiting a response. */
  let attemptId = 0;
  let isSuspended = false;

  function closeSocket(): void {
    attemptId += 1;
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
    socket = sentToken = undefined;
  }

  function scheduleReconnect(refusedToken?: string): void {
    closeSocket();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    const jitteredDelayMs = delayMs * (0.5 + Math.random() / 2);
    reconnectTimer = setTimeout(() => void openSocket(refusedToken), jitteredDelayMs);
  }

  function sendAccessToken(): void {
    const accessToken = useSession.getState().accessToken?.value;
    if (!socket || socket.readyState !== WebSocket.OPEN) return;
    if (!accessToken || accessToken === sentToken) return;
    sentToken = accessToken;
    socket.send(JSON.stringify({ accessToken }));
  }

  function handleMessage({ data }: MessageEvent<string>): void {
    const event = JSON.parse(data) as ServerEvent;
    if (event.type !== 'ready') return emitEvent(event);
    setReachable(true);
    emitEvent({ type: failureCount > 0 ? 'reconnected' : 'connected' });
    failureCount = 0;
  }

  async function openSocket(refusedToken?: string): Promise<void> {
    closeSocket();
    const currentAttemptId = attemptId;
    try {
      if (failureCount > 0) await sendRequest('get', '/health');
      await (refusedToken ? replaceAccessToken(refusedToken) : getAccessToken());
    } catch {
      if (currentAttemptId === attemptId) scheduleReconnect();
      return;
    }
    if (currentAttemptId !== attemptId) return;
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/v1/events`);
    socket.onopen = sendAccessToken;
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) =>
      scheduleReconnect(code === REFUSED_CLOSE_CODE ? sentToken : undefined);
  }

  /** A phone drops a background app's connections without a close event. A hidden tab keeps its own. */
  function handleAppStateChange(appState: AppStateStatus): void {
    if (appState === 'background' && Platform.OS !== 'web') {
      isSuspended = true;
      closeSocket();
    } else if (appState === 'active' && isSuspended) {
      isSuspended = false;
      void openSocket();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const unsubscribeFromSession = useSession.subscribe(sendAccessToken);
  // A socket can stay open, and deliver nothing, after the network was lost.
  const unsubscribeFromReachability = useReachabilityStore.subscribe(({ isReachable }) => {
    if (!isReachable && socket) scheduleReconnect();
  });
  const tokenTimer = setInterval(() => {
    // Suspension during a refresh would lose the rotated refresh token.
    if (isSuspended) return;
    // If the refresh fails, the server closes the socket at the token's expiry.
    getAccessToken().catch(() => undefined);
  }, TOKEN_CHECK_INTERVAL_MS);
  void openSocket();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromSession();
    unsubscribeFromReachability();
    clearInterval(tokenTimer);
    closeSocket();
  };
}
