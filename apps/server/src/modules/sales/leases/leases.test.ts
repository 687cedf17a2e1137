import { addHours } from 'date-fns';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { orderNames } from '../../../../../../test/support/orders';
import { createSalesDriver } from '../../../../../../test/support/sales';
import { startTestServer } from '../../../../../../test/support/test-server';
import { collectLease } from './collect-lease';
import { refundSaleByName } from '../refund-sale';

let server;
let market;

beforeAll(async () => {
  server = await startTestServer();
  market = createSalesDriver(server);
});
afterAll(() => server.stop());

describe('lease to own', () => {
  const PAID_IN_FULL = { gateway_cash: 100001, seller_payable: -95001, marketplace_fees: -5000 };

  test('charges each month, catches up after downtime, and passes ownership', async () => {
    const { seller, buyer, name, path, terms } = await market.startLease();
    expect(await market.getDomainStatus(buyer, name)).toBe('leased');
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
    expect(await market.getHolderRow(name)).toMatchObject({
      userId: buyer.userId,
      status: 'active',
      underLease: false,
    });
    expect(await market.getLedgerBalances(name)).toEqual(PAID_IN_FULL);
  });

  test('an early payoff is charged once', async () => {
    const { seller, buyer, name, path } = await market.startLease();
    const body = { scope: 'payoff', returnUrl: server.url };
    expect((await seller.post(`${path}/payments`, body)).status).toBe(404);
    const pages = [
      await buyer.post(`${path}/payments`, body),
      await buyer.post(`${path}/payments`, body),
    ];
    const amounts = await market.recordGatewayAmounts(async () => {
      for (const page of pages) await market.payHostedPage(page.body.url);
    });
    expect(amounts).toEqual({ charges: [75000], refunds: [] });
    expect(await market.getDomainStatus(buyer, name)).toBe('active');
    expect(await market.getLedgerBalances(name)).toEqual(PAID_IN_FULL);
  });

  test("paying through the notice's link replaces the card", async () => {
    const lease = await market.startLease();
    await market.declineLeaseCard(lease);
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
    const lease = await market.startLease();
    const { seller, buyer, name, path, email } = lease;
    await market.declineLeaseCard(lease);
    const { dueAt } = (await buyer.get(path)).body.nextInstallment;
    await market.advanceClockPast(dueAt);
    await server.advanceClock({ days: 13, hours: 23 });
    expect(await market.getDomainStatus(buyer, name)).toBe('leased');
    await server.advanceClock({ hours: 1 });

    expect(await market.listMail(email, /is due/)).toHaveLength(1);
    expect(await market.listMail(buyer.email, /to keep|has left/)).toHaveLength(2);
    expect((await buyer.get('/v1/notifications')).body.items).toMatchObject([
      { title: `${name} has left your account`, link: `/leases/${lease.id}` },
      { title: `Pay $250.00 to keep ${name}`, link: `/leases/${lease.id}` },
    ]);
    expect((await seller.get(`/v1/leases?name=${name}`)).body.items).toMatchObject([
      { status: 'defaulted' },
    ]);
    expect((await seller.get('/v1/leases?name=other.com')).body.items).toEqual([]);
    expect(await market.getDomainStatus(buyer, name)).toBe('absent');
    expect(await market.getHolderRow(name)).toMatchObject({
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

  test("a lessee with the payer's address gets each warning in one mail", async () => {
    const lease = await market.startLease();
    const { buyer, name, email } = lease;
    await server.queryRows('UPDATE users SET email = $1 WHERE id = $2', [email, buyer.userId]);
    await market.declineLeaseCard(lease);
    const previousMailCount = (await market.listMail(email)).length;
    await server.advanceClock({ days: 32 });
    await server.advanceClock({ days: 14 });

    expect((await market.listMail(email)).slice(previousMailCount)).toMatchObject([
      { subject: `Your payment for ${name} is due` },
      { subject: `The lease of ${name} has ended` },
    ]);
    expect((await buyer.get('/v1/notifications')).body.items).toHaveLength(2);
  });

  test('a default needs seven days of notice and a last check with the gateway', async () => {
    const lease = await market.startLease();
    const { buyer, path } = lease;
    await market.declineLeaseCard(lease);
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
    const { buyer, name } = await market.startLease();
    expect((await orderNames(server, buyer, [name], { kind: 'renew' })).status).toBe('paid');
    expect(await market.getDomainStatus(buyer, name)).toBe('leased');
    expect((await buyer.patch(`/v1/domains/${name}`, { locked: false })).body.code).toBe(
      'domain_leased',
    );
  });

  test('a lease whose name the registry has removed takes no payment and can be refunded', async () => {
    const { seller, buyer, name, path, email } = await market.startLease();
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

    const amounts = await market.recordGatewayAmounts(() => refundSaleByName(server.context, name));
    expect(amounts).toEqual({ charges: [], refunds: [25001] });
    expect((await seller.get(path)).body.status).toBe('refunded');
    expect(await market.getDomainStatus(seller, name)).toBe('sold');
    expect(await market.getLedgerBalances(name)).toEqual({});
  });

  test('a payment page opened before the registry has removed the name charges nothing', async () => {
    const { buyer, name, path } = await market.startLease();
    const { body: page } = await buyer.post(`${path}/payments`, {
      scope: 'payoff',
      returnUrl: server.url,
    });
    await market.releaseName(name);
    const amounts = await market.recordGatewayAmounts(() => market.payHostedPage(page.url));
    expect(amounts).toEqual({ charges: [], refunds: [] });
    expect((await buyer.get(path)).body).toMatchObject({ status: 'terminated', paidMinor: 25001 });
    expect(
      await server.queryRows(
        'SELECT acquisition_price_minor AS cost FROM domains WHERE user_id = $1 AND NOT hidden',
        [buyer.userId],
      ),
    ).toEqual([{ cost: 25001 }]);
  });
});
