import {
  APEX_HOST,
  getRecordKey,
  isAddressRecord,
  isNullMx,
  type RecordManager,
  type ZoneRecord,
} from './dns-record';

/** Tells the user how to release the records of a feature. */
export const MANAGED_RECORD_HINTS: Record<RecordManager, string> = {
  forwarding: 'Turn forwarding off in the Forwarding tab first.',
  listing: 'Change the listing in the Sale tab first.',
};

const MANAGER_LABELS: Record<RecordManager, string> = {
  forwarding: 'forwarding',
  listing: 'the sale page',
};

function describeConflict(record: ZoneRecord, existing: ZoneRecord): string | null {
  const host = record.host === APEX_HOST ? 'the domain itself' : record.host;
  const hasCname = record.type === 'CNAME' || existing.type === 'CNAME';

  if (existing.managedBy && existing.managedBy !== record.managedBy) {
    if (hasCname || (isAddressRecord(record) && isAddressRecord(existing))) {
      const hint = MANAGED_RECORD_HINTS[existing.managedBy];
      return `This conflicts with ${MANAGER_LABELS[existing.managedBy]}, which uses ${host}. ${hint}`;
    }
  }
  if (getRecordKey(record) === getRecordKey(existing)) return 'This record already exists.';
  if (hasCname) {
    return `This conflicts with the ${existing.type} record on ${host}. A host with a CNAME can have no other record.`;
  }
  if (record.type === 'MX' && existing.type === 'MX' && (isNullMx(record) || isNullMx(existing))) {
    return `This conflicts with the MX record on ${host}. A record that refuses mail (.) must be the only one.`;
  }
  return null;
}

/** Explains why `record` cannot be added to `records`; null when it can. */
export function findRecordConflict(
  record: ZoneRecord,
  records: readonly ZoneRecord[],
): string | null {
  for (const existing of records) {
    const conflict = existing.host === record.host && describeConflict(record, existing);
    if (conflict) return conflict;
  }
  return null;
}
