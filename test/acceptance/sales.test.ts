import { downloadFile, expect, openAs, test } from '../support/browser-test';
import { expectNoAccessibilityViolations } from '../support/expect-no-accessibility-violations';
import { getButton } from '../support/locators';
import { createMarketDriver } from '../support/market';
import { orderNames } from '../support/orders';

const getText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('acceptance check 9: a paid checkout of 500 completes the inquiry and sells the domain', async ({
  page,
  server,
}) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  await market.makeOffer(listing);
  await openAs(page, listing.seller, '/inquiries');
  await getButton(page, /^Unread, .*New$/).click();
  await getButton(page, 'Send checkout · $400').click();
  await page.getByLabel('Price in USD').fill('500');
  await expect(page.getByRole('dialog')).toContainText('Net proceeds$475.00');
  const linkResponse = page.waitForResponse('**/checkout-links');
  await getButton(page, 'Send checkout').click();
  const link = await (await linkResponse).json();
  expect(link.amountMinor).toBe(50000);
  await expect(getText(page, 'Checkout sent')).toBeVisible();

  await market.payLink(link);
  await expect(getText(page, 'Completed')).toBeVisible();
  await page.goto(`/domains/${listing.name}`);
  await expect(getText(page, 'Sold').first()).toBeVisible();
});

test('acceptance check 11: after a 500, Inquiries shows Retry above its cached items, and reads offline', async ({
  page,
  context,
  server,
}) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  const inquiry = await market.makeOffer(listing, { message: 'For our bakery' });
  const threadResponse = page.waitForResponse(`**${inquiry.path}`);
  await openAs(page, listing.seller, '/inquiries');
  await threadResponse;

  await context.route(/\/v1\/inquiries(\?|$)/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  // The cache reaches the device shortly after the response, and a reload would discard it until then.
  const secondPage = await context.newPage();
  await expect(async () => {
    await secondPage.goto('/inquiries');
    await expect(secondPage.getByText("Couldn't load this data")).toBeVisible();
    expect(await getText(secondPage, 'For our bakery').count()).toBe(1);
  }).toPass();
  await context.unrouteAll();
  await getButton(secondPage, 'Retry').click();
  await expect(secondPage.getByText("Couldn't load this data")).toBeHidden();

  await context.setOffline(true);
  await getButton(page, /^Unread, /).click();
  await expect(page.getByRole('log')).toContainText('For our bakery');
  await expect(getButton(page, 'Counter')).toBeDisabled();
});

test('a stranger goes from the landing page to the claim, and the seller is paid out', async ({
  page,
  browser,
  server,
}) => {
  const market = createMarketDriver(server);
  const { seller, name } = await market.listName();
  const email = `studio-${name}@example.com`;
  await openAs(page, seller, '/inquiries');
  await expect(getText(page, 'No inquiries yet')).toBeVisible();

  const visitor = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await visitor.goto(`/market/${name}`);
  await visitor.getByLabel('Offer in USD').fill('2,500');
  await visitor.getByLabel('Your e-mail').fill(email);
  await getButton(visitor, 'Make offer').click();
  await expect(visitor.getByRole('listitem')).toContainText('$2,500');

  await getButton(page, /^Unread, .*\$2,500/).click();
  await getButton(page, 'Counter').click();
  await page.getByLabel('Price in USD').fill('4200');
  await getButton(page, 'Send counter').click();
  await expect(getText(page, 'You countered')).toBeVisible();

  const [counterMail] = await market.listMail(email, /countered with \$4,200/);
  await market.sendInboundMail({
    from: email,
    to: counterMail.replyTo,
    text: 'We can do 3,800.\n\n> You can accept $4,200',
  });
  await expect(page.getByRole('log')).toContainText('We can do 3,800.');
  await getButton(page, /^Send checkout · /).click();
  await page.getByLabel('Price in USD').fill('3,800');
  await getButton(page, 'Send checkout').click();
  await expect(getText(page, 'Checkout sent')).toBeVisible();

  await visitor.goto(await market.getMailedUrl(email, /^Buy /));
  await expect(
    visitor.getByText("can't leave your Domain Manager account for 60 days"),
  ).toBeVisible();
  await getButton(visitor, 'Pay $3,800.00').click();
  await expect(visitor.getByLabel('Card number')).toBeVisible();
  await getButton(visitor, 'Pay $3,800.00').click();
  await expect(visitor.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await visitor.context().close();

  const buyer = await (await browser.newContext()).newPage();
  await buyer.goto(await market.getMailedUrl(email, /^Your receipt/));
  await expectNoAccessibilityViolations(buyer);
  await buyer.goto(await market.getMailedUrl(email, /^Claim /));
  await getButton(buyer, 'Create a free account').click();
  await buyer.getByLabel('E-mail', { exact: true }).fill(email);
  await buyer.getByLabel('Password', { exact: true }).fill('marble-otter-lantern-58');
  await getButton(buyer, 'Create account').click();
  await getButton(buyer, 'Claim this name').click();
  await expect(buyer.getByRole('switch', { name: 'Auto-renew' })).toBeChecked();
  await expect(buyer).toHaveURL(`/domains/${name}`);
  await buyer.context().close();

  await page.goto('/sales');
  await getButton(page, 'Set up payouts').click();
  await page.getByLabel(/^Country of your bank account/).click();
  await getText(page, 'Australia').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use a test bank account').click();
  await expect(page.getByLabel('$3,610.00 Balance, to be paid out')).toBeVisible();
  await server.advanceClock({ days: 7 });
  await page.reload();
  await expect(page.getByLabel('$3,610.00 Paid out so far')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  expect(await market.getLedgerBalances(name)).toEqual({
    gateway_cash: 19000,
    marketplace_fees: -19000,
  });
});

test('a user finds a name in the marketplace and in search, makes an offer, and buys it through the cart', async ({
  page,
  server,
}) => {
  const market = createMarketDriver(server);
  const { seller, name } = await market.listName({ priceMinor: 90000 });
  const buyer = await server.createAccount();
  await openAs(page, buyer, '/marketplace');
  await page.getByLabel('Search names for sale').fill(name);
  await expect(getText(page, '1 name')).toBeVisible();
  await getButton(page, new RegExp(name)).click();
  await expect(page).toHaveURL(`/marketplace/${name}`);

  await page.goto('/search');
  await page.getByLabel('Name or keyword').fill(name);
  await page.getByLabel('Name or keyword').press('Enter');
  await getButton(page, `View the listing of ${name}`).click();
  await getButton(page, 'Make offer').click();
  await page.getByLabel('Offer in USD').fill('700');
  await getButton(page, 'Send offer').click();
  await expect(getText(page, 'Offer sent')).toBeVisible();

  await getButton(page, 'Add to cart').click();
  await getButton(page, /^Pay \$900\.00/).click();
  await expect
    .poll(async () => (await buyer.get(`/v1/domains/${name}`)).body.status)
    .toBe('active');
  expect((await seller.get(`/v1/domains/${name}`)).body.status).toBe('sold');
});

test('a floor price counters a lower offer and accepts one that meets it', async ({
  page,
  server,
}) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  await openAs(page, listing.seller, `/domains/${listing.name}?tab=sale`);
  await getButton(page, 'Edit listing').click();
  await page.getByLabel('Floor price (optional)').fill('3,000');
  await page.getByRole('checkbox', { name: 'Accept offers at or above the floor' }).click();
  await page.getByLabel('Counter lower offers with (optional)').fill('4,200');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Accepts automatically from')).toBeVisible();

  const { id, threadUrl } = await market.makeOffer(listing, { offerMinor: 299_900 });
  await page.goto(`/inquiries/${id}`);
  await expect(page.getByRole('log')).toContainText(/Countered automatically.*\$4,200/);
  await market.submitForm(threadUrl, { amount: '3000' });
  await expect(getText(page, 'Checkout sent')).toBeVisible();
  expect((await listing.seller.get(`/v1/inquiries/${id}`)).body.checkoutLink.amountMinor).toBe(
    300_000,
  );
});

test('selected inquiries are answered together, and a refusal is listed with its reason', async ({
  page,
  server,
}) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  const { seller } = listing;
  const lowOffers = [await market.makeOffer(listing), await market.makeOffer(listing)];
  const fullOffer = await market.makeOffer(listing, { offerMinor: 480_000 });
  const agreedSale = await market.sendCheckout(listing);
  const readThread = async ({ path }) => (await seller.get(path)).body;
  async function chooseAction(label) {
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all 4').click();
    await getButton(page, 'Actions').click();
    await page.getByRole('menuitem', { name: label }).click();
  }
  await openAs(page, seller, '/inquiries');

  await chooseAction('Mark as read');
  await getButton(page, 'Confirm for 3 inquiries').click();
  await expect(page.getByRole('tab', { name: 'Inquiries', exact: true })).toBeVisible();

  await chooseAction('Reply');
  await getButton(page, 'Confirm for 4 inquiries').click();
  await expect(getText(page, 'Write a message.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Back on Monday.');
  await getButton(page, 'Confirm for 4 inquiries').click();

  await chooseAction('Counter with asking price');
  await getButton(page, 'Confirm for 3 inquiries').click();
  await expect(getText(page, 'The offer already meets your asking price.')).toBeVisible();
  await getButton(page, 'Back to the list').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName(
    new RegExp(fullOffer.email),
  );
  await expectNoAccessibilityViolations(page);
  for (const offer of lowOffers) {
    expect((await readThread(offer)).messages.slice(1)).toMatchObject([
      { body: 'Back on Monday.' },
      { kind: 'counter', priceMinor: 480_000 },
    ]);
  }

  await getButton(page, 'Done').click();
  await chooseAction('Decline');
  await getButton(page, 'Confirm for 3 inquiries').click();
  await expect(getButton(page, /, Declined$/)).toHaveCount(3);
  expect((await readThread(agreedSale)).status).toBe('checkout_sent');
});

test('listings, sales and orders are exported as CSV files', async ({ page, server }) => {
  const market = createMarketDriver(server);
  const listing = await market.listName();
  const { seller, name } = listing;
  const downloadRows = async (control) =>
    (await downloadFile(page, control)).trim().split('\r\n').slice(1);

  await openAs(page, seller, '/sell');
  await getButton(page, 'More selling actions').click();
  expect(await downloadRows(page.getByRole('menuitem', { name: 'Export for Afternic' }))).toEqual([
    `${name},4800,,100,N,,,,,,N`,
  ]);

  const { link, email } = await market.sendCheckout(listing);
  await market.payLink(link);
  await page.goto('/sales');
  await getButton(page, 'More actions').click();
  expect(await downloadRows(page.getByRole('menuitem', { name: 'Export sales as CSV' }))).toEqual([
    expect.stringMatching(`,${name},.+,${email},USD,500.00,25.00,475.00,,500.00$`),
  ]);
  await getButton(page, 'More actions').click();
  expect(
    await downloadRows(page.getByRole('menuitem', { name: 'Export payments as CSV' })),
  ).toEqual([expect.stringMatching(`,${name},Purchase,USD,500,25,475$`)]);

  await orderNames(server, seller, ['exported-order.com']);
  await page.goto('/orders');
  expect(await downloadRows(getButton(page, 'Export orders as CSV'))).toEqual([
    expect.stringMatching(/,cart,exported-order\.com,register,1,12\.17,USD,\w+,paid$/),
  ]);
});
