import { lapseDomains } from '@domain-manager/server/modules/renewals/expiry/lapse-domains';
import { expect } from 'vitest';
import { watchPayments } from './lifecycle';
import { createMarketDriver } from './market';

/** The ledger balances after `sellName()` at its default price. */
export const SOLD_FOR_500 = {
  gateway_cash: 50000,
  seller_payable: -47500,
  marketplace_fees: -2500,
};

/** Extends the market driver with completed sales and leases. */
export function createSalesDriver(server) {
  const market = createMarketDriver(server);

  async function sellName(amountMinor = 50000, terms = {}) {
    const listing = await market.listName(terms);
    const inquiry = await market.sendCheckout(listing, amountMinor);
    const payment = await market.payLink(inquiry.link);
    const [sale] = (await listing.seller.get('/v1/sales')).body.items;
    return { ...listing, inquiry, payment, salePath: `/v1/sales/${sale.id}` };
  }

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

  async function declineLeaseCard({ name }) {
    const [{ card }] = await server.queryRows(
      'SELECT card FROM payments WHERE strpos(description, $1) = 1',
      [name],
    );
    await server.fakes.paymentGateway.setCardBehavior(card.paymentMethodRef, 'decline');
  }

  async function getDomainStatus(account, name) {
    const { status, body } = await account.get(`/v1/domains/${name}`);
    return status === 404 ? 'absent' : body.status;
  }

  async function getHolderRow(name) {
    const rows = await server.queryRows(
      'SELECT * FROM domains WHERE name = $1 AND left_at IS NULL',
      [name],
    );
    expect(rows).toHaveLength(1);
    return rows[0];
  }

  async function releaseName(name) {
    const domain = await getHolderRow(name);
    await server.context.database.runAsSystem((transaction) =>
      lapseDomains(server.context, transaction, [domain], 'released'),
    );
  }

  function advanceClockPast(time) {
    return server.advanceClock({
      seconds: (new Date(time) - server.context.clock.now()) / 1000 + 1,
    });
  }

  /** Returns the amounts that the gateway moved while `action` ran. */
  async function recordGatewayAmounts(action) {
    const takePayments = await watchPayments(server);
    await action();
    await server.waitForTasks();
    return takePayments();
  }

  return {
    ...market,
    sellName,
    startLease,
    declineLeaseCard,
    getDomainStatus,
    getHolderRow,
    releaseName,
    advanceClockPast,
    recordGatewayAmounts,
  };
}
