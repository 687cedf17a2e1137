import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { planBulkJob, revertBulkJob, runBulkJob } from '../../../../../test/support/run-bulk-job';
import { requestHost } from '../../../../../test/support/request-host';
import { startSecondInstance } from '../../../../../test/support/start-second-instance';
import { startTestServer } from '../../../../../test/support/test-server';
import { updateDomains } from '../domains/update-domains';

const TERMS = { method: 'buy_now', currency: 'USD', priceMinor: 480_000 };
const DNS_CHOICES = { showsLandingPage: true, publishesForSaleRecord: true };
const BROWSER_USER_AGENT = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createSeller(domainCount = 1) {
  const names = Array.from({ length: domainCount }, (_, index) => `d${index}-${randomUUID()}.com`);
  const seller = await server.createAccount({ names });
  return {
    ...seller,
    names,
    name: names[0],
    saveListing: (terms, name = names[0]) =>
      seller.put(`/v1/domains/${name}/listing`, { ...TERMS, ...terms }),
    getListings: async (query = '') => (await seller.get(`/v1/listings?${query}`)).body.items,
    async listRecords(name = names[0]) {
      const { body } = await seller.get(`/v1/domains/${name}/dns-records`);
      return body.items.map(({ host, value }) => `${host} ${value}`);
    },
  };
}

describe('listings', () => {
  test('are mirrored on the domain and change no DNS unasked', async () => {
    const seller = await createSeller();
    expect((await seller.saveListing()).body).toMatchObject({
      ...TERMS,
      active: true,
      viewCount: 0,
      offerCount: 0,
    });
    expect((await seller.get('/v1/domains?forSale=true')).body.items).toMatchObject([
      { priceMinor: 480_000 },
    ]);
    expect(await seller.listRecords()).toEqual([]);

    await seller.delete(`/v1/domains/${seller.name}/listing`);
    expect((await seller.get('/v1/domains?forSale=true')).body.totalCount).toBe(0);
    expect(await seller.getListings()).toEqual([]);
  });

  test('need a valid price, an owned name and a verified address', async () => {
    const [seller, otherAccount] = await Promise.all([createSeller(), createSeller()]);
    expect((await seller.saveListing({ priceMinor: 0 })).status).toBe(400);
    expect((await seller.saveListing({ priceMinor: undefined })).status).toBe(400);
    expect((await otherAccount.saveListing({}, seller.name)).status).toBe(404);
    await server.queryRows('UPDATE users SET email_verified_at = NULL WHERE id = $1', [
      seller.userId,
    ]);
    expect((await seller.saveListing()).body.code).toBe('email_not_verified');
  });

  test('publish _for-sale records that follow the price and end when the name expires', async () => {
    const seller = await createSeller();
    await seller.saveListing(DNS_CHOICES);
    await runBulkJob(seller, seller.names, 'set_price', { priceMinor: 500_000, currency: 'EUR' });
    expect(await seller.listRecords()).toEqual([
      '@ 127.0.0.1',
      'www 127.0.0.1',
      `_for-sale v=FORSALE1;furi=${server.url}/market/${seller.name}`,
      '_for-sale v=FORSALE1;fval=EUR5000',
    ]);
    expect(
      (await seller.patch(`/v1/domains/${seller.name}`, { forwardingUrl: 'a.example' })).body.code,
    ).toBe('dns_conflict');

    const [{ id }] = await server.queryRows('SELECT id FROM domains WHERE name = $1', [
      seller.name,
    ]);
    await server.context.database.runAsSystem((transaction) =>
      updateDomains(server.context, transaction, [{ id, status: 'expired' }]),
    );
    expect(await seller.listRecords()).toEqual([]);
    expect(await seller.getListings()).toEqual([]);
    expect((await seller.saveListing()).body.code).toBe('status_prohibited');
  });

  test('hold a steep cut by an API token, which cannot end the hold', async () => {
    const seller = await createSeller();
    await seller.saveListing();
    const { body } = await seller.post('/v1/api-tokens', {
      name: 'Script',
      scopes: ['listings'],
      expiresInDays: 7,
    });
    for (const priceMinor of [5000, 20_000]) {
      const response = await seller.put(
        `/v1/domains/${seller.name}/listing`,
        { ...TERMS, priceMinor },
        { authorization: `Bearer ${body.token}` },
      );
      expect(response.body).toMatchObject({ priceMinor, purchasableAt: expect.any(String) });
    }
  });

  test('need recent authentication to list or to lower a price, but not to raise one', async () => {
    const seller = await createSeller(2);
    await seller.saveListing();
    const credentials = { email: seller.email, password: seller.password };
    const signIn = await server.anonymous.post('/v1/auth/sign-in', credentials);
    await server.advanceClock({ minutes: 16 });
    const headers = { authorization: `Bearer ${signIn.body.accessToken}` };
    const savePrice = (name, priceMinor) =>
      server.anonymous.put(`/v1/domains/${name}/listing`, { ...TERMS, priceMinor }, headers);

    expect((await savePrice(seller.names[1], 480_000)).body.code).toBe('reauthentication_required');
    expect((await savePrice(seller.name, 470_000)).body.code).toBe('reauthentication_required');
    expect((await savePrice(seller.name, 490_000)).status).toBe(200);
  });

  test('are filtered and sorted, and count their offers', async () => {
    const seller = await createSeller(3);
    const [first, second, third] = seller.names;
    await seller.saveListing({ method: 'make_offer', priceMinor: null }, first);
    await seller.saveListing({ priceMinor: 100_000 }, second);
    await seller.saveListing({}, third);
    await server.anonymous.post(`/v1/market/${first}/offers`, {
      email: 'buyer@example.org',
      offerMinor: 90_000,
      message: 'Hello',
    });
    const listNames = async (query) => (await seller.getListings(query)).map(({ name }) => name);
    expect(await listNames('sort=-priceMinor')).toEqual([third, second, first]);
    expect(await listNames(`nameContains=${second.slice(0, 9).toUpperCase()}`)).toEqual([second]);
    expect(await seller.getListings('method=make_offer')).toMatchObject([
      { offerCount: 1, highestOfferMinor: 90_000 },
    ]);
  });
});

describe('bulk actions', () => {
  test('listing points only unused names at their page, and an undo restores replaced records', async () => {
    const seller = await createSeller(2);
    await seller.post(`/v1/domains/${seller.name}/dns-records`, {
      type: 'A',
      host: '@',
      value: '192.0.2.1',
    });
    const listNames = (showsLandingPage) =>
      runBulkJob(
        seller,
        seller.names,
        'list_for_sale',
        { ...TERMS, showsLandingPage },
        { includeInUse: 'all' },
      );

    const firstJob = await listNames('unless_in_use');
    expect(await seller.getListings()).toMatchObject([
      { showsLandingPage: false },
      { showsLandingPage: true },
    ]);
    const secondJob = await listNames(true);
    expect(await seller.listRecords()).toEqual(['@ 127.0.0.1', 'www 127.0.0.1']);
    await revertBulkJob(seller, secondJob);
    expect(await seller.listRecords()).toEqual(['@ 192.0.2.1']);
    await revertBulkJob(seller, firstJob);
    expect([await seller.getListings(), await seller.listRecords(seller.names[1])]).toEqual([
      [],
      [],
    ]);
  });

  test.each([
    [
      'set_price',
      () => ({ priceMinor: 300_000, currency: 'GBP' }),
      [{ priceMinor: 300_000, minOfferMinor: 300_000, currency: 'GBP' }],
    ],
    ['adjust_price', () => ({ percent: 10, rounding: 'ending_99' }), [{ priceMinor: 529_900 }]],
    [
      'import_prices',
      (names) => ({ prices: { [names[0]]: { priceMinor: 450_000 } } }),
      [{ priceMinor: 450_000 }],
    ],
    [
      'import_prices',
      (names) => ({ prices: { [names[1]]: { priceMinor: 9900 } }, listsUnlisted: true }),
      [TERMS, { priceMinor: 9900 }],
    ],
    ['delist', () => ({}), []],
  ])(
    '%s changes one listing, and its undo restores it',
    async (action, createParams, expectedListings) => {
      const seller = await createSeller(2);
      const { updatedAt, ...listing } = (
        await seller.saveListing({ ...DNS_CHOICES, minOfferMinor: 400_000 })
      ).body;
      const records = await seller.listRecords();
      const job = await runBulkJob(seller, seller.names, action, createParams(seller.names));
      expect(job).toMatchObject({ totalCount: 1, succeededCount: 1 });
      expect(await seller.getListings()).toMatchObject(expectedListings);
      await revertBulkJob(seller, job);
      expect(await seller.getListings()).toMatchObject([listing]);
      expect(await seller.listRecords()).toEqual(records);
    },
  );

  test('a price below the floor is refused', async () => {
    const seller = await createSeller();
    await seller.saveListing({ floorPriceMinor: 450_000 });
    expect(await planBulkJob(seller, seller.names, 'adjust_price', { percent: -10 })).toMatchObject(
      { changeCount: 0, excludedCount: 1 },
    );
  });

  test('a likely mistake is called out, held for an hour and reported', async () => {
    const seller = await createSeller(3);
    await runBulkJob(seller, seller.names, 'list_for_sale', TERMS);
    const prices = Object.fromEntries(
      [100, 48_000, 240_000].map((priceMinor, index) => [seller.names[index], { priceMinor }]),
    );
    const plan = await planBulkJob(seller, seller.names, 'import_prices', { prices });
    const { items } = (await seller.get(`/v1/bulk-plans/${plan.id}/items`)).body;
    expect(items.map(({ warning }) => warning)).toEqual([
      expect.stringContaining('Below its cost'),
      'Cut by more than half',
      undefined,
    ]);

    const listHolds = async () =>
      (await seller.getListings()).map(({ purchasableAt }) => purchasableAt !== null);
    const job = await runBulkJob(seller, seller.names, 'import_prices', { prices });
    expect(await listHolds()).toEqual([true, true, false]);
    expect((await seller.get('/v1/notifications')).body.items.map(({ title }) => title)).toContain(
      '2 low prices are on hold for 60 minutes',
    );
    await revertBulkJob(seller, job);
    expect(await listHolds()).toEqual([false, false, false]);

    await runBulkJob(seller, seller.names, 'import_prices', { prices });
    await seller.saveListing({ priceMinor: 100 }, seller.names[2]);
    await server.advanceClock({ minutes: 59 });
    expect(await listHolds()).toEqual([true, true, false]);
    await server.advanceClock({ minutes: 2 });
    expect(await listHolds()).toEqual([false, false, false]);
  });
});

describe('landing pages', () => {
  test('are served on the name and at /market, keep markup as text, and hide the floor price', async () => {
    const seller = await createSeller();
    const headline = '</script><img src=x onerror="alert(1)">';
    await seller.saveListing({
      method: 'lease_to_own',
      minOfferMinor: 200_000,
      floorPriceMinor: 317_755,
      headline,
    });
    const { status, body, headers } = await server.anonymous.get(
      `/market/${seller.name.toUpperCase()}`,
    );
    expect([status, headers.get('content-encoding')]).toEqual([200, 'gzip']);
    expect((await requestHost(server, `www.${seller.name}`)).body).toBe(body);
    for (const text of [
      '$400',
      '$4,800',
      'Minimum $2,000',
      'og:title',
      '"price":"4800.00"',
      `action="${server.url}/market/${seller.name}/offer"`,
    ]) {
      expect(body).toContain(text);
    }
    expect(body).not.toMatch(/<img|177\.55|317755/);
    expect(Buffer.byteLength(body)).toBeLessThan(14_000);
  });

  test('show the Unicode form of a name together with its punycode', async () => {
    const seller = await server.createAccount({ names: ['möwenkrug.com'] });
    await seller.put('/v1/domains/möwenkrug.com/listing', TERMS);
    expect((await server.anonymous.get('/market/möwenkrug.com')).body).toMatch(
      /<h1>möwenkrug.*<p>xn--mwenkrug-n4a\.com/,
    );
  });

  test('follow a change from any process, although they are cached', async () => {
    const seller = await createSeller();
    const pollPage = () => expect.poll(async () => (await requestHost(server, seller.name)).body);
    await pollPage().toContain('no website');
    await seller.saveListing();
    await pollPage().toContain('$4,800');
    await server.queryRows(
      'UPDATE listings SET price_minor = 510000, updated_at = now() WHERE name = $1',
      [seller.name],
    );
    await pollPage().toContain('$5,100');
    await seller.put('/v1/sale-defaults', {
      method: 'buy_now',
      currency: 'USD',
      minOfferMinor: null,
      theme: 'console',
      headline: 'Short.',
    });
    await pollPage().toMatch(/#B6F05A.*Short\./);
    await seller.delete(`/v1/domains/${seller.name}/listing`);
    await pollPage().toContain('no website');
    expect((await server.anonymous.get(`/market/${seller.name}`)).status).toBe(404);
  });

  test('show a single or bulk price change on a second instance', async () => {
    const seller = await createSeller();
    const { anonymous } = await startSecondInstance(server);
    const getPage = async () => (await anonymous.get(`/market/${seller.name}`)).body;
    await seller.saveListing();
    expect(await getPage()).toContain('$4,800');
    await seller.saveListing({ priceMinor: 510_000 });
    await expect.poll(getPage).toContain('$5,100');
    await runBulkJob(seller, seller.names, 'adjust_price', { percent: 10 });
    await expect.poll(getPage).toContain('$5,610');
  });

  test('follow a batch whose names exceed one NOTIFY payload', async () => {
    const names = Array.from({ length: 300 }, (_, index) => `${String(index).padEnd(63, 'x')}.com`);
    const seller = await server.createAccount({ names });
    await runBulkJob(seller, names, 'list_for_sale', TERMS);
    const sampleNames = names.filter((_, index) => index % 23 === 0);
    const countRepricedPages = async () => {
      const pages = await Promise.all(
        sampleNames.map((name) => server.anonymous.get(`/market/${name}`)),
      );
      return pages.filter(({ body }) => body.includes('$5,100')).length;
    };
    expect(await countRepricedPages()).toBe(0);
    await server.queryRows('UPDATE listings SET price_minor = 510000 WHERE user_id = $1', [
      seller.userId,
    ]);
    await expect.poll(countRepricedPages).toBe(sampleNames.length);
  });

  test('count views, but not crawlers, HEAD requests or files', async () => {
    const seller = await createSeller();
    await seller.saveListing();
    const headers = { 'user-agent': BROWSER_USER_AGENT };
    await requestHost(server, seller.name, '/', {
      headers: { 'user-agent': 'Mozilla/5.0 (compatible; Googlebot/2.1)' },
    });
    await requestHost(server, seller.name, '/', { method: 'HEAD', headers });
    await requestHost(server, seller.name, '/favicon.ico', { headers });
    await requestHost(server, seller.name, '/', { headers });
    await server.anonymous.get(`/market/${seller.name}`, undefined, headers);
    await expect.poll(seller.getListings).toMatchObject([{ viewCount: 2 }]);
  });

  test('get a certificate only for the apex and www of a served name', async () => {
    const seller = await createSeller(3);
    const [listed, forwarded, unused] = seller.names;
    await seller.saveListing({}, listed);
    await seller.patch(`/v1/domains/${forwarded}`, { forwardingUrl: 'a.example' });
    const responses = await Promise.all(
      [listed, `www.${forwarded}`, `shop.${listed}`, unused, 'unknown.example'].map((name) =>
        server.anonymous.get(`/tls/ask?domain=${name}`),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404, 404]);
  });
});
