import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSalesDriver, SOLD_FOR_500 } from '../../../../../test/support/sales';
import { startTestServer } from '../../../../../test/support/test-server';

let server;
let market;

beforeAll(async () => {
  server = await startTestServer();
  market = createSalesDriver(server);
});
afterAll(() => server.stop());

describe('payouts, refunds and disputes', () => {
  async function getPayoutStatus({ seller, salePath }) {
    await server.waitForTasks();
    return (await seller.get(salePath)).body.payouts[0].status;
  }

  test('the payout follows delivery by seven days', async () => {
    const sale = await market.sellName();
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
    const sale = await market.sellName();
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
    expect((await market.getHolderRow(sale.name)).frozen).toBe(false);
  });

  test('a lost dispute returns the name and reverses the payout', async () => {
    const sale = await market.sellName();
    await market.enablePayouts(sale.seller);
    const buyer = await market.claimName(sale.inquiry.email);
    await server.advanceClock({ days: 8 });
    const disputeRef = await server.fakes.paymentGateway.openDispute(sale.payment.paymentRef);
    await server.fakes.paymentGateway.closeDispute(disputeRef, 'lost');

    expect(await getPayoutStatus(sale)).toBe('reversed');
    expect(await market.getDomainStatus(buyer, sale.name)).toBe('absent');
    expect(await market.getHolderRow(sale.name)).toMatchObject({
      userId: sale.seller.userId,
      frozen: false,
      transferHoldUntil: null,
    });
    expect(await market.getLedgerBalances(sale.name)).toEqual({});
  });

  test.each([
    ['refunds a buyer who lost the name', false, {}],
    [
      'pays a seller who did not get it back',
      true,
      { gateway_cash: 2500, marketplace_fees: -2500 },
    ],
  ])('an appeal that overturns a lost dispute %s', async (_, hasNameLeft, balances) => {
    const sale = await market.sellName();
    await market.enablePayouts(sale.seller);
    await server.advanceClock({ days: 8 });
    if (hasNameLeft) await market.releaseName(sale.name);
    const disputeRef = await server.fakes.paymentGateway.openDispute(sale.payment.paymentRef);
    await server.fakes.paymentGateway.closeDispute(disputeRef, 'lost');
    expect(await getPayoutStatus(sale)).toBe('reversed');

    await server.fakes.paymentGateway.closeDispute(disputeRef, 'won');
    await server.advanceClock({ hours: 1 });
    expect(await getPayoutStatus(sale)).toBe(hasNameLeft ? 'paid' : 'reversed');
    expect(await market.getLedgerBalances(sale.name)).toEqual(balances);
  });

  test('a refund needs the consent of both sides, and the name can be sold again', async () => {
    const sale = await market.sellName();
    const { seller, name, salePath, inquiry } = sale;
    expect((await seller.post(`${salePath}/refund`)).body.code).toBe('not_refundable');
    await market.submitForm(`${inquiry.threadUrl}/purchase/refund-request`, { requested: true });
    expect((await (await server.createAccount()).post(`${salePath}/refund`)).status).toBe(404);
    expect(await market.recordGatewayAmounts(() => seller.post(`${salePath}/refund`))).toEqual({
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
