import { TLD_CODES } from '@domain-manager/core/tlds/tld-codes';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';
import { quoteNames } from '../tlds/quote-names';

let server;
let owner;
let registry;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.createAccount({ names: ['heldhere.net'] });
  registry = server.fakes.registry;
});
afterEach(() => {
  vi.restoreAllMocks();
  registry.clearFaults();
  registry.configure({ capabilities: {} });
});
afterAll(() => server.stop());

async function searchItems(queryString) {
  return (await owner.get(`/v1/search?${queryString}`)).body.items;
}

describe('GET /v1/tlds', () => {
  test('lists the 473 extensions in the order of TLD_CODES', async () => {
    const { body } = await owner.get('/v1/tlds?limit=1000');
    expect(body.totalCount).toBe(473);
    expect(body.items.map((tld) => tld.code)).toEqual(TLD_CODES);
    expect(body.items.find((tld) => tld.code === 'co.uk')).toMatchObject({
      registerPriceMinor: 667,
      renewPriceMinor: 1668,
      supportsLock: false,
    });
  });
});

describe('GET /v1/search', () => {
  test('returns every extension in one response, exact match first', async () => {
    const { body } = await owner.get('/v1/search?query=DunnockVale.co.uk');
    expect(body).toMatchObject({ totalCount: 473, nextCursor: null });
    expect(body.items.slice(0, 2)).toMatchObject([
      { name: 'dunnockvale.co.uk', available: true, priceMinor: 667, source: 'registry' },
      { name: 'dunnockvale.com', premium: false },
    ]);
  });

  test('filters by extension and returns punycode', async () => {
    const items = await searchItems(new URLSearchParams({ query: 'möwenkrug', tlds: '.NET,сайт' }));
    expect(items.map((item) => item.name)).toEqual([
      'xn--mwenkrug-n4a.net',
      'xn--mwenkrug-n4a.xn--80aswg',
    ]);
  });

  test.each([
    ['premium-oak', { available: true, premium: true, priceMinor: 90_000, renewPriceMinor: 7000 }],
    ['taken-oak', { available: false, priceMinor: null }],
    ['q', { available: false }],
  ])('%s.com is %j', async (label, expected) => {
    expect(await searchItems(`query=${label}&tlds=com`)).toMatchObject([expected]);
  });

  test('a failed check is unknown and does not affect other names', async () => {
    registry.injectFault({ name: 'oakleaf.net', kind: 'timeout_before' });
    const items = await searchItems('query=oakleaf&tlds=com,net');
    expect(items.map((item) => item.available)).toEqual([true, null]);
  });

  test('names held here are not available, and listed ones come from the market', async () => {
    const seller = await server.createAccount({
      names: ['heldhere.com', 'heldhere.org', 'heldhere.io'],
    });
    const listing = { method: 'buy_now', priceMinor: 340_000, currency: 'EUR' };
    await seller.put('/v1/domains/heldhere.com/listing', listing);
    await registry.updateDomain('heldhere.org', null);
    await registry.updateDomain('heldhere.io', null);
    await server.queryRows("UPDATE domains SET registrar = 'Other' WHERE name = 'heldhere.io'");

    expect(await searchItems('query=heldhere&tlds=com,net,org,io')).toMatchObject([
      { available: false, source: 'market', priceMinor: 340_000, currency: 'EUR', owned: false },
      { available: false, source: 'registry', owned: true },
      { available: false, source: 'registry', owned: false },
      { name: 'heldhere.io', available: true },
    ]);
  });

  test.each([
    ['query=-bad-.com', 'validation_failed'],
    ['query=oak.com,-bad-.com', 'validation_failed'],
    ['query=oak&tlds=invalid', 'validation_failed'],
    ['query=a1,a2,a3,a4,a5,a6,a7,a8,a9,a10,a11', 'limit_exceeded'],
  ])('%s is refused with %s before any check', async (queryString, code) => {
    const checkDomains = vi.spyOn(registry, 'checkDomains');
    const response = await owner.get(`/v1/search?${queryString}`);
    expect(response).toMatchObject({ status: 400, body: { code } });
    expect(checkDomains).not.toHaveBeenCalled();
  });
});

describe('POST /v1/search/stream', () => {
  test("sends one provider's results while another has not answered", async () => {
    const { getCapabilities, checkDomains } = registry;
    let releaseSlowProvider;
    const slowProvider = new Promise((resolve) => (releaseSlowProvider = resolve));
    vi.spyOn(registry, 'getCapabilities').mockImplementation((tld) => ({
      ...getCapabilities(tld),
      provider: tld,
    }));
    vi.spyOn(registry, 'checkDomains').mockImplementation(async (names) => {
      if (names.includes('streamed.com')) await slowProvider;
      return checkDomains(names);
    });

    const response = await fetch(`${server.url}/v1/search/stream`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ names: ['streamed.com', 'streamed.net'] }),
    });
    const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
    expect(JSON.parse((await reader.read()).value).name).toBe('streamed.net');
    releaseSlowProvider();
    expect(JSON.parse((await reader.read()).value).name).toBe('streamed.com');
    expect((await reader.read()).done).toBe(true);
  });

  test('accepts 5,000 names and refuses 5,001', async () => {
    const names = Array.from({ length: 5001 }, (_, index) => `name${index}.com`);
    expect((await owner.post('/v1/search/stream', { names })).body.code).toBe('limit_exceeded');
    const { body } = await owner.post('/v1/search/stream', { names: names.slice(1) });
    expect(body.trim().split('\n')).toHaveLength(5000);
  });
});

describe('quoteNames', () => {
  async function quoteName(name, kind, years = 1, premiumRenewPriceMinor = null) {
    const tld = name.slice(name.indexOf('.') + 1);
    const request = { name, tld, kind, years, premiumRenewPriceMinor };
    return (await quoteNames(server.context, [request]))[0];
  }

  test.each([
    [['oak.co.uk', 'register', 2], { priceMinor: 667, surchargeMinor: 0, renewPriceMinor: 1668 }],
    [['premium-a.de', 'register'], { priceMinor: 517, surchargeMinor: 89_483, premium: true }],
    [['premium-a.de', 'transfer'], { surchargeMinor: 24_483, renewPriceMinor: 7000 }],
    [['premium-a.de', 'renew', 1, 7000], { priceMinor: 517, surchargeMinor: 6483 }],
    [['oak.de', 'restore'], { priceMinor: 517, surchargeMinor: 8000 }],
    [['taken-a.de', 'transfer'], { priceMinor: 517, surchargeMinor: 0 }],
    [['taken-a.de', 'register'], { code: 'name_unavailable' }],
    [['unknown-a.de', 'register'], { code: 'availability_unknown' }],
    [['oak.ai', 'register', 1], { code: 'invalid_years' }],
    [['oak.invalid', 'register'], { code: 'unsupported_tld' }],
  ])('%j gives %j', async (request, expected) => {
    expect(await quoteName(...request)).toMatchObject(expected);
  });

  test('a restore is not sold when the provider cannot perform it', async () => {
    registry.configure({ capabilities: { supportsRestore: false } });
    expect((await quoteName('oak.de', 'restore')).code).toBe('restore_unsupported');
  });
});
