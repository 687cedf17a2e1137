import { readFile } from 'node:fs/promises';
import { test as baseTest, expect } from '@playwright/test';
import { WEB_DIRECTORY } from '../../dev/chromium';
import { startTestServer } from './test-server';

export { expect };

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

/** The tests of one worker share a server, and each creates its own accounts and names. */
export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ webDirectory: WEB_DIRECTORY });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page, server }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await use(page);
    await server.fakes.clock.setTime(new Date());
    expect(pageErrors).toEqual([]);
  },
});

/** Signs the browser context in through the API, then opens `path`. */
export async function openAs(page, { email, password }, path = '/domains') {
  await page.goto('/health');
  const status = await page.evaluate(
    async (credentials) => {
      const response = await fetch('/v1/auth/sign-in', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(credentials),
      });
      return response.status;
    },
    { email, password },
  );
  expect(status).toBe(200);
  await page.goto(path);
}

/** Clicks `button` and returns the text of the file that it downloads. */
export async function downloadFile(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readFile(await download.path(), 'utf8');
}
