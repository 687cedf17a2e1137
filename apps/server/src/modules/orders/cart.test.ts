import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { addToCart } from '../../../../../test/support/orders';
import { startTestServer } from '../../../../../test/support/test-server';
import { verifyLedger } from '../payments/verify-ledger';

let server, owner;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.createAccount();
});
afterEach(async () => {
  expect(await server.context.database.runAsSystem(verifyLedger)).toEqual([]);
});
afterAll(() => server.stop());

describe('cart', () => {
  test('normalizes names, replaces duplicates and reports each rejected item', async () => {
    await addToCart(owner, ['xn--mwenkrug-n4a.com']);
    const { body } = await addToCart(
      owner,
      ['https://www.Möwenkrug.com/', '-bad-.com', 'taken-tea.com', 'dunnockvale.co.uk'],
      { years: 2 },
    );
    const [{ registerPriceMinor }] = await server.queryRows(
      `SELECT * FROM tlds WHERE code = 'co.uk'`,
    );

    expect(body.items).toMatchObject([
      { name: 'xn--mwenkrug-n4a.com', years: 2 },
      { name: 'dunnockvale.co.uk', priceMinor: registerPriceMinor },
    ]);
    expect(body.totalMinor).toBe(2 * (body.items[0].priceMinor + registerPriceMinor));
    expect(body.rejectedItems.map(({ name }) => name)).toEqual(['-bad-.com', 'taken-tea.com']);
    expect((await owner.delete(`/v1/cart/items/${body.items[0].id}`)).body.items).toHaveLength(1);
    expect((await owner.delete('/v1/cart/items')).body).toMatchObject({ items: [], totalMinor: 0 });
  });

  test('fails when every item is rejected', async () => {
    const [{ code, maxYears }] = await server.queryRows(
      'SELECT * FROM tlds WHERE max_years < 10 LIMIT 1',
    );
    expect((await addToCart(owner, ['-bad-.com'])).body).toMatchObject({
      status: 400,
      code: 'validation_failed',
    });
    expect((await addToCart(owner, [`long-term.${code}`], { years: maxYears + 1 })).status).toBe(
      400,
    );
    expect((await addToCart(owner, ['taken-tea.com'])).status).toBe(409);
  });

  test('refuses more than 10,000 items or a total above the gateway maximum, and keeps its items', async () => {
    await addToCart(owner, ['kept.com']);
    const countResponse = await addToCart(
      owner,
      range(10_001).map((index) => `name-${index}.com`),
    );
    const totalResponse = await addToCart(
      owner,
      range(800).map((index) => `name-${index}.accountants`),
      { years: 10 },
    );
    expect(countResponse.body).toMatchObject({
      code: 'limit_exceeded',
      detail: expect.stringContaining('10,000'),
    });
    expect(totalResponse.body).toMatchObject({
      code: 'limit_exceeded',
      detail: expect.stringContaining('$999,999.99'),
    });
    expect((await owner.get('/v1/cart')).body.items).toHaveLength(1);
  });
});
