import { addHours, addYears, differenceInDays } from 'date-fns';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_CONTACT } from '../../../../../dev/seed/seed-contact';
import { createMarketDriver } from '../../../../../test/support/market';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import { startTestServer } from '../../../../../test/support/test-server';
import { setAccountSuspended } from '../accounts/suspend-account';
import { lapseDomains } from '../renewals/expiry/lapse-domains';
import { collectLease } from './leases/collect-lease';
import { refundSaleByName } from './refund-sale';

let server;
let market;

async function startMarketServer() {
  server = await startTestServer();
  market = createMarketDriver(server);
}

beforeAll(startMarketServer);
afterAll(() => server.stop());

const SOLD_FOR_500 = { gateway_cash: 50000, seller_payable: -47500, marketplace_fees: -2500 };

async function sellName(amountMinor = 50000, terms = {}) {
  const listing = await market.listName(terms);
  const inquiry = await market.sendCheckout(listing, amountMinor);
  const payment = await market.payLink(inquiry.link);
  const [sale] = (await listing.seller.get('/v1/sales')).body.items;
  return { ...listing, inquiry, payment, salePath: `/v1/sales/${sale.id}` };
}

async function getDomainStatus(account, name) {
  const { status, body } = await account.get(`/v1/domains/${name}`);
  return status === 404 ? 'absent' : body.status;
}

async function getHolderRow(name) {
  const rows = await server.queryRows('SELECT * FROM domains WHERE name = $1 AND left_at IS NULL', [
    name,
  ]);
  expect(rows).toHaveLength(1);
  return rows[0];
}

async function releaseName(name) {
  const domain = await getHolderRow(name);
  await server.context.database.runAsSystem((transaction) =>
    lapseDomains(server.context, transaction, [domain], 'released'),
  );
}

function advanceClockTo(time) {
  return server.advanceClock({ seconds: (new Date(time) - server.context.clock.now()) / 1000 + 1 });
}

/** Returns the amounts that the gateway moved while `action` ran. */
async function recordGatewayAmounts(action) {
  const before = await server.fakes.paymentGateway.getRecord();
  await action();
  await server.waitForTasks();
  const after = await server.fakes.paymentGateway.getRecord();
  const getNewAmounts = (key) =>
    after[key].slice(before[key].length).map(({ amountMinor }) => amountMinor);
  return { charges: getNewAmounts('charges'), refunds: getNewAmounts('refunds') };
}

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
    expect(await getDomainStatus(seller, name)).toBe('sold');
    expect((await seller.get('/v1/domains')).body.totalCount).toBe(0);
    expect((await server.anonymous.get(`/market/${name}`)).status).toBe(404);
    expect(await market.getLedgerBalances(name)).toEqual(SOLD_FOR_500);
    expect((await server.anonymous.get(inquiry.link.url)).body).not.toMatch(
      /\/claim\/|\/threads\//,
    );
    expect(await getDomainStatus(await server.createAccount({ email: inquiry.email }), name)).toBe(
      'absent',
    );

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
      ((await getHolderRow(name)).transferHoldUntil - server.context.clock.now()) / 86_400_000;
    expect(Math.round(holdDayCount)).toBe(60);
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
    const amounts = await recordGatewayAmounts(() =>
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
      (await getHolderRow(listing.name)).userId,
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
        expect(await getDomainStatus(seller, name)).toBe('transferred_out');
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
    const amounts = await recordGatewayAmounts(() =>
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
    expect(await getDomainStatus(seller, name)).toBe('active');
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
    const [unclaimed, claimed] = [await sellName(), await sellName()];
    const buyer = await market.claimName(claimed.inquiry.email);
    for (const { name } of [unclaimed, claimed]) await releaseName(name);
    await server.advanceClock({ minutes: 2 });
    const notices = server.sentMail.filter(({ subject }) => subject.endsWith('was released'));
    expect(notices.map(({ to }) => to)).toEqual([buyer.email]);
  });

  test('an expired claim link can be sent again, to the payer', async () => {
    const { inquiry, name } = await sellName();
    const token = await market.getClaimToken(inquiry.email);
    await server.advanceClock({ days: 14 });
    expect((await (await server.createAccount()).post('/v1/claims', { token })).body.code).toBe(
      'claim_expired',
    );
    await server.anonymous.post('/v1/claims/resend', { token });
    expect((await server.anonymous.post('/v1/claims/preview', { token })).status).toBe(404);
    expect(await getDomainStatus(await market.claimName(inquiry.email), name)).toBe('active');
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
    expect(await getDomainStatus(refunded.seller, refunded.name)).toBe('active');
    expect(await market.getLedgerBalances(kept.name)).toEqual(SOLD_FOR_500);
  });
});

describe('payouts, refunds and disputes', () => {
  async function getPayoutStatus({ seller, salePath }) {
    await server.waitForTasks();
    return (await seller.get(salePath)).body.payouts[0].status;
  }

  test('the payout follows delivery by seven days', async () => {
    const sale = await sellName();
    expect(await getPayoutStatus(sale)).toBe('awaiting_account');
    await market.enablePayouts(sale.seller);
    await server.advanceClock({ days: 6, hours: 23 });
    expect(await getPayoutStatus(sale)).toBe('scheduled');
    await server.advanceClock({ hours: 1 });
    expect(await getPayoutStatus(sale)).toBe('paid');
    expect((await sale.seller.get('/v1/balance')).body.balances).toEqual([
      { currency: 'USD', upcomingMinor: 0, frozenMinor: 0, paidMinor: 47500 },
    ]);
    expect(await market.getLedgerBalances(sale.name)).toEqual({
      gateway_cash: 2500,
      marketplace_fees: -2500,
    });
  });

  test('a dispute freezes the name and the payout until it is won', async () => {
    const sale = await sellName();
    await market.enablePayouts(sale.seller);
    const disputeRef = await server.fakes.paymentGateway.openDispute(sale.payment.paymentRef);
    await server.advanceClock({ days: 8 });
    const buyer = await market.claimName(sale.inquiry.email);
    expect(await getPayoutStatus(sale)).toBe('frozen');
    expect((await buyer.patch(`/v1/domains/${sale.name}`, { locked: false })).body.code).toBe(
      'domain_frozen',
    );

    await server.fakes.paymentGateway.closeDispute(disputeRef, 'won');
    await server.advanceClock({ hours: 1 });
    expect(await getPayoutStatus(sale)).toBe('paid');
    expect((await getHolderRow(sale.name)).frozen).toBe(false);
  });

  test('a lost dispute returns the name and reverses the payout', async () => {
    const sale = await sellName();
    await market.enablePayouts(sale.seller);
    const buyer = await market.claimName(sale.inquiry.email);
    await server.advanceClock({ days: 8 });
    const disputeRef = await server.fakes.paymentGateway.openDispute(sale.payment.paymentRef);
    await server.fakes.paymentGateway.closeDispute(disputeRef, 'lost');

    expect(await getPayoutStatus(sale)).toBe('reversed');
    expect(await getDomainStatus(buyer, sale.name)).toBe('absent');
    expect(await getHolderRow(sale.name)).toMatchObject({
      userId: sale.seller.userId,
      frozen: false,
      transferHoldUntil: null,
    });
    expect(await market.getLedgerBalances(sale.name)).toEqual({});
  });

  test('a refund needs the consent of both sides, and the name can be sold again', async () => {
    const sale = await sellName();
    const { seller, name, salePath, inquiry } = sale;
    expect((await seller.post(`${salePath}/refund`)).body.code).toBe('not_refundable');
    await market.submitForm(`${inquiry.threadUrl}/purchase/refund-request`, { requested: true });
    expect((await (await server.createAccount()).post(`${salePath}/refund`)).status).toBe(404);
    expect(await recordGatewayAmounts(() => seller.post(`${salePath}/refund`))).toEqual({
      charges: [],
      refunds: [50000],
    });
    expect(await market.getLedgerBalances(name)).toEqual({});
    const token = await market.getClaimToken(inquiry.email);
    expect((await seller.post('/v1/claims', { token })).body.code).toBe('claim_cancelled');

    await seller.put(`/v1/domains/${name}/listing`, sale.terms);
    await market.payLink((await market.sendCheckout(sale)).link);
    expect(await market.getLedgerBalances(name)).toEqual(SOLD_FOR_500);
  });
});

describe('lease to own', () => {
  async function startLease(leaseMonthCount = 4) {
    const listing = await market.listName({
      method: 'lease_to_own',
      priceMinor: 100001,
      leaseMonthCount,
    });
    const email = `lessee-${listing.name}@example.com`;
    const { location } = await market.submitForm(`/market/${listing.name}/lease`, {
      ...listing.terms,
      email,
    });
    await market.payHostedPage(location);
    const buyer = await market.claimName(email);
    const [{ id }] = (await buyer.get('/v1/leases')).body.items;
    return { ...listing, id, email, buyer, path: `/v1/leases/${id}` };
  }

  async function declineCard({ name }) {
    const [{ card }] = await server.queryRows(
      'SELECT card FROM payments WHERE strpos(description, $1) = 1',
      [name],
    );
    await server.fakes.paymentGateway.setCardBehavior(card.paymentMethodRef, 'decline');
  }

  const PAID_IN_FULL = { gateway_cash: 100001, seller_payable: -95001, marketplace_fees: -5000 };

  test('charges each month, catches up after downtime, and passes ownership', async () => {
    const { seller, buyer, name, path, terms } = await startLease();
    expect(await getDomainStatus(buyer, name)).toBe('leased');
    expect((await buyer.patch(`/v1/domains/${name}`, { locked: false })).status).toBe(409);
    expect((await buyer.put(`/v1/domains/${name}/listing`, terms)).status).toBe(409);
    expect((await seller.put(`/v1/domains/${name}/listing`, terms)).status).toBeGreaterThanOrEqual(
      400,
    );
    const record = { type: 'A', host: '@', value: '192.0.2.1', ttl: 300 };
    expect((await buyer.post(`/v1/domains/${name}/dns-records`, record)).body).toMatchObject(
      record,
    );

    await server.advanceClock({ days: 32 });
    expect((await seller.get(path)).body).toMatchObject({
      role: 'seller',
      status: 'leasing',
      paidMinor: 50001,
    });
    await server.advanceClock({ days: 62 });
    expect((await buyer.get(path)).body).toMatchObject({
      role: 'buyer',
      status: 'completed',
      paidMinor: 100001,
    });
    expect(await getHolderRow(name)).toMatchObject({
      userId: buyer.userId,
      status: 'active',
      underLease: false,
    });
    expect(await market.getLedgerBalances(name)).toEqual(PAID_IN_FULL);
  });

  test('an early payoff is charged once', async () => {
    const { seller, buyer, name, path } = await startLease();
    const body = { scope: 'payoff', returnUrl: server.url };
    expect((await seller.post(`${path}/payments`, body)).status).toBe(404);
    const pages = [
      await buyer.post(`${path}/payments`, body),
      await buyer.post(`${path}/payments`, body),
    ];
    const amounts = await recordGatewayAmounts(async () => {
      for (const page of pages) await market.payHostedPage(page.body.url);
    });
    expect(amounts).toEqual({ charges: [75000], refunds: [] });
    expect(await getDomainStatus(buyer, name)).toBe('active');
    expect(await market.getLedgerBalances(name)).toEqual(PAID_IN_FULL);
  });

  test("paying through the notice's link replaces the card", async () => {
    const lease = await startLease();
    await declineCard(lease);
    await server.advanceClock({ days: 32 });
    const pageUrl = await market.getMailedUrl(lease.email, /is due/);
    await market.payHostedPage(
      (await market.submitForm(`${pageUrl}/lease-payments`, { scope: 'next' })).location,
    );
    await server.advanceClock({ days: 31 });
    expect((await lease.buyer.get(lease.path)).body).toMatchObject({
      paidMinor: 75001,
      defaultsAt: null,
    });
  });

  test('after 14 days unpaid the name returns, and the seller keeps what was paid', async () => {
    const lease = await startLease();
    const { seller, buyer, name, path, email } = lease;
    await declineCard(lease);
    const { dueAt } = (await buyer.get(path)).body.nextInstallment;
    await advanceClockTo(dueAt);
    await server.advanceClock({ days: 13, hours: 23 });
    expect(await getDomainStatus(buyer, name)).toBe('leased');
    await server.advanceClock({ hours: 1 });

    expect(await market.listMail(email, /is due/)).toHaveLength(1);
    expect((await seller.get(path)).body.status).toBe('defaulted');
    expect(await getDomainStatus(buyer, name)).toBe('absent');
    expect(await getHolderRow(name)).toMatchObject({
      userId: seller.userId,
      status: 'active',
      underLease: false,
    });
    expect(await market.getLedgerBalances(name)).toEqual({
      gateway_cash: 25001,
      seller_payable: -23751,
      marketplace_fees: -1250,
    });
  });

  test('a default needs seven days of notice and a last check with the gateway', async () => {
    const lease = await startLease();
    const { buyer, path } = lease;
    await declineCard(lease);
    await server.advanceClock({ days: 50 });
    await server.advanceClock({ days: 6, hours: 23 });
    const { body: page } = await buyer.post(`${path}/payments`, {
      scope: 'next',
      returnUrl: server.url,
    });
    server.fakes.paymentGateway.setEventDelivery('drop');
    await market.payHostedPage(page.url);
    server.fakes.paymentGateway.setEventDelivery('normal');
    expect((await buyer.get(path)).body.paidMinor).toBe(25001);

    // advanceClock would also run the payment's own poll.
    await server.fakes.clock.setTime(addHours(server.context.clock.now(), 2));
    await collectLease(server.context, { saleId: lease.id });
    await server.waitForTasks();
    expect((await buyer.get(path)).body).toMatchObject({ status: 'leasing', paidMinor: 50001 });
  });

  test('a renewal does not end the lease', async () => {
    const { buyer, name } = await startLease();
    expect((await orderNames(server, buyer, [name], { kind: 'renew' })).status).toBe('paid');
    expect(await getDomainStatus(buyer, name)).toBe('leased');
    expect((await buyer.patch(`/v1/domains/${name}`, { locked: false })).body.code).toBe(
      'domain_leased',
    );
  });

  test('a lease whose name the registry has removed takes no payment and can be refunded', async () => {
    const { seller, buyer, name, path, email } = await startLease();
    const startPayment = () =>
      buyer.post(`${path}/payments`, { scope: 'next', returnUrl: server.url });
    await server.fakes.registry.updateDomain(name, null);
    await server.advanceClock({ days: 2 });
    expect((await buyer.get(path)).body).toMatchObject({
      status: 'terminated',
      nextInstallment: null,
    });
    expect((await startPayment()).body.code).toBe('lease_ended');
    await server.advanceClock({ days: 30 });
    expect((await buyer.get(path)).body.paidMinor).toBe(25001);
    expect(await market.listMail(email, /has ended/)).toHaveLength(1);

    const amounts = await recordGatewayAmounts(() => refundSaleByName(server.context, name));
    expect(amounts).toEqual({ charges: [], refunds: [25001] });
    expect((await seller.get(path)).body.status).toBe('refunded');
    expect(await getDomainStatus(seller, name)).toBe('sold');
    expect(await market.getLedgerBalances(name)).toEqual({});
  });

  test('a payment page opened before the registry has removed the name charges nothing', async () => {
    const { buyer, name, path } = await startLease();
    const { body: page } = await buyer.post(`${path}/payments`, {
      scope: 'payoff',
      returnUrl: server.url,
    });
    await releaseName(name);
    const amounts = await recordGatewayAmounts(() => market.payHostedPage(page.url));
    expect(amounts).toEqual({ charges: [], refunds: [] });
    expect((await buyer.get(path)).body).toMatchObject({ status: 'terminated', paidMinor: 25001 });
  });

  describe('names in custody', () => {
    // These tests advance the clock by months, which would process every earlier test's sales.
    beforeEach(async () => {
      await server.stop();
      await startMarketServer();
    });

    test('an unclaimed name is renewed, and billed to the buyer after the claim', async () => {
      const { name, inquiry } = await sellName();
      const { expiresAt } = await getHolderRow(name);
      await server.advanceClock({ days: 240 });
      expect((await getHolderRow(name)).expiresAt.getUTCFullYear()).toBe(
        expiresAt.getUTCFullYear() + 1,
      );
      expect(await market.getLedgerBalances(name)).toEqual(SOLD_FOR_500);

      await market.submitForm(`${inquiry.link.url}/claim-link`);
      const buyer = await market.claimName(inquiry.email);
      await server.advanceClock({ hours: 1 });
      await server.advanceClock({ days: 8 });
      const [{ renewPriceMinor }] = await server.queryRows(
        "SELECT renew_price_minor FROM tlds WHERE code = 'com'",
      );
      expect((await market.getLedgerBalances(name)).domain_revenue).toBe(-renewPriceMinor);
      expect(server.sentMail.filter(({ to }) => to.startsWith('escrow@'))).toEqual([]);
      expect(await market.listMail(buyer.email, /We renewed/)).toHaveLength(1);
    });

    test("a leased name without auto-renew is renewed before the provider's deadline", async () => {
      server.fakes.registry.configure({ capabilities: { renewalLeadDays: 5 } });
      const { buyer, name } = await startLease(24);
      await buyer.patch(`/v1/domains/${name}`, { autoRenew: false });
      const { expiresAt } = await getHolderRow(name);
      await advanceClockTo(addHours(expiresAt, -6 * 24));
      expect((await getHolderRow(name)).expiresAt).toEqual(expiresAt);
      await advanceClockTo(addHours(expiresAt, -5 * 24 - 1));
      expect(await getHolderRow(name)).toMatchObject({
        status: 'leased',
        expiresAt: addYears(expiresAt, 1),
      });
      expect(await market.listMail(buyer.email, /We renewed/)).toHaveLength(1);
    });

    test.each([
      ['has put them into redemption', {}],
      ['has renewed them automatically', { autoRenewRefundDays: 45 }],
    ])('survive downtime after which the registry %s', async (_, capabilities) => {
      server.fakes.registry.configure({ capabilities });
      const [leased, autoRenewing] = [await startLease(24), await startLease(24)];
      await leased.buyer.patch(`/v1/domains/${leased.name}`, { autoRenew: false });
      const [unclaimed, frozen] = [await sellName(), await sellName()];
      await market.claimName(frozen.inquiry.email);
      await server.fakes.paymentGateway.openDispute(frozen.payment.paymentRef);
      await advanceClockTo(addHours((await getHolderRow(leased.name)).expiresAt, 40 * 24));
      await server.advanceClock({ hours: 1 });

      for (const [{ name }, status] of [
        [leased, 'leased'],
        [autoRenewing, 'leased'],
        [unclaimed, 'active'],
        [frozen, 'active'],
      ]) {
        const row = await getHolderRow(name);
        expect(row.status).toBe(status);
        expect(differenceInDays(row.expiresAt, server.context.clock.now())).toBeCloseTo(325, -1);
        expect((await server.fakes.registry.readDomain(name)).expiresAt).toBe(
          row.expiresAt.getTime(),
        );
        expect(server.fakes.registry.calls).not.toContainEqual(
          expect.objectContaining({ method: 'deleteDomain', name }),
        );
      }
    });
  });
});
