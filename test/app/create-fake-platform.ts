import { createFakeBiometrics } from './create-fake-biometrics';
import { createFakeKeychain } from './create-fake-keychain';

function createFakeStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(value);
    },
  };
}

/** In-memory `PlatformServices`. Services without state are jest mocks. */
export function createFakePlatform(overrides = {}) {
  return {
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    keychain: createFakeKeychain(),
    biometrics: createFakeBiometrics(),
    push: {
      getPermission: jest.fn(async () => 'denied'),
      requestPermission: jest.fn(async () => 'denied'),
      getToken: jest.fn(async () => null),
      setBadgeCount: jest.fn(async () => {}),
      subscribeToResponses: jest.fn(() => () => {}),
    },
    files: {
      pickFile: jest.fn(async () => null),
      pickFiles: jest.fn(async () => []),
      saveFile: jest.fn(async () => {}),
      deleteExports: jest.fn(async () => {}),
    },
    browser: {
      openUrl: jest.fn(async () => {}),
      openHostedPage: jest.fn(async () => {}),
      createReturnUrl: (path) => `domainmanager:/${path}`,
    },
    toasts: { showSuccess: jest.fn(), showError: jest.fn() },
    monitoring: { captureError: jest.fn() },
    clipboard: { copyText: jest.fn(async () => {}) },
    ...overrides,
  };
}
