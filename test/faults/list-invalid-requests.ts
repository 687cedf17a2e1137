import { createSample } from '../support/openapi-samples';
import { INVALID_NUMBERS, INVALID_STRINGS } from './invalid-values';

const WRONG_TYPES = [undefined, null, true, 1, 'text', [], [[]], {}];
const MALFORMED_BODIES = [
  '',
  '{',
  '"',
  '{"__proto__":{}}',
  '['.repeat(50_000) + ']'.repeat(50_000),
  Buffer.from([0xff, 0xfe, 0]),
];
const CONTENT_TYPES = [
  'application/json',
  'application/octet-stream',
  'application/x-www-form-urlencoded',
  'text/plain',
  ';',
];

/** Yields copies of `sample` in which one value, at any depth and in any union member, is replaced. */
function* listMutations(document, schema, sample = createSample(document, schema)) {
  if (schema.$ref)
    return yield* listMutations(
      document,
      document.components.schemas[schema.$ref.split('/').at(-1)],
      sample,
    );
  for (const part of schema.allOf ?? []) yield* listMutations(document, part, sample);
  for (const [index, member] of (schema.anyOf ?? schema.oneOf ?? []).entries())
    yield* listMutations(document, member, index === 0 ? sample : undefined);
  if (schema.allOf ?? schema.anyOf ?? schema.oneOf ?? schema.type === 'null') return;

  yield* WRONG_TYPES;
  const [type] = [schema.type].flat();
  if (schema.enum ?? schema.const) yield* [...(schema.enum ?? []).slice(0, 30), 'constructor'];
  else if (type === 'string') yield* INVALID_STRINGS;
  if (type === 'integer' || type === 'number')
    yield* [...INVALID_NUMBERS, schema.minimum, schema.maximum];
  if (type === 'array' && schema.items) {
    const item = sample[0] ?? createSample(document, schema.items);
    yield* [[item, item], Array(300).fill(item)];
    for (const value of listMutations(document, schema.items, item))
      yield [value, ...sample.slice(1)];
  }
  for (const [name, property] of Object.entries(schema.properties ?? {}))
    for (const value of listMutations(document, property, sample[name]))
      yield { ...sample, [name]: value };
}

export function encodePathSegment(text) {
  return encodeURIComponent(text.toWellFormed());
}

/** Lists `fetch` options, with `path`, that each differ from a valid request in one input. */
export function listInvalidRequests(document, operation, pathValues) {
  const { parameters = [], requestBody, sampleBody } = operation;
  const validValues = {
    ...Object.fromEntries(
      parameters
        .filter(({ required }) => required)
        .map(({ name, schema }) => [name, createSample(document, schema)]),
    ),
    ...pathValues,
  };

  function createRequest(
    overrides,
    body = JSON.stringify(sampleBody),
    contentType = 'application/json',
  ) {
    const values = { ...validValues, ...overrides };
    const listEntries = (location) =>
      parameters
        .filter((parameter) => parameter.in === location && values[parameter.name] !== undefined)
        .map(({ name }) => [name, String(values[name])]);
    const path = operation.path.replace(/{(\w+)}/g, (_, name) =>
      encodePathSegment(String(values[name])),
    );
    const headers = Object.fromEntries(
      listEntries('header').map(([name, value]) => [name, encodePathSegment(value)]),
    );
    if (body !== undefined) headers['content-type'] = contentType;
    return {
      method: operation.method.toUpperCase(),
      path: `${path}?${new URLSearchParams(listEntries('query'))}`,
      headers,
      body,
    };
  }

  const bodySchema = requestBody?.content['application/json']?.schema;
  const upload = requestBody && !bodySchema ? ['a.com', 'application/octet-stream'] : [];
  return [
    ...parameters.flatMap(({ name, schema }) =>
      [...listMutations(document, schema)].map((value) =>
        createRequest({ [name]: value }, ...upload),
      ),
    ),
    ...(bodySchema ? [...listMutations(document, bodySchema, sampleBody)] : []).map((body) =>
      createRequest({}, JSON.stringify(body)),
    ),
    ...(operation.method === 'get'
      ? [createRequest({})]
      : MALFORMED_BODIES.flatMap((body) =>
          CONTENT_TYPES.map((contentType) => createRequest({}, body, contentType)),
        )),
  ];
}
