import { setStringAsync } from 'expo-clipboard';
import { biometrics } from './biometrics';
import { browser } from './browser';
import { files } from './files';
import { keychain } from './keychain';
import { createMonitoring } from './monitoring';
import { network } from './network';
import type { PlatformServices } from './platform-services';
import { push } from './push';
import { storage } from './storage';
import { toasts } from './toasts';

export const deviceServices: PlatformServices = {
  storage,
  keychain,
  biometrics,
  push,
  files,
  browser,
  toasts,
  network,
  monitoring: createMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN),
  clipboard: {
    async copyText(text) {
      await setStringAsync(text);
    },
  },
};
