import type { IncomingMessage, ServerResponse } from 'node:http';
import { MAX_DNS_NAME_LENGTH } from '@domain-manager/core/dns/dns-names';
import { getWebDomainName } from '@domain-manager/core/dns/web-records';
import { normalizeNameSyntax } from '@domain-manager/core/names/normalize-name';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createNotFoundError } from '../../infrastructure/http/problem';
import { createTextResponses } from '../../infrastructure/http/route-schemas';
import { createPageCaches } from './page-caches';
import { sendForward } from './send-forward';
import { sendNoticePage } from './send-notice-page';
import { createViewCounter } from './view-counter';

/** Browsers and scanners request files such as /favicon.ico and /wp-login.php by themselves. */
const FILE_PATH = /^[^?]*\.(?!html?(?:\?|$))\w+(?:\?|$)/;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?!\.\d*[1-9]))/;

const askQuerySchema = z.object({
  domain: z
    .string()
    .max(MAX_DNS_NAME_LENGTH)
    .regex(/^[\w.-]+$/),
});

/** Calls `consumeValue` synchronously unless `value` is a promise, so that a cache hit does not wait. */
function continueWithValue<Value, Result>(
  value: Value | Promise<Value>,
  consumeValue: (value: Value) => Result | Promise<Result>,
): Result | Promise<Result> {
  return value instanceof Promise ? value.then(consumeValue) : consumeValue(value);
}

/** Sends the notice `fallbackNotice` if `name` has no public listing. */
function sendLandingPage(
  context: Context,
  name: string,
  request: IncomingMessage,
  response: ServerResponse,
  fallbackNotice: 'noWebsite' | 'notForSale',
): Promise<void> | void {
  const { gzipPages, identityPages } = context.getService(createPageCaches);
  const { headers, method } = request;
  const pages = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '') ? gzipPages : identityPages;
  return continueWithValue(pages.getValue(name), (page) => {
    if (!page) return sendNoticePage(response, fallbackNotice);
    response.writeHead(200, page.headers).end(page.body);
    if (method === 'GET')
      context.getService(createViewCounter).countView(page.listingId, headers['user-agent']);
  });
}

/** Answers with the domain's forward or, if it has none, its landing page. */
export function handleCustomerRequest(
  context: Context,
  hostname: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> | void {
  if (hostname.length > MAX_DNS_NAME_LENGTH) return sendNoticePage(response, 'noWebsite');
  const name = getWebDomainName(hostname);
  const { forwardings } = context.getService(createPageCaches);
  return continueWithValue(forwardings.getValue(name), (forwarding) => {
    if (forwarding) return sendForward(name, forwarding, request, response);
    const { method, url = '/' } = request;
    return (method === 'GET' || method === 'HEAD') && !FILE_PATH.test(url)
      ? sendLandingPage(context, name, request, response, 'noWebsite')
      : sendNoticePage(response, 'noWebsite');
  });
}

export function registerPublicPageRoutes(api: Api, context: Context): void {
  const options = { config: { public: true }, logLevel: 'warn' } as const;

  api.get(
    '/market/:name',
    {
      ...options,
      schema: {
        summary: 'Get a landing page',
        tags: ['Market'],
        response: createTextResponses('text/html'),
        params: z.object({ name: z.string() }),
      },
    },
    async (request, reply) => {
      const result = normalizeNameSyntax(request.params.name);
      if (result.ok)
        await sendLandingPage(context, result.name, request.raw, reply.raw, 'notForSale');
      else sendNoticePage(reply.raw, 'notForSale');
      reply.hijack();
    },
  );

  // Caddy's on-demand TLS asks this before it orders a certificate.
  api.get(
    '/tls/ask',
    { ...options, schema: { hide: true, querystring: askQuerySchema } },
    async ({ query }, reply) => {
      const { forwardings, gzipPages } = context.getService(createPageCaches);
      const name = getWebDomainName(query.domain);
      if (!((await forwardings.getValue(name)) ?? (await gzipPages.getValue(name))))
        throw createNotFoundError('domain');
      return reply.send();
    },
  );
}
