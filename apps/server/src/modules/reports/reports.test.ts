import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { seedDomains } from '../../../../../dev/seed/seed-domains';
import { createMarketDriver } from '../../../../../test/support/market';
import { orderNames } from '../../../../../test/support/orders';
import { revertBulkJob, runBulkJob } from '../../../../../test/support/run-bulk-job';
import { startTestServer } from '../../../../../test/support/test-server';
import { insertDomains } from '../domains/insert-domains';
import { findDomains } from '../domains/read-domains';
import { updateDomains } from '../domains/update-domains';
import { recordViewSnapshots } from './views/view-snapshots';

let server;
let market;
let year;
beforeAll(async () => {
  server = await startTestServer();
  market = createMarketDriver(server);
  year = server.context.clock.now().getUTCFullYear();
});
afterAll(() => server.stop());

const createName = (tld = 'com') => `reed-${randomUUID().slice(0, 8)}.${tld}`;
const getDateAfter = (dayCount) =>
  new Date(server.context.clock.now().getTime() + dayCount * 86_400_000);

async function getBody(owner, path, query = {}) {
  const { status, body } = await owner.get(`${path}?${new URLSearchParams(query)}`);
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
}

function addDomains({ userId }, domains) {
  const rows = domains.map((fields) => ({
    userId,
    name: createName(),
    status: 'active',
    ...fields,
  }));
  return server.context.database.runAsSystem(async (transaction) => {
    const insertedDomains = await insertDomains(server.context, transaction, rows);
    const domains = await findDomains(
      transaction,
      insertedDomains.map(({ id }) => id),
    );
    return rows.map((row) => domains.find(({ name }) => name === row.name));
  });
}

describe('costs', () => {
  test('orders fill the lifetime cost, and amounts in different currencies stay separate', async () => {
    const owner = await server.createAccount();
    const name = createName();
    const path = `/v1/domains/${name}/costs`;
    const registration = await orderNames(server, owner, [name]);
    const renewal = await orderNames(server, owner, [name], { kind: 'renew', years: 2 });
    expect(await getBody(owner, path)).toMatchObject({
      acquisitionPriceMinor: registration.totalMinor,
      lifetimeCost: [
        { currency: 'USD', amountMinor: registration.totalMinor + renewal.totalMinor },
      ],
    });

    const changes = {
      acquisitionPriceMinor: 50_000,
      acquisitionCurrency: 'EUR',
      externalRenewalsMinor: 900,
    };
    expect((await owner.patch(path, changes)).body.lifetimeCost).toEqual([
      { currency: 'USD', amountMinor: renewal.totalMinor },
      { currency: 'EUR', amountMinor: 50_900 },
    ]);
    expect((await getBody(owner, '/v1/insights')).years).toMatchObject([
      { year, currency: 'USD', purchaseMinor: 0, renewalMinor: renewal.totalMinor },
      { year, currency: 'EUR', purchaseMinor: 50_000, renewalMinor: 0 },
    ]);
  });

  test('invalid edits are refused, and only an external name has an editable renewal price', async () => {
    const owner = await server.createAccount();
    const [registered] = await addDomains(owner, [{}]);
    const [external] = await addDomains(owner, [{ registrar: 'Porkbun' }]);
    for (const changes of [
      { renewalPriceMinor: 1 },
      { acquisitionPriceMinor: -1 },
      { acquiredOn: '2023-02-30' },
      { acquiredOn: `${year + 2}-01-01` },
    ]) {
      expect((await owner.patch(`/v1/domains/${registered.name}/costs`, changes)).status).toBe(400);
    }
    await owner.patch(`/v1/domains/${external.name}/costs`, { renewalPriceMinor: 999 });
    expect((await getBody(owner, '/v1/insights')).registrars).toContainEqual(
      expect.objectContaining({ label: 'Porkbun', renewalMinor: 999 }),
    );
  });

  test('an amount in a new currency never relabels an amount that is kept', async () => {
    const name = createName();
    const owner = await server.createAccount({ names: [name] });
    const setCosts = async (body) => (await owner.patch(`/v1/domains/${name}/costs`, body)).status;
    await setCosts({ acquisitionPriceMinor: 5000, acquisitionCurrency: 'USD' });
    expect(await setCosts({ externalRenewalsMinor: 900, acquisitionCurrency: 'EUR' })).toBe(400);
    expect(await setCosts({ acquisitionPriceMinor: 4000, acquisitionCurrency: 'EUR' })).toBe(200);
    expect(await setCosts({ acquisitionCurrency: 'GBP' })).toBe(200);
  });

  test('the listing, the inquiry and the sale use the same cost', async () => {
    const listing = await market.listName();
    const { seller, name } = listing;
    await addDomains(seller, [{}, {}, {}]);
    await seller.patch(`/v1/domains/${name}/costs`, {
      acquisitionPriceMinor: 20_000,
      acquiredOn: '2020-05-01',
    });
    const renewal = await orderNames(server, seller, [name], { kind: 'renew' });
    const costMinor = 20_000 + renewal.totalMinor;
    expect((await getBody(seller, `/v1/domains/${name}/sale`)).cost.amountMinor).toBe(costMinor);
    const inquiry = await market.sendCheckout(listing, 100_000);
    expect((await getBody(seller, inquiry.path)).costMinor).toBe(costMinor);

    await market.payLink(inquiry.link);
    const [{ feeMinor }] = (await getBody(seller, '/v1/sales')).items;
    const salesMinor = 100_000 - feeMinor;
    expect(await getBody(seller, '/v1/insights/sales', { year, soldOnly: true })).toMatchObject({
      totalCount: 1,
      items: [{ name, receivedMinor: salesMinor, profitMinor: salesMinor - costMinor }],
    });
    expect((await getBody(seller, '/v1/insights')).years).toMatchObject([
      {
        year,
        salesMinor,
        saleCount: 1,
        soldCount: 1,
        heldCount: 4,
        renewalMinor: renewal.totalMinor,
      },
      { year: 2020, purchaseMinor: 20_000, quarters: [{}, { purchaseMinor: 20_000 }, {}, {}] },
    ]);
    expect(await getBody(seller, '/v1/exports/insights.csv')).toContain('Net,2020,,-200,USD');
  });

  test('a cost can be entered after the sale, and a refund removes the sale but keeps the cost', async () => {
    const listing = await market.listName();
    const { seller, name } = listing;
    const { link, threadUrl } = await market.sendCheckout(listing, 100_000);
    await market.payLink(link);
    const getSale = async () => (await getBody(seller, '/v1/insights/sales', { year })).items[0];
    const { id, profitMinor, receivedMinor } = await getSale();
    expect(profitMinor).toBeNull();

    const changes = {
      acquisitionPriceMinor: 7000,
      externalRenewalsMinor: 1000,
      acquiredOn: '2022-01-01',
    };
    expect((await seller.patch(`/v1/domains/${name}/costs`, changes)).status).toBe(200);
    expect((await getSale()).profitMinor).toBe(receivedMinor - 8000);

    await market.submitForm(`${threadUrl}/purchase/refund-request`, { requested: true });
    expect((await seller.post(`/v1/sales/${id}/refund`)).status).toBe(204);
    await server.waitForTasks();
    expect((await getBody(seller, '/v1/insights')).years).toMatchObject([
      { year: 2022, purchaseMinor: 7000 },
    ]);
    expect(await getBody(seller, `/v1/domains/${name}/costs`)).toMatchObject(changes);
  });

  test('a transfer in counts its purchase once, and a repurchase counts both', async () => {
    const owner = await server.createAccount();
    const purchase = {
      acquisitionPriceMinor: 5000,
      acquisitionCurrency: 'USD',
      acquiredAt: new Date('2021-01-01'),
    };
    const [tracked] = await addDomains(owner, [{ ...purchase, registrar: 'Porkbun' }]);
    const [sold] = await addDomains(owner, [purchase]);
    await server.context.database.runAsSystem((transaction) =>
      updateDomains(server.context, transaction, [{ id: sold.id, status: 'sold' }]),
    );
    await addDomains(owner, [
      { ...purchase, name: tracked.name, status: 'transfer_in' },
      { ...purchase, name: sold.name, acquiredAt: getDateAfter(0) },
    ]);
    const { total, years } = await getBody(owner, '/v1/insights');
    expect(total.domainCount).toBe(2);
    expect(years).toMatchObject([
      { year, purchaseMinor: 5000 },
      { year: 2021, purchaseMinor: 10_000 },
    ]);
  });
});

test('each figure equals the list that it opens', async () => {
  const owner = await server.createAccount();
  const { id: portfolioId } = (await owner.post('/v1/portfolios', { name: 'Brands' })).body;
  const tlds = ['com', 'net', 'org', 'io', 'de', 'co.uk', 'app', 'dev', 'museum'];
  const statuses = ['active', 'active', 'active', 'active', 'expired', 'redemption', 'transfer_in'];
  const monthEnd = Date.UTC(year + 1, 0, 1) - 1;
  const domains = await addDomains(
    owner,
    Array.from({ length: 600 }, (_, index) => ({
      name: createName(tlds[index % 9]),
      status: statuses[index % 7],
      registrar: [null, null, null, 'Porkbun', '=Formula, Inc.'][index % 5],
      expiresAt:
        index % 50 === 0
          ? null
          : index % 31 === 0
            ? new Date(monthEnd + (index % 2))
            : getDateAfter(index - 60),
      autoRenew: index % 2 === 0,
      locked: index % 11 !== 0,
      portfolioId: index % 13 < 6 ? portfolioId : null,
      renewalPriceMinor: index % 4 === 0 ? 700 + index : null,
      acquiredAt: index % 17 === 0 ? null : getDateAfter(-index),
      acquisitionPriceMinor: index * 10,
      acquisitionCurrency: index % 3 === 0 ? 'GBP' : 'USD',
    })),
  );
  const prices = await server.queryRows('SELECT code, renew_price_minor FROM tlds');
  const getPrice = (domain) =>
    domain.renewalPriceMinor ??
    prices.find(({ code }) => code === domain.tld)?.renewPriceMinor ??
    0;
  const priceByName = new Map(domains.map((domain) => [domain.name, getPrice(domain)]));

  for (const scope of [{}, { portfolioId }]) {
    const insights = await getBody(owner, '/v1/insights', scope);
    const { total, upcomingRenewals, months, extensions, registrars, risks, years } = insights;
    expect([months.length, extensions.length, registrars.length, risks.length]).toEqual([
      12, 7, 3, 5,
    ]);
    for (const figure of [
      total,
      upcomingRenewals,
      ...months,
      ...extensions,
      ...registrars,
      ...risks,
    ]) {
      const list = await getBody(owner, '/v1/domains', { ...figure.filter, limit: 1000 });
      expect(list.totalCount, JSON.stringify(figure)).toBe(figure.domainCount);
      if (!figure.kind)
        expect(sumBy(list.items, ({ name }) => priceByName.get(name))).toBe(figure.renewalMinor);
    }
    expect(years[0].heldCount).toBe(total.domainCount);
    for (const report of years) {
      for (const [quarter, expected] of [report, ...report.quarters].entries()) {
        const query = {
          ...scope,
          year: report.year,
          currency: report.currency,
          ...(quarter && { quarter }),
        };
        const list = await getBody(owner, '/v1/insights/expenses', { ...query, limit: 1000 });
        expect(list.totalCount).toBe(expected.expenseCount);
        expect(sumBy(list.items, (item) => item.amountMinor)).toBe(
          expected.purchaseMinor + expected.renewalMinor,
        );
      }
    }
  }
  expect(await getBody(owner, '/v1/exports/insights.csv')).toContain(`"'=Formula, Inc."`);
});

describe('renew-or-drop queue', () => {
  test('suggests from views and offers, and never drops an unlisted name', async () => {
    const listing = await market.listName();
    const { seller, name } = listing;
    const [unlisted] = await addDomains(seller, [
      { autoRenew: false, expiresAt: getDateAfter(20) },
    ]);
    await server.queryRows(
      'UPDATE domains SET auto_renew = false, expires_at = $2 WHERE name = $1',
      [name, getDateAfter(10)],
    );
    await server.queryRows(
      'UPDATE listings SET view_count = 4, shows_landing_page = true, created_at = $2 WHERE name = $1',
      [name, getDateAfter(-200)],
    );
    expect((await getBody(seller, '/v1/renewal-queue')).items).toMatchObject([
      { name, viewCount: 4, offerCount: 0, bestOffer: null, suggestion: 'drop' },
      { name: unlisted.name, suggestion: 'review' },
    ]);
    await market.makeOffer(listing, { offerMinor: 90_000 });
    await market.makeOffer(listing, { offerMinor: 40_000 });
    expect((await getBody(seller, '/v1/renewal-queue', { dayCount: 15 })).items).toMatchObject([
      { offerCount: 2, bestOffer: { amountMinor: 90_000, currency: 'USD' }, suggestion: 'renew' },
    ]);
  });

  test('2,000 decisions run as one job, and undo restores the queue', async () => {
    const owner = await server.createAccount();
    const expiresAt = getDateAfter(50);
    await seedDomains(server.context, server.fakes, owner.userId, {
      domainCount: 1999,
      getFields: () => ({ expiresAt, autoRenew: false }),
    });
    await addDomains(owner, [
      { registrar: 'Porkbun', autoRenew: false, expiresAt: getDateAfter(40) },
    ]);
    const listQueue = async () =>
      (await getBody(owner, '/v1/renewal-queue', { dayCount: 60 })).items.map(({ name }) => name);
    const countRenewing = async () =>
      (await getBody(owner, '/v1/domains', { autoRenew: true })).totalCount;
    const names = await listQueue();
    expect(names).toHaveLength(2000);

    const params = { renewNames: names.slice(0, 700), dropNames: names.slice(700) };
    const job = await runBulkJob(owner, names, 'decide_renewal', params);
    expect(await listQueue()).toEqual([]);
    // The first name is at another registrar, whose auto-renew we cannot change.
    expect(await countRenewing()).toBe(699);

    await revertBulkJob(owner, job);
    expect(await listQueue()).toEqual(names);
    expect(await countRenewing()).toBe(0);
  });

  test('a name that is days from expiry is renewed after the decision, and a dropped one is not', async () => {
    const owner = await server.createAccount();
    const names = [createName(), createName()];
    await seedDomains(server.context, server.fakes, owner.userId, {
      names,
      getFields: () => ({ expiresAt: getDateAfter(4), autoRenew: false }),
    });
    await runBulkJob(owner, names, 'decide_renewal', { renewNames: [names[0]], decision: 'drop' });
    await server.advanceClock({ hours: 2 });
    const renewed = await getBody(owner, '/v1/domains', {
      expiresAfter: getDateAfter(300).toISOString(),
    });
    expect(renewed.items).toMatchObject([{ name: names[0] }]);
  });
});

test('views are reported by month, and the queue counts only the last 12 months', async () => {
  const { seller, name } = await market.listName();
  const startTime = server.context.clock.now();
  const addViews = (count) =>
    server.queryRows('UPDATE listings SET view_count = view_count + $2 WHERE name = $1', [
      name,
      count,
    ]);
  async function startMonth(monthOffset) {
    await server.fakes.clock.setTime(
      new Date(Date.UTC(startTime.getUTCFullYear(), startTime.getUTCMonth() + monthOffset)),
    );
    await recordViewSnapshots(server.context);
  }
  const readMonthlyCounts = async () =>
    (await getBody(seller, `/v1/domains/${name}/listing/views`)).items.map(
      ({ viewCount }) => viewCount,
    );
  const readQueueItem = async () =>
    (await getBody(seller, '/v1/renewal-queue', { dayCount: 365 })).items[0];

  await addViews(300);
  await startMonth(1);
  await addViews(7);
  await recordViewSnapshots(server.context);
  expect(await readMonthlyCounts()).toEqual([7, 300]);
  expect(await readQueueItem()).toMatchObject({ viewCount: 307, suggestion: 'renew' });

  await startMonth(12);
  await addViews(2);
  await startMonth(13);
  expect(await readMonthlyCounts()).toEqual([0, 2]);
  expect(await readQueueItem()).toMatchObject({ viewCount: 9, suggestion: 'review' });
  await server.fakes.clock.setTime(startTime);
});
