import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from './push-service';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates the channel that the server names in each message. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: 'Notifications',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const push: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 and later show the permission prompt only after a channel exists.
    await createAndroidChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted) return null;
    // Before Android 13 the permission is granted without `requestPermission`.
    await createAndroidChannel();
    return (await Notifications.getExpoPushTokenAsync()).data;
  },

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  subscribeToResponses(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
