import type { Money } from '@domain-manager/core/money/currency';
import type {
  GatewayMovement,
  PaymentGateway,
  SavedCard,
} from '@domain-manager/server/interfaces/payment-gateway';
import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { CardBehavior } from '../../fixtures/cards';
import type { FakeEnvironment } from '../fake-environment';
import { completeProfileSetup, createCard, getProfileSetup, type CardOptions } from './cards';
import { expireCheckout, getCheckout, submitCheckout, type CheckoutOutcome } from './checkouts';
import { EventSender, parseEvent, type EventDelivery } from './event-sender';
import { addFaultInjection, type FaultControls, type RemoteMethods } from './fault-injection';
import { HOSTED_PAGE_PATH, type GatewayState } from './gateway-state';
import { registerHostedPageRoutes } from './hosted-page-routes';
import { ObjectStore } from './object-store';
import * as payments from './payments';
import { completeOnboarding, createPayoutMethods } from './payouts';

/** Completed money movements, oldest first. */
type GatewayRecord = Record<
  'charges' | 'refunds' | 'payouts' | 'payoutReversals',
  (Money & { ref: string })[]
>;

export interface FakePaymentGateway extends PaymentGateway, FaultControls {
  createCard(options?: CardOptions): Promise<SavedCard>;
  /** A charge above `limitMinor` is declined whatever the behavior. */
  setCardBehavior(
    paymentMethodRef: string,
    behavior: CardBehavior,
    limitMinor?: number,
  ): Promise<void>;
  completeProfileSetup(setupRef: string, options?: CardOptions): Promise<void>;
  /** Authorizes the card, or leaves a bank transfer pending until `settlePayment`. */
  submitCheckout(checkoutRef: string, options?: CardOptions): Promise<CheckoutOutcome>;
  /** `submitCheckout`, after which a bank transfer's funds arrive immediately. */
  payCheckout(checkoutRef: string, options?: CardOptions): Promise<CheckoutOutcome>;
  settlePayment(paymentRef: string, status?: 'succeeded' | 'declined'): Promise<void>;
  settleRefund(refundRef: string, status: 'succeeded' | 'failed'): Promise<void>;
  /** Returns the `disputeRef`. `amountMinor` defaults to the whole payment. */
  openDispute(paymentRef: string, amountMinor?: number): Promise<string>;
  closeDispute(disputeRef: string, status: 'won' | 'lost'): Promise<void>;
  completeOnboarding(accountRef: string): Promise<void>;
  setEventDelivery(delivery: EventDelivery): void;
  getRecord(): Promise<GatewayRecord>;
  registerRoutes(app: FastifyInstance): Promise<void>;
}

function convertToMovements(
  type: GatewayMovement['type'],
  objects: Omit<GatewayMovement, 'type'>[],
): GatewayMovement[] {
  return objects.map(({ ref, idempotencyKey, amountMinor, currency }) => ({
    type,
    ref,
    idempotencyKey,
    amountMinor,
    currency,
  }));
}

function createRemoteMethods(state: GatewayState, { clock }: FakeEnvironment): RemoteMethods {
  const { store, events, pageUrl } = state;
  return {
    ...createPayoutMethods(state),
    async saveProfile(request) {
      const { ref } = await store.insert(
        'setup',
        { ...request, status: 'open' },
        request.idempotencyKey,
      );
      return { setupRef: ref, url: `${pageUrl}/setups/${ref}` };
    },
    getProfileSetup: (setupRef) => getProfileSetup(state, setupRef),
    async updateProfile(card) {
      await store.get('card', card.paymentMethodRef);
    },
    async deleteProfile(card) {
      await store.update('card', card.paymentMethodRef, {}, { status: 'detached' });
    },
    charge: (request) => payments.chargeCard(state, request, clock.now()),
    async findCharge({ idempotencyKey }) {
      const payment = await store.findByKey('payment', idempotencyKey);
      return payment && payments.getPayment(state, payment.ref);
    },
    getPayment: (paymentRef) => payments.getPayment(state, paymentRef),
    capturePayment: (paymentRef) =>
      payments.transitionPayment(state, paymentRef, 'authorized', 'succeeded'),
    voidPayment: (paymentRef) => payments.voidPayment(state, paymentRef),
    refund: (request) => payments.refundPayment(state, request),
    findRefund: ({ idempotencyKey }) => payments.findRefund(state, idempotencyKey),
    async createCheckoutLink(request) {
      payments.assertChargeAmount(request.amountMinor);
      const { ref } = await store.insert(
        'checkout',
        { ...request, status: 'open' },
        request.idempotencyKey,
      );
      return { checkoutRef: ref, url: `${pageUrl}/checkouts/${ref}` };
    },
    getCheckout: (checkoutRef) => getCheckout(state, checkoutRef),
    expireCheckout: (checkoutRef) => expireCheckout(state, checkoutRef),
    async getDispute(disputeRef) {
      const { paymentRef, status, amountMinor, currency } = await store.get('dispute', disputeRef);
      return { disputeRef, paymentRef, status, amountMinor, currency };
    },
    listEvents: (since) => events.list(since),
    async listMovements(since) {
      return [
        ...convertToMovements(
          'charge',
          await store.list('payment', { status: 'succeeded' }, since),
        ),
        ...convertToMovements('refund', await store.list('refund', { status: 'succeeded' }, since)),
        ...convertToMovements('refund', await store.list('refund', { status: 'pending' }, since)),
        ...convertToMovements('payout', await store.list('payout', {}, since)),
      ];
    },
    checkCredentials: () => Promise.resolve(),
  };
}

async function getRecord(store: ObjectStore): Promise<GatewayRecord> {
  return {
    charges: await store.list('payment', { status: 'succeeded' }),
    refunds: await store.list('refund', { status: 'succeeded' }),
    payouts: await store.list('payout'),
    payoutReversals: await store.list('reversal'),
  };
}

export async function createFakePaymentGateway(
  environment: FakeEnvironment,
): Promise<FakePaymentGateway> {
  const store = await ObjectStore.create(environment);
  const events = new EventSender(store, environment.publicUrl);
  const state = { store, events, pageUrl: environment.publicUrl + HOSTED_PAGE_PATH };

  return {
    ...addFaultInjection(createRemoteMethods(state, environment)),
    limits: payments.CHARGE_LIMITS,
    parseEvent,

    createCard: (options) => createCard(state, options),
    async setCardBehavior(paymentMethodRef, behavior, limitMinor) {
      await store.update(
        'card',
        paymentMethodRef,
        {},
        { behavior, limitMinor: limitMinor ?? null },
      );
    },
    completeProfileSetup: (setupRef, options) => completeProfileSetup(state, setupRef, options),
    submitCheckout: (checkoutRef, options) => submitCheckout(state, checkoutRef, options),
    async payCheckout(checkoutRef, options) {
      const outcome = await submitCheckout(state, checkoutRef, options);
      const { paymentRef } = await store.get('checkout', checkoutRef);
      if (paymentRef) await payments.settlePayment(state, paymentRef);
      return outcome;
    },
    settlePayment: (paymentRef, status) => payments.settlePayment(state, paymentRef, status),
    settleRefund: (refundRef, status) => payments.settleRefund(state, refundRef, status),
    async openDispute(paymentRef, amountMinor) {
      const payment = await store.get('payment', paymentRef);
      const { ref } = await store.insert('dispute', {
        paymentRef,
        amountMinor: amountMinor ?? payment.amountMinor,
        currency: payment.currency,
        status: 'open',
      });
      await events.send('dispute', ref);
      return ref;
    },
    async closeDispute(disputeRef, status) {
      await store.update('dispute', disputeRef, {}, { status });
      await events.send('dispute', disputeRef);
    },
    completeOnboarding: (accountRef) => completeOnboarding(state, accountRef),
    setEventDelivery(delivery) {
      events.delivery = delivery;
    },
    getRecord: () => getRecord(store),
    async registerRoutes(app) {
      await app.register(formbody);
      app.get(HOSTED_PAGE_PATH, () => getRecord(store));
      registerHostedPageRoutes(app, state);
    },
  };
}
