import { isDeepStrictEqual } from 'node:util';
import formbody from '@fastify/formbody';
import { fastify } from 'fastify';
import qs from 'qs';
import { checkoutEndpoints } from './checkout-endpoints';
import { connectEndpoints } from './connect-endpoints';
import { createExternalActions } from './external-actions';
import { paymentEndpoints } from './payment-endpoints';
import {
  STRIPE_SECRET_KEY,
  STRIPE_WEBHOOK_SECRET,
  StripeApiError,
  StripeState,
} from './stripe-state';

/** Keys are `<method> <path in Stripe's OpenAPI document>`. */
export const STRIPE_ENDPOINTS = { ...checkoutEndpoints, ...paymentEndpoints, ...connectEndpoints };

function createErrorResponse(message, details) {
  const { status, body } = new StripeApiError(message, details);
  return { status, body };
}

/** Starts an in-memory model of the Stripe endpoints that the adapter uses, on loopback. */
export async function startStripeServer({ webhookUrl } = {}) {
  const state = Object.assign(new StripeState(), { webhookUrl });
  const actions = createExternalActions(state);
  const idempotentRequests = new Map();
  const exchanges = [];
  let droppedResponseCount = 0;

  async function callEndpoint({ endpoint, parameters, id }) {
    try {
      return {
        status: 200,
        body: state.expand(
          await STRIPE_ENDPOINTS[endpoint](state, parameters, id),
          parameters.expand,
        ),
      };
    } catch (error) {
      if (!(error instanceof StripeApiError)) throw error;
      return { status: error.status, body: error.body };
    }
  }

  function createResponse(call, { authorization, 'idempotency-key': key }) {
    if (authorization !== `Bearer ${STRIPE_SECRET_KEY}`)
      return createErrorResponse('Invalid API Key provided', { status: 401 });
    if (!key) return callEndpoint(call);
    if (!idempotentRequests.has(key))
      idempotentRequests.set(key, { call, response: callEndpoint(call) });
    const first = idempotentRequests.get(key);
    if (isDeepStrictEqual(first.call, call)) return first.response;
    return createErrorResponse(`Key ${key} was first used with other parameters`, {
      type: 'idempotency_error',
    });
  }

  const app = fastify({
    forceCloseConnections: true,
    routerOptions: { querystringParser: (text) => qs.parse(text) },
  });
  await app.register(formbody, { parser: (text) => qs.parse(text) });
  for (const endpoint of Object.keys(STRIPE_ENDPOINTS)) {
    const [method, path] = endpoint.split(' ');
    app.route({
      method,
      url: path.replace(/\{\w+\}/, ':id'),
      async handler({ body, query, params, headers }, reply) {
        const call = { endpoint, parameters: { ...query, ...body }, id: params.id };
        const response = await createResponse(call, headers);
        exchanges.push({ ...call, apiVersion: headers['stripe-version'], response });
        if (droppedResponseCount === 0) return reply.status(response.status).send(response.body);
        droppedResponseCount -= 1;
        reply.hijack().raw.destroy();
      },
    });
  }
  // Opening a Checkout page enters an approving card.
  app.get('/hosted/:id', async ({ params: { id } }, reply) => {
    const session = state.get('checkout.session', id);
    await (session.mode === 'setup'
      ? actions.completeProfileSetup(id)
      : actions.submitCheckout(id));
    return reply.redirect(session.success_url);
  });
  state.url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...actions,
    /** The variables that point the adapter at this server. */
    environment: {
      STRIPE_API_URL: state.url,
      STRIPE_SECRET_KEY,
      STRIPE_WEBHOOK_SECRETS: `whsec_other,${STRIPE_WEBHOOK_SECRET}`,
    },
    /** Every request with its response, oldest first. */
    exchanges,
    listObjects: (objectType, fields) => state.filter(objectType, fields),
    /** Performs the next `count` requests, and then closes their connections without a response. */
    dropResponses(count) {
      droppedResponseCount = count;
    },
    pruneIdempotencyKeys: () => idempotentRequests.clear(),
    stop: () => app.close(),
  };
}
