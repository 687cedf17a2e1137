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

export const push: PushService = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 and later show the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Notifications',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted ? (await Notifications.getExpoPushTokenAsync()).data : null;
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
