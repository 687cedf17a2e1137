export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt when the permission is `undetermined`. */
  requestPermission(): Promise<PushPermission>;
  /** Returns this device's Expo push token, or `null` unless the permission is `granted`. */
  getToken(): Promise<string | null>;
  /** Sets the number on the app icon. */
  setBadgeCount(count: number): Promise<void>;
  /**
   * Calls `listener` with the route of each notification that the user opens, including the one
   * that launched the app. Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (path: string) => void): () => void;
}
