import { expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';
import { createMarketDriver } from '../support/market';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

test('a small portfolio has no investor reports, and a figure opens its names', async ({
  page,
  server,
}) => {
  const owner = await server.createAccount({
    names: ['few-alder.com', 'few-birch.com', 'few-cedar.io'],
  });
  await openAs(page, owner, '/insights');
  await expect(getButton(page, 'Total: 3 names, $114.32 a year')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: /sales|Profit|Renew or drop|registrar/ }),
  ).toHaveCount(0);

  await getButton(page, '.com: 2 names, $24.34 a year').click();
  await expect(getVisibleText(page, /few-(alder|birch)/)).toHaveCount(2);
  await expect(getVisibleText(page, 'few-cedar')).toHaveCount(0);
});

test('an edited cost becomes the profit of a sale', async ({ page, server }) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  await openAs(page, listing.seller, `/domains/${listing.name}`);
  await getButton(page, 'Edit costs').click();
  await page.getByRole('textbox', { name: 'Purchase price' }).fill('100');
  await page.getByRole('textbox', { name: 'Renewals paid elsewhere' }).fill('20');
  await page.getByRole('textbox', { name: 'Purchase date' }).fill('3/4/2021');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter the date as year-month-day')).toBeVisible();
  await page.getByRole('textbox', { name: 'Purchase date' }).fill('2021-03-04');
  await getButton(page, 'Save').click();
  await expect(page.getByText('$120.00', { exact: true })).toBeVisible();

  await market.payLink((await market.sendCheckout(listing, 90_000)).link);
  const [{ feeMinor }] = (await listing.seller.get('/v1/sales')).body.items;
  await page.goto('/insights');
  await expect(getButton(page, 'Spend in 2021: $100.00')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: /Sell-through/ }).click();
  await expect(page.getByText(`+$${((78_000 - feeMinor) / 100).toFixed(2)} profit`)).toBeVisible();
});

test('decisions in the queue run as a bulk job', async ({ page, server }) => {
  const owner = await server.createAccount({ domainCount: 8 });
  const [{ name }] = await server.queryRows(
    `UPDATE domains SET auto_renew = false, expires_at = now() + interval '20 days' WHERE user_id = $1 RETURNING name`,
    [owner.userId],
  );
  const consoleMessages = [];
  page.on('console', (message) => consoleMessages.push(message.text()));
  await openAs(page, owner, '/insights');
  await getButton(page, 'See all 8 names').click();
  await getButton(page, 'Mark all').click();
  await page.getByText('Drop all').click();
  await getButton(page, `Drop ${name}`).click();
  await expect(getVisibleText(page, /Dropping 7 saves/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Review 7 decisions').click();
  await expect(getHeading(page, 'Review update')).toBeVisible();
  await getButton(page, 'Confirm 7 changes').click();
  await expect(page.getByRole('button', { name: /^Undo/ })).toBeVisible();
  expect((await owner.get('/v1/renewal-queue')).body.items).toMatchObject([{ name }]);

  // The queue's list has shrunk while the job's screen covered it.
  await expect(page.getByText('Finished')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, /^Drop \S+\.\S+$/)).toHaveCount(1);
  await expect(getButton(page, `Drop ${name}`)).toBeVisible();
  expect(consoleMessages.filter((text) => text.startsWith('TypeError'))).toEqual([]);
});
