import { expect, openAs, test } from '../support/browser-test';

async function submitSearch(page, text) {
  await page.getByLabel('Name or keyword').fill(text);
  await page.getByLabel('Name or keyword').press('Enter');
}

function getResultRow(page, name) {
  return page.getByTestId(`search-result-${name}`);
}

test('check 3: a bad name shows a validation message and makes no request', async ({
  page,
  server,
}) => {
  const searchedNames = [];
  page.on('request', (request) => {
    if (request.url().includes('/v1/search')) searchedNames.push(request.postDataJSON().names[0]);
  });
  await openAs(page, await server.createAccount(), '/search');

  await submitSearch(page, '-bad-.com');
  await expect(page.getByText("A name can't start or end with a hyphen.")).toBeVisible();

  await submitSearch(page, 'good-name.com');
  await expect(getResultRow(page, 'good-name.com')).toContainText('Available');
  expect(searchedNames).toEqual(['good-name.com']);
});

test('a keyword search can be filtered, and results go to the cart', async ({ page, server }) => {
  const seller = await server.createAccount({ names: ['wickertea.com'] });
  const listing = { method: 'buy_now', priceMinor: 340_000, currency: 'USD' };
  await seller.put('/v1/domains/wickertea.com/listing', listing);
  await openAs(page, await server.createAccount(), '/search');

  await submitSearch(page, 'wicker tea');
  await expect(page.getByText('473 names')).toBeVisible();
  await expect(getResultRow(page, 'wickertea.com')).toContainText('Marketplace$3,400.00');
  await expect(getResultRow(page, 'wickertea.org')).toContainText('Taken');
  await expect(getResultRow(page, 'wickertea.co')).toContainText('Premium$506.00');

  await page.getByRole('button', { name: 'Add to cart: wickertea.net' }).click();
  await page.getByRole('button', { name: 'Add to cart: wickertea.ai' }).click();
  await expect(page.getByText('2 names, 3 years in all')).toBeVisible();
  await page.getByRole('button', { name: 'Remove from cart: wickertea.ai' }).click();
  await expect(page.getByText('1 name', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Available only' }).click();
  await expect(page.getByText('471 names')).toBeVisible();

  await page.getByRole('button', { name: 'All 473 extensions' }).click();
  await page.getByRole('checkbox', { name: '.io', exact: true }).click();
  await page.getByLabel('Find an extension').fill('co.uk');
  await page.getByRole('checkbox', { name: '.co.uk' }).click();
  await page.getByRole('button', { name: 'Search .io, .co.uk' }).click();
  await expect(page.getByText('2 names', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Price' }).click();
  await page.getByRole('button', { name: 'Up to $10', exact: true }).click();
  await page.getByRole('button', { name: 'Show names' }).click();
  await expect(getResultRow(page, 'wickertea.co.uk')).toContainText('$6.67↑ $16.68');
  await expect(getResultRow(page, 'wickertea.io')).toBeHidden();
});
