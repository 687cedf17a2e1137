import { Readable } from 'node:stream';
import {
  APEX_HOST,
  DEFAULT_TTL,
  getRecordKey,
  type DnsRecord,
} from '@domain-manager/core/dns/dns-record';
import type { Zone } from '@domain-manager/core/dns/plan-zone-change';
import { formatZoneFile } from '@domain-manager/core/dns/zone-file/format-zone-file';
import { nameParamsSchema } from '@domain-manager/core/names/name-schema';
import { chunk, partition, sortBy, uniqBy } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createTextResponses } from '../../infrastructure/http/route-schemas';
import type { Domain } from '../domains/domain';
import { getDefaultNameservers } from '../domains/our-nameservers';
import { resolveSelection, selectionSchema } from '../domains/resolve-selection';
import { getDomainZone, readZones } from './read-zones';
import { DNS_TAGS } from './response-schemas';
import { formatSoaData } from './zone-authority';

const BATCH_SIZE = 100;

const config = { apiScopes: ['read'] } as const;
const schema = { tags: DNS_TAGS, response: createTextResponses('text/dns') };

function formatServedZone(context: Context, domain: Domain, zone: Zone): string {
  const nameserverRecords = getDefaultNameservers(context).map((value): DnsRecord => ({
    type: 'NS',
    host: APEX_HOST,
    value,
    ttl: DEFAULT_TTL,
  }));
  const records = uniqBy([...zone.records, ...nameserverRecords], getRecordKey);
  return formatZoneFile({ ...zone, records }, formatSoaData(context, String(domain.dnsSerial)));
}

/** Yields a comment for each entry that has no zone here, then the zones by name. */
async function* generateZones(
  context: Context,
  userId: string,
  { domains, reasonByEntry }: Awaited<ReturnType<typeof resolveSelection>>,
): AsyncIterable<string> {
  const [hostedDomains, externalDomains] = partition(
    sortBy(domains, ['name']),
    ({ registrar }) => registrar === null,
  );
  // JSON escapes the line breaks of an invalid entry, which would end its comment.
  for (const [entry, reason] of reasonByEntry)
    yield `; Left out: ${JSON.stringify(`${entry}: ${reason}`)}\n`;
  for (const { name } of externalDomains)
    yield `; Left out: "${name}: It is at another registrar."\n`;
  for (const batch of chunk(hostedDomains, BATCH_SIZE)) {
    const getZone = await context.database.runAsUser(userId, (transaction) =>
      readZones(transaction, batch),
    );
    yield batch.map((domain) => `${formatServedZone(context, domain, getZone(domain))}\n`).join('');
  }
}

function sendZoneFile(
  reply: FastifyReply,
  fileName: string,
  content: string | Readable,
): FastifyReply {
  return reply
    .type('text/dns')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(content);
}

export function registerZoneExportRoutes(api: Api, context: Context): void {
  const { runAsUser } = context.database;

  api.get(
    '/v1/domains/:name/zone/export',
    { config, schema: { ...schema, summary: 'Export a zone file', params: nameParamsSchema } },
    async ({ userId, params }, reply) => {
      const { domain, zone } = await runAsUser(userId, (transaction) =>
        getDomainZone(transaction, userId, params.name),
      );
      return sendZoneFile(reply, `${domain.name}.zone`, formatServedZone(context, domain, zone));
    },
  );

  api.post(
    '/v1/exports/zones',
    {
      config,
      bodyLimit: 4 * 2 ** 20,
      schema: {
        ...schema,
        summary: 'Export the zones of a selection as one file, each from its own $ORIGIN line',
        body: z.object({ selection: selectionSchema }),
      },
    },
    async ({ userId, body }, reply) => {
      const selection = await runAsUser(userId, (transaction) =>
        resolveSelection(transaction, userId, body.selection),
      );
      const content = Readable.from(generateZones(context, userId, selection), {
        objectMode: false,
      });
      return sendZoneFile(reply, 'zones.txt', content);
    },
  );
}
