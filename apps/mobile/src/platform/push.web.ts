import type { PushService } from './push-service';

/** Expo's push service does not deliver to browsers. An installed web app still has an icon badge. */
export const push: PushService = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  getToken: async () => null,
  async setBadgeCount(count) {
    if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
  },
  subscribeToResponses: () => () => {},
};
