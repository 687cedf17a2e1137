import { afterAll, beforeAll, expect, test } from 'vitest';
import { enableSecurityMode, getMailSubjects, signIn } from '../support/accounts';
import { createMarketDriver } from '../support/market';
import { orderNames } from '../support/orders';
import { startTestServer } from '../support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function deleteAccount(account) {
  return account.post('/v1/account/delete', { password: account.password });
}

test("the export has all of the user's rows, no secret and nothing of another user", async () => {
  const owner = await server.createAccount({ domainCount: 2100 });
  const otherAccount = await server.createAccount({ names: ['not-exported.com'] });
  await enableSecurityMode(owner, 'both');

  const { body } = await owner.get('/v1/account/export');
  expect(body.users).toMatchObject([{ id: owner.userId, email: owner.email }]);
  expect(body.domains).toHaveLength(2100);
  expect(body.contacts).toHaveLength(1);
  expect(body.paymentProfiles).toHaveLength(1);
  expect(body.securitySettings).toMatchObject([{ mode: 'both' }]);
  const text = JSON.stringify(body);
  const excludedValues = [
    '$argon2',
    server.context.encryption.currentKeyPrefix,
    otherAccount.userId,
  ];
  expect(excludedValues.filter((value) => text.includes(value))).toEqual([]);
});

test('deletion waits for names and balance, then erases the account and spares the buyer', async () => {
  const name = 'last-name-held.com';
  const seller = await server.createAccount();
  await orderNames(server, seller, [name]);
  expect((await deleteAccount(seller)).body).toMatchObject({
    code: 'account_not_empty',
    detail: expect.stringMatching(/hold domains/),
  });

  await seller.put(`/v1/domains/${name}/listing`, {
    method: 'make_offer',
    minOfferMinor: 100,
    currency: 'USD',
  });
  const market = createMarketDriver(server);
  const { link, email } = await market.sendCheckout({ seller, name });
  await market.payLink(link);
  const buyer = await market.claimName(email);
  expect((await deleteAccount(seller)).body).toMatchObject({
    code: 'account_not_empty',
    detail: expect.stringMatching(/balance/),
  });

  await market.enablePayouts(seller);
  await server.advanceClock({ days: 8 });
  expect((await seller.post('/v1/account/delete', {})).status).toBe(403);
  expect(await deleteAccount(seller)).toMatchObject({ status: 204, body: '' });
  expect((await seller.get('/v1/security')).status).toBe(401);
  expect((await signIn(server, seller)).status).toBe(401);
  expect(await getMailSubjects(server, seller.email)).toContain('Your account was deleted');
  expect((await buyer.get(`/v1/domains/${name}`)).body.status).toBe('active');
  for (const table of ['contacts', 'payment_profiles', 'security_events', 'notifications']) {
    expect(
      await server.queryRows(`SELECT * FROM ${table} WHERE user_id = $1`, [seller.userId]),
    ).toEqual([]);
  }
});
