import { utc } from '@date-fns/utc';
import { addYears, format } from 'date-fns';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { addToCart } from '../support/orders';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function chooseAction(page, profileLabel, action) {
  await clickButton(page, `Actions for ${profileLabel}`);
  await page.getByRole('menuitem', { name: action }).click();
}

async function addSearchResultToCart(page, name) {
  await page.getByLabel('Name or keyword').fill(name);
  await page.getByLabel('Name or keyword').press('Enter');
  await clickButton(page, `Add to cart: ${name}`);
  await clickButton(page, 'View cart');
}

test('check 2: a name bought for 2 years with a saved profile is active for 2 years', async ({
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await openAs(page, owner, '/search');
  await addSearchResultToCart(page, 'two-year-term.net');
  await clickButton(page, 'Increase years for two-year-term.net');
  await expect(page.getByText('Registration, 2 years')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: /^Pay .* with Personal$/ }).dblclick();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();

  const { body: orders } = await owner.get('/v1/orders');
  expect(orders.items).toMatchObject([{ status: 'paid' }]);
  const expiryDate = format(addYears(orders.items[0].createdAt, 2, { in: utc }), 'd MMM yyyy');
  await clickButton(page, 'Go to domains');
  for (const text of ['two-year-term.net', /^Active$/, expiryDate]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
});

test('a new user signs up, searches, adds a card and owner details, and buys a name', async ({
  page,
}) => {
  await page.goto('/sign-up');
  await page.getByLabel('E-mail').fill('first-purchase@example.com');
  await page.getByLabel('Password', { exact: true }).fill('violet-kettle-orbit-93');
  await clickButton(page, 'Create account');
  await clickButton(page, 'Search a name');
  await addSearchResultToCart(page, 'first-purchase.com');

  await clickButton(page, 'Continue to add a card');
  await clickButton(page, 'Continue');
  await expect(page.getByText('Enter the name for receipts')).toBeVisible();
  await page.getByLabel('Billing name').fill('Robin Alder');
  await page.getByLabel(/^Country/).click();
  await page.getByText('Australia', { exact: true }).click();
  await page.getByLabel('Street address').fill('12 Wattle Street');
  await page.getByLabel('City').fill('Hobart');
  await page.getByLabel('State or region').fill('TAS');
  await page.getByLabel('Postal code').fill('7000');
  await clickButton(page, 'Continue');
  await page.getByRole('link', { name: /Cancel/ }).click();
  await clickButton(page, 'Continue to add a card');
  await expect(page.getByLabel('Street address')).toHaveValue('12 Wattle Street');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Save card');

  await clickButton(page, 'Continue to owner details');
  await expect(page.getByLabel('Last name')).toHaveValue('Alder');
  await expect(page.getByLabel('Street address')).toHaveValue('12 Wattle Street');
  await page.getByLabel('Phone').fill('+61 3 6234 5678');
  await clickButton(page, 'Save contact');
  await clickButton(page, /^Pay .* with Personal$/);
  await expect(page.getByText('Your order is complete')).toBeVisible();
  await clickButton(page, 'Go to domains');
  await expect(page).toHaveURL('/domains');
  await expect(page.getByText('first-purchase.com').filter({ visible: true })).toBeVisible();
});

test('profiles can be added, edited, made the default and deleted, except the last one', async ({
  page,
  server,
}) => {
  await openAs(
    page,
    await server.createAccount({ names: ['profile-owner.com'] }),
    '/payment-profiles',
  );
  await clickButton(page, 'Add a card');
  await page.getByLabel('Label').fill('Work');
  await clickButton(page, 'Continue');
  await page.getByLabel('Card number').fill('5555 5555 5555 4444');
  await clickButton(page, 'Save card');
  await expect(page.getByText('Card ending 4444')).toBeVisible();

  await chooseAction(page, 'Work', 'Edit details');
  await page.getByLabel('Billing name').fill('Alder Names LLC');
  await page.getByRole('switch', { name: 'Make this the default' }).click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Alder Names LLC')).toBeVisible();

  await chooseAction(page, 'Work', 'Delete');
  await expect(page.getByText('Personal becomes your default')).toBeVisible();
  await clickButton(page, 'Delete profile');
  await expect(page.getByText('Card ending 4444')).toHaveCount(0);

  await chooseAction(page, 'Personal', 'Delete');
  await clickButton(page, 'Delete profile');
  await expect(page.getByText('This is your only card, and auto-renew needs it.')).toBeVisible();
});

test('after a decline, another card pays with bank confirmation and a failed name is refunded', async ({
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await seedPaymentProfile(server.context, server.fakes, owner.userId, {
    label: 'Old',
    behavior: 'decline',
    isDefault: true,
  });
  await seedPaymentProfile(server.context, server.fakes, owner.userId, {
    label: 'Work',
    behavior: 'require_action',
  });
  await addToCart(owner, ['second-attempt.com', 'fail-attempt.com']);
  await openAs(page, owner, '/cart');

  await clickButton(page, /^Pay .* with Old$/);
  await expect(page.getByText('Your card was declined. Nothing was charged.')).toBeVisible();
  await clickButton(page, 'Back to cart');
  await page.getByRole('radio', { name: 'Work' }).click();
  await clickButton(page, /^Pay .* with Work$/);
  await clickButton(page, 'Confirm payment');
  await clickButton(page, 'Approve payment');
  await expect(page.getByText('1 of 2 names refunded')).toBeVisible();

  const [receipt] = await Promise.all([
    page.context().waitForEvent('page'),
    clickButton(page, 'Receipt'),
  ]);
  await expect(receipt.getByRole('row', { name: 'Refund for fail-attempt.com' })).toBeVisible();
  await receipt.evaluate(() => {
    window.print = () => (document.title = 'Printed');
  });
  await clickButton(receipt, 'Print');
  await expect(receipt).toHaveTitle('Printed');

  await page.goto('/orders');
  await expect(page.getByRole('button', { name: 'second-attempt.com and 1 more' })).toHaveText([
    /Partly refunded/,
    /Failed/,
  ]);
});
