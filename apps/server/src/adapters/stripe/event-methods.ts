import { getUnixTime } from 'date-fns';
import Stripe from 'stripe';
import {
  GatewayRejectionError,
  type GatewayEvent,
  type GatewayMovement,
  type PaymentGateway,
} from '../../interfaces/payment-gateway';
import { convertMoney, convertRefund, getIdempotencyKey } from './convert-objects';
import type { StripeSettings } from './stripe-settings';

type EventMethods = Pick<PaymentGateway, 'parseEvent' | 'listEvents' | 'listMovements'>;

/** Stripe's event list filters by at most 20 types. */
const OBJECT_TYPES: Partial<Record<Stripe.Event.Type, GatewayEvent['objectType']>> = {
  'account.updated': 'payout_account',
  'charge.dispute.closed': 'dispute',
  'charge.dispute.created': 'dispute',
  'charge.dispute.updated': 'dispute',
  'checkout.session.completed': 'checkout',
  'checkout.session.expired': 'checkout',
  'payment_intent.canceled': 'payment',
  'payment_intent.payment_failed': 'payment',
  'payment_intent.succeeded': 'payment',
  'refund.failed': 'refund',
  'refund.updated': 'refund',
};

/** Reads only fields that are the same in every API version, since each endpoint has its own. */
function convertEvent({ id, type, data }: Stripe.Event): GatewayEvent | null {
  const objectType = OBJECT_TYPES[type];
  if (!objectType) return null;
  const object = data.object as { id: string; mode?: string };
  return {
    eventRef: id,
    objectType: object.mode === 'setup' ? 'setup' : objectType,
    objectRef: object.id,
  };
}

function convertMovement(
  type: GatewayMovement['type'],
  object: Stripe.PaymentIntent | Stripe.Refund | Stripe.Transfer,
): GatewayMovement {
  return {
    ...convertMoney(object),
    type,
    ref: object.id,
    idempotencyKey: getIdempotencyKey(object),
  };
}

export function createEventMethods(
  stripe: Stripe,
  { webhookSecrets }: StripeSettings,
): EventMethods {
  return {
    parseEvent(rawBody, headers) {
      for (const secret of webhookSecrets) {
        try {
          return convertEvent(
            stripe.webhooks.constructEvent(rawBody, String(headers['stripe-signature']), secret),
          );
        } catch (error) {
          if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
        }
      }
      throw new GatewayRejectionError(
        'Stripe-Signature is expired or matches none of STRIPE_WEBHOOK_SECRETS',
      );
    },

    async listEvents(since) {
      const events: GatewayEvent[] = [];
      const query = {
        created: { gte: getUnixTime(since) },
        types: Object.keys(OBJECT_TYPES),
        limit: 100,
      };
      for await (const stripeEvent of stripe.events.list(query)) {
        const event = convertEvent(stripeEvent);
        if (event) events.push(event);
      }
      return events;
    },

    async listMovements(since) {
      const movements: GatewayMovement[] = [];
      const query = { created: { gte: getUnixTime(since) }, limit: 100 };
      for await (const intent of stripe.paymentIntents.list(query)) {
        if (intent.status === 'succeeded') movements.push(convertMovement('charge', intent));
      }
      for await (const refund of stripe.refunds.list(query)) {
        if (convertRefund(refund).status !== 'failed')
          movements.push(convertMovement('refund', refund));
      }
      for await (const transfer of stripe.transfers.list(query))
        movements.push(convertMovement('payout', transfer));
      return movements;
    },
  };
}
