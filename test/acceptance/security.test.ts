import { randomUUID } from 'node:crypto';
import {
  clearUsedTotpSteps,
  enableSecurityMode,
  generateTotpCode,
  generateWrongTotpCode,
  getMailedLink,
} from '../support/accounts';
import { downloadFile, expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';

function getField(scope, label) {
  return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

function getProofSheet(page) {
  return page.getByRole('dialog', { name: "Confirm it's you" });
}

/** Gives `page` a biometric sensor. Returns the function that makes it refuse the user. */
async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return () => session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
}

async function enableBiometricMode(page, owner) {
  await openAs(page, owner, '/security');
  await page.getByRole('radio', { name: /^Biometrics(?! and)/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, "I've saved them").click();
}

async function submitPassword(page, { email, password }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

async function signOut(page) {
  await page.goto('/account');
  await page.getByRole('main').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

async function readBrowserStorage(page) {
  return JSON.stringify((await page.context().storageState({ indexedDB: true })).origins);
}

test('check 7: in mode both, five wrong codes lock sign-in for 15 minutes', async ({
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await addVirtualAuthenticator(page);
  await openAs(page, owner, '/security');
  await page.getByRole('radio', { name: 'Biometrics and authenticator app' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const secret = (await page.getByTestId('secret-value').innerText()).replaceAll(' ', '');
  await getField(page, 'Authenticator code').fill(generateTotpCode(secret));
  await getButton(page, 'Turn on').click();
  expect((await downloadFile(page, getButton(page, 'Download'))).trim().split('\n')).toHaveLength(
    10,
  );
  await getButton(page, "I've saved them").click();
  await expectNoAccessibilityViolations(page);
  await signOut(page);

  await submitPassword(page, owner);
  for (const message of [
    '4 tries left',
    '3 tries left',
    '2 tries left',
    '1 try left',
    'Sign-in is locked for 15 minutes',
  ]) {
    await getField(page, 'Authenticator code').fill(generateWrongTotpCode(secret));
    await getButton(page, 'Verify with biometrics').click();
    await expect(page.getByText(message)).toBeVisible();
  }
  await expect(page.getByRole('timer')).toContainText(/Try again in 14:\d\d/);
  await expect(getButton(page, 'Verify with biometrics')).toBeDisabled();

  await server.advanceClock({ minutes: 13 });
  await getButton(page, 'Back to sign in').click();
  await submitPassword(page, owner);
  await expect(page.getByRole('timer')).toContainText(/Try again in 1:\d\d/);

  await server.advanceClock({ minutes: 2 });
  await submitPassword(page, owner);
  await getField(page, 'Authenticator code').fill(generateTotpCode(secret, 1));
  await getButton(page, 'Verify with biometrics').click();
  await expect(page).toHaveURL('/domains');
});

test("check 8: a locked domain's auth code shows only after re-authentication", async ({
  page,
  server,
}) => {
  const name = 'guarded-name.com';
  const owner = await server.createAccount({ names: [name] });
  const { authCode } = await server.fakes.registry.getAuthCode(name);
  const refuseUser = await addVirtualAuthenticator(page);
  await enableBiometricMode(page, owner);

  await page.goto(`/domains/${name}`);
  await getButton(page, 'Reveal auth code').click();
  await expect(getProofSheet(page)).toBeVisible();
  await expect(page.getByText(authCode)).toHaveCount(0);
  const revealRequest = page.waitForRequest('**/auth-code/reveal');
  await getButton(page, 'Confirm with biometrics').click();
  await expect(page.getByText(authCode)).toBeVisible();
  expect((await owner.get(`/v1/domains/${name}`)).body.locked).toBe(true);
  const replay = await owner.post(
    `/v1/domains/${name}/auth-code/reveal`,
    (await revealRequest).postDataJSON(),
  );
  expect(replay.status).toBe(401);

  await getButton(page, 'Hide auth code').click();
  await refuseUser();
  await getButton(page, 'Reveal auth code').click();
  await getButton(page, 'Confirm with biometrics').click();
  await expect(getProofSheet(page)).toContainText("The biometric check wasn't completed");
  await expect(page.getByText(authCode)).toHaveCount(0);
});

test('a device without biometrics signs in with a code and is signed out by its removal', async ({
  page,
  browser,
  server,
}) => {
  const owner = await server.createAccount();
  await addVirtualAuthenticator(page);
  await enableBiometricMode(page, owner);
  await getButton(page, /Sign in on another device/).click();
  await getButton(page, 'Show a code').click();
  const signInCode = await page.getByText(/^\d{4} \d{4}$/).innerText();

  const otherPage = await browser.newPage();
  await otherPage.goto(server.url);
  await submitPassword(otherPage, owner);
  await getField(otherPage, 'Sign-in code').fill(signInCode);
  await getButton(otherPage, 'Verify').click();
  await expect(otherPage).toHaveURL(/\/domains$/);

  await page.goto('/security/devices');
  await expect(getButton(page, /^Remove .*Chrom/)).toBeVisible();
  await getButton(page, 'Remove all other devices').click();
  await getButton(page, 'Remove').click();
  await expect(otherPage).toHaveURL(/\/sign-in/);
  await otherPage.close();
  await page.goto('/security/log');
  await expect(page.getByText('Sign-in protection changed: Biometrics')).toBeVisible();
});

test('a protected action resumes after the sheet, and no secret is stored offline', async ({
  page,
  server,
}) => {
  const names = ['cached-one.com', 'cached-two.com'];
  const owner = await server.createAccount({ names });
  await openAs(page, owner, '/security');
  await page.getByRole('radio', { name: /^Authenticator app/ }).click();
  await getButton(page, 'Continue').click();
  const secret = (await page.getByTestId('secret-value').innerText()).replaceAll(' ', '');
  await getField(page, 'Authenticator code').fill(generateTotpCode(secret));
  await getButton(page, 'Turn on').click();
  await expect(getButton(page, "I've saved them")).toBeVisible();
  const recoveryCodes = (await page.getByTestId('secret-value').innerText()).split('\n');

  async function confirmWithCode() {
    await clearUsedTotpSteps(server, owner);
    await getField(getProofSheet(page), 'Authenticator code').fill(generateTotpCode(secret));
    await getButton(page, 'Confirm').click();
  }

  await server.advanceClock({ minutes: 31 });
  await page.goto('/api-tokens');
  await getButton(page, 'New token').click();
  await getField(page, 'Name').fill('Zone script');
  await page.getByRole('checkbox', { name: /^DNS/ }).click();
  await getButton(page, 'Create token').click();
  await getButton(getProofSheet(page), 'Close').click();
  await getButton(page, 'Create token').click();
  await confirmWithCode();
  const apiToken = await page.getByTestId('secret-value').innerText();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Revoke Zone script')).toBeVisible();

  await page.goto('/domains');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all 2').click();
  await getButton(page, 'More actions for the selection').click();
  await page.getByRole('menuitem', { name: 'Auth codes' }).click();
  await getButton(page, 'Continue').click();
  await confirmWithCode();
  const csv = await downloadFile(page, getButton(page, 'Download CSV'));
  const { authCode } = await server.fakes.registry.getAuthCode(names[1]);
  expect(csv).toContain(authCode);

  await page.goto(`/domains/${names[0]}`);
  await getButton(page, 'Regenerate auth code').click();
  await getButton(page, 'Create new code').click();
  await confirmWithCode();
  const newAuthCode = await page.getByTestId('secret-value').innerText();

  // Once this later change is stored, so is everything that the app would store about the above.
  await owner.post('/v1/groups', { name: 'Storage marker' });
  await expect.poll(() => readBrowserStorage(page)).toContain('Storage marker');
  const storage = await readBrowserStorage(page);
  const cookieValues = (await page.context().cookies()).map(({ value }) => value);
  const [accessTokenHeader] = owner.accessToken.split('.');
  const secrets = [
    owner.password,
    secret,
    apiToken,
    authCode,
    newAuthCode,
    accessTokenHeader,
    ...recoveryCodes,
    ...cookieValues,
  ];
  expect(secrets.filter((value) => storage.includes(value))).toEqual([]);
});

test('an account is created, verified, reset, exported and deleted', async ({ page, server }) => {
  const email = `${randomUUID()}@example.com`;
  const password = 'saffron tunnel oboe glacier';
  await page.goto('/sign-up');
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('password123');
  await getButton(page, 'Create account').click();
  await expect(page.getByText('This password is easy to guess')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getField(page, 'Password').fill('copper lantern meadow quilt');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/domains');

  await page.goto((await getMailedLink(server, email)).url);
  await getButton(page, 'Confirm address').click();
  await expect(page.getByText('Address confirmed')).toBeVisible();
  await signOut(page);

  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send link')).toBeVisible();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.goto((await getMailedLink(server, email)).url);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save password').click();
  await submitPassword(page, { email, password });
  await expect(page).toHaveURL('/domains');

  await page.goto('/security');
  await expect(page.getByText("Names can't leave until")).toBeVisible();
  expect(
    JSON.parse(await downloadFile(page, getButton(page, /Export all my data/))).users,
  ).toMatchObject([{ email }]);
  await getButton(page, /Delete my account/).click();
  await getButton(page, 'Delete account').click();
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Confirm').click();
  await submitPassword(page, { email, password });
  await expect(page.getByText("That e-mail address and password don't match.")).toBeVisible();
});

test('a password reset and two recovery codes replace a lost phone, and tabs share the session', async ({
  page,
  context,
  server,
}) => {
  const owner = await server.createAccount();
  const { recoveryCodes } = await enableSecurityMode(owner, 'both');
  const password = 'amber-lantern-fjord-27';
  await page.goto('/sign-in');
  await submitPassword(page, owner);
  await getButton(page, 'I lost my authenticator app').click();
  await getButton(page, 'Reset password').click();
  await getField(page, 'E-mail').fill(owner.email);
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page.goto((await getMailedLink(server, owner.email)).url);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save password').click();
  await expect(page).toHaveURL(/\/sign-in/);

  await page.goto('/security');
  await submitPassword(page, { ...owner, password });
  await getButton(page, 'Use a recovery code').click();
  await getField(page, 'Recovery code').fill(recoveryCodes[0]);
  await getButton(page, 'I lost my authenticator app').click();
  await getField(page, 'Recovery code for the authenticator').fill(recoveryCodes[1]);
  await getButton(page, 'Verify').click();
  await expect(page.getByText('8 codes left')).toBeVisible();

  const tabs = [page, await context.newPage()];
  await Promise.all(tabs.map((tab) => tab.goto('/security')));
  await Promise.all(tabs.map((tab) => expect(tab.getByText('8 codes left')).toBeVisible()));
  await signOut(page);
  await expect(tabs[1]).toHaveURL(/\/sign-in/);
});

test("the API reference shows a route's token scope", async ({ page }) => {
  await page.goto('/api-reference');
  await page.getByRole('textbox', { name: /^Filter/ }).fill('/v1/tlds');
  await page.getByRole('link', { name: '/v1/tlds', exact: true }).click();
  await expect(page.getByText('API token scope: read')).toBeVisible();
});

test('a session survives a lost refresh response', async ({ page, server }) => {
  await openAs(page, await server.createAccount({ names: ['tunnel-vision.com'] }));
  await expect(page.getByText('tunnel-vision')).toBeVisible();
  const refreshUrl = `${server.url}/v1/auth/refresh`;
  const cookie = (await page.context().cookies())
    .map(({ name, value }) => `${name}=${value}`)
    .join('; ');
  await page.route(refreshUrl, async (route) => {
    await server.anonymous.post(refreshUrl, route.request().postDataJSON(), { cookie });
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url() === refreshUrl),
    page.reload(),
  ]);
  await page.goto('/health');
  await page.unrouteAll({ behavior: 'wait' });
  await server.advanceClock({ minutes: 10 });

  const [response] = await Promise.all([page.waitForResponse(refreshUrl), page.goto('/domains')]);
  expect(response.status()).toBe(200);
});
