// This chunk runs while the browser downloads and compiles the rest. Import no component here.
import '@expo/metro-runtime';
import { formatCount } from '@domain-manager/core/text/format-count';
import { restoreSession } from '@/api/session';
import { keychain } from '@/platform/keychain';
import { prefetchDomainList } from './prefetch-domain-list';

// The development server sends each import() on demand, through a loader that `expo` installs.
// eslint-disable-next-line @typescript-eslint/no-require-imports
if (__DEV__) require('expo');

const firstRequests = restoreSession({ keychain }).then(() =>
  prefetchDomainList(new URL(location.href)),
);

// The first use of Intl blocks the main thread to load locale data. The thread is idle now.
setTimeout(() => formatCount(0));

document.addEventListener('DOMContentLoaded', () => {
  void import('./start-router').then(({ captureError }) => firstRequests.catch(captureError));
});
