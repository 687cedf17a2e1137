import { randomUUID } from 'node:crypto';
import { listRoutes } from '../../apps/mobile/scripts/list-routes.cjs';
import { generateTotpCode } from '../support/accounts';
import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';
import { findAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { createScreenOpener, resolvePath } from '../support/screens/create-screen-opener';
import { findBrokenWords } from '../support/screens/find-broken-words';
import { findClippedText } from '../support/screens/find-clipped-text';
import {
  SERVER_RENDERED_PAGES,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from '../support/screens/screen-catalog';
import { seedScreenData } from '../support/screens/seed-screen-data';

/** Removes the query and fragment of a route or a catalog path, and writes `*` for each parameter. */
function toRoutePattern(path) {
  return path.replace(/[?#].*/, '').replace(/\[\w+\]|\{\w+\}/g, '*');
}

test('the screen catalog has every route of the app', async () => {
  const catalogPaths = [...SIGNED_IN_SCREENS, ...SIGNED_OUT_SCREENS].flatMap(
    ({ path, route = path }) => [path, route],
  );
  expect(new Set(catalogPaths.map(toRoutePattern))).toEqual(
    new Set(listRoutes().map(toRoutePattern)),
  );
});

const PHONE_VIEWPORT = { width: 360, height: 740 };
const DARK_TEXT_COLOR = 'rgb(237, 239, 243)';

async function setFontScale(page, fontScale) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}

test('a screen keeps its input when the theme and the layout change', async ({ page, server }) => {
  await openAs(page, await server.createAccount(), '/import');
  const field = page.getByLabel('Or paste a list');
  await field.fill('example.com');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(field).toHaveCSS('color', DARK_TEXT_COLOR);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await expect(page.getByRole('navigation')).toBeVisible();
  await expect(field).toHaveValue('example.com');
});

test('a link to a missing record explains itself instead of offering Retry', async ({
  page,
  server,
}) => {
  await openAs(page, await server.createAccount(), `/sales/${randomUUID()}`);
  await expect(page.getByText("We couldn't find this")).toBeVisible();
  await expect(page.getByLabel('Retry')).toBeHidden();
});

test('focus stays in a sheet when its next step removes the focused control', async ({
  page,
  server,
}) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, await server.createAccount(), '/security');
  const opener = page.getByRole('radio', { name: /^Authenticator app/ });
  await opener.press('Space');
  await page.getByLabel('Continue').press('Enter');
  await expect(page.getByLabel('Authenticator code')).toBeFocused();
  const secret = (await page.getByTestId('secret-value').innerText()).replaceAll(' ', '');
  await page.keyboard.type(generateTotpCode(secret));
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Close', { exact: true })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByLabel('Go back')).toBeFocused();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Close', { exact: true })).toBeFocused();
  await page.keyboard.press('Escape');
  await page.getByLabel('Close anyway').press('Enter');
  await expect(opener).toBeFocused();
});

const CONFIGURATIONS = [
  { title: 'a small phone', viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 2 },
  { title: 'a desktop', viewport: DESKTOP_VIEWPORT, colorScheme: 'dark', fontScale: 1 },
];

/** Chromium logs each 401 and 404, which are the expected responses for some entries. */
const EXPECTED_ERROR_PATTERN = /status of 40[14] /;

test.describe('no screen has an accessibility violation, clipped text or a console error', () => {
  test.describe.configure({ mode: 'parallel' });
  let screenData;
  test.beforeAll(async ({ server }) => {
    screenData ??= await seedScreenData(server);
  });

  test('a counter keeps its price when the thread gains its side pane', async ({ page }) => {
    await openAs(page, screenData.owner, `/inquiries/${screenData.params.inquiryId}`);
    await page.getByRole('button', { name: 'Counter' }).click();
    await page.getByLabel('Price in USD').fill('99000');
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await expect(page.getByText('Other offers on this name')).toBeVisible();
    await expect(page.getByLabel('Price in USD')).toHaveValue('99000');
  });

  test("receipts and buyers' pages follow the browser's settings, and landing pages keep their theme", async ({
    page,
  }) => {
    await setFontScale(page, 2);
    const body = page.locator('body');
    const getBodyStyle = (property) =>
      body.evaluate((element, name) => getComputedStyle(element)[name], property);
    for (const screen of SERVER_RENDERED_PAGES) {
      await page.goto(resolvePath(screen, screenData.params));
      expect(parseFloat(await getBodyStyle('fontSize')), screen.name).toBeGreaterThanOrEqual(30);
      await page.emulateMedia({ media: 'screen', colorScheme: 'light' });
      const lightColor = await getBodyStyle('color');
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(body, screen.name).toHaveCSS(
        'color',
        screen.name.startsWith('landing-') ? lightColor : DARK_TEXT_COLOR,
      );
      await page.emulateMedia({ media: 'print' });
      await expect(body, screen.name).toHaveCSS('color', lightColor);
    }
  });

  test('amounts on server-rendered pages stay on one line in a narrow window', async ({ page }) => {
    for (const screen of SERVER_RENDERED_PAGES) {
      await page.goto(resolvePath(screen, screenData.params));
      for (const width of [320, 390, 900]) {
        await page.setViewportSize({ ...PHONE_VIEWPORT, width });
        expect(await findBrokenWords(page), `${screen.name} at ${width} px`).toEqual([]);
      }
    }
  });

  for (const { title, viewport, colorScheme, fontScale } of CONFIGURATIONS) {
    test(`on ${title}, ${colorScheme}, with text at ${fontScale * 100}%`, async ({ page }) => {
      test.slow();
      const { owner, params } = screenData;
      const consoleErrors = [];
      page.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      const problems = [];
      async function checkScreens(screens, openScreen, ignoredErrorPattern = undefined) {
        for (const screen of screens) {
          await test.step(screen.name, () => openScreen(screen));
          const messages = [
            ...(await findAccessibilityViolations(page)),
            ...(await findClippedText(page)).map((text) => `clipped "${text}"`),
            ...(await findBrokenWords(page)).map((word) => `line break inside "${word}"`),
            ...consoleErrors.splice(0).filter((text) => !ignoredErrorPattern?.test(text)),
          ];
          problems.push(...messages.map((message) => `${screen.name}: ${message}`));
        }
      }

      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await setFontScale(page, fontScale);
      const loadPage = (screen) => page.goto(resolvePath(screen, params));
      await checkScreens(SERVER_RENDERED_PAGES, loadPage, EXPECTED_ERROR_PATTERN);

      await page.goto('/sign-in');
      await expect(page.getByText('E-mail')).toHaveCSS('font-size', `${13 * fontScale}px`);
      await checkScreens(
        SIGNED_OUT_SCREENS,
        createScreenOpener(page, params),
        EXPECTED_ERROR_PATTERN,
      );

      await openAs(page, owner, '/groups');
      await expect(page.getByLabel('New group')).toBeVisible();
      await checkScreens(SIGNED_IN_SCREENS, createScreenOpener(page, params));
      expect(problems).toEqual([]);
    });
  }
});
