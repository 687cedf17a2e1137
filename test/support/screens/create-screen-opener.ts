import { expect } from '@playwright/test';

export function resolvePath({ path }, params) {
  return path.replace(/\{(\w+)\}/g, (_, key) => encodeURIComponent(params[key]));
}

/** Navigates as the browser's history does, which replaces the mounted screens without a reload. */
function navigateInPage(page, path) {
  return page.evaluate((url) => {
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate', { state: history.state }));
    return new Promise(requestAnimationFrame);
  }, path);
}

/** Unmounts the current screen with its sheets, and discards its unsaved input. */
async function closeScreen(page) {
  const notFoundHeading = page.getByText('Page not found');
  const discardButton = page.getByLabel('Discard', { exact: true });
  // The re-authentication sheet belongs to no screen, so navigation would leave it open.
  const closeButton = page.getByLabel('Close', { exact: true });
  if (await closeButton.isVisible()) await closeButton.click();
  await navigateInPage(page, '/unknown');
  await notFoundHeading.or(discardButton).waitFor();
  if (await discardButton.isVisible()) await discardButton.click();
  await notFoundHeading.waitFor();
}

/** Returns a function that opens a catalog entry in the running app and waits for its data. */
export function createScreenOpener(page, params) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  const loadingIndicators = page
    .locator('[aria-label="Loading"], [aria-busy="true"]')
    .filter({ visible: true });

  async function countPendingWork() {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const animationCount = await page.evaluate(() => document.getAnimations().length);
    return animationCount + (await loadingIndicators.count()) + pendingRequests.size;
  }
  const waitUntilIdle = () => expect.poll(countPendingWork, { intervals: [25] }).toBe(0);

  return async function openScreen(screen) {
    await closeScreen(page);
    await navigateInPage(page, resolvePath(screen, params));
    await waitUntilIdle();
    for (const runStep of screen.steps ?? []) {
      await runStep(page);
      await waitUntilIdle();
    }
    if (screen.route) await expect(page).toHaveURL(screen.route);
  };
}
