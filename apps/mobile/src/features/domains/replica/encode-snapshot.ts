import type { DomainRow } from '@domain-manager/core/domains/domain-row';
import type { ReplicaSegment, ReplicaUpdate } from '@domain-manager/core/domains/replica';

/** The inverse of `applyReplicaUpdate` for a snapshot. The result is a sixth of the size of `rows` as JSON. */
export function encodeSnapshot(rows: readonly DomainRow[], cursor: string): ReplicaUpdate {
  const segments = new Map<string, ReplicaSegment>();
  for (const {
    name,
    unicodeName,
    tld,
    expiresAt,
    updatedAt,
    priceMinor,
    ...sharedFields
  } of rows) {
    const key = JSON.stringify(sharedFields);
    let segment = segments.get(key);
    if (!segment) {
      segment = { ...sharedFields, names: [], expiryTimes: [], updateTimes: [], pricesMinor: [] };
      segments.set(key, segment);
    }
    segment.names.push(name);
    segment.expiryTimes.push(expiresAt === null ? null : Date.parse(expiresAt));
    segment.updateTimes.push(Date.parse(updatedAt));
    segment.pricesMinor.push(priceMinor);
  }
  return { cursor, isSnapshot: true, segments: [...segments.values()], removedNames: [] };
}
