import { differenceBy, partition } from 'es-toolkit';
import type { CallOptions, DsRecord, HostedDnsRecord } from '../../interfaces/registry';
import { rejectUnsupportedCommand, type Provider } from '../registry/provider';
import type { NamecomClient } from './client';
import { dsRecordListSchema, recordListSchema } from './schemas';

/** API 1.36.2 has no CAA records. */
export const HOSTED_RECORD_TYPES = ['A', 'AAAA', 'CNAME', 'MX', 'NS', 'SRV', 'TXT'];

function getRecordKey({ type, host, value, ttl, priority }: HostedDnsRecord): string {
  return JSON.stringify([type, host, value, ttl, priority ?? 0]);
}

function getDsRecordKey({ keyTag, algorithm, digestType, digest }: DsRecord): string {
  return [keyTag, algorithm, digestType, digest.toUpperCase()].join(' ');
}

function areConflicting(left: HostedDnsRecord, right: HostedDnsRecord): boolean {
  const isDuplicate = left.type === right.type && left.value === right.value;
  return left.host === right.host && (isDuplicate || [left.type, right.type].includes('CNAME'));
}

interface RecordSetChange<Item, Stored> {
  storedItems: Stored[];
  items: readonly Item[];
  getKey(item: Item): string;
  areConflicting(left: Item, right: Item): boolean;
  createItem(item: Item): Promise<unknown>;
  deleteItem(item: Stored): Promise<unknown>;
}

/** Adds before it deletes, except where both cannot exist, so an interruption leaves no gap. */
async function replaceRecordSet<Item, Stored extends Item>(
  change: RecordSetChange<Item, Stored>,
): Promise<void> {
  const addedItems = differenceBy(change.items, change.storedItems, change.getKey);
  const [conflictingItems, obsoleteItems] = partition(
    differenceBy(change.storedItems, change.items, change.getKey),
    (stored) => addedItems.some((added) => change.areConflicting(stored, added)),
  );
  for (const item of conflictingItems) await change.deleteItem(item);
  for (const item of addedItems) await change.createItem(item);
  for (const item of obsoleteItems) await change.deleteItem(item);
}

export function createDnsCommands({
  sendRequest,
  fetchPages,
}: NamecomClient): Pick<Provider, 'upsertDns' | 'getDsRecords' | 'setDsRecords'> {
  async function fetchDsRecords(name: string, options?: CallOptions): Promise<DsRecord[]> {
    return dsRecordListSchema.parse(await sendRequest({ path: `/domains/${name}/dnssec` }, options))
      .dnssec;
  }

  return {
    async upsertDns(name, records, options) {
      if (records.some(({ type }) => !HOSTED_RECORD_TYPES.includes(type)))
        return rejectUnsupportedCommand();
      const path = `/domains/${name}/records`;
      const pages = await fetchPages({ path }, options);
      await replaceRecordSet({
        storedItems: pages
          .flatMap((page) => recordListSchema.parse(page).records)
          .map((record) => ({ ...record, host: record.host || '@', value: record.answer })),
        items: records,
        getKey: getRecordKey,
        areConflicting,
        createItem({ type, host, value, ttl, priority }) {
          const body = { type, host, answer: value, ttl, priority: priority ?? undefined };
          return sendRequest({ method: 'POST', path, body }, options);
        },
        deleteItem: ({ id }) => sendRequest({ method: 'DELETE', path: `${path}/${id}` }, options),
      });
      return { registryId: name };
    },
    getDsRecords: async (name, options) => ({
      registryId: name,
      records: (await fetchDsRecords(name, options)).map((record) => ({
        ...record,
        digest: record.digest.toUpperCase(),
      })),
    }),
    async setDsRecords(name, records, options) {
      const path = `/domains/${name}/dnssec`;
      await replaceRecordSet({
        storedItems: await fetchDsRecords(name, options),
        items: records,
        getKey: getDsRecordKey,
        areConflicting: (left, right) => left.digest.toUpperCase() === right.digest.toUpperCase(),
        createItem: ({ keyTag, algorithm, digestType, digest }) =>
          sendRequest(
            { method: 'POST', path, body: { keyTag, algorithm, digestType, digest } },
            options,
          ),
        deleteItem: ({ digest }) =>
          sendRequest({ method: 'DELETE', path: `${path}/${digest}` }, options),
      });
      return { registryId: name };
    },
  };
}
