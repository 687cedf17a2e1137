import { createURL } from 'expo-linking';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { BrowserService } from './platform-services';

export const browser: BrowserService = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
  createReturnUrl: (path) => createURL(path),
  async openHostedPage(url, returnUrl) {
    await openAuthSessionAsync(url, returnUrl);
  },
};
