import { describe, expect, test } from 'vitest';
import { SAMPLE_CONTACT } from '../../../../../dev/seed/seed-contact';
import {
  createOwner,
  deliverDigests,
  listRegistryCalls,
  readDomain,
  takeSubjects,
} from '../../../../../test/support/lifecycle';
import { addToCart } from '../../../../../test/support/orders';
import { createHttpClient } from '../../../../../test/support/test-server';
import { setUpTransferTests } from '../../../../../test/support/transfers';

const zoneRecords = [{ type: 'MX', host: '@', value: 'mx.example.org', ttl: 3600, priority: 10 }];

const { server, registry, readTransfer, runSchedules } = await setUpTransferTests();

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

  test.each([
    ['approve', 403, 'completed'],
    ['reject', 200, 'rejected'],
  ])(
    "the batch action %s answers only the user's transfers",
    async (action, staleSessionStatus, status) => {
      const own = await requestTransferOut(`own-${action}.com`);
      const foreign = await requestTransferOut(`foreign-${action}.com`);
      const sendBatch = (client, items) => client.post('/v1/transfers/batch', { action, items });
      await server.advanceClock({ minutes: 16 });
      const staleClient = createHttpClient(server.url, async () => own.account.accessToken);
      expect((await sendBatch(staleClient, [foreign.transfer])).status).toBe(staleSessionStatus);

      expect((await sendBatch(own.account, [foreign.transfer, own.transfer])).body).toMatchObject({
        succeededIds: [own.transfer.id],
        failures: [{ id: foreign.transfer.id, code: 'not_found' }],
      });
      expect((await readTransfer(own.account)).status).toBe(status);
      expect((await readTransfer(foreign.account)).status).toBe('pending_approval');
    },
  );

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
    const otherAccount = await server.createAccount();
    expect((await otherAccount.get(`${path}/names`)).status).toBe(404);
    expect((await otherAccount.get('/v1/domain-pushes')).body.items).toEqual([]);
    for (const account of [sender, otherAccount])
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
    const otherAccount = await server.createAccount({ names: ['foreign.com'] });
    expect((await otherAccount.put('/v1/domains/foreign.com/registrant', params)).status).toBe(404);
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
