import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { useSession } from '@/api/session';
import { usePlatform } from '@/platform/platform-context';
import type { PushPermission } from '@/platform/push-service';
import { useIsOffline } from '@/query/connectivity';
import { useUnreadNotificationCount } from './use-unread-notification-count';

/** Refetches on focus, because the user can change the permission in the system's settings. */
export function usePushPermissionQuery(): UseQueryResult<PushPermission> {
  const { push } = usePlatform();
  return useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** Registers the device, opens the route of a tapped notification and updates the icon badge. */
export function usePushNotifications(): void {
  const { push, monitoring } = usePlatform();
  const isGranted = usePushPermissionQuery().data === 'granted';
  const isOffline = useIsOffline();
  const unreadCount = useUnreadNotificationCount();

  useEffect(() => push.subscribeToResponses((path) => router.push(path)), [push]);

  useEffect(() => {
    if (!isGranted || isOffline) return;
    async function registerDevice(): Promise<void> {
      const token = await push.getToken();
      if (token) await api.put('/v1/push-token', { body: { token } });
    }
    registerDevice().catch((error: unknown) => monitoring.captureError(error, { source: 'push' }));
  }, [isGranted, isOffline, push, monitoring]);

  useEffect(() => {
    if (unreadCount === undefined) return;
    // A system that refuses icon badges leaves the badge inside the app unaffected.
    push.setBadgeCount(unreadCount).catch(() => {});
  }, [unreadCount, push]);

  useEffect(
    () => () => {
      if (!useSession.getState().user) push.setBadgeCount(0).catch(() => {});
    },
    [push],
  );
}
