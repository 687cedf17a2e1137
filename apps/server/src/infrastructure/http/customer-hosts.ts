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

function getHostname(hostHeader: string): string {
  const portIndex = hostHeader.indexOf(':');
  const hostname = (portIndex < 0 ? hostHeader : hostHeader.slice(0, portIndex)).toLowerCase();
  return hostname.endsWith('.') ? hostname.slice(0, -1) : hostname;
}

/** Keeps requests for customers' domains away from the API, its cookies and Fastify's overhead. */
export function routeByHost(context: Context, serviceListener: RequestListener): RequestListener {
  const serviceHostnames = ['', 'localhost', new URL(context.configuration.publicUrl).hostname];
  const [handleCustomerRequest] = context.getExtensions(customerHostHandlers);

  function sendServerError(error: unknown, response: ServerResponse): void {
    context.reportError(error, { route: 'customer host' });
    response.statusCode = 500;
    response.end();
  }

  // Not an async function: a cached response is sent without creating a promise.
  return (request, response) => {
    const hostname = getHostname(request.headers.host ?? '');
    if (serviceHostnames.includes(hostname) || hostname.startsWith('[') || isIPv4(hostname)) {
      serviceListener(request, response);
    } else if (handleCustomerRequest) {
      try {
        handleCustomerRequest(context, hostname, request, response)?.catch((error: unknown) =>
          sendServerError(error, response),
        );
      } catch (error) {
        sendServerError(error, response);
      }
    } else {
      response.writeHead(404).end();
    }
  };
}
