import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

process.env.EXPO_PUBLIC_API_URL = 'https://api.test';

configure({ asyncUtilTimeout: 15_000 });

// Responses, debounces and FlashList update state on real timers; tests await their results.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Cache eviction timers run for days, and must not keep jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Tests inject their own services, so the native modules behind the real ones are never loaded.
jest.mock('@/platform/device-services', () => ({ deviceServices: undefined }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which jest lacks. Its own jestSetup.js fails in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});
