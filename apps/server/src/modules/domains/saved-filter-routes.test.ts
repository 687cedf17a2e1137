import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const path = '/v1/saved-filters';

test('expiresWithinDays moves expiresBefore with the date, and a fixed date stays', async () => {
  await server.fakes.clock.setTime(new Date('2040-01-01T23:00:00Z'));
  const account = await server.createAccount();
  const filter = { tld: ['com'], expiresBefore: '2040-01-15' };
  const { body: fixedFilter } = await account.post(path, { name: 'Fixed', filter });
  const { body: rollingFilter } = await account.post(path, {
    name: 'Rolling',
    filter,
    expiresWithinDays: 7,
  });
  expect(fixedFilter).toEqual({ id: expect.any(String), name: 'Fixed', filter, sort: 'name' });
  expect(rollingFilter).toMatchObject({
    filter: { expiresBefore: '2040-01-08' },
    expiresWithinDays: 7,
  });

  await server.fakes.clock.setTime(new Date('2040-02-01T01:00:00Z'));
  expect((await account.get(path)).body.items).toEqual([
    fixedFilter,
    { ...rollingFilter, filter: { tld: ['com'], expiresBefore: '2040-02-08' } },
  ]);
});

test.each([0, 1.5, 3651])('rejects expiresWithinDays %d', async (expiresWithinDays) => {
  const account = await server.createAccount();
  const { status } = await account.post(path, { name: 'Soon', filter: {}, expiresWithinDays });
  expect(status).toBe(400);
});
