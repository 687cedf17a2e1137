import { addHours } from 'date-fns';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { expect, openAs, test as sharedServerTest } from '../support/browser-test';
import { createOwner } from '../support/lifecycle';
import { getButton } from '../support/locators';
import { createSalesDriver } from '../support/sales';

// A worker fixture gives this file its own server, so that advancing by months does not process
// the domains of other files' tests.
const test = sharedServerTest.extend({ hasOwnServer: [true, { scope: 'worker' }] });

async function advanceClocks(page, server, duration) {
  await server.advanceClock(duration);
  await page.clock.setSystemTime(server.context.clock.now());
}

test('after an idle session has ended, a link opens its screen: an overdue lease, which is then paid off', async ({
  page,
  server,
}) => {
  const market = createSalesDriver(server);
  const { buyer, seller, name, id } = await market.startLease();
  await market.declineLeaseCard({ name });
  await openAs(page, buyer, `/domains/${name}`);
  await expect(page.getByText('You are leasing this name.')).toBeVisible();
  await page.goto('/health');
  await advanceClocks(page, server, { days: 32 });

  await page.goto(`/domains/${name}`);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await page.getByLabel('E-mail', { exact: true }).fill(buyer.email);
  await page.getByLabel('Password', { exact: true }).fill(buyer.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('A payment is overdue')).toBeVisible();
  await getButton(page, 'Open the lease').click();
  await expect(getButton(page, 'Pay $250.00 now')).toBeVisible();

  await openAs(page, seller, `/sales/${id}`);
  await expect(page.getByText('the name goes back to you')).toBeVisible();

  await openAs(page, buyer, `/leases/${id}`);
  await getButton(page, 'Pay off $750.00').click();
  await getButton(page, 'Pay $750.00').click();
  await expect(page.getByText('Paid in full')).toBeVisible();
  await expect(page.getByText('4 of 4 paid')).toBeVisible();
  expect(await market.getDomainStatus(buyer, name)).toBe('active');
});

test('the last failed auto-renewal names the expiry, then the grace and redemption periods', async ({
  page,
  server,
}) => {
  const expiresAt = addHours(server.context.clock.now(), 20);
  const owner = await createOwner(server, { 'last-attempt.com': { expiresAt } });
  await seedPaymentProfile(server.context, server.fakes, owner.userId, {
    behavior: 'decline',
    isDefault: true,
  });
  for (const [duration, expectedText] of [
    [{ seconds: 1 }, 'That was the last attempt. Renew it before it expires on'],
    [{ days: 1 }, 'to avoid a restore fee'],
    [{ days: 30 }, 'You can restore it for $92.17 until'],
  ]) {
    await advanceClocks(page, server, duration);
    await openAs(page, owner, '/domains/last-attempt.com');
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await expect(page.getByRole('switch', { name: 'Auto-renew' })).toHaveCount(0);
});

test("a listing says that a card purchase's hold keeps buyers from paying", async ({
  page,
  server,
}) => {
  const market = createSalesDriver(server);
  const { name, terms, inquiry } = await market.sellName();
  const buyer = await market.claimName(inquiry.email);
  await buyer.put(`/v1/domains/${name}/listing`, terms);
  await openAs(page, buyer, `/domains/${name}?tab=sale`);
  await expect(page.getByText('Nobody can buy it right now')).toBeVisible();
});

test('a counter answers a raised offer only after showing it, and then expires', async ({
  page,
  server,
}) => {
  const market = createSalesDriver(server);
  const listing = await market.listName();
  const { id, threadUrl } = await market.makeOffer(listing);
  await openAs(page, listing.seller, `/inquiries/${id}`);
  await getButton(page, 'Counter').click();
  await page.getByLabel('Price in USD').fill('3000');
  await market.submitForm(threadUrl, { amount: '2500' });
  await getButton(page, 'Send counter').click();
  await expect(page.getByText('The buyer now offers $2,500.')).toBeVisible();
  await getButton(page, 'Send counter').click();
  await expect(page.getByText('Your counter expires on')).toBeVisible();

  await advanceClocks(page, server, { days: 7, minutes: 1 });
  await page.reload();
  await expect(page.getByText('Your counter expired on')).toBeVisible();
});
