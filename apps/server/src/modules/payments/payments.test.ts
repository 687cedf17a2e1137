import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import {
  PAYMENT_PROFILE_DETAILS,
  seedPaymentProfile,
} from '../../../../../dev/seed/seed-payment-profile';
import { startTestServer } from '../../../../../test/support/test-server';
import { findUnrecordedPayments } from './find-unrecorded-payments';
import { getAccountBalances, postLedgerEntries } from './ledger';
import { getPayment } from './payment-rows';
import { startPayoutOnboarding } from './payout-accounts';
import { cancelPayments, requestCapture } from './request-payment';
import { requestPayout, requestPayoutReversal } from './request-payout';
import { requestRefund, retryFailedRefunds } from './request-refund';
import { startCheckout } from './start-checkout';
import { verifyLedger } from './verify-ledger';

let server, context, gateway;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  context = server.context;
  gateway = server.fakes.paymentGateway;
});
afterEach(async () => {
  gateway.setEventDelivery('normal');
  expect(await context.database.runAsSystem(verifyLedger)).toEqual([]);
});
afterAll(() => server.stop());

/** Commits `callback` and waits for the tasks that it enqueued. */
async function runOperation(callback) {
  await context.database.runAsSystem(callback);
  await server.waitForTasks();
}

async function readPayment({ id }) {
  await server.waitForTasks();
  return context.database.runAsSystem((transaction) => getPayment(transaction, id));
}

async function openCheckout(method = 'card') {
  const { paymentId } = await startCheckout(context, {
    purpose: 'test',
    referenceId: randomUUID(),
    amountMinor: 50_000,
    currency: 'EUR',
    description: 'harbor-tea.net',
    method,
    buyerEmail: 'buyer@example.com',
    saveCard: false,
    successUrl: server.url,
    cancelUrl: server.url,
  });
  return readPayment({ id: paymentId });
}

async function createCapturedPayment(cardOptions) {
  const payment = await openCheckout();
  await gateway.submitCheckout(payment.checkoutRef, cardOptions);
  await runOperation((transaction) => requestCapture(transaction, payment.id));
  return readPayment(payment);
}

function submitHostedForm(url, fields = {}) {
  return fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
}

async function listProfiles(account) {
  return (await account.get('/v1/payment-profiles')).body.items;
}

describe('payment profiles', () => {
  test('a card entered on the hosted page returns to the phone app as one profile', async () => {
    const owner = await server.createAccount();
    const request = {
      ...PAYMENT_PROFILE_DETAILS,
      label: 'Work',
      isDefault: true,
      returnUrl: 'domainmanager://cart',
    };
    const { body: setup } = await owner.post('/v1/payment-profile-setups', request);
    const completeSetup = () => owner.post(`/v1/payment-profile-setups/${setup.id}/complete`);
    expect((await completeSetup()).status).toBe(404);

    gateway.setEventDelivery('duplicate');
    const page = await submitHostedForm(setup.url, {
      cardNumber: '5555 5555 5555 4444',
      expiry: '08/39',
    });
    const redirect = await server.anonymous.get(page.headers.get('location'));
    expect(redirect.headers.get('location')).toBe(`domainmanager://cart?setupId=${setup.id}`);
    expect((await completeSetup()).body).toMatchObject({
      id: setup.id,
      cardLast4: '4444',
      cardExpiryYear: 2039,
    });
    expect(await listProfiles(owner)).toMatchObject([
      { label: 'Work', isDefault: true },
      { label: 'Personal', isDefault: false },
    ]);
  });

  test('return URLs outside the app are refused', async () => {
    const owner = await server.createAccount();
    const returnUrl = 'https://elsewhere.example/';
    expect(
      (await owner.post('/v1/payment-profile-setups', { ...PAYMENT_PROFILE_DETAILS, returnUrl }))
        .status,
    ).toBe(400);
    expect((await server.anonymous.get(`/v1/payment-return?url=${returnUrl}`)).status).toBe(400);
  });

  test('concurrent changes leave exactly one default', async () => {
    const owner = await server.createAccount();
    for (const label of ['Work', 'Studio'])
      await seedPaymentProfile(context, server.fakes, owner.userId, { label });
    const responses = await Promise.all(
      (await listProfiles(owner)).map(({ id }) =>
        owner.patch(`/v1/payment-profiles/${id}`, { isDefault: true, billingName: 'Alder Ltd' }),
      ),
    );
    expect(responses.map(({ body }) => body.billingName)).toEqual(Array(3).fill('Alder Ltd'));
    await owner.delete(`/v1/payment-profiles/${(await listProfiles(owner))[0].id}`);
    expect((await listProfiles(owner)).map(({ isDefault }) => isDefault)).toEqual([true, false]);
  });

  test('the only profile cannot be deleted while a domain auto-renews', async () => {
    const owner = await server.createAccount({ names: ['renewing.com'] });
    await seedPaymentProfile(context, server.fakes, owner.userId);
    const deleteAll = async () =>
      Promise.all(
        (await listProfiles(owner)).map(
          async ({ id }) => (await owner.delete(`/v1/payment-profiles/${id}`)).status,
        ),
      );
    expect((await deleteAll()).sort()).toEqual([204, 409]);
    await owner.patch('/v1/domains/renewing.com', { autoRenew: false });
    expect(await deleteAll()).toEqual([204]);
  });

  test('the owner is warned once before a card expires', async () => {
    const owner = await server.createAccount();
    const expiryYear = context.clock.now().getUTCFullYear() + 1;
    await seedPaymentProfile(context, server.fakes, owner.userId, {
      expiryMonth: 3,
      expiryYear,
      isDefault: true,
    });
    for (const [date, cardExpiryState, expectedCount] of [
      ['03-01', 'valid', 0],
      ['03-02', 'expiring', 1],
      ['04-01', 'expired', 1],
    ]) {
      await server.advanceClock({
        seconds: (new Date(`${expiryYear}-${date}T12:00Z`) - context.clock.now()) / 1000,
      });
      expect((await listProfiles(owner))[0]).toMatchObject({ cardExpiryState });
      expect((await owner.get('/v1/notifications')).body.items).toHaveLength(expectedCount);
    }
  });
});

describe('cancelPayments', () => {
  const cancelPayment = ({ id }) =>
    runOperation((transaction) => cancelPayments(context, transaction, [id]));

  test('expires an open checkout and voids an authorized one', async () => {
    const payments = [await openCheckout(), await openCheckout()];
    await gateway.submitCheckout(payments[1].checkoutRef);
    for (const payment of payments) {
      await cancelPayment(payment);
      expect((await readPayment(payment)).status).toBe('voided');
    }
    expect(await gateway.submitCheckout(payments[0].checkoutRef)).toBe('expired');
  });

  test('refunds a captured payment, and a bank transfer that arrives later', async () => {
    const payments = [await createCapturedPayment(), await openCheckout('bank_transfer')];
    await gateway.submitCheckout(payments[1].checkoutRef);
    for (const payment of payments) await cancelPayment(payment);
    await gateway.settlePayment((await readPayment(payments[1])).paymentRef);
    for (const payment of payments)
      expect(await readPayment(payment)).toMatchObject({
        status: 'succeeded',
        refundedMinor: 50_000,
      });
  });
});

describe('refunds', () => {
  function refundPayment({ id }, amountMinor, key = id) {
    return runOperation((transaction) =>
      requestRefund(context, transaction, { key, paymentId: id, amountMinor, reason: 'Test' }),
    );
  }

  async function listRefunds({ id }) {
    await server.waitForTasks();
    return server.queryRows('SELECT * FROM refunds WHERE payment_id = $1', [id]);
  }

  test('a repeated request and a lost response refund once, and never above the payment', async () => {
    const payment = await createCapturedPayment({ behavior: 'delay_refund' });
    gateway.injectFault({ method: 'refund', kind: 'timeout_after' });
    await refundPayment(payment, 30_000);
    await refundPayment(payment, 30_000);
    await expect(refundPayment(payment, 20_001, 'excess')).rejects.toMatchObject({
      constraint: 'payments_refund_limit',
    });
    await server.advanceClock({ minutes: 1 });
    expect(await listRefunds(payment)).toMatchObject([{ status: 'succeeded' }]);
    expect(
      (await gateway.getRecord()).refunds.filter(({ amountMinor }) => amountMinor === 30_000),
    ).toHaveLength(1);
  });

  test('a refund that fails after succeeding is owed again and can be retried', async () => {
    const payment = await createCapturedPayment();
    await refundPayment(payment, 1000);
    await gateway.settleRefund((await listRefunds(payment))[0].refundRef, 'failed');
    expect(await listRefunds(payment)).toMatchObject([{ status: 'failed' }]);
    expect(await context.database.runAsSystem(verifyLedger)).toEqual([]);
    await runOperation((transaction) => retryFailedRefunds(transaction, payment.id));
    expect(await listRefunds(payment)).toMatchObject([{ status: 'succeeded' }]);
  });
});

test('an unsigned event is refused', async () => {
  const event = { eventRef: 'event_1', objectType: 'payment', objectRef: 'payment_1' };
  expect((await server.anonymous.post('/v1/payment-events', event)).body.code).toBe(
    'invalid_signature',
  );
});

test('a dispute whose events are lost is found by polling', async () => {
  const payment = await createCapturedPayment();
  gateway.setEventDelivery('drop');
  const disputeRef = await gateway.openDispute(payment.paymentRef);
  await server.advanceClock({ minutes: 10 });
  expect((await readPayment(payment)).disputeStatus).toBe('open');
  await gateway.closeDispute(disputeRef, 'lost');
  await server.advanceClock({ minutes: 10 });
  expect((await readPayment(payment)).disputeStatus).toBe('lost');
});

test('a payout waits for onboarding, survives a lost response and can be reversed', async () => {
  const { userId, email } = await server.createAccount();
  const { id: paymentId, currency } = await createCapturedPayment();
  const readBalances = () =>
    context.database.runAsUser(userId, (transaction) =>
      getAccountBalances(transaction, 'seller_payable', userId),
    );
  await runOperation(async (transaction) => {
    await postLedgerEntries(context, transaction, [
      {
        key: 'sale',
        debitAccount: 'customer_prepayments',
        creditAccount: 'seller_payable',
        amountMinor: 50_000,
        currency,
        paymentId,
        userId,
      },
    ]);
    for (const key of ['sent', 'cancelled'])
      await requestPayout(context, transaction, {
        key,
        userId,
        paymentId,
        amountMinor: 20_000,
        description: key,
      });
    await requestPayoutReversal(transaction, 'cancelled');
  });
  expect((await gateway.getRecord()).payouts).toEqual([]);

  gateway.injectFault({ method: 'createPayout', kind: 'timeout_after' });
  await submitHostedForm(
    await startPayoutOnboarding(context, {
      userId,
      email,
      countryCode: 'DE',
      returnUrl: server.url,
    }),
  );
  await server.advanceClock({ minutes: 1 });
  expect((await gateway.getRecord()).payouts).toMatchObject([{ amountMinor: 20_000 }]);
  expect(await readBalances()).toEqual([{ currency, amountMinor: 30_000 }]);

  await runOperation((transaction) => requestPayoutReversal(transaction, 'sent'));
  expect((await gateway.getRecord()).payoutReversals).toMatchObject([{ amountMinor: 20_000 }]);
  expect(await readBalances()).toEqual([{ currency, amountMinor: 50_000 }]);
});

describe('ledger', () => {
  test.each(['UPDATE ledger_entries SET amount_minor = 1', 'DELETE FROM ledger_entries'])(
    'refuses %s',
    async (statement) => {
      await expect(server.queryRows(statement)).rejects.toThrow('append-only');
    },
  );

  test('verifyLedger reports a payment that differs from its entries', async () => {
    const { id } = await createCapturedPayment();
    const setAmount = (amountMinor) =>
      server.queryRows('UPDATE payments SET amount_minor = $2 WHERE id = $1', [id, amountMinor]);
    await setAmount(50_001);
    expect(await context.database.runAsSystem(verifyLedger)).toEqual([
      {
        paymentId: id,
        account: 'gateway_cash',
        currency: 'EUR',
        actualMinor: 50_000,
        expectedMinor: 50_001,
      },
    ]);
    await setAmount(50_000);
  });

  test('findUnrecordedPayments lists only movements without a row', async () => {
    const card = await gateway.createCard();
    await gateway.charge({
      idempotencyKey: 'lost',
      card,
      amountMinor: 700,
      currency: 'USD',
      description: 'Lost',
      returnUrl: null,
    });
    expect(await findUnrecordedPayments(context, new Date(0))).toMatchObject([
      { type: 'charge', amountMinor: 700 },
    ]);
  });
});
