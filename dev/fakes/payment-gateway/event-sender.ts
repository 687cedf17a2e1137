import { createHmac } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import {
  GatewayRejectionError,
  type GatewayEvent,
} from '@domain-manager/server/interfaces/payment-gateway';
import type { ObjectStore } from './object-store';

const SIGNATURE_HEADER = 'fake-gateway-signature';
const DELIVERY_COUNTS = { drop: 0, normal: 1, duplicate: 2 };

export type EventDelivery = keyof typeof DELIVERY_COUNTS;

function computeSignature(body: string | Buffer): string {
  return createHmac('sha256', 'fake-gateway-secret').update(body).digest('hex');
}

export function parseEvent(rawBody: Buffer, headers: IncomingHttpHeaders): GatewayEvent {
  if (headers[SIGNATURE_HEADER] !== computeSignature(rawBody)) {
    throw new GatewayRejectionError(`Header ${SIGNATURE_HEADER} does not match the body`);
  }
  return JSON.parse(rawBody.toString()) as GatewayEvent;
}

/** Records events and posts them to the server's confirmation endpoint. */
export class EventSender {
  delivery: EventDelivery = 'normal';

  constructor(
    private readonly store: ObjectStore,
    private readonly publicUrl: string,
  ) {}

  async send(objectType: GatewayEvent['objectType'], objectRef: string): Promise<void> {
    const { ref } = await this.store.insert('event', { objectType, objectRef });
    const body = JSON.stringify({ eventRef: ref, objectType, objectRef } satisfies GatewayEvent);
    const headers = {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: computeSignature(body),
    };
    // An event that cannot be delivered is lost; the server recovers it through `listEvents`.
    await Promise.allSettled(
      Array.from({ length: DELIVERY_COUNTS[this.delivery] }, () =>
        fetch(`${this.publicUrl}/v1/payment-events`, { method: 'POST', headers, body }),
      ),
    );
  }

  async list(since: Date): Promise<GatewayEvent[]> {
    const events = await this.store.list('event', {}, since);
    return events.map(({ ref, objectType, objectRef }) => ({
      eventRef: ref,
      objectType,
      objectRef,
    }));
  }
}
