import { afterAll, afterEach, beforeEach, expect, vi } from 'vitest';
import { seedPaymentProfile } from '../../dev/seed/seed-payment-profile';
import { advanceClockTo, readDomain, takeSubjects, watchPayments } from './lifecycle';
import { startTestServer } from './test-server';

export const expiresAt = '2027-06-30T12:00:00.000Z';
export const renewedExpiresAt = '2028-06-30T12:00:00.000Z';

/** Starts the server of a test file. Each test begins on 2027-01-10 and may report no error. */
export async function setUpRenewalTests() {
  const reportedErrors = [];
  const server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    errorReporter: { captureError: (error) => reportedErrors.push(error), flushEvents: vi.fn() },
  });
  server.fakes.registry.configure({ latencyMs: 0 });
  const [{ priceMinor, restoreFeeMinor }] = await server.queryRows(
    "SELECT renew_price_minor AS price_minor, restore_fee_minor FROM tlds WHERE code = 'com'",
  );
  const takePayments = await watchPayments(server);

  afterAll(() => server.stop());
  beforeEach(async () => {
    await server.fakes.clock.setTime(new Date('2027-01-10T00:00:00Z'));
    await takePayments();
  });
  afterEach(async () => {
    await server.waitForTasks();
    await server.queryRows('DELETE FROM domains');
    server.fakes.registry.clearFaults();
    server.fakes.registry.configure({ capabilities: {} });
    vi.unstubAllEnvs();
    expect(reportedErrors.splice(0)).toEqual([]);
  });

  /** Each step is [time, status, new charges, new mail subjects]. */
  async function expectTimeline(owner, name, steps) {
    for (const [time, status, charges, subjects] of steps) {
      await advanceClockTo(server, `${time}Z`);
      expect({
        time,
        status: (await readDomain(owner, name)).status,
        ...(await takePayments()),
        subjects: takeSubjects(server, owner),
      }).toEqual({ time, status, charges, refunds: [], subjects });
    }
  }

  async function addDefaultCard(owner, behavior, limitMinor) {
    const { card } = await seedPaymentProfile(server.context, server.fakes, owner.userId, {
      isDefault: true,
    });
    await server.fakes.paymentGateway.setCardBehavior(card.paymentMethodRef, behavior, limitMinor);
    return card;
  }

  return {
    server,
    reportedErrors,
    priceMinor,
    restoreFeeMinor,
    takePayments,
    expectTimeline,
    addDefaultCard,
  };
}
