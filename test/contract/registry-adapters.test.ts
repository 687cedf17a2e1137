import { once } from 'node:events';
import { registrySettings } from '@domain-manager/server/adapters/registry/registry-settings';
import { validateEnvironment } from '@domain-manager/server/infrastructure/configuration';
import { refreshPrices } from '@domain-manager/server/modules/tlds/refresh-prices';
import { addDays } from 'date-fns';
import { countBy } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { orderNames } from '../support/orders';
import { startTestServer } from '../support/test-server';
import { seedDomain } from './epp/epp-state';
import { startEppTestServer } from './epp/start-epp-test-server';
import { seedDomain as seedNamecomDomain } from './namecom/namecom-routes';
import { startNamecomTestServer } from './namecom/start-namecom-test-server';
import { createTestRegistry } from './registry-backends';
import { createName, expectFailure, expectSuccess, REGISTER_OPTIONS } from './registry-contract';

let epp;
let namecom;

beforeAll(async () => {
  [epp, namecom] = await Promise.all([startEppTestServer(), startNamecomTestServer()]);
});
beforeEach(() => {
  epp.intercept = undefined;
  epp.exchanges.length = 0;
  namecom.exchanges.length = 0;
});
afterAll(() => Promise.all([epp.stop(), namecom.stop()]));

/** Routes .com to EPP and every other extension to Name.com. */
function createEnvironment(overrides) {
  return {
    ...epp.environment,
    ...namecom.environment,
    REGISTRY_PROVIDERS: 'epp, namecom',
    REGISTRY_EPP_TLDS: 'com',
    ...overrides,
  };
}

function connectRegistry(overrides) {
  const registry = createTestRegistry(createEnvironment(overrides));
  onTestFinished(() => registry.close());
  return registry;
}

function countEppCommands() {
  return countBy(epp.exchanges, (exchange) => exchange.commandName);
}

describe('EPP adapter', () => {
  test('a bulk change costs one command per name on a bounded pool, after interactive calls', async () => {
    const registry = connectRegistry({ REGISTRY_EPP_CONNECTION_COUNT: '3' });
    const currentNameservers = ['ns1.old.example', 'ns2.old.example'];
    const names = Array.from(
      { length: 60 },
      () => seedDomain(epp.state, createName(), { nameservers: currentNameservers }).name,
    );
    let interactiveCall;
    epp.intercept = (commandName) => {
      if (commandName === 'domain:update') interactiveCall ??= registry.getDomainInfo(names[0]);
    };
    const options = { currentNameservers, priority: 'background' };
    await Promise.all(
      names.map((name) =>
        expectSuccess(
          registry.updateNameservers(name, ['a.new.example', 'b.new.example'], options),
        ),
      ),
    );
    await expectSuccess(interactiveCall);
    expect(countEppCommands()).toEqual({
      login: 3,
      'host:check': 2,
      'host:create': 2,
      'domain:update': 60,
      'domain:info': 1,
    });
    expect(
      epp.exchanges.findIndex(({ commandName }) => commandName === 'domain:info'),
    ).toBeLessThan(20);
  });

  test('keeps an idle session alive and reconnects after the server closes it', async () => {
    await expectSuccess(connectRegistry({ REGISTRY_EPP_KEEP_ALIVE_MS: '5' }).verifyCredentials());
    await expect.poll(() => countEppCommands().hello).toBeGreaterThan(1);

    const registry = connectRegistry();
    let serverSocket;
    epp.intercept = (commandName, socket) =>
      void (commandName === 'login' && (serverSocket = socket));
    await registry.check('first.com');
    await once(serverSocket.end(), 'close');
    expect((await registry.check('second.com')).available).toBe(true);
    expect(countEppCommands().login).toBe(3);
  });

  test('does not repeat a refused login', async () => {
    const registry = connectRegistry({ REGISTRY_EPP_PASSWORD: 'wrong-password' });
    expect((await registry.verifyCredentials()).error.message).toMatch(/^epp: .*2200/);
    await expectFailure(registry.setLock('any.com', true), 'unavailable');
    expect(countEppCommands()).toEqual({ login: 1 });
  });

  test('sends no password to a server whose certificate it does not trust', async () => {
    await expectFailure(
      connectRegistry({ REGISTRY_EPP_CA_FILE: '' }).setLock('any.com', true),
      'unavailable',
    );
    expect(epp.exchanges).toEqual([]);
  });

  test('one name that the registry refuses does not fail its batch', async () => {
    const checks = await connectRegistry().checkDomains([
      'oak.com',
      'xn--mwenkrug-n4a.com',
      'elm.com',
    ]);
    expect(checks.map((check) => check.available)).toEqual([true, null, true]);
  });

  test('names the nameserver that the registry refuses', async () => {
    const { name } = seedDomain(epp.state, createName());
    const { error } = await connectRegistry().updateNameservers(name, [
      'ns1.typo.com',
      'ns.example.net',
    ]);
    expect(error).toMatchObject({
      code: 'rejected',
      message: expect.stringContaining('ns1.typo.com'),
    });
  });

  test('resumes an interrupted restore and renews the expired name', async () => {
    const domain = seedDomain(epp.state, createName(), {
      statuses: ['pendingDelete'],
      rgpStatus: 'pendingRestore',
      expiresAt: addDays(new Date(), -40),
    });
    const { expiresAt } = await expectSuccess(connectRegistry().restoreDomain(domain.name));
    expect(expiresAt.getTime()).toBeGreaterThan(Date.now());
    expect(domain).toMatchObject({ statuses: [], expiresAt });
  });

  test('registers at a registry without extensions or contacts', async () => {
    const thinRegistry = await startEppTestServer({ extensions: ['unknown-1.0'] });
    onTestFinished(thinRegistry.stop);
    const registry = connectRegistry({
      ...thinRegistry.environment,
      REGISTRY_EPP_USES_CONTACTS: 'false',
    });
    expect(await registry.check('thin.com')).toMatchObject({ available: true, price: null });
    await expectSuccess(registry.register('thin.com', 1, REGISTER_OPTIONS));
    expect(thinRegistry.state.domains.get('thin.com')).toMatchObject({
      contacts: [],
      authCode: expect.stringMatching(/^.{24}$/),
    });
    await expectFailure(registry.setDsRecords('thin.com', []), 'unsupported');
  });
});

describe('Name.com adapter', () => {
  test('repeats a request after 429, but never after a server error', async () => {
    const registry = connectRegistry();
    const route = 'POST /transfers';
    namecom.faults.push(
      { route, status: 429, headers: { 'x-ratelimit-reset': '1' } },
      { route, status: 500 },
    );
    await expectFailure(registry.transfer('limited.net', 'secret'), 'timeout');
    expect(namecom.exchanges.map(({ status }) => status)).toEqual([200, 429, 500]);
  });

  test('removes an echoed auth code from a refusal', async () => {
    namecom.faults.push({
      route: 'POST /transfers',
      status: 400,
      body: { message: 'Bad code s3cret' },
    });
    const { error } = await connectRegistry().transfer('echo.net', 's3cret');
    expect(error.message).toBe('The registry refused the request: Bad code …');
  });

  test('lists every page of domains', async () => {
    const names = Array.from({ length: 230 }, (_, index) => `paged${index}.net`);
    for (const domainName of names) seedNamecomDomain(namecom.state, { domainName });
    const { domains } = await expectSuccess(connectRegistry().listDomains());
    expect(domains.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
  });

  test('sends only the difference of a zone, and refuses CAA before any request', async () => {
    const registry = connectRegistry();
    seedNamecomDomain(namecom.state, { domainName: 'zone.net' });
    const mx = { type: 'MX', host: '@', value: 'mail.example.org', ttl: 300, priority: 10 };
    const cname = { type: 'CNAME', host: 'www', value: 'example.org', ttl: 300, priority: null };
    await expectSuccess(
      registry.upsertDns('zone.net', [
        mx,
        { type: 'A', host: 'www', value: '192.0.2.1', ttl: 300 },
      ]),
    );
    namecom.exchanges.length = 0;
    await expectSuccess(registry.upsertDns('zone.net', [mx, cname]));
    await expectSuccess(registry.upsertDns('zone.net', [mx, cname]));
    await expectFailure(registry.upsertDns('zone.net', [{ ...mx, type: 'CAA' }]), 'unsupported');
    expect(namecom.exchanges.map(({ route }) => route.split(' ')[0])).toEqual([
      'GET',
      'DELETE',
      'POST',
      'GET',
    ]);
  });
});

describe('routing', () => {
  test('a provider that stops answering fails fast and does not delay the other', async () => {
    const registry = connectRegistry({
      REGISTRY_EPP_TIMEOUT_MS: '700',
      REGISTRY_EPP_CONNECTION_COUNT: '5',
    });
    epp.intercept = (commandName) => commandName === 'domain:info';
    const stalledCalls = Array.from({ length: 200 }, () => registry.getDomainInfo(createName()));
    expect((await registry.check('fast.net')).available).toBe(true);
    const errorCounts = countBy(await Promise.all(stalledCalls), ({ error }) => error.code);
    expect(errorCounts.unavailable).toBeGreaterThanOrEqual(190);
  });

  test('an extension without a provider is not offered', async () => {
    const registry = connectRegistry({ REGISTRY_PROVIDERS: 'epp' });
    expect(registry.getCapabilities('net').provider).toBeNull();
    await expectFailure(registry.register('oak.net', 1, REGISTER_OPTIONS), 'unsupported');
  });

  test.each([
    [
      { REGISTRY_EPP_HOST: undefined, REGISTRY_NAMECOM_TOKEN: undefined },
      /EPP_HOST: missing\n.*NAMECOM_TOKEN: missing/,
    ],
    [{ REGISTRY_EPP_TYPE: undefined }, /REGISTRY_EPP_TYPE: missing/],
    [{ REGISTRY_EPP_KEY_FILE: 'absent.key' }, /REGISTRY_EPP_KEY_FILE: Cannot read/],
    [{ REGISTRY_NAMECOM_TLDS: 'com' }, /"com" is already routed/],
    [{ REGISTRY_NAMECOM_TLDS: 'nett' }, /"nett" is not a supported extension/],
  ])('invalid configuration is reported by variable: %#', (overrides, expectedMessage) => {
    expect(() => validateEnvironment(createEnvironment(overrides), [registrySettings])).toThrow(
      expectedMessage,
    );
  });

  test('the server refreshes prices and sells through both providers with the markup', async () => {
    const registry = connectRegistry({
      REGISTRY_EPP_MARKUP_PERCENT: '10',
      REGISTRY_NAMECOM_MARKUP_PERCENT: '20',
    });
    const server = await startTestServer({ providers: { registry } });
    onTestFinished(server.stop);
    const owner = await server.createAccount();

    expect(await refreshPrices(server.context)).toMatchObject([
      { provider: 'epp', updatedCount: 1 },
      { provider: 'namecom', updatedCount: 472, unquotedTlds: [] },
    ]);
    expect((await owner.get('/v1/tlds?limit=2')).body.items).toMatchObject([
      { code: 'com', registerPriceMinor: 550, renewPriceMinor: 1102, restoreFeeMinor: 4400 },
      { code: 'net', registerPriceMinor: 600, renewPriceMinor: 1202, supportsRestore: false },
    ]);

    // Three years cost 5.00 + 2 x 10.01, so the yearly prices are 9.18 and 10.01.
    const order = await orderNames(server, owner, ['routed.com', 'routed.net'], { years: 3 });
    expect(order).toMatchObject({ status: 'paid', totalMinor: 3 * 918 + 3 * 1001 });
    expect(epp.state.domains.has('routed.com')).toBe(true);
    expect(namecom.state.entries.get('routed.net').domain.autorenewEnabled).toBe(false);

    const renewal = await orderNames(server, owner, ['routed.com', 'routed.net'], {
      kind: 'renew',
    });
    expect(renewal).toMatchObject({ status: 'paid', totalMinor: 1102 + 1202 });
  });
});
