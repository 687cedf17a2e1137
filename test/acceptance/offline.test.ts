import { expect, openAs, test } from '../support/browser-test';
import { getButton } from '../support/locators';

const getOfflineBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

function listCacheKeys(page) {
  return page.evaluate(async () => {
    const readResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await readResult(indexedDB.open('keyval-store'));
    const keys = await readResult(
      database.transaction('keyval').objectStore('keyval').getAllKeys(),
    );
    return keys.filter((key) => key.startsWith('account:'));
  });
}

async function openWithReplica(page, account) {
  await openAs(page, account);
  await expect(page.getByTestId('domain-row').first()).toBeVisible();
  await expect
    .poll(() => listCacheKeys(page))
    .toContain(`account:${account.userId}:replica-snapshot`);
}

test('acceptance check 10: offline, every domain is readable and nothing is editable, also after a reload', async ({
  page,
  context,
  server,
}) => {
  const account = await server.createAccount({ domainCount: 500, names: ['zzyzx-offline.com'] });
  await account.patch('/v1/domains/zzyzx-offline.com', {
    forwardingUrl: 'https://example.org/shop',
  });
  await account.put('/v1/domains/zzyzx-offline.com/listing', {
    method: 'buy_now',
    priceMinor: 480_000,
    currency: 'USD',
  });
  await openWithReplica(page, account);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await expect(getOfflineBanner(page)).toContainText('Last updated');
  await getButton(page, 'Select').click();
  await page.getByTestId('domain-row').first().click();
  await expect(getButton(page, 'Bulk update')).toBeDisabled();

  await page.goto('/groups');
  await expect(getOfflineBanner(page)).toContainText('Last updated');
  await page.goto('/domains');
  await page.reload();
  await expect(getOfflineBanner(page)).toContainText('Last updated');
  await page.getByLabel('Filter by name').fill('zzyzx-off');
  await page.getByTestId('domain-row').click();
  await expect(page.getByRole('switch', { name: 'Auto-renew' })).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Registrar lock' })).toBeDisabled();
  for (const [tabName, expectedText] of [
    ['Overview', '$4,800'],
    ['DNS', 'DNS records need a connection'],
    ['Forwarding', 'https://example.org/shop'],
    ['Sale', '$4,800'],
  ]) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Nameservers' }).click();
  await expect(getButton(page, 'Change nameservers')).toBeDisabled();

  await account.patch('/v1/domains/zzyzx-offline.com', { locked: false });
  await context.setOffline(false);
  await expect(getButton(page, 'Change nameservers')).toBeEnabled();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('domain-row').getByRole('img', { name: 'Unlocked' })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('cached domains outlast a failing and an unreachable API, and sign-out erases them', async ({
  page,
  server,
}) => {
  await openWithReplica(page, await server.createAccount({ names: ['cached-fern.com'] }));
  const apiPattern = '**/{v1/**,health}';

  await page.route('**/v1/domains?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText("Couldn't load this data")).toBeVisible();
  await expect(page.getByTestId('domain-row')).toContainText('cached-fern.com');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText("Couldn't load this data")).toBeHidden();

  await page.route(apiPattern, (route) => route.abort());
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByTestId('domain-row')).toContainText('cached-fern.com');
  await page.unrouteAll();
  await expect(getOfflineBanner(page)).toBeHidden();

  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => listCacheKeys(page)).toEqual([]);
});
