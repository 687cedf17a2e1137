import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { isIPv4 } from 'node:net';
import type { Context } from '../context';
import { defineExtensionPoint } from '../extensions';

/** Answers a request for a customer's domain. `hostname` is lowercase, without port or final dot. */
export const customerHostHandlers =
  defineExtensionPoint<
    (
      context: Context,
      hostname: string,
      request: IncomingMessage,
      response: ServerResponse,
    ) => Promise<void> | void
  >();

/** Keeps requests for customers' domains away from the API, its cookies and Fastify's overhead. */
export function routeByHost(context: Context, serviceListener: RequestListener): RequestListener {
  const serviceHostnames = ['', 'localhost', new URL(context.configuration.publicUrl).hostname];
  const [handleCustomerRequest] = context.getExtensions(customerHostHandlers);
  return async (request, response) => {
    const hostname = (request.headers.host ?? '').replace(/\.?(:\d*)?$/, '').toLowerCase();
    if (serviceHostnames.includes(hostname) || hostname.startsWith('[') || isIPv4(hostname)) {
      serviceListener(request, response);
      return;
    }
    try {
      if (handleCustomerRequest) await handleCustomerRequest(context, hostname, request, response);
      else response.writeHead(404).end();
    } catch (error) {
      context.reportError(error, { route: 'customer host' });
      response.statusCode = 500;
      response.end();
    }
  };
}
