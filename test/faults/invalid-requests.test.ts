import { domainActions } from '@domain-manager/server/modules/domains/changes/domain-action';
import { countBy, mapValues, sortBy } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { DEMO_CREDENTIALS, seedDemoAccount } from '../../dev/demo/seed-demo-account';
import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';
import { seedSession } from '../../dev/seed/seed-user';
import { createMarketDriver } from '../support/market';
import { createSample, listOperations } from '../support/openapi-samples';
import { addToCart } from '../support/orders';
import { planBulkJob, runBulkJob } from '../support/run-bulk-job';
import { createHttpClient, startTestServer } from '../support/test-server';
import { createRandom } from './create-random';
import { INVALID_STRINGS } from './invalid-values';
import { encodePathSegment, listInvalidRequests } from './list-invalid-requests';

const REQUESTS_PER_ROUTE = Number(process.env.FAULT_REQUESTS_PER_ROUTE ?? 30);
const RESPONSE_TIMEOUT_MS = 30_000;
const TEST_TIMEOUT_MS = 900_000;
/** Stack frames, paths, SQL and runtime errors. */
const INTERNALS_PATTERN =
  /node_modules|\.[jt]sx?:\d+|syntax error|invalid input syntax|violates \w+|(Type|Range|Reference)Error|Cannot read propert|is not a function|\[native code\]/;

const reportedErrors = [];
let server;
let owner;
let accessToken;

beforeAll(async () => {
  server = await startTestServer({
    environment: { LOG_LEVEL: 'silent' },
    errorReporter: {
      captureError: (error) => reportedErrors.push(String(error)),
      flushEvents: async () => undefined,
    },
  });
  await seedDemoAccount(server.context, server.fakes);
  const { body } = await server.anonymous.post('/v1/auth/sign-in', DEMO_CREDENTIALS);
  accessToken = body.accessToken;
  owner = { userId: body.user.id, ...createHttpClient(server.url, async () => accessToken) };
});
afterAll(() => server.stop());

/** Sends a seeded selection of `requests`, asserts on each response and returns the statuses. */
async function sendRequests(route, requests) {
  const random = createRandom(route);
  const selection = sortBy(
    requests.map((request) => ({ request, rank: random.getFraction() })),
    ['rank'],
  ).slice(0, REQUESTS_PER_ROUTE);
  const statuses = [];
  const examplesByFailure = new Map();
  for (const { request } of selection) {
    const response = await fetch(server.url + request.path, {
      ...request,
      headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
      redirect: 'manual',
      signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
    });
    const { status, headers } = response;
    const text = await response.text();
    const hasUnescapedInput =
      /html/.test(headers.get('content-type')) && text.includes('<fuzz-marker>');
    if (status >= 500 || INTERNALS_PATTERN.test(text) || hasUnescapedInput) {
      const failure = `${status} ${reportedErrors.pop() ?? text.slice(0, 200)}`;
      examplesByFailure.set(
        failure.slice(0, 40),
        `${failure} for ${request.path.slice(0, 200)} ${request.body?.slice(0, 400)}`,
      );
    }
    statuses.push(status);
    // A revoked session, rate limit or lockout would keep later requests from their handlers.
    if (status === 401) accessToken = await seedSession(server.context, owner.userId);
    if (status === 429) {
      await server.queryRows('DELETE FROM rate_limits');
      await server.queryRows('UPDATE security_settings SET locked_until = NULL');
    }
  }
  expect.soft([...examplesByFailure.values()], route).toEqual([]);
  return statuses;
}

async function expectNoReportedErrors(statuses) {
  console.log(
    `${statuses.length} requests`,
    countBy(statuses, (status) => status),
  );
  // Some requests must be refused, and some must pass validation and reach a handler.
  expect(statuses).toContain(400);
  expect(Math.min(...statuses)).toBeLessThan(300);
  await server.waitForTasks();
  expect([...new Set(reportedErrors.splice(0))]).toEqual([]);
}

async function getListedName(direction) {
  const [{ name }] = await server.queryRows(
    `SELECT name FROM domains WHERE user_id = $1 AND status = 'active' AND for_sale AND registrar IS NULL ORDER BY name ${direction}`,
    [owner.userId],
  );
  return name;
}

/** Returns the id of one of the owner's rows per table, after adding rows that the demo account lacks. */
async function createResources(operations, name) {
  for (const { path, method, isPublic, sampleBody } of operations)
    if (method === 'post' && !isPublic && /^\/v1\/[a-z-]+$/.test(path))
      await owner.post(path, sampleBody);
  await addToCart(owner, ['harbor-tea.net']);
  await runBulkJob(owner, [name], 'add_dns_record', {
    record: { type: 'TXT', host: 'note', value: 'text', ttl: 300 },
  });
  await planBulkJob(owner, [name], 'set_auto_renew', { autoRenew: false });
  const tables = await server.queryRows(`
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('id', 'user_id') AND data_type = 'uuid'
    GROUP BY table_name HAVING count(*) = 2 ORDER BY table_name`);
  const queries = tables.map(
    ({ tableName }) => `(SELECT id FROM ${tableName} WHERE user_id = $1 LIMIT 1)`,
  );
  return (await server.queryRows(queries.join(' UNION ALL '), [owner.userId])).map(({ id }) => id);
}

test.each(['a\0b', 'a\ud800b'])('a body with the unstorable text %j is refused', async (line1) => {
  const { body } = await owner.post('/v1/contacts', {
    ...SAMPLE_CONTACT,
    address: { ...SAMPLE_CONTACT.address, line1 },
  });
  expect(body).toMatchObject({ status: 400, code: 'validation_failed' });
});

// The OpenAPI document does not describe the parameters of each action.
test(
  'no bulk action accepts parameters that fail its plan or its job',
  async () => {
    const selection = { names: [await getListedName('DESC')] };
    const statuses = [];
    for (const { name: action, paramsSchema } of server.context.getExtensions(domainActions)) {
      const params = z.toJSONSchema(paramsSchema, { io: 'input', unrepresentable: 'any' });
      const document = { components: { schemas: params.$defs } };
      const requests = listInvalidRequests(document, {
        method: 'post',
        path: '/v1/bulk-plans',
        requestBody: {
          content: { 'application/json': { schema: { type: 'object', properties: { params } } } },
        },
        sampleBody: { selection, action, params: createSample(document, params) },
      });
      statuses.push(...(await sendRequests(`bulk action ${action}`, requests)));
      for (const { id } of await server.queryRows('SELECT id FROM bulk_plans WHERE action = $1', [
        action,
      ]))
        statuses.push((await owner.post('/v1/bulk-jobs', { planId: id })).status);
    }
    await expectNoReportedErrors(statuses);
  },
  TEST_TIMEOUT_MS,
);

test(
  'no route of the OpenAPI document fails, hangs or leaks internals on invalid input',
  async () => {
    const document = server.api.swagger();
    const methodOrder = ['get', 'patch', 'put', 'post', 'delete'];
    const operations = sortBy(listOperations(document), [
      ({ method }) => methodOrder.indexOf(method),
    ]);
    const name = await getListedName('ASC');
    const ids = await createResources(operations, name);
    const idsByCollection = new Map();

    async function findId({ path, method, sampleBody }) {
      const [collection, suffix] = path.split('{id}');
      for (const id of suffix === undefined || idsByCollection.has(collection) ? [] : ids) {
        const { status } = await owner[method](
          path.replace('{name}', name).replace('{id}', id),
          sampleBody,
        );
        if (status === 404) continue;
        idsByCollection.set(collection, id);
        break;
      }
      return idsByCollection.get(collection) ?? ids[0];
    }

    const statuses = [];
    for (const operation of operations) {
      const references = {
        names: [name],
        selection: { names: [name] },
        domainName: name,
        returnUrl: server.url,
      };
      operation.sampleBody &&= mapValues(
        operation.sampleBody,
        (value, key) => references[key] ?? value,
      );
      const requests = listInvalidRequests(document, operation, {
        name,
        id: await findId(operation),
      });
      statuses.push(...(await sendRequests(`${operation.method} ${operation.path}`, requests)));
    }
    await expectNoReportedErrors(statuses);
  },
  TEST_TIMEOUT_MS,
);

test(
  "no buyer's page or form fails, hangs, leaks internals or renders input as markup",
  async () => {
    const market = createMarketDriver(server);
    await server.queryRows('DELETE FROM rate_limits');
    const listing = await market.listName({ method: 'lease_to_own', leaseMonthCount: 4 });
    const openInquiry = await market.sendCheckout(listing);
    const paidInquiry = await market.sendCheckout(await market.listName());
    await market.payLink(paidInquiry.link);
    const getToken = (url) => url.split('/').at(-1);

    const offer = { amount: '450', email: 'buyer@example.com', message: 'Hello', website: '' };
    const purchase = { ...listing.terms, email: offer.email, website: '' };
    // [path, valid value of its parameter, valid fields of a POST]
    const pages = [
      ...['', '/offer', '/buy', '/lease'].map((suffix) => [`/market/*${suffix}`, listing.name]),
      ['/market/*/offer', listing.name, offer],
      ['/market/*/buy', listing.name, purchase],
      ['/market/*/lease', listing.name, purchase],
      ...[openInquiry, paidInquiry].flatMap(({ threadUrl, link }) => [
        ...['', '/return'].map((suffix) => [`/buyer/checkouts/*${suffix}`, getToken(link.url)]),
        ...['', '/claim-link'].map((suffix) => [
          `/buyer/checkouts/*${suffix}`,
          getToken(link.url),
          {},
        ]),
        ...['', '/purchase', '/purchase/return'].map((suffix) => [
          `/buyer/threads/*${suffix}`,
          getToken(threadUrl),
        ]),
        ...Object.entries({
          '': offer,
          '/accept': { amountMinor: '50000' },
          '/unsubscribe': {},
          '/purchase/claim-link': {},
          '/purchase/lease-payments': { scope: 'next' },
          '/purchase/refund-request': { requested: 'true' },
        }).map(([suffix, fields]) => [`/buyer/threads/*${suffix}`, getToken(threadUrl), fields]),
      ]),
    ];

    const statuses = [];
    for (const [pattern, validSegment, fields] of pages) {
      function createRequest(segment, overrides) {
        const path = pattern.replace('*', encodePathSegment(segment));
        const form = String(new URLSearchParams({ ...fields, ...overrides }));
        return fields
          ? {
              method: 'POST',
              path,
              headers: { 'content-type': 'application/x-www-form-urlencoded' },
              body: form,
            }
          : { path: `${path}?${form}` };
      }
      const requests = INVALID_STRINGS.flatMap((value) => [
        createRequest(value),
        ...Object.keys({ resent: '', ...fields }).map((name) =>
          createRequest(validSegment, { [name]: value }),
        ),
      ]);
      statuses.push(...(await sendRequests(`${fields ? 'post' : 'get'} ${pattern}`, requests)));
    }
    await expectNoReportedErrors(statuses);
  },
  TEST_TIMEOUT_MS,
);
