import { addHours, addYears, differenceInDays } from 'date-fns';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createSalesDriver, SOLD_FOR_500 } from '../../../../../../test/support/sales';
import { startTestServer } from '../../../../../../test/support/test-server';
import { listStuckOperations } from '../../../operator/stuck-operations';

let server;
let market;
let captureError;

// These tests advance the clock by months, which would process every earlier test's sales.
beforeEach(async () => {
  captureError = vi.fn();
  server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    errorReporter: { captureError, flushEvents: vi.fn() },
  });
  market = createSalesDriver(server);
});
afterEach(() => server.stop());

describe('names in custody', () => {
  test('an unclaimed name is renewed, and billed to the buyer after the claim', async () => {
    const { name, inquiry } = await market.sellName();
    const { expiresAt } = await market.getHolderRow(name);
    await server.advanceClock({ days: 240 });
    expect((await market.getHolderRow(name)).expiresAt.getUTCFullYear()).toBe(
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

  test("an overdue renewal is reported until it succeeds, for the extension's shortest term", async () => {
    const names = ['refused.com', 'unanswered.ai'];
    for (const name of names) await market.sellName(50000, { name });
    const rows = await Promise.all(names.map(market.getHolderRow));
    server.fakes.registry.injectFault({ method: 'renewDomain', name: names[0], kind: 'refusal' });
    server.fakes.registry.injectFault({ name: names[1], kind: 'timeout_before' });
    await server.advanceClock({ days: 240 });

    const operations = await listStuckOperations(server.context);
    expect(operations.map(({ description }) => description.split(' ')[0]).sort()).toEqual(names);
    for (const { id, description } of operations)
      expect(captureError).toHaveBeenCalledWith(new Error(description), { saleId: id });

    server.fakes.registry.clearFaults();
    await operations[0].retry();
    await server.waitForTasks();
    expect(await listStuckOperations(server.context)).toEqual([]);
    expect(await Promise.all(names.map(market.getHolderRow))).toMatchObject([
      { expiresAt: addYears(rows[0].expiresAt, 1) },
      { expiresAt: addYears(rows[1].expiresAt, 2) },
    ]);
  });

  test("a leased name without auto-renew is renewed before the provider's deadline", async () => {
    server.fakes.registry.configure({ capabilities: { renewalLeadDays: 5 } });
    const { buyer, name } = await market.startLease(24);
    await buyer.patch(`/v1/domains/${name}`, { autoRenew: false });
    const { expiresAt } = await market.getHolderRow(name);
    await market.advanceClockPast(addHours(expiresAt, -6 * 24));
    expect((await market.getHolderRow(name)).expiresAt).toEqual(expiresAt);
    await market.advanceClockPast(addHours(expiresAt, -5 * 24 - 1));
    expect(await market.getHolderRow(name)).toMatchObject({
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
    const [leased, autoRenewing] = [await market.startLease(24), await market.startLease(24)];
    await leased.buyer.patch(`/v1/domains/${leased.name}`, { autoRenew: false });
    const [unclaimed, frozen] = [await market.sellName(), await market.sellName()];
    await market.claimName(frozen.inquiry.email);
    await server.fakes.paymentGateway.openDispute(frozen.payment.paymentRef);
    await market.advanceClockPast(
      addHours((await market.getHolderRow(leased.name)).expiresAt, 40 * 24),
    );
    await server.advanceClock({ hours: 1 });

    for (const [{ name }, status] of [
      [leased, 'leased'],
      [autoRenewing, 'leased'],
      [unclaimed, 'active'],
      [frozen, 'active'],
    ]) {
      const row = await market.getHolderRow(name);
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
