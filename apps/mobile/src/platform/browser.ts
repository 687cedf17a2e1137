import { createURL } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { reserveReturnUrl } from './incoming-links';
import type { BrowserService } from './platform-services';

export const browser: BrowserService = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  createReturnUrl: (path) => createURL(path),
  async openHostedPage(url, returnUrl) {
    const releaseReturnUrl = reserveReturnUrl(returnUrl);
    // A session that shares Safari's cookies starts with a system prompt about signing in.
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true }).finally(
      releaseReturnUrl,
    );
  },
};
