import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { refuseIf, routes, StatusError } from './namecom-routes';

const USERNAME = 'reseller';
const TOKEN = 'test-token';

function matchRoute(method, pathname) {
  for (const route of Object.keys(routes)) {
    const pattern = route.replace(' ', ' /core/v1').replaceAll(/\{\w+\}/g, '([^/:%]+)');
    const match = new RegExp(`^${pattern}$`).exec(`${method} ${pathname}`);
    if (match) return { route, name: match[1], itemId: match[2] };
  }
  throw new Error(`No route for ${method} ${pathname}`);
}

/**
 * Starts a stateful Name.com Core API on loopback. `environment` configures it as the provider
 * "namecom" for all extensions. Each entry of `faults`, `{route, status, headers?, acts?}`, answers
 * one request; with `acts`, the request takes effect first.
 */
export async function startNamecomTestServer() {
  const state = {
    entries: new Map(),
    transfers: new Map(),
    foreignAuthCodes: new Map(),
    lastId: 0,
  };
  const exchanges = [];
  const faults = [];

  function createReply(request, authorization) {
    try {
      refuseIf(authorization !== `Basic ${btoa(`${USERNAME}:${TOKEN}`)}`, 401, 'Unauthorized');
      const faultIndex = faults.findIndex((fault) => fault.route === request.route);
      const [fault] = faultIndex < 0 ? [] : faults.splice(faultIndex, 1);
      const body = !fault || fault.acts ? routes[request.route]({ ...request, state }) : undefined;
      if (fault) return { body: { message: 'Injected fault', details: null }, ...fault };
      return { status: body ? 200 : 204, body };
    } catch (error) {
      if (!(error instanceof StatusError)) throw error;
      return { status: error.status, body: { message: error.message, details: error.message } };
    }
  }

  const server = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url, 'http://127.0.0.1');
    const bodyText = await text(incoming);
    const request = {
      ...matchRoute(incoming.method, url.pathname),
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
    };
    const { status, headers, body } = createReply(request, incoming.headers.authorization);
    const replyText = JSON.stringify(body);
    exchanges.push({ ...request, status, replyText });
    outgoing.writeHead(status, { 'content-type': 'application/json', ...headers }).end(replyText);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    state,
    exchanges,
    faults,
    environment: {
      REGISTRY_PROVIDERS: 'namecom',
      REGISTRY_NAMECOM_TYPE: 'namecom',
      REGISTRY_NAMECOM_TLDS: '*',
      REGISTRY_NAMECOM_MARKUP_PERCENT: '0',
      REGISTRY_NAMECOM_URL: `http://127.0.0.1:${server.address().port}`,
      REGISTRY_NAMECOM_USERNAME: USERNAME,
      REGISTRY_NAMECOM_TOKEN: TOKEN,
      REGISTRY_NAMECOM_REQUESTS_PER_SECOND: '1000',
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
