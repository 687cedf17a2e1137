import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';

const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
const AUTH_CODE = `Zq7'fake\`04&lt;<"&`;

export const REGISTER_OPTIONS = {
  nameservers: NAMESERVERS,
  privacy: true,
  registrant: {
    firstName: 'Zoë',
    lastName: "O'Neill",
    organization: 'Tea & <Cake>',
    email: 'zoe@example.com',
    phone: '+353.15550142',
    address: {
      line1: '1 Quay St',
      line2: null,
      city: 'Cork',
      region: null,
      postalCode: null,
      countryCode: 'IE',
    },
  },
};

export function createName(prefix = 'name') {
  return `${prefix}-${randomUUID()}.com`;
}

/** Asserts that `call` succeeded and returns its result. */
export async function expectSuccess(call) {
  const result = await call;
  expect(result.error).toBeUndefined();
  expect(result).toMatchObject({ ok: true, registryId: expect.stringMatching(/./) });
  return result;
}

export async function expectFailure(call, ...expectedCodes) {
  expect(expectedCodes).toContain((await call).error?.code);
}

/** Defines the tests that every implementation of `Registry` must pass. */
export function defineRegistryContract(startBackend) {
  let backend;
  let registry;
  let capabilities;

  beforeAll(async () => {
    backend = await startBackend();
    registry = backend.registry;
    capabilities = registry.getCapabilities('com');
  });
  afterAll(() => backend.stop());

  async function registerName(name = createName(), years = 1) {
    return (await expectSuccess(registry.register(name, years, REGISTER_OPTIONS))).domain;
  }

  async function readDomain(name) {
    return (await expectSuccess(registry.getDomainInfo(name))).domain;
  }

  async function readTransfer(name) {
    return (await expectSuccess(registry.getTransfer(name))).transfer;
  }

  async function startTransferIn(name = createName()) {
    await backend.seedForeignDomain(name, AUTH_CODE);
    const { transfer } = await expectSuccess(registry.transfer(name, AUTH_CODE));
    expect(transfer).toMatchObject({ direction: 'in', status: 'pending' });
    return name;
  }

  async function startTransferOut() {
    const name = createName();
    await backend.seedOwnDomain(name);
    await backend.startTransferOut(name);
    return name;
  }

  async function drainMessages() {
    const { messages } = await expectSuccess(registry.pollMessages());
    for (const { id } of messages) await expectSuccess(registry.acknowledgeMessage(id));
    return messages.length === 0 ? [] : [...messages, ...(await drainMessages())];
  }

  test('accepts the credentials', () => expectSuccess(registry.verifyCredentials()));

  test('checks 120 names in order', async () => {
    const names = Array.from({ length: 120 }, () => createName());
    await backend.seedForeignDomain(names[77], AUTH_CODE);
    expect(await registry.checkDomains(names)).toMatchObject(
      names.map((name, index) => ({
        name,
        available: index !== 77,
        premium: false,
        currency: 'USD',
      })),
    );
  });

  test('registers a name once, locked and with a private contact', async () => {
    const domain = await registerName(createName(), 2);
    expect(domain).toMatchObject({ phase: 'active', locked: true, nameservers: NAMESERVERS });
    expect(domain.expiresAt.getUTCFullYear()).toBe(domain.registeredAt.getUTCFullYear() + 2);
    expect(await readDomain(domain.name)).toEqual(domain);
    expect(await backend.readContact(domain.name)).toEqual({
      email: 'zoe@example.com',
      privacy: true,
    });
    await expectFailure(registry.register(domain.name, 1, REGISTER_OPTIONS), 'name_unavailable');
  });

  test('quotes a premium name and does not register it for less', async () => {
    const name = createName('premium');
    expect(await registry.check(name)).toMatchObject({
      premium: true,
      price: 90_000,
      renewPrice: 7000,
    });
    await expectFailure(
      registry.register(name, 1, { ...REGISTER_OPTIONS, maxTotalMinor: 1500 }),
      'price_exceeded',
    );
    await expectFailure(registry.getDomainInfo(name), 'not_found');
    const { domain } = await expectSuccess(
      registry.register(name, 1, { ...REGISTER_OPTIONS, maxTotalMinor: 90_000 }),
    );
    await expectSuccess(
      registry.renewDomain(name, 1, { currentExpiresAt: domain.expiresAt, maxTotalMinor: 7000 }),
    );
  });

  test('quotes a premium transfer and does not request it for less', async () => {
    const name = createName('premium');
    await backend.seedForeignDomain(name, AUTH_CODE);
    expect(await registry.check(name, { quoteRegistered: true })).toMatchObject({
      available: false,
      premium: true,
      transferPrice: 25_000,
    });
    await expectFailure(
      registry.transfer(name, AUTH_CODE, { maxTotalMinor: 1200 }),
      'price_exceeded',
    );
    await expectSuccess(registry.transfer(name, AUTH_CODE, { maxTotalMinor: 25_000 }));
  });

  test('reports a lost reply as a timeout, after which the name can be found', async () => {
    const name = createName();
    backend.dropNextReply('register');
    await expectFailure(registry.register(name, 1, REGISTER_OPTIONS), 'timeout');
    expect((await readDomain(name)).phase).toBe('active');
  });

  test('renews from the current expiry, and a retry after a lost reply does not renew twice', async () => {
    const { name, expiresAt } = await registerName();
    const renewal = await expectSuccess(
      registry.renewDomain(name, 2, { currentExpiresAt: expiresAt }),
    );
    const options = { currentExpiresAt: renewal.expiresAt };
    backend.dropNextReply('renewDomain');
    await expectFailure(registry.renewDomain(name, 1, options), 'timeout');
    await expectFailure(registry.renewDomain(name, 1, options), 'expiry_mismatch');
    expect((await readDomain(name)).expiresAt.getUTCFullYear()).toBe(
      expiresAt.getUTCFullYear() + 3,
    );
  });

  test.each([
    ['absent', undefined],
    ['current', NAMESERVERS],
    ['stale', ['ns1.stale.example', 'ns2.stale.example']],
  ])(
    'sets nameservers idempotently when currentNameservers is %s',
    async (_title, currentNameservers) => {
      const { name } = await registerName();
      const nameservers = [NAMESERVERS[1], 'ns3.example.org'];
      await expectSuccess(registry.updateNameservers(name, nameservers, { currentNameservers }));
      await expectSuccess(registry.updateNameservers(name, nameservers, { currentNameservers }));
      expect((await readDomain(name)).nameservers).toEqual(nameservers);
    },
  );

  test('sets the lock idempotently', async () => {
    const { name } = await registerName();
    for (const locked of [true, false, false, true]) {
      await expectSuccess(registry.setLock(name, locked));
      expect((await readDomain(name)).locked).toBe(locked);
    }
  });

  test('replaces the contact idempotently', async () => {
    const { name } = await registerName();
    const registrant = {
      ...REGISTER_OPTIONS.registrant,
      firstName: 'Ada',
      email: 'ada@example.com',
    };
    await expectSuccess(registry.updateContacts(name, { registrant, privacy: false }));
    await expectSuccess(registry.updateContacts(name, { registrant, privacy: false }));
    expect(await backend.readContact(name)).toEqual({ email: 'ada@example.com', privacy: false });
  });

  test('replaces and removes DS records', async () => {
    const { name } = await registerName();
    const first = { keyTag: 0, algorithm: 13, digestType: 2, digest: 'AB'.repeat(32) };
    const second = { ...first, keyTag: 2371, digest: 'CD'.repeat(32) };
    for (const records of [[first], [first, second], [second], [second], []]) {
      await expectSuccess(registry.setDsRecords(name, records));
      expect((await registry.getDsRecords(name)).records).toEqual(records);
    }
  });

  test("does not read or change another registrar's name", async () => {
    const name = createName();
    await backend.seedForeignDomain(name, AUTH_CODE);
    await expectFailure(registry.getDomainInfo(name), 'not_sponsored', 'not_found');
    await expectFailure(registry.setLock(name, false), 'not_sponsored', 'not_found');
    await expectFailure(registry.getAuthCode(name), 'not_sponsored', 'not_found');
    await expectFailure(registry.getTransfer(name), 'no_transfer');
  });

  test('returns an auth code, and regenerates it if it declares so', async () => {
    const { name } = await registerName();
    const { authCode } = await expectSuccess(registry.getAuthCode(name));
    expect(authCode.length).toBeGreaterThanOrEqual(20);
    const regeneration = registry.regenerateAuthCode(name);
    if (!capabilities.supportsAuthCodeRegeneration)
      return expectFailure(regeneration, 'unsupported');
    expect((await expectSuccess(regeneration)).authCode).not.toBe(authCode);
  });

  test('deletes into redemption and restores, if it declares so', async () => {
    const { name, expiresAt } = await registerName();
    if (!capabilities.supportsRestore)
      return expectFailure(registry.restoreDomain(name), 'unsupported');
    await expectFailure(registry.restoreDomain(name), 'status_prohibited');
    await expectSuccess(registry.deleteDomain(name));
    expect((await readDomain(name)).phase).toBe('redemption');
    await expectFailure(
      registry.renewDomain(name, 1, { currentExpiresAt: expiresAt }),
      'status_prohibited',
    );
    await expectSuccess(registry.restoreDomain(name));
    expect(await readDomain(name)).toMatchObject({ phase: 'active', expiresAt });
  });

  test('a completed transfer in puts the name into the account', async () => {
    const name = await startTransferIn();
    await backend.completeTransferIn(name);
    expect(await readTransfer(name)).toMatchObject({ direction: 'in', status: 'completed' });
    expect((await readDomain(name)).name).toBe(name);
  });

  test('a transfer in can be rejected or cancelled', async () => {
    const [rejectedName, cancelledName] = [await startTransferIn(), await startTransferIn()];
    await backend.rejectTransferIn(rejectedName);
    await expectSuccess(registry.cancelTransfer(cancelledName));
    expect((await readTransfer(rejectedName)).status).toBe('rejected');
    expect((await readTransfer(cancelledName)).status).toBe('cancelled');
  });

  test('a wrong auth code is reported by the request or by the next query', async () => {
    const name = createName();
    await backend.seedForeignDomain(name, AUTH_CODE);
    const { error } = await registry.transfer(name, 'wrong-code');
    expect(error?.message ?? (await readTransfer(name)).reason).toMatch(/auth code is wrong/);
  });

  test('a rejected transfer out leaves the name in the account', async () => {
    const name = await startTransferOut();
    await expectSuccess(registry.rejectTransfer(name));
    expect((await readDomain(name)).transferPending).toBe(false);
  });

  test('announces and approves a transfer out, if it declares so', async () => {
    await drainMessages();
    const name = await startTransferOut();
    if (!capabilities.supportsTransferApproval)
      return expectFailure(registry.approveTransfer(name), 'unsupported');
    expect(await drainMessages()).toMatchObject([
      { kind: 'transfer', name, transfer: { direction: 'out', status: 'pending' } },
    ]);
    expect((await readDomain(name)).transferPending).toBe(true);
    await expectSuccess(registry.approveTransfer(name));
    await expectFailure(registry.getDomainInfo(name), 'not_sponsored');
  });

  test('replaces a hosted zone, if it declares so', async () => {
    const { name } = await registerName();
    const records = [{ type: 'MX', host: '@', value: 'mail.example.org', ttl: 3600, priority: 10 }];
    if (!capabilities.hostedDns)
      return expectFailure(registry.upsertDns(name, records), 'unsupported');
    await expectSuccess(registry.upsertDns(name, records));
    await expectSuccess(registry.upsertDns(name, []));
  });
}
