import { readFileSync } from 'node:fs';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_CONTACT } from '../../../../../dev/seed/seed-contact';
import expectedSamples from '../../../../../test/samples/expected.json';
import {
  createOwner,
  deliverDigests,
  listRegistryCalls,
  readDomain,
  takeSubjects,
  watchPayments,
} from '../../../../../test/support/lifecycle';
import { addToCart, orderNames, readOrder } from '../../../../../test/support/orders';
import { createHttpClient, startTestServer } from '../../../../../test/support/test-server';

const PRICE_MINOR = 1217;
const OUR_NAMESERVERS = ['ns1.domain-manager.example', 'ns2.domain-manager.example'];
const zoneRecords = [{ type: 'MX', host: '@', value: 'mx.example.org', ttl: 3600, priority: 10 }];
let server;
let registry;
let takePayments;

beforeAll(async () => {
  server = await startTestServer();
  ({ registry } = server.fakes);
  registry.configure({ latencyMs: 0 });
});
afterAll(() => server.stop());
beforeEach(async () => {
  takePayments = await watchPayments(server);
});
afterEach(async () => {
  await server.waitForTasks();
  // Otherwise each later advance of the clock would poll and reconcile these names again.
  await server.queryRows('DELETE FROM transfers');
  await server.queryRows('DELETE FROM domain_pushes');
  await server.queryRows('DELETE FROM domains');
  registry.clearFaults();
});

const runSchedules = () => server.advanceClock({ minutes: 1 });

async function readTransfer(account) {
  await server.waitForTasks();
  return (await account.get('/v1/transfers')).body.items[0];
}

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
    expect(body).toEqual({ registrar: expect.stringContaining('60 days'), account: null });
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
    const rival = await server.createAccount();
    await createTransfer(rival, 'contested.com', 'guess');
    const { account, id } = await startTransfer('contested.com');
    expect((await readTransfer(account)).status).toBe('pending_approval');
    expect((await addToCart(rival, ['contested.com'], { kind: 'transfer' })).body.code).toBe(
      'transfer_conflict',
    );
    expect((await rival.post(`/v1/transfers/${id}/cancel`)).status).toBe(404);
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

  test('refuses more than 10,000 names', async () => {
    const account = await server.createAccount();
    const items = Array.from({ length: 10_001 }, () => ({ name: 'a.com', authCode: 'x' }));
    expect((await account.post('/v1/transfers', { items })).body.code).toBe('limit_exceeded');
  });
});

describe('transfer out', () => {
  async function requestTransferOut(name, fields = { locked: false }) {
    const account = await createOwner(server, { [name]: fields });
    await registry.updateDomain(name, { locked: false, registeredAt: new Date(0) });
    await registry.startTransferOut(name);
    await runSchedules();
    await deliverDigests(server);
    return { account, transfer: await readTransfer(account) };
  }

  test('notifies the owner, whose approval removes the name', async () => {
    const { account, transfer } = await requestTransferOut('leaving.com');
    expect(takeSubjects(server, account)).toEqual(['Someone asked to transfer leaving.com away']);
    expect((await addToCart(account, ['leaving.com'], { kind: 'renew' })).body.code).toBe(
      'transfer_pending',
    );
    expect((await account.post(`/v1/transfers/${transfer.id}/approve`)).status).toBe(204);
    expect((await readTransfer(account)).status).toBe('completed');
    expect((await account.get('/v1/domains')).body.totalCount).toBe(0);
  });

  test('a rejection keeps the name and frees it for changes', async () => {
    const { account, transfer } = await requestTransferOut('staying.com');
    await account.post(`/v1/transfers/${transfer.id}/reject`);
    await server.advanceClock({ days: 6 });
    expect((await readTransfer(account)).status).toBe('rejected');
    expect((await account.patch('/v1/domains/staying.com', { locked: true })).body).toMatchObject({
      status: 'active',
      locked: true,
    });
  });

  test.each([
    ['completeTransferOut', 'completed', 'transferred_out'],
    ['cancelTransferOut', 'cancelled', 'active'],
  ])('follows %s at the registry', async (method, transferStatus, domainStatus) => {
    const name = `out-${transferStatus}.com`;
    const { account } = await requestTransferOut(name);
    await registry[method](name);
    await runSchedules();
    expect((await readTransfer(account)).status).toBe(transferStatus);
    expect((await readDomain(account, name)).status).toBe(domainStatus);
  });

  test.each([
    ['locked', () => ({ locked: true })],
    ['60 days', (now) => ({ locked: false, registeredAt: now })],
    ['frozen', () => ({ locked: false, frozen: true })],
    ['leased', () => ({ locked: false, status: 'leased', underLease: true })],
  ])('is refused automatically: %s', async (reason, createFields) => {
    const name = `kept${reason.replace(' ', '')}.com`;
    const { account, transfer } = await requestTransferOut(
      name,
      createFields(server.context.clock.now()),
    );
    expect(transfer).toMatchObject({ status: 'rejected', reason: expect.stringContaining(reason) });
    expect(listRegistryCalls(server, 'rejectTransfer', name)).toHaveLength(1);
    expect(takeSubjects(server, account)).toContain(`We refused a transfer of ${name}`);
  });
});

describe('push to another account', () => {
  async function createPush(names) {
    const sender = await server.createAccount({ names });
    const recipient = await server.createAccount();
    const { body: push } = await sender.post('/v1/domain-pushes', {
      recipientEmail: recipient.email.toUpperCase(),
      selection: { filter: {} },
    });
    return { sender, recipient, path: `/v1/domain-pushes/${push.id}` };
  }

  test('moves names with their records only when the recipient accepts', async () => {
    const { sender, recipient, path } = await createPush(['gift-a.com', 'gift-b.com']);
    await sender.post('/v1/domains/gift-a.com/dns-records', zoneRecords[0]);
    await server.queryRows("UPDATE domains SET frozen = true WHERE name = 'gift-b.com'");
    const stranger = await server.createAccount();
    expect((await stranger.get(`${path}/names`)).status).toBe(404);
    expect((await stranger.get('/v1/domain-pushes')).body.items).toEqual([]);
    for (const account of [sender, stranger])
      expect((await account.post(`${path}/accept`)).status).toBe(404);

    const responses = await Promise.all([
      recipient.post(`${path}/accept`),
      recipient.post(`${path}/accept`),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
    await server.waitForTasks();
    expect((await sender.get('/v1/domains')).body.items).toMatchObject([{ name: 'gift-b.com' }]);
    expect((await recipient.get('/v1/domains/gift-a.com/dns-records')).body.items).toMatchObject(
      zoneRecords,
    );
    expect((await recipient.get('/v1/contacts')).body.items).toMatchObject([{ domainCount: 1 }]);
    expect(listRegistryCalls(server, 'updateContacts', 'gift-a.com')).toHaveLength(1);
    expect(listRegistryCalls(server, 'regenerateAuthCode', 'gift-a.com')).toHaveLength(1);
  });

  test.each([
    ['declined', ({ recipient, path }) => recipient.post(`${path}/decline`)],
    ['cancelled', ({ sender, path }) => sender.post(`${path}/cancel`)],
    ['expired', () => server.advanceClock({ days: 8 })],
  ])('cannot be accepted once %s', async (status, closePush) => {
    const push = await createPush([`push-${status}.com`]);
    await closePush(push);
    expect((await push.recipient.post(`${push.path}/accept`)).status).toBe(409);
    expect((await push.sender.get('/v1/domain-pushes')).body.items).toMatchObject([
      { status, direction: 'out' },
    ]);
  });

  test("needs a verified recipient, and stops during the sender's recovery hold", async () => {
    const { sender, recipient, path } = await createPush(['held.com']);
    await server.queryRows("UPDATE users SET transfer_hold_until = '2100-01-01' WHERE id = $1", [
      sender.userId,
    ]);
    expect((await recipient.post(`${path}/accept`)).body.code).toBe('push_prohibited');
    await server.queryRows('UPDATE users SET email_verified_at = NULL WHERE id = $1', [
      recipient.userId,
    ]);
    expect((await recipient.post(`${path}/accept`)).status).toBe(404);
  });
});

describe('registrant', () => {
  const company = { ...SAMPLE_CONTACT, organization: 'Ellery Holdings' };

  test('changes for one name or many, and a contact in use cannot be deleted', async () => {
    const account = await server.createAccount({
      names: ['owned-a.com', 'owned-b.com', 'owned-c.com'],
    });
    const [original] = (await account.get('/v1/contacts')).body.items;
    const params = { contactId: (await account.post('/v1/contacts', company)).body.id };
    expect((await account.put('/v1/domains/owned-a.com/registrant', params)).body.outcome).toBe(
      'changed',
    );
    expect((await account.delete(`/v1/contacts/${original.id}`)).body.code).toBe('contact_in_use');

    const { body: plan } = await account.post('/v1/bulk-plans', {
      selection: { filter: {} },
      action: 'set_registrant',
      params,
    });
    expect(plan).toMatchObject({ changeCount: 2, unchangedCount: 1 });
    await account.post('/v1/bulk-jobs', { planId: plan.id });
    await runSchedules();
    expect(JSON.stringify(await registry.readDomain('owned-c.com'))).toContain('Ellery Holdings');
    expect(takeSubjects(server, account)).toContain('The registered owner of 3 names changed');

    expect((await account.delete(`/v1/contacts/${original.id}`)).status).toBe(204);
    expect((await account.get('/v1/contacts')).body.items).toMatchObject([
      { isDefault: true, domainCount: 3 },
    ]);
    const stranger = await server.createAccount({ names: ['foreign.com'] });
    expect((await stranger.put('/v1/domains/foreign.com/registrant', params)).status).toBe(404);
  });

  test('an edited contact reaches the registry for each of its names', async () => {
    const account = await server.createAccount({ names: ['edited.com'], domainCount: 120 });
    const [{ id }] = (await account.get('/v1/contacts')).body.items;
    const callCount = registry.calls.length;
    await account.put(`/v1/contacts/${id}`, company);
    await server.waitForTasks();
    expect(registry.calls.slice(callCount)).toHaveLength(121);
    expect(JSON.stringify(await registry.readDomain('edited.com'))).toContain('Ellery Holdings');
  });
});

test('giving a name or its ownership away needs recent authentication', async () => {
  const account = await server.createAccount({ names: ['guarded.com'] });
  const { body: contact } = await account.post('/v1/contacts', SAMPLE_CONTACT);
  const client = createHttpClient(server.url, async () => account.accessToken);
  await server.advanceClock({ minutes: 16 });
  const responses = await Promise.all([
    client.post(`/v1/transfers/${contact.id}/approve`),
    client.post('/v1/domain-pushes', {
      recipientEmail: 'other@example.com',
      selection: { filter: {} },
    }),
    client.put('/v1/domains/guarded.com/registrant', { contactId: contact.id }),
    client.put(`/v1/contacts/${contact.id}`, SAMPLE_CONTACT),
  ]);
  expect(responses.map(({ body }) => body.code)).toEqual(
    Array(4).fill('reauthentication_required'),
  );
});
