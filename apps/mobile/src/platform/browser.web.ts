import type { BrowserService } from './platform-services';

export const browser: BrowserService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  createReturnUrl: (path) => new URL(path, window.location.origin).href,
  // Same tab: browsers block a popup that opens after an awaited request.
  async openHostedPage(url) {
    window.location.assign(url);
  },
};
