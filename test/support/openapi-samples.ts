import { SAMPLE_CONTACT } from '../../dev/seed/seed-contact';

const RECORD = { type: 'A', host: '@', value: '192.0.2.1', ttl: 300 };

/** Valid values for properties whose rules JSON Schema does not express. */
const SAMPLE_BY_PROPERTY = {
  ...SAMPLE_CONTACT,
  record: RECORD,
  nameservers: ['ns1.example.net', 'ns2.example.net'],
  host: RECORD.host,
  value: RECORD.value,
  ttl: RECORD.ttl,
  password: 'violet-kettle-orbit-93',
  priceMinor: 50_000,
  amountMinor: 50_000,
  offerMinor: 50_000,
};

/** Builds the smallest valid value of a JSON Schema. */
export function createSample(document, schema) {
  if (schema.$ref)
    return createSample(document, document.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.allOf)
    return Object.assign({}, ...schema.allOf.map((part) => createSample(document, part)));
  const [alternative] = schema.anyOf ?? schema.oneOf ?? [];
  if (alternative) return createSample(document, alternative);
  if (schema.enum || schema.const) return schema.const ?? schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => schema.required?.includes(name) || name in SAMPLE_BY_PROPERTY)
          .map(([name, property]) => [
            name,
            SAMPLE_BY_PROPERTY[name] ?? createSample(document, property),
          ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () =>
        createSample(document, schema.items),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return schema.format === 'uuid' ? crypto.randomUUID() : 'sample';
  }
}

/** Lists the document's operations, each with a valid JSON body where it takes one. */
export function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const bodySchema = operation.requestBody?.content['application/json']?.schema;
      return {
        ...operation,
        path,
        method,
        isPublic: operation.security.length === 0,
        sampleBody: bodySchema && createSample(document, bodySchema),
      };
    }),
  );
}
