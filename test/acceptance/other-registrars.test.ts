import { expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { createTracker } from '../support/external-domains';
import { getButton } from '../support/locators';
import { createMarketDriver } from '../support/market';

test('a name at another registrar is refreshed, verified, listed and paid for', async ({
  page,
  server,
}) => {
  const name = 'distant-heron.com';
  const seller = await createTracker(server, [name]);
  await server.fakes.rdapClient.setReply(name, { registrar: 'Dynadot Inc' });
  await openAs(page, seller, `/domains/${name}`);
  await getButton(page, 'Refresh').click();
  await expect(page.getByText('Registered at Dynadot Inc.')).toBeVisible();

  await page.getByRole('tab', { name: 'Sale' }).click();
  await getButton(page, 'Verify ownership').click();
  await getButton(page, 'Check now').click();
  await expect(page.getByText('Record not found.')).toBeVisible();
  const proofValue = await page.getByText(/^domain-manager-verification=/).textContent();
  await server.fakes.dnsResolver.setAnswers(name, { txt: [proofValue] });
  await getButton(page, 'Check again').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'List for sale').click();
  await page.getByRole('textbox', { name: 'Price', exact: true }).fill('4,800');
  await expect(page.getByText('you pay $12.17 to transfer it in')).toBeVisible();
  await page.getByRole('textbox', { name: /^Minimum offer/ }).fill('100');
  await getButton(page, 'Publish listing').click();
  await expect(getButton(page, 'Edit listing')).toBeVisible();

  const market = createMarketDriver(server);
  await market.payLink((await market.sendCheckout({ seller, name })).link);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await getButton(page, 'View sale').click();
  await expect(page.getByText(/^Transfer it in by /)).toBeVisible();
  await getButton(page, 'Transfer in').click();
  await expect(page.getByRole('textbox').first()).toHaveValue(name);
});

test('a selection is priced for transfer and untracked, and watched names go into the cart', async ({
  page,
  server,
}) => {
  const account = await createTracker(server, ['far-finch.com', 'far-wren.com']);
  async function chooseSelectionAction(name) {
    await getButton(page, 'More actions for the selection').click();
    await page.getByRole('menuitem', { name }).click();
  }
  await openAs(page, account);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all 2').click();
  await chooseSelectionAction('Transfer in');
  await expect(page.getByText('$24.34')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Close').last().click();
  await chooseSelectionAction('Stop tracking');
  await expect(page.getByText('2 names at other registrars leave')).toBeVisible();
  await getButton(page, 'Stop tracking').click();
  await expect(page.getByText('far-finch.com')).toBeHidden();

  await page.goto('/search');
  await page.getByLabel('Name or keyword').fill('far-wren.com');
  await page.getByLabel('Name or keyword').press('Enter');
  await getButton(page, 'Watch far-wren.com').click();
  await expect(getButton(page, 'Stop watching far-wren.com')).toBeVisible();
  await server.fakes.registry.updateDomain('far-wren.com', null);
  await page.goto('/watch-list');
  await expect(page.getByText(/^Taken as of/)).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Watch names').click();
  await page
    .getByRole('textbox', { name: 'Domain names' })
    .fill('far-wren.com\nfar-finch.org, far-finch.net far-finch.ai');
  await getButton(page, 'Watch').click();
  await getButton(page, 'Add all 4 available names to the cart').click();
  for (const [term, expectedYearCount] of [
    ['3 years', 12],
    ['1 year', 5],
  ]) {
    await getButton(page, 'Set years for all').click();
    await page.getByRole('menuitem', { name: term }).click();
    await expect(page.getByText(`Registration, ${expectedYearCount} years in all`)).toBeVisible();
  }
});
