import AxeBuilder from '@axe-core/playwright';
import { expect, openAs, test } from '../support/browser-test';
import { getButton } from '../support/locators';

test('a name is listed, repriced in place, and repriced from a list with a warning', async ({
  page,
  server,
}) => {
  const name = 'listed-heron.com';
  const seller = await server.createAccount({ names: [name] });
  const priceField = page.getByRole('textbox', { name: 'Price', exact: true });
  const pollLandingPage = () =>
    expect.poll(async () => (await server.anonymous.get(`/market/${name}`)).body);

  await openAs(page, seller, `/domains/${name}?tab=sale`);
  await getButton(page, 'List for sale').click();
  await expect(page.getByRole('checkbox', { name: 'Mark it for sale in DNS' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: `Show it at ${name}` })).toBeChecked();
  await priceField.fill('4,800');
  await getButton(page, 'Publish listing').click();
  await pollLandingPage().toContain('$4,800');

  await page.goto('/sell');
  await getButton(page, `$4,800, edit ${name}`).click();
  await priceField.fill('5200');
  await priceField.press('Enter');
  await expect(getButton(page, `$5,200, edit ${name}`)).toBeVisible();

  await getButton(page, 'More selling actions').click();
  await page.getByRole('menu').getByText('Import prices').click();
  await page.getByRole('textbox', { name: 'Or paste names and prices' }).fill(`${name}, 520`);
  await getButton(page, 'Review changes').click();
  await expect(page.getByText('Cut by more than half').first()).toBeVisible();
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await pollLandingPage().toContain('$520<');
});

test('names are listed, priced, repriced by a percentage and delisted in bulk', async ({
  page,
  server,
}) => {
  const names = ['bulk-sale-alder.com', 'bulk-sale-birch.net'];
  const seller = await server.createAccount({ names });
  const priceField = page.getByRole('textbox', { name: 'Price', exact: true });
  async function openAction(title) {
    await page.goto('/domains');
    await getButton(page, 'Select').click();
    for (const name of names)
      await page.getByTestId('domain-row').filter({ hasText: name }).click();
    await getButton(page, 'Bulk update').click();
    await getButton(page, title).click();
  }
  async function confirmAndListPrices() {
    await getButton(page, 'Review changes').click();
    await getButton(page, 'Confirm 2 changes').click();
    await expect(page.getByText('Finished')).toBeVisible();
    return (await seller.get('/v1/listings')).body.items.map(({ priceMinor }) => priceMinor);
  }

  await openAs(page, seller);
  await openAction(/^List for sale/);
  await priceField.fill('2,500');
  expect(await confirmAndListPrices()).toEqual([250_000, 250_000]);
  await openAction(/^Set a price/);
  await priceField.fill('3000');
  expect(await confirmAndListPrices()).toEqual([300_000, 300_000]);
  await openAction(/^Change prices/);
  await page.getByRole('radio', { name: 'Lower prices' }).click();
  await page.getByLabel('Percentage', { exact: true }).fill('10');
  expect(await confirmAndListPrices()).toEqual([270_000, 270_000]);
  await openAction(/^Stop selling/);
  expect(await confirmAndListPrices()).toEqual([]);
});

test('every landing theme is accessible, fits a phone and makes no further request', async ({
  page,
  server,
}) => {
  const name = `${'long-name-'.repeat(6)}x.com`;
  const seller = await server.createAccount({ names: [name] });
  const requestedUrls = new Set();
  page.on('request', (request) => requestedUrls.add(request.url()));

  for (const theme of ['plain', 'editorial', 'console']) {
    const terms = {
      method: 'lease_to_own',
      currency: 'GBP',
      priceMinor: 125_000_000,
      minOfferMinor: 100_000,
      theme,
    };
    await seller.put(`/v1/domains/${name}/listing`, { ...terms, headline: `The ${theme} theme` });
    await expect
      .poll(async () => (await page.goto(`/market/${name}`)).text())
      .toContain(`The ${theme} theme`);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(
      true,
    );
  }
  expect([...requestedUrls]).toEqual([`${server.url}/market/${name}`]);
});
