import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import expectedSamples from '../../../../../test/samples/expected.json';
import { delayRegistryRequest } from '../../../../../test/support/delay-registry-request';
import {
  createOwner,
  listRegistryCalls,
  readDomain,
  takeSubjects,
  watchPayments,
} from '../../../../../test/support/lifecycle';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import { setUpTransferTests } from '../../../../../test/support/transfers';

const PRICE_MINOR = 1217;
const OUR_NAMESERVERS = ['ns1.domain-manager.example', 'ns2.domain-manager.example'];
const zoneRecords = [{ type: 'MX', host: '@', value: 'mx.example.org', ttl: 3600, priority: 10 }];

const { server, registry, readTransfer, runSchedules } = await setUpTransferTests();
let takePayments;
beforeEach(async () => {
  takePayments = await watchPayments(server);
});

async function createTransfer(account, name, authCode = 'Zq7#fake01') {
  const { status, body } = await account.post('/v1/transfers', { items: [{ name, authCode }] });
  expect({ status, body }).toMatchObject({ status: 200 });
  return readTransfer(account);
}

const payTransfer = (account, name) => orderNames(server, account, [name], { kind: 'transfer' });

async function startTransfer(name, authCode) {
  const account = await server.createAccount();
  const { id } = await createTransfer(account, name, authCode);
  return { account, id, order: await payTransfer(account, name) };
}

describe('transfer in', () => {
  test('previews the sample list, and the registry receives its codes byte for byte', async () => {
    const account = await server.createAccount();
    const { rows } = expectedSamples['auth-codes-comma.txt'];
    const file = readFileSync('test/samples/auth-codes-comma.txt');
    const { body } = await account.post('/v1/imports/preview?kind=transfer', file);
    expect(body).toEqual({ kind: 'transfer', rows, rejectedRows: [] });

    await account.post('/v1/transfers', { items: body.rows });
    expect(JSON.stringify(await server.queryRows('SELECT * FROM transfers'))).not.toContain('fake');
    await orderNames(
      server,
      account,
      rows.map(({ name }) => name),
      { kind: 'transfer' },
    );
    for (const { name, authCode } of rows) {
      expect(listRegistryCalls(server, 'transfer', name)).toMatchObject([{ authCode }]);
    }
    expect(
      await server.queryRows('SELECT FROM transfers WHERE auth_code_ciphertext IS NOT NULL'),
    ).toEqual([]);
  });

  test('completes, locks the name, sets its registrant and keeps its nameservers', async () => {
    const { account, order } = await startTransfer('arriving.com');
    expect(order.status).toBe('paid');
    expect((await readDomain(account, 'arriving.com')).status).toBe('transfer_in');

    await server.advanceClock({ days: 6 });
    await runSchedules();
    const { nameservers } = await registry.readDomain('arriving.com');
    expect(nameservers).not.toEqual(OUR_NAMESERVERS);
    expect(await readDomain(account, 'arriving.com')).toMatchObject({
      status: 'active',
      locked: true,
      nameservers,
      contactId: expect.any(String),
    });
    expect(listRegistryCalls(server, 'updateContacts', 'arriving.com')).toHaveLength(1);
    expect(takeSubjects(server, account)).toContain('arriving.com has arrived');
    const { body } = await account.get('/v1/domains/arriving.com/transfer-restrictions');
    expect(body).toMatchObject({ registrar: expect.stringContaining('60 days'), account: null });
  });

  test('refunds a wrong code, and a retry keeps the imported zone and switches to it', async () => {
    const account = await server.createAccount();
    const { id } = await createTransfer(account, 'retried.com', 'wrong-code');
    await account.patch(`/v1/transfers/${id}`, { zoneRecords });
    expect((await payTransfer(account, 'retried.com')).status).toBe('refunded');
    expect(await readTransfer(account)).toMatchObject({
      status: 'rejected',
      reason: expect.stringMatching(/auth code/i),
    });

    expect(await createTransfer(account, 'retried.com', 'approve-now')).toMatchObject({
      id,
      recordCount: 1,
      switchNameservers: true,
    });
    await payTransfer(account, 'retried.com');
    await runSchedules();
    expect((await readTransfer(account)).status).toBe('completed');
    expect(await registry.readDomain('retried.com')).toMatchObject({
      nameservers: OUR_NAMESERVERS,
      locked: true,
    });
    expect((await account.get('/v1/domains/retried.com/dns-records')).body.items).toMatchObject(
      zoneRecords,
    );
    expect(await takePayments()).toEqual({
      charges: [PRICE_MINOR, PRICE_MINOR],
      refunds: [PRICE_MINOR],
    });
  });

  test('keeps the nameservers of a signed name even with an imported zone', async () => {
    const { account, id } = await startTransfer('signed.com');
    await account.patch(`/v1/transfers/${id}`, { switchNameservers: true });
    const dsRecords = [{ keyTag: 1, algorithm: 13, digestType: 2, digest: 'AB'.repeat(32) }];
    await registry.updateDomain('signed.com', { dsRecords });
    await registry.completeTransferIn('signed.com');
    await runSchedules();
    expect((await readTransfer(account)).status).toBe('completed');
    expect(listRegistryCalls(server, 'updateNameservers', 'signed.com')).toEqual([]);
  });

  test.each([
    ['rejected', ({ name }) => registry.rejectTransferIn(name)],
    ['cancelled', ({ account, id }) => account.post(`/v1/transfers/${id}/cancel`)],
  ])('refunds once when a pending transfer is %s', async (status, endTransfer) => {
    const name = `later-${status}.com`;
    const { account, id, order } = await startTransfer(name);
    await endTransfer({ account, id, name });
    await runSchedules();
    await runSchedules();
    expect((await readTransfer(account)).status).toBe(status);
    expect((await readOrder(server, account, order)).status).toBe('refunded');
    expect(await takePayments()).toEqual({ charges: [PRICE_MINOR], refunds: [PRICE_MINOR] });
    expect((await account.get(`/v1/domains/${name}`)).status).toBe(404);
  });

  test('rejects a name that was registered within 60 days', async () => {
    const { account, order } = await startTransfer('recent-name.com');
    expect(order.status).toBe('refunded');
    expect((await readTransfer(account)).reason).toContain('60 days');
  });

  test.each(['timeout_before', 'timeout_after'])('recovers from a %s', async (kind) => {
    registry.injectFault({ method: 'transfer', kind, count: 1 });
    const { account, order } = await startTransfer(`slow${kind.replace('_', '')}.com`);
    await runSchedules();
    expect((await readOrder(server, account, order)).status).toBe('paid');
    expect((await readTransfer(account)).status).toBe('pending_approval');
    expect(await takePayments()).toEqual({ charges: [PRICE_MINOR], refunds: [] });
  });

  test('quotes a premium transfer at its own price, and needs an auth code for the cart', async () => {
    const account = await server.createAccount();
    const names = ['premium-move.com'];
    expect((await account.post('/v1/transfers/quotes', { names })).body.items).toMatchObject([
      { totalMinor: 25_000, premium: true },
    ]);
    expect((await addToCart(account, names, { kind: 'transfer' })).body.code).toBe(
      'auth_code_required',
    );
    await createTransfer(account, names[0]);
    expect((await addToCart(account, names, { kind: 'transfer' })).body.totalMinor).toBe(25_000);
  });

  test("an unpaid transfer blocks nobody, and cannot adopt another user's", async () => {
    const otherAccount = await server.createAccount();
    await createTransfer(otherAccount, 'contested.com', 'guess');
    const { account, id } = await startTransfer('contested.com');
    expect((await readTransfer(account)).status).toBe('pending_approval');
    expect((await addToCart(otherAccount, ['contested.com'], { kind: 'transfer' })).body.code).toBe(
      'transfer_conflict',
    );
    expect((await otherAccount.post(`/v1/transfers/${id}/cancel`)).status).toBe(404);
  });

  test('a request that completes during its retry is not refunded', async () => {
    delayRegistryRequest(server, 'transfer');
    const { account } = await startTransfer('late.com');
    await runSchedules();
    expect((await readTransfer(account)).status).toBe('pending_approval');
    expect(await takePayments()).toEqual({ charges: [PRICE_MINOR], refunds: [] });
  });

  test('a tracked name becomes the registered one and keeps its notes and cost', async () => {
    const details = { notes: 'Bought at auction', acquisitionPriceMinor: 40_000 };
    const account = await createOwner(server, {
      'tracked.com': { ...details, registrar: 'Porkbun' },
    });
    await registry.updateDomain('tracked.com', { sponsored: false, locked: false });
    await createTransfer(account, 'tracked.com', 'approve-now');
    await payTransfer(account, 'tracked.com');
    await runSchedules();
    expect(await readDomain(account, 'tracked.com')).toMatchObject({
      ...details,
      status: 'active',
      registrar: null,
    });
    expect((await account.get('/v1/domains')).body.totalCount).toBe(1);
  });

  test('cancels a transfer that stays unpaid, and deletes its code', async () => {
    const { id } = await createTransfer(await server.createAccount(), 'abandoned.com');
    await server.advanceClock({ days: 31 });
    expect(await server.queryRows('SELECT * FROM transfers WHERE id = $1', [id])).toMatchObject([
      { status: 'cancelled', authCodeCiphertext: null },
    ]);
  });

  test('a batch cancellation refunds a paid transfer and takes an unpaid one out of the cart', async () => {
    const { account, id } = await startTransfer('taken-paid.com');
    await server.waitForTasks();
    const unpaid = await createTransfer(account, 'taken-unpaid.com');
    await createTransfer(account, 'taken-kept.com');
    await addToCart(account, ['taken-unpaid.com', 'taken-kept.com'], { kind: 'transfer' });

    const items = [{ id }, unpaid];
    const { body } = await account.post('/v1/transfers/batch', { action: 'cancel', items });
    expect(body.failures).toEqual([]);
    await server.waitForTasks();
    expect((await takePayments()).refunds).toEqual([PRICE_MINOR]);
    expect((await account.get('/v1/cart')).body.items).toMatchObject([{ name: 'taken-kept.com' }]);
  });

  test('a single cancellation takes the transfer out of the cart', async () => {
    const account = await server.createAccount();
    const { id } = await createTransfer(account, 'taken-single.com');
    await addToCart(account, ['taken-single.com'], { kind: 'transfer' });
    expect((await account.post(`/v1/transfers/${id}/cancel`)).status).toBe(204);
    expect((await account.get('/v1/cart')).body.items).toEqual([]);
  });

  test('refuses more than 10,000 names', async () => {
    const account = await server.createAccount();
    const items = Array.from({ length: 10_001 }, () => ({ name: 'a.com', authCode: 'x' }));
    expect((await account.post('/v1/transfers', { items })).body.code).toBe('limit_exceeded');
  });
});
