import { splitName, toUnicodeName } from '../names/display-name';
import type { DomainRow } from './domain-row';

/** Fields with few distinct values, which a segment states once for all of its rows. */
export const REPLICA_SHARED_FIELDS = [
  'status',
  'autoRenew',
  'locked',
  'nameservers',
  'forwardingUrl',
  'forwardingType',
  'groupId',
  'portfolioId',
  'forSale',
  'currency',
  'registrar',
] as const;

/** Rows that agree in every shared field. The arrays are parallel; times are epoch milliseconds. */
export interface ReplicaSegment extends Pick<DomainRow, (typeof REPLICA_SHARED_FIELDS)[number]> {
  names: string[];
  expiryTimes: (number | null)[];
  updateTimes: number[];
  pricesMinor: (number | null)[];
}

/** The response of `GET /v1/domain-replica`. */
export interface ReplicaUpdate {
  /** Pass as `cursor` to receive only what was committed after this response. */
  cursor: string;
  /** True if `segments` holds every row, so that earlier rows must be discarded. */
  isSnapshot: boolean;
  segments: ReplicaSegment[];
  removedNames: string[];
}

function decodeSegment(segment: ReplicaSegment): DomainRow[] {
  // One literal gives every row the same hidden class, which keeps filtering fast.
  return segment.names.map((name, index) => {
    const expiryTime = segment.expiryTimes[index] ?? null;
    return {
      name,
      unicodeName: toUnicodeName(name),
      tld: splitName(name).tld,
      status: segment.status,
      expiresAt: expiryTime === null ? null : new Date(expiryTime).toISOString(),
      updatedAt: new Date(segment.updateTimes[index] ?? 0).toISOString(),
      autoRenew: segment.autoRenew,
      locked: segment.locked,
      nameservers: segment.nameservers,
      forwardingUrl: segment.forwardingUrl,
      forwardingType: segment.forwardingType,
      groupId: segment.groupId,
      portfolioId: segment.portfolioId,
      forSale: segment.forSale,
      priceMinor: segment.pricesMinor[index] ?? null,
      currency: segment.currency,
      registrar: segment.registrar,
    };
  });
}

/** Returns the rows after `update`, in no particular order; `rows` itself if nothing changed. */
export function applyReplicaUpdate(
  rows: readonly DomainRow[],
  update: ReplicaUpdate,
): readonly DomainRow[] {
  const changedRows = update.segments.flatMap(decodeSegment);
  if (update.isSnapshot) return changedRows;
  if (changedRows.length === 0 && update.removedNames.length === 0) return rows;
  const staleNames = new Set([...update.removedNames, ...changedRows.map((row) => row.name)]);
  return rows.filter((row) => !staleNames.has(row.name)).concat(changedRows);
}
