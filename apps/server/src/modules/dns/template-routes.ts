import type { DnsTemplate } from '@domain-manager/core/dns/built-in-templates';
import { templateNameSchema } from '@domain-manager/core/dns/dns-template-schema';
import { createTemplateRecords } from '@domain-manager/core/dns/dns-templates';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, fetchPage, pageQuerySchema } from '../../infrastructure/http/pagination';
import { createLimitError, createValidationError } from '../../infrastructure/http/problem';
import { registerDeleteRoute, writeNamedItem, type NamedItemKind } from '../domains/named-items';
import { getDomainZone } from './read-zones';
import { DNS_TAGS as tags, recordFieldsSchema } from './response-schemas';

// A bulk job multiplies a template by up to 10,000 domains.
const MAX_RECORD_COUNT = 50;
const MAX_TOTAL_VALUE_LENGTH = 10_000;

const kind: NamedItemKind = {
  table: 'dnsTemplates',
  noun: 'DNS template',
  path: '/v1/dns-templates',
  eventType: 'dns-templates',
  tags,
};

const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  records: z.array(recordFieldsSchema),
});
const newTemplateSchema = z.object({ name: templateNameSchema, domainName: nameSchema });

async function insertTemplate(
  transaction: Transaction,
  userId: string,
  { name, domainName }: z.output<typeof newTemplateSchema>,
): Promise<DnsTemplate> {
  const records = createTemplateRecords(
    (await getDomainZone(transaction, userId, domainName)).zone,
  );
  if (records.length === 0)
    throw createValidationError('domainName', 'This domain has no records to save.');
  if (
    records.length > MAX_RECORD_COUNT ||
    sumBy(records, ({ value }) => value.length) > MAX_TOTAL_VALUE_LENGTH
  ) {
    throw createLimitError('A template can have at most 50 records and 10,000 characters.');
  }
  const { id } = await transaction
    .insertInto('dnsTemplates')
    .values({ userId, name, records: JSON.stringify(records) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, name, records };
}

export function registerTemplateRoutes(api: Api, context: Context): void {
  api.get(
    kind.path,
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List saved DNS templates',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(templateSchema) },
      },
    },
    ({ userId, query }) =>
      context.database.runAsUser(userId, (transaction) => {
        const templates = transaction
          .selectFrom('dnsTemplates')
          .select(['id', 'name', 'records'])
          .where('userId', '=', userId)
          .orderBy(sql`lower(name)`)
          .$castTo<DnsTemplate>();
        return fetchPage(transaction, templates, query);
      }),
  );

  api.post(
    kind.path,
    {
      config: { apiScopes: ['dns'] },
      schema: {
        summary: "Save a domain's records as a template",
        tags,
        body: newTemplateSchema,
        response: { 201: templateSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const template = await writeNamedItem(context, kind, userId, (transaction) =>
        insertTemplate(transaction, userId, body),
      );
      return reply.status(201).send(template);
    },
  );

  registerDeleteRoute(api, context, kind, 'dns');
}
