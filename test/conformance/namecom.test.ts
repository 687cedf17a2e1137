import { readFileSync } from 'node:fs';
import * as schemas from '@domain-manager/server/adapters/namecom/schemas';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { describe, expect, test } from 'vitest';
import { parse } from 'yaml';
import { routes } from '../contract/namecom/namecom-routes';
import { startNamecomBackend } from '../contract/registry-backends';
import { defineRegistryContract } from '../contract/registry-contract';
import { getConformancePath } from './conformance-data';

const document = parse(readFileSync(getConformancePath('namecom/namecom.api.yaml'), 'utf8'));
const { mappings } = JSON.parse(
  readFileSync(getConformancePath('namecom/wiremock-mappings.json'), 'utf8'),
);
const ajv = addFormats(new Ajv({ strict: false, logger: false })).addSchema(document, 'api');

function findSchemaErrors(pointerSegments, value) {
  const pointer = pointerSegments.map((segment) =>
    encodeURIComponent(`${segment}`.replaceAll('/', '~1')),
  );
  const validate = ajv.getSchema(`api#/${pointer.join('/')}`);
  return validate(value)
    ? []
    : [`${pointerSegments.join(' ')}: ${ajv.errorsText(validate.errors)}`];
}

function findExchangeErrors({ route, query, body, status, replyText }) {
  const [method, path] = route.split(' ');
  const pointer = ['paths', `/core/v1${path}`, method.toLowerCase()];
  const { parameters, responses, requestBody, deprecated } = pointer.reduce(
    (node, key) => node[key],
    document,
  );
  expect(deprecated, route).toBeFalsy();
  expect(responses, route).toHaveProperty(String(status));
  const content = ['content', 'application/json', 'schema'];
  return [
    ...Object.entries(query).flatMap(([name, value]) => {
      const index = parameters.findIndex((parameter) => parameter.name === name);
      return findSchemaErrors([...pointer, 'parameters', index, 'schema'], JSON.parse(value));
    }),
    ...(requestBody || body ? findSchemaErrors([...pointer, 'requestBody', ...content], body) : []),
    ...(replyText
      ? findSchemaErrors([...pointer, 'responses', status, ...content], JSON.parse(replyText))
      : []),
  ];
}

describe('requests and replies of the contract suite', () => {
  let backend;
  defineRegistryContract(async () => (backend = await startNamecomBackend()));

  test("are valid against Name.com's OpenAPI document", async () => {
    await backend.registry.getTldPrices(['com', 'ai']);
    await backend.registry.listDomains();
    const { exchanges } = backend.server;
    expect(new Set(exchanges.map(({ route }) => route))).toEqual(new Set(Object.keys(routes)));
    expect([...new Set(exchanges.flatMap(findExchangeErrors))]).toEqual([]);
  });
});

test.each([
  ['GET /domains', 'domainListSchema'],
  ['POST /domains', 'domainOrderSchema'],
  ['GET /domains/{domainName}', 'domainSchema'],
  ['POST /domains/{domainName}:renew', 'domainOrderSchema'],
  ['POST /domains:checkAvailability', 'availabilitySchema'],
  ['GET /domains/{domainName}:getPricing', 'pricingSchema'],
  ['GET /domains/{domainName}:getAuthCode', 'authCodeSchema'],
  ['GET /domains/{domainName}/dnssec', 'dsRecordListSchema'],
  ['GET /domains/{domainName}/records', 'recordListSchema'],
  ['GET /tldpricing', 'priceListSchema'],
  ['POST /transfers', 'transferOrderSchema'],
  ['GET /transfers/{domainName}', 'transferSchema'],
])("the adapter reads Name.com's example reply to %s", (route, schemaName) => {
  const { response } = mappings.find(
    ({ request }) =>
      `${request.method} ${request.urlPathTemplate}` === route.replace(' ', ' /core/v1'),
  );
  expect(schemas[schemaName].safeParse(JSON.parse(response.body)).error).toBeUndefined();
});
