import { subDays } from 'date-fns';
import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';
import { createOwner, readDomain } from '../support/lifecycle';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const findText = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function payCart(page, expectedStatus) {
  await pressButton(page, /^Pay \$/);
  await expect(findText(page, expectedStatus)).toBeVisible();
}

test('a name is transferred in with its DNS records', async ({ page, server }) => {
  const account = await server.createAccount();
  await openAs(page, account);
  await pressButton(page, 'Transfer in');
  await page.getByLabel('Domain name').fill('Quillmarrow.com');
  await page.getByLabel('Auth code').fill("Zq7'fake`04");
  await pressButton(page, 'Review transfer');
  await expect(findText(page, "Zq7'fake`04")).toBeVisible();
  await pressButton(page, 'Continue with 1 name');

  await pressButton(page, 'Import DNS records for quillmarrow.com');
  await page.getByLabel('Or paste its text').fill('@ 3600 IN MX 10 mx.example.org.');
  await pressButton(page, 'Preview');
  await pressButton(page, 'Import records');
  await expect(page.getByRole('switch', { name: 'Switch to our nameservers' })).toBeChecked();
  await pressButton(page, 'Go to cart');
  await payCart(page, /^Paid$/);

  await page.goto('/transfers');
  await expect(findText(page, 'Pending approval')).toBeVisible();
  await server.fakes.registry.completeTransferIn('quillmarrow.com');
  await server.advanceClock({ seconds: 1 });
  await pressButton(page, /quillmarrow.*Completed/);
  await pressButton(page, 'Open the name');
  await page.getByRole('tab', { name: 'Nameservers' }).click();
  await expect(findText(page, 'ns1.domain-manager.example')).toBeVisible();
});

test('a rejected transfer shows its reason, and can be retried and cancelled', async ({
  page,
  server,
}) => {
  await openAs(page, await server.createAccount(), '/transfer-in');
  await page.getByRole('tab', { name: 'Paste or import a list' }).click();
  await page.getByLabel('Names and auth codes').fill('larchmettle.com, wrong-1\n-bad-.com, code');
  await pressButton(page, 'Review transfer');
  await expect(findText(page, "A name can't start or end with a hyphen.")).toBeVisible();
  await pressButton(page, 'Continue with 1 name');
  await pressButton(page, 'Go to cart');
  await payCart(page, /^Refunded$/);

  await page.goto('/transfers');
  await pressButton(page, /larchmettle.*Rejected.*auth code/i);
  await page.getByLabel('Auth code').fill('corrected');
  await pressButton(page, 'Try again');
  await payCart(page, /^Paid$/);

  await page.goto('/transfers');
  await pressButton(page, /larchmettle.*Pending approval/);
  await pressButton(page, 'Cancel transfer');
  await pressButton(page, 'Yes, cancel it');
  await expect(findText(page, 'You cancelled the transfer.')).toBeVisible();
});

test('a selection is renewed through the cart', async ({ page, server }) => {
  const account = await server.createAccount({ names: ['renew-a.com', 'renew-b.net'] });
  const expiryYear = new Date(
    (await readDomain(account, 'renew-b.net')).expiresAt,
  ).getUTCFullYear();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openAs(page, account);
  await pressButton(page, 'Select all 2');
  await pressButton(page, 'Renew');
  await payCart(page, /^Paid$/);
  await page.goto('/domains');
  await expect(page.getByText(new RegExp(`\\w{3} ${expiryYear + 1}`))).toHaveCount(2);
});

test('a failed auto-renewal is reported, and another default card renews the name', async ({
  page,
  server,
}) => {
  const account = await server.createAccount({ names: ['declined.com'] });
  const addDefaultCard = (behavior) =>
    seedPaymentProfile(server.context, server.fakes, account.userId, { behavior, isDefault: true });
  await addDefaultCard('decline');
  const expiresAt = new Date(Date.now() + 20 * 86_400_000);
  await server.queryRows("UPDATE domains SET expires_at = $1 WHERE name = 'declined.com'", [
    expiresAt,
  ]);
  await server.fakes.registry.updateDomain('declined.com', { expiresAt });

  await openAs(page, account, '/account');
  await server.advanceClock({ seconds: 1 });
  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await pressButton(page, /We couldn't renew declined\.com/);
  await expect(findText(page, /Your card was declined\. We'll try again on/)).toBeVisible();

  await addDefaultCard('approve');
  await server.advanceClock({ seconds: 1 });
  await expect(findText(page, /We'll charge \$12\.17/)).toBeVisible();
});

test('a name moves to the account that accepts it', async ({ page, server }) => {
  const sender = await server.createAccount({ names: ['handover.com'] });
  const recipient = await server.createAccount();
  await openAs(page, sender, '/domains/handover.com');
  await pressButton(page, 'Move to another account');
  await page.getByLabel("Recipient's e-mail").fill(recipient.email);
  await pressButton(page, 'Offer 1 name');
  await expect(findText(page, `To ${recipient.email}`)).toBeVisible();

  await openAs(page, recipient, '/notifications');
  await pressButton(page, /wants to give you handover\.com/);
  await pressButton(page, /handover\.com.*Needs your answer/);
  await pressButton(page, 'Accept 1 name');
  await expect(findText(page, 'Accepted')).toBeVisible();
  expect((await readDomain(recipient, 'handover.com')).status).toBe('active');
});

test('an open name warns of a transfer out, which the owner rejects', async ({ page, server }) => {
  const account = await createOwner(server, { 'requested.com': { locked: false } });
  await openAs(page, account, '/domains/requested.com');
  await expect(findText(page, 'Allowed')).toBeVisible();
  await server.fakes.registry.startTransferOut('requested.com');
  await server.advanceClock({ seconds: 1 });

  await expect(findText(page, 'Someone asked to transfer this name away')).toBeVisible();
  await pressButton(page, 'Answer the request');
  await pressButton(page, /requested\.com.*Needs your answer/);
  await pressButton(page, 'Reject and keep the name');
  await expect(findText(page, 'regenerate its auth code')).toBeVisible();
});

test('a name is restored from redemption and given another owner', async ({ page, server }) => {
  const expiresAt = subDays(server.context.clock.now(), 35);
  const account = await createOwner(server, { 'restored.com': { expiresAt, autoRenew: false } });
  const { body: contact } = await account.post('/v1/contacts', {
    ...SAMPLE_CONTACT,
    organization: 'Ellery Holdings',
  });
  await server.advanceClock({ seconds: 1 });
  await openAs(page, account, '/domains/restored.com');
  await pressButton(page, 'Restore now');
  await payCart(page, /^Paid$/);

  await pressButton(page, /restored\.com.*Restored/);
  await page
    .getByLabel(/^Registered owner/)
    .filter({ visible: true })
    .click();
  await findText(page, 'Ellery Holdings').click();
  await pressButton(page, 'Change owner');
  await expect(findText(page, 'Owner changed')).toBeVisible();
  expect(await readDomain(account, 'restored.com')).toMatchObject({
    status: 'active',
    contactId: contact.id,
  });
});
