import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/** Requests `path` from the test server with a customer's Host header, which fetch cannot set. */
export async function requestHost(server, host, path = '/', { method, headers } = {}) {
  const [response] = await once(
    request(server.url, { method, path, headers: { host, ...headers } }).end(),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
