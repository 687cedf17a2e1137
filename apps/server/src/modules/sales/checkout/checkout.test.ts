import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { SAMPLE_CONTACT } from '../../../../../../dev/seed/seed-contact';
import { addToCart, orderNames, readOrder } from '../../../../../../test/support/orders';
import { createSalesDriver, SOLD_FOR_500 } from '../../../../../../test/support/sales';
import { startTestServer } from '../../../../../../test/support/test-server';
import { setAccountSuspended } from '../../accounts/suspend-account';
import { correctBuyerEmail } from '../correct-buyer-email';
import { refundSaleByName } from '../refund-sale';

let server;
let market;

beforeAll(async () => {
  server = await startTestServer();
  market = createSalesDriver(server);
});
afterAll(() => server.stop());

describe('payment and delivery', () => {
  test("a sale delivers the name without the seller's data, only through the claim link", async () => {
    const listing = await market.listName();
    const { seller, name } = listing;
    const revealAuthCode = async (account) =>
      (await account.post(`/v1/domains/${name}/auth-code/reveal`, { password: account.password }))
        .body.authCode;
    await seller.post(`/v1/domains/${name}/dns-records`, {
      type: 'TXT',
      host: '@',
      value: 'private',
      ttl: 300,
    });
    const sellerAuthCode = await revealAuthCode(seller);
    const inquiry = await market.sendCheckout(listing);
    await market.payLink(inquiry.link);

    expect((await seller.get(inquiry.path)).body.status).toBe('completed');
    expect(await market.getDomainStatus(seller, name)).toBe('sold');
    expect((await seller.get('/v1/domains')).body.totalCount).toBe(0);
    expect((await server.anonymous.get(`/market/${name}`)).status).toBe(404);
    expect(await market.getLedgerBalances(name)).toEqual(SOLD_FOR_500);
    expect((await server.anonymous.get(inquiry.link.url)).body).not.toMatch(
      /\/claim\/|\/threads\//,
    );
    expect(
      await market.getDomainStatus(await server.createAccount({ email: inquiry.email }), name),
    ).toBe('absent');

    const buyer = await market.claimName(inquiry.email);
    expect((await buyer.get(`/v1/domains/${name}`)).body).toMatchObject({
      status: 'active',
      locked: true,
      autoRenew: true,
    });
    expect((await buyer.get(`/v1/domains/${name}/dns-records`)).body.items).toEqual([]);
    expect(sellerAuthCode).toEqual(expect.any(String));
    expect((await server.fakes.registry.readDomain(name)).authCode).not.toBe(sellerAuthCode);
    const holdDayCount =
      ((await market.getHolderRow(name)).transferHoldUntil - server.context.clock.now()) /
      86_400_000;
    expect(Math.round(holdDayCount)).toBe(60);
    expect((await buyer.patch(`/v1/domains/${name}`, { locked: false })).body.code).toBe(
      'transfer_hold',
    );
    const token = await market.getClaimToken(inquiry.email);
    expect((await seller.post('/v1/claims', { token })).body.code).toBe('claim_claimed');
  });

  test("a sale removes the seller's contact from the registry, and a claim adds the buyer's", async () => {
    const { registry } = server.fakes;
    const listing = await market.listName();
    const sellerContact = { ...SAMPLE_CONTACT, email: 'seller-contact@example.com' };
    await registry.updateDomain(listing.name, {
      contacts: { registrant: sellerContact, privacy: true },
    });
    const getRegistrantEmail = async () =>
      (await registry.readDomain(listing.name)).contacts.registrant.email;
    const inquiry = await market.sendCheckout(listing);
    await market.payLink(inquiry.link);
    expect(await getRegistrantEmail()).not.toBe(sellerContact.email);

    const buyer = await server.createAccount();
    await server.queryRows('UPDATE contacts SET details = details || $2 WHERE user_id = $1', [
      buyer.userId,
      { email: buyer.email },
    ]);
    await buyer.post('/v1/claims', { token: await market.getClaimToken(inquiry.email) });
    await server.waitForTasks();
    expect(await getRegistrantEmail()).toBe(buyer.email);
  });

  test('twenty buyers who pay at once give one owner and one charge', async () => {
    const listing = await market.listName();
    const inquiries = await Promise.all(
      Array.from({ length: 20 }, () => market.sendCheckout(listing)),
    );
    const amounts = await market.recordGatewayAmounts(() =>
      Promise.all(inquiries.map(({ link }) => market.payLink(link))),
    );

    expect(amounts).toEqual({ charges: [50000], refunds: [] });
    const counts = await server.queryRows(
      'SELECT status, count(*) FROM payments WHERE description = $1 GROUP BY 1 ORDER BY 1',
      [listing.name],
    );
    expect(counts).toEqual([
      { status: 'succeeded', count: 1 },
      { status: 'voided', count: 19 },
    ]);
    expect((await listing.seller.get('/v1/inquiries?status=expired')).body.totalCount).toBe(19);
    const [winner] = (await listing.seller.get('/v1/inquiries?status=completed')).body.items;
    expect(
      server.sentMail.filter(({ subject }) => subject === `Claim ${listing.name}`),
    ).toMatchObject([{ to: winner.buyerEmail }]);
    expect((await market.claimName(winner.buyerEmail)).userId).toBe(
      (await market.getHolderRow(listing.name)).userId,
    );
    expect(await market.getLedgerBalances(listing.name)).toEqual(SOLD_FOR_500);
  });

  test("when the winner's capture fails, the next confirmed payment wins", async () => {
    const { paymentGateway } = server.fakes;
    const listing = await market.listName();
    const [first, second] = [
      await market.sendCheckout(listing, 70000),
      await market.sendCheckout(listing),
    ];
    paymentGateway.injectFault({ method: 'capturePayment', kind: 'timeout_before', count: 100 });
    const { paymentRef } = await market.payLink(first.link);
    expect((await market.payLink(second.link)).status).toBe('authorized');
    await paymentGateway.voidPayment(paymentRef);
    paymentGateway.clearFaults();
    await server.advanceClock({ minutes: 5 });

    expect((await listing.seller.get(second.path)).body.status).toBe('completed');
    expect(await market.getLedgerBalances(listing.name)).toEqual(SOLD_FOR_500);
  });

  test('of simultaneous bank transfers, all but one are refunded', async () => {
    const listing = await market.listName({ currency: 'EUR' });
    const [first, second] = [
      await market.sendCheckout(listing, 2000000),
      await market.sendCheckout(listing, 2000000),
    ];
    const payments = await Promise.all(
      [first, first, second].map(({ link }) => market.payLink(link)),
    );
    expect(payments).toMatchObject(Array(3).fill({ method: 'bank_transfer', currency: 'EUR' }));
    expect(await market.getLedgerBalances(listing.name)).toEqual({
      gateway_cash: 2000000,
      seller_payable: -1900000,
      marketplace_fees: -100000,
    });
  });

  test.each([
    ['expiry', () => server.advanceClock({ days: 7 })],
    ['delisting', ({ seller, name }) => seller.delete(`/v1/domains/${name}/listing`)],
    [
      'a transfer out',
      async ({ seller, name }) => {
        await seller.patch(`/v1/domains/${name}`, { locked: false });
        await server.fakes.registry.startTransferOut(name);
        await server.fakes.registry.completeTransferOut(name);
        await server.advanceClock({ hours: 1 });
        expect(await market.getDomainStatus(seller, name)).toBe('transferred_out');
      },
    ],
  ])('after %s, a card is not charged and a bank transfer is refunded', async (_, closeLinks) => {
    const listing = await market.listName();
    const inquiries = [
      await market.sendCheckout(listing),
      await market.sendCheckout(listing, 1000001),
    ];
    await closeLinks(listing);
    await server.waitForTasks();
    const amounts = await market.recordGatewayAmounts(() =>
      Promise.all(inquiries.map(({ link }) => market.payLink(link))),
    );

    expect(amounts).toEqual({ charges: [1000001], refunds: [1000001] });
    expect(await market.getLedgerBalances(listing.name)).toEqual({});
    expect((await listing.seller.get('/v1/inquiries?status=expired')).body.totalCount).toBe(2);
    expect(await market.listMail(inquiries[1].email, /was cancelled/)).toHaveLength(1);
  });

  test('a Buy now checkout does not outlive its price', async () => {
    const { seller, name, terms } = await market.listName();
    const fields = { email: 'buy-now@example.com', priceMinor: 480000, currency: 'USD' };
    const { location } = await market.submitForm(`/market/${name}/buy`, fields);
    await seller.put(`/v1/domains/${name}/listing`, { ...terms, priceMinor: 500000 });
    await market.payHostedPage(location);
    expect(await market.getDomainStatus(seller, name)).toBe('active');
    expect((await market.submitForm(`/market/${name}/buy`, fields)).status).toBe(409);

    await market.payHostedPage(
      (await market.submitForm(`/market/${name}/buy`, { ...fields, priceMinor: 500000 })).location,
    );
    expect(await market.getLedgerBalances(name)).toMatchObject({ gateway_cash: 500000 });
  });

  test('a price on hold cannot be bought', async () => {
    const { name } = await market.listName();
    await server.queryRows("UPDATE listings SET purchasable_at = '2999-01-01' WHERE name = $1", [
      name,
    ]);
    const fields = { email: 'hold@example.com', priceMinor: 480000, currency: 'USD' };
    expect((await market.submitForm(`/market/${name}/buy`, fields)).status).toBe(409);
    const buyer = await server.createAccount();
    await addToCart(buyer, [name], { kind: 'market_buy' });
    expect((await buyer.get('/v1/cart')).body.items).toEqual([]);
  });

  test('a lapse notice is mailed to an owner, but not to the escrow account', async () => {
    const [unclaimed, claimed] = [await market.sellName(), await market.sellName()];
    const buyer = await market.claimName(claimed.inquiry.email);
    for (const { name } of [unclaimed, claimed]) await market.releaseName(name);
    await server.advanceClock({ minutes: 2 });
    const notices = server.sentMail.filter(({ subject }) => subject.endsWith('was released'));
    expect(notices.map(({ to }) => to)).toEqual([buyer.email]);
  });

  test('an expired claim link can be sent again, to the payer', async () => {
    const { inquiry, name } = await market.sellName();
    const token = await market.getClaimToken(inquiry.email);
    await server.advanceClock({ days: 14 });
    expect((await (await server.createAccount()).post('/v1/claims', { token })).body.code).toBe(
      'claim_expired',
    );
    await server.anonymous.post('/v1/claims/resend', { token });
    expect((await server.anonymous.post('/v1/claims/preview', { token })).status).toBe(404);
    expect(await market.getDomainStatus(await market.claimName(inquiry.email), name)).toBe(
      'active',
    );
  });
});

describe('market and cart', () => {
  test('filters and sorts the market', async () => {
    await market.listName({ name: 'quince-a.net', priceMinor: 90000 });
    await market.listName({ name: 'quince-b.com', priceMinor: 20000 });
    const { seller } = await market.listName({
      name: 'xn--mwenkrug-n4a.com',
      method: 'make_offer',
    });
    const listNames = async (query) =>
      (await seller.get(`/v1/market?${query}`)).body.items.map(({ name }) => name);
    expect(await listNames('nameContains=Quince&sort=priceMinor')).toEqual([
      'quince-b.com',
      'quince-a.net',
    ]);
    expect(await listNames('nameContains=quince&tld=net')).toEqual(['quince-a.net']);
    expect(await listNames('maxPriceMinor=20000')).toEqual(['quince-b.com']);
    expect(await listNames('nameContains=möwe&method=make_offer')).toEqual([
      'xn--mwenkrug-n4a.com',
    ]);
  });

  test("a suspended seller's name is not offered anywhere", async () => {
    const { seller, name } = await market.listName();
    const buyer = await server.createAccount();
    await server.context.database.runAsSystem((transaction) =>
      setAccountSuspended(server.context, transaction, seller.userId, true),
    );
    const offer = { email: 'suspended@example.com', offerMinor: 40000, message: '' };
    expect((await buyer.get(`/v1/market?nameContains=${name}`)).body.items).toEqual([]);
    expect((await buyer.post(`/v1/market/${name}/offers`, offer)).status).toBe(404);
    expect((await buyer.get(`/market/${name}`)).status).toBe(404);
    expect((await buyer.get(`/v1/search?query=${name}&tlds=com`)).body.items).toMatchObject([
      { available: false, source: 'registry' },
    ]);
  });

  test('one order buys from two sellers, and one of the sales is refunded', async () => {
    const [kept, refunded] = [
      await market.listName({ priceMinor: 50000 }),
      await market.listName({ priceMinor: 30000 }),
    ];
    const buyer = await server.createAccount();
    const order = await orderNames(server, buyer, [kept.name, refunded.name], {
      kind: 'market_buy',
    });
    expect(order).toMatchObject({ status: 'paid', totalMinor: 80000 });
    expect((await buyer.get('/v1/domains')).body.totalCount).toBe(2);
    expect((await kept.seller.get('/v1/inquiries')).body.items).toMatchObject([
      { kind: 'cart', status: 'completed' },
    ]);

    await refundSaleByName(server.context, refunded.name);
    expect((await readOrder(server, buyer, order)).status).toBe('partial');
    expect(await market.getDomainStatus(refunded.seller, refunded.name)).toBe('active');
    expect(await market.getLedgerBalances(kept.name)).toEqual(SOLD_FOR_500);
  });
});

describe('a name that is leaving for another registrar', () => {
  async function listLeavingName(hasLeft) {
    const listing = await market.listName();
    await listing.seller.patch(`/v1/domains/${listing.name}`, { locked: false });
    await server.fakes.registry.startTransferOut(listing.name);
    if (hasLeft) await server.fakes.registry.completeTransferOut(listing.name);
    return listing;
  }

  test.each([false, true])('is not sold before we learn of it (has left: %s)', async (hasLeft) => {
    const linkListing = await listLeavingName(hasLeft);
    await market.payLink((await market.sendCheckout(linkListing)).link);
    expect(await market.getLedgerBalances(linkListing.name)).toEqual({});
    expect((await market.getHolderRow(linkListing.name)).userId).toBe(linkListing.seller.userId);

    const { name } = await listLeavingName(hasLeft);
    const buyer = await server.createAccount();
    const order = await orderNames(server, buyer, [name], { kind: 'market_buy' });
    expect(order.status).toBe('refunded');
  });
});

test('an operator refunds a purchase whose name the registry took away before the claim', async () => {
  const reportError = vi.spyOn(server.context, 'reportError').mockReturnValueOnce(undefined);
  const { name, inquiry } = await market.sellName();
  await market.releaseName(name);
  expect(reportError.mock.lastCall[0].message).toContain(name);

  const token = await market.getClaimToken(inquiry.email);
  const buyer = await server.createAccount();
  expect((await buyer.post('/v1/claims', { token })).body.code).toBe('name_removed');
  await refundSaleByName(server.context, name);
  expect(await market.getLedgerBalances(name)).toEqual({});
});

test("an operator corrects a payer's address, which revokes the links sent to the old one", async () => {
  const { name, inquiry, payment } = await market.sellName();
  const oldToken = await market.getClaimToken(inquiry.email);
  const correction = { name, paymentRef: payment.paymentRef, buyerEmail: 'payer@example.com' };
  const otherPaymentRef = (await market.sellName()).payment.paymentRef;
  await expect(
    correctBuyerEmail(server.context, { ...correction, paymentRef: otherPaymentRef }),
  ).rejects.toThrow('has not bought');

  await correctBuyerEmail(server.context, correction);
  const otherAccount = await server.createAccount();
  expect((await otherAccount.post('/v1/claims', { token: oldToken })).status).toBe(404);
  expect((await server.anonymous.get(inquiry.threadUrl)).status).toBe(404);
  const [warning] = await market.listMail(inquiry.email, /was changed/);
  expect(warning.text).not.toMatch(/http|payer@/);
  const purchaseUrl = await market.getMailedUrl(correction.buyerEmail, /was changed/);
  expect((await server.anonymous.get(purchaseUrl)).status).toBe(200);

  const buyer = await market.claimName(correction.buyerEmail);
  expect(await market.getDomainStatus(buyer, name)).toBe('active');
  await expect(correctBuyerEmail(server.context, correction)).rejects.toThrow('has been claimed');
});
