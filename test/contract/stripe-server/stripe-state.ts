import { createHmac, randomBytes } from 'node:crypto';

export const STRIPE_SECRET_KEY = 'sk_test_contract';
export const STRIPE_WEBHOOK_SECRET = 'whsec_contract';

export class StripeApiError extends Error {
  constructor(message, { status = 400, type = 'invalid_request_error', ...details } = {}) {
    super(message);
    this.status = status;
    this.body = { error: { type, message, ...details } };
  }
}

export function getUnixTime() {
  return Math.floor(Date.now() / 1000);
}

/** Implements the documented `v1` scheme without the SDK, whose verification is under test. */
export function signWebhook(body, timestamp = getUnixTime(), secret = STRIPE_WEBHOOK_SECRET) {
  return `t=${timestamp},v1=${createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex')}`;
}

/** The objects of one Stripe account, whose balance is in USD. */
export class StripeState {
  objects = new Map();
  /** The `CardBehavior` of each PaymentMethod, by id. */
  cardBehaviors = new Map();
  /** The `payment_intent_data` of each Checkout Session, by id. */
  sessionIntentData = new Map();
  url = '';
  webhookUrl = undefined;

  insert(idPrefix, objectType, fields) {
    const id = `${idPrefix}_${randomBytes(12).toString('hex')}`;
    const object = {
      id,
      object: objectType,
      created: getUnixTime(),
      livemode: false,
      metadata: {},
      ...fields,
    };
    this.objects.set(id, object);
    return object;
  }

  get(objectType, id) {
    const object = this.objects.get(id);
    if (object?.object === objectType) return object;
    throw new StripeApiError(`No such ${objectType}: '${id}'`, {
      status: 404,
      code: 'resource_missing',
    });
  }

  filter(objectType, fields = {}) {
    return [...this.objects.values()].filter(
      (object) =>
        object.object === objectType &&
        Object.entries(fields).every(([name, value]) => object[name] === value),
    );
  }

  /** Lists newest first. Pages hold at most two objects, so that callers have to paginate. */
  list(objectType, { limit = 10, starting_after: cursor, created, types, ...fields }) {
    const matches = this.filter(objectType, fields)
      .filter(
        (object) =>
          object.created >= Number(created?.gte ?? 0) && (!types || types.includes(object.type)),
      )
      .reverse();
    const startIndex = matches.findIndex((object) => object.id === cursor) + 1;
    const endIndex = startIndex + Math.min(Number(limit), 2);
    return {
      object: 'list',
      url: `/v1/${objectType}s`,
      data: matches.slice(startIndex, endIndex),
      has_more: endIndex < matches.length,
    };
  }

  /** Returns a copy of `object` in which the ids along each of `paths` are replaced by objects. */
  expand(object, paths = []) {
    const copy = structuredClone(object);
    for (const path of paths) {
      let parent = copy;
      for (const field of path.split('.')) {
        if (typeof parent?.[field] === 'string')
          parent[field] = structuredClone(this.objects.get(parent[field]));
        parent = parent?.[field];
      }
    }
    return copy;
  }

  async emitEvent(type, object) {
    const event = this.insert('evt', 'event', {
      type,
      data: { object: structuredClone(object) },
      pending_webhooks: 0,
    });
    if (!this.webhookUrl) return;
    // Stripe sends indented JSON, so a receiver that re-serializes the body fails verification.
    const body = JSON.stringify(event, null, 2);
    await fetch(this.webhookUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'stripe-signature': signWebhook(body),
      },
      body,
    });
  }
}
