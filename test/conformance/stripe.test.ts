import { readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import { memoize } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  definePaymentGatewayContract,
  startStripeGateway,
} from '../contract/payment-gateway-contract';
import { STRIPE_ENDPOINTS } from '../contract/stripe-server/start-stripe-server';
import { getConformancePath } from './conformance-data';

const specification = JSON.parse(
  readFileSync(getConformancePath('stripe/spec3.json'), 'utf8'),
  convertNullable,
);

/** OpenAPI 3.0 allows `nullable` beside `anyOf` and `enum`; JSON Schema needs an alternative. */
function convertNullable(_key, value) {
  if (value?.nullable !== true) return value;
  const { nullable, ...schema } = value;
  return { anyOf: [{ type: 'null' }, schema] };
}

/** Stripe rejects an unknown parameter at any depth, but its schemas say so only at the top level. */
function forbidUnknownProperties(schema) {
  return JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.type === 'object' && value.properties
      ? { additionalProperties: false, ...value }
      : value,
  );
}

// Form values are strings, so request validation coerces them to the declared types.
const requestValidator = new Ajv({ strict: false, validateFormats: false, coerceTypes: true });
const responseValidator = new Ajv({
  strict: false,
  validateFormats: false,
  validateSchema: false,
  inlineRefs: false,
  code: { optimize: false },
});
responseValidator.addSchema(specification, 'stripe');

const getValidators = memoize((endpoint) => {
  const [method, path] = endpoint.split(' ');
  const operation = specification.paths[path][method.toLowerCase()];
  const queryParameters =
    operation.parameters?.filter((parameter) => parameter.in === 'query') ?? [];
  const requestSchema =
    method === 'GET'
      ? {
          type: 'object',
          properties: Object.fromEntries(queryParameters.map(({ name, schema }) => [name, schema])),
        }
      : operation.requestBody.content['application/x-www-form-urlencoded'].schema;
  const pointer = [
    'paths',
    path,
    method.toLowerCase(),
    'responses',
    '200',
    'content',
    'application/json',
    'schema',
  ]
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  return {
    validateRequest: requestValidator.compile(forbidUnknownProperties(requestSchema)),
    validateResponse: responseValidator.getSchema(`stripe#/${pointer}`),
  };
});

function getErrors(validate, value) {
  return validate(structuredClone(value)) ? [] : validate.errors;
}

describe('Stripe adapter', () => {
  let exchanges;
  definePaymentGatewayContract(async (publicUrl) => {
    const harness = await startStripeGateway(publicUrl);
    exchanges = harness.actions.exchanges;
    return harness;
  });

  test('the contract calls every endpoint, with the API version of the OpenAPI document', () => {
    expect(new Set(exchanges.map(({ endpoint }) => endpoint))).toEqual(
      new Set(Object.keys(STRIPE_ENDPOINTS)),
    );
    expect(new Set(exchanges.map(({ apiVersion }) => apiVersion))).toEqual(
      new Set([specification.info.version]),
    );
  });

  test('every request matches its schema', () => {
    for (const { endpoint, parameters } of exchanges) {
      expect(getErrors(getValidators(endpoint).validateRequest, parameters), endpoint).toEqual([]);
    }
  });

  test('every response of the test server matches its schema', () => {
    const validateError = responseValidator.getSchema('stripe#/components/schemas/error');
    for (const { endpoint, response } of exchanges) {
      const validate =
        response.status === 200 ? getValidators(endpoint).validateResponse : validateError;
      expect(getErrors(validate, response.body), endpoint).toEqual([]);
    }
  });

  test('validation rejects unknown parameters and incomplete responses', () => {
    const { validateRequest, validateResponse } = getValidators('POST /v1/checkout/sessions');
    expect(validateRequest({ payment_method_types: ['card'] })).toBe(false);
    expect(validateRequest({ payment_intent_data: { capture: 'manual' } })).toBe(false);
    expect(validateResponse({ id: 'cs_1', object: 'checkout.session' })).toBe(false);
  });
});
