import { renderScreen } from '@test/app/render-screen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from '@/ui/text';
import { DigestScreen } from './digest-screen';
import { NotificationSettingsScreen } from './notification-settings-screen';
import { NotificationsScreen } from './notifications-screen';
import { usePushNotifications } from './use-push-notifications';
import { useUnreadNotificationCount } from './use-unread-notification-count';

const notification = {
  id: '1',
  category: 'transfers',
  title: 'tea.com has arrived',
  body: 'It keeps its nameservers.',
  link: '/transfers',
  eventCount: 1,
  unread: true,
  createdAt: '2027-01-07T09:20:00Z',
};
const page = { items: [notification], totalCount: 1, nextCursor: null };

function PushHost({ children }) {
  usePushNotifications();
  return (
    <>
      <Text>{useUnreadNotificationCount()} unread</Text>
      {children}
    </>
  );
}

function renderWithPush(element, initialPermission) {
  let permission = initialPermission;
  const push = {
    getPermission: async () => permission,
    requestPermission: async () => (permission = 'granted'),
    getToken: async () => 'ExponentPushToken[device]',
    setBadgeCount: jest.fn().mockRejectedValue(new Error('Badges are not permitted')),
    subscribeToResponses: jest.fn(),
  };
  return renderScreen(<PushHost>{element}</PushHost>, {
    platform: { push },
    api: {
      'GET /v1/notifications': page,
      'GET /v1/notifications/unread-count': { unreadCount: 1 },
      'GET /v1/notification-preferences': {
        items: [{ category: 'inquiries', mailEnabled: true, pushEnabled: false }],
      },
      'POST /v1/notifications/read': {},
      'PUT /v1/push-token': {},
    },
  });
}

test('the unread count follows events while push permission is denied', async () => {
  const { api } = await renderWithPush(<NotificationSettingsScreen />, 'denied');
  expect(await screen.findByText('Push is off on this device')).toBeVisible();
  expect(await screen.findByRole('switch', { name: 'Inquiries by push' })).not.toBeChecked();
  expect(await screen.findByText('1 unread')).toBeVisible();

  api.handlers['GET /v1/notifications/unread-count'] = { unreadCount: 2 };
  act(() => api.emitEvent({ type: 'notifications' }));
  expect(await screen.findByText('2 unread')).toBeVisible();
  expect(api.getRequests('PUT /v1/push-token')).toEqual([]);
});

test('granting permission registers the device, and a tapped push opens its route', async () => {
  const { api, platform, getPathname } = await renderWithPush(
    <NotificationsScreen />,
    'undetermined',
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await waitFor(() => expect(api.getRequests('PUT /v1/push-token')).toHaveLength(1));

  act(() => platform.push.subscribeToResponses.mock.lastCall[0]('/inquiries/7'));
  expect(getPathname()).toBe('/inquiries/7');
});

test('opening a notification marks it read and follows its link', async () => {
  const { api, getPathname } = await renderWithPush(<NotificationsScreen />, 'granted');
  await userEvent.press(await screen.findByText(notification.title));
  expect(getPathname()).toBe('/transfers');
  await waitFor(() =>
    expect(api.getRequests('POST /v1/notifications/read')).toMatchObject([
      { body: { ids: ['1'] } },
    ]),
  );
});

test('a digest lists its events', async () => {
  await renderScreen(<DigestScreen />, {
    route: 'notifications/[id]',
    url: '/notifications/9',
    api: {
      'GET /v1/notifications/9': { title: '2 names have arrived' },
      'GET /v1/notifications/9/events': page,
    },
  });
  expect(await screen.findByText('2 names have arrived')).toBeVisible();
  expect(await screen.findByText(notification.title)).toBeOnTheScreen();
});
