import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { expect, openAs, test } from '../support/browser-test';
import { addToCart } from '../support/orders';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function chooseAction(page, profileLabel, action) {
  await clickButton(page, `Actions for ${profileLabel}`);
  await page.getByRole('menuitem', { name: action }).click();
}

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
