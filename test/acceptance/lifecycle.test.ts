import { subDays } from 'date-fns';
import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { DESKTOP_VIEWPORT, expect, openAs, test } from '../support/browser-test';
import { createOwner, readDomain } from '../support/lifecycle';
import { addToCart } from '../support/orders';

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

test('a name is prepared for a transfer out, whose request the owner rejects', async ({
  page,
  server,
}) => {
  const account = await createOwner(server, { 'requested.com': {} });
  await openAs(page, account, '/domains/requested.com');
  await pressButton(page, 'Move to another registrar');
  const sheet = page.getByRole('dialog', { name: 'Move to another registrar' });
  await sheet.getByRole('switch', { name: 'Registrar lock' }).click();
  await expect.poll(() => readDomain(account, 'requested.com')).toMatchObject({ locked: false });
  await pressButton(sheet, 'Reveal auth code');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');
  await expect(sheet.getByTestId('secret-value')).toBeVisible();
  await pressButton(sheet, 'Close');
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

test('selected transfers are approved, rejected and cancelled together', async ({
  page,
  server,
}) => {
  const names = ['leaving-1.com', 'leaving-2.com', 'staying-1.com', 'staying-2.com'];
  const incomingNames = ['unpaid-1.com', 'unpaid-2.com'];
  const account = await createOwner(
    server,
    Object.fromEntries(names.map((name) => [name, { locked: false }])),
  );
  for (const name of names) await server.fakes.registry.startTransferOut(name);
  await account.post('/v1/transfers', {
    items: incomingNames.map((name) => ({ name, authCode: 'Zq7-code-04' })),
  });
  await addToCart(account, incomingNames, { kind: 'transfer' });
  await openAs(page, account, '/transfers');
  await server.advanceClock({ minutes: 16 });
  async function runAction(label) {
    await pressButton(page, 'Actions');
    await page.getByRole('menuitem', { name: label }).click();
    await pressButton(page, 'Confirm for 2 transfers');
  }

  await pressButton(page, 'Select');
  for (const name of names.slice(0, 2)) await page.getByRole('checkbox', { name }).click();
  await runAction('Approve transfers out');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.keyboard.press('Enter');
  for (const label of ['Reject and keep the names', 'Cancel transfers in']) {
    await pressButton(page, 'Select');
    await pressButton(page, 'Select all 6');
    await runAction(label);
  }
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const { items } = (await account.get('/v1/transfers')).body;
  expect(items.map(({ domainName, status }) => `${domainName} ${status}`).sort()).toEqual([
    'leaving-1.com completed',
    'leaving-2.com completed',
    'staying-1.com rejected',
    'staying-2.com rejected',
    'unpaid-1.com cancelled',
    'unpaid-2.com cancelled',
  ]);
  expect((await account.get('/v1/cart')).body.items).toEqual([]);

  await pressButton(page, 'Cancelled');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all 2');
  await pressButton(page, 'Actions');
  await page.getByRole('menuitem', { name: 'Try again with new codes' }).click();
  await expect(page.getByLabel('Domain name')).toHaveCount(2);
});

test('zone files are matched to transfers by file name, and a faulty one is left out', async ({
  page,
  server,
}) => {
  const account = await server.createAccount();
  await openAs(page, account, '/transfer-in?names=zoned.com,subzoned.com');
  for (const index of [0, 1]) await page.getByLabel('Auth code').nth(index).fill('Zq7-code-04');
  await pressButton(page, 'Review transfer');
  await pressButton(page, 'Continue with 2 names');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import several zone files');
  await (
    await fileChooser
  ).setFiles(
    Object.entries({
      'Zoned.com.txt': '@ 3600 IN A 192.0.2.1',
      'subzoned.com.zone': '@ 3600 IN A 192.0.2.1\nwww 3600 IN A 192.0.2',
      'unrelated.com.txt': '@ 3600 IN A 192.0.2.1',
    }).map(([name, text]) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
  );
  await expect(findText(page, '1 of 3 files imported')).toBeVisible();
  expect((await account.get('/v1/transfers')).body.items).toMatchObject([
    { domainName: 'subzoned.com', recordCount: 0, switchNameservers: false },
    { domainName: 'zoned.com', recordCount: 1, switchNameservers: true },
  ]);
});
