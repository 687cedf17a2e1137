import { verifyLedger } from '@domain-manager/server/modules/payments/verify-ledger';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { addToCart, submitOrder } from '../support/orders';
import { startTestServer } from '../support/test-server';

const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 4);
const ACCOUNT_COUNT = 5;
/** Seeded names expire in 265 or 266 days, and auto-renewal starts 30 days before expiry. */
const DAYS_UNTIL_AUTO_RENEWAL = 237;

const count = fc.integer({ min: 1, max: 3 });
const timeoutKinds = ['timeout_before', 'timeout_after'];
const faultsArbitrary = fc.record({
  eventDelivery: fc.constantFrom('normal', 'drop', 'duplicate'),
  gatewayFaults: fc.array(
    fc.record({
      count,
      method: fc.constantFrom('charge', 'findCharge', 'getPayment', 'refund', 'findRefund'),
      kind: fc.constantFrom(...timeoutKinds),
    }),
    { minLength: 2, maxLength: 5 },
  ),
  registryFaults: fc.array(
    fc.oneof(
      fc.record({
        count,
        method: fc.constantFrom('register', 'renewDomain'),
        kind: fc.constantFrom(...timeoutKinds, 'unavailable', 'refusal'),
      }),
      fc.record({
        count,
        method: fc.constantFrom('register', 'renewDomain', 'getDomainInfo'),
        kind: fc.constantFrom(...timeoutKinds),
      }),
    ),
    { minLength: 3, maxLength: 6 },
  ),
});
const accountArbitrary = fc.record({
  behavior: fc.constantFrom(
    'approve',
    'approve',
    'delay',
    'delay_refund',
    'decline',
    'require_action',
  ),
  labelPrefixes: fc.array(fc.constantFrom('new', 'new', 'fail', 'timeout', 'premium'), {
    minLength: 1,
    maxLength: 4,
  }),
  years: count,
  manualRenewalCount: fc.nat(2),
});
const scenarioArbitrary = fc.record({
  accounts: fc.array(accountArbitrary, { minLength: ACCOUNT_COUNT, maxLength: ACCOUNT_COUNT }),
  orderFaults: faultsArbitrary,
  autoRenewalFaults: faultsArbitrary,
});

let server;
let nameCount = 0;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
});
afterAll(() => server.stop());

function createName(prefix) {
  return `${prefix}-${(nameCount += 1)}.com`;
}

async function prepareAccount({ behavior, labelPrefixes, years, manualRenewalCount }) {
  const ownedNames = range(3).map(() => createName('owned'));
  const newNames = labelPrefixes.map(createName);
  const account = await server.createAccount({ names: ownedNames });
  await seedPaymentProfile(server.context, server.fakes, account.userId, {
    behavior,
    isDefault: true,
    expiryYear: 2999,
  });
  await addToCart(account, newNames, { years });
  if (manualRenewalCount > 0)
    await addToCart(account, ownedNames.slice(0, manualRenewalCount), { kind: 'renew', years });
  return { ...account, ownedNames, newNames };
}

async function runUnderFaults({ eventDelivery, gatewayFaults, registryFaults }, operation) {
  const { paymentGateway, registry } = server.fakes;
  paymentGateway.setEventDelivery(eventDelivery);
  for (const fault of gatewayFaults) paymentGateway.injectFault(fault);
  for (const fault of registryFaults) registry.injectFault({ ...fault });
  await operation();

  const unsettledQuery = `
    SELECT id FROM orders WHERE status = 'pending'
    UNION SELECT id FROM refunds WHERE status <> 'succeeded'`;
  for (let stepCount = 0; (await server.queryRows(unsettledQuery)).length > 0; stepCount++) {
    expect(stepCount).toBeLessThan(40);
    await server.advanceClock({ hours: 7 });
  }
  paymentGateway.clearFaults();
  registry.clearFaults();
}

async function expectLedgerToEqualGateway() {
  const { charges, refunds } = await server.fakes.paymentGateway.getRecord();
  const entries = await server.queryRows('SELECT * FROM ledger_entries');
  const listAmounts = (rows) => rows.map(({ amountMinor }) => amountMinor).sort();
  const sumAmounts = (rows) => sumBy(rows, ({ amountMinor }) => amountMinor);
  expect(listAmounts(entries.filter((entry) => entry.debitAccount === 'gateway_cash'))).toEqual(
    listAmounts(charges),
  );
  expect(listAmounts(entries.filter((entry) => entry.creditAccount === 'gateway_cash'))).toEqual(
    listAmounts(refunds),
  );
  expect(await server.context.database.runAsSystem(verifyLedger)).toEqual([]);

  const deliveredMinor = sumAmounts(
    await server.queryRows(
      `SELECT total_minor AS amount_minor FROM order_items WHERE status = 'delivered'`,
    ),
  );
  expect(sumAmounts(charges) - sumAmounts(refunds)).toBe(deliveredMinor);
  expect(sumAmounts(entries.filter((entry) => entry.creditAccount === 'domain_revenue'))).toBe(
    deliveredMinor,
  );
}

/** Each name's term at the registry is exactly the years delivered, and our record agrees. */
async function expectExactlyOnceDelivery(account) {
  for (const name of [...account.ownedNames, ...account.newNames]) {
    const items = await server.queryRows(
      `SELECT years FROM order_items WHERE name = $1 AND status = 'delivered'`,
      [name],
    );
    const expectedYears =
      sumBy(items, ({ years }) => years) + Number(account.ownedNames.includes(name));
    const { domain } = await server.fakes.registry.getDomainInfo(name);
    expect(
      domain ? domain.expiresAt.getUTCFullYear() - domain.registeredAt.getUTCFullYear() : 0,
      name,
    ).toBe(expectedYears);
    expect((await account.get(`/v1/domains/${name}`)).body.expiresAt, name).toBe(
      domain?.expiresAt.toISOString(),
    );
  }
}

test(
  'under faults, the ledger equals the gateway and each paid item is delivered once or refunded',
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const accounts = await Promise.all(scenario.accounts.map(prepareAccount));
      await runUnderFaults(scenario.orderFaults, () =>
        Promise.all(
          [...accounts, ...accounts].map((account) =>
            submitOrder(account, { idempotencyKey: 'repeated' }),
          ),
        ),
      );
      await runUnderFaults(scenario.autoRenewalFaults, () =>
        server.advanceClock({ days: DAYS_UNTIL_AUTO_RENEWAL }),
      );

      await expectLedgerToEqualGateway();
      await Promise.all(accounts.map(expectExactlyOnceDelivery));
      // Keeps the duration of later runs constant.
      await server.queryRows('UPDATE domains SET auto_renew = false');
    });
    await fc.assert(property, { seed: 20_270_107, numRuns: RUN_COUNT, endOnFailure: true });

    const outcomes = await server.queryRows(
      `SELECT DISTINCT source || ' ' || status AS outcome FROM orders`,
    );
    expect(outcomes.map(({ outcome }) => outcome)).toEqual(
      expect.arrayContaining([
        'cart paid',
        'cart partial',
        'cart failed',
        'auto_renew paid',
        'auto_renew failed',
      ]),
    );
  },
  RUN_COUNT * 30_000,
);
