import { randomUUID } from 'node:crypto';
import { createStripeGateway } from '@domain-manager/server/adapters/stripe/create-stripe-gateway';
import { stripeSettings } from '@domain-manager/server/adapters/stripe/stripe-settings';
import { createPool } from '@domain-manager/server/infrastructure/database/pool';
import { GatewayRejectionError } from '@domain-manager/server/interfaces/payment-gateway';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database/create-database';
import { createFakePaymentGateway } from '../../dev/fakes/payment-gateway/create-fake-payment-gateway';
import { PAYMENT_PROFILE_DETAILS } from '../../dev/seed/seed-payment-profile';
import { definePaymentGatewayContract, startStripeGateway } from './payment-gateway-contract';
import { startStripeServer } from './stripe-server/start-stripe-server';
import { getUnixTime, signWebhook } from './stripe-server/stripe-state';

describe('stand-in contract', () => {
  definePaymentGatewayContract(async (publicUrl) => {
    const database = await createTemporaryDatabase();
    const pool = createPool(database.url, 2);
    await pool.query('CREATE SCHEMA IF NOT EXISTS fakes');
    const gateway = await createFakePaymentGateway({
      pool,
      publicUrl,
      clock: { now: () => new Date() },
    });
    return { gateway, actions: gateway, stop: () => pool.end().then(() => database.drop()) };
  });
});

describe('Stripe adapter contract', () => {
  definePaymentGatewayContract(startStripeGateway);
});

describe('Stripe adapter', () => {
  let server, gateway, card;

  function createChargeRequest(currency = 'USD') {
    return {
      idempotencyKey: randomUUID(),
      card,
      amountMinor: 10_000,
      currency,
      description: 'Order 1',
      returnUrl: null,
    };
  }

  beforeAll(async () => {
    server = await startStripeServer();
    gateway = createStripeGateway(stripeSettings.parse(server.environment));
    const { setupRef, url } = await gateway.saveProfile({
      idempotencyKey: randomUUID(),
      email: 'payer@example.com',
      billingDetails: { name: 'Robin Alder', address: PAYMENT_PROFILE_DETAILS.billingAddress },
      successUrl: 'https://app.example/success',
      cancelUrl: 'https://app.example/cancel',
    });
    await fetch(url, { redirect: 'manual' });
    ({ card } = await gateway.getProfileSetup(setupRef));
  });
  afterAll(() => server.stop());

  test('reports a lost response as an unknown outcome, and finds the charge after its key is pruned', async () => {
    const request = createChargeRequest();
    server.dropResponses(Infinity);
    await expect(gateway.charge(request)).rejects.toMatchObject({ type: 'StripeConnectionError' });
    server.dropResponses(0);
    server.pruneIdempotencyKeys();

    expect(await gateway.findCharge({ ...request, ...card })).toMatchObject({
      status: 'succeeded',
    });
    expect(server.listObjects('payment_intent')).toHaveLength(1);
  });

  test('does not report an invalid API key as a rejection of the charge', async () => {
    const misconfigured = createStripeGateway(
      stripeSettings.parse({ ...server.environment, STRIPE_SECRET_KEY: 'sk_test_invalid' }),
    );
    const expected = { type: 'StripeAuthenticationError' };
    await expect(misconfigured.checkCredentials()).rejects.toMatchObject(expected);
    await expect(misconfigured.charge(createChargeRequest())).rejects.toMatchObject(expected);
  });

  test('converts a payout at the rate at which its source charge settled', async () => {
    const { paymentRef } = await gateway.charge(createChargeRequest('GBP'));
    const { accountRef } = await gateway.createPayoutAccount({
      idempotencyKey: randomUUID(),
      email: 'seller@example.com',
      countryCode: 'GB',
    });
    await server.completeOnboarding(accountRef);
    await gateway.createPayout({
      idempotencyKey: randomUUID(),
      accountRef,
      sourcePaymentRef: paymentRef,
      amountMinor: 9500,
      currency: 'GBP',
      description: 'harbor-tea.net',
    });
    expect(server.listObjects('transfer')).toMatchObject([{ amount: 11_875, currency: 'usd' }]);
  });

  test.each([
    ['usd', 7000],
    ['eur', 10_000],
  ])(
    'reports the loss of a partly won dispute that settled in %s as %i',
    async (currency, amountMinor) => {
      const { paymentRef } = await gateway.charge(createChargeRequest());
      const disputeRef = await server.openDispute(paymentRef);
      await server.closeDispute(disputeRef, 'lost', {
        balance_transactions: [-10_000, 3000].map((amount) => ({ amount, currency })),
      });
      expect(await gateway.getDispute(disputeRef)).toMatchObject({ status: 'lost', amountMinor });
    },
  );

  test('ignores an irrelevant event and rejects an expired signature', () => {
    const body = JSON.stringify({
      id: 'evt_1',
      object: 'event',
      type: 'customer.created',
      data: { object: { id: 'cus_1' } },
    });
    const parseEvent = (timestamp) =>
      gateway.parseEvent(Buffer.from(body), { 'stripe-signature': signWebhook(body, timestamp) });
    expect(parseEvent(getUnixTime())).toBeNull();
    expect(() => parseEvent(getUnixTime() - 600)).toThrow(GatewayRejectionError);
  });
});
