import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createStripeGateway } from '@domain-manager/server/adapters/stripe/create-stripe-gateway';
import { stripeSettings } from '@domain-manager/server/adapters/stripe/stripe-settings';
import { GatewayRejectionError } from '@domain-manager/server/interfaces/payment-gateway';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PAYMENT_PROFILE_DETAILS } from '../../dev/seed/seed-payment-profile';
import { startStripeServer } from './stripe-server/start-stripe-server';

const RETURN_URLS = {
  successUrl: 'https://app.example/success',
  cancelUrl: 'https://app.example/cancel',
};
const billingDetails = { name: 'Zoë & Co <Ltd>', address: PAYMENT_PROFILE_DETAILS.billingAddress };

export async function startStripeGateway(publicUrl) {
  const server = await startStripeServer({ webhookUrl: `${publicUrl}/v1/payment-events` });
  return {
    gateway: createStripeGateway(stripeSettings.parse(server.environment)),
    actions: server,
    stop: server.stop,
  };
}

/**
 * Defines the tests that every PaymentGateway passes. `startGateway(publicUrl)` resolves to
 * `{gateway, actions, stop}`, where `actions` simulates the customer and the bank.
 */
export function definePaymentGatewayContract(startGateway) {
  const deliveries = [];
  const receiver = createServer(async (request, response) => {
    deliveries.push({ body: await buffer(request), headers: request.headers });
    response.end();
  });
  let gateway, actions, stop;

  beforeAll(async () => {
    await once(receiver.listen(0, '127.0.0.1'), 'listening');
    ({ gateway, actions, stop } = await startGateway(
      `http://127.0.0.1:${receiver.address().port}`,
    ));
  });
  afterAll(async () => {
    await stop();
    receiver.close();
  });

  function getLastEvent() {
    return gateway.parseEvent(deliveries.at(-1).body, deliveries.at(-1).headers);
  }

  function startSetup() {
    return gateway.saveProfile({
      ...RETURN_URLS,
      idempotencyKey: randomUUID(),
      email: 'payer@example.com',
      billingDetails,
    });
  }

  async function createChargeRequest(behavior = 'approve', overrides = {}) {
    const { setupRef } = await startSetup();
    await actions.completeProfileSetup(setupRef, { behavior });
    const { card } = await gateway.getProfileSetup(setupRef);
    return {
      idempotencyKey: randomUUID(),
      card,
      amountMinor: 2598,
      currency: 'USD',
      description: 'Order 1',
      returnUrl: RETURN_URLS.successUrl,
      ...overrides,
    };
  }

  async function createCharge(behavior, overrides) {
    return gateway.charge(await createChargeRequest(behavior, overrides));
  }

  async function createCheckout(overrides = {}) {
    const { checkoutRef } = await gateway.createCheckoutLink({
      ...RETURN_URLS,
      idempotencyKey: randomUUID(),
      amountMinor: 50_000,
      currency: 'EUR',
      description: 'harbor-tea.net',
      buyerEmail: 'buyer@example.com',
      method: 'card',
      saveCard: false,
      ...overrides,
    });
    return checkoutRef;
  }

  async function completeCheckout(overrides) {
    const checkoutRef = await createCheckout(overrides);
    await actions.submitCheckout(checkoutRef);
    return { checkoutRef, ...(await gateway.getCheckout(checkoutRef)) };
  }

  test('accepts its credentials', async () => {
    await expect(gateway.checkCredentials()).resolves.toBeUndefined();
  });

  test('saves a card through a hosted page', async () => {
    const { setupRef, url } = await startSetup();
    expect(url).toMatch(/^http/);
    expect(await gateway.getProfileSetup(setupRef)).toEqual({ status: 'open' });

    await actions.completeProfileSetup(setupRef, { expiryMonth: 8, expiryYear: 2039 });
    expect(getLastEvent()).toMatchObject({ objectType: 'setup', objectRef: setupRef });
    expect(await gateway.getProfileSetup(setupRef)).toMatchObject({
      status: 'completed',
      card: { brand: 'visa', last4: '4242', expiryMonth: 8, expiryYear: 2039 },
    });
  });

  test('rejects a charge to a deleted card', async () => {
    const request = await createChargeRequest();
    await gateway.updateProfile(request.card, billingDetails);
    await gateway.deleteProfile(request.card);
    await gateway.deleteProfile(request.card);
    await expect(gateway.charge(request)).rejects.toThrow(GatewayRejectionError);
  });

  test('charges once per idempotency key and finds the charge by that key', async () => {
    const request = await createChargeRequest();
    const query = { idempotencyKey: request.idempotencyKey, customerRef: request.card.customerRef };
    expect(await gateway.findCharge(query)).toBeNull();

    const payment = await gateway.charge(request);
    expect(payment).toMatchObject({ status: 'succeeded', amountMinor: 2598, currency: 'USD' });
    expect(await gateway.charge(request)).toEqual(payment);
    for (let index = 0; index < 3; index++)
      await gateway.charge({ ...request, idempotencyKey: randomUUID() });
    expect(await gateway.findCharge(query)).toEqual(payment);
  });

  test.each([
    ['decline', 'card_declined'],
    ['insufficient_funds', 'insufficient_funds'],
    ['require_action', 'authentication_required'],
  ])('declines an off-session charge to a card with behavior %s', async (behavior, declineCode) => {
    expect(await createCharge(behavior, { returnUrl: null })).toMatchObject({
      status: 'declined',
      declineCode,
    });
  });

  test('enforces its declared amount limits', async () => {
    const { minChargeMinor, maxChargeMinor } = gateway.limits;
    for (const amountMinor of [minChargeMinor, maxChargeMinor]) {
      expect((await createCharge('approve', { amountMinor })).status).toBe('succeeded');
    }
    for (const amountMinor of [minChargeMinor - 1, maxChargeMinor + 1]) {
      await expect(createCharge('approve', { amountMinor })).rejects.toThrow(GatewayRejectionError);
      await expect(createCheckout({ amountMinor })).rejects.toThrow(GatewayRejectionError);
    }
  });

  test.each([
    ['succeeded', null],
    ['declined', 'authentication_required'],
  ])('a charge that requires action ends as %s', async (status, declineCode) => {
    const payment = await createCharge('require_action');
    expect(payment).toMatchObject({
      status: 'requires_action',
      actionUrl: expect.stringMatching(/^http/),
    });
    await actions.settlePayment(payment.paymentRef, status);
    expect(getLastEvent()).toMatchObject({ objectType: 'payment', objectRef: payment.paymentRef });
    expect(await gateway.getPayment(payment.paymentRef)).toMatchObject({
      status,
      declineCode,
      actionUrl: null,
    });
  });

  test.each([
    ['require_action', 'voided'],
    ['delay', 'pending'],
    ['approve', 'succeeded'],
  ])('voiding a charge with behavior %s returns %s', async (behavior, expected) => {
    const { paymentRef } = await createCharge(behavior);
    expect((await gateway.voidPayment(paymentRef)).status).toBe(expected);
  });

  test('refunds in parts, once per key, up to the amount charged', async () => {
    const { paymentRef } = await createCharge();
    const request = { idempotencyKey: randomUUID(), paymentRef, amountMinor: 2000 };
    expect(await gateway.findRefund(request)).toBeNull();
    const refund = await gateway.refund(request);
    expect(refund.status).toBe('succeeded');
    expect(await gateway.refund(request)).toEqual(refund);

    const refundMore = (amountMinor) =>
      gateway.refund({ idempotencyKey: randomUUID(), paymentRef, amountMinor });
    await expect(refundMore(599)).rejects.toThrow(GatewayRejectionError);
    expect((await refundMore(598)).status).toBe('succeeded');
    expect(await gateway.findRefund(request)).toEqual(refund);
  });

  test.each(['succeeded', 'failed'])('a pending refund ends as %s', async (status) => {
    const { paymentRef } = await createCharge('delay_refund');
    const request = { idempotencyKey: randomUUID(), paymentRef, amountMinor: 100 };
    const refund = await gateway.refund(request);
    expect(refund.status).toBe('pending');
    await actions.settleRefund(refund.refundRef, status);
    expect(getLastEvent()).toMatchObject({ objectType: 'refund', objectRef: refund.refundRef });
    expect(await gateway.findRefund(request)).toEqual({ ...refund, status });
  });

  test.each([
    ['capturePayment', 'voidPayment', 'succeeded'],
    ['voidPayment', 'capturePayment', 'voided'],
  ])(
    'a card checkout is authorized, and %s before %s leaves it %s',
    async (first, second, expected) => {
      const { checkoutRef, payment, card } = await completeCheckout();
      expect(getLastEvent()).toMatchObject({ objectType: 'checkout', objectRef: checkoutRef });
      expect(payment).toMatchObject({ status: 'authorized', amountMinor: 50_000, currency: 'EUR' });
      expect(card).toBeNull();
      for (const method of [first, first, second]) {
        expect((await gateway[method](payment.paymentRef)).status).toBe(expected);
      }
    },
  );

  test('expires only an open checkout', async () => {
    const checkoutRef = await createCheckout();
    expect(await gateway.getCheckout(checkoutRef)).toEqual({ status: 'open' });
    expect(await gateway.expireCheckout(checkoutRef)).toEqual({ status: 'expired' });
    expect(await actions.submitCheckout(checkoutRef)).toBe('expired');
    expect((await gateway.expireCheckout((await completeCheckout()).checkoutRef)).status).toBe(
      'completed',
    );
  });

  test('charges a card that a checkout saved', async () => {
    const { card } = await completeCheckout({ saveCard: true });
    expect((await createCharge('decline', { card, returnUrl: null })).status).toBe('succeeded');
  });

  test.each(['USD', 'EUR', 'GBP'])(
    'a bank transfer in %s is pending until it arrives',
    async (currency) => {
      const { payment } = await completeCheckout({ method: 'bank_transfer', currency });
      expect(payment).toMatchObject({
        status: 'pending',
        currency,
        actionUrl: expect.stringMatching(/^http/),
      });
      expect((await gateway.voidPayment(payment.paymentRef)).status).toBe('pending');
      await actions.settlePayment(payment.paymentRef);
      expect((await gateway.getPayment(payment.paymentRef)).status).toBe('succeeded');
    },
  );

  test.each(['won', 'lost'])('a dispute ends as %s', async (status) => {
    const { paymentRef } = await createCharge();
    const disputeRef = await actions.openDispute(paymentRef);
    expect(getLastEvent()).toMatchObject({ objectType: 'dispute', objectRef: disputeRef });
    expect(await gateway.getDispute(disputeRef)).toEqual({
      disputeRef,
      paymentRef,
      status: 'open',
      amountMinor: 2598,
      currency: 'USD',
    });
    await actions.closeDispute(disputeRef, status);
    expect((await gateway.getDispute(disputeRef)).status).toBe(status);
  });

  test('pays out to an onboarded account once per key, and reverses the payout', async () => {
    const { accountRef } = await gateway.createPayoutAccount({
      idempotencyKey: randomUUID(),
      email: 'seller@example.com',
      countryCode: 'GB',
    });
    const { paymentRef } = await createCharge('approve', { currency: 'GBP' });
    const payout = {
      accountRef,
      sourcePaymentRef: paymentRef,
      amountMinor: 2400,
      currency: 'GBP',
      description: 'harbor-tea.net',
    };
    expect(await gateway.getPayoutAccount(accountRef)).toEqual({ payoutsEnabled: false });
    await expect(gateway.createPayout({ ...payout, idempotencyKey: randomUUID() })).rejects.toThrow(
      GatewayRejectionError,
    );

    expect(
      (await gateway.createOnboardingLink({ accountRef, returnUrl: RETURN_URLS.successUrl })).url,
    ).toMatch(/^http/);
    await actions.completeOnboarding(accountRef);
    expect(getLastEvent()).toMatchObject({ objectType: 'payout_account', objectRef: accountRef });
    expect(await gateway.getPayoutAccount(accountRef)).toEqual({ payoutsEnabled: true });

    const request = { ...payout, idempotencyKey: randomUUID() };
    expect(await gateway.findPayout(request)).toBeNull();
    const { payoutRef } = await gateway.createPayout(request);
    expect(await gateway.createPayout(request)).toEqual({ payoutRef });
    expect(await gateway.findPayout(request)).toEqual({ payoutRef });
    await gateway.reversePayout(payoutRef);
    await expect(gateway.reversePayout(payoutRef)).resolves.toBeUndefined();
  });

  test('rejects an event with an altered body or without a signature', async () => {
    await createCharge();
    const { body, headers } = deliveries.at(-1);
    expect(() => gateway.parseEvent(Buffer.concat([body, Buffer.from(' ')]), headers)).toThrow(
      GatewayRejectionError,
    );
    expect(() => gateway.parseEvent(body, {})).toThrow(GatewayRejectionError);
    expect(() => gateway.parseEvent(Buffer.alloc(0), headers)).toThrow(GatewayRejectionError);
  });

  test('lists events and money movements by time', async () => {
    const since = new Date();
    const request = await createChargeRequest();
    const { paymentRef } = await gateway.charge(request);
    expect(await gateway.listEvents(since)).toContainEqual(getLastEvent());
    expect(await gateway.listMovements(since)).toContainEqual({
      type: 'charge',
      ref: paymentRef,
      idempotencyKey: request.idempotencyKey,
      amountMinor: 2598,
      currency: 'USD',
    });

    const future = new Date(Date.now() + 3_600_000);
    expect(await gateway.listEvents(future)).toEqual([]);
    expect(await gateway.listMovements(future)).toEqual([]);
  });
}
