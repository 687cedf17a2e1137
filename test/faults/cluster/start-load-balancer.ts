import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../create-random';

const CONFIRMATION_PATH = '/v1/payment-events';
const DELIVERY_DELAYS_MS_BY_FAULT = {
  'lost confirmation': [],
  'delayed confirmation': [3000],
  'duplicated confirmation': [0, 0, 1000],
};

/** Spreads requests over the ports of `getApiPorts`, and injects faults into gateway confirmations. */
export async function startLoadBalancer({ getApiPorts, getSettings, recordFault }) {
  const random = createRandom('load balancer');
  let requestCount = 0;

  async function forwardRequest({ method, url, headers }, body) {
    const ports = getApiPorts();
    if (ports.length === 0) return { status: 502 };
    const port = ports[requestCount++ % ports.length];
    // Distinct client addresses keep the workload under the per-address rate limits.
    const clientAddress = `2001:db8:${(requestCount % 2 ** 16).toString(16)}::1`;
    try {
      const response = await new Promise((resolve, reject) => {
        const options = {
          host: '127.0.0.1',
          port,
          method,
          path: url,
          headers: { ...headers, 'x-forwarded-for': clientAddress },
        };
        createRequest(options, resolve).on('error', reject).end(body);
      });
      return {
        status: response.statusCode,
        headers: response.headers,
        body: await buffer(response),
      };
    } catch {
      return { status: 502 };
    }
  }

  const server = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    const requestBody = await buffer(request);
    if (
      request.url === CONFIRMATION_PATH &&
      random.getFraction() < getSettings().confirmationFaultRate
    ) {
      const [faultKind, delaysMs] = random.pickItem(Object.entries(DELIVERY_DELAYS_MS_BY_FAULT));
      recordFault(faultKind);
      for (const delayMs of delaysMs)
        void sleep(delayMs).then(() => forwardRequest(request, requestBody));
      return response.end();
    }
    const { status, headers, body } = await forwardRequest(request, requestBody);
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    stop() {
      server.close().closeAllConnections();
    },
  };
}
