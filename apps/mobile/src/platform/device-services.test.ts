import { changeAppState } from '@test/app/device-events';
import { toast } from 'burnt';
import { File } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import * as Notifications from 'expo-notifications';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Alert, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { browser } from './browser';
import { files } from './files';
import { redirectSystemPath } from './incoming-links';
import { keychain } from './keychain';
import { network } from './network';
import { push } from './push';
import { toasts } from './toasts';

jest.mock('burnt', () => ({ toast: jest.fn() }));
jest.mock('expo-device', () => ({}));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'codes.csv', uri: 'file:///cache/copy' }] }),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
  getExpoPushTokenAsync: async () => ({ data: 'push-token' }),
}));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: jest.requireActual('@test/app/create-fake-platform').createFakePlatform().storage,
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('the router ignores a return link only while its hosted page is open', async () => {
  const link = { path: 'domainmanager:///cart?setupId=1' };
  const otherLink = { path: 'domainmanager:///orders' };
  openAuthSessionAsync.mockResolvedValue({ type: 'success' });
  const session = browser.openHostedPage('https://gateway.test', 'domainmanager:///cart');
  expect(redirectSystemPath(link)).toBeNull();
  expect(redirectSystemPath(otherLink)).toBe(otherLink.path);
  await session;
  expect(redirectSystemPath(link)).toBe(link.path);
});

test('the network state is read again on resume', async () => {
  const listener = jest.fn();
  getNetworkStateAsync
    .mockResolvedValueOnce({ isConnected: false })
    .mockResolvedValueOnce({ isConnected: true });
  const unsubscribe = network.subscribe(listener);
  await changeAppState('active');
  unsubscribe();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a session that an earlier installation left in the keychain is ignored', async () => {
  const session = { user: { id: 'user-id', email: 'owner@example.com' }, refreshToken: 'token' };
  getGenericPassword.mockResolvedValue({ password: JSON.stringify(session) });
  expect(await keychain.loadSession()).toBeNull();
  await keychain.saveSession(session);
  expect(await keychain.loadSession()).toEqual(session);
});

test('a permission granted without a prompt also creates the Android channel', async () => {
  expect(await push.getToken()).toBe('push-token');
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['default'], ios: [] }));
});

test('a message that a toast would truncate is shown in an alert', () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const longMessage = 'The registry refused the change. Check the nameservers, then try it again.';
  toasts.showSuccess('Card added');
  toasts.showError(longMessage);
  expect(toast.mock.calls).toMatchObject([[{ title: 'Card added' }]]);
  expect(alert.mock.calls).toEqual([['', longMessage]]);
});

test("a picked file's cached copy is deleted by the first read, and the file stays readable", async () => {
  const content = new Uint8Array([1, 2]);
  const cachedCopy = { bytes: jest.fn(async () => content), delete: jest.fn() };
  File.mockReturnValue(cachedCopy);
  const file = await files.pickFile();
  expect(await file.readBytes()).toBe(content);
  expect(cachedCopy.delete).toHaveBeenCalled();
  expect(await file.readBytes()).toBe(content);
  expect(cachedCopy.bytes).toHaveBeenCalledTimes(1);
});
