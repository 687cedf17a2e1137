import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { ProblemError } from '../../infrastructure/http/problem';
import { emptyResponses } from '../../infrastructure/http/route-schemas';
import { GatewayRejectionError, type GatewayEvent } from '../../interfaces/payment-gateway';
import { recordGatewayEvents } from './gateway-events';
import { APP_LINK_PREFIX, APP_RETURN_PATH } from './return-urls';

function parseSignedEvent(
  context: Context,
  body: unknown,
  headers: IncomingHttpHeaders,
): GatewayEvent | null {
  try {
    return context.paymentGateway.parseEvent(
      Buffer.isBuffer(body) ? body : Buffer.alloc(0),
      headers,
    );
  } catch (error) {
    if (!(error instanceof GatewayRejectionError)) throw error;
    throw new ProblemError(
      400,
      'invalid_signature',
      'The signature is missing, invalid or expired.',
    );
  }
}

/** Routes that the gateway calls or redirects to. */
export function registerGatewayRoutes(api: Api, context: Context): void {
  // The signature covers the exact bytes of the body.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post(
    '/v1/payment-events',
    {
      config: { public: true },
      schema: {
        summary: 'Receive a signed event from the payment gateway',
        tags: ['Payments'],
        response: emptyResponses,
      },
    },
    async ({ body, headers }, reply) => {
      const event = parseSignedEvent(context, body, headers);
      if (event)
        await context.database.runAsSystem((transaction) =>
          recordGatewayEvents(context, transaction, [event]),
        );
      return reply.status(204).send();
    },
  );

  api.get(
    APP_RETURN_PATH,
    {
      config: { public: true },
      schema: {
        summary: 'Redirect from a hosted payment page to the phone app',
        tags: ['Payments'],
        response: { 302: z.undefined() },
        querystring: z.object({
          url: z.url({ normalize: true }).max(2000).startsWith(APP_LINK_PREFIX),
        }),
      },
    },
    ({ query }, reply) => reply.redirect(query.url),
  );
}
